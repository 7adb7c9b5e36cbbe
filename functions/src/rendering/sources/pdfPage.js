import { intersection, isSameSize, joinTouching } from '../boxes.js';
import { blankCanvas, canvasOver, WHITE } from '../canvas.js';
import { fromRaw } from './imagePage.js';
import { encodingOf } from './pdfImages.js';
import { boxOfImage } from './pdfObjects.js';
import { drawScans } from './pdfScans.js';

const POINTS_PER_INCH = 72;
const WITH_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;
const SHARP_TEXT = 0x1000;
const GREY = { format: 1, flags: WITH_ANNOTATIONS | SHARP_TEXT };
const GREY_CONTENT = { format: 1, flags: SHARP_TEXT };
const COLOUR = { format: 3, flags: WITH_ANNOTATIONS | RED_FIRST };

/** Draws the page, with its annotations and form values, over the pixels at `corner` in memory. */
function render(pdfium, { page, form }, { corner, stride }, box, { format, flags }) {
  const { width, height, rotation = 0 } = box;
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, format, corner, stride);
  pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, rotation / 90, flags);
  if (form) pdfium.FPDF_FFLDraw(form, bitmap, page, 0, 0, width, height, rotation / 90, flags);
  pdfium.FPDFBitmap_Destroy(bitmap);
}

/** The canvas is in PDFium's own memory, which saves copying it there and back. */
async function draw(pdfium, loaded, images, size, box) {
  let memory;
  const blank = blankCanvas(size, (length) =>
    pdfium.view((memory = pdfium.scratch(length)), length),
  );
  const canvas = () => canvasOver(pdfium.view(memory, blank.stride * blank.rows), blank);

  const placed = images.map((it) => ({ ...it, box: boxOfImage(pdfium, loaded.page, it, box) }));
  const onPage = placed.filter((it) => isSameSize(intersection(it.box, box), it.box));
  const target = { corner: memory + box.top * blank.stride + box.left, stride: blank.stride };
  const drawContent = () => render(pdfium, { page: loaded.page }, target, box, GREY_CONTENT);
  await drawScans(pdfium, loaded, onPage, { canvas, drawContent });
  render(pdfium, loaded, target, box, GREY);

  const toned = placed.filter((it) => it.bitsPerPixel !== 1).map((it) => intersection(it.box, box));
  const imageBoxes = joinTouching(toned.filter(({ width, height }) => width > 0 && height > 0));
  return { canvas: canvas(), imageBoxes };
}

function picture(pdfium, loaded, size) {
  const stride = 4 * size.width;
  const length = stride * size.height;
  const corner = pdfium.scratch(length);
  pdfium.view(corner, length).fill(WHITE);
  render(pdfium, loaded, { corner, stride }, size, COLOUR);
  const pixels = { ...size, data: pdfium.view(corner, length).slice(), channels: 4 };
  return fromRaw(pixels).removeAlpha().png().toBuffer();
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
    draw: (size, box) => draw(pdfium, loaded, images, size, box),
    picture: (size) => picture(pdfium, loaded, size),
  };
}
