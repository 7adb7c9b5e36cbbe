import { distance, isConvex, sidesOf } from '../geometry.js';
import { beside, crossingOf, fitLine, lineThrough } from './line.js';
import { REACH, traceEdge } from './trace.js';

const STATIONS_BY_CORNER = 14;
const ON_LINE = 0.9;

/**
 * Moves a rough outline onto the page's edges at the photo's full size. Each corner is where the
 * straight stretches beside it would meet, which suits bent pages and folded corners alike.
 */
export function refineOutline(quad, photo) {
  const sides = sidesOf(quad).map(([from, to]) => {
    const rough = lineThrough(from, to);
    const edge = traceEdge(rough, distance(from, to), photo);
    const lineOf = (stations) => lineOfMost(stations) ?? lineOfMost(edge) ?? rough;
    return {
      start: lineOf(edge.slice(0, STATIONS_BY_CORNER)),
      end: lineOf(edge.slice(-STATIONS_BY_CORNER)),
    };
  });
  const refined = quad.map((rough, index) => {
    const corner = crossingOf(sides.at(index - 1).end, sides[index].start);
    return distance(corner, rough) < 2 * REACH ? corner : rough;
  });
  return isConvex(refined) ? refined : quad;
}

/** The line that more than half of the stations lie on, if there is one. */
function lineOfMost(stations) {
  const points = stations.filter(Boolean);
  const near = (line, within) => points.filter((point) => Math.abs(beside(line, point)) < within);
  const apart = Math.floor(stations.length * 0.4);
  let most = [];
  for (let index = 0; index + apart < points.length; index++) {
    const onLine = near(lineThrough(points[index], points[index + apart]), ON_LINE);
    if (onLine.length > most.length) most = onLine;
  }
  return most.length > stations.length / 2 ? fitLine(near(fitLine(most), 2 * ON_LINE)) : null;
}
