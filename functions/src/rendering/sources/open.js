import { refusal } from '@faxwren/domain/refusal.js';
import { isTiff } from '../format/tiffDirectories.js';
import { noSuchPage } from '../limits.js';
import { openHeic, openPicture, openTiff } from './images.js';
import { openPdf } from './pdf.js';

const HEAD_BYTES = 1024;
const HEIC = /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s;
// JPEG, PNG, GIF, WebP and AVIF. Nothing else reaches sharp, which would also take an SVG.
const PICTURE = /^(\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF.{4}WEBP|.{4}ftypavif)/s;

function openerFor(bytes) {
  const head = bytes.toString('latin1', 0, HEAD_BYTES);
  if (isTiff(bytes)) return openTiff;
  if (PICTURE.test(head)) return openPicture;
  if (HEIC.test(head)) return openHeic;
  if (head.includes('%PDF-')) return openPdf;
  throw refusal('unsupported_file');
}

/**
 * Opens a file by its content, as `{ kind, pageCount, withPage, verify, isDamaged, close }`.
 * With `salvage`, it gives what can be read of a damaged file instead of refusing.
 *
 * `withPage(index, use)` lends a page, which has:
 * - `width` and `height`, upright; in inches when `isSized`
 * - `dots`, its own size, when it is one black-and-white image
 * - `isCaptured`, when a camera or a scanner made it, and `isPaper`, when it is a sheet
 * - `draw(canvas, box)` in grey, `picture(size)` as a PNG, and for photos `crop(corners)`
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
