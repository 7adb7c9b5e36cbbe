const MIN_TERM_LENGTH = 2;
const MAX_TERM_LENGTH = 12;
const MAX_TERMS = 8;

/** Accents, case and the punctuation inside a word or a figure never decide a match. */
const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’]|(?<=\d),(?=\d)/gu, '');

const wordsOf = (text) =>
  (fold(text).match(/[\p{L}\p{N}]+/gu) ?? []).map((word) => [...word].slice(0, MAX_TERM_LENGTH));

const beginningsOf = (letters) =>
  letters.map((_, at) => letters.slice(0, at + 1).join('')).slice(MIN_TERM_LENGTH - 1);

/**
 * All that finds a fax: the start of any word of its sender or summary, and any run of its number.
 * It is a map, because a Firestore query can ask for several keys but only one array element.
 */
export function searchTermsOf({ remoteNumber, senderName, summary }) {
  const [digits = []] = wordsOf(remoteNumber ?? '');
  const numberEndings = digits.map((_, at) => digits.slice(at));
  const words = wordsOf(`${senderName ?? ''} ${summary ?? ''}`);
  const terms = [...numberEndings, ...words].flatMap(beginningsOf);
  return Object.fromEntries(terms.map((term) => [term, true]));
}

/** The terms that a fax must all have to match what was typed. */
export function parseSearch(typed) {
  const terms = wordsOf(typed)
    .filter((letters) => letters.length >= MIN_TERM_LENGTH)
    .map((letters) => letters.join(''));
  return [...new Set(terms)].slice(0, MAX_TERMS);
}
