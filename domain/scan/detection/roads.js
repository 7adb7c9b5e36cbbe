import { WHOLE_PHOTO, sidesOf, toPixels } from '../geometry.js';
import { lineThrough, meetingOf, pointOn, sineBetween } from './line.js';
import { cosineOf } from './numbers.js';
import { surveyLine } from './survey.js';

const MOST_OFF_SQUARE = cosineOf(52);
const MAX_OUTSIDE_FRAME = 0.2;
// Far enough to reach past a folded corner or a thumb.
const CORNER_REACH = 30;
const MIN_EDGE_BY_CORNER = 0.12;

/**
 * The lines as one-way roads `{id, line, way, survey, turns, turnOnto}`, one for each way along
 * each line, and one clockwise along each border of the photo, which has no survey. `turns` are a
 * road's right turns that could be a page's corner, and `turnOnto` finds one by the next road's id.
 */
export function layRoads(lines, planes, edges) {
  const borders = sidesOf(toPixels(WHOLE_PHOTO, planes));
  const roads = [
    ...lines.flatMap((line) => {
      const survey = surveyLine(line, planes, edges);
      return [1, -1].map((way) => ({ line, way, survey }));
    }),
    ...borders.map((border) => ({ line: lineThrough(...border), way: 1, survey: null })),
  ].map(({ line, way, survey }, id) => ({ id, line, way, survey, turns: [], turnOnto: [] }));

  for (const from of roads) {
    for (let id = 0; id < roads.length; id++) {
      const turn = rightTurn(from, roads[id], planes);
      from.turnOnto.push(turn);
      if (turn) from.turns.push(turn);
    }
  }
  return roads;
}

const hasEdge = ({ survey, way }, place, reach) =>
  !survey || survey.edgeBetween(place, place + way * reach) > MIN_EDGE_BY_CORNER;

function rightTurn(from, onto, { width, height }) {
  if (from.way * onto.way * sineBetween(from.line, onto.line) < MOST_OFF_SQUARE) return null;
  const leavesAt = meetingOf(from.line, onto.line);
  const corner = pointOn(from.line, leavesAt);
  const outside = Math.max(0, -corner.x, -corner.y, corner.x - width, corner.y - height);
  if (outside > MAX_OUTSIDE_FRAME * Math.min(width, height)) return null;
  const reach = outside > 0 ? 3 * CORNER_REACH : CORNER_REACH;
  if (!hasEdge(from, leavesAt, -reach)) return null;
  const joinsAt = meetingOf(onto.line, from.line);
  return hasEdge(onto, joinsAt, reach)
    ? { from, onto, corner, leavesAt, joinsAt, sides: [] }
    : null;
}
