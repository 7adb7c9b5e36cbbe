import { boundsOf, close, countOf, dilate, groupsOf } from './grid.js';

const BEND = 12;
const TWIN = 2;
const MIN_TEXT_BLOCKS = 8;
const PATCH_RADIUS = 2;
const MIN_PATCH_BLOCKS = 9;
const MIN_RIDGES = 3;
const UNIQUE_SHARE = 0.45;

/** Text is a dark minority on an even ground. */
function hasText({ dark, median, light, values }, cell) {
  const depth = median[cell] - dark[cell];
  return depth > Math.max(16, 0.15 * values[cell], 1.8 * (light[cell] - median[cell]));
}

/**
 * Paper is flat or slopes evenly, and anything else is `bent`. Along the edge of a fill or a shadow
 * each block still has a neighbour of its own tone; in a photograph most are `unique`.
 */
function compareNeighbours({ across, down, values }) {
  const [bent, unique] = [new Uint8Array(values.length), new Uint8Array(values.length)];
  for (let row = 0, cell = 0; row < down; row++) {
    for (let column = 0; column < across; column++, cell++) {
      const tone = values[cell];
      const left = column > 0 ? values[cell - 1] - tone : tone - values[cell + 1];
      const right = column + 1 < across ? values[cell + 1] - tone : -left;
      const above = row > 0 ? values[cell - across] - tone : tone - values[cell + across];
      const below = row + 1 < down ? values[cell + across] - tone : -above;
      if (Math.abs(left + right) + Math.abs(above + below) <= BEND) continue;
      const nearest = Math.min(Math.abs(left), Math.abs(right), Math.abs(above), Math.abs(below));
      bent[cell] = 1;
      unique[cell] = nearest > TWIN ? 1 : 0;
    }
  }
  return { bent, unique };
}

function isAmidUnique({ across, down }, unique, cell) {
  const span = (middle, count) => {
    const first = Math.max(0, Math.min(middle - PATCH_RADIUS, count - 2 * PATCH_RADIUS - 1));
    return [first, Math.min(count, first + 2 * PATCH_RADIUS + 1)];
  };
  const [left, right] = span(cell % across, across);
  const [top, bottom] = span(Math.floor(cell / across), down);
  let found = 0;
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) found += unique[row * across + column];
  }
  return found >= UNIQUE_SHARE * (right - left) * (bottom - top);
}

/** Light only ever slopes, also at the corner of a shadow. A photograph has ridges and valleys. */
function isRidge({ across, values, light }, cell) {
  const rises = (step, sign) => (tones) =>
    Math.min(sign * (tones[cell] - tones[cell - step]), sign * (tones[cell] - tones[cell + step])) >
    TWIN;
  return [1, across].some((step) =>
    [1, -1].some((sign) => [values, light].every(rises(step, sign))),
  );
}

const contains = (outer, { left, right, top, bottom }) =>
  outer.left <= left && right <= outer.right && outer.top <= top && bottom <= outer.bottom;

function surrounds(outer, inner) {
  const [x, y] = [(inner.left + inner.right) / 2, (inner.top + inner.bottom) / 2];
  const size = ({ left, right, top, bottom }) => (right - left) * (bottom - top);
  const holdsMiddle = outer.left < x && x < outer.right && outer.top < y && y < outer.bottom;
  return holdsMiddle && size(outer) >= size(inner);
}

/** A photograph on a page ends near its detail, and leaves out the bars and boxes that touch it. */
function near({ left, right, top, bottom }, cells, across, reach) {
  return cells.filter((cell) => {
    const [x, y] = [cell % across, Math.floor(cell / across)];
    return Math.max(left - x, x - right, top - y, y - bottom) <= reach;
  });
}

/** Numbers the blocks of each photograph in an image from 1. Paper, and the desk around it, get 0. */
export function findPhotographs(blocks) {
  const numbers = new Uint16Array(blocks.values.length);
  if (numbers.length < MIN_PATCH_BLOCKS || Math.min(blocks.across, blocks.down) < 2) return numbers;
  const { bent, unique } = compareNeighbours(blocks);

  const nearBend = dilate({ ...blocks, values: bent }, 1).values;
  const isWritten = (cell) => !nearBend[cell] && hasText(blocks, cell);
  const written = groupsOf(blocks, (cell) => !bent[cell])
    .filter((cells) => countOf(cells, isWritten) >= MIN_TEXT_BLOCKS)
    .flat();
  const onPaper = new Uint8Array(numbers.length);
  for (const cell of written) onPaper[cell] = 1;
  const paper = close({ ...blocks, values: onPaper }, 1).values;

  const { across } = blocks;
  const needed = Math.min(MIN_RIDGES, numbers.length / 12);
  const isRich = (detail) =>
    countOf(detail, (cell) => isRidge(blocks, cell) && !hasText(blocks, cell)) >= needed;
  const isDetail = (cell) => !paper[cell] && unique[cell] && isAmidUnique(blocks, unique, cell);
  const sheet = boundsOf(written, across);

  /** A portrait near the edge of a card runs together with the desk. */
  function clustersOnSheet(detail) {
    const values = new Uint8Array(numbers.length);
    for (const cell of detail) values[cell] = 1;
    const joined = dilate({ ...blocks, values }, 1).values;
    return groupsOf(blocks, (cell) => joined[cell])
      .map((cells) => cells.filter(isDetail))
      .filter((cluster) => contains(sheet, boundsOf(cluster, across)));
  }

  let count = 0;
  for (const cells of groupsOf(blocks, (cell) => !paper[cell])) {
    const detail = cells.filter(isDetail);
    if (!isRich(detail)) continue;
    if (written.length === 0) return numbers.fill(1);
    const isDesk = surrounds(boundsOf(cells, across), sheet);
    const reach = isDesk ? PATCH_RADIUS : 2 * PATCH_RADIUS;
    for (const cluster of isDesk ? clustersOnSheet(detail).filter(isRich) : [detail]) {
      count++;
      for (const cell of near(boundsOf(cluster, across), cells, across, reach))
        numbers[cell] = count;
    }
  }
  return numbers;
}
