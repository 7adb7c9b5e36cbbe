import { AsYouType, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { refusal } from './refusal.js';

const SERVED_COUNTRIES = new Set(['US', 'CA', 'PR', 'VI', 'GU', 'AS', 'MP']);
const PREMIUM = /^(900|700|500|52[1-9]|53[23]|544|566|577|588|600|622|633)|^\d{3}976/;
const TOLL_FREE = /^8(00|33|44|55|66|77|88)/;
const LABEL =
  /^\(?(e?fax|facsimile|fx|tel|phone|f|t)(?![a-z])\)?\s*(number|no|#)?[\s.:#]*|\(?\b(fax|f)\)?$/gi;
const EXTENSION = /\d[\s,(]*(x|ext|extn|extension|poste|#|;(ext=)?|,)[\s.:#]*\d{1,6}\)?$/i;

/** Undoes what copying adds: direction marks, full-width digits, quotes and a "Fax:" label. */
function tidy(text) {
  return text
    .normalize('NFKC')
    .replace(/[\p{Cf}"'“”‘’<>[\]]/gu, '')
    .trim()
    .replace(LABEL, '')
    .replace(/[\s.,;]+$/, '')
    .trim();
}

function problemWithText(text) {
  if (!text) return 'number_missing';
  if (EXTENSION.test(text)) return 'number_extension';
  if (/[^\d\s+().·•/−\p{Pd}]/u.test(text)) return 'number_not_digits';
  return null;
}

function problemWithDigits(national) {
  if (/^([2-9]11|988)$/.test(national)) return 'number_service';
  if (national.length < 10) return 'number_too_short';
  if (national.length > 10) return 'number_too_long';
  if (PREMIUM.test(national) && !TOLL_FREE.test(national)) return 'number_premium';
  const parsed = parsePhoneNumberFromString(`+1${national}`);
  if (!parsed?.isValid()) return 'number_unassigned';
  return SERVED_COUNTRIES.has(parsed.country) ? null : 'number_abroad';
}

const MAX_TYPED_LENGTH = 100;

/** Reads a number as typed or pasted. Gives `{ e164 }`, or `{ problem }` with a refusal code. */
export function parseFaxNumber(typed) {
  if (typed.length > MAX_TYPED_LENGTH) return { problem: 'number_too_long' };
  const text = tidy(typed);
  const textProblem = problemWithText(text);
  if (textProblem) return { problem: textProblem };

  const dialled = text.replace(/[^\d+]/g, '').replace(/^(011|00)/, '+');
  if (/^\+[^1]/.test(dialled)) return { problem: 'number_abroad' };
  const national = dialled.replace(/\D/g, '').replace(/^1/, '');
  const problem = problemWithDigits(national);
  return problem ? { problem } : { e164: `+1${national}` };
}

export function requireFaxNumber(typed) {
  const { e164, problem } = parseFaxNumber(typed);
  if (problem) throw refusal(problem);
  return e164;
}

/** "(202) 555-0143". A caller from outside +1 is shown as it came. */
export function formatFaxNumber(e164) {
  return e164.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}

/** Formats while typing. Anything but a plain number stays as it is, so its problem shows. */
export function formatAsTyped(typed) {
  const { e164, problem } = parseFaxNumber(typed);
  if (e164) return formatFaxNumber(e164);
  if (problem !== 'number_too_short') return typed;
  // Without its closing punctuation, backspace always removes a digit.
  return new AsYouType('US').input(tidy(typed)).replace(/[)\s-]+$/, '') || typed;
}

/** True when two numbers differ by one digit, or by two neighbours swapped. */
export function isNearMiss(a, b) {
  if (a.length !== b.length) return false;
  const [first, second, ...others] = [...a].flatMap((digit, at) => (digit === b[at] ? [] : [at]));
  if (first === undefined || others.length > 0) return false;
  if (second === undefined) return true;
  return second === first + 1 && a[first] === b[second] && a[second] === b[first];
}
