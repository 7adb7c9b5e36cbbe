import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { blankBitmap, countBlack, setEightDots } from './bitmap.js';
import { encodeG4, fillBlankRows, withBlankRowsAbove } from './g4.js';
import { decodeG4 } from './g4Decoder.js';
import { scaleG4 } from './g4Scaler.js';
import { writeDocument } from './tiff.js';

const SEEDED = { seed: 1728, numRuns: 60 };

/** From each row's run lengths, white first: the bitmap, and the same dots a byte each. */
function picture(width, rows) {
  const bitmap = blankBitmap({ width, height: rows.length });
  const grey = Buffer.alloc(width * rows.length, 255);
  rows.forEach((runs, y) => {
    let x = 0;
    runs.forEach((run, index) => {
      for (const end = Math.min(width, x + run); x < end; x++) {
        const at = 32 * y * bitmap.wordsPerRow + (x & ~7);
        setEightDots(bitmap.words, at, index % 2 === 1 ? 0xff : 0, 0x80 >> (x & 7));
        grey[y * width + x] = index % 2 === 1 ? 0 : 255;
      }
    });
  });
  return { width, height: rows.length, bitmap, grey, strip: encodeG4(bitmap) };
}

const row = fc.array(fc.oneof(fc.nat(4), fc.nat(4), fc.nat(90)), { maxLength: 40, size: 'max' });
const rows = (minLength, maxLength) => fc.array(row, { minLength, maxLength, size: 'max' });
const widths = fc.integer({ min: 1, max: 200 });
const pictures = fc.tuple(widths, rows(1, 24)).map(([width, runs]) => picture(width, runs));

const byLibtiff = (page) =>
  sharp(writeDocument([{ ...page, dpi: { x: 204, y: 196 } }]))
    .toColourspace('b-w')
    .raw()
    .toBuffer();

async function expectRoundTrip(page) {
  expect(page.grey.equals(await byLibtiff(page))).toBe(true);
  expect(page.grey.equals(scaleG4(page, page).data)).toBe(true);
}

test('libtiff and our own decoder read back whatever is encoded', () =>
  fc.assert(fc.asyncProperty(pictures, expectRoundTrip), SEEDED));

test('every run length has the code that libtiff expects', async () => {
  const lengths = Array.from({ length: 84 }, (_, at) => [at, 64 * at + (at % 64)]).flat();
  await expectRoundTrip(
    picture(
      10_800,
      lengths.flatMap((run) => [[run, run + 1], []]),
    ),
  );
});

test('a filled band leaves the rows below it as they were', () =>
  fc.assert(
    fc.asyncProperty(pictures, rows(7, 7), async (body, bandRows) => {
      const band = picture(body.width, [...bandRows, []]);
      const strip = fillBlankRows(withBlankRowsAbove(body.strip, 8), band.bitmap);
      const whole = await byLibtiff({ ...body, height: body.height + 8, strip });
      expect(whole.equals(Buffer.concat([band.grey, body.grey]))).toBe(true);
    }),
    SEEDED,
  ));

test('a band is never put over content', () => {
  const page = picture(64, Array(8).fill([3, 9]));
  expect(() => fillBlankRows(page.strip, page.bitmap)).toThrow(/no blank band/);
});

test('scaling keeps the share of black', () => {
  fc.assert(
    fc.property(pictures, widths, widths, (page, width, height) => {
      const { data } = scaleG4(page, { width: width + 20, height: height + 20 });
      const share = 1 - data.reduce((total, tone) => total + tone, 0) / (255 * data.length);
      expect(share).toBeCloseTo(countBlack(page.bitmap) / page.grey.length, 2);
    }),
    SEEDED,
  );
});

test('a spoiled strip never gives changes that are out of order or off the page', () => {
  fc.assert(
    fc.property(pictures, fc.nat(), fc.nat(255), (page, place, byte) => {
      const strip = page.strip.with(place % page.strip.length, byte);
      let rowsRead = 0;
      const isWhole = decodeG4({ ...page, strip }, (changes, count) => {
        const places = [0, ...changes.subarray(0, count), page.width];
        expect(places).toEqual(places.toSorted((a, b) => a - b));
        rowsRead++;
      });
      expect(isWhole).toBe(rowsRead === page.height);
    }),
    { ...SEEDED, numRuns: 300 },
  );
});
