import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAsTyped, formatFaxNumber, isNearMiss, parseFaxNumber } from './faxNumber.js';
import { SHARED_REFUSALS } from './refusal.js';

test.each([
  '2025550143',
  '1 202 555 0143',
  '+1 (202) 555-0143',
  '\u202D+1 (202) 555-0143\u202C',
  '202.555.0143.',
  '202\u2011555\u20110143',
  '(202)\u00A0555–0143\n',
  '２０２５５５０１４３',
  'Fax: 202/555-0143',
  'fax # 202-555-0143',
  'tel:+12025550143',
  '202-555-0143 (fax)',
  '202-555-0143 (F)',
  '(f) 202-555-0143',
  'Fx: 202-555-0143',
  'Fax2025550143',
  "'+12025550143",
  '001 202 555 0143',
])('reads %j', (typed) => {
  expect(parseFaxNumber(typed)).toEqual({ e164: '+12025550143' });
});

test.each(['416-555-0143', '787-555-0143', '671-472-0143', '800-555-0143', '888-976-0143'])(
  'Canada, territories and toll-free are served: %s',
  (typed) => {
    expect(parseFaxNumber(typed)).toEqual({ e164: `+1${typed.replaceAll('-', '')}` });
  },
);

test.each([
  [' ', 'number_missing'],
  ['front desk', 'number_not_digits'],
  ['1-800-FLOWERS', 'number_not_digits'],
  ['2.02555E+09', 'number_not_digits'],
  ['202-555-0143 x12', 'number_extension'],
  ['202-555-0143, ext. 4', 'number_extension'],
  ['911', 'number_service'],
  ['555-0143', 'number_too_short'],
  ['202-555-0143 202-555-0144', 'number_too_long'],
  ['+44 20 7946 0958', 'number_abroad'],
  ['+65 6123 4567', 'number_abroad'],
  ['876-922-0143', 'number_abroad'],
  ['809-555-0143', 'number_abroad'],
  ['900-555-0143', 'number_premium'],
  ['500-555-0143', 'number_premium'],
  ['212-976-0143', 'number_premium'],
  ['202-155-0143', 'number_unassigned'],
])('refuses %j', (typed, problem) => {
  expect(parseFaxNumber(typed)).toEqual({ problem });
});

test('any text gives a known problem, or a number made of exactly its digits', () => {
  const unit = fc.oneof(
    fc.constantFrom('202', '555', '0143', '1', ...' ()-+.x,'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit }), (typed) => {
      const { e164, problem } = parseFaxNumber(typed);
      if (problem) expect(SHARED_REFUSALS).toHaveProperty(problem);
      else expect(typed.normalize('NFKC').replace(/\D/g, '').slice(-10)).toBe(e164.slice(2));
      expect(parseFaxNumber(formatAsTyped(typed)).e164).toBe(e164);
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test('a number can be typed, and backspaced away, one key at a time', () => {
  let shown = [...'2025550143'].reduce((text, key) => formatAsTyped(text + key), '');
  expect(shown).toBe(formatFaxNumber('+12025550143'));
  for (let presses = 0; presses < 11; presses++) shown = formatAsTyped(shown.slice(0, -1));
  expect(shown).toBe('');
});

test.each([
  ['+12025550148', true],
  ['+12025550134', true],
  ['+12025550143', false],
  ['+12025550341', false],
  ['+12025550188', false],
])('%s is a near miss of (202) 555-0143: %s', (other, expected) => {
  expect(isNearMiss('+12025550143', other)).toBe(expected);
});
