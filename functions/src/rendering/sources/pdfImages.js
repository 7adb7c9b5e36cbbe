import { formatOf } from '@faxwren/domain/fileFormat.js';
import { refusal } from '@faxwren/domain/refusal.js';
import { turned } from '../boxes.js';
import { fillBox, paste, WHITE } from '../canvas.js';
import { paintG4, scaleG4 } from '../format/g4Scaler.js';
import { fromRaw, greyInPlace, greyPixels, loadImage, rotatePixels } from './imagePage.js';
import { traitsOfImage } from './pdfBytes.js';

// PDFium can scale a larger one without a second copy of it in memory.
const MAX_DECODED_BYTES = 40e6;
const [DEVICE_GREY, DEVICE_RGB, CAL_GREY, CAL_RGB, ICC_BASED] = [1, 2, 4, 5, 7];
const PLAIN_COLOUR_SPACES = [DEVICE_GREY, DEVICE_RGB, CAL_GREY, CAL_RGB, ICC_BASED];
const CHANNELS_OF_FORMAT = { 1: 1, 2: 3 };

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

const codedData = (pdfium, { object }) =>
  pdfium.bytes((...out) => pdfium.FPDFImageObj_GetImageDataDecoded(object, ...out));

async function scaleJpeg(jpeg, { box, width, height }) {
  if (formatOf(jpeg) !== 'jpeg') return null;
  const image = loadImage(jpeg, { autoOrient: false, ignoreIcc: true });
  const stated = await image.metadata();
  const isAsDeclared = stated.width === width && stated.height === height && stated.channels <= 3;
  return isAsDeclared ? greyPixels(image, box) : null;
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

/** A stencil lays its fill colour on the page. Scanners keep a page's text in one, over a JPEG. */
function drawStencil(pdfium, image, canvas) {
  const { object, box, width, height } = image;
  const [red, green, blue] = pdfium.values(Uint32Array, 4, (...out) =>
    pdfium.FPDFPageObj_GetFillColor(object, ...out),
  );
  const [ink] = greyInPlace(Uint8Array.of(red, green, blue));
  // PDFium gives a pattern as a pale colour.
  if (box.rotation !== 0 || ink > WHITE / 2) return false;
  return paintG4({ strip: codedData(pdfium, image), width, height }, canvas(), box, ink);
}

async function drawFax(pdfium, image, canvas, ink) {
  const { box, width, height } = image;
  const fax = { strip: codedData(pdfium, image), width, height };
  if (box.rotation === 0) {
    fillBox(canvas(), box, WHITE - ink);
    return paintG4(fax, canvas(), box, ink);
  }
  const upright = scaleG4(fax, turned(box, box.rotation), ink);
  const pixels = upright && (await rotatePixels(upright, box.rotation));
  return Boolean(pixels && paste(canvas(), pixels, box));
}

/**
 * Draws an image in its box on `canvas()`, and says whether it could. The two codings that scanners
 * use most have quicker decoders than PDFium's.
 */
export async function drawImage(pdfium, bytes, image, canvas) {
  const { object, filter, colourSpace, box } = image;
  const raw = pdfium.bytes((...out) => pdfium.FPDFImageObj_GetImageDataRaw(object, ...out));
  const traits = traitsOfImage(bytes, raw, image);
  if (!traits || traits.isMasked) return false;

  const { isStencil, isRemapped, isGroup4, isNegative } = traits;
  const isFax = filter === 'CCITTFaxDecode' && isGroup4 && !isRemapped;
  if (isStencil) return isFax && !isNegative && drawStencil(pdfium, image, canvas);
  const ink = isNegative ? WHITE : 0;
  if (isFax && colourSpace === DEVICE_GREY && (await drawFax(pdfium, image, canvas, ink))) {
    return true;
  }

  const isJpeg = filter === 'DCTDecode' && PLAIN_COLOUR_SPACES.includes(colourSpace) && !isRemapped;
  const pixels =
    (isJpeg && (await scaleJpeg(codedData(pdfium, image), image).catch(() => null))) ||
    (await scaleDecoded(pdfium, image));
  return Boolean(pixels && paste(canvas(), pixels, box));
}
