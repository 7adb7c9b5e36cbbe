import { createNoise } from './dice.js';

const nearWhole = (value, within) => Math.abs(value - Math.round(value)) < within;

// Each gives a colour, and how much lighter or darker it is at a point of the desk.
const SURFACES = {
  plain: (dice, noise) => ({
    colour: dice.chance(0.5)
      ? dice.colour(60, 190)
      : dice.grey(dice.between(25, 190), dice.around(15)),
    shade: (x, y) => 0.04 * noise(x / 3, y / 3) + 0.02 * noise(x * 12, y * 12),
  }),

  white: (dice, noise) => ({
    colour: dice.grey(dice.between(212, 242), dice.between(0, 12)),
    shade: (x, y) => 0.012 * noise(x / 2, y / 2) + 0.008 * noise(x * 9, y * 9),
  }),

  wood(dice, noise) {
    const level = dice.between(80, 230);
    const tint = dice.between(0.2, 1.2);
    const grain = dice.between(0.06, 0.3);
    const plank = dice.chance(0.5) ? dice.between(2.5, 7) : 500;
    return {
      colour: [level, level * (1 - 0.25 * tint), level * (1 - 0.5 * tint)],
      shade(x, y) {
        const across = y / plank + 0.3;
        if (nearWhole(across, 0.04 / plank)) return -0.55;
        const board = Math.floor(across) * 17;
        const wave = y + 0.4 * noise(x / 5 + board, y / 2);
        const fibres = noise(x / 9 + board, wave * 3) + 0.7 * noise(x / 2, wave * 14);
        return 0.7 * grain * fibres + 0.1 * noise(board, 0);
      },
    };
  },

  stone(dice, noise) {
    const veins = dice.between(0.1, 0.5);
    return {
      colour: dice.grey(dice.between(140, 228), dice.between(0, 30)),
      shade(x, y) {
        const swirl = noise(x / 6, y / 2.5) + 0.3 * noise(x, y) + 0.1 * noise(x * 4, y * 4);
        return 0.08 * swirl - veins * Math.exp(-Math.abs(swirl) * 14);
      },
    };
  },

  carpet(dice, noise) {
    const [tufts, depth] = [dice.between(3, 14), dice.between(0.1, 0.5)];
    return {
      colour: dice.grey(dice.between(60, 180), dice.between(-15, 35)),
      shade: (x, y) => depth * (noise(x * tufts, y * tufts) + 0.5 * noise(x, y / 2)),
    };
  },

  tiles(dice, noise) {
    const [size, grout] = [dice.between(4, 13), dice.pick([-0.5, -0.25, 0.25])];
    const [left, top] = [dice.between(0, 1), dice.between(0, 1)];
    return {
      colour: dice.grey(dice.between(100, 220), dice.between(0, 35)),
      shade(x, y) {
        const [column, row] = [x / size + left, y / size + top];
        if (nearWhole(column, 0.08 / size) || nearWhole(row, 0.08 / size)) return grout;
        return 0.05 * noise(Math.floor(column), Math.floor(row)) + 0.04 * noise(x * 2, y * 2);
      },
    };
  },

  cloth(dice, noise) {
    const [pitch, depth] = [dice.between(0.5, 3), dice.between(0.1, 0.3)];
    const crosswise = dice.pick([0, 1]);
    const stripe = (value) => Math.floor(value / pitch) & 1;
    return {
      colour: dice.colour(130, 225),
      shade: (x, y) =>
        0.05 * noise(x * 15, y * 15) -
        depth * (stripe(x + 0.1 * noise(x / 3, y / 3)) + crosswise * stripe(y)),
    };
  },
};

export const SURFACE_NAMES = Object.keys(SURFACES);

/** The bare desk as the camera sees it, in RGB. */
export function paintSurface(name, camera, dice) {
  const { colour, shade } = SURFACES[name](dice, createNoise(dice));
  const angle = dice.pick([0, Math.PI / 2]) + dice.around(dice.pick([0.1, 0.8]));
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const data = new Uint8ClampedArray(camera.width * camera.height * 3);
  for (let row = 0, at = 0; row < camera.height; row++) {
    for (let column = 0; column < camera.width; column++) {
      const [x, y] = camera.toDesk(column, row);
      const light = 1 + shade(x * cos - y * sin, x * sin + y * cos);
      for (const level of colour) data[at++] = level * light;
    }
  }
  return data;
}
