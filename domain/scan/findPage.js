import { takeInBands } from './detection/bands.js';
import { QUICK, THOROUGH, findCandidates } from './detection/candidates.js';
import { refineOutline } from './detection/refine.js';
import { oddsOf } from './detection/weights.js';
import { areaOf, distance, partWithin, regionAround, sidesOf, toFractions } from './geometry.js';

/** The long side, in pixels, of the copy to give `glimpsePage`. */
export const PREVIEW_SIDE = 128;
/** The long side, in pixels, of the copy to give `findPage`. */
export const PHOTO_SIDE = 640;

const CONFIDENT = 0.85;
// A rival agrees with an outline that keeps this much of it, and that it fills this much.
const LEAST_KEPT = 0.96;
const LEAST_FILLED = 0.85;
// A rectangle with nothing on it is more often a mat or a lid than a page.
const LEAST_PRINTED = 0.2;
const DOUBT = { blockOfText: 0.3, fold: 0.25 };
const RIVALS = 24;
const WHOLE_PHOTO_WORTH = 0.03;
// As shares of the photo's long side.
const CLOSER = { padding: 0.06, largest: 0.68 };
// Anything much smaller that a closer look turns up is a picture on the page.
const LEAST_OF_FIRST_LOOK = 0.5;
const PORTRAIT_BIAS = 0.35;
const NO_PAGE = Object.freeze({ corners: null, confident: false });

/**
 * Finds the page in RGBA pixels. `corners` are the best guess, as fractions of the photo clockwise
 * from the top left, or null. Nothing should be cropped to them unasked unless it is `confident`.
 */
export function findPage(photo) {
  const ranked = rank(findCandidates(photo, THOROUGH));
  if (ranked.length === 0) return NO_PAGE;
  const quad = fitToPaper(ranked[0].quad, photo);
  const confident = isSureOf(quad, ranked) && !mayCutPage(ranked[0]);
  if (confident) return { corners: cornersOf(quad, photo), confident };

  const guess = bestGuess([...ranked, ...lookCloser(photo, bestGuess(ranked))]);
  const refined = guess === ranked[0].quad ? quad : fitToPaper(guess, photo);
  return { corners: cornersOf(refined, photo), confident: false };
}

/** The same for a preview frame: quicker, and right only to a pixel or two. */
export function glimpsePage(frame) {
  const ranked = rank(findCandidates(frame, QUICK));
  if (ranked.length === 0) return NO_PAGE;
  const { quad } = ranked[0];
  return { corners: cornersOf(quad, frame), confident: isSureOf(quad, ranked) };
}

function fitToPaper(rough, photo) {
  const quad = refineOutline(rough, photo);
  const wider = takeInBands(quad, photo);
  return wider === quad ? quad : refineOutline(wider, photo);
}

const rank = (candidates) =>
  candidates
    .map(({ quad, cues }) => ({ quad, cues, odds: oddsOf(cues) }))
    .sort((a, b) => b.odds - a.odds);

/** In doubt the whole photo is offered anyway, so a guess that is much the same is worth little. */
function bestGuess(candidates) {
  const worth = ({ odds, cues }) => (cues.mostlyFrame > 0 ? odds * WHOLE_PHOTO_WORTH : odds);
  return candidates.reduce((best, other) => (worth(other) > worth(best) ? other : best)).quad;
}

/** More candidates from around a small page, whose margins the first look was too coarse to see. */
function lookCloser(photo, quad) {
  const longSide = ({ width, height }) => Math.max(width, height);
  const region = regionAround(quad, photo, CLOSER.padding * longSide(photo));
  if (longSide(region) > CLOSER.largest * longSide(photo)) return [];
  const isSamePage = (other) =>
    other.cues.frame === 0 && areaOf(other.quad) > LEAST_OF_FIRST_LOOK * areaOf(quad);
  return rank(findCandidates(photo, QUICK, region)).filter(isSamePage);
}

/** Whether there is very likely a page, and `outline` is close to it and cuts none of it off. */
function isSureOf(outline, ranked) {
  if (ranked[0].cues.printed < LEAST_PRINTED) return false;
  const total = (candidates) => candidates.reduce((sum, { odds }) => sum + odds, 0);
  const fits = ({ quad }, place) =>
    place === 0 ||
    areaOf(partWithin(quad, outline)) >
      Math.max(LEAST_KEPT * areaOf(quad), LEAST_FILLED * areaOf(outline));
  return total(ranked.slice(0, RIVALS).filter(fits)) / (1 + total(ranked)) >= CONFIDENT;
}

/** An outline with no rival can still be part of a page whose own edges don't show. */
const mayCutPage = ({ cues }) =>
  cues.inkInside > DOUBT.blockOfText || cues.sideWithinPaper * (1 + cues.partOfMore) > DOUBT.fold;

const cornersOf = (quad, photo) => toFractions(fromTopLeft(quad), photo);

/** Starts a clockwise quad at its top side: the most level one or, near 45 degrees, a short one. */
function fromTopLeft(quad) {
  const lengths = sidesOf(quad).map((side) => distance(...side));
  const shortPair = lengths[0] + lengths[2] < lengths[1] + lengths[3] ? 0 : 1;
  const claims = sidesOf(quad).map(
    ([from, to], index) =>
      (to.x - from.x) / lengths[index] + (index % 2 === shortPair ? PORTRAIT_BIAS : 0),
  );
  const top = claims.indexOf(Math.max(...claims));
  return quad.map((_, index) => quad[(top + index) % 4]);
}
