import { perspectiveOnto } from '../geometry.js';
import { soften } from './survey.js';

const CELL = 4;
const GRID = [0.12, 0.27, 0.42, 0.58, 0.73, 0.88];
const STOPS = [0.1, 0.3, 0.5, 0.7, 0.9];
const INSIDE = GRID.flatMap((v) => GRID.map((u) => ({ u, v })));
const ring = (inset) =>
  [
    (t) => ({ u: t, v: inset }),
    (t) => ({ u: 1 - inset, v: t }),
    (t) => ({ u: 1 - t, v: 1 - inset }),
    (t) => ({ u: inset, v: 1 - t }),
  ].flatMap((side) => STOPS.map(side));
const MARGIN = ring(0.03);
const SURROUND = ring(-0.08);

/** A coarse map of where the photo has print: dark marks on a pale ground. */
export function mapPrint({ width, height, light, ground }) {
  const columns = Math.ceil(width / CELL);
  const print = new Float32Array(columns * Math.ceil(height / CELL));
  const levels = new Int32Array(256);
  for (let y = 0; y < height; y++) {
    const row = Math.floor(y / CELL) * columns;
    for (let x = y & 1, at = y * width + x; x < width; x += 2, at += 2) {
      const level = ground[at];
      levels[level] += 2;
      const ink = level - light[at] - 6;
      if (ink > 0) print[row + ((x / CELL) | 0)] += ink;
    }
  }
  let white = 255;
  for (let brighter = 0; brighter < 0.02 * light.length && white > 1; white--)
    brighter += levels[white];
  let total = 0;
  for (let cell = 0; cell < print.length; cell++) {
    print[cell] = soften(print[cell] / white, 0.4);
    total += print[cell];
  }
  return { print, columns, white, meanPrint: total / print.length };
}

/** What lies in and around an outline: a page is pale, evenly tinted and holds the print. */
export function contentCues({ quad, area }, planes, { print, columns, white, meanPrint }) {
  const { width, height, ground, blue, red } = planes;
  const { a, b, c, d, e, f, g, h } = perspectiveOnto(quad);
  const sample = (places) => {
    let [count, level, inked, jumps, tintJumps, before] = [0, 0, 0, 0, 0, -1];
    let sumBlue = 0,
      sumRed = 0;
    for (let index = 0; index < places.length; index++) {
      const { u, v } = places[index];
      const w = g * u + h * v + 1;
      const x = (a * u + b * v + c) / w;
      const y = (d * u + e * v + f) / w;
      if (!(x >= 0 && y >= 0 && x < width && y < height)) continue;
      const at = (y | 0) * width + (x | 0);
      count++;
      level += ground[at];
      sumBlue += blue[at];
      sumRed += red[at];
      inked += print[((y / CELL) | 0) * columns + ((x / CELL) | 0)];
      if (before >= 0 && places === MARGIN) {
        jumps += soften(Math.abs(ground[at] - ground[before]), 40);
        tintJumps += soften(
          Math.abs(blue[at] - blue[before]) + Math.abs(red[at] - red[before]),
          20,
        );
      }
      before = at;
    }
    count ||= 1;
    return {
      level: level / count / white,
      print: inked / count,
      blue: sumBlue / count,
      red: sumRed / count,
      jumps: jumps / count,
      tintJumps: tintJumps / count,
    };
  };
  const [inside, margin, surround] = [INSIDE, MARGIN, SURROUND].map(sample);
  return {
    pale: Math.min(1, margin.level),
    coloured: soften(Math.hypot(margin.blue, margin.red), 40),
    printed: soften(inside.print, 0.08),
    printHeld: Math.min(1, (inside.print * area) / (meanPrint + 0.002)),
    printInMargin: margin.print,
    printAround: surround.print,
    printStandsOut: soften(inside.print - surround.print, 0.1),
    unevenMargin: margin.jumps,
    patchyMargin: margin.tintJumps,
    darkMargin: soften(Math.max(0, inside.level - margin.level), 0.1),
    oddMargin: soften(Math.hypot(inside.blue - margin.blue, inside.red - margin.red), 12),
  };
}
