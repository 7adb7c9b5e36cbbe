/** The alternatives of a pattern, written as a comma-separated list that may run over lines. */
export const listOf = (strings, ...values) =>
  String.raw(strings, ...values)
    .split(/,\s+/)
    .map((entry) => entry.trim());

/** Matches any entry of such a list, as whole words in any case. */
export const anyOf = (...list) => wholeWords(listOf(...list).join('|'));

export const wholeWords = (source) => new RegExp(`(?<![a-z])(?:${source})(?![a-z])`, 'i');

export const oneLine = (text) => text.replace(/\s+/g, ' ').trim();

export const wordCount = (text) => text.split(' ').length;

export const isShouted = (text) => text === text.toUpperCase();

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** For comparing what two pieces of text say, whatever their case and punctuation. */
export const essenceOf = (text) => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');

export function shorten(text, maxLength) {
  if (text.length <= maxLength) return text;
  const start = text.slice(0, maxLength - 1);
  return `${start.replace(/[\s,;:.]+\S*$/, '')}…`;
}

const MINOR_WORD = /^(a|an|and|at|by|de|for|in|of|on|or|the|to|with|v\.?|vs\.?)$/i;
const ABBREVIATION =
  /^\W*([^aeiouy\s]+|(\w\.)+\w?|usa?|ii+|iv|mri|ekg|ecg|eeg|hoa|eob|nda|irs|ent|cpa|pa|hipaa)\W*$/i;
const SHORT_FORM = /^(ltd|dr|mr|mrs|ms|st|jr|sr|mt|ft|rd|blvd|ln|ct)\W*$/i;
const isAbbreviation = (word) => ABBREVIATION.test(word) && !SHORT_FORM.test(word);

/** True for a name or a heading: no word but the minor ones starts with a small letter. */
export const isCapitalized = (text) =>
  /^\W*[\p{Lu}\d]/u.test(text) &&
  text.split(' ').every((word) => !/^\p{Ll}/u.test(word) || MINOR_WORD.test(word));

/** "HARBOR TITLE, LLC" as "Harbor Title, LLC". A name in mixed case stays as it was written. */
export function nameCase(name) {
  if (!isShouted(name)) return name;
  const recase = (word, at) => {
    if (at > 0 && word.length > 1 && MINOR_WORD.test(word)) return word.toLowerCase();
    if (isAbbreviation(word)) return word;
    return word.toLowerCase().replace(/(^|[-/(&]|^\w')\p{L}/gu, (start) => start.toUpperCase());
  };
  return name.split(' ').map(recase).join(' ');
}

export function sentenceCase(heading) {
  if (!isCapitalized(heading)) return capitalize(heading);
  const keepsCase = (word) =>
    isShouted(heading) ? isAbbreviation(word) : /\p{L}\p{Lu}/u.test(word) || /\d/.test(word);
  const words = heading.split(' ').map((word) => (keepsCase(word) ? word : word.toLowerCase()));
  return capitalize(words.join(' '));
}

const SENTENCE_END =
  /(?<!\b(?:Dr|Mr|Mrs|Ms|St|No|Inc|Co|Ltd|vs?|[A-Z]|[ap]\.m))[.!?]\s+(?=[A-Z\d])/;

// At standard resolution, OCR reads many a full stop as a comma.
const MISREAD_STOP = /,(?= (?:The|This|We|You|Your|Please|If|He|She|It|There|No) \p{Ll})/gu;

export const sentencesOf = (text) => oneLine(text).replace(MISREAD_STOP, '.').split(SENTENCE_END);
