import { isNextLine } from '../ocr/layout.js';
import { anyOf, isCapitalized, isShouted, wordCount } from './text.js';

/** What papers call themselves. An earlier entry wins: a "referral agreement" is a contract. */
const TITLES = [
  [
    'legal',
    anyOf`subpoena, summons, (?<!chief )complaint, motion (to|for|in), petition, affidavit, judgment, decree, writ,
      notice of (\w+ )?(hearing|deposition|motion|appeal|appearance|default|lien|levy|trial|claim|filing|representation),
      (court|protective|restraining|scheduling|withholding) order, order (granting|denying|to show|on|setting),
      notice to (quit|vacate|appear|creditors|pay), (eviction|legal) notice, garnishment, stipulation,
      interrogatories, power of attorney, last will, cease and desist, demand (letter|for), deed,
      declaration of, (proposed|final) rules?, letter of representation, requests? for (production|admissions?),
      letters testamentary, ordinance, executive order, memorandum of law, opinion and order`,
  ],
  [
    'contract',
    anyOf`agreement, contract, lease, addendum to, amendment, statement of work, promissory note,
      (engagement|offer) letter, letter of (intent|engagement), memorandum of understanding, bill of sale,
      counter ?offer, offer to purchase, change order`,
  ],
  [
    'other',
    anyOf`claim form, explanation of benefits, (bank|earnings|tax|income|consolidated|card) statement,
      pay ?(stub|slip), form (w-?\d|\d{3,4}), tax return, application, purchase order, quote, quotation,
      estimate, packing (slip|list), bill of lading, certificate, agenda, minutes, newsletter, resume,
      time ?sheet, policy declarations?, closing disclosure, verification, (records?|information) (request|release), (request for|release of) (\w+ ){0,2}(records|information),
      authorization (to|for) (release|disclos\w+|use), driver'?s? license`,
  ],
  [
    'invoice',
    anyOf`(?<!not an )invoice, receipt, (?<!not a )bill(?! to), (billing|patient|mortgage) statement,
      past due notice, credit (memo|note), folio, payment (reminder|request)`,
  ],
  [
    'referral',
    anyOf`referral, (consult|consultation) (request|order), request for (consultation|consult|evaluation)`,
  ],
  [
    'prescription',
    anyOf`e?-?prescription, (refill|renewal) (request|authorization), new rx, rx (order|form|request), medication order`,
  ],
  [
    'medical_record',
    anyOf`(discharge|visit|clinical|patient|encounter|care) (summary|instructions), history (and|&) physical,
      (progress|clinic|clinical|office|visit|provider|physician|doctor'?s?|nursing|soap|consult|consultation|operative|procedure) notes?,
      (lab|laboratory|test|pathology|radiology|imaging|operative|consultation|medical|diagnostic|mri|ct|x-ray|ultrasound|\w+gram|\w+scopy) (report|results?),
      office visit, (medical|health|immunization|vaccination|patient|department) (records?|chart), plan of care, care plan`,
  ],
  [
    null,
    anyOf`statement, report, notice, form, request, summary, letter, memo, memorandum, order, authorization,
      confirmation, reminder, schedule, policy, announcement, proposal`,
  ],
];

const MAX_TITLE_WORDS = 10;
export const DIVIDER = / [|–—-] /;

export function bodySize({ phrases }) {
  const sizes = phrases.flatMap((phrase) => phrase.words.map(() => phrase.size));
  return sizes.sort((a, b) => a - b)[Math.floor(sizes.length / 2)];
}

/** Each phrase, joined with the lines that continue it where it is set in display type. */
export function headlinesOf(page) {
  const large = 1.25 * bodySize(page);
  const headlines = [];
  for (const phrase of page.phrases) {
    const continued = headlines.findLast(
      ({ last }) =>
        phrase.size > large &&
        Math.abs(last.size - phrase.size) < 0.1 * phrase.size &&
        isShouted(last.text) === isShouted(phrase.text) &&
        isNextLine(last, phrase) &&
        phrase.top - last.bottom < phrase.size,
    );
    if (continued)
      Object.assign(continued, {
        text: `${continued.text.replace(/\.$/, '')} ${phrase.text}`,
        last: phrase,
      });
    else headlines.push({ ...phrase, last: phrase });
  }
  return headlines;
}

/** "INVOICE #20418" and "Re: Notice of default" are titles too. */
const bareTitle = (text) =>
  text
    .replace(/^\W+|^(re|subject): /i, '')
    .replace(/\s*([(#|]|\bno\b\.? ?\d| [–—-] | \S*\d{3}\S*$).*/i, (cut, _, at, whole) =>
      /^form$/i.test(whole.slice(0, at)) ? cut : '',
    );

/** In "Canyon Clinic - Radiology Report", either half may be the title. */
const halvesOf = (headline) =>
  headline.text.split(DIVIDER, 2).map((text) => ({ ...headline, text }));

/** What a page calls itself: `{ text, category, isProminent }`, or null. */
export function findTitle(page) {
  const body = bodySize(page);
  const headlines = headlinesOf(page).flatMap((line) =>
    line.text.includes(':') ? line : halvesOf(line),
  );
  const candidates = headlines.flatMap((headline) => {
    const text = bareTitle(headline.text);
    const scale = headline.size / body;
    const isLabel =
      /:|[.,;]$|^\d+\.|\b(number|date|to|id|no|total|information|details)$|^reason/i.test(text);
    const standsOut = isCapitalized(text) || scale > 1.2 || /^(re|subject):/i.test(headline.text);
    const kind = TITLES.find(([, pattern]) => pattern.test(text));
    if (!kind || isLabel || !standsOut || wordCount(text) > MAX_TITLE_WORDS) return [];

    const [category] = kind;
    const depth = headline.top / page.height;
    const prominence = Math.min(scale, 2.2) + (isShouted(text) ? 0.35 : 0) - depth;
    return { text, category, prominence, rank: prominence + (category ? 0.4 : 0) };
  });
  const [best] = candidates.sort((a, b) => b.rank - a.rank);
  return best?.prominence > 0.6 ? { ...best, isProminent: best.prominence > 0.9 } : null;
}
