import { cosineOf, soften } from './numbers.js';

// In pixels.
const STEP = 2;
const NEAR_BANK = 2;
const FAR_BANK = 6;
const EDGE_REACH = 2;

// A line darker than this, against both its banks, is ink and not a sheet's shadow.
const SHADOW_DEPTH = 20;
const FACING = cosineOf(22);
const READINGS = [
  'edge',
  'crisp',
  'lighter',
  'lighterFar',
  'bluer',
  'redder',
  'alike',
  'rule',
  'inkRight',
  'inkLeft',
];

/**
 * Walks a line across the frame once, keeping running totals of what lies on and beside it, so that
 * any stretch can then be judged at once. A stretch is given by two places along the line.
 */
export function surveyLine(line, planes, edges) {
  const [start, end] = spanInFrame(line, planes);
  const steps = Math.max(0, Math.floor((end - start) / STEP));
  const totals = walk(line, start, steps, planes, edges);
  const stepAt = (place) => {
    const step = ((place - start) / STEP + 0.5) | 0;
    return step < 0 ? 0 : step > steps ? steps : step;
  };
  const mean = (total, first, last) => (total[last] - total[first]) / (last - first) || 0;

  return {
    /** How much of a stretch shows an edge, from 0 to 1. */
    edgeBetween: (from, to) => mean(totals.edge, stepAt(from), stepAt(to)),

    shareInFrame: (from, to) =>
      Math.min(1, ((Math.abs(stepAt(to) - stepAt(from)) + 1) * STEP) / Math.abs(to - from)),

    /** A function from the name of a reading to its mean over a stretch. */
    meansBetween(from, to) {
      const first = stepAt(from);
      const last = stepAt(to);
      return (name) => mean(totals[name], first, last);
    },
  };
}

function spanInFrame({ x, y, dx, dy }, { width, height }) {
  const across = [-x / dx, (width - x) / dx];
  const down = [-y / dy, (height - y) / dy];
  return [
    Math.max(Math.min(...across), Math.min(...down)),
    Math.min(Math.max(...across), Math.max(...down)),
  ];
}

/** Each reading's running total. Differences are the right bank less the left. */
function walk(line, start, steps, { width, height, light, ground, blue, red }, { fine, broad }) {
  const totals = Object.fromEntries(READINGS.map((name) => [name, new Float32Array(steps + 1)]));
  const [nx, ny] = [-line.dy, line.dx];
  let x, y, step;

  const record = (total, reading) => (total[step + 1] = total[step] + reading);
  function bank(offset) {
    const column = (x + nx * offset) | 0;
    const row = (y + ny * offset) | 0;
    const rowInFrame = row < 0 ? 0 : row < height ? row : height - 1;
    return rowInFrame * width + (column < 0 ? 0 : column < width ? column : width - 1);
  }

  for (step = 0; step < steps; step++) {
    x = line.x + line.dx * (start + (step + 0.5) * STEP);
    y = line.y + line.dy * (start + (step + 0.5) * STEP);
    const right = bank(NEAR_BANK);
    const left = bank(-NEAR_BANK);
    const farRight = bank(FAR_BANK);
    const farLeft = bank(-FAR_BANK);
    const lighterFar = ground[farRight] - ground[farLeft];
    const tintChange =
      Math.abs(blue[farRight] - blue[farLeft]) + Math.abs(red[farRight] - red[farLeft]);
    const dip =
      Math.min(ground[farRight], ground[farLeft]) - Math.min(light[bank(1)], light[bank(-1)]);
    const crisp = edgeNear(fine, x, y, nx, ny, 1.5);

    record(totals.crisp, crisp);
    record(totals.edge, Math.max(crisp, edgeNear(broad, x / 2, y / 2, nx, ny, 8)));
    record(totals.lighter, soften(ground[right] - ground[left], 8));
    record(totals.lighterFar, soften(lighterFar, 12));
    record(totals.bluer, soften(blue[right] - blue[left], 6));
    record(totals.redder, soften(red[right] - red[left], 6));
    record(totals.alike, 1 - soften(Math.abs(lighterFar) / 2 + tintChange, 8));
    record(totals.rule, soften(Math.max(0, dip - SHADOW_DEPTH), 25));
    record(totals.inkRight, soften(ground[right] - light[right], 15));
    record(totals.inkLeft, soften(ground[left] - light[left], 15));
  }
  return totals;
}

/** How well an edge with this normal passes through a point; `fairContrast` counts for half. */
function edgeNear({ grid, width }, x, y, nx, ny, fairContrast) {
  let best = 0;
  for (let offset = 0.5 - EDGE_REACH; offset < EDGE_REACH; offset++) {
    const point = grid[((y + ny * offset) | 0) * width + ((x + nx * offset) | 0)];
    if (!point || Math.abs(point.nx * nx + point.ny * ny) < FACING) continue;
    const miss = ((point.x - x) * nx + (point.y - y) * ny) / EDGE_REACH;
    const strength = (1 - miss * miss) * soften(point.contrast, fairContrast);
    if (strength > best) best = strength;
  }
  return best;
}
