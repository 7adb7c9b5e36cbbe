const MAX_SEPARATE_BOXES = 500;

const right = (box) => box.left + box.width;
const bottom = (box) => box.top + box.height;

function combine(a, b, near, far) {
  const [left, top] = [near(a.left, b.left), near(a.top, b.top)];
  return {
    left,
    top,
    width: far(right(a), right(b)) - left,
    height: far(bottom(a), bottom(b)) - top,
  };
}

/** Boxes that lie apart give a negative width or height: the gap between them. */
export const intersection = (a, b) => combine(a, b, Math.max, Math.min);

const union = (a, b) => combine(a, b, Math.min, Math.max);

export const turned = ({ width, height }, degrees) =>
  degrees % 180 ? { width: height, height: width } : { width, height };

export const isSameSize = (a, b) => a.width === b.width && a.height === b.height;

function touches(a, b) {
  const { width, height } = intersection(a, b);
  return width >= -1 && height >= -1;
}

/** Printer drivers and scanners cut one picture into strips. This puts them back together. */
export function joinTouching(boxes) {
  let joined = [];
  for (const box of boxes) {
    const neighbours = joined.filter((other) => touches(box, other));
    joined = joined.filter((other) => !neighbours.includes(other));
    joined.push(neighbours.reduce(union, box));
    if (joined.length > MAX_SEPARATE_BOXES) return [boxes.reduce(union)];
  }
  return joined;
}
