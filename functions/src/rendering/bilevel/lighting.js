import { WHITE } from '../canvas.js';
import { boundsOf, close, dilate, erode, percentile } from './grid.js';
import { findPanels } from './panels.js';
import { IMAGE_CONTRAST } from './threshold.js';
import { brighter, darker, TILE } from './tiles.js';

const WHITE_ENOUGH = 250;
const MAX_GAIN = 4;
// Light that changes by more than this share across three tiles is the edge of a shadow.
const STEEP = 0.08;
const REACH = 15;
const REACH_STEP = 3;

/** The paper's tone at one dot. A stroke has paper on both sides; a shadow's edge has it on one. */
function paperAt(data, stride, at) {
  let paper = data[at];
  const margin = REACH * (stride + 1);
  if (at < margin || at + margin >= data.length) return paper;
  for (let direction = 0; direction < 4; direction++) {
    const step = direction === 0 ? 1 : stride + direction - 2;
    let before = 0;
    let after = 0;
    for (let distance = REACH_STEP; distance <= REACH; distance += REACH_STEP) {
      before = brighter(before, data[at - distance * step]);
      after = brighter(after, data[at + distance * step]);
    }
    paper = brighter(paper, darker(before, after));
  }
  return paper;
}

/**
 * For each tile under a printed fill, the tone of the paper around the fill. A shadow or a desk
 * reaches in from the edge of the picture; a fill lies within it, or has light text on it.
 */
function paperUnderFills(tiles, area, inPhotograph) {
  const frame = boundsOf([area.tiles[0], area.tiles.at(-1)], tiles.across);
  const touchesFrame = ({ left, right, top, bottom }) =>
    Math.min(left - frame.left, frame.right - right, top - frame.top, frame.bottom - bottom) <= 1;
  const papers = new Uint8Array(tiles.count);

  for (const panel of findPanels(tiles, inPhotograph)) {
    const { body, lit, tone, bounds, hasLightText, hasDarkText, isSunken } = panel;
    const isUnlit = tone < 64 && !hasDarkText && body.length > 0.9 * area.tiles.length;
    const isEnclosed = isSunken && !hasDarkText && lit.length > 0 && !touchesFrame(bounds);
    if (!isUnlit && !isEnclosed && !(hasLightText && isSunken)) continue;
    const paper = isUnlit ? WHITE : percentile(lit, (tile) => tiles.brightest[tile], 0.7);
    for (const tile of body) papers[tile] = paper;
    for (const tile of lit) papers[tile] = brighter(tiles.brightest[tile], (paper + tone) >> 1);
  }
  return papers;
}

const lift = (tone, paper, gain) => WHITE - darker(WHITE, (brighter(0, paper - tone) * gain) >> 8);

/** Turns the paper in a scan or photo white, whatever its colour and however it was lit. */
export function evenOutLight(tiles, area, inPhotograph) {
  const { data, stride } = tiles.canvas;
  const paper = close(area, 2);
  const [dimmest, brightest] = [erode(paper, 1).values, dilate(paper, 1).values];
  const underFills = paperUnderFills(tiles, area, inPhotograph);
  const noise = percentile(area.tiles, (tile) => tiles.contrast(tile), 0.3);
  const maxGain = Math.min(MAX_GAIN, IMAGE_CONTRAST / noise);
  const gains = Int32Array.from(
    { length: 256 },
    (_, tone) => 256 * Math.min(WHITE / tone, maxGain),
  );
  const original = data.slice();

  for (let cell = 0; cell < area.tiles.length; cell++) {
    const tile = area.tiles[cell];
    if (inPhotograph[tile] || dimmest[cell] - noise >= WHITE_ENOUGH) continue;
    const isSteep =
      !underFills[tile] && brightest[cell] - dimmest[cell] > STEEP * brightest[cell] + 2;
    const level = underFills[tile] || dimmest[cell];
    for (let y = 0, start = tiles.start(tile); y < TILE; y++, start += stride) {
      for (let at = start; at < start + TILE; at++) {
        const tone = isSteep ? brighter(level, paperAt(original, stride, at)) : level;
        data[at] = lift(original[at], tone - (noise >> 1), gains[tone]);
      }
    }
  }
}
