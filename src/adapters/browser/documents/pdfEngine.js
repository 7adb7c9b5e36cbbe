import { PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { drawPage, loadPdf } from '../../dom/pdfPages';
import { createPdfReader } from '../../dom/pdfReader';

function startWorker() {
  const port = new Worker(new URL('./pdfWorker', window.location.href));
  return new Promise((resolve, reject) => {
    port.addEventListener('message', () => resolve(port), { once: true });
    port.addEventListener('error', () => reject(new Error('The PDF worker did not load.')));
  });
}

/** pdf.js with its parser in a worker, so that no file can freeze the page. */
export async function startPdfEngine() {
  const port = await startWorker();
  const worker = new PDFWorker({ port, verbosity: VerbosityLevel.ERRORS });
  return {
    drawPage,
    stop: () => port.terminate(),
    load: (bytes) => loadPdf(bytes, worker),
    createReader: (readFile) => createPdfReader({ readFile, worker }),
  };
}
