import { tooComplex } from '../limits.js';
import { forEachAnnotation, surveyAnnotation } from './pdfObjects.js';
import { BEYOND_WESTERN, canDraw, isAbsent } from './pdfText.js';

// PDFium draws a form value or a note in the font that the file names for it, and drops each letter
// that this font can't encode. We draw those texts ourselves.

const FREE_TEXT = 3;
const [COMBO_BOX, TEXT_FIELD] = [4, 6];
const [MULTILINE, PASSWORD, COMB] = [1 << 12, 1 << 13, 1 << 24];
const NORMAL = 0;
const AUTOMATIC_SIZE = 12;
const MAX_CHARACTERS = 20_000;

const wide = (pdfium, call) => pdfium.text(call, 'utf16le');

const appearanceOf = (pdfium, annotation) =>
  wide(pdfium, (...out) => pdfium.FPDFAnnot_GetAP(annotation, NORMAL, ...out));

function chosenLabel(pdfium, form, annotation) {
  for (let at = 0, count = pdfium.FPDFAnnot_GetOptionCount(form, annotation); at < count; at++) {
    if (!pdfium.FPDFAnnot_IsOptionSelected(form, annotation, at)) continue;
    return wide(pdfium, (...out) => pdfium.FPDFAnnot_GetOptionLabel(form, annotation, at, ...out));
  }
  return '';
}

function typedText(pdfium, form, annotation) {
  if (pdfium.FPDFAnnot_GetSubtype(annotation) === FREE_TEXT) {
    return wide(pdfium, (...out) =>
      pdfium.FPDFAnnot_GetStringValue(annotation, 'Contents', ...out),
    );
  }
  const value = () =>
    wide(pdfium, (...out) => pdfium.FPDFAnnot_GetFormFieldValue(form, annotation, ...out));
  const type = pdfium.FPDFAnnot_GetFormFieldType(form, annotation);
  if (type === COMBO_BOX) return chosenLabel(pdfium, form, annotation) || value();
  if (type !== TEXT_FIELD) return '';
  return pdfium.FPDFAnnot_GetFormFieldFlags(form, annotation) & PASSWORD ? '' : value();
}

/**
 * The typed texts that go beyond Western letters, by the place of their annotation, each with the
 * appearance that the file `stored`. It must be read before PDFium makes appearances of its own.
 */
export function findTypedTexts(pdfium, page, form) {
  const found = new Map();
  forEachAnnotation(pdfium, page, (annotation, index) => {
    const text = typedText(pdfium, form, annotation);
    if (!BEYOND_WESTERN.test(text)) return;
    found.set(index, { text, stored: appearanceOf(pdfium, annotation) });
  });
  return found;
}

function losesLetters(pdfium, annotation, { text, stored }) {
  if (!stored || appearanceOf(pdfium, annotation) !== stored) return true;
  const fonts = [...surveyAnnotation(pdfium, annotation).fonts];
  if (fonts.length === 0 || !fonts.every((font) => isAbsent(pdfium, font))) return false;
  const isLost = (it) =>
    BEYOND_WESTERN.test(it) && !fonts.some((font) => canDraw(pdfium, font, it));
  return [...new Set(text)].some(isLost);
}

/** The annotation's size as its text reads, and the `matrix` from there to the page. */
function frameOf(pdfium, annotation) {
  const floats = (count, read) =>
    pdfium.values(Float32Array, count, (out) => read(annotation, out));
  const [x1, y1, x2, y2] = floats(4, pdfium.FPDFAnnot_GetRect);
  const [across, up] = floats(6, (it, out) => pdfium.EPDFAnnot_GetAPMatrix(it, NORMAL, out));
  const sin = Math.sign(Math.round(up));
  const cos = sin ? 0 : Math.sign(across) || 1;
  const sides = [Math.abs(x2 - x1), Math.abs(y2 - y1)];
  const [width, height] = sin ? sides.reverse() : sides;
  const x = (x1 + x2 - cos * width + sin * height) / 2;
  const y = (y1 + y2 - sin * width - cos * height) / 2;
  return { width, height, matrix: [cos, sin, -sin, cos, x, y] };
}

function styleOf(pdfium, form, annotation) {
  const float = (read) => pdfium.values(Float32Array, 1, read)[0];
  const number = (key) => float((out) => pdfium.FPDFAnnot_GetNumberValue(annotation, key, out));
  const isNote = pdfium.FPDFAnnot_GetSubtype(annotation) === FREE_TEXT;
  const flags = isNote ? MULTILINE : pdfium.FPDFAnnot_GetFormFieldFlags(form, annotation);
  const own = wide(pdfium, (...out) => pdfium.FPDFAnnot_GetStringValue(annotation, 'DA', ...out));
  const size = isNote
    ? Number(own.match(/\s(\d{1,3}(\.\d+)?)\s+Tf/)?.[1])
    : float((out) => pdfium.FPDFAnnot_GetFontSize(form, annotation, out));
  const colour = pdfium.values(Uint32Array, 3, (...out) =>
    pdfium.FPDFAnnot_GetFontColor(form, annotation, ...out),
  );
  return {
    isNote,
    size: size > 0 ? size : AUTOMATIC_SIZE,
    colour: colour.map((channel) => channel / 255),
    alignment: number('Q'),
    isMultiline: Boolean(flags & MULTILINE),
    cells: flags & COMB ? number('MaxLen') : 0,
  };
}

/** Gives each of the `typed` texts that would lose a letter an appearance with all of them. */
export async function redrawTypedTexts(pdfium, page, form, typed) {
  if (typed.size === 0) return;
  const { operation, typeset } = await import('./typeset.js');
  forEachAnnotation(pdfium, page, (annotation, index) => {
    if (!typed.has(index) || !losesLetters(pdfium, annotation, typed.get(index))) return;
    const { text } = typed.get(index);
    if (text.length > MAX_CHARACTERS) throw tooComplex();
    const box = { ...frameOf(pdfium, annotation), ...styleOf(pdfium, form, annotation) };
    const place = operation(box.matrix, 'cm');
    // The old appearance still gives the border and the fill. "3 Tr" hides its text.
    const frame = `q ${box.isNote ? '' : place} 3 Tr ${appearanceOf(pdfium, annotation)}\nQ`;
    const content = `${frame} ${place} ${operation(box.colour, 'rg')} ${typeset(text, box)}`;
    const pointer = pdfium.copyIn(Buffer.from(`${content}\0`, 'utf16le'));
    pdfium.FPDFAnnot_SetAP(annotation, NORMAL, pointer);
    pdfium.free(pointer);
  });
}
