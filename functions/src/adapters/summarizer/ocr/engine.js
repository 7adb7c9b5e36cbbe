import path from 'node:path';
import english from '@tesseract.js-data/eng';
import Tesseract from 'tesseract.js';

const TIMEOUT_MS = 60_000;

const wordsOf = (blocks) =>
  blocks
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .map(({ text, confidence, bbox }) => ({
      text,
      confidence,
      left: bbox.x0,
      top: bbox.y0,
      right: bbox.x1,
      bottom: bbox.y1,
    }));

/** A worker that dies, or can't load its model, never answers at all. */
function inTime(answer) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
    answer.then(resolve, reject);
  });
}

/** Starts Tesseract in a worker thread, with its model from disk: it never uses the network. */
export async function startEngine() {
  const starting = Tesseract.createWorker(english.code, Tesseract.OEM.LSTM_ONLY, {
    langPath: path.join(english.langPath, '../4.0.0_best_int'),
    cacheMethod: 'none',
    // The call rejects with the same error. Without a handler it would also end the process.
    errorHandler: () => {},
  });
  const worker = await inTime(starting);
  await worker.setParameters({
    tessedit_do_invert: '0',
    user_defined_dpi: '200',
    debug_file: '/dev/null',
  });

  async function recognize(png, options) {
    const reading = worker.recognize(png, options, { text: false, blocks: true });
    const { data } = await inTime(reading);
    return wordsOf(data.blocks ?? []);
  }

  return {
    // Sparse text finds the most words on forms and tables. We work out the layout ourselves.
    recognize: (png) => recognize(png, { tessedit_pageseg_mode: Tesseract.PSM.SPARSE_TEXT }),
    recognizeLine: (png) => recognize(png, { tessedit_pageseg_mode: Tesseract.PSM.SINGLE_LINE }),
    stop: () => worker.terminate(),
  };
}
