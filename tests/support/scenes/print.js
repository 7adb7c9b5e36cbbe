import { oval, rectangle, subdivided } from './pen.js';

// Letters as strokes through a grid, two digits a point, so that scenes need no font.
const LETTERS = [
  '0602122326',
  '031223251605 0503',
  '0006 03122326',
  '1016',
  '111526 0222',
  '04242312030516 1626',
  '0208 031223251605',
  '0206 031222',
  '02122326160514 1424',
  '221203251606',
].map((letter) =>
  letter.split(' ').map((stroke) => stroke.match(/../g).map((point) => [...point].map(Number))),
);

const closed = (outline) => [...subdivided(outline), outline[0]];

function text(pen, dice, { x, y, width, height }, ink, size = dice.between(0.13, 0.2)) {
  const unit = size / 8;
  const leading = size * dice.between(1.25, 2);
  const strokes = [];
  for (let top = y; top + size <= y + height; top += leading) {
    const endsParagraph = dice.chance(0.18);
    const end = x + width * (endsParagraph ? dice.between(0.2, 0.8) : dice.between(0.95, 1));
    for (let left = x; left + 3 * unit < end; left += 4.4 * unit) {
      if (dice.chance(0.16)) continue;
      for (const stroke of dice.pick(LETTERS)) {
        strokes.push(stroke.map(([u, v]) => [left + u * unit * 1.4, top + v * unit]));
      }
    }
    if (endsParagraph) top += leading;
  }
  pen.stroke(strokes, ink, size * dice.between(0.08, 0.12));
}

function table(pen, dice, { x, y, width, height }, ink, border) {
  const [rows, columns] = [Math.ceil(height / dice.between(0.35, 0.8)), dice.whole(2, 5)];
  const [tall, wide] = [height / rows, width / columns];
  pen.fill(subdivided(rectangle(x, y, width, tall)), ink, dice.pick([0, 0.25, 0.9]));
  const cells = Array.from({ length: rows * columns }, (_, cell) => [
    x + (cell % columns) * wide,
    y + Math.floor(cell / columns) * tall,
  ]);
  const rules = cells.map((cell) => rectangle(...cell, wide, tall).slice(1));
  pen.stroke(rules, ink, 0.012);
  for (const [left, top] of cells.filter(() => dice.chance(0.6))) {
    text(pen, dice, { x: left + 0.1, y: top + 0.1, width: wide * 0.6, height: 0.15 }, ink, 0.14);
  }
  pen.stroke([closed(rectangle(x, y, width, height))], ink, border);
}

function picture(pen, dice, { x, y, width, height }) {
  pen.fill(subdivided(rectangle(x, y, width, height)), dice.colour(20, 170));
  for (let blot = 0; blot < 9; blot++) {
    const [u, v] = [dice.between(0.2, 0.8), dice.between(0.2, 0.8)];
    const [across, down] = [width, height].map((side) => side * dice.between(0.04, 0.2));
    pen.fill(oval(x + u * width, y + v * height, across, down), dice.colour(10, 240), 0.7);
  }
}

/** The part of an area between two shares of its height, and of its width. */
const part = ({ x, y, width, height }, [top, bottom], [left, right] = [0, 1]) => ({
  x: x + width * left,
  y: y + height * top,
  width: width * (right - left),
  height: height * (bottom - top),
});

function band(pen, dice, { x, y, width, height }, colour) {
  pen.fill(subdivided(rectangle(x, y, width, height)), colour);
  const title = part({ x, y, width, height }, [0.25, 0.8], [0.05, dice.between(0.4, 0.8)]);
  text(pen, dice, title, [235, 235, 235], Math.min(width, height) * 0.45);
}

const LAYOUTS = {
  letter(pen, dice, { area, ink }) {
    text(pen, dice, { ...part(area, [0, 1], [0, 0.55]), height: 0.4 }, ink, 0.36);
    text(pen, dice, part(area, [0.12, dice.between(0.6, 1)]), ink);
  },
  note(pen, dice, { area, ink }) {
    text(pen, dice, part(area, [0.05, dice.between(0.2, 0.5)], [0, 0.8]), ink, 0.25);
  },
  form(pen, dice, { area, ink }) {
    text(pen, dice, part(area, [0, 0.18]), ink);
    table(pen, dice, part(area, [0.2, 0.6]), ink, 0.02);
    table(pen, dice, part(area, [0.68, dice.between(0.8, 1)]), ink, 0.02);
  },
  boxed(pen, dice, { area, ink }) {
    text(pen, dice, part(area, [0, 0.05], [0, 0.6]), ink, 0.28);
    table(pen, dice, part(area, [0.08, dice.between(0.75, 1)]), ink, dice.between(0.05, 0.2));
  },
  article(pen, dice, { area, ink }) {
    const split = dice.between(0.25, 0.65);
    picture(pen, dice, part(area, [0, split], [dice.pick([0, 0.35]), 1]));
    text(pen, dice, part(area, [split + 0.03, 1], [0, 0.47]), ink, 0.13);
    text(pen, dice, part(area, [split + 0.03, 1], [0.53, 1]), ink, 0.13);
  },
  /** A band of colour runs off both sides of the paper. */
  banner(pen, dice, { area, ink, sheet }) {
    const top = dice.pick([0, dice.between(0.05, 0.15)]);
    const { x, y, width, height } = part(sheet, [top, top + dice.between(0.06, 0.15)]);
    pen.fill(subdivided(rectangle(x, y, width, height)), dice.colour(20, 200));
    const title = { x: area.x, y: y + height / 4, width: width / 2, height: height / 2 };
    text(pen, dice, title, [235, 235, 235], height * 0.45);
    text(pen, dice, part(area, [0.32, 1]), ink);
  },
  /** Narrow bands of colour lie along the paper's very edges. */
  letterhead(pen, dice, { area, ink, sheet }) {
    const [depth, colour] = [dice.between(0.035, 0.11), dice.colour(10, 190)];
    const [head, foot] = [part(sheet, [0, depth]), part(sheet, [1 - depth, 1])];
    const strips = dice.pick([[head], [foot], [head, foot], [part(sheet, [0, 1], [0, depth])]]);
    text(pen, dice, part(area, [0.1, 0.9], [0.08, 1]), ink);
    for (const strip of strips) band(pen, dice, strip, colour);
  },
  member(pen, dice, { area, ink, sheet }) {
    band(pen, dice, part(sheet, [0, dice.between(0.12, 0.26)]), dice.colour(10, 210));
    picture(pen, dice, part(area, [0.28, 0.9], [0, 0.27]));
    text(pen, dice, part(area, [0.28, 1], [0.33, 1]), ink);
  },
  /** A dense table leaves hardly any margin. */
  ledger(pen, dice, { ink, sheet }) {
    const margin = dice.between(0.025, 0.06);
    const area = part(sheet, [1.5 * margin, dice.between(0.8, 1 - margin)], [margin, 1 - margin]);
    table(pen, dice, area, ink, 0.025);
    text(pen, dice, area, ink);
  },
  ruled(pen, dice, { area, sheet }) {
    const rules = [];
    for (let y = area.y; y < area.y + area.height; y += 0.3) {
      rules.push(subdivided(rectangle(sheet.x, y, sheet.width, 0), 8));
    }
    pen.stroke(rules, [90, 110, 160], 0.01);
    text(pen, dice, part(area, [0.03, dice.between(0.4, 1)]), [40, 50, 120], 0.22);
  },
};

/** Prints one of the layouts on a sheet that is centred under the pen. */
export function printOn(pen, dice, { width, height, layout, colour }) {
  const sheet = { x: -width / 2, y: -height / 2, width, height };
  const margin = Math.min(width, height) * dice.between(0.04, 0.13);
  const inset = (side) => [margin / side, 1 - margin / side];
  const area = part(sheet, inset(height), inset(width));
  const ink = dice.grey(colour[1] < 120 ? 225 : dice.between(15, 70));
  LAYOUTS[layout](pen, dice, { sheet, area, ink });
}
