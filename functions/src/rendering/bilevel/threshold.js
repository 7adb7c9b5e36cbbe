import { blankBitmap } from '../format/bitmap.js';
import { darker, FOUR_WHITE_DOTS } from './tiles.js';

// How much darker than its ground a stroke must be. Images have noise; drawn text has none.
const DRAWN_CONTRAST = 24;
export const IMAGE_CONTRAST = 34;

const TOP_BITS = 0x80808080 | 0;
const LOW_BITS = 0x7f7f7f7f;

/** A bit for each of four bytes whose top bit is clear, the first byte's highest. */
const topClear = (quad) => Math.imul((~quad & TOP_BITS) >>> 7, 0x80402010) >>> 28;

const topClearOfEight = (left, right) =>
  Math.imul(((~left & TOP_BITS) >>> 3) | ((~right & TOP_BITS) >>> 7), 0x08040201) >>> 24;

/** Compares four dots with `limit` at once, to seven bits. */
const below = (quad, limit) =>
  topClear((((quad >>> 1) | TOP_BITS) - Math.imul(limit >> 1, 0x01010101)) | 0);

const darkestOfPair = (data, at, step) => darker(data[at - step], data[at + step]);

const darkestOfCross = (data, at, first, second) =>
  darker(darkestOfPair(data, at, first), darkestOfPair(data, at, second));

/** A dot of a middle tone is ink if it is nearer to the core of its stroke than to the ground. */
function isInk(data, stride, at, ground, imageContrast) {
  const twiceAsDeep = 2 * data[at] - ground;
  let core = data[at];
  if (at >= 4 * stride && at + 4 * stride < data.length) {
    core = darker(core, darkestOfCross(data, at, 1, stride));
    if (core <= twiceAsDeep) return false;
    core = darker(core, darkestOfCross(data, at, stride - 1, stride + 1));
    for (let reach = 2; imageContrast > 0 && reach <= 4; reach += 2) {
      core = darker(core, darkestOfCross(data, at, reach, reach * stride));
    }
  }
  return core > twiceAsDeep && ground - core >= (imageContrast || DRAWN_CONTRAST);
}

/** The 32 dots from quad `first`, which lie in four tiles from `firstTile`. */
function thresholdWord({ data, quads, stride }, first, firstTile, grounds, imageContrasts) {
  let bits = 0;
  for (let index = 0; index < 8; index++) {
    const tile = firstTile + (index >> 1);
    const ground = grounds[tile];
    const marked = below(quads[first + index], Math.max(0, ground - (DRAWN_CONTRAST >> 1)));
    if (marked === 0) continue;
    let black = below(quads[first + index], (ground + 1) >> 1);
    let unsure = marked & ~black;
    while (unsure !== 0) {
      const dot = Math.clz32(unsure) - 28;
      unsure ^= 8 >> dot;
      const at = ((first + index) << 2) + dot;
      if (isInk(data, stride, at, ground, imageContrasts[tile])) black |= 8 >> dot;
    }
    bits |= black << (28 - 4 * index);
  }
  return bits;
}

function thresholdRow(canvas, y, { words, wordsPerRow }, grounds, imageContrasts) {
  const { quads } = canvas;
  for (let column = 0, word = y * wordsPerRow; column < wordsPerRow; column++, word++) {
    const first = word << 3;
    const leftHalf = quads[first] & quads[first + 1] & quads[first + 2] & quads[first + 3];
    const rightHalf = quads[first + 4] & quads[first + 5] & quads[first + 6] & quads[first + 7];
    if ((leftHalf & rightHalf) === FOUR_WHITE_DOTS) continue;

    // Most words hold only pure black and pure white: bytes in which all bits are alike.
    let bits = 0;
    let greys = 0;
    for (let at = first; at < first + 8; at += 2) {
      const left = quads[at];
      const right = quads[at + 1];
      bits = (bits << 8) | topClearOfEight(left, right);
      greys |= ((left ^ (left >> 1)) | (right ^ (right >> 1))) & LOW_BITS;
    }
    const firstTile = ((y >> 3) * wordsPerRow + column) << 2;
    words[word] =
      greys === 0 ? bits : thresholdWord(canvas, first, firstTile, grounds, imageContrasts);
  }
}

/**
 * Blackens every stroke, however pale, out to half its depth. `grounds` gives the tone that counts
 * as white in each tile, and `imageContrasts` the depth that ink needs in those of an image.
 */
export function threshold(canvas, grounds, imageContrasts) {
  const bitmap = blankBitmap(canvas);
  for (let y = 0; y < canvas.height; y++) thresholdRow(canvas, y, bitmap, grounds, imageContrasts);
  return bitmap;
}
