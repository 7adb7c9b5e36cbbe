import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseSearch, searchTermsOf } from './inboxSearch.js';

const finds = (fax, typed) => parseSearch(typed).every((term) => searchTermsOf(fax)[term] === true);

const fax = {
  remoteNumber: '+13125550188',
  senderName: "O'Brien & Nguyễn LLP",
  summary: 'Invoice INV-20418 for $1,284.50, for an electrocardiography course.',
  fields: [
    { label: 'Member ID', value: 'BR5520981' },
    { label: 'Record number', value: '00482917' },
    { label: 'Date of birth', value: '07/22/1968' },
  ],
};

test.each([
  'nguyen',
  'O’Brien',
  'obri',
  'inv-20418',
  'INV20418',
  'from Dr. OBrien and Nguyen',
  'BR 5520981',
  '482917',
  '7/22/1968',
  '1284.50',
  'electrocardiography',
  'course INVOICE',
  '0188',
  '312-555-0188',
  '\u202D+1 (312) 555-0188\u202C',
  '+13125550188',
])('%s finds the fax', (typed) => {
  expect(parseSearch(typed)).not.toEqual([]);
  expect(finds(fax, typed)).toBe(true);
});

test.each(['referral', 'invoice 20419', '5550189', 'dr'])('%s does not', (typed) => {
  expect(finds(fax, typed)).toBe(false);
});

test('any summary finds its own fax, by terms that are safe in a field path', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), (summary) => {
      expect(finds({ summary }, summary)).toBe(true);
      parseSearch(summary).forEach((term) => expect(term).toMatch(/^[\p{L}\p{N}]{2,12}$/u));
    }),
    { seed: 7 },
  );
});
