import { capitalize, isShouted, listOf } from './text.js';

const SURE = 92;

/** The words that the rules lean on most. */
const KEY_WORDS = listOf`account, address, admitted, agreement, allergies, amount, attending, attorney,
  authorization, balance, between, birth, claim, client, clinic, collected, complaint, contract, court,
  customer, date, dated, defendant, diagnosis, directions, discharge, discharged, dispense, doctor,
  effective, employee, evaluate, evaluation, facsimile, from, hearing, history, hospital, impression,
  insurance, insured, invoice, laboratory, landlord, medical, medication, member, name, notice, number,
  parties, patient, payment, pharmacy, physician, plaintiff, policy, prescriber, prescription, priority,
  property, provider, quantity, reason, receipt, refer, reference, referral, referred, referring, refill,
  refills, report, request, results, service, statement, subject, subtotal, tablet, tablets, tenant, total`;

/** Letters that OCR mistakes for one another on a fax share a shape. */
const shapeOf = (word) =>
  word
    .toLowerCase()
    .replace(/rn/g, 'm')
    .replace(/[l1tf]/g, 'i')
    .replace(/[0aecgq]/g, 'o')
    .replace(/5/g, 's');

const KEY_WORD_BY_SHAPE = new Map(KEY_WORDS.map((word) => [shapeOf(word), word]));

/** Puts "Tolal" and "lnvoice" right. "Dale" may be a name, so it changes only as a label. */
export function respell(word) {
  if (word.confidence >= SURE) return word;
  const text = word.text.replace(/[a-z015]{4,}/i, (letters) => {
    const meant = KEY_WORD_BY_SHAPE.get(shapeOf(letters));
    const mayBeAName = /^[A-Z]...$/.test(letters) && !word.text.endsWith(':');
    if (!meant || mayBeAName || !/[a-z]{3}/i.test(letters)) return letters;
    if (isShouted(letters)) return meant.toUpperCase();
    return letters[0] === meant[0] ? meant : capitalize(meant);
  });
  return { ...word, text };
}
