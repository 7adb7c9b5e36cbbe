import { pointOn } from './line.js';
import { peakShift } from './numbers.js';

/** How many pixels to either side of a rough line its edge is looked for. */
export const REACH = 14;
const STATIONS = 32;

const SPAN = 2 * REACH + 1;
const BY_THE_LINE = [-2, -1, 0, 1, 2].map((offset) => REACH + offset);
const SWERVE_COST = 0.12;
const STRAY_COST = 0.012;
const GRAIN = 1.5;

/** The edge's position at stations along a rough side, or null where it doesn't show. */
export function traceEdge(line, length, photo) {
  const places = Array.from(
    { length: STATIONS },
    (_, index) => (length * (index + 0.5)) / STATIONS,
  );
  const cuts = places.map((place) => cutAcross(line, place, photo));
  const { lighter, bluer } = usualChange(cuts);
  const usual = Math.hypot(lighter, bluer) || 1;
  const matches = cuts.map(({ light, blue }) =>
    light.map((change, at) => Math.max(0, (change * lighter + blue[at] * bluer) / usual)),
  );
  // A far bolder edge than usual gains less, or a printed border would lure a faint side away.
  const gainOf = (ratio) => (ratio < 1.5 ? Math.sqrt(ratio / 1.5) : 0.4 + 0.9 / ratio);
  const gains = matches.map((match) => match.map((value) => gainOf(value / (usual + GRAIN))));

  return bestCourse(gains).map((near, station) => {
    const match = matches[station];
    const at = [near - 1, near + 1].reduce(
      (best, other) => (match[other] > match[best] ? other : best),
      near,
    );
    const isPeak = match[at] >= match[at - 1] && match[at] >= match[at + 1];
    if (!isPeak || match[at] < GRAIN + usual / 8) return null;
    const offset = at - REACH + peakShift(match[at - 1], match[at], match[at + 1]);
    return pointOn(line, places[station], offset);
  });
}

/** How brightness and tint change at each pixel of a cut across the line, going into the page. */
function cutAcross(line, place, { data, width, height }) {
  const { dx, dy } = line;
  const levels = new Float32Array(SPAN + 2);
  const tints = new Float32Array(SPAN + 2);
  for (const ahead of [place - 1.5, place, place + 1.5]) {
    let { x, y } = pointOn(line, ahead, -REACH - 1);
    for (let index = 0; index < SPAN + 2; index++, x -= dy, y += dx) {
      if (x < 0 || y < 0 || x >= width || y >= height) {
        levels[index] = tints[index] = NaN;
        continue;
      }
      const at = ((y | 0) * width + (x | 0)) * 4;
      const yellow = data[at] + data[at + 1];
      const blue = data[at + 2];
      levels[index] += (yellow + blue) / 9;
      tints[index] += blue / 2 - yellow / 4;
    }
  }
  const changes = (values) => values.subarray(2).map((value, at) => value - values[at] || 0);
  return { light: changes(levels), blue: changes(tints) };
}

/** What crossing this side mostly looks like, so that other edges near it can be told apart. */
function usualChange(cuts) {
  const strongest = cuts.map(({ light, blue }) => {
    // A line of shadow has two banks, and the paper's is the one that gets lighter.
    const strength = (at) => Math.hypot(light[at], blue[at]) + light[at] / 3;
    const at = BY_THE_LINE.reduce((best, other) =>
      strength(other) > strength(best) ? other : best,
    );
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
    for (const at of BY_THE_LINE) {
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
      next[at] = best + gain[at] - STRAY_COST * Math.abs(at - REACH);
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
