import { Refusal } from '@faxwren/domain/refusal.js';

export const WINDOWS_EXTRAS = '€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ';
/** Whatever has ink, beyond the Western set that PDFium's own fonts and form fields can show. */
export const BEYOND_WESTERN = new RegExp(
  String.raw`[^ -ÿ${WINDOWS_EXTRAS}\s\p{Cc}\p{Cf}\p{Co}\p{Cn}]`,
  'u',
);
export const WINGDINGS_NAME = /^Wingdings(?![ -]?\d)/;
// Most Western fonts number their glyphs alike. These don't.
const OWN_GLYPH_ORDER = /Calibri|Cambria/i;
const MAX_STRAY_GLYPHS = 8;
const NOT_A_CHARACTER = 0xfffe;
const INVISIBLE = 3;
// Programs leave these in their strings: nothing, a tab and line ends.
const CONTROL_CODES = [0, 9, 10, 13];

export const isAbsent = (pdfium, font) => !pdfium.FPDFFont_GetIsEmbedded(font);

/** Some fonts answer for a character they lack with their empty box. */
export function canDraw(pdfium, font, character) {
  const glyphOf = (code) => pdfium.FPDFFont_GetGlyphPath(font, code, 12);
  const glyph = glyphOf(character.charCodeAt(0));
  return glyph !== 0 && glyph !== glyphOf(NOT_A_CHARACTER);
}

const missingFont = () =>
  new Refusal(
    'missing_font',
    "Some text needs a font that this PDF doesn't include. Print it to PDF and add that copy.",
  );

/** Calls `use(font, character)`, with null for a character that is known only by glyph number. */
function forEachUnusual(pdfium, page, use) {
  // These two are called for every character, so they go without the wrapper's conversions.
  const { FPDFText_GetUnicode, FPDFText_HasUnicodeMapError } = pdfium.runtime.wasmExports;
  const text = pdfium.FPDFText_LoadPage(page);
  for (let index = 0, count = pdfium.FPDFText_CountChars(text); index < count; index++) {
    const code = FPDFText_GetUnicode(text, index);
    const isUnknown = FPDFText_HasUnicodeMapError(text, index) && !CONTROL_CODES.includes(code);
    if (!isUnknown && (code < 0x100 || !BEYOND_WESTERN.test(String.fromCharCode(code)))) continue;

    const object = pdfium.FPDFText_GetTextObject(text, index);
    if (pdfium.FPDFTextObj_GetTextRenderMode(object) === INVISIBLE) continue;
    use(pdfium.FPDFTextObj_GetFont(object), isUnknown ? null : String.fromCharCode(code));
  }
  pdfium.FPDFText_ClosePage(text);
}

/**
 * The unusual `characters` that a page shows in fonts it doesn't embed, and the names of the fonts
 * that are `lacking` some, or null if none is. Refuses text that would come out as other letters.
 */
export function findFontNeeds(pdfium, { page, fonts }) {
  const absent = new Map([...fonts].filter((it) => isAbsent(pdfium, it)).map((it) => [it, []]));
  if (absent.size === 0) return null;
  forEachUnusual(pdfium, page, (font, character) => absent.get(font)?.push(character));

  const lacking = [];
  for (const [font, characters] of absent) {
    const name = pdfium.text((...out) => pdfium.FPDFFont_GetBaseFontName(font, ...out));
    const unknown = characters.filter((it) => it === null).length;
    if (unknown > MAX_STRAY_GLYPHS && OWN_GLYPH_ORDER.test(name)) throw missingFont();
    const isLost = (it) => it === null || !canDraw(pdfium, font, it);
    if (WINGDINGS_NAME.test(name) || [...new Set(characters)].some(isLost)) lacking.push(name);
  }
  const characters = new Set([...absent.values()].flat().filter(Boolean));
  return lacking.length > 0 ? { characters, lacking } : null;
}
