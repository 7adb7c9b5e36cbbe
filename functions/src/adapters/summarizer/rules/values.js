import { anyOf, isCapitalized, nameCase, sentencesOf, wordCount } from './text.js';

// Each reader takes the text after a label, and gives the value that it starts with, or nothing.

const { raw } = String;
const MONTH = raw`(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\.?`;
const DAY = raw`(?:[12]\d|3[01]|0?[1-9])`;
// OCR reads a raised "th" as a quote or a percent sign.
const NTH_DAY = raw`${DAY}(?:st|nd|rd|th|["'%°])?`;
const YEAR = raw`(?:19|20)\d\d`;

export const DATE = raw`(?<![\d/-])(?:${[
  raw`${YEAR}[/.-]${DAY}[/.-]${DAY}`,
  raw`${DAY} ?[/-] ?${DAY} ?[/-] ?(?:${YEAR}|\d\d)`,
  raw`${DAY}\.${DAY}\.${YEAR}`,
  raw`\b${MONTH} ?${NTH_DAY}[,.]? ?${YEAR}`,
  raw`${NTH_DAY} (?:day )?(?:of )?${MONTH},? ${YEAR}`,
  raw`${DAY}[/-]?${MONTH}[/-]?(?:${YEAR}|\d\d)`,
].join('|')})(?!\d)`;

export const TIME = raw`\d{1,2}(?::\d\d)? ?[ap]\.?m\b\.?`;
export const MONEY = raw`(?:[$€£] ?\d+(?:[,.]\d{3})*(?:[.,]\d\d)?|\d+(?:,\d{3})*\.\d\d)(?![\d%/]|[.,]\d)`;
const CREDENTIAL = raw`M\.?D\.?|D\.O\.|Ph\.?[Dd]\.?|[FAD]?NP(?:-B?C)?|PA-C|RN|APRN|DDS|DMD|DPM|DPT|DVM|Pharm\.?D|LCSW|Esq\.?`;
export const CREDENTIALS = raw`(?:[,.]? (?:${CREDENTIAL})|, (?:DO|PA|OD|DC|PT))(?![A-Za-z])`;
const NAME_WORD = raw`(?:\p{Lu}[\p{L}'-]+|\p{Lu}\b\.?)`;
const PARTICLE = raw`(?:(?:de|del|la|van|von|der|da|di|al|bin) )*`;
export const PERSON = raw`(?:(?:Dr|DR|Mr|Mrs|Ms|Hon)\.? )?${NAME_WORD},?(?: ${PARTICLE}${NAME_WORD}){1,3}`;
export const STREET = raw`\d{1,6} (?:[\w.'-]+ ){1,4}(?:street|st|avenue|ave|road|rd|drive|dr|lane|ln|boulevard|blvd|way|court|ct|place|pl|terrace|circle|parkway|pkwy|highway|hwy|trail)\b`;

/** Words that start another label or a column's heading, and so are never part of a name. */
const FORM_WORD = anyOf`name, date, dob, d\.o\.b, birth, sex, gender, age, mrn, id, npi, dea, phone, tel,
  telephone, fax, e-?mail, address, number, information, info, details?, signature, patient, account,
  acct, diagnosis, total, amount, description, quantity, qty, page, pages, ssn, zip, subject,
  demographics, history, instructions, notes?, report, summary, form, application, copy, portal, status, type,
  relationship, signed, refills?, directions, male, female, invoice, terms, (ship|bill|sold|remit) to`;

const FORM_WORDS = new RegExp(FORM_WORD, 'gi');

/** True for text such as "Date" or "Qty Refills", which is all label and no value. */
export const isFormWording = (text) =>
  !/[\p{L}\d]{3}/u.test(text.replace(FORM_WORDS, '')) && FORM_WORD.test(text);

const startOf = (source, flags = 'i') => {
  const pattern = new RegExp(`^(?:${source})`, flags);
  return (text) => text.match(pattern)?.[0];
};
const trimEnd = (text) =>
  text.replace(/[\s,;:(|/–—-]+$/, '').replace(/(?<!\b(?:inc|ltd|co|corp|\w))\.$/i, '');
const before = (text, pattern) => text.slice(0, text.match(pattern)?.index);

const dateAtStart = startOf(DATE);
const withoutWeekday = (text) =>
  text.replace(/^(on |by )?((mon|tue|wed|thu|fri|sat|sun)\w*\W+)?/i, '');
export const date = (text) => dateAtStart(withoutWeekday(text))?.replace(/["'%°]/, '');

const momentAtStart = startOf(`${DATE}(?:,? (?:at )?${TIME})?`);
export const moment = (text) => momentAtStart(withoutWeekday(text));

export const PERIOD = `(?:${DATE}|${MONTH} ${DAY}) ?(?:[–—-]+|to|through|thru) ?${DATE}`;
const periodAtStart = startOf(PERIOD);
export const period = (text) => periodAtStart(text.replace(/^from:? /i, ''));

const BEFORE_A_SUM = /^(is |of )?\(?(usd|cad|us)?\)?:? ?/i;
// OCR often reads "$2,071.00" as "$2, 071. 00", which must not become "$2".
const GAP_IN_A_SUM = /(?<=^[$€£ ]*[\d, ]*\d[,.]) (?=\d{2,3}\b[\d\W]*$)/g;
const moneyAtStart = startOf(MONEY);
export const money = (text) =>
  moneyAtStart(text.replace(BEFORE_A_SUM, '').replace(GAP_IN_A_SUM, ''))?.replace(' ', '');

export const count = startOf(
  raw`(?:\d{1,4}(?![\d/-])(?: ?(?:tablets?|tabs?|capsules?|caps?|ml|g|pens?|vials?|inhalers?)\b)?|none|zero|prn)(?! ?[a-z]+\b(?!:))`,
);

const codeAtStart = startOf(
  raw`(?:[A-Z]{1,4} (?=\d)|(?:[Xx*]{4} ?)+)?\w(?:[\w:/.–-]*\w)?(?: [A-Z]{2} \d+| \d{3,6}\b(?![/.-]))*`,
  '',
);
export function identifier(text) {
  // A code has no dollar sign, so OCR has misread an S.
  const code = codeAtStart(text.replace(/^\$(?=\d+-)/, 'S'));
  const isSomethingElse = date(text) === code || /^\d+\.\d\d$/.test(code);
  return /\d/.test(code) && code.length >= 3 && !isSomethingElse ? code : undefined;
}

const personAtStart = startOf(`${PERSON}(?:${CREDENTIALS})?|Dr\\.? ${NAME_WORD}`, 'u');
const qualifiedPersonAtStart = startOf(`${PERSON}?${CREDENTIALS}`, 'u');
export function person(text) {
  const candidate = before(text, FORM_WORD);
  const found = qualifiedPersonAtStart(candidate) ?? personAtStart(candidate);
  return found && !/^(last|first)\b/i.test(found) ? nameCase(trimEnd(found)) : undefined;
}

const CLINICIAN = new RegExp(`^Dr\\b|${CREDENTIALS}`);

/** A weak label such as "Name" or "Re" may be followed by the doctor instead. */
export function patient(text) {
  const found = person(text);
  return CLINICIAN.test(found) ? undefined : found;
}

const END_OF_NAME = / [(|<–—-] ?|,? #?\d{2}|, an? | \S+@| (phone|tel|fax|npi|dob)\b/i;

/** A person or an organization. */
export function name(text) {
  const found = trimEnd(before(text, END_OF_NAME));
  const lastWord = found.split(' ').at(-1);
  const isName = /^\p{L}.*\p{L}{2}/u.test(found) && wordCount(found) <= 10 && isCapitalized(found);
  const isLabel =
    found.includes(':') || isFormWording(lastWord) || /^(for|of|to|by|no)$/i.test(lastWord);
  return isName && !isLabel ? nameCase(found) : undefined;
}

export const address = (text) => (/^\d+\w? \w+.* \w/.test(text) ? trimEnd(text) : undefined);

/** Free text, as far as the end of its first sentence. */
export function words(text) {
  const found = trimEnd(sentencesOf(text.replace(/^(\d[.,)]|[-•*+«]) /, ''))[0]);
  return /\p{L}{3}|\p{Lu}\d\d/u.test(found) ? found : undefined;
}
