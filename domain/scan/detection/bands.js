import { between, clamp, distance, isConvex } from '../geometry.js';
import { lineThrough, pointOn } from './line.js';

// In pixels. Colours are read in a lane on each side of a flank, and clear of the band's edges.
const LANE = 5;
const CLEAR = 3;
const LEAST_DEPTH = 6;
const WIDEST_SHADOW = 12;
// As shares of the page, and of the band's own depth.
const MOST_DEPTH = 0.4;
const MOST_TAPER = 0.3;

const LEAST_CONTRAST = 20;
const DEEPEST_SHADOW = 0.45;
const STOPS = [0.1, 0.3, 0.5, 0.7, 0.9];

/**
 * A band of colour printed to the paper's edge has a bolder edge than the paper has, and is easily
 * taken for the desk. This widens an outline over any such bands, or else gives the same one back.
 */
export function takeInBands(quad, photo) {
  return quad.reduce((outline, _, index) => {
    const ends = bandPast([...outline.slice(index), ...outline.slice(0, index)], photo);
    if (!ends) return outline;
    const wider = Object.assign([...outline], { [index]: ends[0], [(index + 1) % 4]: ends[1] });
    return isConvex(wider) ? wider : outline;
  }, quad);
}

/** The far corners of a band along a quad's first side: one colour, and just as wide as the page. */
function bandPast([from, to, afterTo, beforeFrom], photo) {
  const start = endOfBand(beforeFrom, from, LANE, photo);
  const end = start && endOfBand(afterTo, to, -LANE, photo);
  if (!end) return null;
  const taper = Math.abs(start.depth - end.depth) / Math.max(start.depth, end.depth);
  const band = colourBetween(start.within, end.within, photo);
  const desk = colourBetween(start.beyond, end.beyond, photo);
  const spansPage = [start, end].every(({ colour }) => 2 * gap(colour, band) < gap(colour, desk));
  return taper < MOST_TAPER && spansPage ? [start.corner, end.corner] : null;
}

/** Follows a flank on past its corner, while the colour `inward` of it is not the desk's. */
function endOfBand(behind, corner, inward, photo) {
  const flank = { ...lineThrough(behind, corner), ...corner };
  const lane = (offset, from, to) =>
    colourBetween(pointOn(flank, from, offset), pointOn(flank, to, offset), photo);

  const first = lane(inward, CLEAR, CLEAR + 1);
  const contrast = gap(first, lane(-inward, 0, 4 * CLEAR));
  if (!(contrast > LEAST_CONTRAST)) return null;
  const endsAt = (depth) => gap(lane(inward, depth - 1, depth + 1), first) > contrast / 2;
  let depth = CLEAR;
  while (!endsAt(depth)) {
    if (++depth > MOST_DEPTH * distance(behind, corner)) return null;
  }

  const [colour, desk] = [inward, -inward].map((offset) => lane(offset, CLEAR, depth - CLEAR));
  const rival = depth > WIDEST_SHADOW ? desk : shadedLike(desk, colour);
  if (depth < LEAST_DEPTH || gap(colour, rival) < LEAST_CONTRAST) return null;
  const [within, beyond] = [CLEAR, depth + CLEAR].map((at) => pointOn(flank, at, inward));
  return { corner: pointOn(flank, depth), depth, colour, within, beyond };
}

const gap = (colour, other) => Math.hypot(...colour.map((level, at) => level - other[at]));

/** The nearest that a shadow could bring the desk to a colour. */
function shadedLike(desk, colour) {
  const share = clamp(Math.hypot(...colour) / Math.hypot(...desk), DEEPEST_SHADOW, 1);
  return desk.map((level) => level * share);
}

/** The mean red, green and blue from one point to another. */
function colourBetween(from, to, { data, width, height }) {
  const colour = [0, 0, 0];
  for (const stop of STOPS) {
    const { x, y } = between(from, to, stop);
    const at = (clamp(y | 0, 0, height - 1) * width + clamp(x | 0, 0, width - 1)) * 4;
    for (let channel = 0; channel < 3; channel++) colour[channel] += data[at + channel];
  }
  return colour.map((sum) => sum / STOPS.length);
}
