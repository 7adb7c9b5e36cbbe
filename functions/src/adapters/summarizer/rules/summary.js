import { MAX_SUMMARY_LENGTH } from '@faxwren/domain/triage.js';
import { anyOf, capitalize, sentenceCase, sentencesOf, shorten, wordCount } from './text.js';

const TOO_SHORT = 16;
const BOILERPLATE = anyOf`confidential\w*, intended recipient, in error, privileged, prohibited, any questions, all rights,
  finds you well, thank you for (choosing|your business), right to appeal, member fdic`;

const FORM_ITEM = /^\d+\W+[A-Z]{3}|: |^(Dear|To [Ww]hom) /;
const MISREAD_I = /\|(?= \p{Ll})/gu;
const BROKEN_OFF = / (\w|the|of|and)$|[,:]$|: \S+:/;

/** The text with its values filled in, or nothing if one of them is missing. */
const given = (strings, ...values) =>
  values.every(Boolean) ? String.raw({ raw: strings }, ...values) : '';

const sentence = (...parts) => {
  const text = parts.join('');
  return text && capitalize(/[.!?…]$/.test(text) ? text : `${text}.`);
};

const isProse = (text) =>
  wordCount(text) >= 5 && (text.match(/(^| )\p{Ll}/gu) ?? []).length >= 0.4 * wordCount(text);

/** The first full sentence of a page that says something, and was read with confidence. */
function openingSentence(page) {
  const doubtful = page.phrases
    .flatMap((phrase) => phrase.words)
    .filter((word) => word.confidence < 60 && word.text.length > 3)
    .map((word) => word.text);
  const opensProse = (line) => isProse(line) && /^[A-Z\d]/.test(line) && !FORM_ITEM.test(line);
  return page.text
    .split('\n\n')
    .flatMap((column) => {
      const lines = column.split('\n');
      const start = lines.findIndex(opensProse);
      return start < 0
        ? []
        : sentencesOf(lines.slice(start).join(' ').replace(MISREAD_I, 'I')).slice(0, 2);
    })
    .filter((text) => !text.split(' ').some((word) => doubtful.includes(word)))
    .find((text) => isProse(text) && !BOILERPLATE.test(text) && !BROKEN_OFF.test(text));
}

/** All there is to say of a page with no sentences and no known fields, such as a table. */
const firstLines = (page, title) =>
  page.phrases
    .filter(({ text, confidence }) => confidence > 80 && text !== title?.text)
    .sort((a, b) => (wordCount(b.text) > 1) - (wordCount(a.text) > 1))
    .slice(0, 3)
    .map(({ text }) => sentence(text))
    .join(' ');

/** What a medical record is, where it has no title to say so. */
const RECORD_KINDS = [
  ['Lab results', /(reference|normal) (range|interval)/i],
  [
    'Imaging report',
    /\b(mri|\w+ography|ct|x-ray|ultrasound|radiolog\w+)\b.*\bfindings\b.*\bimpression/is,
  ],
  ['Clinical letter', /^dear (dr|doctor)/im],
  ['Visit note', /chief complaint|present illness|subjective/i],
];
const kindOfRecord = (text) =>
  RECORD_KINDS.find(([, sign]) => sign.test(text))?.[0] ?? 'Medical record';

const mainSum = (facts) =>
  given`Net pay ${facts.netPay}` ||
  given`Amount due ${facts.amountDue}` ||
  given`Premium ${facts.premium}` ||
  given`Balance ${facts.balance}` ||
  given`Total ${facts.total}`;

// An Inbox row shows only the first words, so each opens with what matters most.
const SENTENCES = {
  referral: (facts, { opening }) => [
    sentence(
      /urgent|stat|emergent|asap/i.test(facts.priority) ? 'Urgent referral' : 'Referral',
      given` of ${facts.patient}`,
      given` to ${facts.referredTo}`,
    ),
    sentence(facts.reason ?? facts.diagnosis ?? opening),
    sentence(given`Referred by ${facts.referredBy}`),
  ],
  medical_record: (facts, { text, title = kindOfRecord(text), opening }) => [
    sentence(
      title,
      given` for ${facts.patient}`,
      given`, ${facts.discharged ?? facts.serviceDate ?? facts.date}`,
    ),
    sentence(facts.exam ?? facts.tests),
    sentence(
      given`Diagnosis: ${facts.diagnosis}` ||
        given`Impression: ${facts.impression}` ||
        (facts.complaint ?? (facts.tests ? '' : opening)),
    ),
  ],
  prescription: (facts, { title }) => [
    sentence(
      /request|authorization/i.test(title) ? title : 'Prescription',
      given` for ${facts.patient}`,
      given`: ${facts.medication}`,
    ),
    sentence(facts.directions),
    sentence(
      [given`quantity ${facts.quantity}`, given`refills ${facts.refills}`]
        .filter(Boolean)
        .join(', '),
    ),
  ],
  invoice: (facts, { title }) => [
    sentence(
      title ?? (facts.invoiceNumber ? 'Invoice' : 'Bill'),
      given` ${facts.invoiceNumber}`,
      given` for ${facts.amountDue ?? facts.total}`,
      given`, due ${facts.dueDate}` || given`, dated ${facts.date}`,
    ),
    sentence(
      given`Patient ${facts.patient}` || given`Billed to ${facts.billedTo ?? facts.addressee}`,
    ),
    sentence(given`For ${facts.property}`),
  ],
  contract: (facts, { title = 'Agreement', opening }) => [
    sentence(
      title,
      given` for ${facts.property}`,
      given` between ${facts.firstParty} and ${facts.secondParty}`,
      given`, effective ${facts.effectiveDate}`,
    ),
    sentence(
      given`Rent ${facts.rent}` || given`Salary ${facts.salary}` || given`Price ${facts.price}`,
    ),
    sentence(given`Closing ${facts.closingDate}` || given`Ends ${facts.endDate}`),
    sentence(facts.firstParty && facts.secondParty ? '' : opening),
  ],
  legal: (facts, { title, opening }) => [
    sentence(
      title ?? facts.subject ?? 'Legal paper',
      given` in ${facts.plaintiff} v. ${facts.defendant}`,
      given`, no. ${facts.caseNumber}`,
    ),
    sentence(given`Set for ${facts.hearing}`),
    sentence(given`Deadline ${facts.deadline}`),
    sentence(facts.hearing || facts.deadline ? '' : opening),
  ],
  other: (facts, { title = facts.patient && 'Document', opening }) => [
    title &&
      sentence(
        title,
        /order/i.test(title) ? given` ${facts.purchaseOrder}` : '',
        given` for ${facts.patient ?? facts.employee ?? facts.insured ?? facts.borrower ?? facts.addressee}`,
        given`, ${facts.date ?? facts.period}`,
      ),
    sentence(facts.subject?.toLowerCase().includes(title?.toLowerCase()) ? '' : facts.subject),
    sentence(mainSum(facts), mainSum(facts) && given` by ${facts.dueDate}`),
    // The only sentences on a statement are advertising and small print.
    sentence(title && (mainSum(facts) || /statement$/i.test(title)) ? '' : opening),
  ],
};

/** A few plain sentences, built only from what was found on the pages. */
export function writeSummary({ category, title, facts, message, pages }) {
  const fitsCategory =
    title && ([category, null].includes(title.category) || /statement$/i.test(title.text));
  const sentences = SENTENCES[category](facts, {
    title: fitsCategory ? sentenceCase(title.text) : undefined,
    text: pages[0].text,
    opening: message ?? openingSentence(pages[0]),
  });
  const written = sentences.filter(Boolean).join(' ');
  const summary =
    written.length < TOO_SHORT && !/\d/.test(written)
      ? `${written} ${firstLines(pages[0], fitsCategory && title)}`
      : written;
  return shorten(summary.trim(), MAX_SUMMARY_LENGTH);
}
