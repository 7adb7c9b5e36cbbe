import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readDocument } from '../../functions/src/rendering/format/tiff.js';
import { inspectSource, normalizeInbound, renderFax } from '../../functions/src/rendering/index.js';
import { dotsOf, startReader } from '../support/faxPixels.js';

const corpus = join(process.env.FAXWREN_OUTSIDE_DIR, 'corpus');
const read = (...path) => readFileSync(join(corpus, ...path));
const expected = Object.entries(JSON.parse(read('documents', 'expected.json')));
const withOutcome = (wanted) => expected.filter(([, { outcome }]) => outcome === wanted);

// What renderers are known to drop from these files without a word.
const MUST_SHOW = {
  'annotation-text-widget.pdf': /Lorem ipsum/,
  'libreoffice-form.pdf': /Alice/,
  'f1040-filled-needappearances.pdf': /Lighthouse Avenue/,
  'bug1815476.pdf': /EXPONE/,
  'jbig2.pdf': /LinnSequencer/,
  'ccitt.pdf': /LinnSequencer/,
  'boston_cooking_a.jpg': /Braised Chicken/,
  'black-text-transparent.png': /liter water/,
};

describe('documents that people fax', () => {
  let reader;
  beforeAll(async () => {
    reader = await startReader();
  });
  afterAll(() => reader.stop());

  test.each(withOutcome('accept'))('%s becomes fax pages', async (name, { pages: pageCount }) => {
    const bytes = read('documents', name);
    expect(await inspectSource(bytes)).toMatchObject({ pageCount });

    const { document, pages } = await renderFax({ sources: [bytes] });
    const sheet = { width: 1728, dpi: { x: 204, y: 196 } };
    expect(readDocument(document)).toMatchObject(Array(pageCount).fill(sheet));
    expect(pages[0].warning).toBeNull();
    if (MUST_SHOW[name]) expect(await reader.read(document)).toMatch(MUST_SHOW[name]);
  });

  test.each(withOutcome('reject'))('%s is refused', async (name, { kind }) => {
    const bytes = read('documents', name);
    const code = kind === 'xfa-dynamic' ? 'dynamic_form' : expect.stringMatching(/^unreadable_/);
    await expect(inspectSource(bytes)).rejects.toMatchObject({ code });
    await expect(renderFax({ sources: [bytes] })).rejects.toMatchObject({ code });
  });
});

const received = readdirSync(join(corpus, 'received')).filter((name) => name.endsWith('.tif'));

test.each(received)('received %s keeps every dot', async (name) => {
  const bytes = read('received', name);
  const { document, pageCount, damaged } = await normalizeInbound(bytes);
  expect(damaged).toBe(false);
  for (let page = 0; page < pageCount; page++) {
    const [kept, sent] = [await dotsOf(document, page), await dotsOf(bytes, page)];
    expect(kept.data.equals(sent.data)).toBe(true);
  }
});
