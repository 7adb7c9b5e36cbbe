import { distance, isConvex, sidesOf } from '../geometry.js';
import { peakShift } from './edges.js';
import { beside, crossingOf, fitLine, lineThrough, pointOn } from './line.js';
import { soften } from './survey.js';

const STATIONS = 32;
const REACH = 14;
const SPAN = 2 * REACH + 1;
const NEARBY = [-2, -1, 0, 1, 2].map((offset) => REACH + offset);
const SWERVE_COST = 0.12;
const STATIONS_BY_CORNER = 14;
const ON_LINE = 0.9;

/**
 * Moves a rough outline onto the page's edges at the photo's full size. Each corner is where the
 * straight stretches beside it would meet, which suits bent pages and folded corners alike.
 */
export function refineOutline(quad, photo) {
  const sides = sidesOf(quad).map(([from, to]) => {
    const rough = lineThrough(from, to);
    const edge = followEdge(rough, distance(from, to), photo);
    const whole = lineOfMost(edge, 4) ?? rough;
    return {
      start: lineOfMost(edge.slice(0, STATIONS_BY_CORNER), 1) ?? whole,
      end: lineOfMost(edge.slice(-STATIONS_BY_CORNER), 1) ?? whole,
    };
  });
  const refined = sides.map((side, index) => {
    const corner = crossingOf(sides.at(index - 1).end, side.start);
    return distance(corner, quad[index]) < 2 * REACH ? corner : quad[index];
  });
  return isConvex(refined) ? refined : quad;
}

/** The edge's position at stations along a rough side, or null where it doesn't show. */
function followEdge(line, length, photo) {
  const places = Array.from(
    { length: STATIONS },
    (_, index) => (length * (index + 0.5)) / STATIONS,
  );
  const changes = places.map((place) => changesAcross(line, place, photo));
  const { lighter, bluer } = usualChange(changes);
  const usual = Math.hypot(lighter, bluer) || 1;
  const matches = changes.map(({ light, blue }) =>
    light.map((step, at) => Math.max(0, (step * lighter + blue[at] * bluer) / usual)),
  );
  const gains = matches.map((match) => match.map((value) => soften(value, 2 + usual / 2)));
  return bestCourse(gains).map((at, station) => {
    const [before, peak, after] = [at - 1, at, at + 1].map((index) => matches[station][index]);
    if (!(peak > 1.5 + usual / 8 && before >= 0 && after >= 0)) return null;
    const shift =
      peak >= before && peak >= after
        ? peakShift(before, peak, after)
        : Math.sign(after - before) * 0.75;
    return pointOn(line, places[station], at - REACH + shift);
  });
}

/** How brightness and tint change at each pixel of a cut across the line, going into the page. */
function changesAcross({ x, y, dx, dy }, place, { data, width, height }) {
  const levels = new Float32Array(SPAN + 2);
  const tints = new Float32Array(SPAN + 2);
  for (let ahead = place - 1.5; ahead < place + 2; ahead += 1.5) {
    let column = x + dx * ahead + dy * (REACH + 1);
    let row = y + dy * ahead - dx * (REACH + 1);
    for (let index = 0; index < SPAN + 2; index++, column -= dy, row += dx) {
      if (column < 0 || row < 0 || column >= width || row >= height) {
        levels[index] = tints[index] = NaN;
        continue;
      }
      const at = ((row | 0) * width + (column | 0)) * 4;
      const yellow = data[at] + data[at + 1];
      const blue = data[at + 2];
      levels[index] += (yellow + blue) / 9;
      tints[index] += blue / 2 - yellow / 4;
    }
  }
  const steps = (values) => values.subarray(2).map((value, at) => value - values[at] || 0);
  return { light: steps(levels), blue: steps(tints) };
}

/** What crossing this side mostly looks like, so that other edges near it can be told apart. */
function usualChange(changes) {
  const strongest = changes.map(({ light, blue }) => {
    // A line of shadow has two banks, and the paper's is the one that gets lighter.
    const strength = (at) => Math.hypot(light[at], blue[at]) + light[at] / 3;
    const at = NEARBY.reduce((best, other) => (strength(other) > strength(best) ? other : best));
    return { lighter: light[at], bluer: blue[at] };
  });
  const median = (name) =>
    strongest.map((change) => change[name]).sort((a, b) => a - b)[STATIONS / 2];
  return { lighter: median('lighter'), bluer: median('bluer') };
}

/** The smooth course with most gain, pinned to the rough side where that is clearest. */
function bestCourse(gains) {
  let pin = { gain: -1 };
  for (let station = 2; station < STATIONS - 2; station++) {
    for (const at of NEARBY) {
      let gain = 0;
      for (let near = station - 2; near <= station + 2; near++) gain += gains[near][at];
      if (gain > pin.gain) pin = { gain, station, at };
    }
  }
  return [
    ...courseFrom(pin.at, gains.slice(0, pin.station).reverse()).reverse(),
    pin.at,
    ...courseFrom(pin.at, gains.slice(pin.station + 1)),
  ];
}

/** Viterbi's algorithm over the rows of `gains`, setting out from the position `start`. */
function courseFrom(start, gains) {
  let totals = new Float32Array(SPAN).fill(-Infinity);
  totals[start] = 0;
  const cameFrom = gains.map((gain) => {
    const origins = new Uint8Array(SPAN);
    const next = new Float32Array(SPAN);
    for (let at = 0; at < SPAN; at++) {
      let best = -Infinity;
      for (let from = at < 2 ? 0 : at - 2; from <= at + 2 && from < SPAN; from++) {
        const total = totals[from] - SWERVE_COST * (at - from) * (at - from);
        if (total <= best) continue;
        best = total;
        origins[at] = from;
      }
      next[at] = best + gain[at];
    }
    totals = next;
    return origins;
  });
  const course = [];
  for (let row = gains.length - 1, at = totals.indexOf(Math.max(...totals)); row >= 0; row--) {
    course.unshift(at);
    at = cameFrom[row][at];
  }
  return course;
}

/** The line that more than half of the stations lie on, if there is one. */
function lineOfMost(stations, stride) {
  const points = stations.filter(Boolean);
  const apart = Math.floor(stations.length * 0.4);
  let most = [];
  for (let index = 0; index + apart < points.length; index += stride) {
    const line = lineThrough(points[index], points[index + apart]);
    const onLine = points.filter((point) => Math.abs(beside(line, point)) < ON_LINE);
    if (onLine.length > most.length) most = onLine;
  }
  if (most.length <= stations.length / 2) return null;
  const line = fitLine(most);
  return fitLine(points.filter((point) => Math.abs(beside(line, point)) < 2 * ON_LINE));
}
