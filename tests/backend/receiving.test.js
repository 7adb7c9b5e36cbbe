import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { parseSearch } from '@faxwren/domain/inboxSearch.js';
import { DAY } from '../../functions/src/core/time.js';
import { holdingRef } from '../../functions/src/numbers/holders.js';
import { pagePictures } from '../../functions/src/rendering/index.js';
import { faxTiff, textPdf } from '../support/documents.js';
import { createTestBackend } from './harness.js';

const FROM = '+13125550188';
const REFERRAL = {
  category: 'referral',
  summary: 'Referral of Zoë Nguyễn for an echocardiogram.',
  senderName: 'Lakeside Family Medicine',
  fields: [{ label: 'Member ID', value: 'BRH48201773' }],
};

const summarize = vi.fn(async () => REFERRAL);
let t;
let twoPages;

beforeAll(async () => {
  t = await createTestBackend({ ports: { summarizer: { summarize } } });
  twoPages = await faxTiff({ pages: 2 });
});

afterEach(() => {
  summarize.mockReset();
  vi.restoreAllMocks();
});

const subscriber = () => t.account({ plan: 'paid', withNumber: true });
const faxesOf = (account, fields) => t.list('faxes', { userId: account.uid, ...fields });
const waitingAtCarrier = () => t.ctx.carrier.listInbound();
const ring = (account, fax) =>
  t.standIns.carrier.receive({ to: account.number, from: FROM, document: twoPages, ...fax });

/** Gives the account's newest fax once this one has been dealt with. */
async function receive(account, fax) {
  ring(account, fax);
  await t.advance(1);
  return (await faxesOf(account))[0];
}

describe('intake', () => {
  test('a fax is stored encrypted, listed, acknowledged and pushed without waiting for its summary', async () => {
    const account = await subscriber();
    const device = {
      userId: account.uid,
      token: account.uid,
      platform: 'ios',
      updatedAt: new Date(),
    };
    await t.ctx.db.collection('pushTokens').doc(`${account.uid}_phone`).set(device);
    const pushes = () => t.standIns.push.sent.filter(({ token }) => token === device.token);
    summarize.mockImplementation(() =>
      vi.waitUntil(() => pushes().length, 20_000).then(() => REFERRAL),
    );

    const fax = await receive(account);

    const { fields, ...row } = REFERRAL;
    expect(fax).toMatchObject({
      ...row,
      direction: 'in',
      status: 'received',
      remoteNumber: FROM,
      pageCount: 2,
      readAt: null,
    });
    expect(fax.purgeAt - fax.createdAt).toBe(365 * DAY * 1000);
    expect(await t.read('aiResults', fax.id)).toMatchObject({ status: 'done', fields });
    expect(JSON.stringify(fax)).not.toContain(fields[0].value);
    expect(pushes()).toMatchObject([{ body: 'New fax, 2 pages', data: { faxId: fax.id } }]);
    await expect(sharp(t.standIns.mediaStore.files.get(fax.id)).metadata()).rejects.toThrow();
    expect(await waitingAtCarrier()).toEqual([]);
  });

  test('the carrier keeps a fax for as long as the store is down', async () => {
    const account = await subscriber();
    t.standIns.mediaStore.setReachable(false);
    await receive(account);
    for (let tries = 0; tries < 10; tries += 1) await t.advance(DAY / 2);
    expect(await faxesOf(account)).toEqual([]);
    expect(await waitingAtCarrier()).toHaveLength(1);

    t.standIns.mediaStore.setReachable(true);
    await t.advance(60);
    expect(await faxesOf(account)).toHaveLength(1);
    expect(await waitingAtCarrier()).toEqual([]);
  });

  test("a fax that couldn't be fetched for days arrives within minutes once it can", async () => {
    const account = await subscriber();
    const fetching = vi.spyOn(t.ctx.carrier, 'fetchInbound').mockRejectedValue(new Error('down'));
    await receive(account);
    for (let tries = 0; tries < 10; tries += 1) await t.advance(DAY / 2);

    fetching.mockRestore();
    await t.advance(10 * 60);
    expect(await faxesOf(account)).toHaveLength(1);
    expect(await waitingAtCarrier()).toEqual([]);
  });

  test('no file stays when the account goes between two tries', async () => {
    const account = await subscriber();
    const filesBefore = t.standIns.mediaStore.files.size;
    const { put } = t.ctx.mediaStore;
    vi.spyOn(t.ctx.mediaStore, 'put').mockImplementationOnce(async (...file) => {
      await put(...file);
      throw new Error('reply lost');
    });
    await receive(account);
    expect(t.standIns.mediaStore.files.size).toBe(filesBefore + 1);

    const [holding] = await t.list('faxNumbers', { userId: account.uid });
    await holdingRef(t.ctx, holding.id).delete();
    await t.advance(60);
    expect(t.standIns.mediaStore.files.size).toBe(filesBefore);
    expect(await t.list('dataKeys', { userId: account.uid })).toEqual([]);
  });

  test('a repeat is stored once, even after a lost acknowledgement, and stays deleted', async () => {
    const account = await subscriber();
    vi.spyOn(t.ctx.carrier, 'ackInbound').mockRejectedValueOnce(new Error('lost'));
    ring(account, { ref: 'again' });
    await Promise.all([t.advance(1), t.advance(1)]);
    await t.advance(60);
    await receive(account, { ref: 'again' });
    const [fax, ...copies] = await faxesOf(account);
    expect(copies).toEqual([]);
    expect(summarize).toHaveBeenCalledOnce();

    await t.call(account, 'deleteFax', { faxId: fax.id });
    expect(await receive(account, { ref: 'again' })).toBeUndefined();
    expect(await t.read('aiResults', fax.id)).toBeNull();
    expect(t.standIns.mediaStore.files.has(fax.id)).toBe(false);
    expect(await waitingAtCarrier()).toEqual([]);
  });

  test('partial, damaged and unreadable faxes are kept and marked, and block nothing', async () => {
    const account = await subscriber();
    const arrivals = [
      { document: Buffer.from('line noise') },
      { document: twoPages.subarray(0, -200) },
      { partial: true },
      { document: await textPdf({ pages: 51 }) },
    ];
    for (const arrival of arrivals) {
      ring(account, arrival);
      t.standIns.clock.advance(1);
    }
    await t.advance(0);

    expect((await faxesOf(account)).reverse()).toMatchObject([
      { pageCount: 0, damaged: true, triageStatus: 'failed' },
      { damaged: true, triageStatus: 'done' },
      { pageCount: 2, partial: true, damaged: false },
      { pageCount: 51, partial: false, damaged: false },
    ]);
  });

  test('caller ID becomes a number or nothing', async () => {
    const account = await subscriber();
    const numberFor = async (from) => (await receive(account, { from })).remoteNumber;
    expect(await numberFor('(312) 555-0188')).toBe(FROM);
    expect(await numberFor('+442079460000')).toBe('+442079460000');
    for (const withheld of [null, 'Anonymous', '0000000000']) {
      expect(await numberFor(withheld)).toBeNull();
    }
  });

  test('a fax goes to whoever held the number then, and is erased if nobody did', async () => {
    const [former, later] = [await subscriber(), await t.account({ plan: 'paid' })];
    const [holding] = await t.list('faxNumbers', { userId: former.uid });
    const at = (minutes) => new Date(holding.orderedAt.getTime() + minutes * 60_000);
    await holdingRef(t.ctx, holding.id).update({ status: 'released', releasedAt: at(2) });
    await holdingRef(t.ctx, 'later').set({
      userId: later.uid,
      e164: former.number,
      status: 'active',
      orderedAt: at(4),
    });
    t.standIns.clock.advance(5 * 60);
    const filesBefore = t.standIns.mediaStore.files.size;
    const unowned = () => t.logs.filter(({ message }) => message === 'receiving.no_owner').length;
    const unownedBefore = unowned();

    ring(former, { receivedAt: at(1) });
    ring(former, { receivedAt: at(3) });
    await receive(former, { to: t.ctx.settings.sharedNumber });

    expect(await faxesOf(former)).toMatchObject([{ createdAt: at(1) }]);
    expect(await faxesOf(later)).toEqual([]);
    expect(t.standIns.mediaStore.files.size).toBe(filesBefore + 1);
    expect(await waitingAtCarrier()).toEqual([]);
    expect(unowned()).toBe(unownedBefore + 2);
  });

  test.each([
    { height: 1078, dpi: { x: 204, y: 98 } },
    { height: 4301, dpi: { x: 204, y: 391 } },
  ])('a page at $dpi.y lines an inch is shared in true proportions', async (resolution) => {
    const account = await subscriber();
    const fax = await receive(account, {
      document: await faxTiff({ ...resolution, lines: [], squareInches: 2 }),
    });

    const { file } = await t.file(account, 'GET /faxes/:faxId/file', { faxId: fax.id });
    const page = (await PDFDocument.load(file)).getPage(0).getSize();
    expect(page.width / 72).toBeCloseTo(8.5, 1);
    expect(page.height / 72).toBeCloseTo(11, 1);
    const [picture] = await pagePictures(file, { width: 850 });
    const { info: square } = await sharp(picture).trim().toBuffer({ resolveWithObject: true });
    expect(Math.abs(square.width / square.height - 1)).toBeLessThan(0.02);
    expect(square.width / 100).toBeCloseTo(2, 1);
  });
});

describe('triage', () => {
  test.each([
    ['fails', () => Promise.reject(new Error('Zoë Nguyễn'))],
    ['answers out of bounds', async () => ({ ...REFERRAL, summary: 'Zoë '.repeat(100) })],
  ])('when the summarizer %s it ends as failed, and can be tried again', async (_, answer) => {
    const account = await subscriber();
    summarize.mockImplementation(answer);
    const { id: faxId } = await receive(account);
    await t.advance(5);
    expect(await t.read('faxes', faxId)).toMatchObject({ triageStatus: 'failed', summary: null });
    expect(JSON.stringify(t.logs)).not.toContain('Zoë');

    summarize.mockReset();
    await t.call(account, 'summarizeAgain', { faxId });
    await t.call(account, 'summarizeAgain', { faxId });
    await t.runJobs();
    expect(await t.read('aiResults', faxId)).toMatchObject({ ...REFERRAL, status: 'done' });
    expect(summarize).toHaveBeenCalledOnce();
  });

  test('it also ends when the write that gives up fails', async () => {
    summarize.mockRejectedValue(new Error('down'));
    const { id: faxId } = await receive(await subscriber());
    summarize.mockImplementationOnce(async () => {
      vi.spyOn(t.ctx.db, 'transaction').mockRejectedValueOnce(new Error('contention'));
      throw new Error('down');
    });
    for (const seconds of [5, 60, 5]) await t.advance(seconds);
    expect(await t.read('faxes', faxId)).toMatchObject({ triageStatus: 'failed' });
  });

  const whileSummarizing = (act) =>
    summarize.mockImplementation(({ faxId }) => act(faxId).then(() => REFERRAL));

  test("the user's category stands against a summary that ends later", async () => {
    const account = await subscriber();
    whileSummarizing((faxId) => t.call(account, 'correctCategory', { faxId, category: 'legal' }));
    const fax = await receive(account);
    expect(fax).toMatchObject({ category: 'legal', summary: REFERRAL.summary });
    expect((await t.read('aiResults', fax.id)).category).toBe('legal');
  });

  test('a fax deleted while it is being summarized leaves nothing behind', async () => {
    const account = await subscriber();
    whileSummarizing((faxId) => t.call(account, 'deleteFax', { faxId }));
    await receive(account);
    for (const collection of ['faxes', 'aiResults', 'dataKeys']) {
      expect(await t.list(collection, { userId: account.uid })).toEqual([]);
    }
    expect(await t.list('jobs', { type: 'triageFax' })).toEqual([]);
  });
});

test('only its owner changes a received fax', async () => {
  const [account, stranger] = [await subscriber(), await t.account()];
  const { id: faxId } = await receive(account);
  const sentId = await t.send(account);
  for (const name of ['markUnread', 'summarizeAgain', 'correctCategory']) {
    const input = { faxId, ...(name === 'correctCategory' && { category: 'legal' }) };
    await expect(t.call(stranger, name, input)).rejects.toMatchObject({ code: 'not_found' });
    await expect(t.call(account, name, { ...input, faxId: sentId })).rejects.toMatchObject({
      code: 'not_received',
    });
  }

  await t.call(account, 'viewFax', { faxId });
  expect(await faxesOf(account, { direction: 'in', readAt: null })).toHaveLength(0);
  await t.call(account, 'markUnread', { faxId });
  expect(await faxesOf(account, { direction: 'in', readAt: null })).toHaveLength(1);
});

test('a search needs every word, and lists the newest first', async () => {
  const account = await subscriber();
  const summaries = [
    'Invoice 71 from the constructor.',
    'Invoice 72 for gloves.',
    'Invoice 73 for gloves.',
  ];
  for (const summary of summaries) {
    summarize.mockResolvedValue({ ...REFERRAL, summary });
    await receive(account);
  }
  async function search(typed) {
    const terms = parseSearch(typed).map((term) => [`searchTerms.${term}`, true]);
    return (await faxesOf(account, Object.fromEntries(terms))).map(({ summary }) => summary);
  }

  expect(await search('(312) 555-0188')).toEqual(summaries.toReversed());
  expect(await search('lakeside GLOV')).toEqual([summaries[2], summaries[1]]);
  expect(await search('constructor')).toEqual([summaries[0]]);
  expect(await search('BRH 48201773 gloves')).toEqual([summaries[2], summaries[1]]);
  expect(await search('gloves 71')).toEqual([]);
});
