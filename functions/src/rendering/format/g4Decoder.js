import { BLACK_RUNS, HORIZONTAL, PASS, VERTICAL, WHITE_RUNS } from './g4Codes.js';

const LONGEST_CODE = 13;
const END_MARKS = 4;

/** Maps the next 13 bits to the place of their code in `codes`, shifted left by 4, plus its length. */
function lookupTable(codes) {
  const table = new Uint16Array(1 << LONGEST_CODE);
  codes.forEach((code, place) => {
    const spare = LONGEST_CODE - (code & 15);
    table.fill((place << 4) | (code & 15), (code >> 4) << spare, ((code >> 4) + 1) << spare);
  });
  return table;
}

const MODES = lookupTable([...VERTICAL, PASS, HORIZONTAL]);
const [PASS_MODE, HORIZONTAL_MODE] = [VERTICAL.length, VERTICAL.length + 1];
const RUNS = [lookupTable(WHITE_RUNS), lookupTable(BLACK_RUNS)];

class BitReader {
  position = 0;
  hasFailed = false;

  constructor(bytes) {
    // Zeros are no code, so reading stops at the padding.
    this.bytes = Buffer.concat([bytes], bytes.length + 8);
  }

  read(table) {
    const { bytes, position } = this;
    const at = position >> 3;
    const bits = (bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8);
    const entry = table[(bits << (position & 7)) >>> (32 - LONGEST_CODE)];
    if (entry === 0) this.hasFailed = true;
    this.position += entry & 15;
    return entry >> 4;
  }

  readRun(colour) {
    let length = 0;
    let place;
    while ((place = this.read(RUNS[colour])) >= 64) length += (place - 63) << 6;
    return length + place;
  }
}

/** Gives the number of changes put into `row`, or -1 where the code makes no sense. */
function readRow(reader, row, above, width) {
  let a0 = -1;
  let count = 0;
  let b = 0;
  while (a0 < width) {
    while (above[b] <= a0) b += 2;
    const before = a0;
    const mode = reader.read(MODES);
    if (mode === PASS_MODE) {
      a0 = above[b + 1];
    } else if (mode === HORIZONTAL_MODE) {
      row[count] = Math.max(a0, 0) + reader.readRun(count & 1);
      a0 = row[count + 1] = row[count] + reader.readRun(~count & 1);
      count += 2;
    } else {
      a0 = row[count++] = above[b] + mode - 3;
      b += b > 0 && above[b - 1] > a0 ? -1 : 1;
    }
    if (reader.hasFailed || a0 <= before || a0 > width) return -1;
  }
  for (let mark = 0; mark < END_MARKS; mark++) row[count + mark] = width;
  return count;
}

/**
 * Calls `onRow(changes, count)` for each row of a Group 4 strip: black runs from each even change
 * to the next. Gives false, having stopped, if the strip is anything but whole and well formed.
 */
export function decodeG4({ strip, width, height }, onRow) {
  const reader = new BitReader(strip);
  let row = new Int32Array(2 * (width + END_MARKS));
  let above = new Int32Array(row.length).fill(width);
  for (let y = 0; y < height; y++) {
    const count = readRow(reader, row, above, width | 0);
    if (count < 0) return false;
    onRow(row, count);
    const spare = above;
    above = row;
    row = spare;
  }
  return true;
}
