export const MIN_TERM_LENGTH = 2;
const MAX_TERM_LENGTH = 12;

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

/** All that finds a fax: the start of any word of its sender or summary, any run of its number. */
export function searchTermsOf({ remoteNumber, senderName, summary }) {
  const [digits = []] = wordsOf(remoteNumber ?? '');
  const numberEndings = digits.map((_, at) => digits.slice(at));
  const words = wordsOf(`${senderName ?? ''} ${summary ?? ''}`);
  return [...new Set([...numberEndings, ...words].flatMap(beginningsOf))];
}

/** The terms that a fax must all have to match what was typed, longest and so rarest first. */
export function parseSearch(typed) {
  const terms = wordsOf(typed)
    .filter((letters) => letters.length >= MIN_TERM_LENGTH)
    .map((letters) => letters.join(''));
  return [...new Set(terms)].sort((a, b) => b.length - a.length);
}
