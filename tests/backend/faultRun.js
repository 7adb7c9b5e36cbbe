import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { isInFlight, MAX_DIALS } from '@faxwren/domain/faxState.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import PQueue from 'p-queue';
import { list } from '../../functions/src/core/db.js';
import { derivedId } from '../../functions/src/core/ids.js';
import { LEASE_SECONDS } from '../../functions/src/jobs/lease.js';
import { runJob } from '../../functions/src/jobs/runner.js';
import { sendFiles } from '../../functions/src/sending/submit.js';
import { textPdf } from '../support/documents.js';
import { assertSettledBooks } from './books.js';
import { createTestBackend } from './harness.js';

const FAULTY_PORTS = ['carrier', 'mediaStore', 'keyService', 'mailer'];
const FAULTS = ['fail', 'loseReply', 'stallBefore', 'stallAfter', 'dieBefore', 'dieAfter'];
const FAULT_RATE = 0.06;
const RESULTS = [
  ...Array(7).fill('delivered'),
  'busy',
  'busy',
  'no_answer',
  'not_fax',
  'interrupted',
  'unknown',
];
const MAX_ROUNDS = 200;

/** Numbers in [0, 1), the same for the same name. */
function randomStream(...name) {
  let drawn = 0;
  const next = () => parseInt(derivedId(name, drawn++).slice(0, 8), 16) / 2 ** 32;
  return {
    chance: (odds) => next() < odds,
    pick: (items) => items[Math.floor(next() * items.length)],
  };
}

/**
 * Runs `work` on a context whose ports and transactions misbehave. A worker that dies never goes
 * on. One that stalls is added to `stalled`, to be resumed after its lease has run out.
 */
function runUnreliably(ctx, { random, stalled, tally }, work) {
  const worker = new EventEmitter();
  const ended = once(worker, 'end').then(([outcome]) => outcome);
  const endedOrStalled = () => Promise.race([ended, once(worker, 'stall').then(() => null)]);
  const die = () => new Promise(() => worker.emit('end', null));

  function resume() {
    const next = endedOrStalled();
    worker.emit('resume');
    return next;
  }

  function stall() {
    // Calls made side by side stall and resume together.
    if (worker.listenerCount('resume') === 0) stalled.push(resume);
    worker.emit('stall');
    return once(worker, 'resume');
  }

  const unreliable =
    (method, faults = FAULTS) =>
    async (...args) => {
      const fault = random.chance(FAULT_RATE) && random.pick(faults);
      if (fault) tally.faults += 1;
      if (fault === 'fail') throw Object.assign(new Error('refused'), { notSent: true });
      if (fault === 'dieBefore') await die();
      if (fault === 'stallBefore') await stall();
      const result = await method(...args);
      if (fault === 'loseReply') throw new Error('reply lost');
      if (fault === 'dieAfter') await die();
      if (fault === 'stallAfter') await stall();
      return result;
    };

  // An adapter's own time limit ends a request long before a lease does.
  const portFaults = FAULTS.filter((fault) => fault !== 'stallBefore');
  const ports = FAULTY_PORTS.map((name) => [
    name,
    Object.fromEntries(
      Object.entries(ctx[name]).map(([key, method]) => [key, unreliable(method, portFaults)]),
    ),
  ]);
  const db = { ...ctx.db, transaction: unreliable(ctx.db.transaction) };
  const first = endedOrStalled();
  work({ ...ctx, ...Object.fromEntries(ports), db }).then(
    (result) => worker.emit('end', { result }),
    (error) => worker.emit('end', { error }),
  );
  return first;
}

async function assertNoneLostOrDoubled(t, orders) {
  const [faxes, attempts] = await Promise.all([t.list('faxes'), t.list('attempts')]);
  const accepted = orders.filter((order) => order.faxId).map((order) => order.faxId);
  assert.deepEqual(faxes.map((fax) => fax.id).sort(), accepted.sort(), 'one fax for each order');
  assert.deepEqual(faxes.filter(isInFlight), [], 'no fax is stuck');

  const calls = t.standIns.carrier.calls();
  const sortedIds = (items, key) => items.map((item) => item[key]).sort();
  assert.deepEqual(sortedIds(calls, 'attemptId'), sortedIds(attempts, 'id'), 'one call an attempt');

  const attemptById = new Map(attempts.map((attempt) => [attempt.id, attempt]));
  for (const fax of faxes) {
    const own = calls.filter((call) => attemptById.get(call.attemptId).faxId === fax.id);
    for (let transmission = 1; transmission <= fax.transmission; transmission++) {
      const codes = own
        .filter((call) => attemptById.get(call.attemptId).transmission === transmission)
        .map((call) => call.code);
      assert.ok(codes.length <= MAX_DIALS, 'at most four dials');
      assert.ok(
        codes.slice(0, -1).every((code) => ['busy', 'no_answer'].includes(code)),
        `redialled after ${codes}`,
      );
    }
    if (fax.status === 'delivered') assert.equal(own.at(-1).code, 'delivered');
  }
  return {
    faxes: faxes.length,
    calls: calls.length,
    delivered: faxes.filter((fax) => fax.status === 'delivered').length,
  };
}

/**
 * Users buy, send, repeat, retry and cancel while everything around the backend fails at random.
 * Throws unless each fax ends, none is dialled twice, and every ledger balances.
 */
export async function runWithFaults({ seed, userCount, faxCount }) {
  const t = await createTestBackend({ callSeconds: 100 });
  const random = randomStream(seed);
  const workers = new PQueue({ concurrency: 8 });
  const stalled = [];
  const tally = { faults: 0 };
  const unreliably = (name, work) =>
    workers.add(() =>
      runUnreliably(t.ctx, { random: randomStream(seed, name), stalled, tally }, work),
    );

  const files = await Promise.all([1, 2].map((pages) => textPdf({ pages })));
  const users = await Promise.all(
    Array.from({ length: userCount }, () =>
      t.account({ includedPagesLeft: random.pick([0, 3]), creditsCents: 25 }),
    ),
  );
  const destinations = Array.from(
    { length: Math.ceil(faxCount / 2) },
    (_, at) => `+1202555${1000 + at}`,
  );
  for (const to of destinations) {
    t.standIns.carrier.script(
      to,
      Array.from({ length: 12 }, () => ({ code: random.pick(RESULTS) })),
    );
  }
  const orders = Array.from({ length: faxCount }, (_, at) => ({
    key: `order-${at}`,
    user: random.pick(users),
    to: random.pick(destinations),
    sources: [random.pick(files)],
    retriesLeft: 1,
  }));

  async function place(order, round) {
    const { uid, email } = order.user;
    const onQueued = (tx, { id }) =>
      tx.create(t.ctx.db.collection('emailConfirmations').doc(id), {
        userId: uid,
        faxId: id,
        address: email,
      });
    const outcome = await unreliably([order.key, round], (ctx) =>
      sendFiles(ctx, { uid, actor: 'email' }, { ...order, onQueued }),
    );
    assert.ok(
      !order.faxId || !outcome?.result || outcome.result === order.faxId,
      'a repeat made a fax',
    );
    order.faxId ??= outcome?.result;
    if (outcome?.error?.code !== 'not_enough_credits') return;
    const receipt = t.standIns.billing.purchase({ buyer: uid, productId: 'credits_5' });
    await Promise.all([1, 2].map(() => t.call(order.user, 'verifyPurchase', receipt)));
  }

  async function meddle(order, name) {
    try {
      await t.call(order.user, name, { faxId: order.faxId, maxCents: 100 });
      if (name === 'retryFax') order.retriesLeft -= 1;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }

  const jobs = t.ctx.db.collection('jobs');
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const sleepers = stalled.splice(0);
    const due = await list(jobs.where('runAt', '<=', t.ctx.clock.now()));
    const placing = orders.filter((order) => !order.faxId || (round < 5 && random.chance(0.1)));
    const meddling = orders.filter(
      (order) => order.faxId && order.retriesLeft && round < 8 && random.chance(0.2),
    );
    await Promise.all([
      ...placing.map((order) => place(order, round)),
      ...due.map((job, at) => unreliably([round, at], (ctx) => runJob(ctx, job.id))),
      ...meddling.map((order) =>
        workers.add(() => meddle(order, random.pick(['retryFax', 'cancelFax']))),
      ),
    ]);
    for (const resume of sleepers) await resume();
    const isQuiet =
      stalled.length === 0 && (await list(jobs.where('type', '==', 'dial').limit(1))).length === 0;
    if (isQuiet && orders.every((order) => order.faxId)) break;
    t.standIns.clock.advance(LEASE_SECONDS + 1);
  }

  const totals = await assertNoneLostOrDoubled(t, orders);
  for (const user of users) await assertSettledBooks(t, user);
  return { ...totals, ...tally };
}
