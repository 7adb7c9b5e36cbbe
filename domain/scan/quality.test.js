import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createScene, pixelsOf } from '../../tests/support/scenes/index.js';
import { PHOTO_SIDE } from './findPage.js';
import { WHOLE_PHOTO, between } from './geometry.js';
import { aimingHint, findFlaw } from './quality.js';

const letter = (choices) =>
  createScene('closeUp', 'quality', { layout: 'letter', glare: 0, isSharpened: false, ...choices });

const plain = (tone) => ({
  data: new Uint8Array(120 * 160 * 4).fill(tone),
  width: 120,
  height: 160,
  channels: 4,
});
const spanning = (share) => WHOLE_PHOTO.map((corner) => between({ x: 0.5, y: 0.5 }, corner, share));

test.each([
  [{}, null],
  [{ brightness: 0.5 }, null],
  [{ brightness: 0.2 }, 'dark'],
  [{ blur: 1.6 }, 'blurred'],
  [{ blur: 7 }, 'blurred'],
])('a letter shot with %o has the flaw %s', async (choices, flaw) => {
  const { jpeg, corners } = await letter(choices);
  expect(findFlaw(await pixelsOf(jpeg, PHOTO_SIDE), corners)).toBe(flaw);
});

test('a shake in one direction counts as blur', async () => {
  const { jpeg, corners } = await letter();
  const kernel = [0, 1, 0].flatMap((weight) => Array(7).fill(weight));
  const shaken = await sharp(jpeg).convolve({ width: 7, height: 3, kernel }).png().toBuffer();
  expect(findFlaw(await pixelsOf(shaken, PHOTO_SIDE), corners)).toBe('blurred');
});

test('blank paper is not called blurred', () => {
  expect(findFlaw(plain(220), null)).toBeNull();
});

test.each([
  ['dark', 30, null],
  ['searching', 200, null],
  ['tooFar', 200, spanning(0.3)],
  ['found', 200, spanning(0.8)],
  ['tooClose', 200, spanning(1.05)],
])('the hint is %s', (hint, tone, corners) => {
  expect(aimingHint(plain(tone), corners)).toBe(hint);
});
