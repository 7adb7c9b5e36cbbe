import { decodeG4 } from './g4Decoder.js';

// Places are measured in 256ths of a dot of the result, so a dot that is all black adds up to 65536.
const PARTS = 256;

const blend = (paper, ink, covered) => paper + (Math.imul(ink - paper, covered) >> 16);

/** One row of the result, gathered from the black runs of the rows that fall into it. */
class Row {
  constructor(width, sourceWidth) {
    this.places = new Int32Array(sourceWidth + 1).map((_, x) => (x * width * PARTS) / sourceWidth);
    // The running sum of `slopes` is how much of each dot is black. Most spans of eight have none.
    this.slopes = new Int32Array(width + 2);
    this.hasSlope = new Uint8Array((width >> 3) + 2);
    this.width = width;
  }

  add(changes, count, weight) {
    const { slopes, places, hasSlope } = this;
    for (let at = 0, signed = weight | 0; at < count; at++, signed = -signed | 0) {
      const place = places[changes[at]];
      const x = place >> 8;
      slopes[x] += Math.imul(signed, PARTS - (place & 255));
      slopes[x + 1] += Math.imul(signed, place & 255);
      hasSlope[x >> 3] = hasSlope[(x + 1) >> 3] = 1;
    }
  }

  /** Puts `ink` on the row of `data` from `start`, and empties this one. */
  paint(data, start, ink) {
    const { slopes, hasSlope, width } = this;
    for (let first = 0, covered = 0; first < width; first += 8) {
      if ((hasSlope[first >> 3] | covered) === 0) continue;
      hasSlope[first >> 3] = 0;
      for (let x = first, end = Math.min(first + 8, width); x < end; x++) {
        covered = (covered + slopes[x]) | 0;
        slopes[x] = 0;
        const at = (start + x) | 0;
        data[at] = blend(data[at], ink, covered);
      }
    }
  }
}

/**
 * Paints the black runs of a Group 4 image in `ink`, scaled to a box of `{ data, stride }`. It
 * averages areas straight from the runs, which is many times quicker than unpacking the dots and
 * scaling those. Gives false, having painted the rows before, where the image can't be decoded.
 */
export function paintG4(image, { data, stride }, { left, top, width, height }, ink) {
  const row = new Row(width | 0, image.width);
  let rowsRead = 0;
  let depth = 0;
  let start = (top * stride + left) | 0;

  return decodeG4(image, (changes, count) => {
    const bottom = ((++rowsRead * height * PARTS) / image.height) | 0;
    while (depth < bottom) {
      const weight = Math.min(bottom - depth, PARTS - (depth & 255));
      // A row that ends in black is closed by the mark after its last change.
      row.add(changes, count + (count & 1), weight);
      depth += weight;
      if (depth % PARTS > 0) continue;
      row.paint(data, start, ink);
      start = (start + stride) | 0;
    }
  });
}

/** A Group 4 image in grey at another size, or null if it can't be decoded. */
export function scaleG4(image, { width, height }, ink = 0) {
  const data = new Uint8Array(width * height).fill(255 - ink);
  const isWhole = paintG4(image, { data, stride: width }, { left: 0, top: 0, width, height }, ink);
  return isWhole ? { data, width, height } : null;
}
