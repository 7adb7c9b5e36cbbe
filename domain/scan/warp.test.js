import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCamera } from '../../tests/support/scenes/camera.js';
import { LETTER, createScene, pixelsOf } from '../../tests/support/scenes/index.js';
import { centred } from '../../tests/support/scenes/pen.js';
import { PHOTO_SIDE, findPage } from './findPage.js';
import { WHOLE_PHOTO } from './geometry.js';
import { scanThumbnail } from './thumbnail.js';
import { pageSize, warpPage } from './warp.js';

const FRAME = { width: 600, height: 800 };

function shoot(paper, pose) {
  const outline = centred(paper.width, paper.height);
  const camera = createCamera(
    { ...FRAME, lens: 0.77, heading: 0, turn: 0, aim: [0, 0], fill: 0.9, ...pose },
    outline,
  );
  const corners = outline
    .map(camera.toPhoto)
    .map(([x, y]) => ({ x: x / FRAME.width, y: y / FRAME.height }));
  return { camera, corners };
}

function greyPhoto(toneAt, { width, height } = FRAME) {
  const data = Uint8Array.from({ length: width * height }, (_, at) =>
    toneAt((at % width) + 0.5, Math.floor(at / width) + 0.5),
  );
  return { data, width, height, channels: 1 };
}

const misshape = (size, paper) =>
  Math.abs(size.width / size.height / (paper.width / paper.height) - 1);

test('a Letter page shot at 45 degrees is found, and comes out within 3% of 8.5 by 11', async () => {
  const { jpeg } = await createScene('woodGrain', 'tilted', {
    paper: LETTER,
    tilt: 45,
    heading: 0,
    turn: 0,
    lens: 0.72,
    curl: 0,
  });
  const photo = await pixelsOf(jpeg, PHOTO_SIDE);
  expect(misshape(warpPage(photo, findPage(photo).corners), LETTER)).toBeLessThan(0.03);
});

test("that holds at any angle, through any phone's main lens", () => {
  const degrees = (min, max) => fc.integer({ min, max });
  const lens = fc.integer({ min: 66, max: 90 }).map((hundredths) => hundredths / 100);
  const poses = fc.record({
    lens,
    tilt: degrees(0, 55),
    heading: degrees(-180, 180),
    turn: degrees(-40, 40),
  });
  fc.assert(
    fc.property(
      poses,
      (pose) => misshape(pageSize(FRAME, shoot(LETTER, pose).corners), LETTER) < 0.03,
    ),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['a receipt', { width: 3, height: 9 }, 0.77],
  ['a square', { width: 7, height: 7 }, 0.77],
  ['A4 through a zoom lens', { width: 8.27, height: 11.69 }, 1.5],
])('%s keeps its own shape', (_, paper, lens) => {
  const { corners } = shoot(paper, { lens, tilt: 40, heading: 20 });
  expect(misshape(pageSize(FRAME, corners), paper)).toBeLessThan(0.02);
});

test('squares on a tilted page come out square and in place', () => {
  const { camera, corners } = shoot(LETTER, { tilt: 45, heading: 25, turn: 20 });
  const chequer = ([x, y]) => ((Math.floor(x) + Math.floor(y)) & 1) * 255;
  const page = warpPage(
    greyPhoto((x, y) => chequer(camera.toDesk(x, y))),
    corners,
    { width: 170 },
  );
  const flat = greyPhoto((x, y) => chequer([x / 20 - 4.25, y / 20 - 5.5]), page);

  expect(page).toMatchObject({ width: 170, height: 220, channels: 1 });
  const wrong = page.data.filter((tone, at) => Math.abs(tone - flat.data[at]) > 128);
  expect(wrong.length / page.data.length).toBeLessThan(0.01);
});

test("a corner outside the photo is filled with the page's colour", () => {
  const corners = WHOLE_PHOTO.with(0, { x: -0.2, y: -0.1 });
  const page = warpPage(
    greyPhoto(() => 180),
    corners,
    { maxSide: 50 },
  );
  expect(new Set(page.data)).toEqual(new Set([180]));
});

test('none of the desk shows along the edges', () => {
  const { camera, corners } = shoot(LETTER, { tilt: 20, turn: 10 });
  const paperOnDesk = ([x, y]) => (Math.abs(x) < 4.25 && Math.abs(y) < 5.5 ? 240 : 20);
  const photo = greyPhoto((x, y) => paperOnDesk(camera.toDesk(x, y)));
  expect(new Set(warpPage(photo, corners, { width: 600 }).data)).toEqual(new Set([240]));
});

test('crossed corners are refused', () => {
  const [a, b, c, d] = WHOLE_PHOTO;
  expect(() => pageSize(FRAME, [a, c, b, d])).toThrow(/corners cross/);
});

test('any corners that a request may hold give a page or a refusal', () => {
  const fraction = fc.double({ min: -0.5, max: 1.5, noNaN: true });
  const corner = fc.record({ x: fraction, y: fraction });
  const photo = { data: new Uint8Array(12).fill(200), width: 4, height: 3, channels: 1 };
  const outcomeOf = (corners) => {
    try {
      return warpPage(photo, corners, { maxSide: 8 }).data.length > 0 ? 'page' : 'nothing';
    } catch (error) {
      return error.code;
    }
  };
  const quads = fc.sample(fc.tuple(corner, corner, corner, corner), { seed: 1, numRuns: 3000 });
  expect(new Set(quads.map(outcomeOf))).toEqual(new Set(['page', 'bad_corners']));
});

test('a thumbnail has white paper in light and shadow alike, and keeps the print in both', () => {
  const isInk = (x, y) => y % 40 < 3 && x % 10 < 6;
  const { data } = greyPhoto((x, y) => (isInk(x, y) ? 0.2 : 1) * (x < 300 ? 210 : 110));
  const rgba = Uint8Array.from({ length: data.length * 4 }, (_, at) => data[at >> 2]);
  const page = scanThumbnail({ ...FRAME, data: rgba, channels: 4 }, WHOLE_PHOTO, { width: 600 });
  const pixelAt = (x, y) => [...page.data.subarray((y * 600 + x) * 4).subarray(0, 4)];

  for (const x of [102, 502]) {
    expect(pixelAt(x, 420)).toEqual([255, 255, 255, 255]);
    expect(pixelAt(x, 401)).toEqual([0, 0, 0, 255]);
  }
});
