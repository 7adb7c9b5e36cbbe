import { withTimeout } from '../../../utils/errors';
import { createPdfQueue } from '../../pdfQueue';

let engine = null;

/** Downloads pdf.js on first use. A download that fails is tried again by the next caller. */
export function loadPdfEngine() {
  engine ??= import('./pdfEngine')
    .then(({ startPdfEngine }) => startPdfEngine())
    .catch((error) => {
      engine = null;
      throw error;
    });
  return engine;
}

export function createPdf(files) {
  let reader;

  async function ask(method, ...args) {
    const { createReader, stop } = await loadPdfEngine();
    reader ??= createReader(files.read);
    return withTimeout(reader[method](...args)).catch((error) => {
      // A file that jams the worker must not jam it for the next one.
      if (error.code === 'timeout') {
        stop();
        engine = reader = null;
      }
      throw error;
    });
  }

  const warmUp = () => void loadPdfEngine().catch(() => {});
  return { warmUp, ...createPdfQueue(ask) };
}
