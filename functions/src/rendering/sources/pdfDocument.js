import { refusal } from '@faxwren/domain/refusal.js';
import { addMissingAppearances, surveyPage } from './pdfObjects.js';
import { lostCharacters } from './pdfText.js';

/** A PDF held open in PDFium. `standInFont` replaces every Western font that it doesn't embed. */
export function loadDocument(pdfium, bytes, { standInFont = 0 } = {}) {
  const memory = pdfium.malloc(bytes.length);
  pdfium.view(memory, bytes.length).set(bytes);
  const handle = pdfium.FPDF_LoadMemDocument(memory, bytes.length, '');
  if (!handle) {
    pdfium.free(memory);
    throw refusal('unreadable_pdf');
  }
  // Without a form environment, PDFium leaves out what was typed into a form.
  const formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
  const form = pdfium.PDFiumExt_InitFormFillEnvironment(handle, formInfo);

  async function withPage(index, use) {
    pdfium.standInFont = standInFont;
    const page = pdfium.FPDF_LoadPage(handle, index);
    if (!page) throw refusal('unreadable_pdf');
    pdfium.FORM_OnAfterLoadPage(page, form);
    try {
      addMissingAppearances(pdfium, page);
      const { images, fonts } = surveyPage(pdfium, page);
      const lost = lostCharacters(pdfium, { page, form }, fonts);
      return await use({ page, form, bytes, images, lost });
    } finally {
      pdfium.FORM_OnBeforeClosePage(page, form);
      pdfium.FPDF_ClosePage(page);
    }
  }

  function close() {
    if (pdfium.hasCrashed) return;
    pdfium.PDFiumExt_ExitFormFillEnvironment(form);
    pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
    pdfium.FPDF_CloseDocument(handle);
    pdfium.free(memory);
  }

  return { handle, pageCount: pdfium.FPDF_GetPageCount(handle), withPage, close };
}
