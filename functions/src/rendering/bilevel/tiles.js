import { WHITE } from '../canvas.js';

export const TILE = 8;

const FOUR_WHITE_DOTS = -1;
const TOP_BITS = 0x80808080 | 0;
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
    this.brightest = new Uint8Array(this.count).fill(WHITE);
    this.inkedRows = inkedRowsOf(canvas);
    for (const row of this.inkedRows) this.measureRow(row);
  }

  measureRow(row) {
    const { across, canvas } = this;
    for (let column = 0, start = row * TILE * canvas.stride; column < across; column++) {
      if (!hasWhiteDot(canvas, start + 8 * column)) this.measure(row * across + column);
    }
  }

  measure(tile) {
    const range = rangeFrom(this.canvas, this.start(tile));
    this.brightest[tile] = range >> 8;
    this.darkTones[tile] = range & 255;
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
    if (this.darkTones[tile] === UNMEASURED) this.measure(tile);
    return this.darkTones[tile];
  }

  whiten(tile) {
    const { quads, stride } = this.canvas;
    for (let y = 0, at = this.start(tile) >> 2; y < TILE; y++, at += stride >> 2) {
      quads[at] = quads[at + 1] = FOUR_WHITE_DOTS;
    }
    this.brightest[tile] = this.darkTones[tile] = WHITE;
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

// Without a branch, which noise would make the processor guess wrong half the time.
const belowZero = (value) => value & (value >> 31);
export const darker = (a, b) => a + belowZero(b - a);
export const brighter = (a, b) => a - belowZero(a - b);

/** The rows of tiles that aren't all white. */
function inkedRowsOf({ data, stride, rows }) {
  const white = Buffer.alloc(TILE * stride, WHITE);
  const isInked = (row) => white.compare(data, row * white.length, (row + 1) * white.length) !== 0;
  return [...Array(rows / TILE).keys()].filter(isInked);
}

const whiteBytes = (quad) => (~quad - 0x01010101) & quad & TOP_BITS;

function hasWhiteDot({ quads, stride }, start) {
  for (let y = 0, at = start >> 2; y < 8; y++, at += stride >> 2) {
    if ((whiteBytes(quads[at]) | whiteBytes(quads[at + 1])) !== 0) return true;
  }
  return false;
}

/** The bits in which two quads differ, in those of the four bytes where `a` is the brighter. */
function whereBrighter(a, b) {
  const tops = ((a & ~b) | (~(a ^ b) & ((a | TOP_BITS) - (b & ~TOP_BITS)))) & TOP_BITS;
  return (a ^ b) & Math.imul(tops >>> 7, 255);
}

const darkerBytes = (a, b) => a ^ whereBrighter(a, b);
const brighterBytes = (a, b) => b ^ whereBrighter(a, b);

/** A tile's brightest tone, shifted left by 8, plus its darkest. Compares four dots at a time. */
function rangeFrom({ quads, stride }, start) {
  let low = quads[start >> 2];
  let high = low;
  for (let y = 0, at = start >> 2; y < 8; y++, at += stride >> 2) {
    const left = quads[at];
    const right = quads[at + 1];
    if (left === high && right === high) continue;
    const swap = whereBrighter(left, right);
    low = darkerBytes(low, left ^ swap);
    high = brighterBytes(high, right ^ swap);
  }
  for (let bits = 16; bits >= 8; bits -= 8) {
    low = darkerBytes(low, low >> bits);
    high = brighterBytes(high, high >> bits);
  }
  return ((high & 255) << 8) | (low & 255);
}
