import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

// Safari refuses larger canvases.
const MAX_CANVAS_PIXELS = 16_000_000;

/** Starts reading a PDF. It is given no address, so pdf.js fetches nothing and runs no script. */
export function loadPdf(bytes, worker) {
  return getDocument({
    // pdf.js takes its data away from the caller.
    data: new Uint8Array(bytes),
    worker,
    isEvalSupported: false,
    useWasm: false,
    verbosity: VerbosityLevel.ERRORS,
  });
}

/** Draws a page `width` pixels wide, turned by `rotation`, on a new canvas. */
export async function drawPage(page, { width, rotation = 0 }) {
  const natural = page.getViewport({ scale: 1, rotation: page.rotate + rotation });
  const largestScale = Math.sqrt(MAX_CANVAS_PIXELS / (natural.width * natural.height));
  const viewport = natural.clone({ scale: Math.min(width / natural.width, largestScale) });
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.floor(viewport.width));
  canvas.height = Math.max(1, Math.floor(viewport.height));
  // The print intent waits for no animation frame, which a hidden view would never get.
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  return canvas;
}
