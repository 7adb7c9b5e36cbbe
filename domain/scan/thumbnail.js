import { wipePrint } from './detection/planes.js';
import { warpPage } from './warp.js';

const CELLS_ACROSS = 80;
// As shares of the paper's tone.
const WHITE_FROM = 0.92;
const BLACK_FROM = 0.3;
const DEEPEST_SHADOW = 0.45;

/**
 * A small RGBA picture of a scanned page for the screen: straightened, grey and on white paper.
 * It takes what `warpPage` takes. The fax itself is rendered from the full photo, on the server.
 */
export function scanThumbnail(photo, corners, limits) {
  const page = warpPage(greyOf(photo), corners, limits);
  const { data: tones, width, height } = page;
  const cell = Math.ceil(width / CELLS_ACROSS);
  const { paper, columns } = paperTones(page, cell);
  const slope = 255 / (WHITE_FROM - BLACK_FROM);
  const black = Math.round(BLACK_FROM * slope);
  const gains = Int32Array.from(paper, (tone) => (256 * slope) / tone);
  const cellOf = Int32Array.from({ length: width }, (_, x) => x / cell);
  const pixels = new Int32Array(width * height);
  for (let y = 0, at = 0; y < height; y++) {
    const row = Math.floor(y / cell) * columns;
    for (let x = 0; x < width; x++, at++) {
      const level = ((tones[at] * gains[row + cellOf[x]]) >> 8) - black;
      const ink = level >= 255 ? 0 : level <= 0 ? 255 : 255 - level;
      pixels[at] = ~(ink * 0x010101);
    }
  }
  return { data: new Uint8Array(pixels.buffer), width, height, channels: 4 };
}

function greyOf({ data, width, height }) {
  const grey = new Uint8Array(width * height);
  for (let at = 0, end = grey.length; at < end; at++) grey[at] = data[4 * at + 1];
  return { data: grey, width, height, channels: 1 };
}

/** The bare paper's tone in each square of `cell` pixels. */
function paperTones({ data, width, height }, cell) {
  const [columns, rows] = [Math.ceil(width / cell), Math.ceil(height / cell)];
  const brightest = new Uint8Array(columns * rows);
  let white = 1;
  for (let y = 0; y < height; y++) {
    for (let x = 0, at = Math.floor(y / cell) * columns; x < width; x += cell, at++) {
      const tone = data[y * width + x];
      if (tone > brightest[at]) brightest[at] = tone;
      if (tone > white) white = tone;
    }
  }
  const darkest = Math.ceil(DEEPEST_SHADOW * white);
  const paper = wipePrint(brightest, columns, rows).map((tone) => Math.max(tone, darkest));
  return { paper, columns };
}
