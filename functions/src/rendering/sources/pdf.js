import { MAX_FAX_PAGES } from '@faxwren/domain/limits.js';
import { Refusal, refusal } from '@faxwren/domain/refusal.js';
import { isCutShort, valueOfKey } from './pdfBytes.js';
import { loadDocument } from './pdfDocument.js';
import { standInFor } from './pdfFonts.js';
import { discardPdfium, loadPdfium } from './pdfium.js';
import { pdfPage } from './pdfPage.js';

const DYNAMIC_XFA = 2;
const LETTER_OR_DIGIT = /[\p{L}\p{Nd}]/u;

const missingFont = () =>
  new Refusal(
    'missing_font',
    "Some text needs a font that this PDF doesn't include. Print it to PDF and add that copy.",
  );

/** Why a document that opens would still not arrive as its owner knows it, or null. */
function problemWith(pdfium, { handle, pageCount }, bytes) {
  if (pageCount < 1 || isCutShort(bytes)) return refusal('unreadable_pdf');
  if (pdfium.FPDF_GetFormType(handle) === DYNAMIC_XFA) return refusal('dynamic_form');
  if (pageCount > 1) return null;

  // These show one page, which asks for Adobe Reader.
  if (valueOfKey(bytes, '/NeedsRendering').startsWith('true')) return refusal('dynamic_form');
  if (pdfium.FPDFDoc_GetAttachmentCount(handle) > 0 && valueOfKey(bytes, '/Collection')) {
    return new Refusal('pdf_portfolio', 'This PDF is a folder of other files. Add those instead.');
  }
  return null;
}

async function survivingCrash(pdfium, work) {
  if (pdfium.hasCrashed) throw refusal('unreadable_pdf');
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof WebAssembly.RuntimeError)) throw error;
    discardPdfium(pdfium);
    throw refusal('unreadable_pdf');
  }
}

export async function openPdf(bytes, { salvage }) {
  const pdfium = await loadPdfium();
  const document = await survivingCrash(pdfium, () => loadDocument(pdfium, bytes));
  const problem = problemWith(pdfium, document, bytes);
  if (problem && !salvage) {
    document.close();
    throw problem;
  }

  // Better a plainer typeface than a missing letter. A document keeps the fonts that it has loaded,
  // so each stand-in takes a copy of its own.
  const copies = new Map();
  async function withStandIn(characters, index, use) {
    const { standInFont, lacks } = await standInFor(characters);
    if (!copies.has(standInFont))
      copies.set(standInFont, loadDocument(pdfium, bytes, { standInFont }));
    return copies.get(standInFont).withPage(index, (loaded) => {
      if (LETTER_OR_DIGIT.test(lacks + loaded.lost) && !salvage) throw missingFont();
      return use(pdfPage(pdfium, loaded));
    });
  }

  const withPage = (index, use) =>
    survivingCrash(pdfium, () =>
      document.withPage(index, (loaded) =>
        loaded.lost ? withStandIn(loaded.lost, index, use) : use(pdfPage(pdfium, loaded)),
      ),
    );

  return {
    kind: 'pdf',
    pageCount: document.pageCount,
    withPage,
    isDamaged: () => problem !== null,
    async verify() {
      for (let index = 0; index < Math.min(document.pageCount, MAX_FAX_PAGES); index++) {
        await withPage(index, () => {});
      }
    },
    close() {
      for (const open of [document, ...copies.values()]) open.close();
    },
  };
}
