import { PDFName } from 'pdf-lib';
import { renderFax } from '../../../functions/src/rendering/index.js';
import { drawnPdf, LETTER } from '../../support/documents.js';
import { dotsOf } from '../../support/faxPixels.js';

export const rendered = async (bytes, page) =>
  (await renderFax({ sources: [bytes], pages: page && [{ source: 0, pageIndex: 0, ...page }] }))
    .document;

export const renderedDots = async (bytes, page) => dotsOf(await rendered(bytes, page));

/** A Letter page drawn by `draw({ pdf, page, font, add })`, where `add` stores a raw PDF object. */
export function onePage(draw) {
  return drawnPdf(
    (pdf, font) => {
      const add = (object) => pdf.context.register(pdf.context.obj(object));
      return draw({ pdf, page: pdf.addPage(LETTER), font, add });
    },
    { updateFieldAppearances: false, useObjectStreams: false },
  );
}

export const setInCatalog = (pdf, key, value) =>
  pdf.catalog.set(PDFName.of(key), pdf.context.obj(value));
