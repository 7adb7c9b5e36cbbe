import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emailSchema, passwordChecklist, passwordProblem } from './passwords.js';

const EMAIL = 'marguerite@cedar.example';

test.each(['plum tiger lantern', 'x7!Lq2#vB9@m', 'mật khẩu của tôi', 'my password is a heron'])(
  'accepts %j',
  (password) => expect(passwordProblem(password, EMAIL)).toBeNull(),
);

test.each([
  ['eleven char', 'at least 12'],
  ['🦊🐼🐸🦉🐝🐞', 'at least 12'],
  ['éàüñçõ'.normalize('NFD'), 'at least 12'],
  ['plum tiger '.repeat(12), 'at most 128'],
  ['aaaaaaaaaaaa', 'easy to guess'],
  ['123456789012', 'easy to guess'],
  ['Password1234!', 'easy to guess'],
  ['Marguerite-2027', 'your email'],
])('says why %j will not do', (password, reason) => {
  expect(passwordProblem(password, EMAIL)).toContain(reason);
});

test('a short name in the email does not rule out ordinary words', () => {
  expect(passwordProblem('a tall green wall', 'al@cedar.example')).toBeNull();
});

test('the checklist starts with nothing ticked, and is all ticked exactly when a password is accepted', () => {
  expect(passwordChecklist('', '').map(({ met }) => met)).toEqual([false, false, false]);
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 140, size: 'max' }), (password) => {
      const allMet = passwordChecklist(password, EMAIL).every(({ met }) => met);
      expect(allMet).toBe(passwordProblem(password.normalize('NFD'), EMAIL) === null);
    }),
    { seed: 12 },
  );
});

test('an email is read without its case or stray spaces', () => {
  expect(emailSchema.parse(' Ada@Cedar.Example ')).toBe('ada@cedar.example');
  expect(emailSchema.safeParse('ada at cedar').success).toBe(false);
});
