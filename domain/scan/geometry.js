// Points are {x, y} with y pointing down. A quad is four of them, clockwise from the top left.

/** The corners of a photo, as fractions of itself. */
export const WHOLE_PHOTO = Object.freeze([
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
]);

export const clamp = (value, low, high) => (value < low ? low : value > high ? high : value);

export const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

export const between = (a, b, share) => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

/** Positive when going from a through b to c turns clockwise; twice the triangle's area. */
export const turn = (a, b, c) => (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x);

/** Each side of a polygon as [from, to]. */
export const sidesOf = (polygon) =>
  polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]]);

export const areaOf = (polygon) =>
  Math.abs(sidesOf(polygon).reduce((sum, [a, b]) => sum + a.x * b.y - b.x * a.y, 0)) / 2;

/** True for a clockwise quad that neither crosses itself nor caves in. */
export const isConvex = (quad) =>
  quad.every((point, index) => turn(point, quad[(index + 1) % 4], quad[(index + 2) % 4]) > 0);

export const toPixels = (corners, { width, height }) =>
  corners.map(({ x, y }) => ({ x: x * width, y: y * height }));

export const toFractions = (corners, { width, height }) =>
  corners.map(({ x, y }) => ({ x: x / width, y: y / height }));

/**
 * The perspective map that lays the unit square on a quad:
 * (u, v) goes to ((a u + b v + c) / w, (d u + e v + f) / w), where w = g u + h v + 1.
 */
export function perspectiveOnto([p0, p1, p2, p3]) {
  const skewX = p0.x - p1.x + p2.x - p3.x;
  const skewY = p0.y - p1.y + p2.y - p3.y;
  const spread = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (skewX * (p3.y - p2.y) - (p3.x - p2.x) * skewY) / spread;
  const h = ((p1.x - p2.x) * skewY - skewX * (p1.y - p2.y)) / spread;
  return {
    a: p1.x - p0.x + g * p1.x,
    b: p3.x - p0.x + h * p3.x,
    c: p0.x,
    d: p1.y - p0.y + g * p1.y,
    e: p3.y - p0.y + h * p3.y,
    f: p0.y,
    g,
    h,
  };
}

/** Where a perspective map sends the point (u, v) of the unit square. */
export function project({ a, b, c, d, e, f, g, h }, u, v) {
  const w = g * u + h * v + 1;
  return { x: (a * u + b * v + c) / w, y: (d * u + e * v + f) / w };
}

/** The part of a polygon that lies within a convex one. */
export const partWithin = (polygon, convex) => sidesOf(convex).reduce(clipToRightOf, polygon);

/** The share of two convex polygons' joint area that both cover (intersection over union). */
export function overlap(quad, other) {
  const shared = areaOf(partWithin(quad, other));
  return shared / (areaOf(quad) + areaOf(other) - shared);
}

function clipToRightOf(polygon, [from, to]) {
  const kept = [];
  polygon.forEach((point, index) => {
    const next = polygon[(index + 1) % polygon.length];
    const depth = turn(from, to, point);
    const nextDepth = turn(from, to, next);
    if (depth >= 0) kept.push(point);
    if (depth * nextDepth < 0) kept.push(between(point, next, depth / (depth - nextDepth)));
  });
  return kept;
}

/** A photo's pixels within `padding` of a quad's bounds, as `{left, top, width, height}`. */
export function regionAround(quad, photo, padding) {
  const span = (axis, side) => {
    const places = quad.map((corner) => corner[axis]);
    const ends = [Math.min(...places) - padding, Math.max(...places) + padding];
    return ends.map((end) => clamp(Math.round(end), 0, side));
  };
  const [[left, right], [top, bottom]] = [span('x', photo.width), span('y', photo.height)];
  return { left, top, width: right - left, height: bottom - top };
}
