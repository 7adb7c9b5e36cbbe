import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CLEAN_TALLY, secondsLocked, withFailure } from './lockout.js';

const MINUTE = 60_000;
const failingAt = (...minutes) =>
  minutes.reduce((tally, minute) => withFailure(tally, minute * MINUTE), CLEAN_TALLY);

test('the fifth failure in 15 minutes locks for 15', () => {
  expect(secondsLocked(failingAt(0, 1, 2, 3), 3 * MINUTE)).toBe(0);
  expect(secondsLocked(failingAt(0, 1, 2, 3, 14), 14 * MINUTE)).toBe(900);
  expect(secondsLocked(failingAt(0, 1, 2, 3, 14), 29 * MINUTE)).toBe(0);
});

test('older failures are forgotten, also those behind a lock that has ended', () => {
  expect(secondsLocked(failingAt(0, 1, 2, 3, 15), 15 * MINUTE)).toBe(0);
  expect(failingAt(0, 0, 0, 0, 0, 15).failures).toHaveLength(1);
});

test('no timing of guesses gets more than five into any 15 minutes', () => {
  const gaps = fc.array(fc.nat(6 * MINUTE), { minLength: 6, maxLength: 60 });
  fc.assert(
    fc.property(gaps, (waits) => {
      const heard = [];
      let tally = CLEAN_TALLY;
      let now = 0;
      for (const wait of waits) {
        now += wait;
        if (secondsLocked(tally, now) > 0) continue;
        tally = withFailure(tally, now);
        heard.push(now);
      }
      heard
        .slice(5)
        .forEach((at, index) => expect(at - heard[index]).toBeGreaterThanOrEqual(15 * MINUTE));
    }),
    { seed: 5 },
  );
});
