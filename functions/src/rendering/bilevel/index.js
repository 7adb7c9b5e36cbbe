import { measureBlocks } from './blocks.js';
import { halftone } from './halftone.js';
import { evenOutLight } from './lighting.js';
import { findPhotographs } from './photographs.js';
import { separateInk } from './shading.js';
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

/**
 * Turns a greyscale canvas into a bitmap, and spoils the canvas. `imageBoxes` are the parts that
 * came from grey or colour images, and may hold noise, uneven light or photographs.
 */
export function toBilevel(canvas, imageBoxes = []) {
  const tiles = new Tiles(canvas);
  const inImage = new Uint8Array(tiles.count);
  const isEvened = new Uint8Array(tiles.count);
  const inPhotograph = new Uint8Array(tiles.count);
  const photographs = [];

  for (const box of imageBoxes) {
    const area = tiles.under(box);
    const blocks = measureBlocks(canvas, box);
    const found = photographsIn(tiles, area, blocks);
    for (const tile of area.tiles) inImage[tile] = 1;
    for (const photograph of found) for (const tile of photograph) inPhotograph[tile] = 1;
    photographs.push(...found);

    if (area.tiles.length >= MIN_SHEET_TILES && found[0]?.length !== area.tiles.length) {
      evenOutLight(tiles, box, inPhotograph);
      for (const tile of area.tiles) isEvened[tile] = 1;
    }
  }

  const bitmap = separateInk(tiles, { inImage, inPhotograph, isEvened });
  for (const photograph of photographs) halftone(bitmap, tiles, photograph);
  return bitmap;
}
