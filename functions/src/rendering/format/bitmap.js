/** A 1-bit image in 32-bit words. The highest bit is the leftmost dot, and a set bit is black. */
export function blankBitmap({ width, height, rows = height }) {
  const wordsPerRow = Math.ceil(width / 32);
  return { words: new Int32Array(wordsPerRow * rows), wordsPerRow, width, height };
}

export function setDot({ words, wordsPerRow }, x, y, isBlack) {
  const at = y * wordsPerRow + (x >> 5);
  const bit = 1 << (31 - (x & 31));
  words[at] = isBlack ? words[at] | bit : words[at] & ~bit;
}

export function countBlack({ words }) {
  let count = 0;
  for (let at = 0; at < words.length; at++) {
    let bits = words[at];
    if (bits === 0) continue;
    bits = (bits - ((bits >>> 1) & 0x55555555)) | 0;
    bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333);
    count += Math.imul((bits + (bits >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
  }
  return count;
}
