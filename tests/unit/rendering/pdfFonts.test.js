import fc from 'fast-check';
import { create as parseFont } from 'fontkit';
import { PDFHexString, PDFName, PDFString } from 'pdf-lib';
import { describe, expect, test } from 'vitest';
import { inspectSource } from '../../../functions/src/rendering/index.js';
import { standInFor } from '../../../functions/src/rendering/sources/standInFont.js';
import { typeset } from '../../../functions/src/rendering/sources/typeset.js';
import { inkIn } from '../../support/faxPixels.js';
import { onePage, renderedDots, setInCatalog } from './helpers.js';

const inkOf = async (pdf) => inkIn(await renderedDots(await pdf));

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

  const note = (text) => ({
    Subtype: 'FreeText',
    Contents: PDFHexString.fromText(text),
    BS: { W: 0 },
  });

  test.each([
    ['Nguyễn', 'Nguyėn', field],
    ['Nguyễn'.normalize('NFD'), 'Nguyėn', field],
    ['No. สวัสดี', 'No. สวัส', field],
    ['مرحبا بالعالم', 'مرحبا', field],
    ['Paid ✓', 'Paid', note],
  ])('every letter of %s arrives', async (text, withLess, kind) => {
    const [whole, less] = [
      await inkOf(annotated(kind(text))),
      await inkOf(annotated(kind(withLess))),
    ];
    expect(less.count).toBeGreaterThan(500);
    expect(whole.count).toBeGreaterThan(less.count + 50);
  });

  test('a long value is wrapped and shrunk to stay inside its field', async () => {
    const multiline = { ...field('Bệnh nhân Nguyễn Văn An. '.repeat(6)), Ff: 1 << 12 };
    const { width, height } = await inkOf(annotated(multiline));
    const [fieldWidth, fieldHeight] = [828, 79];
    expect(width).toSatisfy((it) => it > 0.8 * fieldWidth && it < fieldWidth - 4);
    expect(height).toSatisfy((it) => it > 0.6 * fieldHeight && it < fieldHeight);
  });

  test('a password stays hidden', async () => {
    const hidden = (value) => inkOf(annotated({ ...field(value), Ff: 1 << 13 }));
    expect(await hidden('Nguyễn')).toEqual(await hidden('secret'));
  });

  test('any text in any box is set as numbers and path operators alone', () => {
    const box = fc.record({
      width: fc.nat(300),
      height: fc.nat(60),
      size: fc.integer({ min: 1, max: 99 }),
      alignment: fc.nat(2),
      isMultiline: fc.boolean(),
      cells: fc.nat(9),
    });
    const text = fc.string({ unit: fc.constantFrom(...'aễ(\\) \n\tสั่مر\u0301\u200f\ud800') });
    fc.assert(
      fc.property(text, box, (...input) => /^[-\d.\sqQcmlhf]*$/.test(typeset(...input))),
      { seed: 204, numRuns: 100 },
    );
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
  const wingdings = (code) =>
    written(code, {
      Subtype: 'TrueType',
      BaseFont: 'Wingdings',
      FontDescriptor: { Flags: 4, MissingWidth: 890 },
    });
  const byGlyphNumber = (BaseFont, count) =>
    written('0024'.repeat(count), {
      Subtype: 'Type0',
      Encoding: 'Identity-H',
      DescendantFonts: [{ Subtype: 'CIDFontType2', BaseFont }],
    });

  // Two missing letters would be two equal boxes, or nothing twice.
  test.each([
    ['Japanese', eastAsian('Japan1', 'UniJIS-UCS2-H'), 'い', '働'],
    ['simplified Chinese', eastAsian('GB1', 'UniGB-UCS2-H'), '门', '赢'],
    ['traditional Chinese', eastAsian('CNS1', 'UniCNS-UCS2-H'), '丁', '灣'],
    ['Korean', eastAsian('Korea1', 'UniKS-UCS2-H'), '스', '팩'],
    ['Cyrillic', times, 'г', 'Ж'],
    ['Polish and Vietnamese', times, 'į', 'ễ'],
    ['Thai', times, 'า', 'ฒ'],
    ['Arabic', times, 'ر', 'ﺶ'],
    ['a stray symbol', times, '✓', '☑'],
    ['a Wingdings check box', wingdings, 'A8', 'FE'],
  ])('%s is drawn', async (_, pageWith, plain, intricate) => {
    const [few, many] = [await inkOf(pageWith(plain)), await inkOf(pageWith(intricate))];
    expect(few.count).toBeGreaterThan(300);
    expect(many.count).toBeGreaterThan(1.1 * few.count);
  });

  test('a tab in a string leaves the typeface alone', async () => {
    const font = { Subtype: 'Type1', BaseFont: 'Times-Roman' };
    expect(await inkOf(written('4109', font))).toEqual(await inkOf(written('41', font)));
  });

  test('text that would come out as other letters is refused, but one stray glyph is not', async () => {
    await expect(inspectSource(await byGlyphNumber('Calibri', 12))).rejects.toMatchObject({
      code: 'missing_font',
    });
    expect((await inkOf(byGlyphNumber('Calibri', 1))).count).toBeGreaterThan(300);
    expect((await inkOf(byGlyphNumber('ArialMT', 12))).count).toBeGreaterThan(3600);
  });

  test('a stand-in has whatever characters it is asked for', () => {
    const codes = fc.sample(fc.integer({ min: 0x100, max: 0xfffd }), { seed: 196, numRuns: 300 });
    const characters = new Set(codes.map((code) => String.fromCharCode(code)));
    const { bytes } = standInFor({ characters, lacking: [] })('Absent', false);
    const face = parseFont(Buffer.from(bytes));
    expect(codes.filter((code) => !face.hasGlyphForCodePoint(code))).toEqual([]);
  });
});
