import { Refusal } from './refusal.js';

const MAX_FAILURES = 5;
export const LOCK_SECONDS = 15 * 60;
const WINDOW_MS = 15 * 60 * 1000;

/** A tally of wrong guesses, for sign-in and the vault alike. Times are in milliseconds. */
export const CLEAN_TALLY = { failures: [], lockedUntil: 0 };

export const secondsLocked = (tally, now) =>
  Math.max(0, Math.ceil((tally.lockedUntil - now) / 1000));

export const triesLeft = (tally) => MAX_FAILURES - tally.failures.length;

export function withFailure(tally, now) {
  const failures = [...tally.failures.filter((at) => now - at < WINDOW_MS), Number(now)];
  const locks = failures.length >= MAX_FAILURES;
  return { failures, lockedUntil: locks ? Number(now) + LOCK_SECONDS * 1000 : 0 };
}

/** Takes back a failure that was counted for a guess which then couldn't be checked. */
export function withoutFailure(tally, at) {
  const index = tally.failures.indexOf(Number(at));
  if (index < 0) return tally;
  return { failures: tally.failures.filter((_, other) => other !== index), lockedUntil: 0 };
}

export function lockedOut(retryAfterSeconds) {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const message = `Too many tries. Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`;
  return new Refusal('locked_out', message, { status: 429, retryAfterSeconds });
}
