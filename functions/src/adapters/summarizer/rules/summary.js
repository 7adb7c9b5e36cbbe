import { MAX_SUMMARY_LENGTH } from '@faxwren/domain/triage.js';
import { anyOf, capitalize, sentenceCase, sentencesOf, shorten, wordCount } from './text.js';

const TOO_SHORT = 16;
const BOILERPLATE = anyOf`confidential\w*, intended recipient, in error, privileged, prohibited, any questions, all rights`;

const FORM_ITEM = /^\d+\W+[A-Z]{3}|: /;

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
      return start < 0 ? [] : sentencesOf(lines.slice(start).join(' '))[0];
    })
    .filter((text) => !text.split(' ').some((word) => doubtful.includes(word)))
    .find((text) => isProse(text) && !BOILERPLATE.test(text) && !/ (\w|the|of|and)$|,$/.test(text));
}

/** All there is to say of a page with no sentences and no known fields, such as a table. */
const firstLines = (page, title) =>
  page.phrases
    .filter(({ text, confidence }) => confidence > 80 && text !== title?.text)
    .sort((a, b) => (wordCount(b.text) > 1) - (wordCount(a.text) > 1))
    .slice(0, 3)
    .map(({ text }) => sentence(text))
    .join(' ');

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
    opening: message ?? openingSentence(pages[0]),
  });
  const written = sentences.filter(Boolean).join(' ');
  const summary =
    written.length < TOO_SHORT
      ? `${written} ${firstLines(pages[0], fitsCategory && title)}`
      : written;
  return shorten(summary.trim(), MAX_SUMMARY_LENGTH);
}
