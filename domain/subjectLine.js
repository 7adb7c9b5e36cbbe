import { parseFaxNumber, requireFaxNumber } from './faxNumber.js';
import { Refusal, refusal } from './refusal.js';

const MAX_SUBJECT_LENGTH = 998;
const DATE_OR_TIME =
  /\b(\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.]\d{2,4}|\d\d?:\d\d(:\d\d)?)\b/g;
const MONTH_AND_DAY = /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.? [0-3]?\d\b/gi;
const WORD_WITH_DIGITS = /(?<![\p{L}\d])(\p{L}+\d|\d+\p{L})[\p{L}\d]*/gu;
const EXTENSION = /\d{4}[ ,(]*(x|ext|extn|extension)[ .:#]*\d/i;

const WHOLE_NUMBER =
  /(?<![\d+]|\d[-./])(\+ ?)?(1[ ().-]*)?\d{3}[ )./_-]*\d{3}[ ./_-]*\d{4}(?![-./]?\d)/g;
const RUN_OF_DIGITS = /(\+ ?)?\d([\d ()./-]*\d)?/g;
const MISTYPED_NUMBER = /\d{3}[ )./-]+\d{3}([./-]| \d{3})|(?<!\d)\d{3}[.-]\d{4}(?!\d)/;

// What may stand just before ten digits and make them something else.
const COUNTRY_CODE = /\+ ?\d[\d ().-]*$/;
const MAYBE_COUNTRY_CODE = /(?<![\p{L}\d][-/]?)(0\d*|\d{1,3})\)?[ (]+$/u;
const REFERENCE_LABEL =
  /\b(acc(oun)?t|case|claim|id|inv(oice)?|loan|member|mrn|npi|order|po|policy|ref(erence)?|scan|ticket|tracking)( no| number)?[ .:#_-]*$/i;

const digitCount = (text) => text.replace(/\D/g, '').length;

const longestRun = (text) =>
  (text.match(RUN_OF_DIGITS) ?? ['']).sort((a, b) => digitCount(b) - digitCount(a))[0];

const tidy = (subject) =>
  subject
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\s+/g, ' ')
    .replace(/fax(?=\d)/gi, 'fax ');

const withoutDatesAndCodes = (text) =>
  text.replace(DATE_OR_TIME, ';').replace(MONTH_AND_DAY, ';').replace(WORD_WITH_DIGITS, ';');

const unclear = (message) => new Refusal('subject_unclear', message);

function hasRivals(text, numbers) {
  const rest = text.replace(WHOLE_NUMBER, ';');
  const distinct = new Set(numbers.map(([number]) => number.replace(/\D/g, '').slice(-10)));
  return distinct.size > 1 || MISTYPED_NUMBER.test(rest) || digitCount(longestRun(rest)) >= 10;
}

/** The one fax number in an email's subject. A doubt is refused, since a guess could leak a fax. */
export function faxNumberInSubject(subject) {
  if (subject.length > MAX_SUBJECT_LENGTH) throw unclear('The subject is too long.');
  if (EXTENSION.test(tidy(subject))) throw refusal('number_extension');
  const text = withoutDatesAndCodes(tidy(subject));
  const numbers = [...text.matchAll(WHOLE_NUMBER)];

  if (numbers.length === 0) {
    const problem = /\d/.test(text) && parseFaxNumber(longestRun(text)).problem;
    throw problem ? refusal(problem) : unclear('The subject has no fax number.');
  }
  if (hasRivals(text, numbers)) {
    throw unclear('The subject has more than one number that could be the fax number.');
  }

  const [{ 0: number, index }] = numbers;
  const before = text.slice(0, index);
  if (!number.startsWith('+')) {
    if (COUNTRY_CODE.test(before)) throw refusal('number_abroad');
    if (MAYBE_COUNTRY_CODE.test(before)) {
      throw unclear('Other digits run into the fax number. Put a word or a comma between them.');
    }
  }
  if (/^\d+$/.test(number) && REFERENCE_LABEL.test(before)) {
    throw unclear("The subject's number looks like a reference. Write a fax number with dashes.");
  }
  return requireFaxNumber(number);
}
