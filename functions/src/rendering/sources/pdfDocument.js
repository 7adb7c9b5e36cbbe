import { refusal } from '@faxwren/domain/refusal.js';
import { survivingCrash } from './pdfium.js';
import { addMissingAppearances, hasFields, surveyPage } from './pdfObjects.js';
import { findTypedTexts, redrawTypedTexts } from './pdfTypedText.js';

/** A PDF held open in PDFium. A `standIn` replaces the fonts that it doesn't embed. */
export function loadDocument(pdfium, bytes, standIn) {
  const memory = pdfium.copyIn(bytes);
  const handle = pdfium.FPDF_LoadMemDocument(memory, bytes.length, '');
  if (!handle) {
    pdfium.free(memory);
    throw refusal('unreadable_pdf');
  }
  // Without a form environment, PDFium leaves out what was typed into a form.
  const formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
  const environment = pdfium.PDFiumExt_InitFormFillEnvironment(handle, formInfo);

  async function prepare(page) {
    const typed = findTypedTexts(pdfium, page, environment);
    const form = hasFields(pdfium, page) ? environment : null;
    if (form) pdfium.FORM_OnAfterLoadPage(page, form);
    addMissingAppearances(pdfium, page);
    await redrawTypedTexts(pdfium, page, environment, typed);
    return { page, form, bytes, ...surveyPage(pdfium, page) };
  }

  async function withPage(index, use) {
    pdfium.standIn = standIn;
    const page = pdfium.FPDF_LoadPage(handle, index);
    if (!page) throw refusal('unreadable_pdf');
    try {
      return await survivingCrash(pdfium, async () => use(await prepare(page)));
    } finally {
      if (!pdfium.hasCrashed) {
        pdfium.FORM_OnBeforeClosePage(page, environment);
        pdfium.FPDF_ClosePage(page);
      }
    }
  }

  function close() {
    if (pdfium.hasCrashed) return;
    pdfium.PDFiumExt_ExitFormFillEnvironment(environment);
    pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
    pdfium.FPDF_CloseDocument(handle);
    pdfium.free(memory);
  }

  return { handle, pageCount: pdfium.FPDF_GetPageCount(handle), withPage, close };
}
