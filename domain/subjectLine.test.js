import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from './refusal.js';
import { faxNumberInSubject } from './subjectLine.js';

test.each([
  '2025550143',
  'Re: Fwd: +1 (202) 555-0143',
  'Fax to 202.555.0143, please.',
  'Invoice 20418 for (202) 555–0143 (3 pages)',
  '202-555-0143 (urgent)',
  'Case 2041 - 202-555-0143',
  '2027-01-07 14:30 202-555-0143',
  '202 - 555 - 0143',
  'Scan SKM20270107143000 to 202-555-0143',
  'Re: 202-555-0143 / (202) 555-0143',
  '2025550143 3 pages',
  '202-555-0143 - 3 pages',
  '202-555-0143 2nd try',
  'Jan 7 202-555-0143',
  'W-2 202/555-0143',
  'Form 1099 (202) 555-0143',
  'Fax2025550143',
  'Referral 1-202-555-0143',
  'Invoice 202-555-0143',
])('finds the number in %j', (subject) => {
  expect(faxNumberInSubject(subject)).toBe('+12025550143');
});

test.each([
  ['', 'subject_unclear'],
  ['Scanned 2027-01-07 14:30', 'subject_unclear'],
  ['Batch 20 27 01 07 14', 'subject_unclear'],
  ['202-555-0143, call me on 312-555-0188', 'subject_unclear'],
  ['NPI 1234567893 to 202-555-0143', 'subject_unclear'],
  ['202-555-014, call me on 312-555-0188', 'subject_unclear'],
  ['202-555-O143, call me on 312-555-0188', 'subject_unclear'],
  ['Chart 3125550188 to 555-0143', 'subject_unclear'],
  ['Chart 3125550188 to 202/555-0143', 'subject_unclear'],
  ['Chart 3125550188 fax2025550143', 'subject_unclear'],
  ['Fwd: Invoice #3125550188', 'subject_unclear'],
  ['Scan_2027010714.pdf', 'subject_unclear'],
  ['52 312 555 0188', 'subject_unclear'],
  ['+44 2079460958', 'number_abroad'],
  ['+44 (0) 207 946 0958', 'number_abroad'],
  ['202-555-0143/44', 'number_too_long'],
  ['202-555-0143 ext. 12', 'number_extension'],
  ['555-0143', 'number_too_short'],
])('refuses %j', (subject, code) => {
  expect(() => faxNumberInSubject(subject)).toThrow(expect.objectContaining({ code }));
});

test('any subject gives a refusal, or digits that stand together in it', () => {
  const unit = fc.constantFrom('202-555-0143', '3125550188', '12', 'Re: ', 'fax', ...' ()-+.,/:');
  fc.assert(
    fc.property(fc.string({ unit }), (subject) => {
      let e164;
      try {
        e164 = faxNumberInSubject(subject);
      } catch (error) {
        return error instanceof Refusal;
      }
      return ['+12025550143', '+13125550188'].includes(e164);
    }),
    { seed: 11, numRuns: 2000 },
  );
});
