import { Refusal } from '@faxwren/domain/refusal.js';

export const MAX_PAGE_SECONDS = 30;
export const MAX_FAX_SECONDS = 240;

// A file may be longer than a fax, so that some of its pages can be chosen.
export const MAX_SOURCE_PAGES = 1000;
export const MAX_PDF_MEMORY_BYTES = 384 * 2 ** 20;

export const MAX_MEGAPIXELS = 110;
// For the formats that are decoded whole. The others are shrunk as they are read.
export const MAX_WHOLE_MEGAPIXELS = 52;
// A thin strip costs as much as one of this size, because it is read and padded in blocks.
const LEAST = { width: 500, height: 3000 };

export function checkPixels({ width, height }, maxMegapixels = MAX_MEGAPIXELS) {
  if (Math.max(width, LEAST.width) * Math.max(height, LEAST.height) <= maxMegapixels * 1e6) return;
  throw new Refusal(
    'too_many_pixels',
    `A picture can have at most ${maxMegapixels} megapixels. Save a smaller copy.`,
  );
}

export const tooComplex = () =>
  new Refusal(
    'too_complex',
    'This file is too complex to draw. Print it to PDF and add that copy.',
  );

export const noSuchPage = () => new Refusal('no_such_page', "That page isn't in this file.");
