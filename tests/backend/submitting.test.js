import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY } from '../../functions/src/core/time.js';
import { readFile } from '../../functions/src/encryption/files.js';
import { LEASE_SECONDS } from '../../functions/src/jobs/lease.js';
import { HEADER_ROWS } from '../../functions/src/rendering/layout.js';
import { corruptPdf, ownerPasswordPdf, passwordPdf, textPdf } from '../support/documents.js';
import { balanceOf, assertSettledBooks } from './books.js';
import { prepareDraft } from './drafts.js';
import { createTestBackend, TEST_IP, TEST_RECIPIENT } from './harness.js';

let t;
let account;

beforeEach(async () => {
  t = await createTestBackend();
  account = await t.account({ creditsCents: 250 });
});

const upload = (bytes) => t.file(account, 'PUT /uploads/:sourceId', { sourceId: 'one' }, bytes);

async function expectNothingSent() {
  expect(await t.list('faxes')).toEqual([]);
  expect(await t.list('ledger', { type: 'hold' })).toEqual([]);
}

test('a draft is held for, dialled as previewed, charged and cleared away', async () => {
  const draft = await prepareDraft(t, account, { pages: 3 });
  const previewed = await readFile(t.ctx, draft.renderingId);
  const faxId = await draft.send({ to: '\u202D+1 (202) 555-0143\u202C' });
  expect(await t.read('faxes', faxId)).toMatchObject({
    status: 'queued',
    remoteNumber: TEST_RECIPIENT,
    source: 'app',
  });
  expect((await balanceOf(t, account)).creditsCents).toBe(175);

  await t.advance(10);

  expect(await t.read('faxes', faxId)).toMatchObject({ status: 'delivered', pageCount: 3 });
  expect(await t.list('ledger', { type: 'page_charge' })).toMatchObject([{ amountCents: 75 }]);
  expect(await t.list('auditEvents', { action: 'fax.sent' })).toMatchObject([
    { faxId, actor: 'app', ip: TEST_IP },
  ]);
  expect(await t.list('recipients')).toMatchObject([{ e164: TEST_RECIPIENT }]);
  expect([...t.standIns.mediaStore.files.keys()]).toEqual([faxId]);
  for (const name of ['uploads', 'renderings', 'submitRequests', 'jobs', 'lines']) {
    expect(await t.list(name), name).toEqual([]);
  }

  const [{ document: dialled }] = t.standIns.carrier.calls();
  for (const page of [0, 1, 2]) {
    const [before, after] = await Promise.all(
      [previewed, dialled].map((tiff) => sharp(tiff, { page }).greyscale().raw().toBuffer()),
    );
    const band = HEADER_ROWS * 1728;
    expect(after.subarray(band).equals(before.subarray(band))).toBe(true);
    expect([before, after].map((pixels) => pixels.subarray(0, band).includes(0))).toEqual([
      false,
      true,
    ]);
  }
});

test('50 submits at once on a balance for 10 queue exactly 10', async () => {
  const bytes = await textPdf();
  const drafts = [];
  for (let made = 0; made < 50; made++) drafts.push(await prepareDraft(t, account, { bytes }));

  const results = await Promise.allSettled(drafts.map((draft) => draft.send()));

  expect(results.filter(({ reason }) => reason?.code === 'not_enough_credits')).toHaveLength(40);
  expect(await t.list('faxes')).toHaveLength(10);
  expect(await t.list('ledger', { type: 'hold' })).toHaveLength(10);
  expect((await balanceOf(t, account)).creditsCents).toBe(0);
});

test('the transaction alone keeps the balance, as between two servers', async () => {
  const drafts = [
    await prepareDraft(t, account, { pages: 6 }),
    await prepareDraft(t, account, { pages: 6 }),
  ];
  const { transaction } = t.ctx.db;
  t.ctx.db.transaction = (work) => transaction(work);

  await Promise.allSettled(drafts.map((draft) => draft.send()));

  expect(await t.list('faxes')).toHaveLength(1);
  expect((await balanceOf(t, account)).creditsCents).toBe(100);
});

test('the same submit 20 times makes one fax and one hold', async () => {
  const draft = await prepareDraft(t, account);
  await draft.write();

  const faxIds = await Promise.all(Array.from({ length: 20 }, draft.submit));
  await t.advance(10);

  expect(new Set([...faxIds, await draft.send()]).size).toBe(1);
  expect(await t.list('ledger', { type: 'hold' })).toHaveLength(1);
  expect(t.standIns.carrier.calls()).toHaveLength(1);
});

test('a draft that went out is not sent again when edited, even after its fax is deleted', async () => {
  const draft = await prepareDraft(t, account);
  const faxId = await draft.send();
  await t.advance(10);
  await t.call(account, 'deleteFax', { faxId });

  const alreadySent = { code: 'already_sent', details: { faxId } };
  await expect(draft.send({ to: '+12025550144' })).rejects.toMatchObject(alreadySent);
  await expect(t.call(account, 'startRendering', draft.plan)).rejects.toMatchObject(alreadySent);
  expect(await t.list('faxes')).toEqual([]);
});

test('the same pages rejoin their rendering, and other pages get their own', async () => {
  const { plan, renderingId } = await prepareDraft(t, account, { pages: 2 });
  const start = (pages) => t.call(account, 'startRendering', { ...plan, pages });

  expect(await start(plan.pages)).toEqual({ renderingId });
  expect((await start(plan.pages.toReversed())).renderingId).not.toBe(renderingId);
  expect(await start([{ ...plan.pages[0], sourceId: 'new' }])).toEqual({
    missingSourceIds: ['new'],
  });
  await expect(start([{ ...plan.pages[0], pageIndex: 2 }])).rejects.toMatchObject({
    code: 'no_such_page',
  });
  await expect(start(Array(51).fill(plan.pages[0]))).rejects.toThrow('at most 50 pages');
});

test('a rendering that fails says why, and can be started again', async () => {
  const { plan } = await prepareDraft(t, account);
  const turned = { ...plan, pages: [{ ...plan.pages[0], rotation: 180 }] };
  const render = async () => {
    const { renderingId } = await t.call(account, 'startRendering', turned);
    await t.runJobs();
    return t.read('renderings', renderingId);
  };

  t.standIns.mediaStore.setReachable(false);
  expect(await render()).toMatchObject({
    status: 'failed',
    problem: { code: 'store_unavailable' },
  });
  t.standIns.mediaStore.setReachable(true);
  expect(await render()).toMatchObject({ status: 'ready', pagesDone: 1 });
});

test('unused staging is gone after a day', async () => {
  const draft = await prepareDraft(t, account);
  await t.advance(DAY + 1);

  await expect(draft.send()).rejects.toMatchObject({ code: 'rendering_expired' });
  await t.advance(DAY + 1);
  await t.runDaily();

  expect(t.standIns.mediaStore.files.size).toBe(0);
  for (const name of ['uploads', 'renderings', 'dataKeys', 'submitRequests']) {
    expect(await t.list(name), name).toEqual([]);
  }
});

describe('a refused fax costs nothing', () => {
  test.each([
    ['555-0143', 'number_too_short'],
    ['front desk', 'number_not_digits'],
    ['911', 'number_service'],
    ['202-555-0143 x12', 'number_extension'],
  ])('to %s', async (to, code) => {
    const draft = await prepareDraft(t, account);
    await expect(draft.send({ to })).rejects.toMatchObject({ code });
    await expectNothingSent();
  });

  test('at a higher price than was shown', async () => {
    const draft = await prepareDraft(t, account, { pages: 2 });
    await expect(draft.send({ maxCents: 49 })).rejects.toMatchObject({ code: 'price_changed' });
    await expectNothingSent();
  });

  test('of a file that cannot be faxed', async () => {
    await expect(upload(await passwordPdf())).rejects.toThrow("This PDF can't be read.");
    await expect(upload(await corruptPdf())).rejects.toThrow("This PDF can't be read.");
    await expect(upload(Buffer.from('Dear desk'))).rejects.toMatchObject({
      code: 'unsupported_file',
    });
    await expect(upload(Buffer.alloc(21 * 1024 * 1024))).rejects.toMatchObject({
      code: 'too_large',
    });
    expect(t.standIns.mediaStore.files.size).toBe(0);
  });
});

test('a PDF with only an owner password goes out whole', async () => {
  const draft = await prepareDraft(t, account, { bytes: await ownerPasswordPdf({ pages: 2 }) });
  expect((await t.read('renderings', draft.renderingId)).pages).toEqual([
    { warning: null },
    { warning: null },
  ]);
  await draft.send();
  await t.advance(10);

  expect(t.standIns.carrier.calls()).toMatchObject([{ code: 'delivered', pagesSent: 2 }]);
  await assertSettledBooks(t, account);
});

test('a worker that dies once the preview is ready costs the fax nothing', async () => {
  const { transaction } = t.ctx.db;
  t.ctx.db.transaction = async (...args) => {
    if ((await t.list('renderings', { status: 'ready' })).length > 0) throw new Error('died');
    return transaction(...args);
  };
  const draft = await prepareDraft(t, account);
  t.ctx.db.transaction = transaction;
  const faxId = await draft.send();

  await t.advance(LEASE_SECONDS + 1);

  await expect(readFile(t.ctx, faxId)).resolves.toBeInstanceOf(Buffer);
});
