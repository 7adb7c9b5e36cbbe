import { pageSize, warpPage } from '@faxwren/domain/scan/warp.js';
import sharp from 'sharp';
import { turned } from '../boxes.js';
import { blankCanvas, paste } from '../canvas.js';
import { enlarge } from './enlarge.js';

// Its cache would keep decoded pages, and their memory, after a fax is done.
sharp.cache(false);

export const fromRaw = ({ data, width, height, channels = 1 }) =>
  sharp(data, { raw: { width, height, channels } });

// Many cameras and scanners write files that draw warnings and are whole.
export const loadImage = (bytes, options) =>
  sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false, ...options });

/** sharp's own conversion works in linear light before scaling, which triples a photo's time. */
export function greyInPlace(colours, { red = 0, blue = 2 } = {}) {
  for (let dot = 0, at = 0; at < colours.length; dot++, at += 3) {
    colours[dot] = (77 * colours[at + red] + 150 * colours[at + 1] + 29 * colours[at + blue]) >> 8;
  }
  return colours.subarray(0, colours.length / 3);
}

/**
 * Greyscale pixels of exactly this size, after a clockwise `rotation`. `dots` is the size of a
 * black-and-white image, whose rows are only repeated if it is already as wide as wanted.
 */
export async function greyPixels(image, { width, height, rotation = 0 }, dots) {
  const size = turned({ width, height }, rotation);
  const kernel = dots?.width === size.width && dots.height <= size.height ? 'nearest' : 'cubic';
  const { channels, autoOrient: own } = await image.metadata();
  const isGrey = channels < 3;
  const isSmall = own.width < size.width && own.height < size.height;
  const read = isSmall ? own : size;
  const scaled = await image
    .flatten({ background: 'white' })
    .resize({ ...read, fit: 'fill', kernel })
    .toColourspace(isGrey ? 'b-w' : 'srgb')
    .raw()
    .toBuffer();
  const grey = { data: isGrey ? scaled : greyInPlace(scaled), ...read };
  return rotatePixels(isSmall ? enlarge(grey, size) : grey, rotation);
}

export async function rotatePixels(pixels, rotation) {
  if (rotation === 0) return pixels;
  const data = await fromRaw(pixels).rotate(rotation).toColourspace('b-w').raw().toBuffer();
  return { data, ...turned(pixels, rotation) };
}

/** The sheet between four corners of a photo, straightened. */
function croppedPage(photo, read, corners) {
  const sheet = pageSize(photo, corners);
  return {
    ...sheet,
    isPaper: true,
    async draw(canvasSize, box) {
      const { width } = turned(box, box.rotation);
      // The warp samples points, so detail much finer than the fax would come through as noise.
      const scale = Math.min(1, (1.5 * width) / sheet.width);
      const size = {
        width: Math.ceil(photo.width * scale),
        height: Math.ceil(photo.height * scale),
      };
      const pixels = await read((image) => greyPixels(image, size));
      const straight = warpPage({ ...pixels, channels: 1 }, corners, { width });
      const fitted = await greyPixels(fromRaw(straight), box);
      return { canvas: paste(blankCanvas(canvasSize), fitted, box), imageBoxes: [box] };
    },
  };
}

/**
 * A page made of one image. `read(use)` lends the upright image as a sharp pipeline, `pixels` is
 * its size, and `inches` its size on paper where the file says so.
 */
export function imagePage({ read, pixels, inches, isBilevel = false }) {
  const dots = isBilevel ? pixels : undefined;
  return {
    ...(inches ?? pixels),
    isSized: Boolean(inches),
    dpi: inches && pixels.width / inches.width,
    isPaper: isBilevel,
    dots,
    crop: (corners) => croppedPage(pixels, read, corners),
    async draw(canvasSize, box) {
      const fitted = await read((image) => greyPixels(image, box, dots));
      const canvas = paste(blankCanvas(canvasSize), fitted, box);
      return { canvas, imageBoxes: isBilevel ? [] : [box] };
    },
    picture: ({ width, height }) =>
      read((image) =>
        image
          .flatten({ background: 'white' })
          .resize(width, height, { fit: 'fill' })
          .toColourspace(isBilevel ? 'b-w' : 'srgb')
          .png()
          .toBuffer(),
      ),
  };
}
