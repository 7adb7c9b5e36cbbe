import { peakShift } from './numbers.js';

// White paper on a white desk may show only by a faint line of shadow, so thin marks are kept, but
// no deeper than this: a heavy printed box then counts for no more than that line.
const INK_CAP = 12;
const SOBEL_GAIN = 4;
const MIN_STEEPNESS = (2 * SOBEL_GAIN) ** 2;
const PRINT_DEPTH = 14;

/**
 * The points where brightness or tint changes fastest, as `{at, x, y, nx, ny, contrast}` with the
 * pixel's index and a unit normal. `grid` holds them by pixel and `points` lists them.
 */
export function findEdges(planes, tints) {
  const { width, height } = planes;
  const { slopeX, slopeY, steepness } = measureSlopes([reliefOf(planes), ...tints], width);
  const grid = new Array(width * height).fill(null);
  const points = [];

  for (let row = 1; row < height - 1; row++) {
    for (let column = 1, at = row * width + 1; column < width - 1; column++, at++) {
      const here = steepness[at];
      if (here < MIN_STEEPNESS) continue;
      const dx = slopeX[at];
      const dy = slopeY[at];
      const isUpright = dx * dx > dy * dy;
      const before = steepness[isUpright ? at - 1 : at - width];
      const after = steepness[isUpright ? at + 1 : at + width];
      if (here <= before || here < after) continue;

      const peak = Math.sqrt(here);
      const shift = peakShift(Math.sqrt(before), peak, Math.sqrt(after));
      const point = {
        at,
        x: column + 0.5 + (isUpright ? shift : 0),
        y: row + 0.5 + (isUpright ? 0 : shift),
        nx: dx / peak,
        ny: dy / peak,
        contrast: peak / SOBEL_GAIN,
      };
      const isFaint = point.contrast < 2 * INK_CAP;
      if (isFaint && hasPrintBeside(point, 1, planes) && hasPrintBeside(point, -1, planes))
        continue;
      grid[at] = point;
      points.push(point);
    }
  }
  return { grid, points, width };
}

function hasPrintBeside({ x, y, nx, ny }, side, { light, ground, width }) {
  for (let reach = 2 * side; reach !== 5 * side; reach += side) {
    const at = ((y + ny * reach) | 0) * width + ((x + nx * reach) | 0);
    if (ground[at] - light[at] > PRINT_DEPTH) return true;
  }
  return false;
}

function reliefOf({ light, ground }) {
  const relief = new Int16Array(light);
  for (let at = 0, end = relief.length; at < end; at++) {
    const floor = ground[at] - INK_CAP;
    if (light[at] < floor) relief[at] = floor;
  }
  return relief;
}

/** Sobel slopes and their squared size, each pixel's from whichever plane is steepest there. */
function measureSlopes(planes, width) {
  const size = planes[0].length;
  const slopeX = new Int16Array(size);
  const slopeY = new Int16Array(size);
  const steepness = new Int32Array(size);
  const worthKeeping = MIN_STEEPNESS / 3;

  for (const plane of planes) {
    for (let row = width; row < size - width; row += width) {
      let [sumBehind, sumHere, riseBehind, riseHere] = [0, 0, 0, 0];
      for (let ahead = row, end = row + width; ahead < end; ahead++) {
        const above = plane[ahead - width];
        const below = plane[ahead + width];
        const sumAhead = above + 2 * plane[ahead] + below;
        const riseAhead = below - above;
        const dx = sumAhead - sumBehind;
        const dy = riseBehind + 2 * riseHere + riseAhead;
        const squared = dx * dx + dy * dy;
        if (squared > worthKeeping && ahead > row + 1 && squared > steepness[ahead - 1]) {
          steepness[ahead - 1] = squared;
          slopeX[ahead - 1] = dx;
          slopeY[ahead - 1] = dy;
        }
        sumBehind = sumHere;
        sumHere = sumAhead;
        riseBehind = riseHere;
        riseHere = riseAhead;
      }
    }
  }
  return { slopeX, slopeY, steepness };
}
