const radians = (degrees) => (degrees * Math.PI) / 180;

/** Moves points `[x, y]` by turning them about the origin, then shifting them. */
export function placement({ x = 0, y = 0, angle = 0 }) {
  const [cos, sin] = [Math.cos(radians(angle)), Math.sin(radians(angle))];
  return ([u, v]) => [x + u * cos - v * sin, y + u * sin + v * cos];
}

/**
 * A pinhole camera over a desk that is measured in inches from the page's centre. It leans by
 * `tilt` degrees towards `heading`, sees the page turned by `turn`, and stands where `outline`
 * just reaches `fill` of the way to the photo's border. `lens` is the focal length over the
 * photo's long side.
 */
export function createCamera({ width, height, lens, tilt, heading, turn, aim, fill }, outline) {
  const focal = lens * Math.max(width, height);
  const [cos, sin] = [Math.cos(radians(tilt)), Math.sin(radians(tilt))];
  const [spin, unspin] = [turn - heading, heading - turn].map((angle) => placement({ angle }));
  const [roll, unroll] = [heading, -heading].map((angle) => placement({ angle }));

  const seenFrom = (range, [u, v]) => {
    const [x, y] = spin([u - aim[0], v - aim[1]]);
    const scale = focal / Math.max(range - y * sin, range / 20);
    return roll([x * scale, y * cos * scale]);
  };
  const overflows = ([x, y]) => Math.max(Math.abs(x) / width, Math.abs(y) / height) > fill / 2;
  let range = 2;
  while (outline.some((point) => overflows(seenFrom(range, point)))) range *= 1.01;

  return {
    width,
    height,
    pixelsPerInch: focal / range,
    toPhoto(point) {
      const [x, y] = seenFrom(range, point);
      return [x + width / 2, y + height / 2];
    },
    toDesk(column, row) {
      const [x, y] = unroll([column - width / 2, row - height / 2]);
      const depth = range / Math.max(focal * cos + y * sin, focal / 50);
      const [u, v] = unspin([x * cos * depth, y * depth]);
      return [u + aim[0], v + aim[1]];
    },
  };
}
