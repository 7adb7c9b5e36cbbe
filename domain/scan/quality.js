import { WHOLE_PHOTO, areaOf, clamp, toPixels } from './geometry.js';

const DARKEST_PAPER = 70;
const SMALLEST_PAGE = 0.16;
const BORDER = 0.004;

const SAMPLES = 16_000;
const WIDE = 3;
const DETAIL = 20;
const LEAST_DETAIL_SHARE = 0.003;
const LEAST_SHARPNESS = 0.2;

/** The pixels that an outline spans, less a border that the measures below reach into. */
function boxAround(corners, photo) {
  const quad = toPixels(corners ?? WHOLE_PHOTO, photo);
  const span = (axis, side) =>
    [Math.min, Math.max].map((pick) =>
      clamp(Math.round(pick(...quad.map((corner) => corner[axis]))), WIDE, side - WIDE),
    );
  const [[left, right], [top, bottom]] = [span('x', photo.width), span('y', photo.height)];
  return { left, right, top, bottom };
}

/** Calls `visit` with the place of the green byte of about `count` pixels spread over a box. */
function sample({ width }, { left, right, top, bottom }, count, visit) {
  const stride = Math.max(1, Math.round(((right - left) * (bottom - top)) / count));
  for (let y = top; y < bottom; y++) {
    for (let x = left + (y % stride); x < right; x += stride) visit((y * width + x) * 4 + 1);
  }
}

function isDark(photo, box) {
  let [all, lit] = [0, 0];
  sample(photo, box, SAMPLES / 8, (at) => {
    all++;
    if (photo.data[at] > DARKEST_PAPER) lit++;
  });
  return lit < 0.05 * all;
}

/**
 * How sharply tone bends from pixel to pixel, against how it bends over three: 0.11 when fully
 * smeared, whatever the contrast. A shaken camera smears one way only, so the worst way counts.
 */
export function sharpness(photo, box) {
  const { data, width } = photo;
  const ways = [1, width, width + 1, width - 1].map((pixels) => {
    const [near, far] = [4 * pixels, 4 * WIDE * pixels];
    let [fine, coarse, details] = [0, 0, 0];
    sample(photo, box, SAMPLES, (at) => {
      const bend = data[at - far] + data[at + far] - 2 * data[at];
      if (bend < DETAIL && bend > -DETAIL) return;
      fine += bend * (data[at - near] + data[at + near] - 2 * data[at]);
      coarse += bend * bend;
      details++;
    });
    return details > LEAST_DETAIL_SHARE * SAMPLES ? fine / coarse : 1;
  });
  return Math.min(...ways);
}

/** What would make the page in these RGBA pixels hard to read: 'dark', 'blurred' or null. */
export function findFlaw(photo, corners) {
  const box = boxAround(corners, photo);
  if (isDark(photo, box)) return 'dark';
  return sharpness(photo, box) < LEAST_SHARPNESS ? 'blurred' : null;
}

/** What to tell someone who is aiming at this preview frame, given the page's corners if found. */
export function aimingHint(frame, corners) {
  if (isDark(frame, boxAround(corners, frame))) return 'dark';
  if (!corners) return 'searching';
  const isCutOff = corners.some(({ x, y }) => Math.min(x, y, 1 - x, 1 - y) < BORDER);
  if (isCutOff) return 'tooClose';
  return areaOf(corners) < SMALLEST_PAGE ? 'tooFar' : 'found';
}
