import { Refusal } from '@faxwren/domain/refusal.js';

export const MAX_PAGE_SECONDS = 30;
export const MAX_FAX_SECONDS = 240;

export const MAX_MEGAPIXELS = 110;
// A HEIC photo is decoded whole, at four bytes a pixel. Other formats are shrunk as they are read.
export const MAX_HEIC_MEGAPIXELS = 50;

export function checkPixels({ width, height }, maxMegapixels = MAX_MEGAPIXELS) {
  if (width * height <= maxMegapixels * 1e6) return;
  throw new Refusal(
    'too_many_pixels',
    `A picture can have at most ${maxMegapixels} megapixels. Save a smaller copy.`,
  );
}

export const tooComplex = () =>
  new Refusal(
    'too_complex',
    'This file takes too long to draw. Print it to PDF and add that copy.',
  );

export const noSuchPage = () => new Refusal('no_such_page', "That page isn't in this file.");
