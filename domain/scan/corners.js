import { between, distance, sidesOf, turn } from './geometry.js';

// As fractions of the photo.
const SHORTEST_SIDE = 0.03;
const TREMOR = 0.012;

const FLATTEST_CORNER = Math.sin((12 * Math.PI) / 180);
const MISSES_FORGIVEN = 1;

function isPageShaped(corners) {
  return sidesOf(corners).every(([from, to], index) => {
    const next = corners[(index + 2) % 4];
    const sine = turn(from, to, next) / (distance(from, to) * distance(to, next));
    return distance(from, to) >= SHORTEST_SIDE && sine >= FLATTEST_CORNER;
  });
}

/** Moves one corner as far towards `target` as it can go without crossing or caving in. */
export function moveCorner(corners, index, target) {
  const movedBy = (share) =>
    corners.map((corner, at) => (at === index ? between(corner, target, share) : corner));
  if (isPageShaped(movedBy(1))) return movedBy(1);
  let reached = 0;
  for (let stride = 0.5; stride > 0.001; stride /= 2) {
    if (isPageShaped(movedBy(reached + stride))) reached += stride;
  }
  return movedBy(reached);
}

/**
 * The live outline after one more frame, as `{corners, misses}` or null. `seen` is that frame's
 * corners, or null. It ignores a hand's tremor, and doesn't blink when one frame misses the page.
 */
export function followPage(outline, seen) {
  if (!seen) {
    const isHeld = outline && outline.misses < MISSES_FORGIVEN;
    return isHeld ? { ...outline, misses: outline.misses + 1 } : null;
  }
  const shifts = seen.map((corner, at) => (outline ? distance(corner, outline.corners[at]) : 1));
  const shift = Math.max(...shifts);
  return { corners: shift < TREMOR ? outline.corners : seen, misses: 0 };
}
