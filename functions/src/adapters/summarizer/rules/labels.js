import { nextLine, sharesRow } from '../ocr/layout.js';
import { isCapitalized, isShouted, wordCount } from './text.js';
import { isFormWording } from './values.js';

const { raw } = String;
const MIN_CONFIDENCE = 45;
const FINE_PRINT_SIZE = 14;
const MAX_WRAPPED_LINES = 3;

/** Words that make a longer label of the one that they precede, as in "Due Date". */
const QUALIFIER = 'Date of|Patient|Due|Birth|Order|Member|Group|Account|Invoice|Service|Our|Your';
const OPENS_PHRASE = raw`(?:^\W*(?:\d{1,2}[a-z]?[,)]? |[a-z][.)]? |[a-z]{3,} ?/ ?)?|(?<=(?:^| )\d{1,2}[a-z]?\. ))`;
const FOLLOWS_A_VALUE = raw`(?:(?<=[:\d|].* )(?<!(?:${QUALIFIER}) )|(?<=[[(]))`;
/** The headings of narrow columns run together, as in "Account Number Due Date". */
const FOLLOWS_A_HEADING = raw`(?<=^[^\d:]* (?:number|no\.?|#|date|id) )`;
/** A hint or a second word for the same box, as in "Born (MM/DD)" and "Date/Time". */
const LABEL_TAIL = raw`(?: ?\([^)\d]*(?:\d\d)?\)| ?/ ?[a-z]+(?= ?:|$))`;
const ANY_LABEL = /^\p{L}[\p{L} .'/#()-]{0,34}:(\s|$)/u;
const NEXT_LABEL = new RegExp(
  raw`\s(\|\s|((${QUALIFIER}|${QUALIFIER.toUpperCase()}) )?\p{Lu}[\p{L}.'/-]*( (#|ID|No\.?))?:(\s|$))`,
  'u',
);

/** A label opens its phrase, or else it has a colon or a number sign to show what it is. */
export function compileLabel(wording) {
  const label = raw`(?:name of )?(?:${wording.replaceAll(' of ', ' [oq0][ft] ')})(?![a-z]|'s)${LABEL_TAIL}?`;
  const separator = raw`[\s.:;,'#|=–—-]*`;
  return new RegExp(
    `(?:${OPENS_PHRASE}${label}|${FOLLOWS_A_VALUE}${label}(?= ?[:#])|${FOLLOWS_A_HEADING}${label}(?=[^\\d:]*$))${separator}`,
    'i',
  );
}

const isHeading = ({ text }) => isShouted(text) && wordCount(text) <= 4 && !/\d/.test(text);
const isLabel = (page, phrase) =>
  ANY_LABEL.test(phrase.text) || /^\p{Ll}[\p{L} ]{0,24}:$/u.test(nextLine(page, phrase)?.text);
const upToNextLabel = (text) =>
  ANY_LABEL.test(text) && wordCount(text.split(':')[0]) < 3
    ? text
    : text.slice(0, text.match(NEXT_LABEL)?.index);

const toTheRight = (page, label) =>
  page.phrases
    .filter((phrase) => phrase.left >= label.right && sharesRow(label, phrase))
    .sort((a, b) => a.left - b.left)[0];

function beneath(page, label) {
  const isJustBelow = (phrase) =>
    phrase.top > label.bottom - 2 &&
    phrase.top - label.bottom < 3.2 * Math.max(label.size, phrase.size);
  const within = (indent) => (phrase) =>
    phrase.left < label.right + indent && phrase.right > label.left;
  const candidates = page.phrases.filter(isJustBelow);
  return candidates.find(within(0)) ?? candidates.find(within(2 * label.size));
}

/** The lines that a long value wraps on to. */
function wrappedLines(page, line, room = MAX_WRAPPED_LINES) {
  const next = room > 0 && nextLine(page, line);
  if (!next || isLabel(page, next) || isHeading(next) || /^\d[.)] /.test(next.text)) return [];
  const isNewParagraph = next.top - line.bottom > 1.6 * line.size;
  const isUnfinished = /(,|\b(and|or|of|for|with|to|the|in|by|an?))$/.test(line.text);
  if (!isUnfinished && (isNewParagraph || !/^[\p{Ll}(]/u.test(next.text))) return [];
  return [next.text, ...wrappedLines(page, next, room - 1)];
}

/** Tiny capitals are a form's own captions, never what was filled in. */
const isCaption = ({ text, size }) => size < FINE_PRINT_SIZE && isShouted(text);

function readFrom(page, phrase, start, kind) {
  if (kind.isWordy && (phrase.confidence < MIN_CONFIDENCE || isCaption(phrase))) return undefined;
  const rest = phrase.text.slice(start).replace(/^[:|#"'] ?/, '');
  const own = upToNextLabel(rest);
  const wrapped = kind.wraps && own === rest ? wrappedLines(page, phrase) : [];
  return kind.read([own, ...wrapped].join(' '));
}

const wordIndexAt = (phrase, offset) => wordCount(phrase.text.slice(0, offset)) - 1;

/** "Patient: Ann Lee", "PATIENT Ann Lee" and a filled-in blank are labelled. A sentence is not. */
function isSetApart(phrase, match) {
  const end = match.index + match[0].length;
  const rest = phrase.text.slice(end);
  if (/[:#|]|[.;–—-] $/.test(match[0])) return true;
  if (!/^[\p{Lu}\d]/u.test(rest)) return false;
  const at = wordIndexAt(phrase, end);
  const gap = at > 0 ? phrase.words[at].left - phrase.words[at - 1].right : 0;
  return (
    gap > 0.7 * phrase.size || /name $/i.test(match[0]) || (isShouted(match[0]) && !isShouted(rest))
  );
}

/** True when what stands to the right of a label is another column, and not its value. */
function isInHeaderRow(page, label, right, below) {
  if (!right || !below || isLabel(page, below) || isFormWording(below.text)) return false;
  if (isFormWording(right.text) || right.left - label.right > 0.28 * page.width) return true;
  if (label.text.endsWith(':')) return false;
  const looksAlike = isShouted(label.text) && isShouted(right.text) && !isShouted(below.text);
  const isSmallPrint = below.size > 1.12 * Math.max(label.size, right.size);
  return looksAlike || (isSmallPrint && isCapitalized(right.text));
}

/** The box of the words that a label matched, which may be only part of their phrase. */
function boxOf(phrase, { 0: text, index }) {
  const [first, last] = [index, index + text.trimEnd().length].map(
    (offset) => phrase.words[wordIndexAt(phrase, offset)],
  );
  return { ...phrase, left: first.left, right: last.right };
}

/** True when the words after a label head another column, with a value of its own. */
function runsIntoHeading(page, phrase, label) {
  if (/[\d:]/.test(phrase.text) || !isCapitalized(phrase.text)) return false;
  const own = beneath(page, label);
  const next = own && beneath(page, { ...phrase, left: Math.max(label.right, own.right) });
  return Boolean(next) && next.left < phrase.right && sharesRow(own, next);
}

/** A value follows its label, or sits in the next cell to the right, or in the one beneath. */
function valueFor(page, phrase, match, kind) {
  const end = match.index + match[0].length;
  const label = boxOf(phrase, match);
  if (end < phrase.text.length) {
    if (!kind.isWordy && runsIntoHeading(page, phrase, label)) {
      return readFrom(page, beneath(page, label), 0, kind);
    }
    return (!kind.isWordy || isSetApart(phrase, match)) && readFrom(page, phrase, end, kind);
  }

  const [right, below] = [toTheRight(page, label), beneath(page, label)];
  const valueIn = (cell) => cell && !isLabel(page, cell) && readFrom(page, cell, 0, kind);
  const headsAColumn = kind.fillsColumns && below && valueIn(beneath(page, below));
  const mayBeBeside = !kind.isWordy || !isInHeaderRow(page, label, right, below);
  return (mayBeBeside && valueIn(right)) || (!headsAColumn && valueIn(below));
}

/** Every value on a page that carries this label, in reading order. */
export function labelledValues(page, label, kind) {
  return page.phrases.flatMap((phrase) => {
    const match = phrase.text.match(label);
    return (match && valueFor(page, phrase, match, kind)) || [];
  });
}

/** Whatever a page sets out as "Label: value", for papers that we know little else about. */
export function labelledPairs(page) {
  return page.phrases
    .filter((phrase) => phrase.confidence >= 85 && ANY_LABEL.test(phrase.text))
    .filter((phrase) => wrappedLines(page, phrase).length === 0)
    .flatMap((phrase) => {
      const [label] = phrase.text.split(':');
      const right = toTheRight(page, phrase);
      const isBeside =
        right && !isLabel(page, right) && right.left - phrase.right < 0.2 * page.width;
      const value = upToNextLabel(
        phrase.text.slice(label.length + 1).trim() || (isBeside ? right.text : ''),
      );
      const isShort = wordCount(label) <= 4 && value.length > 1 && wordCount(value) <= 5;
      const isName = /^\p{Lu}/u.test(label) && isCapitalized(value) && !value.includes(': ');
      return isShort && isName ? { label, value } : [];
    });
}
