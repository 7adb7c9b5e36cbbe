import { parseFaxNumber } from './faxNumber.js';
import { Refusal, refusal } from './refusal.js';

const MAX_SUBJECT_LENGTH = 998;
const DATE_OR_TIME =
  /\b(\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.]\d{2,4}|\d\d?:\d\d(:\d\d)?)\b/g;
const RUN_OF_DIGITS = /(?<![\p{L}\d])\+?[ (]*\d[\d ().-]*(,? *(x|ext|extension)[ .:]*\d+)?/giu;
const MISTYPED_NUMBER = /\d{3}\D+\d{3}\D+\d{3}/;
const COUNT_IN_BRACKETS = /\(\d\d? ?\p{L}+\)/gu;
const GROUPED_AS_A_NUMBER = /^\D*1?\D*\d{3}\D*\d{3}\D*\d{4}\D*$/;

const digitCount = (text) => text.replace(/\D/g, '').length;

/** A spaced dash separates "Case 2041 - 202-555-0143", unless it is part of one number. */
const splitAtDashes = (run) =>
  run.includes('+') || digitCount(run) <= 11 ? [run] : run.split(' - ');

function runsOfDigits(subject) {
  const plain = subject
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\s+/g, ' ')
    .replace(DATE_OR_TIME, ';')
    .replace(COUNT_IN_BRACKETS, ';');
  return (plain.match(RUN_OF_DIGITS) ?? []).flatMap(splitAtDashes);
}

const unclear = (message) => new Refusal('subject_unclear', message);

/** The one fax number in an email's subject. A doubt is refused, since a guess could leak a fax. */
export function faxNumberInSubject(subject) {
  if (subject.length > MAX_SUBJECT_LENGTH) throw unclear('The subject is too long.');
  const runs = runsOfDigits(subject).sort((a, b) => digitCount(b) - digitCount(a));
  if (runs.length === 0) throw unclear('The subject has no fax number.');

  const candidates = runs.filter((run) => digitCount(run) >= 10 || MISTYPED_NUMBER.test(run));
  if (new Set(candidates.map((run) => parseFaxNumber(run).e164 ?? run)).size > 1) {
    throw unclear('The subject has more than one number that could be the fax number.');
  }
  const { e164, problem } = parseFaxNumber(runs[0].replace(/[ (-]+$/, ''));
  if (problem) throw refusal(problem);
  if (!GROUPED_AS_A_NUMBER.test(runs[0])) throw unclear('The subject has no fax number.');
  return e164;
}
