import { measureBlocks } from './blocks.js';
import { dilate } from './grid.js';
import { halftone } from './halftone.js';
import { evenOutLight } from './lighting.js';
import { findPhotographs } from './photographs.js';
import { separateInk } from './shading.js';
import { IMAGE_CONTRAST } from './threshold.js';
import { Tiles } from './tiles.js';

// A fifth of a Letter page. A smaller image is more likely a logo than a sheet of paper.
const MIN_SHEET_TILES = 11_000;

/** Each photograph in an image, as a list of tiles. */
function photographsIn(tiles, area, blocks) {
  const numbers = findPhotographs(blocks);
  const photographs = [];
  if (numbers.every((number) => number === 0)) return photographs;
  for (const tile of area.tiles) {
    const number = numbers[blocks.cellAt(tiles.left(tile), tiles.top(tile))];
    if (number > 0) (photographs[number] ??= []).push(tile);
  }
  return photographs.filter(Boolean);
}

/** Next to dark ink, a faint mark is more likely a watermark or a JPEG's noise than writing. */
function setContrasts(contrasts, tiles, area) {
  const values = new Uint8Array(area.tiles.length);
  for (let cell = 0; cell < values.length; cell++) values[cell] = tiles.contrast(area.tiles[cell]);
  const strongest = dilate({ ...area, values }, 1).values;
  for (let cell = 0; cell < values.length; cell++) {
    contrasts[area.tiles[cell]] = Math.max(IMAGE_CONTRAST, strongest[cell] >> 2);
  }
}

/**
 * Turns a greyscale canvas into a bitmap, and spoils the canvas. `imageBoxes` are the parts that
 * came from grey or colour images, and may hold noise, uneven light or photographs.
 */
export function toBilevel({ canvas, imageBoxes = [] }) {
  const tiles = new Tiles(canvas);
  const imageContrasts = new Uint8Array(tiles.count);
  const isEvened = new Uint8Array(tiles.count);
  const inPhotograph = new Uint8Array(tiles.count);
  const photographs = [];

  for (const box of imageBoxes) {
    const area = tiles.under(box);
    const blocks = measureBlocks(canvas, box);
    const found = photographsIn(tiles, area, blocks);
    for (const photograph of found) for (const tile of photograph) inPhotograph[tile] = 1;
    photographs.push(...found);

    if (area.tiles.length >= MIN_SHEET_TILES && found[0]?.length !== area.tiles.length) {
      evenOutLight(tiles, box, inPhotograph);
      for (const tile of area.tiles) isEvened[tile] = 1;
    }
    setContrasts(imageContrasts, tiles, area);
  }

  const bitmap = separateInk(tiles, { imageContrasts, inPhotograph, isEvened });
  for (const photograph of photographs) halftone(bitmap, tiles, photograph);
  return bitmap;
}
