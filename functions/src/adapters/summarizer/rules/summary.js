import { MAX_SUMMARY_LENGTH } from '@faxwren/domain/triage.js';
import {
  anyOf,
  capitalize,
  isCapitalized,
  sentenceCase,
  sentencesOf,
  shorten,
  wordCount,
} from './text.js';

const BOILERPLATE = anyOf`confidential\w*, intended recipient, in error, privileged, prohibited, any questions, all rights`;

/** The text with its values filled in, or nothing if one of them is missing. */
const given = (strings, ...values) =>
  values.every(Boolean) ? String.raw({ raw: strings }, ...values) : '';

const sentence = (...parts) => {
  const text = parts.join('');
  return text && capitalize(/[.!?…]$/.test(text) ? text : `${text}.`);
};

/** The first full sentence that was read with confidence and says something. */
function openingSentence(pages) {
  const isProse = (line) => wordCount(line) >= 6 && !isCapitalized(line) && !line.includes(':');
  const doubtful = new Set(
    pages.flatMap((page) => page.phrases.filter((at) => at.confidence < 85).map((at) => at.text)),
  );
  return pages
    .flatMap((page) => page.text.split('\n\n'))
    .flatMap((column) => {
      const lines = column.split('\n');
      const start = lines.findIndex((line) => isProse(line) && /^[A-Z\d]/.test(line));
      return start < 0 || doubtful.has(lines[start])
        ? []
        : sentencesOf(lines.slice(start).join(' '))[0];
    })
    .find((text) => wordCount(text) >= 5 && !BOILERPLATE.test(text));
}

// An Inbox row shows about 45 characters, so each opens with what matters most.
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
  medical_record: (facts, { title = 'Medical record', opening }) => [
    sentence(
      title,
      given` for ${facts.patient}`,
      given`, ${facts.discharged ?? facts.serviceDate ?? facts.date}`,
    ),
    sentence(facts.exam),
    sentence(
      given`Diagnosis: ${facts.diagnosis}` ||
        given`Impression: ${facts.impression}` ||
        (facts.complaint ?? opening),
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
    sentence(given`Billed to ${facts.billedTo}`),
    sentence(given`For ${facts.property}`),
  ],
  contract: (facts, { title = 'Agreement', opening }) => [
    sentence(
      title,
      given` for ${facts.property}`,
      given` between ${facts.firstParty} and ${facts.secondParty}`,
      given`, effective ${facts.effectiveDate}`,
    ),
    sentence(given`Rent ${facts.rent}` || given`Price ${facts.price}`),
    sentence(given`Closing ${facts.closingDate}` || given`Ends ${facts.endDate}`),
    sentence(facts.firstParty ? '' : opening),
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
  other: (facts, { title, opening }) => [
    title &&
      sentence(
        title,
        given` for ${facts.patient ?? facts.employee ?? facts.insured ?? facts.borrower}`,
        given`, ${facts.date}`,
      ),
    sentence(facts.subject?.toLowerCase().includes(title?.toLowerCase()) ? '' : facts.subject),
    sentence(opening),
  ],
};

/** A few plain sentences, built only from what was found on the pages. */
export function writeSummary({ category, title, facts, message, pages }) {
  const fitsCategory = title && [category, null].includes(title.category);
  const sentences = SENTENCES[category](facts, {
    title: fitsCategory ? sentenceCase(title.text) : undefined,
    opening: message ?? openingSentence(pages),
  });
  const firstLines = pages[0].phrases.filter((phrase) => phrase.confidence > 80).slice(0, 3);
  const summary =
    sentences.filter(Boolean).join(' ') || firstLines.map(({ text }) => sentence(text)).join(' ');
  return shorten(summary, MAX_SUMMARY_LENGTH);
}
