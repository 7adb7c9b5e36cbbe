import { boundsOf, close, countOf, dilate, erode, groupsOf } from './grid.js';

const BEND = 5;
const BEND_SPAN = 2;
const MIN_CORE_TILES = 30;
const MIN_TEXT_TILES = 300;
const MIN_TEXT_SHARE = 0.03;

/** Marks where the tone bends. With its text wiped out, paper is flat or slopes evenly. */
function bendsIn(grid) {
  const { across, down, values } = grid;
  const bends = new Uint8Array(values.length);
  const bend = (at, step) => Math.abs(2 * values[at] - values[at - step] - values[at + step]);
  for (let row = BEND_SPAN; row < down - BEND_SPAN; row++) {
    for (let at = row * across + BEND_SPAN; at < (row + 1) * across - BEND_SPAN; at++) {
      if (bend(at, BEND_SPAN) + bend(at, BEND_SPAN * across) > BEND) bends[at] = 255;
    }
  }
  return { ...grid, values: bends };
}

function surrounds(outer, inner) {
  const [x, y] = [(inner.left + inner.right) / 2, (inner.top + inner.bottom) / 2];
  const isLarger =
    (outer.right - outer.left) * (outer.bottom - outer.top) >=
    0.9 * (inner.right - inner.left) * (inner.bottom - inner.top);
  return isLarger && outer.left < x && x < outer.right && outer.top < y && y < outer.bottom;
}

/** The photographs within an image, each as a list of tiles. Paper, and the desk around it, aren't. */
export function findPhotographs(tiles, area) {
  const bends = bendsIn(close(area, 1));
  // The edge of a fill or a shadow bends along a line. Only a photograph bends over a whole patch.
  const cores = erode(dilate(bends, 1), 6).values;
  const isPhotograph = (cells) => countOf(cells, (cell) => cores[cell]) >= MIN_CORE_TILES;
  if (!cores.includes(255)) return [];

  const sheets = groupsOf(area, (cell) => !bends.values[cell]).filter((cells) => {
    const text = countOf(cells, (cell) => tiles.hasInk(area.tiles[cell]));
    return text >= Math.max(MIN_TEXT_TILES, MIN_TEXT_SHARE * cells.length);
  });
  const onSheet = new Uint8Array(area.tiles.length);
  for (const cells of sheets) for (const cell of cells) onSheet[cell] = 255;
  const paper = close({ ...area, values: onSheet }, 3).values;
  const sheetBounds = sheets.map((cells) => boundsOf(cells, area.across));
  const isDesk = (cells) => sheetBounds.some((it) => surrounds(boundsOf(cells, area.across), it));

  return groupsOf(area, (cell) => !paper[cell])
    .filter((cells) => isPhotograph(cells) && !isDesk(cells))
    .map((cells) => cells.map((cell) => area.tiles[cell]));
}
