import { Refusal, refusal } from '@faxwren/domain/refusal.js';
import { discardPdfium, loadPdfium } from './pdfium.js';
import { surveyPage } from './pdfObjects.js';
import { pdfPage } from './pdfPage.js';
import { keyFinder } from './pdfScans.js';

const DYNAMIC_XFA = 2;

export async function openPdf(bytes) {
  const pdfium = await loadPdfium();
  const file = pdfium.malloc(bytes.length);
  pdfium.view(file, bytes.length).set(bytes);
  const document = pdfium.FPDF_LoadMemDocument(file, bytes.length, '');
  if (!document) {
    pdfium.free(file);
    throw refusal('unreadable_pdf');
  }
  const formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
  const form = pdfium.PDFiumExt_InitFormFillEnvironment(document, formInfo);

  const hasKey = keyFinder(bytes);

  function close() {
    if (pdfium.hasCrashed) return;
    pdfium.PDFiumExt_ExitFormFillEnvironment(form);
    pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
    pdfium.FPDF_CloseDocument(document);
    pdfium.free(file);
  }

  if (pdfium.FPDF_GetFormType(document) === DYNAMIC_XFA) {
    close();
    throw refusal('dynamic_form');
  }

  async function withPage(index, use) {
    const page = pdfium.FPDF_LoadPage(document, index);
    if (!page) throw refusal('unreadable_pdf');
    pdfium.FORM_OnAfterLoadPage(page, form);
    try {
      return await use(pdfPage(pdfium, { page, form, hasKey }, surveyPage(pdfium, page).images));
    } catch (error) {
      if (!(error instanceof Refusal)) discardPdfium(pdfium);
      throw error;
    } finally {
      pdfium.FORM_OnBeforeClosePage(page, form);
      pdfium.FPDF_ClosePage(page);
    }
  }

  const verify = () => withPage(0, () => {});
  return { kind: 'pdf', pageCount: pdfium.FPDF_GetPageCount(document), withPage, verify, close };
}
