import { Refusal } from '../refusal.js';
import { areaOf, clamp, distance, isConvex, perspectiveOnto, toPixels } from './geometry.js';
import { pageAspect } from './proportions.js';
import { shrink } from './shrink.js';

// Bounds the result's size whatever the corners are. A long till receipt is about 1 to 8.
const MAX_ASPECT = 12;
// The outermost millimetre is blurred with the desk, and would fax as a line round the page.
const RIM = 0.005;
// Places are counted in 256ths of a pixel: without a JIT, whole numbers are much quicker.
const PARTS = 256;

/**
 * The size of the straightened page, in its true proportions: `width` wide, or `maxSide` on its
 * long side, or the smaller of the two if both are given. With neither, it keeps the photo's detail.
 */
export function pageSize(photo, corners, { width, maxSide } = {}) {
  const quad = toPixels(corners, photo);
  const seenAspect = isConvex(quad) && pageAspect(quad, photo);
  if (!seenAspect) {
    throw new Refusal('bad_corners', "A scanned page's corners cross. Adjust them and try again.");
  }
  const aspect = clamp(seenAspect, 1 / MAX_ASPECT, MAX_ASPECT);
  const limits = [width, maxSide && maxSide * Math.min(1, aspect)].filter(Boolean);
  const widest = Math.max(distance(quad[0], quad[1]), distance(quad[3], quad[2]));
  const wide = limits.length > 0 ? Math.min(...limits) : widest;
  return { width: Math.max(1, Math.round(wide)), height: Math.max(1, Math.round(wide / aspect)) };
}

/**
 * Straightens the page within `corners`: fractions of the photo, clockwise from the top left.
 * Takes and gives `{data, width, height, channels}`; `limits` are those of `pageSize`.
 */
export function warpPage(photo, corners, limits) {
  const size = pageSize(photo, corners, limits);
  const quad = toPixels(corners, photo);
  // Sampling far apart would drop thin strokes, so a much larger photo is averaged down first.
  const reduction = Math.sqrt(areaOf(quad) / (size.width * size.height));
  const factor = clamp(Math.floor(reduction), 1, Math.min(photo.width, photo.height));
  const inParts = (place) => (place / factor - 0.5) * PARTS;
  const map = perspectiveOnto(quad.map(({ x, y }) => ({ x: inParts(x), y: inParts(y) })));
  return resample(shrink(photo, factor), map, size);
}

/** Where each pixel along a side of the page looks. Those on the rim look just inside. */
const placesAlong = (count) =>
  Float64Array.from({ length: count }, (_, index) => clamp((index + 0.5) / count, RIM, 1 - RIM));

function resample(photo, { a, b, c, d, e, f, g, h }, { width, height }) {
  const { data: source, channels } = photo;
  const stride = photo.width * channels;
  const lastX = (photo.width - 1) * PARTS;
  const lastY = (photo.height - 1) * PARTS;
  const data = new Uint8Array(width * height * channels);
  const [across, down] = [width, height].map(placesAlong);
  const unseen = new Uint8Array(width * height);
  let seenCount = width * height;

  for (let row = 0, pixel = 0; row < height; row++) {
    const v = down[row];
    const [rowX, rowY, rowW] = [b * v + c, e * v + f, h * v + 1];
    for (let column = 0; column < width; column++, pixel++) {
      const u = across[column];
      const w = g * u + rowW;
      let x = ((a * u + rowX) / w) | 0;
      let y = ((d * u + rowY) / w) | 0;
      let right = channels;
      let below = stride;
      if (x < 0 || y < 0 || x >= lastX || y >= lastY) {
        if (x <= -PARTS || y <= -PARTS || x >= lastX + PARTS || y >= lastY + PARTS) {
          unseen[pixel] = 1;
          seenCount--;
          continue;
        }
        x = clamp(x, 0, lastX);
        y = clamp(y, 0, lastY);
        right = below = 0;
      }
      const pastX = x & 255;
      let at = (y >> 8) * stride + (x >> 8) * channels;
      for (let out = pixel * channels, end = out + channels; out < end; out++, at++) {
        const upperLeft = source[at];
        const lowerLeft = source[at + below];
        const upper = (upperLeft << 8) + (source[at + right] - upperLeft) * pastX;
        const lower = (lowerLeft << 8) + (source[at + below + right] - lowerLeft) * pastX;
        data[out] = ((upper << 8) + (lower - upper) * (y & 255) + 0x8000) >> 16;
      }
    }
  }
  if (seenCount < unseen.length) fillWithPageColour(data, channels, unseen, seenCount);
  return { data, width, height, channels };
}

/** What lay outside the photo takes the page's mean colour, since white would fax as an edge. */
function fillWithPageColour(data, channels, unseen, seenCount) {
  for (let channel = 0; channel < channels; channel++) {
    let sum = 0;
    for (let at = channel; at < data.length; at += channels) sum += data[at];
    const mean = seenCount > 0 ? Math.round(sum / seenCount) : 255;
    for (let pixel = 0; pixel < unseen.length; pixel++) {
      if (unseen[pixel]) data[pixel * channels + channel] = mean;
    }
  }
}
