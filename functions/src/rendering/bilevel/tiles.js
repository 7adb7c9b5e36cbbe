import { WHITE } from '../canvas.js';

export const TILE = 8;
export const FOUR_WHITE_DOTS = -1;

const UNMEASURED = -1;
const INK_CONTRAST = 24;

/** A canvas seen as squares of 8 by 8 dots, each with its brightest and its darkest tone. */
export class Tiles {
  constructor(canvas) {
    this.canvas = canvas;
    this.across = canvas.stride / TILE;
    this.down = canvas.rows / TILE;
    this.count = this.across * this.down;
    this.darkTones = new Int16Array(this.count).fill(UNMEASURED);
    this.brightest = measureBrightest(canvas);
  }

  left(tile) {
    return (tile % this.across) * TILE;
  }

  top(tile) {
    return ((tile / this.across) | 0) * TILE;
  }

  /** The place in the canvas of the tile's first dot. */
  start(tile) {
    return this.top(tile) * this.canvas.stride + this.left(tile);
  }

  /** Measured on demand, since a page of plain text never needs it. */
  darkest(tile) {
    if (this.darkTones[tile] === UNMEASURED) {
      this.darkTones[tile] = darkestFrom(this.canvas, this.start(tile));
    }
    return this.darkTones[tile];
  }

  whiten(tile) {
    const { quads, stride } = this.canvas;
    for (let y = 0, at = this.start(tile) >> 2; y < TILE; y++, at += stride >> 2) {
      quads[at] = quads[at + 1] = FOUR_WHITE_DOTS;
    }
    this.brightest[tile] = this.darkTones[tile] = WHITE;
  }

  measureAgain(tile) {
    this.brightest[tile] = brightestFrom(this.canvas, this.start(tile));
    this.darkTones[tile] = UNMEASURED;
  }

  contrast(tile) {
    return this.brightest[tile] - this.darkest(tile);
  }

  /** False inside a bold stroke, where the brightest tone is only the stroke's soft edge. */
  isMostlyGround(tile) {
    const { data, stride } = this.canvas;
    const middle = this.brightest[tile] - Math.max(INK_CONTRAST, this.contrast(tile) >> 1);
    let count = 0;
    for (let y = 0, row = this.start(tile); y < TILE; y++, row += stride) {
      for (let at = row; at < row + TILE; at++) if (data[at] >= middle) count++;
    }
    return 2 * count > TILE * TILE;
  }

  /** Whether something in the tile is clearly darker than its ground. */
  hasInk(tile) {
    return this.contrast(tile) > Math.max(INK_CONTRAST, this.brightest[tile] >> 2);
  }

  /** The tile to the left, right, top or bottom (`side` 0 to 3); at the page's edge, itself. */
  beside(tile, side) {
    const { across, count } = this;
    if (side === 0) return tile % across > 0 ? tile - 1 : tile;
    if (side === 1) return (tile + 1) % across > 0 ? tile + 1 : tile;
    if (side === 2) return tile >= across ? tile - across : tile;
    return tile + across < count ? tile + across : tile;
  }

  /** The tiles under a box of dots, as a grid of their own. */
  under({ left, top, width, height }) {
    const [firstColumn, firstRow] = [Math.floor(left / TILE), Math.floor(top / TILE)];
    const across = Math.ceil((left + width) / TILE) - firstColumn;
    const down = Math.ceil((top + height) / TILE) - firstRow;
    const tiles = new Int32Array(across * down);
    const values = new Uint8Array(across * down);
    for (let row = 0, cell = 0; row < down; row++) {
      for (let column = 0; column < across; column++, cell++) {
        tiles[cell] = (firstRow + row) * this.across + firstColumn + column;
        values[cell] = this.brightest[tiles[cell]];
      }
    }
    return { across, down, tiles, values };
  }
}

function isOneTone({ quads, stride }, start) {
  const first = quads[start >> 2];
  let differences = first ^ ((first << 8) | (first >>> 24));
  for (let y = 0, at = start >> 2; y < TILE && differences === 0; y++, at += stride >> 2) {
    differences = (quads[at] ^ first) | (quads[at + 1] ^ first);
  }
  return differences === 0;
}

// Without a branch, which noise would make the processor guess wrong half the time.
const belowZero = (value) => value & (value >> 31);
export const darker = (a, b) => a + belowZero(b - a);
export const brighter = (a, b) => a - belowZero(a - b);

const hasWhiteDot = (quad) => ((~quad - 0x01010101) & quad & 0x80808080) !== 0;

function brightestFrom(canvas, start) {
  const { data, quads, stride } = canvas;
  for (let y = 0, at = start >> 2; y < TILE; y++, at += stride >> 2) {
    if (hasWhiteDot(quads[at]) || hasWhiteDot(quads[at + 1])) return WHITE;
  }
  let tone = data[start];
  if (isOneTone(canvas, start)) return tone;
  for (let y = 0, at = start; y < TILE; y++, at += stride) {
    for (let x = 0; x < TILE; x++) tone = brighter(tone, data[at + x]);
  }
  return tone;
}

function measureBrightest(canvas) {
  const { data, stride } = canvas;
  const tones = new Uint8Array(data.length / (TILE * TILE));
  for (let row = 0, tile = 0; row < data.length; row += TILE * stride) {
    for (let start = row; start < row + stride; start += TILE) {
      tones[tile++] = data[start] === WHITE ? WHITE : brightestFrom(canvas, start);
    }
  }
  return tones;
}

function darkestFrom(canvas, start) {
  const { data, stride } = canvas;
  let tone = data[start];
  if (isOneTone(canvas, start)) return tone;
  for (let y = 0, at = start; y < TILE && tone > 0; y++, at += stride) {
    for (let x = 0; x < TILE; x++) tone = darker(tone, data[at + x]);
  }
  return tone;
}
