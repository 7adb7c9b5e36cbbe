import { Mutex } from 'async-mutex';
import { withTimeout } from '../../../utils/errors';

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
  const turns = new Mutex();
  let reader;

  const inTurn = (work) =>
    turns.runExclusive(async () => {
      const { createReader, stop } = await loadPdfEngine();
      reader ??= createReader(files.read);
      return withTimeout(work()).catch((error) => {
        // A file that jams the worker must not jam it for the next one.
        if (error.code === 'timeout') {
          stop();
          engine = reader = null;
        }
        throw error;
      });
    });

  return {
    warmUp: () => void loadPdfEngine().catch(() => {}),
    inspect: (path) => inTurn(() => reader.inspect(path)),
    picture: (path, options) => inTurn(() => reader.picture(path, options)),
  };
}
