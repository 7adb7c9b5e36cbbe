import {
  MAX_FIELD_LABEL_LENGTH,
  MAX_FIELD_VALUE_LENGTH,
  MAX_FIELDS,
} from '@faxwren/domain/triage.js';
import { COMMON } from './commonFields.js';
import { labelledPairs } from './labels.js';
import { CONTRACT, LEGAL } from './legalFields.js';
import { MEDICAL } from './medicalFields.js';
import { anyOf, essenceOf, listOf, sentenceCase, shorten } from './text.js';

const FIELDS = { ...COMMON, ...MEDICAL, ...CONTRACT, ...LEGAL };

/** What someone handling each kind of paper looks for, in the order that the card shows it. */
const FIELDS_BY_CATEGORY = {
  referral: listOf`patient, birthDate, reason, priority, diagnosis, referredBy, referredTo, date,
    appointment, insurance, memberId, policy, authorization, recordNumber`,
  medical_record: listOf`patient, birthDate, recordNumber, provider, serviceDate, admitted, discharged,
    date, exam, tests, complaint, diagnosis, impression, accession, memberId, allergies`,
  prescription: listOf`patient, birthDate, medication, directions, quantity, refills, otherMedications, prescriber, date,
    rxNumber, pharmacy, diagnosis, memberId, allergies`,
  invoice: listOf`invoiceNumber, date, dueDate, amountDue, total, billedTo, addressee, account, loan, purchaseOrder, terms,
    period, property, closingDate, balance`,
  contract: listOf`firstParty, secondParty, effectiveDate, date, endDate, property, price, salary, rent, deposit,
    closingDate, contractNumber, loan`,
  legal: listOf`caseNumber, court, agency, plaintiff, defendant, hearing, deadline, timeToRespond, judge,
    declarant, date, subject, claim, lossDate, property, amountDue, reference`,
  other: listOf`date, subject, account, reference, authorization, purchaseOrder, vendor, claim, policy, loan, memberId, group, insured, employee,
    employer, borrower, buyer, seller, birthDate, lossDate, property, closingDate, period, dueDate, amountDue,
    total, premium, loanAmount, diagnosis, salary, grossPay, netPay, balance, addressee`,
};

/** Looked for only on a paper that names a patient. Elsewhere "County Tax 8%" would be a drug. */
const PATIENT_DETAILS = {
  prescription: ['recordNumber'],
  invoice: listOf`birthDate, recordNumber, memberId, serviceDate`,
  legal: ['birthDate'],
  other: listOf`recordNumber, serviceDate, medication`,
};

const ENOUGH_FIELDS = 6;
const PHONE_NUMBER = /\b\d{3}\W{1,2}\d{3}\W\d{4}$/;
const CONTACT_LABEL = anyOf`to, from, cc, attn, fax, phone, tel, telephone, e-?mail, web, website, https?,
  pages?, street, city, state, zip, contact, notes?, notice, by, title, sex, gender, name, address, time, ^date$, mail, npi, dea`;

/** The known fields of this category that the pages hold, by name. */
export function findFacts(category, pages) {
  const isAboutAPatient = pages.some((page) => /^\W*(\d+\W+)?patient/im.test(page.text));
  const own = FIELDS_BY_CATEGORY[category];
  const keys = new Set(
    isAboutAPatient ? ['patient', ...own, ...(PATIENT_DETAILS[category] ?? [])] : own,
  );
  const found = [...keys].map((key) => [key, FIELDS[key].find(pages)]);
  const facts = Object.fromEntries(found.filter(([, value]) => value));
  // A date with no label is taken for the paper's own, which a birth date never is.
  if (facts.date === facts.birthDate) delete facts.date;
  return facts;
}

const repeats = (field, earlier) =>
  earlier.label === field.label || essenceOf(field.value).includes(essenceOf(earlier.value));

/** A plain date, total or addressee says nothing new beside a more exact field. */
const isRedundant = (key, facts) =>
  (key === 'addressee' && Boolean(facts.billedTo)) ||
  (['date', 'total', 'policy', 'addressee'].includes(key) &&
    Object.entries(facts).some(([other, value]) => other !== key && value === facts[key]));

/** The facts as the card lists them. A short list is topped up with the paper's own labels. */
export function keyFields(facts, pages) {
  const known = Object.entries(facts)
    .filter(([key]) => !isRedundant(key, facts))
    .map(([key, value]) => ({ label: FIELDS[key].label, value }));
  const own = labelledPairs(pages[0])
    .filter(({ label, value }) => !CONTACT_LABEL.test(label) && !PHONE_NUMBER.test(value))
    .map(({ label, value }) => ({ label: sentenceCase(label), value }));
  const isNew = (field, at, all) =>
    at < known.length || !all.slice(0, at).some((earlier) => repeats(field, earlier));
  return [...known, ...own]
    .filter(isNew)
    .slice(0, Math.min(Math.max(known.length, ENOUGH_FIELDS), MAX_FIELDS))
    .map(({ label, value }) => ({
      label: shorten(label, MAX_FIELD_LABEL_LENGTH),
      value: shorten(value, MAX_FIELD_VALUE_LENGTH),
    }));
}
