import { Refusal, refusal } from '@faxwren/domain/refusal.js';
import { isCutShort, valueOfKey } from './pdfBytes.js';
import { loadDocument } from './pdfDocument.js';
import { loadPdfium, survivingCrash } from './pdfium.js';
import { pdfPage } from './pdfPage.js';
import { findFontNeeds } from './pdfText.js';

const DYNAMIC_XFA = 2;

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

export async function openPdf(bytes, { salvage }) {
  const pdfium = await loadPdfium();
  const document = await survivingCrash(pdfium, () => loadDocument(pdfium, bytes));
  const problem = problemWith(pdfium, document, bytes);
  if (problem && !salvage) {
    document.close();
    throw problem;
  }

  // Better a plainer typeface than a missing letter. A document keeps the fonts that it has loaded,
  // so the stand-in takes a copy of its own.
  async function withStandIn(needs, index, use) {
    const { standInFor } = await import('./standInFont.js');
    const copy = loadDocument(pdfium, bytes, standInFor(needs));
    return copy.withPage(index, (loaded) => use(pdfPage(pdfium, loaded))).finally(copy.close);
  }

  const withPage = (index, use) =>
    survivingCrash(pdfium, () =>
      document.withPage(index, (loaded) => {
        const needs = findFontNeeds(pdfium, loaded);
        return needs ? withStandIn(needs, index, use) : use(pdfPage(pdfium, loaded));
      }),
    );

  return {
    kind: 'pdf',
    pageCount: document.pageCount,
    withPage,
    isDamaged: () => problem !== null,
    verifyPage: (index) => withPage(index, () => {}),
    close: document.close,
  };
}
