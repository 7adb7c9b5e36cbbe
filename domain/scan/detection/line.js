// A line is {x, y, dx, dy}: a point on it and a unit direction. Its right bank is on the right as
// one walks along it, so a clockwise outline has the page on the right of every side.

export function lineThrough(from, to) {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return { x: from.x, y: from.y, dx: (to.x - from.x) / length, dy: (to.y - from.y) / length };
}

/** The line that passes nearest to the points. */
export function fitLine(points) {
  let [sumX, sumY, xx, xy, yy] = [0, 0, 0, 0, 0];
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    sumX += x;
    sumY += y;
    xx += x * x;
    xy += x * y;
    yy += y * y;
  }
  const x = sumX / points.length;
  const y = sumY / points.length;
  const angle = Math.atan2(2 * (xy - x * sumY), xx - x * sumX - (yy - y * sumY)) / 2;
  return { x, y, dx: Math.cos(angle), dy: Math.sin(angle) };
}

/** How far along the line a point lies. */
export const along = (line, { x, y }) => (x - line.x) * line.dx + (y - line.y) * line.dy;

/** How far to the right of the line a point lies. */
export const beside = (line, { x, y }) => (y - line.y) * line.dx - (x - line.x) * line.dy;

export const pointOn = ({ x, y, dx, dy }, ahead, right = 0) => ({
  x: x + dx * ahead - dy * right,
  y: y + dy * ahead + dx * right,
});

/** The sine of the clockwise turn from one line's direction to another's. */
export const sineBetween = (line, other) => line.dx * other.dy - line.dy * other.dx;

/** How far along `line` it meets `other`. */
export const meetingOf = (line, other) => beside(other, line) / sineBetween(line, other);

export const crossingOf = (line, other) => pointOn(line, meetingOf(line, other));
