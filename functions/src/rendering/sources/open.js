import { formatOf } from '@faxwren/domain/fileFormat.js';
import { refusal } from '@faxwren/domain/refusal.js';
import { noSuchPage } from '../limits.js';
import { openHeic, openPicture, openTiff } from './images.js';
import { openPdf } from './pdf.js';

function openerFor(bytes) {
  const format = formatOf(bytes);
  // Only a known format reaches sharp, which would also take an SVG.
  if (!format) throw refusal('unsupported_file');
  return { pdf: openPdf, tiff: openTiff, heic: openHeic }[format] ?? openPicture;
}

/**
 * Opens a file by its content, as `{ kind, pageCount, withPage, verifyPage, isDamaged, close }`.
 * With `salvage`, it gives what can be read of a damaged file instead of refusing.
 *
 * `withPage(index, use)` lends a page, which has:
 * - `width` and `height`, upright; in inches when `isSized`
 * - `dots`, its own size, when it is one black-and-white image
 * - `dpi` when it is sized and mostly one image, and `isPaper` when it is unsized but surely a sheet
 * - `draw(canvasSize, box)`, which gives the argument of `toBilevel`, to be used at once
 * - `picture(size)` as a PNG, and for images `crop(corners)`
 */
export async function openSource(data, { salvage = false } = {}) {
  const bytes = Buffer.from(data.buffer, data.byteOffset, data.byteLength);
  const source = await openerFor(bytes)(bytes, { salvage });
  return {
    isDamaged: () => false,
    close() {},
    ...source,
    async withPage(index, use) {
      if (!Number.isInteger(index) || index < 0 || index >= source.pageCount) throw noSuchPage();
      return source.withPage(index, use);
    },
  };
}

export async function withSource(bytes, use, options) {
  const source = await openSource(bytes, options);
  try {
    return await use(source);
  } finally {
    source.close();
  }
}
