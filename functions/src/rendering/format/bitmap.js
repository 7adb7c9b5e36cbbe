/** A 1-bit image in 32-bit words. The highest bit is the leftmost dot, and a set bit is black. */
export function blankBitmap({ width, height, rows = height }) {
  const wordsPerRow = Math.ceil(width / 32);
  return { words: new Int32Array(wordsPerRow * rows), wordsPerRow, width, height };
}

/** Sets those of the eight dots from place `at` that are in `chosen`. `at` is a multiple of 8. */
export function setEightDots(words, at, black, chosen = 0xff) {
  const shift = 24 - (at & 31);
  words[at >> 5] = (words[at >> 5] & ~(chosen << shift)) | ((black & chosen) << shift);
}

/** Stops once it has counted `enough`. With `oneIn`, it estimates from a sample of the words. */
export function countBlack({ words }, { enough = Infinity, oneIn = 1 } = {}) {
  let count = 0;
  for (let at = 0; at < words.length; at += oneIn) {
    let bits = words[at];
    if (bits === 0) continue;
    bits = (bits - ((bits >>> 1) & 0x55555555)) | 0;
    bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333);
    count += Math.imul((bits + (bits >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
    if (count >= enough) break;
  }
  return count * oneIn;
}
