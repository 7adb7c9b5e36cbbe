import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RESULT_CODES } from '@faxwren/domain/faxState.js';
import { parseJob, parseReceived, statusOf } from './listings.js';

const status = (fields) => statusOf(parseJob(`7|attempt|${fields}`));
const received = (fields) => parseReceived(`fax000000001.tif| |1799356328|894|${fields}`);

test.for([
  ['T|0|0|', 'queued'],
  ['B|0|0|Blocked by concurrent calls', 'queued'],
  ['R|0|0|', 'sending'],
])('the job %s is %s', ([fields, state]) => {
  expect(status(fields)).toEqual({ state });
});

test.for([
  ['D|3|1|', 'delivered'],
  ['F|0|1|Busy signal detected; too many attempts to dial', 'busy'],
  ['F|0|1|No answer from remote; too many attempts to dial', 'no_answer'],
  ['F|0|1|No carrier detected; too many attempts to dial', 'not_fax'],
  ['F|0|1|No receiver protocol (T.30 T1 timeout)', 'not_fax'],
  ['F|0|1|No local dialtone; too many attempts to dial', 'carrier_unavailable'],
  ['F|0|0|Kill time expired', 'carrier_unavailable'],
  ['F|0|1|Kill time expired', 'interrupted'],
  ['F|1|1|Kill time expired', 'interrupted'],
  ['F|2|1|No answer from remote', 'interrupted'],
  ['F|2|1|No receiver protocol (T.30 T1 timeout)', 'interrupted'],
  ['F|1|1|No response to PPS repeated 3 times.; too many attempts to dial', 'interrupted'],
  ['F|0|0|Send program terminated abnormally with exit status 0xb', 'interrupted'],
  ['F|0|0|Document is not valid TIFF (unspecified format error)\n', 'bad_document'],
  ['F|0|0|Job aborted by request', 'canceled'],
  ['F|0|1|Client does not support document page length', 'rejected'],
])('the job %j ended as %s', ([fields, code]) => {
  expect(status(fields)).toEqual({ state: 'done', code, pagesSent: Number(fields[2]) });
});

test('whatever a failed job says, it has one of our codes and is not delivered', () => {
  const failures = RESULT_CODES.filter((code) => code !== 'delivered');
  fc.assert(
    fc.property(fc.string(), (notice) => failures.includes(status(`F|0|1|${notice}`).code)),
    { seed: 1 },
  );
});

test.for([
  ['4155550120', '+14155550120'],
  ['14155550120', '+14155550120'],
  ['+442079460000', '+442079460000'],
  ['anonymous', null],
  ['0000000000', null],
  ['', null],
])('the caller %j is %s', ([caller, from]) => {
  expect(received(`-rw----|6175550130|${caller}`)).toMatchObject({
    from,
    to: '+16175550130',
    partial: false,
  });
});

test("a caller's text can't change whose fax it is", () => {
  const callerId = fc
    .array(fc.oneof(fc.string(), fc.constant('2025550143')))
    .map((parts) => parts.join('|'));
  fc.assert(
    fc.property(
      callerId,
      (caller) => received(`-rw----|6175550130|${caller}`).to === '+16175550130',
    ),
    { seed: 1 },
  );
});

test('a fax that the host marked as broken off is partial', () => {
  expect(received('-rwx---|6175550130|').partial).toBe(true);
});

test('a fax still arriving, or with no called number, is left on the host', () => {
  expect(parseReceived('fax000000001.tif|*|1799356328|8|-rw----|6175550130|')).toBeNull();
  expect(received('-rw----||4155550120')).toBeNull();
});

test('a file name used again is another fax', () => {
  const later = parseReceived('fax000000001.tif| |1799999999|894|-rw----|6175550130|');
  expect(later.ref).not.toBe(received('-rw----|6175550130|').ref);
});
