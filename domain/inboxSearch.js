const MIN_TERM_LENGTH = 2;
const MAX_TERM_LENGTH = 12;
const MAX_TERMS = 8;
const MAX_SEARCHED_VALUE_LENGTH = 40;

/** People type "Dr Cho" for "Lena Cho, MD", and "Kessler and Moore" for "Kessler & Moore". */
const FILLER = /^(and|the|of|for|from|fax|dr|doctor|mr|mrs|ms)$/;

const WORD = /[\p{L}\p{N}]+/gu;
const LETTERS_OR_DIGITS = /\p{L}+|\p{N}+/gu;

/** Accents, case and the punctuation inside a word or a figure never decide a match. */
const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’]|(?<=\d),(?=\d)/gu, '');

const partsOf = (text, pattern) => text.match(pattern) ?? [];

/** "INV-0042" is also typed as "INV0042" and as "42", and "BR5520" as "BR 5520". */
function spellingsOf(written) {
  const words = partsOf(written, WORD);
  const runs = partsOf(written, LETTERS_OR_DIGITS);
  return [words.join(''), ...words, ...runs, ...runs.map((run) => run.replace(/^0+/, ''))];
}

const beginningsOf = (word) =>
  [...word]
    .slice(0, MAX_TERM_LENGTH)
    .map((_, at, letters) => letters.slice(0, at + 1).join(''))
    .slice(MIN_TERM_LENGTH - 1);

/**
 * All that finds a fax: any run of its number, and the start of any word of its sender, its summary
 * or a short key field, such as a name or a record number.
 * It is a map, because a Firestore query can ask for several keys but only one array element.
 */
export function searchTermsOf({ remoteNumber, senderName, summary, fields = [] }) {
  const digits = remoteNumber?.replace('+', '') ?? '';
  const numberEndings = [...digits].map((_, at) => digits.slice(at));
  const values = fields
    .map(({ value }) => value)
    .filter((value) => value.length <= MAX_SEARCHED_VALUE_LENGTH);
  const written = fold([senderName, summary, ...values].join(' ')).split(/\s+/);
  const terms = [...numberEndings, ...written.flatMap(spellingsOf)].flatMap(beginningsOf);
  return Object.fromEntries(terms.map((term) => [term, true]));
}

/** The terms that a fax must all have to match what was typed. */
export function parseSearch(typed) {
  const terms = partsOf(fold(typed), WORD).flatMap((word) => beginningsOf(word).slice(-1));
  const telling = terms.filter((term) => !FILLER.test(term));
  return [...new Set(telling.length > 0 ? telling : terms)].slice(0, MAX_TERMS);
}
