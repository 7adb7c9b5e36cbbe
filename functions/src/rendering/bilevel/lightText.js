import { WHITE } from '../canvas.js';
import { countOf } from './grid.js';
import { TILE } from './tiles.js';

const MIN_STEP = 16;
const DARK_MARK_DEPTH = 40;
const LONGEST_GAP = 3;
// Well above the fringe that a camera draws around dark ink, and about one word.
const CLEARLY_LIGHT = 1.7;
const MIN_WRITING_TILES = 24;

/** Where a fill is to be whitened for its dark marks, the part with light text, as 0 or 1 panels. */
export function lightWritingOn(tiles, { body, lightMarks, floors, tone }) {
  const bright = lightMarks.filter((tile) => tiles.brightest[tile] > CLEARLY_LIGHT * tone);
  const thin = countOf(bright, (tile) => !tiles.isMostlyGround(tile));
  if (thin < Math.max(MIN_WRITING_TILES, 0.4 * bright.length) || body.length < 4 * thin) return [];

  const marks = new Map(bright.map((tile) => [tile, floors.get(tile)]));
  const isInRow = (tile) => marks.has(tile - 1) || marks.has(tile) || marks.has(tile + 1);
  const isNear = (tile) => [-tiles.across, 0, tiles.across].some((step) => isInRow(tile + step));
  const ground = body.filter((tile) => isNear(tile) && !tiles.hasInk(tile));
  return [{ body: ground, rim: [], floors: marks, paper: WHITE }];
}

/** The fill's tone in each tile of a panel, and in the gaps that words and bold letters leave. */
function fillTones(tiles, { body, rim, shores, floors, paper }) {
  const tones = new Map();
  for (const tile of body) {
    tones.set(tile, tiles.hasInk(tile) ? tiles.brightest[tile] : tiles.darkest(tile));
  }
  rim.forEach((tile, at) => tones.set(tile, tones.get(shores[at])));
  floors.forEach((floor, tile) => tones.set(tile, floor));

  for (const [tile, tone] of [...tones]) {
    for (const step of [1, tiles.across]) {
      let gap = 0;
      while (gap <= LONGEST_GAP && !tones.has(tile + (gap + 1) * step)) gap++;
      for (; gap > 0 && gap <= LONGEST_GAP; gap--) tones.set(tile + gap * step, tone);
    }
  }
  return [...tones].filter(([, tone]) => tone < paper - 2 * MIN_STEP);
}

/**
 * Turns scanned fills black and all that is written on them white, and gives their tiles. It comes
 * before the light is evened out, which would take parts of the fill for a shadow.
 */
export function settleLightText(tiles, panels, inPhotograph) {
  const { data, stride } = tiles.canvas;
  const all = panels.flatMap((panel) => fillTones(tiles, panel));
  const tones = new Map(all.filter(([tile]) => !inPhotograph[tile]));
  for (const [tile, tone] of tones) {
    const around = [0, 1, 2, 3].map((side) => tiles.brightest[tiles.beside(tile, side)]);
    const light = tone + Math.max(MIN_STEP, (tiles.brightest[tile] - tone) >> 1);
    const ringing = (Math.max(tiles.brightest[tile], ...around) - tone) >> 2;
    const dark = tone - DARK_MARK_DEPTH - ringing;
    const isPaperNear = tiles.brightest[tile] > light;
    for (let y = 0, row = tiles.start(tile); y < TILE; y++, row += stride) {
      for (let at = row; at < row + TILE; at++) {
        data[at] = data[at] > light || (data[at] < dark && !isPaperNear) ? WHITE : 0;
      }
    }
  }
  for (const tile of tones.keys()) tiles.measure(tile);
  return tones.keys();
}
