import { WHOLE_PHOTO, sidesOf, toPixels, turn } from '../geometry.js';
import { lineThrough, meetingOf, pointOn, sineBetween } from './line.js';
import { FRAME_SIDE, judgeSide } from './sides.js';
import { surveyLine } from './survey.js';

const MIN_CORNER_SINE = Math.sin((38 * Math.PI) / 180);
const MAX_OUTSIDE = 0.2;
const MIN_AREA = 0.012;
const CORNER_REACH = 30;
const MIN_EDGE_BY_CORNER = 0.12;

/**
 * The most promising closed outlines, as `{quad, sides}`: walks that turn right at four crossings
 * of the lines. The frame's borders count as lines, for a page that runs out of the photo.
 */
export function findOutlines(lines, planes, edges, count) {
  const roads = lines.flatMap((line) => {
    const survey = surveyLine(line, planes, edges);
    return [1, -1].map((way) => ({ line, way, survey }));
  });
  for (const border of sidesOf(toPixels(WHOLE_PHOTO, planes))) {
    roads.push({ line: lineThrough(...border), way: 1, survey: null });
  }
  const turns = roads.map((road) => rightTurns(road, roads, planes));
  const sideBetween = (entry, exit) => {
    if (entry.sides[exit.onto] === undefined) {
      const { way, survey } = roads[entry.onto];
      const isAhead = way * (exit.leavesAt - entry.joinsAt) > 0;
      entry.sides[exit.onto] =
        isAhead && (survey ? judgeSide(survey, entry.joinsAt, exit.leavesAt) : FRAME_SIDE);
    }
    return entry.sides[exit.onto];
  };
  const turnOnto = turns.map((list) => new Map(list.map((each) => [each.onto, each])));

  const outlines = [];
  // Each outline is found once, from the first of its roads.
  for (let first = 0; first < roads.length; first++) {
    for (const a of turns[first]) {
      if (a.onto < first) continue;
      for (const b of turns[a.onto]) {
        if (b.onto <= first || !sideBetween(a, b)) continue;
        for (const c of turns[b.onto]) {
          const d = c.onto > first && turnOnto[c.onto].get(first);
          if (!d || !sideBetween(b, c) || !sideBetween(c, d) || !sideBetween(d, a)) continue;
          const quad = [a.corner, b.corner, c.corner, d.corner];
          const area =
            (turn(a.corner, b.corner, c.corner) + turn(c.corner, d.corner, a.corner)) /
            2 /
            (planes.width * planes.height);
          if (area < MIN_AREA) continue;
          const sides = [
            sideBetween(a, b),
            sideBetween(b, c),
            sideBetween(c, d),
            sideBetween(d, a),
          ];
          const promise = sides.reduce((sum, side) => sum + side.promise, 0.25 * Math.log(area));
          outlines.push({ quad, sides, area, promise });
        }
      }
    }
  }
  return outlines.sort((a, b) => b.promise - a.promise).slice(0, count);
}

function rightTurns(road, roads, { width, height }) {
  const hasEdge = ({ survey, way }, place, reach) =>
    !survey || survey.edgeBetween(place, place + way * reach) > MIN_EDGE_BY_CORNER;
  const turns = [];
  roads.forEach((next, onto) => {
    if (road.way * next.way * sineBetween(road.line, next.line) < MIN_CORNER_SINE) return;
    const leavesAt = meetingOf(road.line, next.line);
    const corner = pointOn(road.line, leavesAt);
    const outside = Math.max(0, -corner.x, -corner.y, corner.x - width, corner.y - height);
    if (outside > MAX_OUTSIDE * Math.min(width, height)) return;
    const joinsAt = meetingOf(next.line, road.line);
    const reach = outside > 0 ? 3 * CORNER_REACH : CORNER_REACH;
    if (!hasEdge(road, leavesAt, -reach) || !hasEdge(next, joinsAt, reach)) return;
    turns.push({ onto, corner, leavesAt, joinsAt, sides: new Array(roads.length) });
  });
  return turns;
}
