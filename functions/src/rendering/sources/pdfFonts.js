import { FONTS, readFont } from '../fontFiles.js';

// The Windows character sets by which PDFium asks. A font's handle is its character set.
const FALLBACKS = new Map([
  [128, FONTS.japanese],
  [129, FONTS.korean],
  [134, FONTS.chinese],
  [136, FONTS.chinese],
]);
const WHOLE_FILE = 0;

/** Without these, text in a font that the PDF names but doesn't embed is drawn as nothing. */
export function offerFallbackFonts(pdfium) {
  const { addFunction, setValue, stringToUTF8 } = pdfium.runtime;

  const mapFont = (_self, _weight, _italic, charset) => (FALLBACKS.has(charset) ? charset : 0);

  function getFontData(_self, handle, table, buffer, size) {
    if (table !== WHOLE_FILE) return 0;
    const font = readFont(FALLBACKS.get(handle));
    if (size >= font.length) pdfium.view(buffer, size).set(font);
    return font.length;
  }

  function getFaceName(_self, handle, buffer, size) {
    const name = FALLBACKS.get(handle);
    if (size > name.length) stringToUTF8(name, buffer, size);
    return name.length + 1;
  }

  // FPDF_SYSFONTINFO, from fpdf_sysfontinfo.h.
  const fields = Object.values({
    version: 1,
    Release: 0,
    EnumFonts: 0,
    MapFont: addFunction(mapFont, 'iiiiiiii'),
    GetFont: 0,
    GetFontData: addFunction(getFontData, 'iiiiii'),
    GetFaceName: addFunction(getFaceName, 'iiiii'),
    GetFontCharset: addFunction((_self, handle) => handle, 'iii'),
    DeleteFont: 0,
  });
  const info = pdfium.malloc(4 * fields.length);
  fields.forEach((value, index) => setValue(info + 4 * index, value, 'i32'));
  pdfium.FPDF_SetSystemFontInfo(info);
}
