import { clamp } from '../geometry.js';

const STEP = 2;
const NEAR = 2;
const FAR = 6;
const FACING = Math.cos((22 * Math.PI) / 180);
const REACH = 2;

const READINGS = [
  'seen',
  'edge',
  'crisp',
  'broad',
  'bold',
  'lighter',
  'lighterFar',
  'bluer',
  'redder',
  'alike',
  'rule',
  'inkRight',
  'inkLeft',
  'darkerBeyond',
];
const COUNT = READINGS.length;

/** Squashes a difference to between -1 and 1; `half` gives 0.5. */
export const soften = (value, half) => value / ((value < 0 ? -value : value) + half);

/** The stretch of a line that lies in the frame, as [from, to]. */
function spanInFrame({ x, y, dx, dy }, { width, height }) {
  const across = [-x / dx, (width - x) / dx];
  const down = [-y / dy, (height - y) / dy];
  return [
    Math.max(Math.min(...across), Math.min(...down)),
    Math.min(Math.max(...across), Math.max(...down)),
  ];
}

/**
 * Walks a line across the frame once and keeps running totals of what lies on and beside it, so
 * that any stretch can be judged at once. Differences are the right bank less the left.
 */
export function surveyLine(line, planes, { fine: { grid }, broad }) {
  const { width, height, light, ground, blue, red } = planes;
  const [start, end] = spanInFrame(line, planes);
  const steps = Math.max(0, Math.floor((end - start) / STEP));
  const totals = new Float32Array((steps + 1) * COUNT);
  const nx = -line.dy;
  const ny = line.dx;
  let x, y;

  const bank = (offset) => {
    const column = (x + nx * offset) | 0;
    const row = (y + ny * offset) | 0;
    return (
      (row < 0 ? 0 : row < height ? row : height - 1) * width +
      (column < 0 ? 0 : column < width ? column : width - 1)
    );
  };

  for (let step = 0; step < steps; step++) {
    x = line.x + line.dx * (start + (step + 0.5) * STEP);
    y = line.y + line.dy * (start + (step + 0.5) * STEP);
    let edge = 0;
    let bold = 0;
    for (let offset = -1.5; offset <= 1.5; offset++) {
      const point = grid[bank(offset)];
      if (!point || Math.abs(point.nx * nx + point.ny * ny) < FACING) continue;
      const closeness = 1 - (((point.x - x) * nx + (point.y - y) * ny) / REACH) ** 2;
      const strength = closeness * soften(point.contrast, 1.5);
      if (strength <= edge) continue;
      edge = strength;
      bold = closeness * soften(point.contrast, 25);
    }
    let broadEdge = 0;
    for (let offset = -3; offset <= 3; offset += 2) {
      const point = broad.grid[((y + ny * offset) >> 1) * broad.width + ((x + nx * offset) >> 1)];
      if (!point || Math.abs(point.nx * nx + point.ny * ny) < FACING) continue;
      const closeness = 1 - (((point.x - x / 2) * nx + (point.y - y / 2) * ny) / REACH) ** 2;
      broadEdge = Math.max(broadEdge, closeness * soften(point.contrast, 8));
    }
    const on = bank(0);
    const right = bank(NEAR);
    const left = bank(-NEAR);
    const farRight = bank(FAR);
    const farLeft = bank(-FAR);
    const far = ground[farRight] - ground[farLeft];
    const unlike =
      Math.abs(far) / 2 +
      Math.abs(blue[farRight] - blue[farLeft]) +
      Math.abs(red[farRight] - red[farLeft]);
    const readings = [
      1,
      Math.max(edge, broadEdge),
      edge,
      broadEdge,
      bold,
      soften(ground[right] - ground[left], 8),
      soften(far, 12),
      soften(blue[right] - blue[left], 6),
      soften(red[right] - red[left], 6),
      1 - soften(unlike, 8),
      soften(Math.max(0, ground[on] - light[on] - 12), 25),
      soften(ground[right] - light[right], 15),
      soften(ground[left] - light[left], 15),
      soften(light[right] - light[left], 20),
    ];
    for (let index = 0, at = step * COUNT; index < COUNT; index++, at++) {
      totals[at + COUNT] = totals[at] + readings[index];
    }
  }

  const rowAt = (place) => clamp(Math.round((place - start) / STEP), 0, steps) * COUNT;
  return {
    /** The share of the stretch between two places that shows an edge. */
    edgeBetween(from, to) {
      const first = rowAt(from);
      const last = rowAt(to);
      return first === last
        ? 0
        : (totals[last + 1] - totals[first + 1]) / (totals[last] - totals[first]);
    },
    /** The mean of each reading over the part of that stretch that is in the frame. */
    meansBetween(from, to) {
      const first = rowAt(from);
      const last = rowAt(to);
      const seen = totals[last] - totals[first];
      const means = {};
      for (let index = 1; index < COUNT; index++) {
        means[READINGS[index]] = seen && (totals[last + index] - totals[first + index]) / seen;
      }
      means.seen = Math.min(1, ((Math.abs(seen) + 1) * STEP) / Math.abs(to - from));
      return means;
    },
  };
}
