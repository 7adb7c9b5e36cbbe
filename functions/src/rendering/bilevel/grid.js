import { brighter } from './tiles.js';

// Filters on a grid of bytes, `{ across, down, values }`. Past its edge a grid repeats its last cell.

function widenByOne({ across, values }) {
  const rows = new Uint8Array(values.length);
  for (let first = 0; first < values.length; first += across) {
    const last = first + across - 1;
    for (let at = first; at <= last; at++) {
      const sides = brighter(values[at > first ? at - 1 : at], values[at < last ? at + 1 : at]);
      rows[at] = brighter(values[at], sides);
    }
  }
  const widened = new Uint8Array(values.length);
  for (let at = 0; at < values.length; at++) {
    const above = rows[at >= across ? at - across : at];
    const below = rows[at + across < values.length ? at + across : at];
    widened[at] = brighter(rows[at], brighter(above, below));
  }
  return widened;
}

/** Each cell takes the highest value within `radius`. */
export function dilate(grid, radius) {
  return radius === 0 ? grid : dilate({ ...grid, values: widenByOne(grid) }, radius - 1);
}

function invert(grid) {
  const values = new Uint8Array(grid.values.length);
  for (let at = 0; at < values.length; at++) values[at] = 255 - grid.values[at];
  return { ...grid, values };
}

/** Each cell takes the lowest value within `radius`. */
export const erode = (grid, radius) => invert(dilate(invert(grid), radius));

/** Wipes out whatever is dark and at most twice `radius` across, and leaves other edges in place. */
export const close = (grid, radius) => erode(dilate(grid, radius), radius);

/** The connected groups of cells for which `belongs(cell)` holds. */
export function groupsOf({ across, down }, belongs) {
  const seen = new Uint8Array(across * down);
  const groups = [];
  let group = [];
  const visit = (cell) => {
    if (seen[cell]) return;
    seen[cell] = 1;
    if (belongs(cell)) group.push(cell);
  };
  for (let seed = 0; seed < seen.length; seed++) {
    visit(seed);
    if (group.length === 0) continue;
    for (const cell of group) {
      if (cell % across > 0) visit(cell - 1);
      if ((cell + 1) % across > 0) visit(cell + 1);
      if (cell >= across) visit(cell - across);
      if (cell + across < seen.length) visit(cell + across);
    }
    groups.push(group);
    group = [];
  }
  return groups;
}

/** The first and last column and row of some cells. */
export function boundsOf(cells, across) {
  const bounds = { left: across, right: 0, top: (cells[0] / across) | 0, bottom: 0 };
  for (const cell of cells) {
    const row = (cell / across) | 0;
    bounds.left = Math.min(bounds.left, cell - row * across);
    bounds.right = Math.max(bounds.right, cell - row * across);
    bounds.top = Math.min(bounds.top, row);
    bounds.bottom = Math.max(bounds.bottom, row);
  }
  return bounds;
}

export function countOf(cells, holds) {
  let count = 0;
  for (const cell of cells) if (holds(cell)) count++;
  return count;
}

/** The tone at or below which `share` of the cells lie. */
export function percentile(cells, toneOf, share) {
  const counts = new Uint32Array(256);
  for (let at = 0; at < cells.length; at++) counts[toneOf(cells[at])]++;
  let left = share * cells.length;
  return counts.findIndex((count) => (left -= count) <= 0);
}
