import {
  BLACK_RUNS,
  END_OF_LINE,
  HORIZONTAL,
  LONGEST_RUN,
  PASS,
  VERTICAL,
  WHITE_RUNS,
} from './g4Codes.js';

class BitWriter {
  view = new DataView(new ArrayBuffer(1 << 17));
  position = 0;
  recent = 0;

  reserve(byteCount) {
    const needed = (this.position >>> 3) + byteCount + 4;
    if (needed <= this.view.byteLength) return;
    const larger = new Uint8Array(2 * needed);
    larger.set(new Uint8Array(this.view.buffer));
    this.view = new DataView(larger.buffer);
  }

  /** Always stores four bytes, from the unfinished one: quicker than asking how many are full. */
  write(codes, count = codes.length) {
    this.reserve(2 * count);
    const { view } = this;
    let position = this.position | 0;
    let recent = this.recent | 0;
    for (let at = 0; at < count; at++) {
      const code = codes[at];
      const length = code & 15;
      recent = (recent << length) | (code >> 4);
      view.setInt32(position >>> 3, recent << (32 - (position & 7) - length));
      position = (position + length) | 0;
    }
    this.position = position;
    this.recent = recent & 0xff;
  }

  finish() {
    return new Uint8Array(this.view.buffer.slice(0, (this.position + 7) >>> 3));
  }
}

const END_MARKS = 4;
const RUNS = [WHITE_RUNS, BLACK_RUNS];

/** Lists where row `y` changes colour: to black at even places of the list, to white at odd ones. */
function findChanges({ words, wordsPerRow }, width, y, changes) {
  let count = 0;
  let previous = 0;
  for (let column = 0, at = y * wordsPerRow; column < wordsPerRow; column++, at++) {
    const word = words[at];
    let edges = word ^ ((word >>> 1) | (previous << 31));
    previous = word;
    while (edges !== 0) {
      const offset = Math.clz32(edges);
      changes[count++] = (column << 5) + offset;
      edges ^= 1 << (31 - offset);
    }
  }
  while (count > 0 && changes[count - 1] >= width) count--;
  for (let mark = 0; mark < END_MARKS; mark++) changes[count + mark] = width;
}

/** Adds the codes of a run to the `count` that `codes` has, and gives the new count. */
function addRun(codes, count, length, runCodes) {
  let at = count;
  let left = length;
  while (left >= 64) {
    const part = Math.min(left & ~63, LONGEST_RUN);
    codes[at++] = runCodes[63 + (part >> 6)];
    left -= part;
  }
  codes[at] = runCodes[left];
  return at + 1;
}

/**
 * Codes a row against the one above, and gives the count of its `codes`. a0, a1, b1 and b2 are the
 * standard's own names.
 */
function codeRow(codes, row, above, width) {
  let count = 0;
  let a0 = -1;
  let a = 0;
  let b = 0;
  while (a0 < width) {
    let b1 = above[b];
    while (b1 <= a0) b1 = above[(b += 2)];
    const b2 = above[b + 1];
    const a1 = row[a];
    const shift = a1 - b1 + 3;
    if (b2 < a1) {
      codes[count++] = PASS;
      a0 = b2;
      b += 2;
    } else if (shift >>> 0 <= 6) {
      codes[count++] = VERTICAL[shift];
      a0 = a1;
      a += 1;
      b += b > 0 && above[b - 1] > a0 ? -1 : 1;
    } else {
      codes[count] = HORIZONTAL;
      count = addRun(codes, count + 1, a1 - Math.max(a0, 0), RUNS[a & 1]);
      a0 = row[a + 1];
      count = addRun(codes, count, a0 - a1, RUNS[~a & 1]);
      a += 2;
    }
  }
  return count;
}

function writeRows(bitmap) {
  const [width, height] = [bitmap.width | 0, bitmap.height | 0];
  const writer = new BitWriter();
  let row = new Int32Array(width + 32 + END_MARKS);
  let above = new Int32Array(row.length).fill(width);
  const codes = new Int32Array(2 * row.length);
  for (let y = 0; y < height; y++) {
    findChanges(bitmap, width, y, row);
    writer.write(codes, codeRow(codes, row, above, width));
    const spare = above;
    above = row;
    row = spare;
  }
  return writer;
}

/** A bitmap as one CCITT Group 4 (T.6) strip. */
export function encodeG4(bitmap) {
  const writer = writeRows(bitmap);
  writer.write(Int32Array.of(END_OF_LINE, END_OF_LINE));
  return writer.finish();
}

/** A white row under a white row is coded as the single bit 1. `rows` is a multiple of 8. */
export function withBlankRowsAbove(strip, rows) {
  return Buffer.concat([Buffer.alloc(rows / 8, 0xff), strip]);
}

/**
 * Puts `band` in the place of a strip's blank first rows, without decoding it. Each row is coded
 * against the row above, so the band's last row is left white and the rest is copied bit for bit.
 */
export function fillBlankRows(strip, band) {
  const blankBytes = band.height / 8;
  if (strip.subarray(0, blankBytes).some((byte) => byte !== 0xff)) {
    throw new Error('The page has no blank band at its top.');
  }
  const words = band.words.slice().fill(0, (band.height - 1) * band.wordsPerRow);
  const writer = writeRows({ ...band, words });
  writer.write(new Int32Array(strip.subarray(blankBytes)).map((byte) => (byte << 4) | 8));
  return writer.finish();
}
