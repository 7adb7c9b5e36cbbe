import { turn as twiceArea } from '../geometry.js';
import { FRAME_SIDE, judgeSide } from './sides.js';

const MIN_AREA = 0.012;
const SIZE_PROMISE = 0.25;
const MIN_EXTENSION = 4;
const MAX_WEDGE = 2.5;
const BORDER_AS_EDGE = 0.7;

/** The most promising ways round a block, by four right turns, as `{turns, quad, sides}`. */
export function findOutlines(roads, { width, height }, count) {
  let found = [];
  let bar = -Infinity;
  const shortlist = () => found.sort((a, b) => b.promise - a.promise).slice(0, count);

  function consider(a, b, c, d) {
    const sides = [a.sides[b.onto.id], b.sides[c.onto.id], c.sides[d.onto.id], d.sides[a.onto.id]];
    const bySides = sides[0].promise + sides[1].promise + sides[2].promise + sides[3].promise;
    if (bySides <= bar) return;
    const halves =
      twiceArea(a.corner, b.corner, c.corner) + twiceArea(c.corner, d.corner, a.corner);
    const area = halves / (2 * width * height);
    const promise = bySides + SIZE_PROMISE * Math.log(Math.min(1, area));
    if (area < MIN_AREA || promise <= bar) return;
    found.push({ turns: [a, b, c, d], sides, promise });
    // A tiled floor or a table has tens of thousands of blocks, so the bar rises as we go.
    if (found.length < 3 * count) return;
    found = shortlist();
    bar = found.at(-1).promise;
  }

  // Each outline is walked once, from the first of its roads.
  for (const { id: first, turns } of roads) {
    for (const a of turns) {
      if (a.onto.id < first) continue;
      for (const b of a.onto.turns) {
        if (b.onto.id <= first || !sideBetween(a, b)) continue;
        for (const c of b.onto.turns) {
          const d = c.onto.id > first && c.onto.turnOnto[first];
          if (d && sideBetween(d, a) && sideBetween(b, c) && sideBetween(c, d))
            consider(a, b, c, d);
        }
      }
    }
  }
  return shortlist().map((outline) => ({
    ...outline,
    quad: outline.turns.map(({ corner }) => corner),
  }));
}

/** The side from one turn to the next, or null. Many outlines share it, so it is judged once. */
function sideBetween({ onto: road, joinsAt, sides }, { onto: next, leavesAt }) {
  if (road.way * (leavesAt - joinsAt) <= 0) return null;
  if (sides[next.id] === undefined) {
    sides[next.id] = road.survey ? judgeSide(road.survey, joinsAt, leavesAt) : FRAME_SIDE;
  }
  return sides[next.id];
}

const edgeOn = ({ survey }, from, to) => (survey ? survey.edgeBetween(from, to) : BORDER_AS_EDGE);

/**
 * How clearly the paper goes on past one of the outline's sides, from 0 to 1: the two sides next
 * to it run on to a further edge. That side is then a fold, a shadow or a printed banner.
 */
export function goesOnPast({ turns }) {
  let clearest = 0;
  turns.forEach((entry, index) => {
    const exit = turns[(index + 1) % 4];
    if (!entry.onto.survey || !(entry.from.survey || exit.onto.survey)) return;
    for (const out of entry.from.turns) {
      const back = out.onto.turnOnto[exit.onto.id];
      if (!back) continue;
      const outward = entry.from.way * (out.leavesAt - entry.leavesAt);
      const inward = exit.onto.way * (exit.joinsAt - back.joinsAt);
      if (outward < MIN_EXTENSION || inward < MIN_EXTENSION) continue;
      if (outward > MAX_WEDGE * inward || inward > MAX_WEDGE * outward) continue;
      const flanks =
        edgeOn(entry.from, entry.leavesAt, out.leavesAt) *
        edgeOn(exit.onto, back.joinsAt, exit.joinsAt);
      clearest = Math.max(
        clearest,
        Math.sqrt(flanks) * edgeOn(out.onto, out.joinsAt, back.leavesAt),
      );
    }
  });
  return clearest;
}
