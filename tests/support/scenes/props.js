import { centred, oval, rectangle } from './pen.js';

const dark = (dice) => dice.grey(dice.between(12, 60), dice.around(8));

function solid(pen, outline, colour) {
  pen.shadow(outline, [0.2, 0.25], 0.4);
  pen.fill(outline, colour);
}

/** Things that lie about on a desk, each drawn around the pen's origin. */
export const PROPS = {
  marker(pen, dice) {
    const girth = dice.between(0.3, 0.9);
    solid(pen, centred(5.4, girth), dice.colour(20, 240));
    pen.fill(rectangle(1.4, -girth / 2, 1.4, girth), dark(dice));
  },
  cable(pen, dice) {
    const [sway, phase] = [dice.between(0.5, 2), dice.between(0, 6)];
    const course = Array.from({ length: 60 }, (_, step) => [
      step / 2 - 15,
      sway * Math.sin(step / 7 + phase),
    ]);
    pen.stroke([course], dark(dice), dice.between(0.1, 0.25));
  },
  mug(pen, dice) {
    solid(pen, oval(0, 0, 1.8), dice.grey(dice.between(150, 240)));
    pen.fill(oval(0, 0, 1.5), [70, 45, 25]);
  },
  phone: (pen, dice) => solid(pen, centred(2.9, 6), dark(dice)),
  keyboard(pen, dice) {
    solid(pen, centred(11.4, 4.2), dice.grey(dice.pick([30, 120, 190])));
    const keys = dice.grey(dice.pick([15, 55, 230]));
    for (let key = 0; key < 70; key++) {
      pen.fill(
        rectangle((key % 14) * 0.8 - 5.5, Math.floor(key / 14) * 0.8 - 1.9, 0.66, 0.66),
        keys,
      );
    }
  },
  mat: (pen, dice) =>
    solid(pen, centred(dice.between(5, 9), dice.between(7, 11)), dice.colour(15, 130)),
};

/** A thumb that reaches over the pen's origin from the left. */
export function thumb(pen, dice) {
  const tone = dice.between(0.45, 1);
  const skin = [228 * tone, 172 * tone, 145 * tone];
  solid(pen, oval(-2.6, 0.9, 2, 1.6), skin);
  solid(pen, oval(-0.4, 0, 1.3, 0.45), skin);
}

/** Where the desk ends: everything below the pen's origin is floor. */
export function deskEdge(pen, dice) {
  pen.fill(rectangle(-25, 0, 50, 12), dice.grey(dice.between(15, 210), dice.between(0, 30)));
  pen.fill(rectangle(-25, 0, 50, dice.between(0.1, 0.9)), [0, 0, 0], dice.between(0.2, 0.7));
}
