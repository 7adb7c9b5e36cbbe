import { pdfOfPages } from './format/pdf.js';
import { readDocument } from './format/tiff.js';
import { inWorker } from './pool.js';

// A `document` is the stored form of a fax: a multi-page Group 4 TIFF. See docs/rendering.md.

const asBuffer = (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Gives `{ kind: 'pdf' | 'image', pageCount }`, or refuses a file that can't be faxed whole. */
export function inspectSource(bytes) {
  return inWorker('inspectSource', { bytes });
}

/**
 * Gives `{ document, pages: [{ warning }] }`. Each of `pages` is
 * `{ source, pageIndex, rotation, corners, kind }`; without them, every page goes in order.
 */
export async function renderFax({ sources, pages, onProgress }) {
  const rendered = await inWorker('renderFax', { sources, pages }, { onProgress });
  return { ...rendered, document: asBuffer(rendered.document) };
}

/** The document with its header band filled in. Nothing below the band changes. */
export async function stampHeader(document, { sender, senderNumber, at, timeZone }) {
  return asBuffer(await inWorker('stampHeader', { document, sender, senderNumber, at, timeZone }));
}

/** A PDF of the same pixels. One document always gives the same bytes. */
export async function toPdf(document) {
  return pdfOfPages(readDocument(document));
}

/** PNGs of a source's or a document's pages, or of the one at `pageIndex`. */
export async function pagePictures(bytes, { width, pageIndex }) {
  const pictures = await inWorker('pagePictures', { bytes, width, pageIndex });
  return pictures.map(asBuffer);
}

/** Gives `{ document, pageCount, damaged }` and never refuses: `document` may be null. */
export async function normalizeInbound(bytes) {
  try {
    const { document, ...rest } = await inWorker(
      'normalizeInbound',
      { bytes },
      { totalSeconds: null },
    );
    return { document: asBuffer(document), ...rest };
  } catch (error) {
    if (error.name !== 'Refusal') throw error;
    return { document: null, pageCount: 0, damaged: true };
  }
}

export async function receiptPdf({ fax, attempts, document, timeZone }) {
  return asBuffer(await inWorker('receiptPdf', { fax, attempts, document, timeZone }));
}
