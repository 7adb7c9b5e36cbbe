import { PDFDocument } from 'pdf-lib';
import { expect, test } from 'vitest';
import { readDocument, writeDocument } from '../../../functions/src/rendering/format/tiff.js';
import { normalizeInbound, pagePictures, toPdf } from '../../../functions/src/rendering/index.js';
import { corruptPdf, faxTiff, textPdf } from '../../support/documents.js';
import { dotsOf, inkIn } from '../../support/faxPixels.js';

const inchesOfPages = async (document) =>
  (await PDFDocument.load(await toPdf(document)))
    .getPages()
    .map((page) =>
      [page.getWidth(), page.getHeight()].map((points) => (points / 72).toFixed(1)).join(' x '),
    );

test.each([
  [1078, 98],
  [4301, 391],
])('%i rows at 204x%i show in true proportions', async (height, y) => {
  const received = await faxTiff({ lines: [], height, dpi: { x: 204, y }, squareInches: 2 });
  const { document, damaged } = await normalizeInbound(received);
  expect(damaged).toBe(false);
  expect(await inchesOfPages(document)).toEqual(['8.5 x 11.0']);

  for (const shown of [document, await toPdf(document)]) {
    const [picture] = await pagePictures(shown, { width: 850 });
    const square = inkIn(await dotsOf(picture));
    expect(Math.abs(square.width / square.height - 1)).toBeLessThan(0.02);
  }
});

test('a fax that states no real resolution is given the likeliest', async () => {
  const [page] = readDocument(await faxTiff({ dpi: { x: 204, y: 98 } }));
  const { document } = await normalizeInbound(writeDocument([{ ...page, dpi: { x: 72, y: 72 } }]));
  expect(await inchesOfPages(document)).toEqual(['8.5 x 11.0']);
});

test("a carrier's PDF is stored just as its TIFF would be", async () => {
  const tiff = await faxTiff({ pages: 2, dpi: { x: 204, y: 98 } });
  const { document } = await normalizeInbound(await toPdf(tiff));
  expect(document.equals(tiff)).toBe(true);
});

test('a landscape page is not turned, and a long one is not shrunk', async () => {
  const wide = await normalizeInbound(await textPdf({ size: [792, 612] }));
  const long = await normalizeInbound(await faxTiff({ height: 98 * 50, dpi: { x: 204, y: 98 } }));
  expect(await inchesOfPages(wide.document)).toEqual(['11.0 x 8.5']);
  expect(await inchesOfPages(long.document)).toEqual(['8.5 x 50.0']);
});

test('more than 50 pages are all kept', async () => {
  const [page] = readDocument(await faxTiff({ height: 260 }));
  expect(await normalizeInbound(writeDocument(Array(60).fill(page)))).toMatchObject({
    pageCount: 60,
    damaged: false,
  });
});

const LINES = Array(30).fill('Results are attached for your review.');

test('a fax cut within a page keeps what arrived of it, and is marked', async () => {
  const whole = await faxTiff({ lines: LINES, pages: 3 });
  const { document, ...outcome } = await normalizeInbound(whole.subarray(0, whole.length / 2));
  expect(outcome).toEqual({ pageCount: 2, damaged: true });
  const [kept, sent] = [await dotsOf(document, 1), await dotsOf(whole, 1)];
  expect(inkIn(kept, { bottom: 0.4 })).toEqual(inkIn(sent, { bottom: 0.4 }));
  expect(inkIn(kept, { top: 0.6 }).count).toBe(0);
});

test('a page with a spoiled code is kept and marked, and spares the next', async () => {
  const bytes = await faxTiff({ lines: LINES, pages: 2 });
  readDocument(bytes)[0].strip.fill(0, 3000, 3040);
  const { document, ...outcome } = await normalizeInbound(bytes);
  expect(outcome).toEqual({ pageCount: 2, damaged: true });
  expect(readDocument(document)[1]).toEqual(readDocument(bytes)[1]);
});

test.each([
  ['noise', () => Buffer.from('NO CARRIER')],
  ['a bare TIFF header', () => Buffer.from('49492a0008000000', 'hex')],
  ['a cut PDF', corruptPdf],
])('%s gives no pages, and no refusal', async (_, make) => {
  expect(await normalizeInbound(await make())).toEqual({
    document: null,
    pageCount: 0,
    damaged: true,
  });
});
