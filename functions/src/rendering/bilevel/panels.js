import { boundsOf, countOf, percentile } from './grid.js';

const NEARLY_WHITE = 248;
export const SAME_TONE = 7;
const LIGHTER = 20;
const MIN_TILES = 4;

/** Spreads from `seed` over the tiles of one fill, then over those where it meets something lighter. */
function grow(tiles, seed, taken, reachedFrom) {
  const { brightest } = tiles;
  const body = [seed];
  const levels = [brightest[seed]];
  const rim = [];
  const shores = [];
  let darkerSides = 0;
  taken[seed] = 1;
  reachedFrom[seed] = seed;

  for (let at = 0; at < body.length; at++) {
    const tile = body[at];
    // Along a slanting edge each tile is a little lighter than the last, all the way to the paper.
    const level = tiles.contrast(tile) > LIGHTER ? levels[at] : brightest[tile];
    const lowest = Math.max(brightest[tile], level - SAME_TONE) - SAME_TONE;
    const highest = Math.min(brightest[tile], level + SAME_TONE) + SAME_TONE;
    for (let side = 0; side < 4; side++) {
      const next = tiles.beside(tile, side);
      if (reachedFrom[next] === seed) continue;
      if (brightest[next] < lowest) {
        darkerSides++;
      } else if (brightest[next] > highest || brightest[next] >= NEARLY_WHITE) {
        reachedFrom[next] = seed;
        rim.push(next);
        shores.push(tile);
      } else if (!taken[next]) {
        taken[next] = 1;
        reachedFrom[next] = seed;
        body.push(next);
        levels.push(level);
      }
    }
  }
  return { body, rim, shores, isSunken: darkerSides < rim.length / 5 };
}

/**
 * Light text leaves no tile of the bare fill, so the rim is followed through it. Gives each such
 * tile with the fill's darkest tone there, which drifts with a gradient or with the light.
 */
function followLightText(tiles, { body, rim, shores }, reachedFrom) {
  const [seed] = body;
  const { brightest } = tiles;
  const grain = percentile(body, (tile) => tiles.contrast(tile), 0.1);
  const floorOf = (tile) => (tiles.hasInk(tile) ? brightest[tile] - grain : tiles.darkest(tile));
  const floors = new Map();
  function follow(tile, floor) {
    const step = brightest[tile] - floor - grain;
    if (step <= LIGHTER) return;
    const drift = tiles.darkest(tile) - floor;
    // Scaling and sharpening darken a fill next to light text.
    if (drift > 2 * SAME_TONE || drift < -2 * SAME_TONE - step / 4) return;
    reachedFrom[tile] = seed;
    floors.set(tile, floor + (Math.abs(drift) <= SAME_TONE ? Math.sign(drift) : 0));
  }

  rim.forEach((tile, at) => follow(tile, floorOf(shores[at])));
  floors.forEach((floor, tile) => {
    for (let side = 0; side < 4; side++) {
      const next = tiles.beside(tile, side);
      if (reachedFrom[next] !== seed) follow(next, floor);
    }
  });
  return floors;
}

function describe(tiles, grown, reachedFrom) {
  const { body } = grown;
  const { across, brightest } = tiles;
  const tone = percentile(body, (tile) => brightest[tile], 0.5);
  const floors = followLightText(tiles, grown, reachedFrom);
  const lit = [...floors.keys()];
  const isOurs = (tile) =>
    reachedFrom[tile] === body[0] || Math.abs(brightest[tile] - tone) <= SAME_TONE;
  const isRowOurs = (tile) => isOurs(tile - 1) && isOurs(tile) && isOurs(tile + 1);
  const isInside = (tile) =>
    tile > across &&
    tile + across + 1 < tiles.count &&
    isRowOurs(tile - across) &&
    isRowOurs(tile) &&
    isRowOurs(tile + across);

  const inked = body.filter((tile) => tiles.hasInk(tile));
  const darkMarks = inked.length;
  const innerDarkMarks = countOf(inked, isInside);
  const hasClearEdge =
    countOf(grown.rim, (it) => brightest[it] > tone + LIGHTER) > 0.7 * grown.rim.length;
  const rimMarks = countOf(grown.rim, (tile) => tiles.darkest(tile) < 0.75 * tone);
  const lightMarks = lit.filter((tile) => brightest[tile] > tone + 2 * LIGHTER && isInside(tile));
  const hasLightText = lightMarks.length >= Math.max(MIN_TILES, innerDarkMarks + 1);
  const isFlat = countOf(body, (tile) => tiles.contrast(tile) <= 1) > body.length / 4;
  return {
    ...grown,
    lit: lit.concat(grown.rim.filter((tile) => !floors.has(tile))),
    floors,
    lightMarks,
    tone,
    isFlat,
    isBare: grown.isSunken && hasClearEdge && darkMarks + rimMarks < grown.rim.length / 10,
    isOverprinted: darkMarks + rimMarks > grown.rim.length / 4,
    inkShare: darkMarks / body.length,
    bounds: boundsOf(body, across),
    hasDarkText: darkMarks > body.length / 2 || innerDarkMarks > 0,
    hasLightText,
    isReversed: hasLightText && (isFlat || lightMarks.length > 4 * darkMarks),
  };
}

/** The fill, if any, that this is only a gap in: between two light words, or inside a letter. */
function hostOf(tiles, { body, rim }, hosts) {
  const host = hosts.get(rim[0]);
  const floor = host?.floors.get(rim[0]);
  const isGap =
    Math.abs(tiles.darkest(body[0]) - floor) <= 2 * SAME_TONE &&
    countOf(rim, (tile) => host.floors.has(tile)) > 0.7 * rim.length &&
    !body.some((tile) => tiles.hasInk(tile));
  return isGap ? host : null;
}

/**
 * The fills on a page: shading, coloured bars, thick strokes. Each has
 * - `body`, the tiles in which nothing is lighter than the fill, and their `bounds` and `tone`
 * - `rim`, the lighter tiles next to those, and `lit`, all tiles where it meets something lighter
 * - `lightMarks`, the lit tiles that are not on its edge, and `floors` from `followLightText`
 * - `isFlat`, when it is free of noise, and `isSunken`, when nearly all around it is lighter
 * - `isBare`, when nothing darker is on it or around it, and `isOverprinted`, when much is
 * - `inkShare`, the part of its body that has darker marks
 * - `hasDarkText`, and `hasLightText` when most of what is written on it is light
 * - `isReversed`, when that light text can't be the fringe that a camera draws around dark text
 */
export function findPanels(tiles, inPhotograph) {
  const { brightest } = tiles;
  const taken = inPhotograph.slice();
  const panels = [];
  const hosts = new Map();
  let reachedFrom;
  for (let seed = 0; seed < brightest.length; seed++) {
    if (brightest[seed] >= NEARLY_WHITE || taken[seed]) continue;
    reachedFrom ??= new Int32Array(tiles.count).fill(-1);
    const grown = grow(tiles, seed, taken, reachedFrom);
    if (grown.body.length < MIN_TILES) continue;
    const host = hostOf(tiles, grown, hosts);
    if (host) {
      for (const tile of grown.body) host.body.push(tile);
    } else if (grown.body.some((tile) => tiles.isMostlyGround(tile))) {
      const panel = describe(tiles, grown, reachedFrom);
      panels.push(panel);
      if (panel.isReversed) panel.floors.forEach((_, tile) => hosts.set(tile, panel));
    }
  }
  return panels;
}
