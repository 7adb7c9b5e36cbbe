// What PDFium doesn't tell about a file, read from its bytes.

/** PDFium repairs a cut file in silence, without the pages or the edits that were in its end. */
export function isCutShort(bytes) {
  const lastObject = Math.max(0, bytes.lastIndexOf(' obj'));
  return !['%%EOF', 'startxref', 'trailer'].some((ending) => bytes.includes(ending, lastObject));
}

/** The start of what follows the last use of a key, or '' if the file doesn't show the key. */
export function valueOfKey(bytes, key) {
  const at = bytes.lastIndexOf(key);
  return at < 0 ? '' : bytes.toString('latin1', at + key.length, at + key.length + 16).trim();
}

/** The dictionary in front of a stream's `raw` data, as text. Null in an encrypted file. */
export function dictionaryOf(bytes, raw) {
  const start = raw.length > 0 ? bytes.indexOf(raw) : -1;
  if (start < 0) return null;
  const text = bytes.toString('latin1', Math.max(0, bytes.lastIndexOf('obj', start)), start);
  return /\/Subtype\s*\/Image\b.*stream\s*$/s.test(text) ? text : null;
}
