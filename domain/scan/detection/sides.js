const MIN_LENGTH = 10;
const MIN_EDGE = 0.25;
const MIN_IN_FRAME = 0.35;
const PAST_CORNER = { near: 3, far: 13 };

/** A border of the photo, standing in for a side that is out of view. */
export const FRAME_SIDE = {
  promise: 0.45,
  frame: 1,
  edge: 0,
  gaps: 0,
  overrun: 0,
  bareEnd: 0,
  inkInside: 0,
  contrast: 0.5,
  way: 1,
  mean: () => 0,
};

/**
 * Judges a stretch of a surveyed line as a side of a page that lies on its right, walking from
 * `from` to `to`. `promise` is a first verdict, for a shortlist. Null if it can't be one.
 */
export function judgeSide({ edgeBetween, shareInFrame, meansBetween }, from, to) {
  const length = Math.abs(to - from);
  const edge = edgeBetween(from, to);
  if (length < MIN_LENGTH || edge < MIN_EDGE) return null;
  const inFrame = shareInFrame(from, to);
  if (inFrame < MIN_IN_FRAME) return null;

  const way = to > from ? 1 : -1;
  const near = way * PAST_CORNER.near;
  const far = way * PAST_CORNER.far;
  const tip = way * Math.max(4, length / 7);
  const overrun = (edgeBetween(from - far, from - near) + edgeBetween(to + near, to + far)) / 2;
  const bareEnd = 1 - Math.min(edgeBetween(from, from + tip), edgeBetween(to - tip, to));

  const mean = meansBetween(from, to);
  const lighter = way * mean('lighter');
  const tinted = Math.max(Math.abs(mean('bluer')), Math.abs(mean('redder')));
  const inkInside = mean(way > 0 ? 'inkRight' : 'inkLeft');
  const smoother = mean(way > 0 ? 'inkLeft' : 'inkRight') - inkInside;
  const merits = Math.max(0, lighter) + tinted - bareEnd;
  const faults = overrun + inkInside + (1 - inFrame);

  return {
    promise: edge + 0.2 * merits - 0.4 * faults,
    frame: 0,
    edge,
    gaps: (1 - edge) * (1 - edge),
    overrun,
    bareEnd,
    inkInside,
    contrast: Math.max(Math.abs(lighter), tinted, smoother),
    way,
    mean,
  };
}

/** What an outline's four sides say of it. weights.js explains each cue. */
export function sideCues(sides) {
  const [a, b, c, d] = sides;
  const average = (of) => (of(a) + of(b) + of(c) + of(d)) / 4;
  const least = (of) => Math.min(of(a), of(b), of(c), of(d));
  const most = (of) => Math.max(of(a), of(b), of(c), of(d));
  const alike = (side) => side.mean('alike');
  return {
    edge: average((side) => side.edge),
    crisp: average((side) => side.mean('crisp')),
    gaps: average((side) => side.gaps),
    overrun: average((side) => side.overrun),
    bareEnd: average((side) => side.bareEnd),
    frame: average((side) => side.frame),
    mostlyFrame: Math.max(0, 2 * average((side) => side.frame) - 1),
    darker: average((side) => Math.max(0, -side.way * side.mean('lighterFar'))),
    bluer: average((side) => side.way * side.mean('bluer')),
    inkInside: average((side) => side.inkInside),
    inkiestSide: most((side) => side.inkInside),
    weakestSide: least((side) => side.promise),
    faintestSide: least((side) => side.contrast),
    printedBox: average((side) => side.mean('rule')) ** 2 * average(alike) * 4,
    sideWithinPaper: most(alike) - average(alike),
  };
}
