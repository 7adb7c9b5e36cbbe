// PDF readers accept this much of something else before a PDF's header and after its end.
const SLACK_BYTES = 1024;

const SIGNATURES = {
  tiff: /^(II\*\0|MM\0\*)/,
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  gif: /^GIF8[79]a/,
  webp: /^RIFF.{4}WEBP/s,
  avif: /^.{4}ftypavif/s,
  heic: /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s,
  pdf: /%PDF-/,
};

const latin1 = (bytes) => String.fromCharCode(...bytes);

/** The format that a file's content has, whatever its name says, or null if it can't be faxed. */
export function formatOf(bytes) {
  const head = latin1(bytes.subarray(0, SLACK_BYTES));
  return Object.keys(SIGNATURES).find((format) => SIGNATURES[format].test(head)) ?? null;
}

/** False for a download that was cut short. */
export const hasPdfEnding = (bytes) => latin1(bytes.subarray(-SLACK_BYTES)).includes('%%EOF');

const MARKER = 0xff;
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

/**
 * True for a whole grey or colour JPEG. Devices decode a cut one without complaint, and some
 * invert a CMYK one, so re-encoding either would hide the damage.
 */
export function isPlainJpeg(bytes) {
  let components = 0;
  let at = 2;
  // Segments are skipped whole, since an embedded thumbnail has an ending of its own.
  while (bytes[at] === MARKER && bytes[at + 1] !== START_OF_SCAN) {
    if (FRAME_MARKERS.includes(bytes[at + 1])) components = bytes[at + 9];
    at += bytes[at + 1] === MARKER ? 1 : 2 + ((bytes[at + 2] << 8) | bytes[at + 3]);
  }
  if (bytes[at] !== MARKER || ![1, 3].includes(components)) return false;
  while (at !== -1 && bytes[at + 1] !== END_OF_IMAGE) at = bytes.indexOf(MARKER, at + 1);
  return at !== -1;
}
