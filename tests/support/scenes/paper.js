import { centred, oval, rectangle, subdivided } from './pen.js';
import { printOn } from './print.js';

const BLACK = [0, 0, 0];

const dimmed = (colour, share) => colour.map((level) => level * share);

/** How paper that was rolled or folded moves each of its points, by up to `curl` inches. */
export function createBend(dice, { width, height, curl }) {
  const [bowAcross, bowDown, crease, flare] = [1, 1, 1, 0.6].map((by) => dice.around(curl * by));
  const fold = dice.around(0.35);
  return ([x, y]) => {
    const [u, v] = [(2 * x) / width, (2 * y) / height];
    const sideways = (bowAcross * v * v + crease * Math.abs(v - fold)) / 2 + flare * u * v ** 4;
    return [x + sideways, y + bowDown * u * u];
  };
}

/** A sheet's outline with one corner cut off, and the flap that folding it over would make. */
function withoutCorner(outline, dice, { width }) {
  const index = dice.whole(0, 3);
  const [x, y] = outline[index];
  const [across, down] = [x, y].map((side) => Math.sign(side) * width * dice.between(0.08, 0.2));
  const cut = [
    [x, y - down],
    [x - across, y],
  ];
  if (index % 2 === 1) cut.reverse();
  return { outline: outline.toSpliced(index, 1, ...cut), flap: [...cut, [x - across, y - down]] };
}

/** Folds and crumples catch the light unevenly, which draws edges right across the paper. */
const WEAR = {
  folds(pen, dice, { width, height }) {
    const panels = dice.whole(2, 3);
    for (let panel = 0; panel < panels; panel++) {
      const top = height * (panel / panels - 0.5);
      const strip = (tall) => subdivided(rectangle(-width / 2, top, width, tall));
      pen.fill(strip(height / panels), BLACK, dice.between(0, 0.16));
      if (panel > 0) pen.fill(strip(0.03), BLACK, dice.between(0, 0.25));
    }
    const half = subdivided(rectangle(0, -height / 2, width / 2, height));
    if (dice.chance(0.4)) pen.fill(half, BLACK, dice.between(0.02, 0.1));
  },
  crumples(pen, dice, { width, height }) {
    for (let facet = 0; facet < 14; facet++) {
      const middle = dice.around(height * 0.35);
      const point = () => [dice.around(width / 2), middle + dice.around(height * 0.15)];
      pen.fill([point(), point(), point()], BLACK, dice.between(0.02, 0.1));
    }
  },
};

/** Roughens the top and bottom of an outline, as tearing it off a roll does. */
const ragged = (edge, dice, { height, tear }) =>
  edge.map(([x, y]) => [x, Math.abs(y) === height / 2 ? y + dice.around(tear) : y]);

export function drawSheet(pen, dice, page) {
  const whole = centred(page.width, page.height);
  const { outline, flap } = page.corner ? withoutCorner(whole, dice, page) : { outline: whole };
  const edge = ragged(subdivided(outline), dice, page);
  pen.shadow(edge, [dice.around(0.09), dice.around(0.09)], dice.between(0.1, 0.5));
  pen.stroke([[...edge, edge[0]]], BLACK, 0.04, dice.between(0.03, 0.2));
  pen.fill(edge, page.colour);
  const shrunk = pen.through((point) => point.map((value) => value * 0.88));
  printOn(flap ? shrunk : pen, dice, page);
  WEAR[page.wear]?.(pen, dice, page);
  if (page.corner === 'folded') {
    pen.shadow(flap, [0.05, 0.05], 0.5);
    pen.fill(flap, dimmed(page.colour, dice.between(0.88, 1.02)));
  }
}

function facingPage(pen, dice, page, side, gap) {
  const colour = dimmed(page.colour, dice.between(0.82, 1));
  const lift = dice.around(0.2);
  const facing = pen
    .at({ x: side * (page.width + gap) })
    .through(([x, y]) => [x, y + lift * (side * x + page.width / 2)]);
  drawSheet(facing, dice, { ...page, colour });
}

/** The ways a page can lie. Each draws what is under it, the page, and what is over it. */
export const SETTINGS = {
  loose: drawSheet,

  folder(pen, dice, page) {
    const [wider, taller] = [dice.between(0.8, 5), dice.between(0.8, 4)];
    const under = pen.at({ x: dice.around(wider / 3), angle: dice.around(dice.pick([1, 8])) });
    const outline = centred(page.width + wider, page.height + taller);
    under.shadow(outline, [0.1, 0.1], 0.4);
    under.fill(outline, dice.pick([dice.grey(25), dice.colour(15, 150), [205, 170, 115]]));
    drawSheet(pen, dice, page);
    const clip = rectangle(-1.6, -page.height / 2 - 0.5, 3.2, 0.9);
    if (dice.chance(0.3)) pen.fill(clip, dice.grey(140));
  },

  pile(pen, dice, page) {
    for (let count = dice.whole(1, 3); count > 0; count--) {
      const under = pen.at({ x: dice.around(0.7), y: dice.around(0.7), angle: dice.around(10) });
      const colour = dimmed(page.colour, dice.between(0.96, 1.01));
      drawSheet(under, dice, { ...page, colour, layout: 'note' });
    }
    drawSheet(pen, dice, page);
  },

  spiral(pen, dice, page) {
    const side = dice.pick([-1, 1]);
    const cover = centred(page.width + dice.between(0.4, 1.4), page.height + dice.between(0.3, 1));
    pen.fill(cover, dice.grey(dice.between(20, 170), dice.around(12)));
    if (dice.chance(0.7)) facingPage(pen, dice, page, side, dice.between(0.02, 0.2));
    drawSheet(pen, dice, page);
    const [spine, pitch] = [(side * page.width) / 2, dice.between(0.25, 0.42)];
    const [wire, gauge] = [dice.grey(dice.between(15, 90)), dice.between(0.04, 0.12)];
    for (let y = 0.3 - page.height / 2; y < page.height / 2 - 0.2; y += pitch) {
      pen.fill(oval(spine - side * 0.22, y, 0.08), dice.grey(40));
      pen.stroke([oval(spine + side * 0.05, y, 0.28, 0.07).slice(12)], wire, gauge);
    }
  },

  book(pen, dice, page) {
    const side = dice.pick([-1, 1]);
    const block = pen.at({ x: -side * dice.between(0.05, 0.3), y: dice.around(0.06) });
    block.fill(subdivided(centred(page.width, page.height)), dimmed(page.colour, 0.8));
    facingPage(pen, dice, page, side, 0);
    drawSheet(pen, dice, page);
    const depth = dice.between(0.02, 0.07);
    const gutter = pen.at({ x: (side * page.width) / 2 });
    for (const width of [0.04, 0.06, 0.1, 0.2, 0.3, 0.45]) {
      gutter.fill(subdivided(centred(width, page.height)), BLACK, depth);
    }
  },
};
