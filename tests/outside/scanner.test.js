import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PHOTO_SIDE, findPage } from '@faxwren/domain/scan/findPage.js';
import { overlap, toFractions } from '@faxwren/domain/scan/geometry.js';
import { findFlaw } from '@faxwren/domain/scan/quality.js';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { pixelsOf } from '../support/scenes/index.js';

const folder = join(process.env.FAXWREN_OUTSIDE_DIR, 'corpus', 'photos');
const scans = [];

beforeAll(async () => {
  const truths = JSON.parse(readFileSync(join(folder, 'truth.json')));
  for (const [name, { corners, kind }] of Object.entries(truths)) {
    const path = join(folder, name);
    const truth = toFractions(
      corners.map(([x, y]) => ({ x, y })),
      await sharp(path).metadata(),
    );
    const photo = await pixelsOf(path, PHOTO_SIDE);
    const page = findPage(photo);
    scans.push({
      name,
      isLoose: kind.startsWith('sheet'),
      confident: page.confident,
      overlap: page.corners ? overlap(page.corners, truth) : 0,
      flaw: findFlaw(photo, page.confident ? page.corners : null),
    });
  }
});

const meanOverlap = (some) => some.reduce((sum, scan) => sum + scan.overlap, 0) / some.length;

test('pages in real photos are found', () => {
  expect(meanOverlap(scans)).toBeGreaterThanOrEqual(0.92);
  expect(meanOverlap(scans.filter((scan) => scan.isLoose))).toBeGreaterThanOrEqual(0.985);
});

test('a confident outline is a right one', () => {
  expect(scans.filter((scan) => scan.confident && scan.overlap < 0.9)).toEqual([]);
});

test('readable photos draw no warning', () => {
  expect(scans.filter((scan) => scan.flaw)).toEqual([]);
});
