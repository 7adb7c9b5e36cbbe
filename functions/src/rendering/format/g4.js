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
  bytes = new Uint8Array(1 << 16);
  length = 0;
  pending = 0;
  pendingBits = 0;

  reserve(count) {
    if (this.length + count <= this.bytes.length) return;
    const larger = new Uint8Array(2 * (this.length + count));
    larger.set(this.bytes);
    this.bytes = larger;
  }

  /** Always stores three bytes, and keeps those that are full: quicker than asking how many are. */
  write(value, bitCount) {
    const { bytes, length } = this;
    const total = this.pendingBits + bitCount;
    const bits = this.pending | (value << (24 - total));
    bytes[length] = bits >> 16;
    bytes[length + 1] = bits >> 8;
    bytes[length + 2] = bits;
    this.length = length + (total >> 3);
    this.pending = (bits << (total & 24)) & 0xffffff;
    this.pendingBits = total & 7;
  }

  writeCode(code) {
    this.write(code >> 4, code & 15);
  }

  writeRun(length, codes) {
    let left = length;
    while (left >= 64) {
      const part = Math.min(left & ~63, LONGEST_RUN);
      this.writeCode(codes[63 + (part >> 6)]);
      left -= part;
    }
    this.writeCode(codes[left]);
  }

  finish() {
    this.write(0, -this.pendingBits & 7);
    return this.bytes.slice(0, this.length);
  }
}

const END_MARKS = 4;

/** Lists where row `y` changes colour: to black at even places of the list, to white at odd ones. */
function findChanges({ words, wordsPerRow, width }, y, changes) {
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

/** Codes a row against the one above. a0, a1, b1 and b2 are the standard's own names. */
function writeRow(writer, row, above, width) {
  let a0 = -1;
  let a = 0;
  let b = 0;
  while (a0 < width) {
    while (above[b] <= a0) b += 2;
    const a1 = row[a];
    const b1 = above[b];
    const b2 = above[b + 1];
    if (b2 < a1) {
      writer.writeCode(PASS);
      a0 = b2;
    } else if (a1 - b1 <= 3 && b1 - a1 <= 3) {
      writer.writeCode(VERTICAL[a1 - b1 + 3]);
      a0 = a1;
      a += 1;
      b += b > 0 ? -1 : 1;
    } else {
      writer.writeCode(HORIZONTAL);
      writer.writeRun(a1 - Math.max(a0, 0), a & 1 ? BLACK_RUNS : WHITE_RUNS);
      a0 = row[a + 1];
      writer.writeRun(a0 - a1, a & 1 ? WHITE_RUNS : BLACK_RUNS);
      a += 2;
    }
  }
}

function writeRows(bitmap) {
  const { width, height } = bitmap;
  const writer = new BitWriter();
  let row = new Int32Array(width + 32 + END_MARKS);
  let above = new Int32Array(row.length).fill(width);
  for (let y = 0; y < height; y++) {
    findChanges(bitmap, y, row);
    writer.reserve(2 * width + 16);
    writeRow(writer, row, above, width);
    const spare = above;
    above = row;
    row = spare;
  }
  return writer;
}

/** A bitmap as one CCITT Group 4 (T.6) strip. */
export function encodeG4(bitmap) {
  const writer = writeRows(bitmap);
  writer.writeCode(END_OF_LINE);
  writer.writeCode(END_OF_LINE);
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
  writer.reserve(strip.length + 4);
  for (let at = blankBytes; at < strip.length; at++) writer.write(strip[at], 8);
  return writer.finish();
}
