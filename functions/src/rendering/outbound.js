import { limitProblem, MAX_FAX_PAGES } from '@faxwren/domain/limits.js';
import { Refusal, refusal } from '@faxwren/domain/refusal.js';
import { toBilevel } from './bilevel/index.js';
import { countBlack } from './format/bitmap.js';
import { encodeG4, withBlankRowsAbove } from './format/g4.js';
import { writeDocument } from './format/tiff.js';
import { FAX_DPI, FAX_WIDTH, HEADER_ROWS, placePage } from './layout.js';
import { MAX_SOURCE_PAGES } from './limits.js';
import { openSource, withSource } from './sources/open.js';

// About the ink of a page number, or of a scanner's dust.
const BLANK_DOTS = 400;
const DARK_SHARE = 0.5;
// A prime, so that the sample doesn't keep to the same columns.
const SAMPLE = { oneIn: 23 };

function warningFor(bitmap, box) {
  if (countBlack(bitmap, { enough: BLANK_DOTS }) < BLANK_DOTS) return 'blank';
  return countBlack(bitmap, SAMPLE) > box.width * box.height * DARK_SHARE ? 'dark' : null;
}

async function renderPage(page, rotation) {
  const { rows, box } = placePage(page, rotation);
  const bitmap = toBilevel(await page.draw({ width: FAX_WIDTH, height: rows }, box));
  return {
    width: FAX_WIDTH,
    height: HEADER_ROWS + rows,
    dpi: FAX_DPI,
    strip: withBlankRowsAbove(encodeG4(bitmap), HEADER_ROWS),
    warning: warningFor(bitmap, box),
  };
}

function checkLimits(size) {
  const problem = limitProblem(size);
  if (problem) throw refusal(problem);
}

/** Says which source a refusal is about. */
async function about(source, work) {
  try {
    return await work();
  } catch (error) {
    if (error instanceof Refusal) error.details.source = source;
    throw error;
  }
}

const everyPage = (opened) =>
  opened.flatMap(({ pageCount }, source) =>
    Array.from({ length: pageCount }, (_, pageIndex) => ({ source, pageIndex })),
  );

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export async function renderFax({ sources, pages }, report) {
  checkLimits({ byteCount: sum(sources.map(({ length }) => length)), pageCount: pages?.length });
  const opened = [];
  try {
    for (const [index, bytes] of sources.entries()) {
      opened.push(await about(index, () => openSource(bytes)));
    }
    if (!pages) checkLimits({ pageCount: sum(opened.map(({ pageCount }) => pageCount)) });

    const plan = pages ?? everyPage(opened);
    const rendered = [];
    for (const { source, pageIndex, rotation, corners } of plan) {
      const render = (page) =>
        renderPage(corners && page.crop ? page.crop(corners) : page, rotation);
      rendered.push(await about(source, () => opened[source].withPage(pageIndex, render)));
      report(rendered.length, plan.length);
    }
    return {
      document: writeDocument(rendered),
      pages: rendered.map(({ warning }) => ({ warning })),
    };
  } finally {
    for (const source of opened) source.close();
  }
}

export function inspectSource({ bytes }, report) {
  checkLimits({ byteCount: bytes.length });
  return withSource(bytes, async ({ kind, pageCount, verifyPage }) => {
    if (pageCount > MAX_SOURCE_PAGES) throw refusal('too_many_pages');
    for (let index = 0; index < Math.min(pageCount, MAX_FAX_PAGES); index++) {
      await verifyPage(index);
      report(index + 1, pageCount);
    }
    return { kind, pageCount };
  });
}
