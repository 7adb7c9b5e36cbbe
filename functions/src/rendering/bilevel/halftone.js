import { setEightDots } from '../format/bitmap.js';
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
// How far past black or white the sharpening can take a tone.
const OVERSHOOT = 510;

function toneCurve(tiles, photograph) {
  const white = Math.max(
    MIN_RANGE,
    percentile(photograph, (tile) => (tiles.brightest[tile] + tiles.darkest(tile)) >> 1, 0.97),
  );
  const darkest = percentile(photograph, (tile) => tiles.darkest(tile), 0.02);
  const black = Math.min(darkest, white - MIN_RANGE);
  const curve = (_, tone) => 255 * (Math.max(0, tone - black) / (white - black)) ** GAMMA;
  const tones = Uint8ClampedArray.from({ length: 256 }, curve);
  const extended = new Uint8Array(256 + 2 * OVERSHOOT).fill(tones[0]).fill(tones[255], OVERSHOOT);
  extended.set(tones, OVERSHOOT);
  return extended;
}

/** Eight dots. Edges are exaggerated, so that lettering and outlines show through the screen. */
function screenRow({ data, stride }, start, curve, screenAt) {
  const reach = SHARPEN_DOTS * stride;
  const hasRoom = start >= reach && start + reach < data.length;
  const across = hasRoom ? SHARPEN_DOTS : 0;
  const down = hasRoom ? reach : 0;
  let dots = 0;
  for (let x = 0, at = start; x < 8; x++, at++) {
    const around = data[at - across] + data[at + across] + data[at - down] + data[at + down];
    const tone = curve[OVERSHOOT + 3 * data[at] - (around >> 1)];
    dots = (dots << 1) | ((tone - SCREEN[screenAt + x]) >>> 31);
  }
  return dots;
}

/** Redraws a photograph's tiles in dots. */
export function halftone({ words }, tiles, photograph) {
  const { canvas } = tiles;
  const curve = toneCurve(tiles, photograph);
  for (const tile of photograph) {
    for (let y = 0, at = tiles.start(tile); y < TILE; y++, at += canvas.stride) {
      setEightDots(words, at, screenRow(canvas, at, curve, y * TILE));
    }
  }
}
