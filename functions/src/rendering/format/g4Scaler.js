import { decodeG4 } from './g4Decoder.js';

// Places are measured in 256ths of a dot of the result, so a dot that is all black adds up to 65536.
const PARTS = 256;
const SPAN = 16;

const toByte = (covered) => (covered - (covered >> 8)) >> 8;

/** One row of the result, gathered from the black runs of the rows that fall into it. */
class Row {
  constructor(width, sourceWidth) {
    this.width = width;
    this.places = new Int32Array(sourceWidth + 1).map((_, x) => (x * width * PARTS) / sourceWidth);
    // The running sum of `slopes` is how much of each dot is black. Most spans have no slope.
    this.slopes = new Int32Array(width + 2);
    this.hasSlope = new Uint8Array((width >> 4) + 2);
  }

  add(changes, count, weight) {
    const { slopes, places, hasSlope } = this;
    for (let at = 0, signed = weight; at < count; at++, signed = -signed) {
      const place = places[changes[at]];
      const x = place >> 8;
      slopes[x] += Math.imul(signed, PARTS - (place & 255));
      slopes[x + 1] += Math.imul(signed, place & 255);
      hasSlope[x >> 4] = hasSlope[(x + 1) >> 4] = 1;
    }
  }

  moveTo(data, start, paper) {
    const { slopes, hasSlope, width } = this;
    for (let x = 0, covered = 0; x < width;) {
      const flatFrom = x;
      while (x < width && hasSlope[x >> 4] === 0) x += SPAN;
      if (covered > 0 && x > flatFrom) {
        data.fill(paper ^ toByte(covered), start + flatFrom, start + Math.min(x, width));
      }
      hasSlope[x >> 4] = 0;
      for (const end = Math.min(x + SPAN, width); x < end; x++) {
        covered = (covered + slopes[x]) | 0;
        slopes[x] = 0;
        data[start + x] = paper ^ toByte(covered);
      }
    }
  }
}

/**
 * A Group 4 image in grey at another size, or null if it can't be decoded. It averages areas
 * straight from the runs, which is many times quicker than unpacking the dots and scaling those.
 */
export function scaleG4(image, { width, height }) {
  const paper = image.isNegative ? 0 : 255;
  const data = new Uint8Array(width * height).fill(paper);
  const row = new Row(width, image.width);
  let rowsRead = 0;
  let depth = 0;

  const isWhole = decodeG4(image, (changes, count) => {
    const bottom = Math.floor((++rowsRead * height * PARTS) / image.height);
    while (depth < bottom) {
      const weight = Math.min(bottom - depth, PARTS - (depth & 255));
      row.add(changes, count, weight);
      depth += weight;
      if (depth % PARTS === 0) row.moveTo(data, ((depth >> 8) - 1) * width, paper);
    }
  });
  return isWhole ? { data, width, height } : null;
}
