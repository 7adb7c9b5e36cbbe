import { beforeEach, expect, test } from 'vitest';
import { DAY, HOUR } from '../../functions/src/core/time.js';
import { daily } from '../../functions/src/handlers/schedules.js';
import { faxTiff } from '../support/documents.js';
import { prepareDraft } from './drafts.js';
import { createTestBackend } from './harness.js';
import { serve } from './servers.js';

const summarizer = {
  summarize: async () => ({
    category: 'referral',
    summary: 'Referral for Maria Okafor.',
    senderName: 'Lakeside Cardiology',
    fields: [{ label: 'Patient', value: 'Maria Okafor' }],
  }),
};

let t;
let account;

beforeEach(async () => {
  t = await createTestBackend({ ports: { summarizer } });
  account = await t.account({ plan: 'hipaa', withNumber: true });
});

const daysKept = async (faxId) => {
  const { createdAt, purgeAt } = await t.read('faxes', faxId);
  return (purgeAt - createdAt) / 1000 / DAY;
};

async function choose(name, days) {
  await t.call(account, name, { days });
  await t.runJobs();
}

test('a purge leaves nothing of a fax but its audit events and ledger rows', async () => {
  await choose('shortenRetention', 30);
  await t.call(account, 'saveWebhook', {
    url: await serve((_request, response) => response.end()),
  });
  const draft = await prepareDraft(t, account);
  const coverSheet = {
    toName: 'Intake',
    fromName: 'Cedar',
    subject: 'Maria Okafor',
    message: 'Okafor chart',
  };
  await draft.send({ coverSheet });
  t.standIns.carrier.receive({
    to: account.number,
    from: '+13125550188',
    document: await faxTiff(),
  });
  await t.advance(29 * DAY);
  await t.runDaily();
  const ids = (await t.list('faxes')).map((fax) => fax.id);
  expect(ids).toHaveLength(2);

  await t.advance(2 * DAY);
  await t.runDaily();

  const { auditEvents, ledger, submissions, handledArrivals, ...rest } = await t.dump();
  expect(JSON.stringify([auditEvents, ledger, submissions, handledArrivals, rest])).not.toMatch(
    /okafor|lakeside|5550188/i,
  );
  expect(JSON.stringify(rest)).not.toMatch(new RegExp(ids.join('|')));
  expect(t.standIns.mediaStore.files.size).toBe(0);
  expect(auditEvents.filter(({ action }) => action === 'fax.purged')).toHaveLength(2);
});

test('a purge waits for a fax in flight, and outlasts an unreachable store', async () => {
  await choose('shortenRetention', 30);
  const faxId = await t.send(account);
  t.standIns.clock.advance(31 * DAY);
  await daily(t.ctx);
  expect(await t.read('faxes', faxId)).not.toBeNull();

  await t.advance(60);
  t.standIns.mediaStore.setReachable(false);
  await t.runDaily();
  for (let day = 0; day < 12; day++) await t.advance(DAY);
  expect([await t.list('faxes'), await t.list('dataKeys')]).toEqual([[], []]);

  t.standIns.mediaStore.setReachable(true);
  await t.advance(HOUR + 1);
  expect(t.standIns.mediaStore.files.size).toBe(0);
});

test('lowering says how many will go and needs confirming; raising extends', async () => {
  const old = await t.send(account);
  await t.advance(100 * DAY);
  const recent = await t.send(account);

  expect(await t.call(account, 'previewRetention', { days: 90 })).toMatchObject({
    total: 2,
    going: 1,
  });
  await expect(choose('extendRetention', 90)).rejects.toMatchObject({ code: 'not_confirmed' });
  await choose('shortenRetention', 90);
  expect([await daysKept(old), await daysKept(recent)]).toEqual([90, 90]);

  await t.call(account, 'extendRetention', { days: 365 });
  await t.runDaily();
  expect([await daysKept(old), await daysKept(recent)]).toEqual([365, 365]);
});

test('a 7-year account that lapses to free keeps every fax', async () => {
  const faxId = await t.send(account);
  t.standIns.billing.cancel({ buyer: account.uid });
  await t.advance(6 * 365 * DAY);
  await t.runDaily();

  expect(await t.read('users', account.uid)).toMatchObject({ plan: 'free', retentionDays: 30 });
  await expect(choose('shortenRetention', 30)).rejects.toMatchObject({ code: 'plan_required' });
  await t.call(
    account,
    'verifyPurchase',
    t.standIns.billing.purchase({ buyer: account.uid, productId: 'plan_paid' }),
  );
  await t.runDaily();
  expect(await daysKept(faxId)).toBe(2557);
  await expect(choose('extendRetention', 2557)).rejects.toMatchObject({ code: 'plan_required' });
});
