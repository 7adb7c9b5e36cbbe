const MIN_LENGTH = 10;
const MIN_EDGE = 0.22;
const OVERRUN = [3, 13];

const NO_CUES = {
  frame: 0,
  unseen: 0,
  edge: 0,
  crisp: 0,
  broad: 0,
  gaps: 0,
  bold: 0,
  lighter: 0,
  darker: 0,
  lighterFar: 0,
  darkerFar: 0,
  darkerBeyond: 0,
  bluer: 0,
  tinted: 0,
  alike: 0,
  printedRule: 0,
  inkInside: 0,
  inkOutside: 0,
  overrun: 0,
  bareEnd: 0,
};

export const FRAME_SIDE = { promise: 0.25, cues: { ...NO_CUES, frame: 1 } };

/**
 * How much a stretch of a surveyed line looks like a side of a page that lies on its right, walking
 * from `from` to `to`. Gives null if it can't be one.
 */
export function judgeSide(survey, from, to) {
  const length = Math.abs(to - from);
  if (length < MIN_LENGTH || survey.edgeBetween(from, to) < MIN_EDGE) return null;
  const way = Math.sign(to - from);
  const means = survey.meansBetween(from, to);
  if (means.seen < 0.35) return null;
  const tip = way * Math.max(4, length / 7);
  const [near, far] = [way * OVERRUN[0], way * OVERRUN[1]];
  const cues = {
    frame: 0,
    unseen: 1 - means.seen,
    edge: means.edge,
    crisp: means.crisp,
    broad: means.broad,
    gaps: (1 - means.edge) ** 2,
    bold: means.bold,
    lighter: Math.max(0, way * means.lighter),
    darker: Math.max(0, -way * means.lighter),
    lighterFar: Math.max(0, way * means.lighterFar),
    darkerFar: Math.max(0, -way * means.lighterFar),
    darkerBeyond: way * means.darkerBeyond,
    bluer: way * means.bluer,
    tinted: Math.max(Math.abs(means.bluer), Math.abs(means.redder)),
    alike: means.alike,
    printedRule: means.rule,
    inkInside: way > 0 ? means.inkRight : means.inkLeft,
    inkOutside: way > 0 ? means.inkLeft : means.inkRight,
    overrun:
      (survey.edgeBetween(from - far, from - near) + survey.edgeBetween(to + near, to + far)) / 2,
    bareEnd: 1 - Math.min(survey.edgeBetween(from, from + tip), survey.edgeBetween(to - tip, to)),
  };
  const promise =
    cues.edge +
    0.2 * (cues.lighter + cues.tinted - cues.bareEnd) -
    0.4 * (cues.overrun + cues.inkInside + cues.unseen);
  return { promise, cues };
}
