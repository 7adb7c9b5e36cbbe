import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { createClockStandIn } from '../../dev/standIns/clock.js';
import { operate } from '../../functions/operator/operate.js';
import { isFreshlySigned } from '../../functions/src/core/signature.js';
import { readFile as openStoredFile } from '../../functions/src/encryption/files.js';
import { runInEveryArea } from '../../functions/src/handlers/schedules.js';
import { pixelsOf } from '../contracts/ports/carrier.js';
import { createTestBackend } from '../backend/harness.js';
import { BUSY_NUMBER } from './support/faxHost.js';
import { startPeers } from './support/peers.js';

const CALL_MS = 240_000;

const { portsWith, faxHost, webdav, stop } = await startPeers();
afterAll(stop);

const { carrier, keyService, mediaStore, mailer, mailbox, push, numbers, settings } = portsWith({});
const dials = vi.spyOn(carrier, 'submit');
const t = await createTestBackend({
  clock: createClockStandIn(),
  ports: { carrier, keyService, mediaStore, mailer, mailbox, push, numbers },
  settings,
});

/** Does what the hook and the job triggers would, until `find` gives something. */
function runUntil(find) {
  async function step() {
    for (const { headers, body } of faxHost.notices.splice(0)) {
      const signed = {
        timestamp: headers['faxwren-timestamp'],
        signature: headers['faxwren-signature'],
        body,
      };
      expect(isFreshlySigned(settings.carrierNoticeSecret, signed, new Date())).toBe(true);
      await runInEveryArea(t.ctx, 'onCarrierNotice', JSON.parse(body));
    }
    await t.runJobs();
    return find();
  }
  return vi.waitUntil(step, { timeout: CALL_MS, interval: 500 });
}

test(
  'a PDF crosses a real fax call into a second account’s Inbox',
  { timeout: CALL_MS },
  async () => {
    const number = '+16175550130';
    await numbers.add({ e164: number });
    const sender = await t.account({ creditsCents: 500 });
    const receiver = await t.account({ plan: 'paid', number });
    await faxHost.lineIsFree();

    const faxId = await t.send(sender, { to: number, pages: 2 });
    await runUntil(async () => (await t.read('faxes', faxId)).completedAt);
    expect(await t.read('faxes', faxId)).toMatchObject({ status: 'delivered' });
    const received = await runUntil(
      async () => (await t.list('faxes', { userId: receiver.uid }))[0],
    );
    expect(received).toMatchObject({
      status: 'received',
      pageCount: 2,
      partial: false,
      remoteNumber: settings.sharedNumber,
      localNumber: number,
    });

    expect(dials).toHaveBeenCalledOnce();
    const dialled = await pixelsOf(dials.mock.lastCall[0].document);
    const arrived = await pixelsOf(await openStoredFile(t.ctx, received.storageKey));
    expect(dialled.includes(0), 'the pages have ink').toBe(true);
    expect(arrived.equals(dialled), 'the same pixels').toBe(true);

    expect(await t.read('users', sender.uid)).toMatchObject({ creditsCents: 450 });
    const ledger = await t.list('ledger', { faxId });
    expect(ledger.map(({ type }) => type).sort()).toEqual(['hold', 'page_charge']);

    expect(await faxHost.leftovers()).toEqual([]);
    const stored = await readdir(webdav.folder);
    expect(stored).toHaveLength(2);
    for (const file of stored) {
      await expect(pixelsOf(await readFile(join(webdav.folder, file)))).rejects.toThrow();
    }
    expect(t.logs.filter(({ severity }) => severity !== 'INFO')).toEqual([]);
  },
);

test('a busy line is read as busy, and the fax waits for its redial', async () => {
  const sender = await t.account({ creditsCents: 500 });
  await faxHost.lineIsFree();

  const faxId = await t.send(sender, { to: BUSY_NUMBER });
  await runUntil(async () => (await t.list('attempts', { faxId }))[0]?.resultCode);

  expect(await t.list('attempts', { faxId })).toMatchObject([{ resultCode: 'busy', pagesSent: 0 }]);
  expect(await t.read('faxes', faxId)).toMatchObject({ dials: 1, nextDialAt: expect.any(Date) });
  expect(await faxHost.leftovers()).toEqual([]);
});

test('the operator’s check passes on the real systems, and names one that refuses us', async () => {
  expect(await operate(['check'], () => t.ctx)).not.toContain('FAILED');

  const broken = { ...t.ctx, keyService: portsWith({ TRANSIT_TOKEN: 'wrong' }).keyService };
  await expect(operate(['check'], () => broken)).rejects.toThrow(/Key service +FAILED.*403/);
});
