import { createHash } from 'node:crypto';

/** Random choices that are the same on every run with the same seed. */
export function createDice(seed) {
  let state = createHash('sha256').update(String(seed)).digest().readUInt32LE() || 1;
  const next = () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
  const between = (low, high) => low + (high - low) * next();
  return {
    between,
    around: (spread) => between(-spread, spread),
    whole: (low, high) => Math.floor(between(low, high + 1)),
    chance: (probability) => next() < probability,
    pick: (choices) => choices[Math.floor(next() * choices.length)],
    colour: (low, high) => [between(low, high), between(low, high), between(low, high)],
    /** A nearly neutral colour; positive warmth is yellower, negative bluer. */
    grey: (level, warmth = 0) => [level + warmth / 2, level + between(-1.5, 1.5), level - warmth],
  };
}

/** Smooth noise over the plane, from -1 to 1, with features about one unit across. */
export function createNoise(dice) {
  const grid = Float32Array.from({ length: 128 * 128 }, () => dice.around(1));
  const at = (column, row) => grid[((row & 127) << 7) | (column & 127)];
  const ease = (t) => t * t * (3 - 2 * t);
  return (x, y) => {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const across = ease(x - column);
    const upper = at(column, row) * (1 - across) + at(column + 1, row) * across;
    const lower = at(column, row + 1) * (1 - across) + at(column + 1, row + 1) * across;
    return upper + (lower - upper) * ease(y - row);
  };
}
