import { createNoise } from './dice.js';

/** How deep in a cast shadow each pixel is, from 0 to 1: a wavering edge or a phone's corner. */
function createShadow(dice, noise, softness) {
  const angle = dice.between(0, 2 * Math.PI);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const [offset, waver] = [dice.around(0.12), dice.pick([0.005, 0.06])];
  const end = dice.pick([-1, dice.around(0.15)]);
  return (x, y) => {
    const inside = Math.min(x * cos + y * sin - offset, y * cos - x * sin - end);
    const depth = 0.5 + (inside + waver * noise(x * 5 + 9, y * 5 + 9)) / softness;
    return Math.min(1, Math.max(0, depth));
  };
}

/** Lights an RGB picture in place as a room and a sensor would: unevenly, tinted and with grain. */
export function expose(data, { width, height }, dice, { brightness, shadow, glare }) {
  const noise = createNoise(dice);
  const shadowAt = shadow ? createShadow(dice, noise, shadow.softness) : () => 0;
  const [slopeX, slopeY, vignette] = [dice.around(0.3), dice.around(0.3), dice.between(0, 0.5)];
  const cast = dice.pick([0.02, 0.1]);
  const tint = dice.colour(1 - cast, 1 + cast / 2);
  const shadowTint = dice.around(0.12);
  const loss = [1 - shadowTint, 1, 1 + shadowTint].map((share) => share * (shadow?.depth ?? 0));
  const grain = dice.between(1, 5);
  const [glareX, glareY] = [dice.around(0.4), dice.around(0.4)];
  const side = Math.max(width, height);

  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const x = (column - width / 2) / side;
      const y = (row - height / 2) / side;
      const falloff = slopeX * x + slopeY * y - vignette * (x * x + y * y);
      const light = brightness * (1 + falloff + 0.025 * noise(x * 6, y * 6));
      const shaded = shadowAt(x, y);
      const sheen = glare / (1 + 40 * ((x - glareX) ** 2 + (y - glareY) ** 2));
      const speck = dice.around(grain);
      for (let channel = 0; channel < 3; channel++, at++) {
        const level = data[at] * light * tint[channel] * (1 - shaded * loss[channel]);
        data[at] = Math.min(255, Math.max(0, level + sheen * (1.2 - level / 255) + speck));
      }
    }
  }
}
