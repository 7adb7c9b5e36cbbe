import { RESULT_CODES } from '@faxwren/domain/faxState.js';
import words from '../../local/en/outbox.json';
import { timelineOf } from './timelineOf';

const call = (transmission, number, resultCode, pagesSent = 0) => ({
  transmission,
  number,
  resultCode,
  pagesSent,
  startedAt: 1000,
  endedAt: 152_000,
});

test('each transmission has its own hold, calls and ending, in order', () => {
  const fax = {
    status: 'failed',
    resultCode: 'canceled',
    pageCount: 3,
    transmission: 2,
    transmissions: [
      { planPages: 0, cents: 75 },
      { planPages: 1, cents: 20 },
    ],
  };
  const attempts = [call(2, 1, 'no_answer'), call(1, 2, 'interrupted', 2), call(1, 1, 'busy')];

  expect(timelineOf(fax, attempts).map(({ title, detail }) => [title, detail])).toEqual([
    ['Queued', '$0.75 held'],
    ['Attempt 1 · Line busy', 'busy · 0 of 3 pages · 2 min 31 s'],
    ['Attempt 2 · Call cut off', 'interrupted · 2 of 3 pages · 2 min 31 s'],
    ['Refunded', '$0.75 back in your balance'],
    ['Queued again', '1 plan page + $0.20 held'],
    ['Attempt 1 · No answer', 'no_answer · 0 of 3 pages · 2 min 31 s'],
    ['Canceled', 'canceled'],
    ['Refunded', '1 plan page + $0.20 back in your balance'],
  ]);
});

test('every way to fail has plain words and advice', () => {
  const failures = [...RESULT_CODES.filter((code) => code !== 'delivered'), 'store_unavailable'];
  expect(
    failures.filter((code) => !(words.results[code]?.title && words.results[code].advice)),
  ).toEqual([]);
});
