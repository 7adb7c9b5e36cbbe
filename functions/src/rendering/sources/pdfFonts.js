import { readFileSync, statSync } from 'node:fs';
import { FONTS, pathOfFont } from '../fontFiles.js';

// The Windows character sets by which PDFium asks. A font's handle is its character set plus 1.
const [ANSI, SYMBOL] = [0, 2];
const FALLBACKS = new Map([
  [128, FONTS.japanese],
  [129, FONTS.korean],
  [134, FONTS.chinese],
  [136, FONTS.chinese],
]);
const WHOLE_FILE = 0;

/** Without these, text in a font that the PDF names but doesn't embed is drawn as nothing. */
export function offerFallbackFonts(pdfium) {
  const { addFunction, setValue, stringToUTF8, UTF8ToString } = pdfium.runtime;

  const fontOf = (handle) => FALLBACKS.get(handle - 1) ?? FONTS.arimo;

  // PDFium's own fonts serve Western text well. A letter they lack is looked for in "Helvetica", so
  // that one is Arimo, which has its widths and also Vietnamese, Greek, Cyrillic and Hebrew.
  function mapFont(_self, _weight, _italic, charset, _pitch, face) {
    const wantsArimo = pdfium.usesArimoForAll || UTF8ToString(face) === 'Helvetica';
    return charset === SYMBOL || (charset === ANSI && !wantsArimo) ? 0 : charset + 1;
  }

  function getFontData(_self, handle, table, buffer, size) {
    if (table !== WHOLE_FILE) return 0;
    const path = pathOfFont(fontOf(handle));
    const needed = statSync(path).size;
    if (size >= needed) pdfium.view(buffer, size).set(readFileSync(path));
    return needed;
  }

  function getFaceName(_self, handle, buffer, size) {
    const name = fontOf(handle);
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
    GetFontCharset: addFunction((_self, handle) => handle - 1, 'iii'),
    DeleteFont: 0,
  });
  const info = pdfium.malloc(4 * fields.length);
  fields.forEach((value, index) => setValue(info + 4 * index, value, 'i32'));
  pdfium.FPDF_SetSystemFontInfo(info);
}
