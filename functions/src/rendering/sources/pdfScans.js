import { fromRaw, greyPixels, loadImage } from './imagePage.js';

// PDFium takes several times as long as sharp to scale an image. So a large one that simply lies on
// the paper is scaled by sharp, and PDFium draws the rest of the page over it.

const MIN_DOTS = 200_000;
// More than this is left to PDFium, which needs no second copy of it in memory.
const MAX_DECODED_BYTES = 40e6;
const NO_COLOUR_SPACE = 0;
const PLAIN_COLOUR_SPACES = new Set([1, 2, 4, 5, 7]);
const CHANNELS_OF_FORMAT = { 1: 1, 2: 3 };
const BLUE_FIRST = [
  [0, 0, 1],
  [0, 1, 0],
  [1, 0, 0],
];

/**
 * PDFium doesn't tell whether an image has a mask, a layer or a Decode array. An image's dictionary
 * is never compressed, so a file that doesn't have the key has no such image.
 */
export function keyFinder(bytes) {
  const answers = new Map();
  function search(key) {
    for (let at = bytes.indexOf(key); at >= 0; at = bytes.indexOf(key, at + 1)) {
      const following = bytes.toString('latin1', at + key.length, at + key.length + 16);
      if (!/^([A-Za-z]|\s*\/None)/.test(following)) return true;
    }
    return false;
  }
  return (key) => answers.get(key) ?? answers.set(key, search(key)).get(key);
}

export function formatOf(pdfium, page, { object }) {
  const filters = Array.from({ length: pdfium.FPDFImageObj_GetImageFilterCount(object) }, (_, at) =>
    pdfium.text((...out) => pdfium.FPDFImageObj_GetImageFilter(object, at, ...out)),
  );
  const [, , , , bitsPerPixel, colourSpace] = pdfium.values(Uint32Array, 7, (out) =>
    pdfium.FPDFImageObj_GetImageMetadata(object, page, out),
  );
  return { filter: filters.join(), bitsPerPixel, colourSpace };
}

function coversEarlierObject(pdfium, page, { object, index }) {
  const boundsOf = (it) =>
    pdfium.values(Float32Array, 4, (...sides) => pdfium.FPDFPageObj_GetBounds(it, ...sides));
  const [left, bottom, right, top] = boundsOf(object);
  for (let at = 0; at < index; at++) {
    const other = boundsOf(pdfium.FPDFPage_GetObject(page, at));
    if (other[0] < right && other[2] > left && other[1] < top && other[3] > bottom) return true;
  }
  return false;
}

function isInLayer(pdfium, object) {
  return Array.from({ length: pdfium.FPDFPageObj_CountMarks(object) }).some((_, at) => {
    const mark = pdfium.FPDFPageObj_GetMark(object, at);
    return pdfium.FPDFPageObjMark_GetParamValueType(mark, 'Type') !== 0;
  });
}

export function liesOnPaper(pdfium, { page, hasKey }, image) {
  const { object, index, box, width, height, bitsPerPixel, colourSpace } = image;
  return (
    index !== undefined &&
    box.rotation !== undefined &&
    box.width * box.height >= MIN_DOTS &&
    colourSpace !== NO_COLOUR_SPACE &&
    (isPlainJpeg(image, hasKey) ||
      width * height * Math.ceil(bitsPerPixel / 8) <= MAX_DECODED_BYTES) &&
    !pdfium.FPDFPageObj_HasTransparency(object) &&
    pdfium.FPDFClipPath_CountPaths(pdfium.FPDFPageObj_GetClipPath(object)) <= 0 &&
    !isInLayer(pdfium, object) &&
    !['/SMask', '/Mask', '/OC', '/SMaskInData'].some(hasKey) &&
    !coversEarlierObject(pdfium, page, image)
  );
}

function isPlainJpeg({ filter, bitsPerPixel, colourSpace }, hasKey) {
  return (
    filter === 'DCTDecode' &&
    bitsPerPixel <= 24 &&
    PLAIN_COLOUR_SPACES.has(colourSpace) &&
    !['/Decode', '/ColorTransform'].some(hasKey)
  );
}

async function scaleJpeg(pdfium, { object, box, width, height }) {
  const jpeg = pdfium.bytes((...out) => pdfium.FPDFImageObj_GetImageDataRaw(object, ...out));
  const image = loadImage(jpeg, { autoOrient: false, ignoreIcc: true });
  const stated = await image.metadata();
  const isAsDeclared =
    stated.format === 'jpeg' && stated.width === width && stated.height === height;
  return isAsDeclared && stated.channels <= 3 ? greyPixels(image, box) : null;
}

function scaleDecoded(pdfium, { object, box, bitsPerPixel }) {
  const bitmap = pdfium.FPDFImageObj_GetBitmap(object);
  const channels = CHANNELS_OF_FORMAT[pdfium.FPDFBitmap_GetFormat(bitmap)];
  const [width, height] = [pdfium.FPDFBitmap_GetWidth(bitmap), pdfium.FPDFBitmap_GetHeight(bitmap)];
  const [first, stride] = [
    pdfium.FPDFBitmap_GetBuffer(bitmap),
    pdfium.FPDFBitmap_GetStride(bitmap),
  ];
  const data = Buffer.allocUnsafe(channels ? width * height * channels : 0);
  for (let y = 0; channels && y < height; y++) {
    data.set(pdfium.view(first + y * stride, width * channels), y * width * channels);
  }
  pdfium.FPDFBitmap_Destroy(bitmap);
  if (!channels) return null;

  const image = fromRaw({ data, width, height, channels });
  const dots = bitsPerPixel === 1 ? { width, height } : undefined;
  return greyPixels(channels === 3 ? image.recomb(BLUE_FIRST) : image, box, dots);
}

/** The image in grey at the size of its box, or null to leave it to PDFium after all. */
export async function scaleImage(pdfium, { hasKey }, image) {
  if (!isPlainJpeg(image, hasKey)) return scaleDecoded(pdfium, image);
  return scaleJpeg(pdfium, image).catch(() => null);
}
