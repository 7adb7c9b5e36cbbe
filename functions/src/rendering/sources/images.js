import { Refusal, refusal } from '@faxwren/domain/refusal.js';
import { readDirectories } from '../format/tiffDirectories.js';
import { checkPixels, MAX_MEGAPIXELS, MAX_WHOLE_MEGAPIXELS } from '../limits.js';
import { fromRaw, imagePage, loadImage } from './imagePage.js';
import { inchesOf } from './tiffSize.js';

const THUMBNAIL_FLAG = 1;
const MAX_MISSING_BYTES = 4 * 1024 * 1024;
// Line noise spoils a row here and there in many calls, and the page reads as well as ever.
const HARMLESS_BAD_ROWS = 0.02;

async function decoding(work) {
  try {
    return await work();
  } catch (error) {
    throw error instanceof Refusal ? error : refusal('unreadable_image');
  }
}

/** `pages` are functions, so that one page's fault is met only when that page is used. */
function imageSource(pages) {
  return {
    kind: 'image',
    pageCount: pages.length,
    withPage: (index, use) => use(pages[index]()),
    verifyPage: (index) => pages[index]().picture({ width: 64, height: 64 }),
  };
}

export async function openPicture(bytes) {
  const metadata = await decoding(() => loadImage(bytes).metadata());
  const { autoOrient: pixels, format, isProgressive } = metadata;
  const isReadInRows = ['jpeg', 'png'].includes(format) && !isProgressive;
  checkPixels(pixels, isReadInRows ? MAX_MEGAPIXELS : MAX_WHOLE_MEGAPIXELS);
  const read = (use) => decoding(() => use(loadImage(bytes)));
  return imageSource([() => imagePage({ read, pixels })]);
}

export async function openHeic(bytes) {
  const { default: decode } = await import('heic-decode');
  const images = await decoding(() => decode.all({ buffer: bytes }));
  const pixels = { width: images[0].width, height: images[0].height };
  images.dispose();
  checkPixels(pixels, MAX_WHOLE_MEGAPIXELS);
  const read = (use) =>
    decoding(async () => use(fromRaw({ ...(await decode({ buffer: bytes })), channels: 4 })));
  return imageSource([() => imagePage({ read, pixels })]);
}

function tiffPage(fields, read) {
  checkPixels(fields);
  const upright = ({ width, height }) =>
    fields.orientation > 4 ? { width: height, height: width } : { width, height };
  const isBilevel = (fields.bitsPerSample ?? 1) === 1;
  const inches = inchesOf(fields, isBilevel);
  return imagePage({ read, isBilevel, pixels: upright(fields), inches: inches && upright(inches) });
}

export function openTiff(file, { salvage }) {
  const { directories, isCut } = readDirectories(file);
  const last = directories.at(-1);
  if (!last) throw refusal('unreadable_image');
  const missingBytes = last.stripOffsets + last.stripByteCounts - file.length;
  const isShort = isCut || missingBytes > 0;
  if (isShort && !salvage) throw refusal('unreadable_image');

  // The decoder drops a whole strip that runs past the end of the file.
  const bytes =
    missingBytes > 0
      ? Buffer.concat([file], file.length + Math.min(missingBytes, MAX_MISSING_BYTES))
      : file;
  let hasBadRows = directories.some(
    ({ badFaxLines, height }) => badFaxLines > height * HARMLESS_BAD_ROWS,
  );

  async function readPage(page, use) {
    try {
      return await use(loadImage(bytes, { page }));
    } catch (error) {
      if (!salvage) throw error;
      hasBadRows = true;
      return use(loadImage(bytes, { page, failOn: 'none' }));
    }
  }

  const isThumbnail = ({ subfileType }) => subfileType & THUMBNAIL_FLAG;
  const hasFullImage = !directories.every(isThumbnail);
  const pages = directories.flatMap((fields, index) => {
    if (isThumbnail(fields) && hasFullImage) return [];
    return () => tiffPage(fields, (use) => decoding(() => readPage(index, use)));
  });
  return { ...imageSource(pages), isDamaged: () => isShort || hasBadRows };
}
