import { boundsOf, countOf, percentile } from './grid.js';

const NEARLY_WHITE = 248;
export const SAME_TONE = 7;
const LIGHTER = 20;
const MIN_TILES = 4;

/** Spreads from `seed` over the tiles of one fill, then over those where it meets something lighter. */
function grow(tiles, seed, taken, reachedFrom) {
  const { brightest } = tiles;
  const body = [seed];
  const rim = [];
  let darkerSides = 0;
  taken[seed] = 1;
  reachedFrom[seed] = seed;

  for (const tile of body) {
    for (let side = 0; side < 4; side++) {
      const next = tiles.beside(tile, side);
      if (reachedFrom[next] === seed) continue;
      const step = brightest[next] - brightest[tile];
      if (step < -SAME_TONE) {
        darkerSides++;
      } else if (step > SAME_TONE || brightest[next] >= NEARLY_WHITE) {
        reachedFrom[next] = seed;
        rim.push(next);
      } else if (!taken[next]) {
        taken[next] = 1;
        reachedFrom[next] = seed;
        body.push(next);
      }
    }
  }
  return { body, rim, isSunken: darkerSides < rim.length / 5 };
}

/** Light text leaves no tile of the bare fill, so the rim is followed through it. */
function followLightText(tiles, { body, rim }, tone, reachedFrom) {
  const [seed] = body;
  const floor = percentile(body, (tile) => tiles.darkest(tile), 0.9);
  // Scaling and sharpening darken a fill next to light text.
  const showsFill = (tile) =>
    tiles.brightest[tile] > tone + LIGHTER &&
    tiles.darkest(tile) <= floor + 2 * SAME_TONE &&
    tiles.darkest(tile) >= floor - 2 * SAME_TONE - (tiles.brightest[tile] - tone) / 4;

  const lit = rim.filter(showsFill);
  for (const tile of lit) {
    for (let side = 0; side < 4; side++) {
      const next = tiles.beside(tile, side);
      if (reachedFrom[next] === seed || !showsFill(next)) continue;
      reachedFrom[next] = seed;
      lit.push(next);
    }
  }
  return lit;
}

function describe(tiles, grown, reachedFrom) {
  const { body } = grown;
  const { across, brightest } = tiles;
  const tone = percentile(body, (tile) => brightest[tile], 0.5);
  const lit = followLightText(tiles, grown, tone, reachedFrom);
  const isOurs = (tile) =>
    reachedFrom[tile] === body[0] || Math.abs(brightest[tile] - tone) <= SAME_TONE;
  const isRowOurs = (tile) => isOurs(tile - 1) && isOurs(tile) && isOurs(tile + 1);
  const isInside = (tile) =>
    tile > across &&
    tile + across + 1 < tiles.count &&
    isRowOurs(tile - across) &&
    isRowOurs(tile) &&
    isRowOurs(tile + across);

  const darkMarks = countOf(body, (tile) => tiles.hasInk(tile));
  const innerDarkMarks = countOf(body, (tile) => tiles.hasInk(tile) && isInside(tile));
  const hasClearEdge =
    countOf(grown.rim, (it) => brightest[it] > tone + LIGHTER) > 0.7 * grown.rim.length;
  const rimMarks = countOf(grown.rim, (tile) => tiles.darkest(tile) < 0.75 * tone);
  const lightMarks = lit.filter((tile) => brightest[tile] > tone + 2 * LIGHTER && isInside(tile));
  return {
    ...grown,
    lit: [...new Set([...grown.rim, ...lit])],
    lightMarks,
    tone,
    isFlat: countOf(body, (tile) => tiles.contrast(tile) <= 1) > body.length / 4,
    isBare: grown.isSunken && hasClearEdge && darkMarks + rimMarks < grown.rim.length / 10,
    inkShare: darkMarks / body.length,
    bounds: boundsOf(body, across),
    hasDarkText: darkMarks > body.length / 2 || innerDarkMarks > 0,
    hasLightText: lightMarks.length >= Math.max(MIN_TILES, innerDarkMarks + 1),
  };
}

/**
 * The fills on a page: shading, coloured bars, thick strokes. Each has
 * - `body`, the tiles in which nothing is lighter than the fill, and their `bounds` and `tone`
 * - `rim`, the lighter tiles next to those, and `lit`, all tiles where it meets something lighter
 * - `lightMarks`, the lit tiles that are not on its edge
 * - `isFlat`, when it is free of noise, and `isSunken`, when nearly all around it is lighter
 * - `isBare`, when nothing darker is on it or around it
 * - `inkShare`, the part of its body that has darker marks
 * - `hasDarkText`, and `hasLightText` when most of what is written on it is light
 */
export function findPanels(tiles, inPhotograph) {
  const taken = inPhotograph.slice();
  const reachedFrom = new Int32Array(tiles.count).fill(-1);
  const panels = [];
  for (let seed = 0; seed < tiles.count; seed++) {
    if (tiles.brightest[seed] >= NEARLY_WHITE || taken[seed]) continue;
    const grown = grow(tiles, seed, taken, reachedFrom);
    if (grown.body.length < MIN_TILES) continue;
    if (grown.body.some((tile) => tiles.isMostlyGround(tile))) {
      panels.push(describe(tiles, grown, reachedFrom));
    }
  }
  return panels;
}
