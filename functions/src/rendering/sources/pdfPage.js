import { intersection, isSameSize, joinTouching } from '../boxes.js';
import { paste, WHITE } from '../canvas.js';
import { fromRaw } from './imagePage.js';
import { boxOfImage } from './pdfObjects.js';
import { formatOf, liesOnPaper, scaleImage } from './pdfScans.js';

const POINTS_PER_INCH = 72;
const WITH_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;
const GREY = { format: 1, channels: 1, flags: WITH_ANNOTATIONS };
const COLOUR = { format: 3, channels: 4, flags: WITH_ANNOTATIONS | RED_FIRST };

/** Lends the page's pixels, with its annotations and form values, to a synchronous `use`. */
function render(pdfium, { page, form }, { box, mode, underlays = [] }, use) {
  const { width, height, rotation = 0 } = box;
  const { format, channels, flags } = mode;
  const stride = Math.ceil((width * channels) / 4) * 4;
  const memory = pdfium.malloc(stride * height);
  const pixels = () => ({
    data: pdfium.view(memory, stride * height),
    width,
    height,
    stride,
    channels,
  });

  pixels().data.fill(WHITE);
  for (const { scaled, left, top } of underlays) {
    paste(pixels(), scaled, { left: left - box.left, top: top - box.top });
  }
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, format, memory, stride);
  pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, rotation / 90, flags);
  pdfium.FPDF_FFLDraw(form, bitmap, page, 0, 0, width, height, rotation / 90, flags);
  const result = use(pixels());
  pdfium.FPDFBitmap_Destroy(bitmap);
  pdfium.free(memory);
  return result;
}

async function draw(pdfium, handles, images, canvas, box) {
  const placed = images.map((it) => ({ ...it, box: boxOfImage(pdfium, handles.page, it, box) }));
  const underlays = [];
  for (const image of placed) {
    const isWhole = isSameSize(intersection(image.box, box), image.box);
    if (!isWhole || !liesOnPaper(pdfium, handles, image)) continue;
    const scaled = await scaleImage(pdfium, handles, image);
    if (!scaled) continue;
    underlays.push({ ...image.box, scaled });
    pdfium.FPDFPageObj_SetIsActive(image.object, false);
  }
  render(pdfium, handles, { box, mode: GREY, underlays }, (pixels) => paste(canvas, pixels, box));

  const toned = placed.filter((it) => it.bitsPerPixel !== 1).map((it) => intersection(it.box, box));
  return joinTouching(toned.filter(({ width, height }) => width > 0 && height > 0));
}

/** The size of the one upright black-and-white image that fills the page, if there is one. */
function dotsOf(pdfium, page, [image, ...others]) {
  if (image?.bitsPerPixel !== 1 || others.length > 0) return undefined;
  const dots = { width: image.width, height: image.height };
  const box = boxOfImage(pdfium, page, image, { ...dots, left: 0, top: 0, rotation: 0 });
  return box.rotation === 0 && isSameSize(box, dots) && dots.width >= 1000 ? dots : undefined;
}

export function pdfPage(pdfium, handles, surveyed) {
  const { page } = handles;
  const images = surveyed.map((image) => ({ ...image, ...formatOf(pdfium, page, image) }));
  return {
    width: pdfium.FPDF_GetPageWidthF(page) / POINTS_PER_INCH,
    height: pdfium.FPDF_GetPageHeightF(page) / POINTS_PER_INCH,
    isSized: true,
    dots: dotsOf(pdfium, page, images),
    draw: (canvas, box) => draw(pdfium, handles, images, canvas, box),
    picture(box) {
      const copy = (pixels) => ({ ...pixels, data: pixels.data.slice() });
      const pixels = render(pdfium, handles, { box, mode: COLOUR }, copy);
      return fromRaw(pixels).removeAlpha().png().toBuffer();
    },
  };
}
