import { Refusal, refusal } from '@faxwren/domain/refusal.js';
import { toBilevel } from './bilevel/index.js';
import { encodeG4 } from './format/g4.js';
import { writeDocument } from './format/tiff.js';
import { FAX_DPI, FAX_WIDTH } from './layout.js';
import { checkPixels } from './limits.js';
import { withSource } from './sources/open.js';

const MAX_WIDTH_INCHES = 17;

/** A received page is neither turned nor fitted to a sheet, and keeps its own dots. */
async function keepPage(page) {
  const inchesWide = page.isSized ? Math.min(page.width, MAX_WIDTH_INCHES) : FAX_WIDTH / FAX_DPI.x;
  const inchesLong = (inchesWide * page.height) / page.width;
  const { width, height } = page.dots ?? {
    width: Math.ceil(inchesWide * FAX_DPI.x),
    height: Math.ceil(inchesLong * FAX_DPI.y),
  };
  checkPixels({ width, height });

  const box = { left: 0, top: 0, width, height, rotation: 0 };
  const strip = encodeG4(toBilevel(await page.draw(box, box)));
  return { width, height, dpi: { x: width / inchesWide, y: height / inchesLong }, strip };
}

export function normalizeInbound({ bytes }, report) {
  const keepReadablePages = async (source) => {
    const pages = [];
    for (let index = 0; index < source.pageCount; index++) {
      try {
        pages.push(await source.withPage(index, keepPage));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      report(index + 1, source.pageCount);
    }
    if (pages.length === 0) throw refusal('no_pages');
    const damaged = source.isDamaged() || pages.length < source.pageCount;
    return { document: writeDocument(pages), pageCount: pages.length, damaged };
  };
  return withSource(bytes, keepReadablePages, { salvage: true });
}
