import { percentile } from './grid.js';
import { TILE } from './tiles.js';

// A clustered dot at 45 degrees survives any fax printer, and codes far shorter than diffusion.
// prettier-ignore
const SCREEN = Uint8Array.from([
  13, 11, 12, 15, 18, 20, 19, 16,
   4,  3,  2,  9, 27, 28, 29, 22,
   5,  0,  1, 10, 26, 31, 30, 21,
   8,  6,  7, 14, 23, 25, 24, 17,
  18, 20, 19, 16, 13, 11, 12, 15,
  27, 28, 29, 22,  4,  3,  2,  9,
  26, 31, 30, 21,  5,  0,  1, 10,
  23, 25, 24, 17,  8,  6,  7, 14,
], (rank) => 8 * rank + 4);

// Printed dots spread, so middle tones are lightened first.
const GAMMA = 0.8;
const MIN_RANGE = 128;
const SHARPEN_DOTS = 3;

function toneCurve(tiles, photograph) {
  const white = Math.max(
    MIN_RANGE,
    percentile(photograph, (tile) => (tiles.brightest[tile] + tiles.darkest(tile)) >> 1, 0.97),
  );
  const darkest = percentile(photograph, (tile) => tiles.darkest(tile), 0.02);
  const black = Math.min(darkest, white - MIN_RANGE);
  const curve = (_, tone) => 255 * (Math.max(0, tone - black) / (white - black)) ** GAMMA;
  return Uint8ClampedArray.from({ length: 256 }, curve);
}

/** Exaggerates edges, so that lettering and outlines show through the screen. */
function sharpened(data, stride, at) {
  const rows = SHARPEN_DOTS * stride;
  if (at < rows || at + rows >= data.length) return data[at];
  const around =
    data[at - SHARPEN_DOTS] + data[at + SHARPEN_DOTS] + data[at - rows] + data[at + rows];
  return Math.min(255, Math.max(0, 3 * data[at] - (around >> 1)));
}

/** Redraws a photograph's tiles in dots. */
export function halftone({ words }, tiles, photograph) {
  const { data, stride } = tiles.canvas;
  const curve = toneCurve(tiles, photograph);
  for (const tile of photograph) {
    for (let y = 0, at = tiles.start(tile); y < TILE; y++, at += stride) {
      let dots = 0;
      for (let x = 0; x < TILE; x++) {
        dots =
          (dots << 1) | ((curve[sharpened(data, stride, at + x)] - SCREEN[y * TILE + x]) >>> 31);
      }
      const shift = 24 - (at & 31);
      words[at >> 5] = (words[at >> 5] & ~(0xff << shift)) | (dots << shift);
    }
  }
}
