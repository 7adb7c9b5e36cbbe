import { drawImage } from './pdfImages.js';

// PDFium is slow to scale an image. So a large one that lies on the paper, or on a plain backdrop,
// is scaled by us, and PDFium draws the rest of the page over it. Anything in doubt is left to PDFium.

const MIN_DOTS = 200_000;
// In points, and under one dot. Strips that meet edge to edge overlap by less.
const SLIVER = 0.25;
// Each image is compared with all that came before it.
const MAX_EARLIER_OBJECTS = 500;
const RECTANGLE_POINTS = 5;

const indexesBelow = (count) => [...Array(count).keys()];

const boundsOf = (pdfium, object) =>
  pdfium.values(Float32Array, 4, (...sides) => pdfium.FPDFPageObj_GetBounds(object, ...sides));

const overlap = ([left, bottom, right, top], other) =>
  Math.min(right - other[0], other[2] - left, top - other[1], other[3] - bottom) > SLIVER;

/** Many programs clip to the page or to the image itself, which takes nothing from it. */
function isClipped(pdfium, object) {
  const clip = pdfium.FPDFPageObj_GetClipPath(object);
  const [left, bottom, right, top] = boundsOf(pdfium, object);
  const side = (at, low, high) => (at < low + SLIVER ? 0 : at > high - SLIVER ? 1 : NaN);
  const cornerOf = (segment) => {
    const [x, y] = pdfium.values(Float32Array, 2, (...out) =>
      pdfium.FPDFPathSegment_GetPoint(segment, ...out),
    );
    return side(x, left, right) + 2 * side(y, bottom, top);
  };
  const goesAround = (path) => {
    const count = pdfium.FPDFClipPath_CountPathSegments(clip, path);
    if (count < 4 || count > RECTANGLE_POINTS) return false;
    const corners = indexesBelow(count).map((at) =>
      cornerOf(pdfium.FPDFClipPath_GetPathSegment(clip, path, at)),
    );
    return ['01320132', '02310231'].some((round) => round.includes(corners.join('')));
  };
  return !indexesBelow(Math.max(0, pdfium.FPDFClipPath_CountPaths(clip))).every(goesAround);
}

/** Of the marks that content can have, only a layer's has a Type. */
function isInLayer(pdfium, object) {
  return Array.from({ length: pdfium.FPDFPageObj_CountMarks(object) }).some((_, at) => {
    const mark = pdfium.FPDFPageObj_GetMark(object, at);
    return pdfium.FPDFPageObjMark_GetParamValueType(mark, 'Type') !== 0;
  });
}

function liesFlat(pdfium, { object, index, box, width, height }) {
  return (
    index < MAX_EARLIER_OBJECTS &&
    box.rotation !== undefined &&
    Math.max(box.width * box.height, width * height) >= MIN_DOTS &&
    !pdfium.FPDFPageObj_HasTransparency(object) &&
    !isClipped(pdfium, object) &&
    !isInLayer(pdfium, object)
  );
}

/** The `scans` that we can draw, each with the objects `under` it, and the `backdrops` among those. */
function planScans(pdfium, page, images) {
  const flat = images.filter((image) => liesFlat(pdfium, image));
  const bounds = indexesBelow(flat.length && flat.at(-1).index + 1).map((index) =>
    boundsOf(pdfium, pdfium.FPDFPage_GetObject(page, index)),
  );
  const objectsUnder = (index) =>
    indexesBelow(index).filter((other) => overlap(bounds[index], bounds[other]));

  const [scans, backdrops] = [new Map(), new Set()];
  for (const image of flat) {
    const under = objectsUnder(image.index);
    const others = under.filter((index) => !scans.has(index));
    if (others.some((index) => objectsUnder(index).length > 0)) continue;
    scans.set(image.index, { ...image, under });
    for (const index of others) backdrops.add(index);
  }
  return { scans: [...scans.values()], backdrops };
}

/**
 * Draws the images that it can on `canvas()`, and has PDFium leave those out from then on.
 * `drawContent()` has PDFium draw whatever isn't left out.
 */
export async function drawScans(pdfium, { page, bytes }, images, { canvas, drawContent }) {
  const { scans, backdrops } = planScans(pdfium, page, images);
  const show = (index, isShown) =>
    pdfium.FPDFPageObj_SetIsActive(pdfium.FPDFPage_GetObject(page, index), isShown);

  if (backdrops.size > 0) {
    const all = indexesBelow(pdfium.FPDFPage_CountObjects(page));
    for (const index of all) show(index, backdrops.has(index));
    drawContent();
    for (const index of all) show(index, !backdrops.has(index));
  }
  const drawn = new Set(backdrops);
  for (const scan of scans) {
    if (!scan.under.every((index) => drawn.has(index))) continue;
    if (!(await drawImage(pdfium, bytes, scan, canvas))) continue;
    drawn.add(scan.index);
    show(scan.index, false);
  }
}
