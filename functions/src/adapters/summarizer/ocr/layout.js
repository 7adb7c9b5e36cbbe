const heightOf = (box) => box.bottom - box.top;
const median = (numbers) => numbers.toSorted((a, b) => a - b)[Math.floor(numbers.length / 2)];

export const sharesRow = (a, b) =>
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.45 * Math.min(heightOf(a), heightOf(b));

const tidy = (text) =>
  text
    .replace(/[‘’`´]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/_+|\.{3,}/g, '')
    .replace(/^[|[\]]+(?=.)|(?<=.)[|[\]]+$/g, '')
    .replace(/\(?\{\(?/g, '(')
    .replace(/\)?\}\)?/g, ')');

function isNoise({ text, confidence }) {
  if (/^[^\p{L}\d]*$/u.test(text)) return !/^[:#&$/+()–—|-]:?$/.test(text) || confidence < 50;
  return confidence < (text.length < 3 ? 45 : 0) || (confidence < 20 && /^[a-z]+$/.test(text));
}

/** Words closer than about two spaces are one phrase. A wider gap starts another column. */
function continues(words, word) {
  const last = words.findLast((known) => /\w/.test(known.text)) ?? words.at(-1);
  const size = Math.max(median(words.map(heightOf)), Math.min(heightOf(last), heightOf(word)), 16);
  // A typewriter's letters, and so its spaces, are wider than they are high.
  const letterWidth = last.text.length > 3 ? (last.right - last.left) / last.text.length : 0;
  const widestSpace = Math.max(1.45 * size, 1.9 * letterWidth);
  return sharesRow(last, word) && word.left - words.at(-1).right < widestSpace;
}

function toPhrase(words) {
  const lettered = words.filter((word) => /\w/.test(word.text));
  return {
    words,
    text: words.map((word) => word.text).join(' '),
    left: words[0].left,
    right: words.at(-1).right,
    top: median(lettered.map((word) => word.top)),
    bottom: median(lettered.map((word) => word.bottom)),
    size: median(lettered.map(capitalHeight)),
    confidence: median(lettered.map((word) => word.confidence)),
  };
}

/** The size of a word's type, also when all its letters are short ones. */
const capitalHeight = (word) => heightOf(word) / (/[A-Z\dbdfhklt]/.test(word.text) ? 1 : 0.74);

function inReadingOrder(phrases) {
  const rows = [];
  for (const phrase of phrases.toSorted((a, b) => a.top + a.bottom - b.top - b.bottom)) {
    const row = rows.at(-1);
    if (row && sharesRow(row[0], phrase)) row.push(phrase);
    else rows.push([phrase]);
  }
  return rows.flatMap((row) => row.toSorted((a, b) => a.left - b.left));
}

/** True when `phrase` could be the next line of the same paragraph, address or heading. */
export function isNextLine(above, phrase) {
  const gap = phrase.top - above.bottom;
  const overlaps = phrase.left < above.right && phrase.right > above.left;
  return overlaps && !sharesRow(above, phrase) && phrase.top > above.top && gap < 2.4 * above.size;
}

export const nextLine = (page, line) => page.phrases.find((phrase) => isNextLine(line, phrase));

/** Stacks of lines, so that a sentence reads on down its column and not across the page. */
function toColumns(phrases) {
  const columns = [];
  for (const phrase of phrases) {
    const column = columns.findLast((lines) => isNextLine(lines.at(-1), phrase));
    if (column) column.push(phrase);
    else columns.push([phrase]);
  }
  return columns;
}

/** Arranges recognized words as `phrases`, each with its place and type size, and as running `text`. */
export function layOut(recognized, { width, height }) {
  const words = recognized
    .map((word) => ({ ...word, text: tidy(word.text) }))
    .filter((word) => !isNoise(word))
    .toSorted((a, b) => a.left - b.left);

  const groups = [];
  for (const word of words) {
    const group = groups.find((known) => continues(known, word));
    if (group) group.push(word);
    else groups.push([word]);
  }

  const lettered = groups.filter((group) => group.some((word) => /\w/.test(word.text)));
  const phrases = inReadingOrder(lettered.map(toPhrase));
  const text = toColumns(phrases)
    .map((lines) => lines.map((line) => line.text).join('\n'))
    .join('\n\n');
  return { width, height, phrases, text };
}
