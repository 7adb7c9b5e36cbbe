import { isDeepStrictEqual } from 'node:util';

// What PDFium doesn't tell about a file, read from its bytes.

/** PDFium repairs a cut file in silence, without the pages or the edits that were in its end. */
export function isCutShort(bytes) {
  const lastObject = Math.max(0, bytes.lastIndexOf(' 0 obj'));
  return !['%%EOF', 'startxref', 'trailer'].some((ending) => bytes.includes(ending, lastObject));
}

/** The start of what follows the last use of a key, or '' if the file doesn't show the key. */
export function valueOfKey(bytes, key) {
  const at = bytes.lastIndexOf(key);
  return at < 0 ? '' : bytes.toString('latin1', at + key.length, at + key.length + 16).trim();
}

const LONGEST_DICTIONARY = 8192;
const MAX_IMAGES_COMPARED = 500;

/** The dictionary of the image whose data starts at `start`, as text, or null. */
function dictionaryBefore(bytes, start) {
  const before = bytes.toString('latin1', Math.max(0, start - LONGEST_DICTIONARY), start);
  const text = before.slice(before.lastIndexOf('obj'));
  return /\/Subtype\s*\/Image\b/.test(text) && text.trimEnd().endsWith('stream') ? text : null;
}

const traitsIn = (text) => ({
  isMasked: /\/(S?Mask|OC\b|ImageMask\s+\d)/.test(text),
  isStencil: /\/ImageMask\s*true/.test(text),
  isRemapped: /\/(Decode\b(?!\s*\[\s*(0\s+1\s*)+\])|ColorTransform\s*0|BlackIs1\s+\d)/.test(text),
  isGroup4: /\/K\s*-/.test(text) && !/\/EncodedByteAlign\s*t/.test(text),
  isNegative: /\/BlackIs1\s*true/.test(text),
});

/** Encryption hides an image's data but not its dictionary, so all that could be it must agree. */
function traitsBySize(bytes, { width, height, filter }) {
  const fits = (text, key, value) => new RegExp(`/${key}\\s+${value}\\s*[/>]`).test(text);
  const found = [];
  for (let at = 0, seen = 0; (at = bytes.indexOf('/Height', at)) >= 0; seen++) {
    at = bytes.indexOf('stream', at);
    if (at < 0 || seen > MAX_IMAGES_COMPARED) return null;
    const text = dictionaryBefore(bytes, at + 'stream'.length) ?? '';
    const isSameSize = fits(text, 'Width', width) && fits(text, 'Height', height);
    if (isSameSize && text.includes(filter)) found.push(traitsIn(text));
  }
  return found.every((traits) => isDeepStrictEqual(traits, found[0])) ? found[0] : null;
}

/** How the file says to show the image whose data is `raw`, or nothing if that isn't certain. */
export function traitsOfImage(bytes, raw, image) {
  const start = raw.length > 0 ? bytes.indexOf(raw) : -1;
  if (start < 0) return traitsBySize(bytes, image);
  const text = dictionaryBefore(bytes, start);
  return text && traitsIn(text);
}
