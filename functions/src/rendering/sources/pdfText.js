import { forEachAnnotation, surveyAnnotation } from './pdfObjects.js';

// PDFium's built-in fonts have all of Latin-1.
const AT_RISK = /(?=[\u0100-\uffff])[\p{L}\p{N}\p{S}]/u;
const UNKNOWN = '\ufffd';
const NOT_A_CHARACTER = 0xfffe;
const INVISIBLE = 3;
const FREE_TEXT = 3;
const TEXT_FIELD = 6;

const isAbsent = (pdfium, font) => !pdfium.FPDFFont_GetIsEmbedded(font);

/** Some fonts answer for a character they lack with their empty box. */
function canDraw(pdfium, font, character) {
  const glyphOf = (code) => pdfium.FPDFFont_GetGlyphPath(font, code, 12);
  const glyph = glyphOf(character.charCodeAt(0));
  return glyph !== 0 && glyph !== glyphOf(NOT_A_CHARACTER);
}

function lostInContent(pdfium, page) {
  const text = pdfium.FPDFText_LoadPage(page);
  let lost = '';
  for (let index = 0, count = pdfium.FPDFText_CountChars(text); index < count; index++) {
    const isUnknown = pdfium.FPDFText_HasUnicodeMapError(text, index);
    const character = String.fromCharCode(pdfium.FPDFText_GetUnicode(text, index));
    if (!isUnknown && !AT_RISK.test(character)) continue;

    const object = pdfium.FPDFText_GetTextObject(text, index);
    const font = pdfium.FPDFTextObj_GetFont(object);
    const isShown = pdfium.FPDFTextObj_GetTextRenderMode(object) !== INVISIBLE;
    if (!isShown || !isAbsent(pdfium, font)) continue;
    if (isUnknown) lost += UNKNOWN;
    else if (!canDraw(pdfium, font, character)) lost += character;
  }
  pdfium.FPDFText_ClosePage(text);
  return lost;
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

function lostInAnnotation(pdfium, form, annotation) {
  const atRisk = [...typedText(pdfium, form, annotation)].filter((it) => AT_RISK.test(it));
  const fonts = atRisk.length > 0 ? [...surveyAnnotation(pdfium, annotation).fonts] : [];
  if (fonts.length === 0 || !fonts.every((font) => isAbsent(pdfium, font))) return '';
  return atRisk.filter((it) => !fonts.some((font) => canDraw(pdfium, font, it))).join('');
}

/** The characters of a page, its form and its notes that no font at hand can draw. */
export function lostCharacters(pdfium, { page, form }, fonts) {
  let lost = [...fonts].some((font) => isAbsent(pdfium, font)) ? lostInContent(pdfium, page) : '';
  forEachAnnotation(pdfium, page, (it) => (lost += lostInAnnotation(pdfium, form, it)));
  return lost;
}
