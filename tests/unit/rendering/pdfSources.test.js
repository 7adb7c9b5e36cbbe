import { degrees, PDFName } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { readDocument } from '../../../functions/src/rendering/format/tiff.js';
import { inspectSource, toPdf } from '../../../functions/src/rendering/index.js';
import { HEADER_ROWS } from '../../../functions/src/rendering/layout.js';
import { faxTiff, ownerPasswordPdf, textPdf } from '../../support/documents.js';
import { dotsOf, inkIn } from '../../support/faxPixels.js';
import { onePage, rendered, renderedDots } from './helpers.js';

test('a PDF with only an owner password goes out exactly like the plain one', async () => {
  const [locked, plain] = [await ownerPasswordPdf({ pages: 2 }), await textPdf({ pages: 2 })];
  expect(locked.includes('/Encrypt')).toBe(true);
  expect((await rendered(locked)).equals(await rendered(plain))).toBe(true);
});

test("a web server's words after a PDF's end don't make it a cut file", async () => {
  const bytes = Buffer.concat([await textPdf(), Buffer.from('<p>This object has moved</p>')]);
  expect(await inspectSource(bytes)).toEqual({ kind: 'pdf', pageCount: 1 });
});

describe('large images', () => {
  /** Mostly `background`, with a black square in its top left corner. */
  const marked = (background) =>
    sharp({ create: { width: 100, height: 100, channels: 4, background: 'black' } }).extend({
      right: 500,
      bottom: 500,
      background,
    });
  const SQUARE = { x: 106, y: 196, width: 400, height: 400 };
  const embedJpeg = async (pdf) =>
    pdf.embedJpg(Uint8Array.from(await marked('white').jpeg().toBuffer()));
  const MIDDLE = { left: 0.4, right: 0.7, top: 0.4, bottom: 0.6 };

  test.each([
    [0, { right: 0.5, bottom: 0.5 }],
    [180, { left: 0.5, top: 0.5 }],
    [270, { left: 0.5, top: 0.5 }],
  ])('turn with a page rotated by %i', async (angle, quarter) => {
    const dots = await renderedDots(
      await onePage(async ({ pdf, page }) => {
        page.drawImage(await embedJpeg(pdf), SQUARE);
        page.setRotation(degrees(angle));
      }),
    );
    expect(inkIn(dots).count).toBeGreaterThan(30_000);
    expect(inkIn(dots, quarter).count).toBe(inkIn(dots).count);
  });

  test.each([
    ['an opaque one hides', embedJpeg, false],
    [
      'a transparent one shows',
      async (pdf) => pdf.embedPng(await marked('#fff0').png().toBuffer()),
      true,
    ],
  ])('%s the text under it', async (_, embed, isShown) => {
    const bytes = await onePage(async ({ pdf, page, font }) => {
      page.drawText('Covered', { x: 280, y: 400, font });
      page.drawImage(await embed(pdf), SQUARE);
    });
    expect(inkIn(await renderedDots(bytes), MIDDLE).count > 0).toBe(isShown);
  });

  const STENCIL = { ImageMask: true };
  const OPAQUE = { ColorSpace: 'DeviceGray' };
  const BAND = '0 g 0 400 612 30 re f';

  // An image inside a form object is always left to PDFium.
  test.each([
    ['a stencil over a band', STENCIL, BAND],
    ['a white stencil', STENCIL, `${BAND} 1 g`],
    ['an inverted stencil', { ...STENCIL, Decode: [1, 0] }, ''],
    ['a scan over a band', OPAQUE, BAND],
    ['a scan clipped to the page', OPAQUE, '0 0 612 792 re W n'],
    ['a scan clipped to a triangle', OPAQUE, '0 0 m 612 0 l 612 792 l h W n'],
  ])('%s comes out as PDFium would draw it', async (_, entries, before) => {
    const side = 900;
    const [{ strip }] = readDocument(await faxTiff({ width: side, height: side, squareInches: 2 }));
    async function blackDots(isNested) {
      const bytes = await onePage(({ pdf, page, add }) => {
        const stream = (...parts) => add(pdf.context.stream(...parts));
        const coding = { Filter: 'CCITTFaxDecode', DecodeParms: { K: -1, Columns: side } };
        const size = { Width: side, Height: side, BitsPerComponent: 1 };
        const I = stream(strip, { Subtype: 'Image', ...size, ...coding, ...entries });
        const form = { Subtype: 'Form', BBox: [0, 0, 1, 1], Resources: { XObject: { I } } };
        page.node.setXObject(PDFName.of('X'), isNested ? stream('/I Do', form) : I);
        page.node.addContentStream(stream(`${before} 400 0 0 400 106 196 cm /X Do`));
      });
      return inkIn(await renderedDots(bytes)).count;
    }
    expect(Math.abs((await blackDots(false)) / (await blackDots(true)) - 1)).toBeLessThan(0.02);
  });

  test('a forwarded fax keeps every dot', async () => {
    const received = await faxTiff();
    const { data, width } = await renderedDots(await toPdf(received));
    expect(data.subarray(HEADER_ROWS * width).equals((await dotsOf(received)).data)).toBe(true);
  });
});
