import { formatOf } from '@faxwren/domain/fileFormat.js';
import { refusal } from '@faxwren/domain/refusal.js';
import { turned } from '../boxes.js';
import { paste } from '../canvas.js';
import { scaleG4 } from '../format/g4Scaler.js';
import { fromRaw, greyInPlace, greyPixels, loadImage, rotatePixels } from './imagePage.js';
import { dictionaryOf } from './pdfBytes.js';

// PDFium is slow to scale an image. So a large one that simply lies on the paper is scaled here,
// and PDFium draws the rest of the page over it. Anything in doubt is left to PDFium.

const MIN_DOTS = 200_000;
// PDFium can scale a larger one without a second copy of it in memory.
const MAX_DECODED_BYTES = 40e6;
const [DEVICE_GREY, DEVICE_RGB, CAL_GREY, CAL_RGB, ICC_BASED] = [1, 2, 4, 5, 7];
const PLAIN_COLOUR_SPACES = [DEVICE_GREY, DEVICE_RGB, CAL_GREY, CAL_RGB, ICC_BASED];
const CHANNELS_OF_FORMAT = { 1: 1, 2: 3 };

const SEE_THROUGH = /\/(S?Mask|OC\b|ImageMask(?!\s*false))/;
const REMAPPED = /\/(Decode\b(?!\s*\[\s*(0\s+1\s*)+\])|ColorTransform\s*0)/;

export function encodingOf(pdfium, page, { object }) {
  const last = pdfium.FPDFImageObj_GetImageFilterCount(object) - 1;
  const filter = pdfium.text((...out) => pdfium.FPDFImageObj_GetImageFilter(object, last, ...out));
  // Asking about a JPEG 2000 image would decode all of it.
  if (filter === 'JPXDecode') return { filter, bitsPerPixel: 24 };
  const [, , , , bitsPerPixel, colourSpace] = pdfium.values(Uint32Array, 7, (out) =>
    pdfium.FPDFImageObj_GetImageMetadata(object, page, out),
  );
  return { filter, bitsPerPixel, colourSpace };
}

function coversUndrawnObject(pdfium, page, { object, index }, drawn) {
  const boundsOf = (it) =>
    pdfium.values(Float32Array, 4, (...sides) => pdfium.FPDFPageObj_GetBounds(it, ...sides));
  const [left, bottom, right, top] = boundsOf(object);
  for (let at = 0; at < index; at++) {
    if (drawn.has(at)) continue;
    const other = boundsOf(pdfium.FPDFPage_GetObject(page, at));
    if (other[0] < right && other[2] > left && other[1] < top && other[3] > bottom) return true;
  }
  return false;
}

/** Of the marks that content can have, only a layer's has a Type. */
function isInLayer(pdfium, object) {
  return Array.from({ length: pdfium.FPDFPageObj_CountMarks(object) }).some((_, at) => {
    const mark = pdfium.FPDFPageObj_GetMark(object, at);
    return pdfium.FPDFPageObjMark_GetParamValueType(mark, 'Type') !== 0;
  });
}

function liesFlat(pdfium, { object, index, box }) {
  return (
    index !== undefined &&
    box.rotation !== undefined &&
    box.width * box.height >= MIN_DOTS &&
    !pdfium.FPDFPageObj_HasTransparency(object) &&
    pdfium.FPDFClipPath_CountPaths(pdfium.FPDFPageObj_GetClipPath(object)) <= 0 &&
    !isInLayer(pdfium, object)
  );
}

async function scaleJpeg(jpeg, { box, width, height }) {
  const image = loadImage(jpeg, { autoOrient: false, ignoreIcc: true });
  const stated = await image.metadata();
  const isAsDeclared = stated.width === width && stated.height === height && stated.channels <= 3;
  return isAsDeclared ? greyPixels(image, box) : null;
}

function scaleFax(strip, { box, width, height }, dictionary) {
  const isPlainGroup4 = /\/K\s*-/.test(dictionary) && !/\/EncodedByteAlign\s*t/.test(dictionary);
  if (!isPlainGroup4 || /\/BlackIs1\s+\d/.test(dictionary)) return null;
  const isNegative = /\/BlackIs1\s*true/.test(dictionary);
  const pixels = scaleG4({ strip, width, height, isNegative }, turned(box, box.rotation));
  return pixels && rotatePixels(pixels, box.rotation);
}

/** The two codings that scanners use most have quicker decoders than PDFium's. */
function scaleCoded(pdfium, image, dictionary) {
  const { object, filter, colourSpace } = image;
  if (REMAPPED.test(dictionary)) return null;
  const coded = () =>
    pdfium.bytes((...out) => pdfium.FPDFImageObj_GetImageDataDecoded(object, ...out));
  if (filter === 'CCITTFaxDecode' && colourSpace === DEVICE_GREY) {
    return scaleFax(coded(), image, dictionary);
  }
  if (filter !== 'DCTDecode' || !PLAIN_COLOUR_SPACES.includes(colourSpace)) return null;
  const jpeg = coded();
  return formatOf(jpeg) === 'jpeg' ? scaleJpeg(jpeg, image).catch(() => null) : null;
}

function copyAsGrey(pdfium, bitmap) {
  const channels = CHANNELS_OF_FORMAT[pdfium.FPDFBitmap_GetFormat(bitmap)];
  if (!channels) return null;
  const [width, height] = [pdfium.FPDFBitmap_GetWidth(bitmap), pdfium.FPDFBitmap_GetHeight(bitmap)];
  const first = pdfium.FPDFBitmap_GetBuffer(bitmap);
  const stride = pdfium.FPDFBitmap_GetStride(bitmap);
  const data = Buffer.allocUnsafe(width * height);
  for (let y = 0; y < height; y++) {
    const row = pdfium.view(first + y * stride, width * channels);
    data.set(channels === 1 ? row : greyInPlace(row, { blue: 0, red: 2 }), y * width);
  }
  return { data, width, height };
}

function scaleDecoded(pdfium, { object, box, width, height, bitsPerPixel }) {
  if (width * height * Math.ceil(bitsPerPixel / 8) > MAX_DECODED_BYTES) return null;
  const bitmap = pdfium.FPDFImageObj_GetBitmap(object);
  // PDFium would draw the page without it, and say nothing.
  if (!bitmap) throw refusal('unreadable_pdf');
  const pixels = copyAsGrey(pdfium, bitmap);
  pdfium.FPDFBitmap_Destroy(bitmap);
  const dots = bitsPerPixel === 1 ? { width, height } : undefined;
  return pixels && greyPixels(fromRaw(pixels), box, dots);
}

async function drawScan(pdfium, bytes, image, canvas) {
  const raw = pdfium.bytes((...out) => pdfium.FPDFImageObj_GetImageDataRaw(image.object, ...out));
  const dictionary = dictionaryOf(bytes, raw);
  if (!dictionary || SEE_THROUGH.test(dictionary)) return false;

  const pixels =
    (await scaleCoded(pdfium, image, dictionary)) ?? (await scaleDecoded(pdfium, image));
  if (pixels) paste(canvas(), pixels, image.box);
  return Boolean(pixels);
}

/** Draws the images that it can on `canvas()`, and has PDFium leave those out. */
export async function drawScans(pdfium, { page, bytes }, images, canvas) {
  const drawn = new Set();
  for (const image of images) {
    if (!liesFlat(pdfium, image) || coversUndrawnObject(pdfium, page, image, drawn)) continue;
    if (!(await drawScan(pdfium, bytes, image, canvas))) continue;
    drawn.add(image.index);
    pdfium.FPDFPageObj_SetIsActive(image.object, false);
  }
}
