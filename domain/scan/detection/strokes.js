import { along, beside, fitLine, lineThrough, pointOn } from './line.js';
import { cosineOf } from './numbers.js';

const SAME_HEADING = cosineOf(20);
const MIN_POINTS = 5;
const MAX_BOW = 1;
const MAX_BOW_PER_PIXEL = 0.012;

/** The straight pieces of the edges, as `{line, points, ends, length}`. */
export const findStrokes = (edges) => traceRuns(edges).flatMap(straightParts);

/** Groups neighbouring edge points that face the same way. */
function traceRuns({ grid, points, width }) {
  const neighbours = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const free = grid.slice();
  const runs = [];
  for (const seed of points) {
    if (!free[seed.at]) continue;
    free[seed.at] = null;
    const run = [seed];
    let { nx, ny } = seed;
    for (let index = 0; index < run.length; index++) {
      const { at } = run[index];
      for (let way = 0; way < 8; way++) {
        const next = free[at + neighbours[way]];
        if (!next) continue;
        const agreement = (next.nx * nx + next.ny * ny) / Math.sqrt(nx * nx + ny * ny);
        if (agreement < SAME_HEADING && agreement > -SAME_HEADING) continue;
        nx += next.nx * agreement;
        ny += next.ny * agreement;
        free[next.at] = null;
        run.push(next);
      }
    }
    if (run.length >= MIN_POINTS) runs.push(run);
  }
  return runs;
}

/** Cuts a run where it bends most, until every part is straight. */
function straightParts(points) {
  if (points.length < MIN_POINTS) return [];
  const line = fitLine(points);
  const places = points.map((point) => along(line, point));
  const from = Math.min(...places);
  const to = Math.max(...places);
  const chord = lineThrough(points[places.indexOf(from)], points[places.indexOf(to)]);
  const bows = points.map((point) => Math.abs(beside(chord, point)));
  const bow = Math.max(...bows);
  if (bow <= MAX_BOW + MAX_BOW_PER_PIXEL * (to - from)) {
    return [{ line, points, length: to - from, ends: [pointOn(line, from), pointOn(line, to)] }];
  }
  const knee = places[bows.indexOf(bow)];
  return [
    ...straightParts(points.filter((_, index) => places[index] < knee)),
    ...straightParts(points.filter((_, index) => places[index] > knee)),
  ];
}
