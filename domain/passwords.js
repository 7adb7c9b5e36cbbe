import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 128;

const MIN_DISTINCT_CHARACTERS = 5;
const MIN_TELLING_NAME_LENGTH = 5;
const KEYBOARD_RUNS = [
  '01234567890123456789',
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
];
const PADDED_FAVOURITE = /^(p[a@]ssw[o0]rd|qwerty|letmein|welcome|faxwren)+[\d!.]*$/;

/** One password, however a keyboard composes its accents or widens its letters. */
export const normalizePassword = (password) => password.normalize('NFKC');

const lengthOf = (password) => [...normalizePassword(password)].length;

function isObvious(lowered) {
  return (
    new Set(lowered).size < MIN_DISTINCT_CHARACTERS ||
    PADDED_FAVOURITE.test(lowered) ||
    KEYBOARD_RUNS.some((run) => run.includes(lowered))
  );
}

function repeatsEmail(lowered, email) {
  const address = email.trim().toLowerCase();
  const [name] = address.split('@');
  const telling = name.length >= MIN_TELLING_NAME_LENGTH ? name : address;
  return telling.length >= MIN_TELLING_NAME_LENGTH && lowered.includes(telling);
}

/** What a new password must meet, as `[{ rule, met }]` in the order that the checklist shows. */
export function passwordChecklist(password, email) {
  const lowered = normalizePassword(password).toLowerCase();
  const length = lengthOf(password);
  return [
    { rule: 'length', met: length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH },
    { rule: 'notObvious', met: !isObvious(lowered) },
    { rule: 'notEmail', met: length > 0 && !repeatsEmail(lowered, email ?? '') },
  ];
}

const PROBLEMS = {
  length: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  tooLong: `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
  notObvious: 'That is too easy to guess. Try a few unrelated words.',
  notEmail: 'Leave your email out of your password.',
};

/** Why this can't be a new password, or null. */
export function passwordProblem(password, email) {
  if (lengthOf(password) > MAX_PASSWORD_LENGTH) return PROBLEMS.tooLong;
  const unmet = passwordChecklist(password, email).find(({ met }) => !met);
  return unmet ? PROBLEMS[unmet.rule] : null;
}

/** A password as someone typed it. Only its size is judged, before any work is spent on it. */
export const typedPasswordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH * 8, { error: PROBLEMS.tooLong, abort: true })
  .refine((password) => lengthOf(password) <= MAX_PASSWORD_LENGTH, PROBLEMS.tooLong);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(
    z.email({
      pattern: z.regexes.unicodeEmail,
      error: 'Enter an email address, such as you@example.com.',
    }),
  );
