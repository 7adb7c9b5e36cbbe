import { between, clamp } from '../geometry.js';
import { along, beside, fitLine } from './line.js';
import { cosineOf, soften } from './numbers.js';
import { findStrokes } from './strokes.js';

const PARALLEL = cosineOf(9);
const PARALLEL_DISCOUNT = 0.85;
const SAME_LINE = 1.2;
const STRAY_PER_PIXEL = 0.005;
const BANK = 4;
const BANK_STOPS = [0.1, 0.3, 0.5, 0.7, 0.9];

// `stray` is how many pixels off a line a stroke may lie and still continue it.
const FINE = { stray: 1.3, worth: 1 };
const BROAD = { stray: 2.2, worth: 0.8 };

const isParallel = (line, other) => Math.abs(line.dx * other.dx + line.dy * other.dy) > PARALLEL;

/** The lines most likely to hold a page's side, each joined up across gaps and what covers it. */
export function findLines({ fine, broad }, planes, count) {
  const weighed = (strokes, { worth }) =>
    strokes
      .map((stroke) => ({ ...stroke, weight: worth * weigh(stroke, planes) }))
      .sort((a, b) => b.weight - a.weight);
  const joined = [
    ...join(weighed(findStrokes(fine), FINE), 2 * count, FINE),
    ...join(weighed(findStrokes(broad).map(doubled), BROAD), count, BROAD),
  ];
  return chooseVaried(joined, count);
}

function doubled({ line, points, ends, length }) {
  const double = ({ x, y }) => ({ x: 2 * x, y: 2 * y });
  return {
    line: { ...line, ...double(line) },
    points: points.map(double),
    ends: ends.map(double),
    length: 2 * length,
  };
}

/** A stroke counts for more if it is long, near the middle, and bounds something pale. */
function weigh({ line, ends, length }, { width, height, light, ground, blue }) {
  const pixelAt = (x, y) => clamp(y | 0, 0, height - 1) * width + clamp(x | 0, 0, width - 1);
  let [lighter, bluer, pale] = [0, 0, 0];
  for (const stop of BANK_STOPS) {
    const { x, y } = between(ends[0], ends[1], stop);
    const right = pixelAt(x - line.dy * BANK, y + line.dx * BANK);
    const left = pixelAt(x + line.dy * BANK, y - line.dx * BANK);
    lighter += ground[right] - ground[left];
    bluer += blue[right] - blue[left];
    pale += Math.max(light[right], light[left]);
  }
  const change = (Math.abs(lighter) / 2 + Math.abs(bluer)) / BANK_STOPS.length;
  const offCentre = Math.hypot(line.x / width - 0.5, line.y / height - 0.5);
  return length * soften(length, 6) * (0.25 + soften(change, 10)) * pale * (1 - offCentre);
}

/** Lets each stroke, strongest first, take in the weaker ones that continue it. */
function join(strokes, count, { stray }) {
  const joined = [];
  let rest = strokes;
  while (rest.length > 0 && joined.length < count) {
    let { line, points, weight } = rest[0];
    const apart = [];
    for (let index = 1; index < rest.length; index++) {
      const stroke = rest[index];
      if (continues(stroke, line, stray)) {
        points = points.concat(stroke.points);
        weight += 0.6 * stroke.weight;
        line = fitLine(points);
      } else {
        apart.push(stroke);
      }
    }
    joined.push({ line, weight, ends: rest[0].ends, stray });
    rest = apart;
  }
  return joined;
}

function continues({ line, ends }, other, stray) {
  if (!isParallel(line, other)) return false;
  const allowed = stray + STRAY_PER_PIXEL * Math.abs(along(other, line));
  return Math.abs(beside(other, ends[0])) < allowed && Math.abs(beside(other, ends[1])) < allowed;
}

/** The strongest lines, spread over headings so that planks or ruled paper can't take them all. */
function chooseVaried(joined, count) {
  const chosen = [];
  let rest = joined;
  while (rest.length > 0 && chosen.length < count) {
    const best = rest.reduce((a, b) => (b.weight > a.weight ? b : a));
    const isRepeat = (other) => other.stray >= best.stray && continues(other, best.line, SAME_LINE);
    chosen.push(best.line);
    rest = rest.filter((other) => other !== best && !isRepeat(other));
    for (const other of rest) {
      if (isParallel(other.line, best.line)) other.weight *= PARALLEL_DISCOUNT;
    }
  }
  return chosen;
}
