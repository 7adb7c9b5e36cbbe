import { blankBitmap, setEightDots } from '../format/bitmap.js';
import { darker } from './tiles.js';

// How much darker than its ground a stroke must be. Images have noise; drawn text has none.
const DRAWN_CONTRAST = 24;
export const IMAGE_CONTRAST = 34;

const TOP_BITS = 0x80808080 | 0;
const LOW_BITS = 0x7f7f7f7f;

/** A bit for each of eight bytes whose top bit is clear, the first byte's highest. */
const topClear = (left, right) =>
  Math.imul(((~left & TOP_BITS) >>> 3) | ((~right & TOP_BITS) >>> 7), 0x08040201) >>> 24;

const fourLimits = (limit) => Math.imul(limit >> 1, 0x01010101);

/** Compares eight dots with a limit at once, to seven bits. */
const below = (left, right, limits) =>
  topClear((((left >>> 1) | TOP_BITS) - limits) | 0, (((right >>> 1) | TOP_BITS) - limits) | 0);

const darkestOfPair = (data, at, step) => darker(data[at - step], data[at + step]);

const darkestOfCross = (data, at, first, second) =>
  darker(darkestOfPair(data, at, first), darkestOfPair(data, at, second));

/** 1 for a dot of a middle tone that is nearer to the core of its stroke than to the ground. */
function inkAt(data, stride, at, ground, imageContrast) {
  const tone = data[at];
  const twiceAsDeep = 2 * tone - ground;
  let core = tone;
  if (at >= 4 * stride && at + 4 * stride < data.length) {
    core = darker(core, darkestOfCross(data, at, 1, stride));
    if (core <= twiceAsDeep) return 0;
    core = darker(core, darkestOfCross(data, at, stride - 1, stride + 1));
    for (let reach = 2; imageContrast > 0 && core > twiceAsDeep && reach <= 4; reach += 2) {
      core = darker(core, darkestOfCross(data, at, reach, reach * stride));
    }
  }
  return core > twiceAsDeep && ground - core >= (imageContrast || DRAWN_CONTRAST) ? 1 : 0;
}

/** Zero where all the bits of each byte are alike, which is pure black or pure white. */
const greysIn = (left, right) => ((left ^ (left >> 1)) | (right ^ (right >> 1))) & LOW_BITS;

/** The eight rows of the tile whose first quad is `first`. */
function thresholdTile({ data, quads, stride }, words, first, ground, imageContrast) {
  const markLimits = fourLimits(Math.max(0, ground - (DRAWN_CONTRAST >> 1)));
  const blackLimits = fourLimits((ground + 1) >> 1);
  for (let y = 0, at = first; y < 8; y++, at += stride >> 2) {
    const left = quads[at];
    const right = quads[at + 1];
    let black = below(left, right, blackLimits);
    let unsure = below(left, right, markLimits) & ~black;
    while (unsure !== 0) {
      const dot = Math.clz32(unsure) - 24;
      unsure ^= 0x80 >> dot;
      black |= inkAt(data, stride, (at << 2) + dot, ground, imageContrast) << (7 - dot);
    }
    setEightDots(words, at << 2, black);
  }
}

/** Takes each dot in a row of tiles as black or white, and notes the columns that have `greys`. */
function packBand(quads, words, firstWord, greys) {
  for (let y = 0, word = firstWord; y < 8; y++) {
    for (let column = 0; column < greys.length; column++, word++) {
      const at = word << 3;
      // prettier-ignore
      const a = quads[at], b = quads[at | 1], c = quads[at | 2], d = quads[at | 3],
        e = quads[at | 4], f = quads[at | 5], g = quads[at | 6], h = quads[at | 7];
      if (~(a & b & c & d & e & f & g & h) === 0) continue;
      words[word] =
        (topClear(a, b) << 24) | (topClear(c, d) << 16) | (topClear(e, f) << 8) | topClear(g, h);
      greys[column] |= greysIn(a, b) | greysIn(c, d) | greysIn(e, f) | greysIn(g, h);
    }
  }
}

/**
 * Blackens every stroke, however pale, out to half its depth. `grounds` gives the tone that counts
 * as white in each tile, and `imageContrasts` the depth that ink needs in those of an image.
 */
export function threshold({ canvas, inkedRows }, grounds, imageContrasts) {
  const bitmap = blankBitmap(canvas);
  const { words, wordsPerRow } = bitmap;
  const greys = new Int32Array(wordsPerRow);
  for (const row of inkedRows) {
    const firstWord = 8 * row * wordsPerRow;
    packBand(canvas.quads, words, firstWord, greys.fill(0));
    for (let column = 0, tile = firstWord >> 1; column < 4 * wordsPerRow; column++, tile++) {
      if (greys[column >> 2] === 0) continue;
      thresholdTile(canvas, words, 8 * firstWord + 2 * column, grounds[tile], imageContrasts[tile]);
    }
  }
  return bitmap;
}
