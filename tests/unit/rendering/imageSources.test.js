import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { faxTiff, photo } from '../../support/documents.js';
import { inkIn } from '../../support/faxPixels.js';
import { renderedDots } from './helpers.js';

const SIZE = { width: 850, height: 300 };

let plain;
let expected;
beforeAll(async () => {
  plain = await photo({ ...SIZE, light: () => 255, ink: 0, format: 'png' });
  expected = inkIn(await renderedDots(plain));
});

async function onTransparency(image) {
  const alpha = await image.negate().toColourspace('b-w').png().toBuffer();
  return sharp({ create: { ...SIZE, channels: 3, background: 'black' } })
    .joinChannel(alpha)
    .png();
}

test.each([
  ['CMYK', (image) => image.toColourspace('cmyk').jpeg({ quality: 95 })],
  ['16-bit', (image) => image.toColourspace('grey16').png()],
  ['black on transparent', onTransparency],
  ['WebP', (image) => image.webp({ quality: 95 })],
  ['GIF', (image) => image.gif()],
  ['LZW TIFF', (image) => image.tiff({ compression: 'lzw' })],
  [
    'EXIF-turned',
    (image) => image.rotate(270).withMetadata({ orientation: 6 }).jpeg({ quality: 95 }),
  ],
])('a %s image gives the same page as a plain one', async (_, save) => {
  const ink = inkIn(await renderedDots(await (await save(sharp(plain))).toBuffer()));
  for (const side of ['left', 'top', 'right', 'bottom']) {
    expect(Math.abs(ink[side] - expected[side])).toBeLessThanOrEqual(2);
  }
  expect(Math.abs(ink.count / expected.count - 1)).toBeLessThan(0.15);
});

test('a standard-resolution fax is stretched to its full height', async () => {
  const standard = await faxTiff({ lines: [], dpi: { x: 204, y: 98 }, squareInches: 2 });
  const ink = inkIn(await renderedDots(standard));
  expect(ink.width / 204).toBeCloseTo(2, 1);
  expect(ink.height / 196).toBeCloseTo(2, 1);
});
