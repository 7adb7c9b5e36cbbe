import { sharesRow } from '../ocr/layout.js';
import { field, KINDS } from './fieldKinds.js';
import { essenceOf, listOf } from './text.js';
import { patient as readPatient } from './values.js';

const ROLES = listOf`patient, member, prescriber, (referring |requesting |ordering )?(provider|physician),
  pharmacy, facility, insurance, insured, guarantor, borrower, applicant, employe[er],
  (emergency )?contact, (bill|ship) to:?`;
const ROLE_HEADING = new RegExp(
  String.raw`^(section|part)?[\W\d]*(${ROLES.join('|')})('s)?( (information|info|details|demographics):?)?$`,
  'i',
);

const fullName = field('Name', KINDS.person, listOf`(full )?name`);
const firstName = field('First name', KINDS.name, listOf`(patient('s)? )?first name`);
const lastName = field('Last name', KINDS.name, listOf`(patient('s)? )?last name`);

function nameOn(page) {
  const parts = [firstName, lastName].map((part) => part.find([page]));
  return parts.every(Boolean) ? [...new Set(parts)].join(' ') : fullName.find([page]);
}

/** The nearest heading above, and of two side by side, the one over this column. */
function headingOver(phrase, headings) {
  const above = headings.filter((heading) => heading.bottom < phrase.top);
  const row = above.filter((heading) => sharesRow(heading, above.at(-1)));
  return row.findLast((heading) => heading.left < phrase.right) ?? row[0];
}

/** A form asks for "Name" under each person's heading. Finds it under those that match `role`. */
export const namedUnder = (role) => (page) => {
  const headings = page.phrases.filter(({ text }) => ROLE_HEADING.test(text));
  const isInSection = (phrase) => role.test(headingOver(phrase, headings)?.text ?? '');
  return nameOn({ ...page, phrases: page.phrases.filter(isInSection) });
};

/** A chart's banner gives the name with no label, on one row with the record number or birth date. */
export function namedInBanner({ phrases }) {
  const detail = phrases.find(({ text }) => /^(mrn|dob|date of birth)\b/i.test(text));
  const first = detail && phrases.find((phrase) => sharesRow(phrase, detail));
  const name = first && readPatient(first.text);
  return name && essenceOf(name) === essenceOf(first.text) ? name : undefined;
}
