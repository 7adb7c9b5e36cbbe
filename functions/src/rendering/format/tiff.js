import { ENTRY_BYTES, isTiff, readDirectories, TAG, TYPE } from './tiffDirectories.js';

const FILE_HEADER = Buffer.from([0x49, 0x49, 42, 0, 8, 0, 0, 0]);
const ONE_OF_MANY_PAGES = 2;
const GROUP_4 = 4;
const ZERO_IS_WHITE = 0;
const INCH = 2;
const FIELD_COUNT = 17;
const DIRECTORY_BYTES = 2 + FIELD_COUNT * ENTRY_BYTES + 4;
const RATIONAL_BYTES = 8;

function rational(value) {
  const thousandths = Math.round(value * 1000);
  const denominator = thousandths % 1000 === 0 ? 1 : 1000;
  const bytes = Buffer.alloc(RATIONAL_BYTES);
  bytes.writeUInt32LE((thousandths * denominator) / 1000, 0);
  bytes.writeUInt32LE(denominator, 4);
  return bytes;
}

/** A directory, its two resolutions and its strip, in the order that RFC 3949 asks of fax files. */
function writePage({ width, height, dpi, strip }, { offset, index, pageCount }) {
  const resolutionsAt = offset + DIRECTORY_BYTES;
  const stripAt = resolutionsAt + 2 * RATIONAL_BYTES;
  const padding = Buffer.alloc(strip.length % 2);
  const fields = [
    [TAG.subfileType, TYPE.long, ONE_OF_MANY_PAGES],
    [TAG.width, TYPE.long, width],
    [TAG.height, TYPE.long, height],
    [TAG.bitsPerSample, TYPE.short, 1],
    [TAG.compression, TYPE.short, GROUP_4],
    [TAG.photometric, TYPE.short, ZERO_IS_WHITE],
    [TAG.fillOrder, TYPE.short, 1],
    [TAG.stripOffsets, TYPE.long, stripAt],
    [TAG.orientation, TYPE.short, 1],
    [TAG.samplesPerPixel, TYPE.short, 1],
    [TAG.rowsPerStrip, TYPE.long, height],
    [TAG.stripByteCounts, TYPE.long, strip.length],
    [TAG.xResolution, TYPE.rational, resolutionsAt],
    [TAG.yResolution, TYPE.rational, resolutionsAt + RATIONAL_BYTES],
    [TAG.t6Options, TYPE.long, 0],
    [TAG.resolutionUnit, TYPE.short, INCH],
    [TAG.pageNumber, TYPE.short, index + pageCount * 0x10000, 2],
  ];

  const directory = Buffer.alloc(DIRECTORY_BYTES);
  let at = directory.writeUInt16LE(FIELD_COUNT);
  for (const [tag, type, value, count = 1] of fields) {
    at = directory.writeUInt16LE(tag, at);
    at = directory.writeUInt16LE(type, at);
    at = directory.writeUInt32LE(count, at);
    at = directory.writeUInt32LE(value, at);
  }
  directory.writeUInt32LE(index + 1 < pageCount ? stripAt + strip.length + padding.length : 0, at);
  return Buffer.concat([directory, rational(dpi.x), rational(dpi.y), strip, padding]);
}

/** The stored form of a fax. Each page is `{ width, height, dpi: { x, y }, strip }`. */
export function writeDocument(pages) {
  let offset = FILE_HEADER.length;
  const written = pages.map((page, index) => {
    const bytes = writePage(page, { offset, index, pageCount: pages.length });
    offset += bytes.length;
    return bytes;
  });
  return Buffer.concat([FILE_HEADER, ...written]);
}

/** The pages that `writeDocument` was given. */
export function readDocument(document) {
  const { directories, isCut } = isTiff(document) ? readDirectories(document) : { isCut: true };
  const isStoredPage = (fields) =>
    fields.compression === GROUP_4 &&
    fields.rowsPerStrip === fields.height &&
    fields.stripOffsets + fields.stripByteCounts <= document.length;
  if (isCut || !directories.every(isStoredPage)) throw new Error('This is not a stored fax.');

  return directories.map((fields) => ({
    width: fields.width,
    height: fields.height,
    dpi: { x: fields.xResolution, y: fields.yResolution },
    strip: document.subarray(fields.stripOffsets, fields.stripOffsets + fields.stripByteCounts),
  }));
}
