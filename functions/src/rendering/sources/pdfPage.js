import { paste, WHITE } from '../canvas.js';
import { fromRaw } from './imagePage.js';

const POINTS_PER_INCH = 72;
const WITH_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;
const GREY = { format: 1, channels: 1, flags: WITH_ANNOTATIONS };
const COLOUR = { format: 3, channels: 4, flags: WITH_ANNOTATIONS | RED_FIRST };

/** Lends the page's pixels, with its annotations and form values, to a synchronous `use`. */
function render(pdfium, { page, form }, { width, height, rotation = 0 }, mode, use) {
  const { format, channels, flags } = mode;
  const stride = Math.ceil((width * channels) / 4) * 4;
  const memory = pdfium.malloc(stride * height);
  pdfium.view(memory, stride * height).fill(WHITE);
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, format, memory, stride);
  pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, rotation / 90, flags);
  pdfium.FPDF_FFLDraw(form, bitmap, page, 0, 0, width, height, rotation / 90, flags);
  const data = pdfium.view(memory, stride * height);
  const result = use({ data, width, height, stride, channels });
  pdfium.FPDFBitmap_Destroy(bitmap);
  pdfium.free(memory);
  return result;
}

export function pdfPage(pdfium, handles) {
  return {
    width: pdfium.FPDF_GetPageWidthF(handles.page) / POINTS_PER_INCH,
    height: pdfium.FPDF_GetPageHeightF(handles.page) / POINTS_PER_INCH,
    isSized: true,
    isPaper: true,
    draw(canvas, box) {
      render(pdfium, handles, box, GREY, (pixels) => paste(canvas, pixels, box));
    },
    picture(size) {
      const copy = (pixels) => ({ ...pixels, data: pixels.data.slice() });
      return fromRaw(render(pdfium, handles, size, COLOUR, copy))
        .removeAlpha()
        .png()
        .toBuffer();
    },
  };
}
