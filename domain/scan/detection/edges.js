// White paper on a white desk shows only by a faint line of shadow, so thin marks are kept, but no
// deeper than this: a heavy printed box then counts for no more than that line.
const INK_CAP = 12;
const MIN_CONTRAST = 2.5;
const BORDER = 1;
const BANK_REACH = [2, 3, 4];
const CROWDED_INK = 14;

/**
 * The points where brightness or tint changes fastest, as `{x, y, nx, ny, contrast}` with a unit
 * normal. `grid` holds them by pixel and `points` lists them.
 */
export function findEdges(planes) {
  const { width, height } = planes;
  const { slopeX, slopeY, steepness } = measureSlopes(planes);
  const grid = new Array(width * height).fill(null);
  const points = [];
  const least = (4 * MIN_CONTRAST) ** 2;

  for (let row = BORDER; row < height - BORDER; row++) {
    for (let column = BORDER, at = row * width + BORDER; column < width - BORDER; column++, at++) {
      const here = steepness[at];
      if (here < least) continue;
      const dx = slopeX[at];
      const dy = slopeY[at];
      const sideways = dx * dx > dy * dy;
      const step = sideways ? 1 : width;
      if (here <= steepness[at - step] || here < steepness[at + step]) continue;

      const peak = Math.sqrt(here);
      const shift = peakShift(
        Math.sqrt(steepness[at - step]),
        peak,
        Math.sqrt(steepness[at + step]),
      );
      const point = {
        at,
        x: column + 0.5 + (sideways ? shift : 0),
        y: row + 0.5 + (sideways ? 0 : shift),
        nx: dx / peak,
        ny: dy / peak,
        contrast: peak / 4,
      };
      if (point.contrast < 2 * INK_CAP && isAmidPrint(point, planes)) continue;
      grid[at] = point;
      points.push(point);
    }
  }
  return { grid, points, width, height };
}

/** Where the top of a parabola through three evenly spaced values lies, from the middle one. */
export const peakShift = (before, peak, after) =>
  (after - before) / (2 * (2 * peak - before - after)) || 0;

function isAmidPrint({ x, y, nx, ny }, { light, ground, width }) {
  const isInked = (reach) => {
    const at = ((y + ny * reach) | 0) * width + ((x + nx * reach) | 0);
    return ground[at] - light[at] > CROWDED_INK;
  };
  return BANK_REACH.some(isInked) && BANK_REACH.some((reach) => isInked(-reach));
}

/** Sobel slopes, each pixel's from whichever of brightness and tint is steepest there. */
function measureSlopes({ light, ground, blue, width }) {
  const relief = new Int16Array(light.length);
  for (let at = 0; at < light.length; at++) {
    const floor = ground[at] - INK_CAP;
    const level = light[at];
    relief[at] = level > floor ? level : floor;
  }
  const slopeX = new Int16Array(light.length);
  const slopeY = new Int16Array(light.length);
  const steepness = new Int32Array(light.length);

  for (const plane of [relief, blue]) {
    for (let row = width; row < light.length - width; row += width) {
      let [sumBehind, sumHere, riseBehind, riseHere] = [0, 0, 0, 0];
      for (let ahead = row, end = row + width; ahead < end; ahead++) {
        const above = plane[ahead - width];
        const below = plane[ahead + width];
        const sumAhead = above + 2 * plane[ahead] + below;
        const riseAhead = below - above;
        const dx = sumAhead - sumBehind;
        const dy = riseBehind + 2 * riseHere + riseAhead;
        const squared = dx * dx + dy * dy;
        if (squared > 25 && ahead > row + 1 && squared > steepness[ahead - 1]) {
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
