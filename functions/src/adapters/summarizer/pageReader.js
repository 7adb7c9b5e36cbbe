import { Mutex } from 'async-mutex';

const MAX_PAGES_READ = 4;

/** Reads the first pages of a fax by OCR. The engine loads on first use, and takes one fax at a time. */
export function createPageReader() {
  const mutex = new Mutex();
  let engine = null;

  async function close() {
    await engine?.stop();
    engine = null;
  }

  async function readFirstPages(document, until) {
    const [{ startEngine }, { readPages }] = await Promise.all([
      import('./ocr/engine.js'),
      import('./ocr/readPages.js'),
    ]);
    engine ??= await startEngine();
    const pages = [];
    try {
      for await (const page of readPages(engine, document)) {
        pages.push(page);
        if (pages.length === MAX_PAGES_READ || until(pages)) break;
      }
    } catch (error) {
      // The engine may still be stuck on the page, and the next fax must not wait for it.
      await close();
      throw error;
    }
    return pages;
  }

  return {
    read: (document, { until }) => mutex.runExclusive(() => readFirstPages(document, until)),
    close,
  };
}
