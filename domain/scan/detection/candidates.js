import { usualShape } from '../proportions.js';
import { contentCues, mapPrint } from './content.js';
import { findEdges } from './edges.js';
import { findLines } from './lines.js';
import { soften } from './numbers.js';
import { findOutlines, goesOnPast } from './outlines.js';
import { readPlanes, squint } from './planes.js';
import { layRoads } from './roads.js';
import { sideCues } from './sides.js';

const WORKING_SIDE = 220;
const MIN_SIDE = 16;
// The logarithm of height over width, midway between Letter and A4.
const PAPER_STRETCH = 0.31;

export const THOROUGH = { lineCount: 44, outlineCount: 160 };
export const QUICK = { lineCount: 22, outlineCount: 30 };

/** The outlines that could be the page, in the photo's pixels, with the cues to judge them by. */
export function findCandidates(photo, effort, region = { left: 0, top: 0, ...photo }) {
  const factor = Math.ceil(Math.max(region.width, region.height) / WORKING_SIDE);
  if (Math.min(region.width, region.height) < MIN_SIDE * factor) return [];

  const planes = readPlanes(photo, region, factor);
  const halved = squint(planes);
  const edges = {
    fine: findEdges(planes, [planes.blue]),
    broad: findEdges(halved, [halved.blue, halved.red]),
  };
  const roads = layRoads(findLines(edges, planes, effort.lineCount), planes, edges);
  const printMap = mapPrint(planes);
  const inPhoto = ({ x, y }) => ({ x: region.left + x * factor, y: region.top + y * factor });

  return findOutlines(roads, planes, effort.outlineCount).map((outline) => {
    const quad = outline.quad.map(inPhoto);
    const cues = {
      ...sideCues(outline.sides),
      ...shapeCues(quad, photo),
      ...contentCues(outline.quad, planes, printMap),
      partOfMore: goesOnPast(outline),
    };
    cues.busyBorder = cues.frame * soften(cues.printInMargin, 0.2);
    return { quad, cues };
  });
}

function shapeCues(quad, photo) {
  const { aspect, skew } = usualShape(quad, photo);
  const stretch = Math.abs(Math.log(aspect));
  const middle = (axis) => quad.reduce((sum, corner) => sum + corner[axis], 0) / 4;
  return {
    offCentre: Math.hypot(middle('x') / photo.width - 0.5, middle('y') / photo.height - 0.5),
    skewed: soften(Math.abs(skew), 0.1),
    paperShaped: Math.exp(-(((stretch - PAPER_STRETCH) / 0.1) ** 2)),
    narrow: soften(Math.max(0, stretch - 0.5), 1),
  };
}
