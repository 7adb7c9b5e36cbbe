import { isNextLine, sharesRow } from '../ocr/layout.js';
import { isCapitalized, isShouted, wordCount } from './text.js';

const MIN_CONFIDENCE = 45;
const MAX_WRAPPED_LINES = 3;
const ITEM_NUMBER = String.raw`^\W*(?:\d{1,2}[a-z]?[.,)]? |[a-z][.)]? )?`;
const ANY_LABEL = /^[\p{L}][\p{L} .'/#()-]{0,34}:(\s|$)/u;
const NEXT_LABEL =
  /\s(\|\s|((Date of|DATE OF|Patient|Due|Order|Member|Group|Account|Invoice) )?\p{Lu}[\p{L}.'/-]*( (#|ID|No\.?))?:(\s|$))/u;

/** Letters that OCR mistakes for one another on a fax share a shape. */
const shapeOf = (word) =>
  word
    .replace(/[l1tf!]/g, 'i')
    .replace(/[0aec]/g, 'o')
    .replace(/5/g, 's');

const labelWords = new Set();
const labelWordByShape = new Map();

/** In small letters, with "Tolal" and "lnvoice" put right. Every letter keeps its position. */
const respell = (text) =>
  text
    .replace(/[A-Z]/g, (letter) => letter.toLowerCase())
    .replace(/[a-z015!]{4,}/g, (word) =>
      labelWords.has(word) || !/[a-z]{2}/.test(word)
        ? word
        : (labelWordByShape.get(shapeOf(word)) ?? word),
    );

/** A label opens its phrase, or else it has a colon or a number sign to show what it is. */
export function compileLabel(wording) {
  for (const word of wording.match(/[a-z]{4,}/g) ?? []) {
    labelWords.add(word);
    labelWordByShape.set(shapeOf(word), word);
  }
  const label = String.raw`(?:${wording})(?![a-z'])(?: ?\([^)\d]*(?:\d\d)?\))?`;
  const separator = String.raw`(?<separator>[\s.:;,#|=–—-]*)`;
  return new RegExp(
    `(?:${ITEM_NUMBER}${label}|(?<=[^a-z] |[[(])${label}(?= ?[:#.])|(?<= )(?<inner>${label})(?= ?[:#]))${separator}`,
  );
}

const isLabel = (phrase) => ANY_LABEL.test(phrase.text);
const isHeading = ({ text }) => isShouted(text) && wordCount(text) <= 4 && !/\d/.test(text);
const upToNextLabel = (text) => text.slice(0, text.match(NEXT_LABEL)?.index);

const toTheRight = (page, label) =>
  page.phrases
    .filter((phrase) => phrase.left >= label.right && sharesRow(label, phrase))
    .sort((a, b) => a.left - b.left)[0];

function beneath(page, label) {
  const slack = 2 * label.size;
  const isInColumn = (phrase) => phrase.left < label.right + slack && phrase.right > label.left;
  return page.phrases.find(
    (phrase) =>
      phrase.top > label.bottom - 2 &&
      phrase.top - label.bottom < 3.2 * Math.max(label.size, phrase.size) &&
      isInColumn(phrase),
  );
}

/** The lines that a long value wraps on to. */
function wrappedLines(page, first) {
  const lines = [];
  for (let line = first; lines.length < MAX_WRAPPED_LINES;) {
    const next = page.phrases.find((phrase) => isNextLine(line, phrase));
    if (!next || isLabel(next) || isHeading(next) || /^\d[.)] /.test(next.text)) break;
    const isUnfinished = /(,|\b(and|or|of|for|with|to|the|in|by|an?))$/.test(line.text);
    if (!isUnfinished && !/^[\p{Ll}(]/u.test(next.text)) break;
    lines.push(next.text);
    line = next;
  }
  return lines;
}

function textFrom(page, phrase, start, { wraps }) {
  const rest = phrase.text.slice(start).replace(/^[:|#] ?/, '');
  const own = upToNextLabel(rest);
  return wraps && own === rest ? [own, ...wrappedLines(page, phrase)].join(' ') : own;
}

/** A value follows its label, or sits in the next cell to the right, or in the one beneath. */
function valueFor(page, phrase, match, field) {
  const { separator, inner } = match.groups;
  const end = match.index + match[0].length;
  const isMarked = /[:#|]/.test(match[0]);
  // In "Due Date: …" the word "Date" ends a longer label. After a value, it starts its own.
  if (inner && !/[:\d]/.test(phrase.text.slice(0, match.index))) return undefined;
  if (inner && phrase.text.slice(0, end).match(NEXT_LABEL)?.[2]?.length && !inner.includes(' '))
    return undefined;

  if (end < phrase.text.length) {
    const rest = phrase.text.slice(end);
    const isPlainlyAValue = isMarked || /[.;–—-] /.test(separator) || !field.isWordy;
    if (!isPlainlyAValue && !(isShouted(phrase.text.slice(0, end)) && !isShouted(rest)))
      return undefined;
    return phrase.confidence >= MIN_CONFIDENCE && field.read(textFrom(page, phrase, end, field));
  }

  const [right, below] = [toTheRight(page, phrase), beneath(page, phrase)];
  const cells =
    field.isWordy && isInHeaderRow(page, phrase, right, below) ? [below] : [right, below];
  return cells
    .filter((cell) => cell && cell.confidence >= MIN_CONFIDENCE && !isLabel(cell))
    .map((cell) => field.read(textFrom(page, cell, 0, field)))
    .find(Boolean);
}

/** True when what stands to the right of a label is another column, and not its value. */
function isInHeaderRow(page, label, right, below) {
  if (!right || !below || isLabel(below)) return false;
  if (right.left - label.right > 0.28 * page.width) return true;
  if (label.text.endsWith(':')) return false;
  const looksAlike = isShouted(label.text) && isShouted(right.text) && !isShouted(below.text);
  return (
    looksAlike ||
    (below.size > 1.12 * Math.max(label.size, right.size) && isCapitalized(right.text))
  );
}

/** Every value on a page that carries this label, in reading order. */
export function labelledValues(page, label, field) {
  return page.phrases.flatMap((phrase) => {
    const match = respell(phrase.text).match(label);
    return (match && valueFor(page, phrase, match, field)) || [];
  });
}

/** Whatever a page sets out as "Label: value", for papers that we know nothing else about. */
export function labelledPairs(page) {
  return page.phrases
    .filter((phrase) => phrase.confidence >= 85 && isLabel(phrase))
    .flatMap((phrase) => {
      const [label] = phrase.text.split(':');
      const right = toTheRight(page, phrase);
      const beside = right && !isLabel(right) && right.left - phrase.right < 0.2 * page.width;
      const value = upToNextLabel(
        phrase.text.slice(label.length + 1).trim() || (beside ? right.text : ''),
      );
      const isShort = wordCount(label) <= 4 && value.length > 1 && wordCount(value) <= 7;
      return isShort && /^\p{Lu}/u.test(label) ? { label, value } : [];
    });
}
