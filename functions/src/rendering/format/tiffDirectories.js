export const TAG = {
  subfileType: 254,
  width: 256,
  height: 257,
  bitsPerSample: 258,
  compression: 259,
  photometric: 262,
  fillOrder: 266,
  stripOffsets: 273,
  orientation: 274,
  samplesPerPixel: 277,
  rowsPerStrip: 278,
  stripByteCounts: 279,
  xResolution: 282,
  yResolution: 283,
  t6Options: 293,
  resolutionUnit: 296,
  pageNumber: 297,
  badFaxLines: 326,
};

export const TYPE = { short: 3, long: 4, rational: 5 };
export const ENTRY_BYTES = 12;

const TAG_NAMES = new Map(Object.entries(TAG).map(([name, tag]) => [tag, name]));
const TYPE_BYTES = { [TYPE.short]: 2, [TYPE.long]: 4, [TYPE.rational]: 8 };
const LITTLE_ENDIAN_MAGIC = 0x49492a00;
const BIG_ENDIAN_MAGIC = 0x4d4d002a;

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export function isTiff(bytes) {
  return (
    bytes.length >= 8 &&
    [LITTLE_ENDIAN_MAGIC, BIG_ENDIAN_MAGIC].includes(viewOf(bytes).getUint32(0))
  );
}

function readDirectory(view, offset, isLittleEndian) {
  const short = (at) => view.getUint16(at, isLittleEndian);
  const long = (at) => view.getUint32(at, isLittleEndian);
  const rational = (at) => long(at) / long(at + 4);
  const readers = { [TYPE.short]: short, [TYPE.long]: long, [TYPE.rational]: rational };

  const fields = {};
  const end = offset + 2 + short(offset) * ENTRY_BYTES;
  for (let entry = offset + 2; entry < end; entry += ENTRY_BYTES) {
    const name = TAG_NAMES.get(short(entry));
    const type = short(entry + 2);
    const byteCount = long(entry + 4) * TYPE_BYTES[type];
    if (!name || !byteCount) continue;
    const start = byteCount <= 4 ? entry + 8 : long(entry + 8);
    fields[name] = readers[type](start + byteCount - TYPE_BYTES[type]);
  }
  return { fields, next: long(end), byteCount: end - offset };
}

/**
 * The fields of each image in a TIFF, as far as they can be read. A field with several values gives
 * its last: the last strip, or the total of `pageNumber`. `isCut` says that the chain broke off.
 */
export function readDirectories(bytes) {
  const view = viewOf(bytes);
  const isLittleEndian = view.getUint32(0) === LITTLE_ENDIAN_MAGIC;
  const directories = [];
  const seen = new Set();
  let offset = view.getUint32(4, isLittleEndian);
  // Real directories don't overlap, so together they are no longer than the file.
  let room = bytes.length;
  try {
    while (offset !== 0 && !seen.has(offset) && room > 0) {
      seen.add(offset);
      const { fields, next, byteCount } = readDirectory(view, offset, isLittleEndian);
      room -= byteCount;
      if (!(fields.width >= 1 && fields.height >= 1)) break;
      directories.push(fields);
      offset = next;
    }
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
  }
  return { directories, isCut: offset !== 0 };
}
