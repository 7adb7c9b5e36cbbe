import { decodeG4 } from './g4Decoder.js';

// Places are measured in 256ths of a dot of the result, so a dot that is all black adds up to 65536.
const PARTS = 256;

/** Adds black runs to `slopes`, whose running sum is how much of each dot they cover. */
function addRuns(slopes, places, changes, count, weight) {
  for (let at = 0, signed = weight; at < count; at++, signed = -signed) {
    const place = places[changes[at]];
    slopes[place >> 8] += signed * (PARTS - (place & 255));
    slopes[(place >> 8) + 1] += signed * (place & 255);
  }
}

function writeRow(slopes, data, start, width, paper) {
  for (let x = 0, covered = 0; x < width; x++) {
    covered = (covered + slopes[x]) | 0;
    data[start + x] = paper ^ ((covered - (covered >> 8)) >> 8);
  }
  slopes.fill(0);
}

/**
 * A Group 4 image in grey at another size, or null if it can't be decoded. It averages areas straight
 * from the runs, which is many times quicker than unpacking the dots and scaling those.
 */
export function scaleG4(image, { width, height }) {
  const paper = image.isNegative ? 0 : 255;
  const data = new Uint8Array(width * height).fill(paper);
  const places = new Int32Array(image.width + 1).map((_, x) => (x * width * PARTS) / image.width);
  const slopes = new Int32Array(width + 2);
  let rowsRead = 0;
  let depth = 0;
  let hasInk = false;

  const isWhole = decodeG4(image, (changes, count) => {
    const bottom = Math.floor((++rowsRead * height * PARTS) / image.height);
    while (depth < bottom) {
      const weight = Math.min(bottom - depth, PARTS - (depth & 255));
      addRuns(slopes, places, changes, count, weight);
      hasInk ||= count > 0;
      depth += weight;
      if (depth % PARTS > 0 || !hasInk) continue;
      writeRow(slopes, data, ((depth >> 8) - 1) * width, width, paper);
      hasInk = false;
    }
  });
  return isWhole ? { data, width, height } : null;
}
