import { WHITE } from '../canvas.js';
import { setEightDots } from '../format/bitmap.js';
import { findPanels, SAME_TONE } from './panels.js';
import { threshold } from './threshold.js';
import { TILE } from './tiles.js';

const TOO_DARK_TO_WRITE_ON = 64;
const DARK = 112;
const BOLD = 160;
const TOO_PALE_FOR_LIGHT_TEXT = 205;
// The step in tone that earns a whitened fill an outline. An empty one is all there is to see.
const OUTLINE_STEP = { written: 32, empty: 24 };
const OUTLINE_DOTS = 2;
const MARK_CONTRAST = 40;

/** The stroke of a large letter or a marker pen, as against a box or a bar. */
function isThickStroke({ body, rim, lit, bounds, tone }) {
  const [width, height] = [bounds.right - bounds.left + 1, bounds.bottom - bounds.top + 1];
  const isBox = body.length > 0.9 * width * height && height < 2 * width;
  const isBoldSpot = tone < BOLD && width <= 12;
  const isPartOfMore = width <= 6 && lit.length > 2 * rim.length;
  return (!isBox || isBoldSpot || isPartOfMore) && body.length < 2 * rim.length;
}

const isWatermark = (panel) => panel.isOverprinted && panel.tone >= BOLD && isThickStroke(panel);

/** Surely a fill, and not a chance patch in a noisy image. */
const isDistinct = (panel) => panel.isFlat || panel.isBare || panel.hasLightText;

function staysBlack(panel) {
  if (panel.tone < TOO_DARK_TO_WRITE_ON) return true;
  if (panel.hasLightText) return panel.tone < TOO_PALE_FOR_LIGHT_TEXT;
  if (panel.hasDarkText) return panel.tone < BOLD && panel.inkShare < 0.4 && isThickStroke(panel);
  if (isWatermark(panel)) return false;
  return panel.tone < DARK || isThickStroke(panel);
}

function lowerGround(grounds, { across, brightest, count }, panel) {
  const { body, lit, lightMarks, tone } = panel;
  function lowerAround(tile, ground) {
    for (let middle = tile - across; middle <= tile + across; middle += across) {
      for (let near = Math.max(0, middle - 1); near <= middle + 1 && near < count; near++) {
        if (ground < grounds[near]) grounds[near] = ground;
      }
    }
  }
  for (const tile of body) lowerAround(tile, brightest[tile]);
  for (const tile of isWatermark(panel) ? lit : lightMarks) lowerAround(tile, tone);
}

function paintWhere({ words }, tiles, tile, isBlack, holds) {
  const { stride, width, height } = tiles.canvas;
  const left = tiles.left(tile);
  const top = tiles.top(tile);
  const right = Math.min(left + TILE, width - OUTLINE_DOTS) | 0;
  const bottom = Math.min(top + TILE, height - OUTLINE_DOTS) | 0;
  for (let y = Math.max(top, OUTLINE_DOTS); y < bottom; y++) {
    const row = y * stride;
    let chosen = 0;
    for (let x = Math.max(left, OUTLINE_DOTS); x < right; x++) {
      if (holds(row + x)) chosen |= 0x80 >> (x - left);
    }
    setEightDots(words, row + left, isBlack ? chosen : 0, chosen);
  }
}

/** Keeps the shape of a whitened fill. The line is on its light side, so light text turns black. */
function outline(bitmap, tiles, { lit, tone, hasDarkText }) {
  const { data, stride } = tiles.canvas;
  const light = tone + OUTLINE_STEP[hasDarkText ? 'written' : 'empty'];
  const isFill = (at) => data[at] < light && data[at] >= tone - 2 * SAME_TONE;
  const hasFillAt = (at, step) => isFill(at - step) || isFill(at + step);
  const isEdge = (at) =>
    data[at] >= light && (hasFillAt(at, OUTLINE_DOTS) || hasFillAt(at, OUTLINE_DOTS * stride));

  const edges = new Set();
  for (const tile of lit) {
    if (tiles.brightest[tile] < light) continue;
    edges.add(tile);
    for (let side = 0; side < 4; side++) edges.add(tiles.beside(tile, side));
  }
  for (const tile of edges) {
    const wouldCrossText = hasDarkText && tiles.darkest(tile) < tone / 2;
    if (!wouldCrossText) paintWhere(bitmap, tiles, tile, true, isEdge);
  }
}

/** Dark marks would vanish in a blackened fill, so they turn white. */
function whitenDarkText(bitmap, tiles, { body }) {
  const { data } = tiles.canvas;
  for (const tile of body) {
    paintWhere(bitmap, tiles, tile, true, () => true);
    if (tiles.contrast(tile) < MARK_CONTRAST) continue;
    const middle = tiles.brightest[tile] - tiles.contrast(tile) / 2;
    paintWhere(bitmap, tiles, tile, false, (at) => data[at] < middle);
  }
}

/** Dim text on a dark fill is itself darker than the threshold. */
function whitenLightText(bitmap, tiles, { lightMarks, floors }) {
  const { data } = tiles.canvas;
  for (const tile of lightMarks) {
    if (tiles.brightest[tile] === WHITE) continue;
    const middle = (tiles.brightest[tile] + floors.get(tile)) >> 1;
    paintWhere(bitmap, tiles, tile, false, (at) => data[at] > middle);
  }
}

function reverseText(bitmap, tiles, panel) {
  if (panel.hasDarkText) whitenDarkText(bitmap, tiles, panel);
  whitenLightText(bitmap, tiles, panel);
}

/** Makes each fill all white or all black, whichever keeps what is written on it readable. */
export function separateInk(tiles, { imageContrasts, inPhotograph, isEvened }) {
  // Once the light is evened out, a noisy patch amid ink can only be more ink.
  const panels = findPanels(tiles, inPhotograph).filter(
    (it) => isDistinct(it) || !isEvened[it.body[0]],
  );
  const whitened = new Set(panels.filter((panel) => !staysBlack(panel)));

  const grounds = inPhotograph.includes(1)
    ? inPhotograph.map((isLeftOut) => (isLeftOut ? 0 : WHITE))
    : new Uint8Array(tiles.count).fill(WHITE);
  for (const panel of whitened) lowerGround(grounds, tiles, panel);
  const bitmap = threshold(tiles, grounds, imageContrasts);

  for (const panel of panels.filter((it) => isDistinct(it) || !imageContrasts[it.body[0]])) {
    if (whitened.has(panel)) outline(bitmap, tiles, panel);
    else reverseText(bitmap, tiles, panel);
  }
  return bitmap;
}
