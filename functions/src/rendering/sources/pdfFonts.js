import { readFileSync } from 'node:fs';
import { FONTS, pathOfFont } from '../fontFiles.js';

// PDFium asks by Windows character set.
const [ANSI, SYMBOL] = [0, 2];
const EAST_ASIAN = {
  128: FONTS.japanese,
  129: FONTS.korean,
  134: FONTS.chinese,
  136: FONTS.chinese,
};
const BOLD = 600;
const WHOLE_FILE = 0;

/**
 * Without these, text in a font that the PDF names but doesn't embed is drawn as nothing. While
 * `pdfium.standIn` is set, it chooses them instead.
 */
export function offerFallbackFonts(pdfium) {
  const { addFunction, setValue, stringToUTF8, UTF8ToString } = pdfium.runtime;
  const lent = new Map();
  let lastHandle = 0;

  /** Null leaves it to PDFium's own fonts, which serve Western text and symbols. */
  function choose(charset, face, weight) {
    if (charset === SYMBOL) return null;
    if (pdfium.standIn) return pdfium.standIn(face, weight >= BOLD || face.includes('Bold'));
    if (charset === ANSI) return null;
    const name = EAST_ASIAN[charset] ?? FONTS.arimo;
    return { name, bytes: readFileSync(pathOfFont(name)) };
  }

  function mapFont(_self, weight, _italic, charset, _pitch, face) {
    const font = choose(charset, UTF8ToString(face), weight);
    if (!font) return 0;
    lent.set(++lastHandle, { ...font, charset });
    return lastHandle;
  }

  function getFontData(_self, handle, table, buffer, size) {
    if (table !== WHOLE_FILE) return 0;
    const { bytes } = lent.get(handle);
    if (size >= bytes.length) pdfium.view(buffer, size).set(bytes);
    return bytes.length;
  }

  function getFaceName(_self, handle, buffer, size) {
    const { name } = lent.get(handle);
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
    GetFontCharset: addFunction((_self, handle) => lent.get(handle).charset, 'iii'),
    DeleteFont: addFunction((_self, handle) => lent.delete(handle), 'vii'),
  });
  const info = pdfium.malloc(4 * fields.length);
  fields.forEach((value, index) => setValue(info + 4 * index, value, 'i32'));
  pdfium.FPDF_SetSystemFontInfo(info);
}
