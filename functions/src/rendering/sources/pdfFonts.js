import { readFileSync, statSync } from 'node:fs';
import { FONTS, pathOfFont } from '../fontFiles.js';

// PDFium asks by Windows character set. A font's handle is its place in this list, from 1.
const [ANSI, SYMBOL] = [0, 2];
const FALLBACKS = [
  { file: FONTS.korean, charsets: [129], script: /\p{sc=Hangul}/u },
  { file: FONTS.japanese, charsets: [128], script: /[\p{sc=Hiragana}\p{sc=Katakana}]/u },
  { file: FONTS.chinese, charsets: [134, 136], script: /\p{sc=Han}/u },
  // Vietnamese, Greek, Cyrillic and Hebrew, with the widths of Helvetica.
  { file: FONTS.arimo, charsets: [ANSI], script: /./ },
];
const WHOLE_FILE = 0;

const handleWhere = (fits) => FALLBACKS.findIndex(fits) + 1 || FALLBACKS.length;

/** The `standInFont` likeliest to have these characters, and those of them that it `lacks`. */
export async function standInFor(characters) {
  const { openSync } = await import('fontkit');
  const standInFont = handleWhere(({ script }) => script.test(characters));
  const face = openSync(pathOfFont(FALLBACKS[standInFont - 1].file));
  const lacks = [...characters].filter((it) => !face.hasGlyphForCodePoint(it.codePointAt(0)));
  return { standInFont, lacks: lacks.join('') };
}

/** Without these, text in a font that the PDF names but doesn't embed is drawn as nothing. */
export function offerFallbackFonts(pdfium) {
  const { addFunction, setValue, stringToUTF8 } = pdfium.runtime;
  const fontOf = (handle) => FALLBACKS[handle - 1].file;

  /** 0 leaves it to PDFium's own fonts, which serve Western text. */
  function mapFont(_self, _weight, _italic, charset) {
    if (charset === SYMBOL) return 0;
    if (charset === ANSI) return pdfium.standInFont;
    return handleWhere(({ charsets }) => charsets.includes(charset));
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
    GetFontCharset: addFunction((_self, handle) => FALLBACKS[handle - 1].charsets[0], 'iii'),
    DeleteFont: 0,
  });
  const info = pdfium.malloc(4 * fields.length);
  fields.forEach((value, index) => setValue(info + 4 * index, value, 'i32'));
  pdfium.FPDF_SetSystemFontInfo(info);
}
