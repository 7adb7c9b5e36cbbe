import { WHOLE_PHOTO, areaOf, regionAround, toPixels } from './geometry.js';

const DARKEST_PAPER = 70;
const SMALLEST_PAGE = 0.16;
const BORDER = 0.004;

const SAMPLES = 16_000;
const WIDE = 3;
const BROAD_STRIDE = 4;
const REACH = WIDE * BROAD_STRIDE;
const DETAIL = 20;
const LEAST_DETAIL_SHARE = 0.003;
const LEAST_SHARPNESS = 0.195;
const LEAST_EVENNESS = 0.36;

const boxAround = (corners, photo) =>
  regionAround(toPixels(corners ?? WHOLE_PHOTO, photo), photo, 0);

/** Visits the green byte of about `count` pixels spread over a box, clear of the photo's border. */
function sample(photo, { left, top, width, height }, count, visit) {
  const stride = Math.max(1, Math.round((width * height) / count));
  const right = Math.min(left + width, photo.width - REACH);
  const bottom = Math.min(top + height, photo.height - REACH);
  for (let y = Math.max(top, REACH); y < bottom; y++) {
    for (let x = Math.max(left, REACH) + (y % stride); x < right; x += stride) {
      visit((y * photo.width + x) * 4 + 1);
    }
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
 * How sharply tone bends over one `step` of pixels, against how it bends over three: 0.11 when fully
 * smeared, whatever the contrast. Null where it hardly bends at all.
 */
function sharpness(photo, box, step) {
  const { data } = photo;
  const [near, far] = [4 * step, 4 * WIDE * step];
  let [fine, coarse, details] = [0, 0, 0];
  sample(photo, box, SAMPLES, (at) => {
    const bend = data[at - far] + data[at + far] - 2 * data[at];
    if (bend < DETAIL && bend > -DETAIL) return;
    fine += bend * (data[at - near] + data[at + near] - 2 * data[at]);
    coarse += bend * bend;
    details++;
  });
  return details > LEAST_DETAIL_SHARE * SAMPLES ? fine / coarse : null;
}

/** The steps, in pixels, that go across, down and along both diagonals. */
const waysIn = ({ width }) => [1, width, width + 1, width - 1];

function isOutOfFocus(photo, box) {
  const measure = (stride) =>
    waysIn(photo)
      .map((way) => sharpness(photo, box, way * stride))
      .filter((value) => value !== null);
  const fine = measure(1);
  if (fine.length > 0)
    return fine.reduce((sum, value) => sum + value) / fine.length < LEAST_SHARPNESS;
  // A heavy blur leaves no fine detail to measure, only broad shapes. Blank paper has neither.
  return measure(BROAD_STRIDE).length > 0;
}

/** Print has steep edges every way, and a shaken camera flattens those of one way only. */
function isShaken(photo, box) {
  const { data } = photo;
  const steepness = waysIn(photo).map((way) => {
    let total = 0;
    sample(photo, box, SAMPLES, (at) => {
      const rise = data[at + 4 * way] - data[at];
      total += rise * rise * rise * rise;
    });
    return total ** 0.25;
  });
  return Math.min(...steepness) < LEAST_EVENNESS * Math.max(...steepness);
}

/** What would make the page in these RGBA pixels hard to read: 'dark', 'blurred' or null. */
export function findFlaw(photo, corners) {
  const box = boxAround(corners, photo);
  if (isDark(photo, box)) return 'dark';
  return isOutOfFocus(photo, box) || isShaken(photo, box) ? 'blurred' : null;
}

/** What to tell someone who is aiming at this preview frame, given the page's corners if found. */
export function aimingHint(frame, corners) {
  if (isDark(frame, boxAround(corners, frame))) return 'dark';
  if (!corners) return 'searching';
  const isCutOff = corners.some(({ x, y }) => Math.min(x, y, 1 - x, 1 - y) < BORDER);
  if (isCutOff) return 'tooClose';
  return areaOf(corners) < SMALLEST_PAGE ? 'tooFar' : 'found';
}
