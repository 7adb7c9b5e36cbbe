import { beforeEach, describe, expect, test } from 'vitest';
import { systemCaller } from '../../functions/src/audit/record.js';
import { grantPlan } from '../../functions/src/billing/grants.js';
import { DAY } from '../../functions/src/core/time.js';
import { holderAt } from '../../functions/src/numbers/holders.js';
import { assertSettledBooks } from './books.js';
import { createTestBackend } from './harness.js';

let t;
let account;
let store;

beforeEach(async () => {
  t = await createTestBackend();
  account = await t.account();
  store = t.standIns.billing;
});

const user = (whose = account) => t.read('users', whose.uid);
const verify = (receipt, who = account) => t.call(who, 'verifyPurchase', receipt);
const cancel = () => store.cancel({ buyer: account.uid });

async function buy(productId) {
  const receipt = store.purchase({ buyer: account.uid, productId });
  await verify(receipt);
  return receipt;
}

describe('credits', () => {
  test('a transaction is granted once, to one account', async () => {
    const receipt = store.purchase({ buyer: account.uid, productId: 'credits_5' });
    const answers = await Promise.all([verify(receipt), verify(receipt), verify(receipt)]);
    for (const restored of store.restore({ buyer: account.uid })) await verify(restored);

    expect(answers.filter(({ granted }) => granted)).toHaveLength(1);
    expect((await user()).creditsCents).toBe(500);
    await expect(verify(receipt, await t.account())).rejects.toMatchObject({
      code: 'purchase_taken',
    });
  });

  test('an invented transaction, or a real one for another product, is refused', async () => {
    const { storeTxId } = store.purchase({ buyer: account.uid, productId: 'credits_5' });
    for (const receipt of [
      { productId: 'credits_5', storeTxId: 'invented' },
      { productId: 'credits_25', storeTxId },
    ]) {
      await expect(verify(receipt)).rejects.toMatchObject({ code: 'purchase_unknown' });
    }
    expect(await t.list('ledger')).toEqual([]);
  });

  test('with no store plugged in, nothing is granted', async () => {
    t.ctx.billing = null;
    await expect(buy('credits_5')).rejects.toMatchObject({ code: 'purchases_unavailable' });
  });

  test("the store's refund takes them back once, even when spent", async () => {
    const receipt = await buy('credits_5');
    await t.send(account);
    store.refund(receipt);
    await t.advance(60);
    await verify(receipt);

    expect((await user()).creditsCents).toBe(-25);
    await assertSettledBooks(t, account);
  });
});

describe('plans', () => {
  test('a renewal refills the pages, and none roll over', async () => {
    await buy('plan_paid');
    await t.send(account, { pages: 3 });
    await t.advance(60);
    expect(await user()).toMatchObject({
      plan: 'paid',
      includedPagesLeft: 197,
      retentionDays: 365,
    });

    await t.advance(31 * DAY);

    expect(await user()).toMatchObject({ plan: 'paid', includedPagesLeft: 200 });
    await assertSettledBooks(t, account);
  });

  test('an upgrade starts at once, and a downgrade at the renewal', async () => {
    const older = await buy('plan_paid');
    await buy('plan_hipaa');
    await verify(older);
    await buy('plan_paid');
    expect(await user()).toMatchObject({
      plan: 'hipaa',
      includedPagesLeft: 500,
      retentionDays: 2557,
    });

    await t.advance(31 * DAY);

    expect(await user()).toMatchObject({
      plan: 'paid',
      includedPagesLeft: 200,
      retentionDays: 365,
    });
  });

  test('a canceled plan lapses at its end, but not while the store cannot be asked', async () => {
    await buy('plan_paid');
    await buy('credits_10');
    cancel();
    store.setReachable(false);
    await t.advance(31 * DAY);
    expect((await user()).plan).toBe('paid');

    store.setReachable(true);
    await t.advance(60);

    expect(await user()).toMatchObject({
      plan: 'free',
      includedPagesLeft: 0,
      creditsCents: 1000,
      subscription: null,
    });
    await assertSettledBooks(t, account);
  });

  test("the store's refund ends a plan", async () => {
    store.refund(await buy('plan_hipaa'));
    await t.advance(60);
    expect(await user()).toMatchObject({ plan: 'free', includedPagesLeft: 0 });
  });

  test("the operator's grant lasts for its days", async () => {
    t.ctx.billing = null;
    await grantPlan(t.ctx, systemCaller(account.uid), { plan: 'hipaa', days: 10 });
    await t.advance(9 * DAY);
    expect((await user()).plan).toBe('hipaa');
    await t.advance(2 * DAY);
    expect((await user()).plan).toBe('free');
  });
});

describe('numbers', () => {
  const e164 = '+13125550100';
  const order = (who, number = e164) => t.call(who, 'orderNumber', { e164: number });
  const offered = async (who) => (await t.call(who, 'searchNumbers', { areaCode: '312' })).numbers;

  async function holdNumberAndLapse() {
    await buy('plan_paid');
    await order(account);
    cancel();
    await t.advance(30 * DAY + 60);
  }

  test('need a paid plan, which gets one', async () => {
    await expect(order(account)).rejects.toMatchObject({ code: 'plan_required' });
    await buy('plan_paid');
    await expect(order(account, t.ctx.settings.sharedNumber)).rejects.toMatchObject({
      code: 'number_taken',
    });
    await order(account);
    await order(account);
    await expect(order(account, '+13125550101')).rejects.toMatchObject({ code: 'one_number' });

    expect(await t.list('faxNumbers')).toMatchObject([{ e164, status: 'active' }]);
    await t.send(account);
    await t.runJobs();
    expect(t.standIns.carrier.calls()).toMatchObject([{ from: e164 }]);
  });

  test('of two people racing for one, one gets it', async () => {
    const rivals = [await t.account({ plan: 'paid' }), await t.account({ plan: 'paid' })];
    const results = await Promise.allSettled(rivals.map((rival) => order(rival)));

    expect(results.map(({ reason }) => reason?.code).sort()).toEqual(['number_taken', undefined]);
    expect(await t.list('users', { number: e164 })).toHaveLength(1);
  });

  test('stay for 30 days after a lapse, then rest for 90', async () => {
    await holdNumberAndLapse();
    await t.advance(29 * DAY);
    const duringGrace = t.ctx.clock.now();
    expect(await user()).toMatchObject({
      plan: 'free',
      number: e164,
      numberReleaseAt: expect.any(Date),
    });

    await t.advance(2 * DAY);
    expect((await user()).number).toBeNull();
    expect(await holderAt(t.ctx, e164, t.ctx.clock.now())).toBeNull();

    const next = await t.account({ plan: 'paid' });
    await t.advance(89 * DAY);
    expect(await offered(next)).not.toContain(e164);
    await expect(order(next)).rejects.toMatchObject({ code: 'number_taken' });
    await t.advance(2 * DAY);
    expect(await offered(next)).toContain(e164);
    await order(next);
    expect(await holderAt(t.ctx, e164, duringGrace)).toBe(account.uid);
  });

  test('are kept by subscribing again', async () => {
    await holdNumberAndLapse();
    await buy('plan_paid');
    await t.advance(40 * DAY);
    expect(await user()).toMatchObject({ number: e164, numberReleaseAt: null });
  });
});
