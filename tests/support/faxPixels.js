import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';

// Reads faxes back with other people's code: libtiff for the dots and Tesseract for the words.

/** One page as `{ data, width, height }`, a byte a dot: 0 is black and 255 is white. */
export async function dotsOf(tiff, page = 0) {
  const { data, info } = await sharp(tiff, { page })
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** The count and the bounds of the black dots, within fractions of the page. */
export function inkIn({ data, width, height }, { left = 0, top = 0, right = 1, bottom = 1 } = {}) {
  const ink = { count: 0, left: width, top: height, right: -1, bottom: -1 };
  for (let y = Math.round(top * height); y < bottom * height; y++) {
    for (let x = Math.round(left * width); x < right * width; x++) {
      if (data[y * width + x] >= 128) continue;
      ink.count++;
      ink.left = Math.min(ink.left, x);
      ink.right = Math.max(ink.right, x);
      ink.top = Math.min(ink.top, y);
      ink.bottom = y;
    }
  }
  const share = ink.count / ((right - left) * width * (bottom - top) * height);
  return { ...ink, share, width: ink.right - ink.left + 1, height: ink.bottom - ink.top + 1 };
}

export async function startReader() {
  const data = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));
  const langPath = join(data, '4.0.0_best_int');
  const worker = await createWorker('eng', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  // Tesseract's own default. This package's takes a page for one block, and skips white on black.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
  const read = async (tiff, page = 0) =>
    (await worker.recognize(await sharp(tiff, { page }).png().toBuffer())).data.text;

  /** The share of `words` that can be read on the first page. Each reading counts once. */
  async function recall(tiff, words) {
    const found = (await read(tiff)).toLowerCase().split(/[^a-z\d]+/);
    const take = (word) => found.includes(word) && found.splice(found.indexOf(word), 1);
    return words.filter(take).length / words.length;
  }
  return { read, recall, stop: () => worker.terminate() };
}
