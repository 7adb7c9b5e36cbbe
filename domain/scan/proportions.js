import { perspectiveOnto } from './geometry.js';

// A phone's main lens, about 26 mm on film, as a multiple of the photo's long side.
const USUAL_FOCAL_LENGTH = 0.77;
const FOCAL_SPREAD = 0.2;
const FOCAL_STEP = 0.01;
const FOCAL_RANGE = [-0.8, 1.4];

// How far from square a page's corner may seem, as a cosine, given corners placed by hand.
const SKEW_SPREAD = 0.008;

const PAPER_SPREAD = 0.008;
const PAPERS = [
  { name: 'Letter', ratio: 11 / 8.5, odds: 12 },
  { name: 'A4', ratio: Math.SQRT2, odds: 8 },
  { name: 'Legal', ratio: 14 / 8.5, odds: 8 },
];

/**
 * The flat shape that a lens of this focal length would show as the map's quad: its width over
 * its height, and the cosine of its corner, which is 0 for a rectangle.
 */
function shapeBehind({ a, b, d, e, g, h }, { width, height }, focalLength) {
  const focal = focalLength * Math.max(width, height);
  const across = [a - (g * width) / 2, d - (g * height) / 2, g * focal];
  const down = [b - (h * width) / 2, e - (h * height) / 2, h * focal];
  const [wide, tall] = [Math.hypot(...across), Math.hypot(...down)];
  const dot = across[0] * down[0] + across[1] * down[1] + across[2] * down[2];
  return { aspect: wide / tall, skew: dot / (wide * tall) };
}

/** The shape of a quad, in pixels, if the photo was taken through the usual lens. */
export const usualShape = (quad, photo) =>
  shapeBehind(perspectiveOnto(quad), photo, USUAL_FOCAL_LENGTH);

function paperOdds(aspect) {
  const ratio = Math.max(aspect, 1 / aspect);
  const nearness = (paper) => Math.exp(-((Math.log(ratio / paper.ratio) / PAPER_SPREAD) ** 2) / 2);
  return PAPERS.reduce((odds, paper) => odds + paper.odds * nearness(paper), 1);
}

/**
 * The true width over height of the rectangle seen as `quad`, in pixels of `photo`. A quad that has
 * collapsed to a line has none.
 *
 * That depends on the lens. Usually only one focal length makes the corners square, but for a page
 * tilted straight back every one does. So we take the likeliest, weighing square corners, the
 * lenses that phones have and the papers that people use.
 */
export function pageAspect(quad, photo) {
  const map = perspectiveOnto(quad);
  let best = { cost: Infinity };
  for (let zoom = FOCAL_RANGE[0]; zoom <= FOCAL_RANGE[1]; zoom += FOCAL_STEP) {
    const { aspect, skew } = shapeBehind(map, photo, USUAL_FOCAL_LENGTH * Math.exp(zoom));
    const surprise = ((skew / SKEW_SPREAD) ** 2 + (zoom / FOCAL_SPREAD) ** 2) / 2;
    const cost = surprise - Math.log(paperOdds(aspect));
    if (cost < best.cost) best = { cost, aspect };
  }
  return best.aspect;
}
