import { SURFACE_NAMES } from './surfaces.js';

export const LETTER = { width: 8.5, height: 11 };
const A4 = { width: 8.27, height: 11.69 };
const OTHER_PAPERS = [
  { width: 8.5, height: 14 },
  { width: 11, height: 8.5 },
  { width: 5.5, height: 8.5 },
  { width: 7, height: 7.5 },
];
const LAYOUTS = ['letter', 'letter', 'form', 'boxed', 'article', 'note', 'banner', 'ruled'];

/** An everyday shot of a page. Each kind changes a few of these choices. */
export const everyday = (dice) => ({
  paper: dice.pick([LETTER, LETTER, A4, A4, dice.pick(OTHER_PAPERS)]),
  colour: dice.grey(dice.between(226, 242), dice.chance(0.85) ? dice.between(-9, 2) : 16),
  layout: dice.pick(LAYOUTS),
  setting: 'loose',
  corner: null,
  wear: null,
  tear: 0,
  curl: dice.pick([0, 0.03, 0.08]),
  surface: dice.pick(SURFACE_NAMES),
  propsBeside: dice.pick([0, 0, 1, 3]),
  propsOnTop: 0,
  neighbour: dice.chance(0.12),
  deskEdges: dice.pick([0, 0, 1, 2]),
  held: false,
  lens: dice.between(0.68, dice.pick([0.9, 0.9, 1.4])),
  tilt: dice.between(0, 28),
  heading: dice.around(dice.pick([20, 120])),
  turn: dice.around(dice.pick([4, 15])),
  fill: dice.between(0.55, 0.97),
  offCentre: 0.12,
  brightness: dice.between(0.65, 1.03),
  shadow: dice.chance(0.35) && {
    depth: dice.between(0.1, 0.4),
    softness: dice.between(0.02, 0.15),
  },
  glare: dice.pick([0, 0, dice.between(20, 90)]),
  isSharpened: dice.chance(0.25),
  blur: dice.between(0.3, 0.6),
});

export const PAGE_KINDS = {
  everyday: () => ({}),
  whiteOnWhite: () => ({ surface: 'white' }),
  woodGrain: () => ({ surface: 'wood' }),
  turned: (dice) => ({ turn: dice.pick([-1, 1]) * dice.between(30, 55) }),
  steep: (dice) => ({ tilt: dice.between(40, 58), heading: dice.around(25) }),
  receipt: (dice) => ({
    paper: { width: dice.between(2.3, 3.2), height: dice.between(4, 11) },
    layout: 'letter',
    fill: dice.between(0.3, 0.9),
    curl: dice.between(0, 0.15),
    tear: dice.between(0, 0.06),
    wear: dice.pick([null, 'folds', 'crumples']),
  }),
  card: (dice) => ({
    paper: { width: dice.between(5, 8), height: dice.between(3, 5) },
    colour: dice.colour(140, 240),
    layout: dice.pick(['article', 'banner', 'form']),
    surface: dice.pick(['white', 'plain', 'wood']),
  }),
  walletCard: (dice) => ({
    paper: { width: 3.37, height: 2.125 },
    colour: dice.colour(185, 240),
    layout: 'member',
    fill: dice.between(0.35, 0.9),
    curl: 0,
  }),
  letterhead: () => ({ layout: 'letterhead' }),
  ledger: (dice) => ({ layout: 'ledger', surface: dice.pick(['white', 'stone', 'wood']) }),
  darkCover: (dice) => ({
    colour: dice.colour(25, 150),
    layout: dice.pick(['article', 'banner']),
    surface: dice.pick(['white', 'stone', 'wood']),
    neighbour: false,
    propsBeside: 0,
  }),
  closeUp: (dice) => ({
    frame: { width: dice.pick([360, 480]), height: 640 },
    fill: dice.between(0.9, 1.04),
    offCentre: 0.03,
    tilt: dice.between(0, 15),
    turn: dice.around(3),
  }),
  foldedCorner: () => ({ corner: 'folded', layout: 'letter' }),
  tornCorner: () => ({ corner: 'torn', layout: 'form' }),
  bent: (dice) => ({ curl: dice.between(0.15, 0.35) }),
  creased: (dice) => ({
    wear: dice.pick(['folds', 'folds', 'crumples']),
    curl: dice.between(0.05, 0.25),
  }),
  held: () => ({ held: true, curl: 0.15 }),
  boxedForm: () => ({ layout: 'boxed', surface: 'white' }),
  hardShadow: (dice) => ({ shadow: { depth: dice.between(0.35, 0.6), softness: 0.01 } }),
  outOfFrame: (dice) => ({ fill: dice.between(1.02, 1.15), turn: dice.around(14) }),
  overfull: (dice) => ({
    frame: { width: 480, height: 640 },
    paper: LETTER,
    layout: dice.pick(['boxed', 'form', 'article', 'letter']),
    fill: dice.between(1.05, 1.2),
    offCentre: 0.02,
    tilt: dice.between(0, 6),
    turn: dice.around(2),
  }),
  onFolder: (dice) => ({ setting: 'folder', fill: dice.between(0.5, 0.85) }),
  pile: (dice) => ({
    setting: 'pile',
    surface: dice.pick(['white', 'wood', 'plain']),
    fill: dice.between(0.45, 0.85),
    propsBeside: 4,
    propsOnTop: dice.whole(0, 3),
  }),
  bound: (dice) => ({
    setting: dice.pick(['spiral', 'book']),
    layout: dice.pick(['ruled', 'letter']),
    curl: 0.1,
  }),
};

export const EMPTY_KINDS = {
  bareDesk: () => ({ setting: null, neighbour: false, propsBeside: 0 }),
  clutter: (dice) => ({ setting: null, neighbour: false, propsBeside: dice.whole(2, 6) }),
};
