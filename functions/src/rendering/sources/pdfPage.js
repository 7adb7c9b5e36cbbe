import { intersection, isSameSize, joinTouching } from '../boxes.js';
import { paste, WHITE } from '../canvas.js';
import { fromRaw } from './imagePage.js';
import { boxOfImage } from './pdfObjects.js';
import { encodingOf, scaleScan } from './pdfScans.js';

const POINTS_PER_INCH = 72;
const WITH_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;
const SHARP_TEXT = 0x1000;
const GREY = { format: 1, flags: WITH_ANNOTATIONS | SHARP_TEXT };
const COLOUR = { format: 3, flags: WITH_ANNOTATIONS | RED_FIRST };

/** Draws the page, with its annotations and form values, over what is in `box` of some pixels. */
function render(pdfium, { page, form }, { data, stride }, box, { format, flags }) {
  const { left = 0, top = 0, width, height, rotation = 0 } = box;
  const memory = pdfium.malloc(data.length + stride);
  pdfium.view(memory, data.length).set(data);
  const corner = memory + top * stride + left;
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, format, corner, stride);
  pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, rotation / 90, flags);
  pdfium.FPDF_FFLDraw(form, bitmap, page, 0, 0, width, height, rotation / 90, flags);
  data.set(pdfium.view(memory, data.length));
  pdfium.FPDFBitmap_Destroy(bitmap);
  pdfium.free(memory);
}

async function draw(pdfium, loaded, images, canvas, box) {
  const placed = images.map((it) => ({ ...it, box: boxOfImage(pdfium, loaded.page, it, box) }));
  for (const image of placed) {
    const isWhole = isSameSize(intersection(image.box, box), image.box);
    const scaled = isWhole && (await scaleScan(pdfium, loaded, image));
    if (!scaled) continue;
    paste(canvas, scaled, image.box);
    pdfium.FPDFPageObj_SetIsActive(image.object, false);
  }
  render(pdfium, loaded, canvas, box, GREY);

  const toned = placed.filter((it) => it.bitsPerPixel !== 1).map((it) => intersection(it.box, box));
  return joinTouching(toned.filter(({ width, height }) => width > 0 && height > 0));
}

function picture(pdfium, loaded, size) {
  const stride = 4 * size.width;
  const data = Buffer.alloc(stride * size.height, WHITE);
  render(pdfium, loaded, { data, stride }, size, COLOUR);
  return fromRaw({ ...size, data, channels: 4 })
    .removeAlpha()
    .png()
    .toBuffer();
}

/** The size of the one upright black-and-white image that fills the page, if there is one. */
function dotsOf(pdfium, page, [image, ...others]) {
  if (image?.bitsPerPixel !== 1 || others.length > 0) return undefined;
  const dots = { width: image.width, height: image.height };
  const box = boxOfImage(pdfium, page, image, { ...dots, left: 0, top: 0, rotation: 0 });
  return box.rotation === 0 && isSameSize(box, dots) && dots.width >= 1000 ? dots : undefined;
}

export function pdfPage(pdfium, loaded) {
  const { page } = loaded;
  const images = loaded.images.map((image) => ({ ...image, ...encodingOf(pdfium, page, image) }));
  const width = pdfium.FPDF_GetPageWidthF(page) / POINTS_PER_INCH;
  const height = pdfium.FPDF_GetPageHeightF(page) / POINTS_PER_INCH;
  const pixels = images.reduce((total, image) => total + image.width * image.height, 0);
  return {
    width,
    height,
    dpi: Math.sqrt(pixels / (width * height)),
    isSized: true,
    dots: dotsOf(pdfium, page, images),
    draw: (canvas, box) => draw(pdfium, loaded, images, canvas, box),
    picture: (size) => picture(pdfium, loaded, size),
  };
}
