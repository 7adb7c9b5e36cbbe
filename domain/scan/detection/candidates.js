import { usualShape } from '../proportions.js';
import { contentCues, mapPrint } from './content.js';
import { findEdges } from './edges.js';
import { findOutlines } from './outlines.js';
import { readPlanes, squint } from './planes.js';
import { findLines } from './lines.js';
import { soften } from './survey.js';

const WORKING_SIDE = 220;
const LINE_COUNT = 32;
const OUTLINE_COUNT = 100;

/** Every outline that could be the page, in the photo's pixels, with the cues to judge it by. */
export function findCandidates(photo) {
  const factor = Math.max(1, Math.round(Math.max(photo.width, photo.height) / WORKING_SIDE));
  const planes = readPlanes(photo, factor);
  const edges = findEdges(planes);
  const broad = findEdges(squint(planes));
  const lines = findLines({ fine: edges, broad }, planes, LINE_COUNT);
  const printMap = mapPrint(planes);
  return findOutlines(lines, planes, { fine: edges, broad }, OUTLINE_COUNT).map((outline) => ({
    quad: outline.quad.map(({ x, y }) => ({ x: x * factor, y: y * factor })),
    cues: {
      ...sideCues(outline),
      ...shapeCues(outline, planes),
      ...contentCues(outline, planes, printMap),
    },
  }));
}

function sideCues({ sides }) {
  const [a, b, c, d] = sides.map((side) => side.cues);
  const cues = {};
  for (const name in a) cues[name] = (a[name] + b[name] + c[name] + d[name]) / 4;
  cues.weakestSide = Math.min(...sides.map((side) => side.promise));
  cues.mixedSides = Math.min(cues.lighter, cues.darker);
  cues.mostAlike = Math.max(a.alike, b.alike, c.alike, d.alike) - cues.alike;
  return cues;
}

function shapeCues({ quad, area }, frame) {
  const { aspect, skew } = usualShape(quad, frame);
  const stretch = Math.abs(Math.log(aspect));
  const middle = (axis, side) => quad.reduce((sum, corner) => sum + corner[axis], 0) / 4 / side;
  return {
    size: Math.log(area) / 4,
    offCentre: Math.hypot(middle('x', frame.width) - 0.5, middle('y', frame.height) - 0.5),
    skewed: soften(Math.abs(skew), 0.1),
    paperShaped: Math.exp(-(((stretch - 0.31) / 0.1) ** 2)),
    narrow: soften(Math.max(0, stretch - 0.5), 1),
  };
}
