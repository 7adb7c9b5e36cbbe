import { findCandidates } from './detection/candidates.js';
import { refineOutline } from './detection/refine.js';
import { BASE_SCORE, WEIGHTS } from './detection/weights.js';
import { distance, overlap, sidesOf, toFractions } from './geometry.js';

/** The long side, in pixels, of the copy to give `glimpsePage`. */
export const PREVIEW_SIDE = 160;
/** The long side, in pixels, of the copy to give `findPage`. */
export const PHOTO_SIDE = 640;

const SAME_OUTLINE = 0.93;
const CONFIDENT = 0.8;
const RIVALS = 12;
const NO_PAGE = Object.freeze({ corners: null, confident: false });

/**
 * Finds the page in RGBA pixels. `corners` are the best guess, as fractions of the photo clockwise
 * from the top left, or null. Nothing should be cropped to them unasked unless `confident`.
 */
export function findPage(photo) {
  const page = likeliestPage(photo);
  return page ? describe({ ...page, quad: refineOutline(page.quad, photo) }, photo) : NO_PAGE;
}

/** The same for a preview frame: quicker, and right only to a pixel or two. */
export function glimpsePage(frame) {
  const page = likeliestPage(frame);
  return page ? describe(page, frame) : NO_PAGE;
}

/** How much likelier it is that an outline with these cues is the page than that none is. */
function oddsOf(cues) {
  let score = BASE_SCORE;
  for (const name in WEIGHTS) score += WEIGHTS[name] * cues[name];
  return Math.exp(score);
}

function likeliestPage(photo) {
  const ranked = findCandidates(photo)
    .map(({ quad, cues }) => ({ quad, odds: oddsOf(cues) }))
    .sort((a, b) => b.odds - a.odds);
  if (ranked.length === 0) return null;
  const { quad } = ranked[0];
  const agreeing = ranked
    .slice(0, RIVALS)
    .filter((rival) => overlap(rival.quad, quad) > SAME_OUTLINE);
  const total = (candidates) => candidates.reduce((sum, { odds }) => sum + odds, 0);
  return { quad, probability: total(agreeing) / (1 + total(ranked)) };
}

const describe = ({ quad, probability }, photo) => ({
  corners: toFractions(fromTopLeft(quad), photo),
  confident: probability >= CONFIDENT,
});

/** Starts a clockwise quad at its top side: the most level one or, near 45 degrees, the shorter. */
function fromTopLeft(quad) {
  const levelness = sidesOf(quad).map(([from, to]) => (to.x - from.x) / distance(from, to) ** 1.8);
  const top = levelness.indexOf(Math.max(...levelness));
  return quad.map((_, index) => quad[(top + index) % 4]);
}
