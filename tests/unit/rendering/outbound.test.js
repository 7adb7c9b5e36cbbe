import { constants, deflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { readDocument, writeDocument } from '../../../functions/src/rendering/format/tiff.js';
import { inspectSource, renderFax } from '../../../functions/src/rendering/index.js';
import { inWorker } from '../../../functions/src/rendering/pool.js';
import { corruptPdf, faxTiff, passwordPdf, photo, textPdf } from '../../support/documents.js';
import { dotsOf, inkIn } from '../../support/faxPixels.js';
import { onePage, rendered, setInCatalog } from './helpers.js';

test('pages go out in the chosen order and turn, with progress', async () => {
  const sources = [await textPdf({ pages: 2 }), await textPdf({ size: [612, 1008] })];
  const progress = [];
  const { document } = await renderFax({
    sources,
    pages: [
      { source: 0, pageIndex: 1 },
      { source: 1, pageIndex: 0 },
      { source: 0, pageIndex: 0, rotation: 180 },
    ],
    onProgress: (done, total) => progress.push(`${done}/${total}`),
  });

  expect(progress).toEqual(['1/3', '2/3', '3/3']);
  expect(readDocument(document).map(({ height }) => height / 196)).toEqual([11, 14, 11]);
  expect(readDocument(document)[0]).toEqual(readDocument(await rendered(sources[0]))[1]);
  expect(inkIn(await dotsOf(document, 2)).top).toBeGreaterThan(1600);
});

test('blank and mostly black pages get a warning', async () => {
  const black = sharp({ create: { width: 85, height: 110, channels: 3, background: '#111' } });
  const sources = [
    await onePage(() => {}),
    await photo({ lines: [] }),
    await black.png().toBuffer(),
    await textPdf(),
  ];
  const { pages } = await renderFax({ sources });
  expect(pages.map(({ warning }) => warning)).toEqual(['blank', 'blank', 'dark', null]);
});

describe('refusals', () => {
  const cut = async (file) => (await file).subarray(0, Math.floor((await file).length * 0.7));
  const withCutEdit = async () => Buffer.concat([await textPdf(), Buffer.from('\n9 0 obj\n<</V(')]);
  const HUGE = { width: 20_000, height: 20_000 };
  const hugeTiff = async () => writeDocument([{ ...readDocument(await faxTiff())[0], ...HUGE }]);
  const hugeInPdf = () =>
    onePage(({ pdf, page, add }) => {
      const size = { Width: HUGE.width, Height: HUGE.height, BitsPerComponent: 8 };
      const image = pdf.context.stream('0', {
        Subtype: 'Image',
        ColorSpace: 'DeviceGray',
        ...size,
      });
      page.node.addContentStream(
        add(pdf.context.stream(`${page.node.newXObject('I', add(image))} Do`)),
      );
    });
  const portfolio = () =>
    onePage(async ({ pdf }) => {
      await pdf.attach(await textPdf(), 'inside.pdf');
      setInCatalog(pdf, 'Collection', {});
    });

  test.each([
    ['a PDF that needs a password', passwordPdf, 'unreadable_pdf'],
    ['a cut PDF', corruptPdf, 'unreadable_pdf'],
    ['a PDF cut within its last edit', withCutEdit, 'unreadable_pdf'],
    [
      'a dynamic form',
      () => onePage(({ pdf }) => setInCatalog(pdf, 'NeedsRendering', true)),
      'dynamic_form',
    ],
    ['a portfolio', portfolio, 'pdf_portfolio'],
    ['a cut JPEG', () => cut(photo()), 'unreadable_image'],
    ['a cut PNG', () => cut(photo({ format: 'png' })), 'unreadable_image'],
    ['a cut TIFF', () => cut(faxTiff({ pages: 2 })), 'unreadable_image'],
    ['an SVG', () => Buffer.from('<svg width="9" height="9"></svg>'), 'unsupported_file'],
    ['an empty file', () => Buffer.alloc(0), 'unsupported_file'],
    ['a huge image', hugeTiff, 'too_many_pixels'],
    ['a huge image in a PDF', hugeInPdf, 'too_many_pixels'],
  ])('%s is refused, and named', async (_, make, code) => {
    const bytes = await make();
    await expect(inspectSource(bytes)).rejects.toMatchObject({ name: 'Refusal', code });
    await expect(renderFax({ sources: [await textPdf(), bytes] })).rejects.toMatchObject({
      code,
      details: { source: 1 },
    });
  });

  test('the limits of a fax are checked before any page is drawn', async () => {
    const drawn = [];
    const render = (...sources) => renderFax({ sources, onProgress: (done) => drawn.push(done) });
    const [long, short] = [await textPdf({ pages: 50 }), await textPdf()];
    await expect(render(long, short)).rejects.toMatchObject({ code: 'too_many_pages' });
    await expect(render(short, Buffer.alloc(20 * 2 ** 20))).rejects.toMatchObject({
      code: 'too_large',
      status: 413,
    });
    expect(drawn).toEqual([]);
  });

  test('a page that the file lacks is refused', async () => {
    await expect(rendered(await textPdf(), { pageIndex: 1 })).rejects.toMatchObject({
      code: 'no_such_page',
    });
  });

  test('a page that takes too long is stopped, and the next fax is rendered', async () => {
    const endless = await onePage(({ pdf, page, add }) => {
      const triangles = '0 0 m 612 9 l 300 792 l f\n'.repeat(200_000);
      page.node.addContentStream(add(pdf.context.flateStream(triangles)));
    });
    await expect(
      inWorker('renderFax', { sources: [endless] }, { pageSeconds: 0.5 }),
    ).rejects.toMatchObject({ code: 'too_complex' });
    expect(readDocument(await rendered(await textPdf()))).toHaveLength(1);
  });

  test('a page that inflates without end is stopped, and the next fax is rendered', async () => {
    const spaces = deflateRawSync(Buffer.alloc(2 ** 24, ' '), {
      finishFlush: constants.Z_FULL_FLUSH,
    });
    const fourGigabytes = Buffer.concat([Buffer.of(0x78, 0x9c), ...Array(256).fill(spaces)]);
    const inflating = await onePage(({ pdf, page, add }) =>
      page.node.addContentStream(add(pdf.context.stream(fourGigabytes, { Filter: 'FlateDecode' }))),
    );
    await expect(renderFax({ sources: [await textPdf(), inflating] })).rejects.toMatchObject({
      code: 'too_complex',
      details: { source: 1 },
    });
    expect(readDocument(await rendered(await textPdf()))).toHaveLength(1);
  });

  test('a file far longer than any fax is refused when it is added', async () => {
    const long = await onePage(({ pdf }) => Array.from({ length: 1000 }, () => pdf.addPage()));
    await expect(inspectSource(long)).rejects.toMatchObject({ code: 'too_many_pages' });
  });

  test('a spoiled file is rendered or refused, and never breaks the renderer', async () => {
    const files = [
      await onePage(({ page, font }) => page.drawText('Hello', { font })),
      await faxTiff({ height: 300 }),
    ];
    const changes = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...files), changes, async (file, spoils) => {
        const bytes = Buffer.from(file);
        for (const [place, byte] of spoils) bytes[place % bytes.length] = byte;
        const outcome = await rendered(bytes).then(
          () => 'Rendered',
          (error) => error.name,
        );
        expect(['Rendered', 'Refusal']).toContain(outcome);
      }),
      { seed: 9600, numRuns: 60 },
    );
  });
});
