import { checkPixels } from '../limits.js';

const [TEXT, IMAGE, FORM] = [1, 3, 5];
const [FREE_TEXT, LINE, POLYGON, POLYLINE, STAMP, WIDGET] = [3, 4, 7, 8, 13, 20];
const LEFT_UNDRAWN = [FREE_TEXT, LINE, POLYGON, POLYLINE];
const IDENTITY = [1, 0, 0, 1, 0, 0];

const apply = ([a, b, c, d, e, f], [x, y]) => [a * x + c * y + e, b * x + d * y + f];

function multiply(outer, [a, b, c, d, e, f]) {
  const turn = [...outer.slice(0, 4), 0, 0];
  return [...apply(turn, [a, b]), ...apply(turn, [c, d]), ...apply(outer, [e, f])];
}

function collect(pdfium, found, object, { outer = IDENTITY, index }) {
  const type = pdfium.FPDFPageObj_GetType(object);
  if (type === TEXT) found.fonts.add(pdfium.FPDFTextObj_GetFont(object));
  if (type !== IMAGE && type !== FORM) return;

  const own = pdfium.values(Float32Array, 6, (out) => pdfium.FPDFPageObj_GetMatrix(object, out));
  const matrix = multiply(outer, own);
  if (type === FORM) {
    for (let at = 0, count = pdfium.FPDFFormObj_CountObjects(object); at < count; at++) {
      collect(pdfium, found, pdfium.FPDFFormObj_GetObject(object, at), { outer: matrix });
    }
    return;
  }
  const [width, height] = pdfium.values(Uint32Array, 2, (...size) =>
    pdfium.FPDFImageObj_GetImagePixelSize(object, ...size),
  );
  checkPixels({ width, height });
  const corner = (x, y) => apply(matrix, [x, y]);
  const corners = [corner(0, 1), corner(1, 1), corner(1, 0), corner(0, 0)];
  found.images.push({ object, index, width, height, corners });
}

export function surveyAnnotation(pdfium, annotation) {
  const found = { images: [], fonts: new Set() };
  for (let at = 0, count = pdfium.FPDFAnnot_GetObjectCount(annotation); at < count; at++) {
    collect(pdfium, found, pdfium.FPDFAnnot_GetObject(annotation, at), {});
  }
  return found;
}

/** A pasted photo or signature is a stamp, whose image fills the annotation's rectangle. */
function imagesInStamp(pdfium, annotation) {
  if (pdfium.FPDFAnnot_GetSubtype(annotation) !== STAMP) return [];
  const [left, top, right, bottom] = pdfium.values(Float32Array, 4, (rectangle) =>
    pdfium.FPDFAnnot_GetRect(annotation, rectangle),
  );
  const corners = [
    [left, top],
    [right, bottom],
  ];
  return surveyAnnotation(pdfium, annotation).images.map((image) => ({ ...image, corners }));
}

export function forEachAnnotation(pdfium, page, use) {
  for (let index = 0, count = pdfium.FPDFPage_GetAnnotCount(page); index < count; index++) {
    const annotation = pdfium.FPDFPage_GetAnnot(page, index);
    use(annotation, index);
    pdfium.FPDFPage_CloseAnnot(annotation);
  }
}

export function hasFields(pdfium, page) {
  const subtypes = new Set();
  forEachAnnotation(pdfium, page, (it) => subtypes.add(pdfium.FPDFAnnot_GetSubtype(it)));
  return subtypes.has(WIDGET);
}

/** A file may leave it to the reader to draw an annotation. PDFium does that for only some kinds. */
export function addMissingAppearances(pdfium, page) {
  forEachAnnotation(pdfium, page, (annotation) => {
    const isLeftOut = LEFT_UNDRAWN.includes(pdfium.FPDFAnnot_GetSubtype(annotation));
    if (isLeftOut && !pdfium.FPDFAnnot_HasKey(annotation, 'AP')) {
      pdfium.EPDFAnnot_GenerateAppearance(annotation);
    }
  });
}

/**
 * A page's `fonts` and `images`, without decoding any. An image has its `corners` on the page,
 * clockwise from its own top left, and its `index` among the page's objects unless it is nested.
 */
export function surveyPage(pdfium, page) {
  const found = { images: [], fonts: new Set() };
  for (let index = 0, count = pdfium.FPDFPage_CountObjects(page); index < count; index++) {
    collect(pdfium, found, pdfium.FPDFPage_GetObject(page, index), { index });
  }
  forEachAnnotation(pdfium, page, (it) => found.images.push(...imagesInStamp(pdfium, it)));
  return found;
}

const ROTATIONS = { '1,0,0,1': 0, '0,1,-1,0': 90, '-1,0,0,-1': 180, '0,-1,1,0': 270 };

/** Where an image falls in the page's `box`. It has a `rotation` unless it is askew or mirrored. */
export function boxOfImage(pdfium, page, { corners }, { left, top, width, height, rotation }) {
  const points = corners.map(([x, y]) =>
    pdfium.values(Int32Array, 2, (...out) =>
      pdfium.FPDF_PageToDevice(page, left, top, width, height, rotation / 90, x, y, ...out),
    ),
  );
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const sides = [xs[1] - xs[0], ys[1] - ys[0], xs[3] - xs[0], ys[3] - ys[0]];
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    width: Math.max(...xs) - Math.min(...xs),
    height: Math.max(...ys) - Math.min(...ys),
    rotation: ROTATIONS[sides.map(Math.sign)],
  };
}
