import { fromByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';
import { encodeBitmap } from './bitmap';
import { takeFile } from './files';

const PIXELS_QUALITY = 0.9;

/**
 * `source` is a file's address or a camera's picture in memory. Loading turns it upright, and
 * saving writes its pixels alone, with no location.
 */
async function reencode(source, scaleFor, quality) {
  const context = ImageManipulator.manipulate(source);
  // A photo takes some 50 MB of native memory, too much to leave to the garbage collector.
  const held = [context];
  const render = async () => {
    held.push(await context.renderAsync());
    return held.at(-1);
  };
  try {
    let image = await render();
    const scale = scaleFor(image);
    if (scale < 1) {
      const width = Math.max(1, Math.round(image.width * scale));
      // Android's resize blends only neighbouring pixels, so one large step would lose thin print.
      for (let half = image.width >> 1; half > width; half >>= 1) context.resize({ width: half });
      context.resize({ width });
      image = await render();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { bytes: await takeFile(saved.uri), width: saved.width, height: saved.height };
  } finally {
    held.forEach((object) => object.release());
  }
}

export const images = {
  toJpeg: (uri, { maxShortSide, quality }) =>
    reencode(uri, ({ width, height }) => maxShortSide / Math.min(width, height), quality),

  async pixels(uri, maxSide) {
    const scaleFor = ({ width, height }) => maxSide / Math.max(width, height);
    const { bytes } = await reencode(uri, scaleFor, PIXELS_QUALITY);
    const { data, width, height } = decode(bytes, { useTArray: true });
    return { data, width, height, channels: 4 };
  },

  toDataUri: (pixels) => `data:image/bmp;base64,${fromByteArray(encodeBitmap(pixels))}`,
};
