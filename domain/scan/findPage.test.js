import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  EMPTY_KINDS,
  LETTER,
  createScene,
  overlapInView,
  pixelsOf,
} from '../../tests/support/scenes/index.js';
import { PHOTO_SIDE, PREVIEW_SIDE, findPage, glimpsePage } from './findPage.js';
import { distance, isConvex } from './geometry.js';

async function scan(kind, seed, choices) {
  const { jpeg, corners: truth } = await createScene(kind, `test ${seed}`, {
    neighbour: false,
    ...choices,
  });
  const page = findPage(await pixelsOf(jpeg, PHOTO_SIDE));
  return { ...page, jpeg, truth, overlap: overlapInView(page.corners, truth) };
}

const scanMany = (kind, count, choices) =>
  Promise.all(Array.from({ length: count }, (_, seed) => scan(kind, seed, choices)));

const worstCorner = ({ corners, truth }) =>
  Math.max(...corners.map((corner, index) => distance(corner, truth[index])));

describe('the page is found', () => {
  test.each([
    ['whiteOnWhite', 0.975],
    ['woodGrain', 0.975],
    ['turned', 0.975],
    ['steep', 0.975],
    ['tornCorner', 0.975],
    ['hardShadow', 0.975],
    ['onFolder', 0.975],
    ['closeUp', 0.975],
    ['walletCard', 0.975],
    ['ledger', 0.975],
    ['receipt', 0.95],
    ['bent', 0.95],
    ['creased', 0.95],
    ['held', 0.95],
    ['outOfFrame', 0.95],
    ['bound', 0.9],
    ['pile', 0.8],
  ])('%s, to a mean overlap of %d', async (kind, least) => {
    const scans = await scanMany(kind, 3);
    expect(scans.reduce((sum, { overlap }) => sum + overlap, 0) / 3).toBeGreaterThan(least);
  });

  test('in a preview frame, with its corners in the same order', async () => {
    for (const { jpeg, truth } of await scanMany('woodGrain', 2)) {
      const { corners, confident } = glimpsePage(await pixelsOf(jpeg, PREVIEW_SIDE));
      expect(confident).toBe(true);
      expect(worstCorner({ corners, truth })).toBeLessThan(0.02);
    }
  });
});

test("a form with a heavy border on a white desk gets the paper's outline", async () => {
  for (const { overlap } of await scanMany('boxedForm', 4)) expect(overlap).toBeGreaterThan(0.96);
});

test('a form that fills the view is never cropped to its printed box unasked', async () => {
  const scans = await scanMany('overfull', 5, { layout: 'boxed' });
  expect(scans.filter(({ confident, overlap }) => confident && overlap < 0.95)).toHaveLength(0);
});

test("a band of colour along the paper's edge stays in the page", async () => {
  for (const { overlap } of await scanMany('letterhead', 5)) expect(overlap).toBeGreaterThan(0.98);
});

test('a block of small print, on paper whose edges are out of sight, is not cropped to unasked', () => {
  const isInk = (x, y) =>
    x > 120 && x < 360 && y > 160 && y < 480 && y % 4 < 2 && (7 * x + 13 * y) % 5 < 4;
  const data = Uint8Array.from({ length: 480 * 640 * 4 }, (_, at) =>
    isInk((at >> 2) % 480, Math.floor(at / 4 / 480)) ? 150 : 225,
  );
  expect(findPage({ data, width: 480, height: 640, channels: 4 }).confident).toBe(false);
});

test('a folded corner is where the two edges would meet', async () => {
  for (const page of await scanMany('foldedCorner', 4, { curl: 0 })) {
    expect(worstCorner(page)).toBeLessThan(0.01);
  }
});

test.each([-47, 47])('a portrait page turned %d degrees comes out upright', async (turn) => {
  const page = await scan('woodGrain', 0, { paper: LETTER, turn, tilt: 0 });
  expect(worstCorner(page)).toBeLessThan(0.01);
});

test('at most one in twenty scenes with no page gets a confident outline', async () => {
  const scans = await Promise.all(Object.keys(EMPTY_KINDS).map((kind) => scanMany(kind, 10)));
  expect(scans.flat().filter(({ confident }) => confident).length).toBeLessThanOrEqual(1);
});

test('any pixels of any size give no page, or corners that the server accepts', () => {
  const side = fc.integer({ min: 1, max: 90 });
  const tones = fc.uint8Array({ minLength: 1, maxLength: 40 });
  fc.assert(
    fc.property(side, side, tones, (width, height, pattern) => {
      const data = Uint8Array.from(
        { length: width * height * 4 },
        (_, at) => pattern[(at >> 5) % pattern.length],
      );
      const { corners } = findPage({ data, width, height, channels: 4 });
      if (!corners) return;
      expect(isConvex(corners)).toBe(true);
      expect(corners.flatMap(Object.values).every((value) => Math.abs(value - 0.5) <= 1)).toBe(
        true,
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});
