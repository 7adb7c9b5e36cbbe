import { between, clamp } from '../geometry.js';
import { along, beside, fitLine } from './line.js';
import { findStrokes } from './strokes.js';
import { soften } from './survey.js';

const SAME_HEADING = Math.cos((9 * Math.PI) / 180);
const MAX_STRAY = 1.3;
const BANK = 4;
const BANK_STOPS = [0.1, 0.3, 0.5, 0.7, 0.9];
const PARALLEL_DISCOUNT = 0.85;

const isParallel = (line, other) =>
  Math.abs(line.dx * other.dx + line.dy * other.dy) > SAME_HEADING;

/** The lines most likely to hold a page's side, each joined up across gaps and what covers it. */
export function findLines({ fine, broad }, planes, count) {
  const weighed = (strokes) =>
    strokes
      .map((stroke) => ({ ...stroke, weight: weigh(stroke, planes) }))
      .sort((a, b) => b.weight - a.weight);
  const enlarge = (point) => ({ ...point, x: 2 * point.x, y: 2 * point.y });
  const broadStrokes = findStrokes(broad).map(({ line, points, ends, length }) => ({
    line: enlarge(line),
    points: points.map(enlarge),
    ends: ends.map(enlarge),
    length: 2 * length * 0.8,
  }));
  return chooseVaried(
    [...join(weighed(findStrokes(fine)), 2 * count, 1), ...join(weighed(broadStrokes), count, 1.7)],
    count,
  );
}

/** A stroke counts for more if it is long, near the middle, and parts two different materials. */
function weigh({ line, ends, length }, { width, height, light, ground, blue }) {
  const pixelAt = (x, y) => clamp(y | 0, 0, height - 1) * width + clamp(x | 0, 0, width - 1);
  let [lighter, bluer, pale] = [0, 0, 0];
  for (const stop of BANK_STOPS) {
    const { x, y } = between(ends[0], ends[1], stop);
    const right = pixelAt(x - line.dy * BANK, y + line.dx * BANK);
    const left = pixelAt(x + line.dy * BANK, y - line.dx * BANK);
    lighter += ground[right] - ground[left];
    bluer += blue[right] - blue[left];
    pale += Math.max(light[right], light[left]) / 255;
  }
  const change = (Math.abs(lighter) / 2 + Math.abs(bluer)) / BANK_STOPS.length;
  const offCentre = Math.hypot(line.x / width - 0.5, line.y / height - 0.5);
  return length * soften(length, 6) * (0.25 + soften(change, 10)) * pale * (1 - offCentre);
}

/** Lets each stroke, strongest first, take in the weaker ones that continue it. */
function join(strokes, count, slack) {
  const joined = [];
  let rest = strokes;
  while (rest.length > 0 && joined.length < count) {
    let { line, points, weight } = rest[0];
    const apart = [];
    for (let index = 1; index < rest.length; index++) {
      const stroke = rest[index];
      if (continues(stroke, line, slack)) {
        points = points.concat(stroke.points);
        weight += stroke.weight * 0.6;
        line = fitLine(points);
      } else {
        apart.push(stroke);
      }
    }
    joined.push({ line, weight, ends: rest[0].ends });
    rest = apart;
  }
  return joined;
}

function continues(stroke, line, slack) {
  if (!isParallel(stroke.line, line)) return false;
  const allowed = slack * MAX_STRAY + 0.005 * Math.abs(along(line, stroke.line));
  return stroke.ends.every((end) => Math.abs(beside(line, end)) < allowed);
}

/** Takes the strongest lines, but not so many of one heading that ruled paper or planks crowd out the rest. */
function chooseVaried(joined, count) {
  const chosen = [];
  let rest = joined;
  while (rest.length > 0 && chosen.length < count) {
    const best = rest.reduce((a, b) => (b.weight > a.weight ? b : a));
    chosen.push(best.line);
    rest = rest.filter((other) => other !== best && !continues(other, best.line, 0.9));
    for (const other of rest) {
      if (isParallel(other.line, best.line)) other.weight *= PARALLEL_DISCOUNT;
    }
  }
  return chosen;
}
