import { beforeEach, expect, test, vi } from 'vitest';
import { DAY, HOUR, MINUTE, secondsBetween } from '../../functions/src/core/time.js';
import { runInEveryArea } from '../../functions/src/handlers/schedules.js';
import { attemptsOf } from '../../functions/src/sending/attempts.js';
import { balanceOf, assertSettledBooks } from './books.js';
import { createTestBackend, TEST_RECIPIENT } from './harness.js';

let t;
let account;
let carrier;

beforeEach(async () => {
  // Calls end only when a test moves the clock.
  t = await createTestBackend({ callSeconds: 50 });
  account = await t.account({ creditsCents: 500 });
  ({ carrier } = t.standIns);
});

const script = (...results) => carrier.script(TEST_RECIPIENT, results);
const faxOf = (faxId) => t.read('faxes', faxId);
const notice = (attemptId) => runInEveryArea(t.ctx, 'onCarrierNotice', { attemptId });

async function pass(times, seconds) {
  for (let step = 0; step < times; step++) await t.advance(seconds);
}

async function expectRefunded(faxId, resultCode) {
  expect(await faxOf(faxId)).toMatchObject({ status: 'failed', resultCode });
  expect((await balanceOf(t, account)).creditsCents).toBe(500);
  await assertSettledBooks(t, account);
}

test.each(['busy', 'no_answer'])('%s is redialled 3 times, 2 minutes apart', async (code) => {
  script(...Array(5).fill({ code }));
  const faxId = await t.send(account);
  await pass(2, MINUTE);
  expect(carrier.calls()).toHaveLength(1);

  await pass(8, 2 * MINUTE);

  const attempts = await attemptsOf(t.ctx, faxId);
  expect(attempts.map((attempt) => attempt.resultCode)).toEqual(Array(4).fill(code));
  expect(attempts[1].startedAt - attempts[0].endedAt).toBeGreaterThanOrEqual(120_000);
  await expectRefunded(faxId, code);
});

test.each(['not_fax', 'invalid_number', 'rejected', 'interrupted', 'bad_document'])(
  '%s fails without a redial',
  async (code) => {
    script({ code });
    const faxId = await t.send(account);
    await pass(2, 5 * MINUTE);

    expect(carrier.calls()).toHaveLength(1);
    await expectRefunded(faxId, code);
  },
);

test.each([0, 2])('"delivered" with %i of 3 pages is not delivered', async (pagesSent) => {
  script({ code: 'delivered', pagesSent });
  const faxId = await t.send(account, { pages: 3 });
  await t.advance(MINUTE);

  expect(await attemptsOf(t.ctx, faxId)).toMatchObject([{ pagesSent }]);
  await expectRefunded(faxId, 'interrupted');
});

test('a call that never reports is failed as unknown and never redialled', async () => {
  script({ code: 'unknown' });
  const faxId = await t.send(account);
  await t.advance(10 * MINUTE);
  expect((await faxOf(faxId)).status).toBe('sending');

  await pass(2, HOUR);

  expect(carrier.calls()).toHaveLength(1);
  await expectRefunded(faxId, 'unknown');
});

test('six faxes to one number go one at a time, each as the last one ends', async () => {
  await Promise.all(Array.from({ length: 6 }, () => t.send(account)));
  await t.runJobs();

  for (let call = 0; call < 6; call++) {
    expect(carrier.calls()).toHaveLength(call + 1);
    t.standIns.clock.advance(MINUTE);
    await notice(carrier.calls()[call].attemptId);
  }

  expect(await t.list('faxes', { status: 'delivered' })).toHaveLength(6);
  expect(await t.list('attempts')).toHaveLength(6);
});

test('a redial that is due goes ahead of a backlog to its number', async () => {
  script({ code: 'busy' });
  const redialled = await t.send(account);
  await t.runJobs();
  for (let made = 0; made < 4; made++) await t.send(account);
  await t.runJobs();

  for (let call = 0; call < 4; call++) {
    t.standIns.clock.advance(MINUTE);
    await notice(carrier.calls()[call].attemptId);
  }

  expect(await faxOf(redialled)).toMatchObject({ status: 'delivered', dials: 2 });
});

test('a fax behind a long call leaves the sweep alone, and still dials as it ends', async () => {
  carrier.setCallSeconds(15 * MINUTE);
  await t.send(account);
  await t.runJobs();
  const faxId = await t.send(account);
  await t.advance(14 * MINUTE);
  const [{ runAt }] = await t.list('jobs', { faxId });
  expect(secondsBetween(t.ctx.clock.now(), runAt)).toBeGreaterThan(5 * MINUTE);

  await t.advance(MINUTE);

  expect(carrier.calls()).toHaveLength(2);
});

test('pages come back as pages and cents as cents', async () => {
  const mixed = await t.account({ includedPagesLeft: 3, creditsCents: 100 });
  script({ code: 'interrupted', pagesSent: 4 });
  await t.send(mixed, { pages: 5 });
  expect(await balanceOf(t, mixed)).toEqual({ includedPagesLeft: 0, creditsCents: 50 });

  await t.advance(MINUTE);

  expect(await balanceOf(t, mixed)).toEqual({ includedPagesLeft: 3, creditsCents: 100 });
});

test('a retry has its own hold and header, and late results change nothing', async () => {
  script({ code: 'rejected' });
  const faxId = await t.send(account);
  await t.advance(20 * MINUTE);
  const retry = (maxCents) => t.call(account, 'retryFax', { faxId, maxCents });
  await expect(retry(24)).rejects.toMatchObject({ code: 'price_changed' });
  await Promise.allSettled([retry(25), retry(25)]);
  await t.advance(MINUTE);

  const [first, second] = carrier.calls();
  for (const { attemptId } of [second, second, first]) await notice(attemptId);
  await t.advance(HOUR);

  expect(second.document.equals(first.document)).toBe(false);
  expect(await faxOf(faxId)).toMatchObject({ status: 'delivered', transmission: 2 });
  expect(await t.list('auditEvents', { action: 'fax.delivered' })).toHaveLength(1);
  expect((await balanceOf(t, account)).creditsCents).toBe(475);
  await assertSettledBooks(t, account);
  await expect(retry(25)).rejects.toMatchObject({ code: 'not_retryable' });
});

test('a fax can be canceled while it waits, but not canceled or deleted during a call', async () => {
  script({ code: 'busy' });
  const faxId = await t.send(account);
  await t.runJobs();
  await expect(t.call(account, 'cancelFax', { faxId })).rejects.toMatchObject({
    code: 'not_cancelable',
  });
  await expect(t.call(account, 'deleteFax', { faxId })).rejects.toMatchObject({
    code: 'in_flight',
  });

  await t.advance(MINUTE);
  await t.call(account, 'cancelFax', { faxId });
  await t.advance(HOUR);

  expect(carrier.calls()).toHaveLength(1);
  await expectRefunded(faxId, 'canceled');
});

test.each([
  ['carrier', 'carrier_unavailable'],
  ['mediaStore', 'store_unavailable'],
  ['keyService', 'store_unavailable'],
])('with the %s down a fax stays queued, for up to a day', async (port, code) => {
  const patient = await t.send(account);
  t.standIns[port].setReachable(false);
  await pass(5, HOUR);
  expect((await faxOf(patient)).status).toBe('queued');
  t.standIns[port].setReachable(true);
  await pass(2, HOUR);
  expect(await attemptsOf(t.ctx, patient)).toMatchObject([{ number: 1, resultCode: 'delivered' }]);

  account = await t.account({ creditsCents: 500 });
  const stranded = await t.send(account);
  t.standIns[port].setReachable(false);
  await t.advance(DAY + HOUR);
  await expectRefunded(stranded, code);
});

test.each([
  ['after the carrier took the call', true],
  ['before the carrier heard of it', false],
])('a submit that breaks %s is dialled once', async (_when, arrives) => {
  const { submit } = carrier.port;
  vi.spyOn(t.ctx.carrier, 'submit').mockImplementationOnce(async (call) => {
    if (arrives) await submit(call);
    throw new Error('socket hang up');
  });
  const faxId = await t.send(account);

  await pass(4, 10 * MINUTE);

  expect(carrier.calls()).toHaveLength(1);
  expect(await attemptsOf(t.ctx, faxId)).toMatchObject([{ resultCode: 'delivered' }]);
  const [{ attemptId }] = carrier.calls();
  expect(await carrier.port.status({ attemptId })).toEqual({ state: 'absent' });
});

test('each device hears the outcome without any content, and a dead one is dropped', async () => {
  for (const token of ['phone', 'gone']) {
    const device = { userId: account.uid, token, platform: 'ios', updatedAt: new Date() };
    await t.ctx.db.collection('pushTokens').doc(`${account.uid}_${token}`).set(device);
  }
  t.standIns.push.deadTokens.add('gone');
  script({ code: 'delivered' }, { code: 'not_fax' });
  await t.send(account, { pages: 2 });
  await t.advance(MINUTE);
  await t.send(account);
  await t.advance(MINUTE);

  const heard = t.standIns.push.sent.filter(({ token }) => token === 'phone');
  expect(heard.map(({ body }) => body)).toEqual([
    'Fax delivered, 2 pages',
    "A fax wasn't delivered. You weren't charged.",
  ]);
  expect(await t.list('pushTokens')).toMatchObject([{ token: 'phone' }]);
});
