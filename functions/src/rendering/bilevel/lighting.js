import { WHITE } from '../canvas.js';
import { measureBlocks } from './blocks.js';
import { boundsOf, close, dilate, erode, percentile } from './grid.js';
import { lightWritingOn, settleLightText } from './lightText.js';
import { findPanels } from './panels.js';
import { IMAGE_CONTRAST } from './threshold.js';
import { brighter, darker, TILE } from './tiles.js';

const WHITE_ENOUGH = 250;
const UNLIT = 64;
const MAX_GAIN = 4;
// As shares of the paper's tone.
const DARKEST_SHADING = 0.55;
const PALEST_UNDER_LIGHT_TEXT = 0.8;

const STRIP = { width: 32, height: 16 };
const REACH = 15;
const REACH_STEP = 3;

/** Cameras sharpen, which draws fringes around ink that are up to a third brighter than the paper. */
const withoutFringe = (tone) => (3 * tone) >> 2;

/** Sharpening and JPEG also draw dark fringes along a step in the light. */
const ringing = (step) => Math.round(step / 7);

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
 * For each tile of a fill that must outlive the whitening, the tone of the paper around it. A shadow
 * or a desk reaches in from the picture's edge; a fill lies within it, has light text on it, or is
 * on a white that no camera gives.
 */
function paperUnderFills(tiles, area, inPhotograph) {
  const frame = boundsOf([area.tiles[0], area.tiles.at(-1)], tiles.across);
  const isWithin = ({ left, right, top, bottom }, margin = 1) =>
    Math.min(left - frame.left, frame.right - right, top - frame.top, frame.bottom - bottom) >
    margin;

  // The tiles on the frame itself also hold the white of the margin.
  const isInArea = (tile) => isWithin(boundsOf([tile], tiles.across), 0);

  function paperAround(panel) {
    const { body, lit, tone, bounds, isFlat, isBare, isSunken, hasDarkText, hasLightText } = panel;
    if (tone < UNLIT && !hasDarkText && body.length > 0.9 * area.tiles.length) return WHITE;
    if (!isSunken && !isFlat) return 0;
    const paper = percentile(lit.filter(isInArea), (tile) => tiles.brightest[tile], 0.7);
    const palest = panel.isReversed ? PALEST_UNDER_LIGHT_TEXT : DARKEST_SHADING;
    const isKept = hasLightText
      ? isFlat || tone < palest * paper
      : (paper >= WHITE_ENOUGH || isWithin(bounds)) &&
        !hasDarkText &&
        (isBare || tone < DARKEST_SHADING * paper);
    return isKept ? paper : 0;
  }

  const papers = new Uint8Array(tiles.count);
  const reversed = [];
  for (const panel of findPanels(tiles, inPhotograph)) {
    const paper = paperAround(panel);
    if (paper === 0) {
      reversed.push(...lightWritingOn(tiles, panel));
      continue;
    }
    for (const tile of panel.body) papers[tile] = paper;
    const middle = (paper + panel.tone) >> 1;
    for (const tile of panel.lit) papers[tile] = brighter(tiles.brightest[tile], middle);
    if (panel.isReversed) reversed.push({ ...panel, paper });
  }
  for (const tile of settleLightText(tiles, reversed, inPhotograph)) papers[tile] = WHITE;
  return papers;
}

/** Shaded table rows are as thin as a bold stroke, but paler and at least three strips long. */
function measureShading(canvas, box) {
  const strips = measureBlocks(canvas, box, STRIP);
  const paper = dilate(strips, 2).values;
  const withNeighbours = (pick) => (tone, at, tones) =>
    pick(tones[Math.max(0, at - 1)], tone, tones[Math.min(tones.length - 1, at + 1)]);
  const values = strips.values
    .map(withNeighbours(Math.max))
    .map((tone, at) => (tone < DARKEST_SHADING * paper[at] ? WHITE : tone))
    .map(withNeighbours(Math.min));
  return erode({ ...strips, values }, 1);
}

const lift = (tone, paper, gain) => WHITE - darker(WHITE, (brighter(0, paper - tone) * gain) >> 8);

function liftTile({ data, stride }, start, curve) {
  for (let y = 0, row = start; y < TILE; y++, row += stride) {
    for (let at = row; at < row + TILE; at++) data[at] = curve[data[at]];
  }
}

function liftAcrossEdge({ data, stride }, original, start, dimSide, gains) {
  for (let y = 0, row = start; y < TILE; y++, row += stride) {
    for (let at = row; at < row + TILE; at++) {
      const paper = brighter(dimSide, withoutFringe(paperAt(original, stride, at)));
      data[at] = lift(original[at], paper, gains[paper]);
    }
  }
}

/** Turns the paper in a scan or photo white, whatever its colour and however it was lit. */
export function evenOutLight(tiles, box, inPhotograph) {
  const { canvas } = tiles;
  const area = tiles.under(box);
  const inkless = close(area, 2);
  const [dimmest, brightest] = [erode(inkless, 1).values, dilate(inkless, 1).values];
  const shading = measureShading(canvas, box);
  const original = canvas.data.slice();
  const underFills = paperUnderFills(tiles, area, inPhotograph);

  // Brightening a dim photo must not lift its grain to the contrast of ink.
  const grain = percentile(area.tiles, (tile) => tiles.contrast(tile), 0.3);
  const maxGain = Math.min(MAX_GAIN, (1.5 * IMAGE_CONTRAST) / grain);
  const gainFor = (_, paper) => 256 * Math.min(WHITE / paper, Math.max(1, maxGain));
  const gains = Int32Array.from({ length: 256 }, gainFor);
  const curves = [];
  const curveFor = (paper) =>
    (curves[paper] ??= new Uint8Array(256).map((_, tone) => lift(tone, paper, gains[paper])));

  area.tiles.forEach((tile, cell) => {
    const shade = shading.values[shading.cellAt(tiles.left(tile), tiles.top(tile))];
    const paper = underFills[tile] || darker(dimmest[cell], shade);
    if (inPhotograph[tile] || paper >= WHITE_ENOUGH) return;
    if (tiles.darkest(tile) > paper - (IMAGE_CONTRAST << 7) / gains[paper])
      return tiles.whiten(tile);

    const isAtEdge = !underFills[tile] && withoutFringe(brightest[cell]) > paper;
    const dimSide = paper - darker(paper >> 2, ringing(brightest[cell] - paper));
    if (isAtEdge) liftAcrossEdge(canvas, original, tiles.start(tile), dimSide, gains);
    else liftTile(canvas, tiles.start(tile), curveFor(paper));
    tiles.measure(tile);
  });
}
