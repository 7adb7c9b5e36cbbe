import { blankBitmap } from '../format/bitmap.js';
import { darker } from './tiles.js';

// How much darker than its ground a stroke must be. Images have noise; drawn text has none.
const DRAWN_CONTRAST = 24;
export const IMAGE_CONTRAST = 34;

const ALL_WHITE = -1;
const TOP_BITS = 0x80808080 | 0;

/** Compares four dots at once, to seven bits. Gives a bit for each, the leftmost highest. */
function below(quad, limit) {
  const differences = (((quad >>> 1) | TOP_BITS) - Math.imul(limit >> 1, 0x01010101)) | 0;
  return Math.imul((~differences & TOP_BITS) >>> 7, 0x80402010) >>> 28;
}

function darkestOfCross(data, at, first, second) {
  return darker(
    darker(data[at - first], data[at + first]),
    darker(data[at - second], data[at + second]),
  );
}

/** A dot of a middle tone is ink if it is nearer to the core of its stroke than to the ground. */
function isInk(data, stride, at, ground, isImage) {
  let core = data[at];
  const reach = isImage ? 4 * stride : stride + 1;
  if (at >= reach && at + reach < data.length) {
    core = darker(core, darkestOfCross(data, at, 1, stride));
    core = darker(core, darkestOfCross(data, at, stride - 1, stride + 1));
    if (isImage) {
      core = darker(core, darkestOfCross(data, at, 2, 2 * stride));
      core = darker(core, darkestOfCross(data, at, 4, 4 * stride));
    }
  }
  const depth = ground - core;
  return depth >= (isImage ? IMAGE_CONTRAST : DRAWN_CONTRAST) && 2 * (ground - data[at]) > depth;
}

/**
 * Blackens every stroke, however pale, out to half its depth. `grounds` gives the tone that counts
 * as white in each tile, and `inImage` the tiles whose edges are soft.
 */
export function threshold(canvas, grounds, inImage) {
  const { data, quads, stride, height } = canvas;
  const bitmap = blankBitmap(canvas);
  const { words, wordsPerRow } = bitmap;

  for (let y = 0, word = 0; y < height; y++) {
    for (let column = 0; column < wordsPerRow; column++, word++) {
      const first = word << 3;
      const leftHalf = quads[first] & quads[first + 1] & quads[first + 2] & quads[first + 3];
      const rightHalf = quads[first + 4] & quads[first + 5] & quads[first + 6] & quads[first + 7];
      if ((leftHalf & rightHalf) === ALL_WHITE) continue;

      const firstTile = ((y >> 3) * wordsPerRow + column) << 2;
      let bits = 0;
      for (let index = 0; index < 8; index++) {
        const quad = quads[first + index];
        const tile = firstTile + (index >> 1);
        const ground = grounds[tile];
        let black = below(quad, (ground + 1) >> 1);
        let unsure = below(quad, Math.max(0, ground - DRAWN_CONTRAST / 2)) & ~black;
        while (unsure !== 0) {
          const dot = Math.clz32(unsure) - 28;
          unsure ^= 8 >> dot;
          const at = ((first + index) << 2) + dot;
          if (isInk(data, stride, at, ground, inImage[tile] === 1)) black |= 8 >> dot;
        }
        bits = (bits << 4) | black;
      }
      words[word] = bits;
    }
  }
  return bitmap;
}
