import { degrees, PDFHexString, PDFName, PDFString } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { inspectSource, toPdf } from '../../../functions/src/rendering/index.js';
import { HEADER_ROWS } from '../../../functions/src/rendering/layout.js';
import { faxTiff, ownerPasswordPdf, textPdf } from '../../support/documents.js';
import { dotsOf, inkIn } from '../../support/faxPixels.js';
import { onePage, rendered, renderedDots, setInCatalog } from './helpers.js';

const inkOf = async (pdf) => inkIn(await renderedDots(await pdf));

test('a PDF with only an owner password goes out exactly like the plain one', async () => {
  const [locked, plain] = [await ownerPasswordPdf({ pages: 2 }), await textPdf({ pages: 2 })];
  expect(locked.includes('/Encrypt')).toBe(true);
  expect((await rendered(locked)).equals(await rendered(plain))).toBe(true);
});

describe('what the file leaves the reader to draw', () => {
  const annotated = (entries) =>
    onePage(({ pdf, page, font, add }) => {
      const style = { Rect: [100, 600, 400, 630], DA: PDFString.of('/Helv 18 Tf 0 g') };
      const annotation = add({ Type: 'Annot', ...style, ...entries });
      page.node.addAnnot(annotation);
      const Fields = entries.FT ? [annotation] : [];
      setInCatalog(pdf, 'AcroForm', { Fields, DR: { Font: { Helv: font.ref } } });
    });
  const field = (value) => ({
    Subtype: 'Widget',
    FT: 'Tx',
    T: PDFString.of('name'),
    V: PDFHexString.fromText(value),
  });

  test.each([
    ['a form value', field('Marigold Ashby')],
    ['a typed note', { Subtype: 'FreeText', Contents: PDFString.of('Sign here'), BS: { W: 0 } }],
    [
      'a signature in ink',
      { Subtype: 'Ink', InkList: [[105, 605, 250, 625, 395, 605]], C: [0, 0, 1] },
    ],
    ['a line', { Subtype: 'Line', L: [105, 605, 395, 625], C: [1, 0, 0] }],
  ])('%s arrives', async (_, entries) => {
    expect((await inkOf(annotated(entries))).count).toBeGreaterThan(1500);
  });

  test('a form value that would lose a letter is refused', async () => {
    await expect(inspectSource(await annotated(field('Nguyễn')))).rejects.toMatchObject({
      code: 'missing_font',
    });
  });
});

describe('fonts that are not embedded', () => {
  const utf16 = (text) => Buffer.from(text, 'utf16le').swap16().toString('hex').toUpperCase();
  const written = (codes, font) =>
    onePage(({ pdf, page, add }) => {
      page.node.setFontDictionary(PDFName.of('F'), add({ Type: 'Font', ...font }));
      page.node.addContentStream(add(pdf.context.stream(`BT /F 36 Tf 99 600 Td <${codes}> Tj ET`)));
    });
  const eastAsian = (ordering, Encoding) => (letter) => {
    const CIDSystemInfo = { Registry: PDFString.of('Adobe'), Ordering: PDFString.of(ordering) };
    const descendant = { Subtype: 'CIDFontType0', BaseFont: 'Absent', CIDSystemInfo };
    return written(utf16(letter), { Subtype: 'Type0', Encoding, DescendantFonts: [descendant] });
  };
  const times = (letter) =>
    written('41', {
      Subtype: 'Type1',
      BaseFont: 'Times-Roman',
      FirstChar: 0x41,
      LastChar: 0x41,
      Widths: [900],
      Encoding: { Differences: [0x41, `uni${utf16(letter)}`] },
    });

  // Two missing letters would be two equal boxes, or nothing twice.
  test.each([
    ['Japanese', eastAsian('Japan1', 'UniJIS-UCS2-H'), 'い', '働'],
    ['simplified Chinese', eastAsian('GB1', 'UniGB-UCS2-H'), '门', '赢'],
    ['traditional Chinese', eastAsian('CNS1', 'UniCNS-UCS2-H'), '丁', '灣'],
    ['Korean', eastAsian('Korea1', 'UniKS-UCS2-H'), '스', '팩'],
    ['Cyrillic', times, 'г', 'Ж'],
    ['Polish and Vietnamese', times, 'į', 'ễ'],
  ])('%s is drawn', async (_, pageWith, plain, intricate) => {
    const [few, many] = [await inkOf(pageWith(plain)), await inkOf(pageWith(intricate))];
    expect(few.count).toBeGreaterThan(300);
    expect(many.count).toBeGreaterThan(1.1 * few.count);
  });

  test('letters that no font has are refused, not dropped', async () => {
    await expect(inspectSource(await times('ส'))).rejects.toMatchObject({ code: 'missing_font' });
  });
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

  test('a forwarded fax keeps every dot', async () => {
    const received = await faxTiff();
    const { data, width } = await renderedDots(await toPdf(received));
    expect(data.subarray(HEADER_ROWS * width).equals((await dotsOf(received)).data)).toBe(true);
  });
});
