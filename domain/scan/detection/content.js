import { WHOLE_PHOTO, between, perspectiveOnto, sidesOf } from '../geometry.js';
import { soften } from './numbers.js';

const CELL = 4;
const GRAIN = 6;
const BRIGHTEST_SHARE = 0.02;

// Places to look, as fractions of the page.
const STOPS = [0.1, 0.3, 0.5, 0.7, 0.9];
const MIDDLE = { x: 0.5, y: 0.5 };
const alongSides = (inset) =>
  sidesOf(WHOLE_PHOTO).map((side) =>
    STOPS.map((stop) => between(between(...side, stop), MIDDLE, 2 * inset)),
  );
const INSIDE = STOPS.flatMap((y) => STOPS.map((x) => between({ x, y }, MIDDLE, 0.1)));
const MARGIN = alongSides(0.03).flat();
const BEYOND_SIDES = alongSides(-0.07);

/** A coarse map of how much print the photo has where, and the level of its brightest paper. */
export function mapPrint({ width, height, light, ground }) {
  const columns = Math.ceil(width / CELL);
  const ink = new Float32Array(columns * Math.ceil(height / CELL));
  const counts = new Int32Array(256);
  for (let y = 0; y < height; y++) {
    const row = Math.floor(y / CELL) * columns;
    for (let x = y & 1, at = y * width + x; x < width; x += 2, at += 2) {
      const level = ground[at];
      const depth = level - light[at] - GRAIN;
      if (depth > 0) ink[row + ((x / CELL) | 0)] += depth;
      counts[level] += 2;
    }
  }
  let white = 255;
  for (let brighter = 0; brighter < BRIGHTEST_SHARE * light.length && white > 1; white--) {
    brighter += counts[white];
  }
  return { print: ink.map((depth) => soften(depth / white, 0.4)), columns, white };
}

/** What lies in and around an outline: a page holds the print, within a pale and even margin. */
export function contentCues(quad, planes, printMap) {
  const map = perspectiveOnto(quad);
  const look = (places) => lookAt(places, map, planes, printMap);
  const inside = look(INSIDE);
  const margin = look(MARGIN);
  const beyond = BEYOND_SIDES.map((places) => look(places).print);
  const around = (beyond[0] + beyond[1] + beyond[2] + beyond[3]) / 4;
  return {
    printed: soften(inside.print, 0.08),
    printStandsOut: soften(inside.print - around, 0.1),
    printInMargin: margin.print,
    printCutOff: Math.max(...beyond) - around,
    pale: Math.min(1, margin.level),
    coloured: soften(margin.colour, 40),
    patchyMargin: margin.patchiness,
    darkMargin: soften(Math.max(0, inside.level - margin.level), 0.1),
  };
}

/** Means over those of a page's places that are in the frame. */
function lookAt(places, { a, b, c, d, e, f, g, h }, planes, { print, columns, white }) {
  const { width, height, ground, blue, red } = planes;
  const sum = { count: 0, level: 0, blue: 0, red: 0, print: 0, jumps: 0 };
  for (let index = 0, before; index < places.length; index++) {
    const { x: u, y: v } = places[index];
    const w = g * u + h * v + 1;
    const x = (a * u + b * v + c) / w;
    const y = (d * u + e * v + f) / w;
    if (!(x >= 0 && y >= 0 && x < width && y < height)) continue;
    const at = (y | 0) * width + (x | 0);
    before ??= at;
    sum.count++;
    sum.level += ground[at];
    sum.blue += blue[at];
    sum.red += red[at];
    sum.print += print[((y / CELL) | 0) * columns + ((x / CELL) | 0)];
    sum.jumps += soften(Math.abs(blue[at] - blue[before]) + Math.abs(red[at] - red[before]), 20);
    before = at;
  }
  const count = sum.count || 1;
  return {
    level: sum.level / count / white,
    colour: Math.hypot(sum.blue, sum.red) / count,
    print: sum.print / count,
    patchiness: sum.jumps / count,
  };
}
