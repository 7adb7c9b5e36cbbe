import { forEachAnnotation, surveyAnnotation } from './pdfObjects.js';

// PDFium's built-in fonts have all of Latin-1.
const LETTER_AT_RISK = /(?=[\u0100-\uffff])[\p{L}\p{N}]/u;
const INVISIBLE = 3;
const FREE_TEXT = 3;
const TEXT_FIELD = 6;

const isAbsent = (pdfium, font) => !pdfium.FPDFFont_GetIsEmbedded(font);
const canDraw = (pdfium, font, letter) =>
  pdfium.FPDFFont_GetGlyphPath(font, letter.charCodeAt(0), 12) !== 0;

function losesPageText(pdfium, page) {
  const text = pdfium.FPDFText_LoadPage(page);
  function isLost(index) {
    const letter = String.fromCharCode(pdfium.FPDFText_GetUnicode(text, index));
    if (!LETTER_AT_RISK.test(letter)) return false;
    const object = pdfium.FPDFText_GetTextObject(text, index);
    const font = pdfium.FPDFTextObj_GetFont(object);
    const isShown = pdfium.FPDFTextObj_GetTextRenderMode(object) !== INVISIBLE;
    return isShown && isAbsent(pdfium, font) && !canDraw(pdfium, font, letter);
  }
  let index = pdfium.FPDFText_CountChars(text) - 1;
  while (index >= 0 && !isLost(index)) index--;
  pdfium.FPDFText_ClosePage(text);
  return index >= 0;
}

function typedText(pdfium, form, annotation) {
  if (pdfium.FPDFAnnot_GetSubtype(annotation) === FREE_TEXT) {
    const contents = (...out) => pdfium.FPDFAnnot_GetStringValue(annotation, 'Contents', ...out);
    return pdfium.text(contents, 'utf16le');
  }
  if (pdfium.FPDFAnnot_GetFormFieldType(form, annotation) !== TEXT_FIELD) return '';
  const value = (...out) => pdfium.FPDFAnnot_GetFormFieldValue(form, annotation, ...out);
  return pdfium.text(value, 'utf16le');
}

function losesTypedText(pdfium, form, annotation) {
  const letters = [...typedText(pdfium, form, annotation)].filter((it) => LETTER_AT_RISK.test(it));
  const fonts = letters.length > 0 ? [...surveyAnnotation(pdfium, annotation).fonts] : [];
  if (fonts.length === 0 || !fonts.every((font) => isAbsent(pdfium, font))) return false;
  return letters.some((letter) => !fonts.some((font) => canDraw(pdfium, font, letter)));
}

/** Whether a page, its form or its notes have letters that no font at hand can draw. */
export function losesText(pdfium, { page, form }, fonts) {
  let loses = [...fonts].some((font) => isAbsent(pdfium, font)) && losesPageText(pdfium, page);
  forEachAnnotation(pdfium, page, (it) => (loses ||= losesTypedText(pdfium, form, it)));
  return loses;
}
