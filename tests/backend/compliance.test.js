import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, describe, expect, test } from 'vitest';
import { authenticateApiKey } from '../../functions/src/accounts/apiKeys.js';
import { audit, systemCaller } from '../../functions/src/audit/record.js';
import { listOpenBaaRequests, markBaaSigned } from '../../functions/src/baa/requests.js';
import { DAY, HOUR } from '../../functions/src/core/time.js';
import { faxTiff } from '../support/documents.js';
import { prepareDraft } from './drafts.js';
import { createTestBackend } from './harness.js';
import { signInProof } from './signInProof.js';

let t;
let account;

beforeEach(async () => {
  t = await createTestBackend();
  account = await t.account({ plan: 'hipaa', withNumber: true, withApiKey: true });
});

async function receiveFax(document) {
  t.standIns.carrier.receive({
    to: account.number,
    from: '+13125550188',
    document: document ?? (await faxTiff()),
  });
  await t.advance(10);
}

describe('the audit log', () => {
  function writeEvents(count, caller, action) {
    const batch = t.ctx.db.batch();
    for (let at = 0; at < count; at++)
      audit(t.ctx, { uid: account.uid, ...caller }, action, {}, batch);
    return batch.commit();
  }
  const events = (filters) => t.call(account, 'listAuditEvents', filters);

  test('is filtered by action, actor and date, and paged', async () => {
    await writeEvents(60, { actor: 'api' }, 'fax.viewed');
    await t.advance(DAY);
    const midnight = t.ctx.clock.now().getTime();
    await writeEvents(2, { actor: 'app' }, 'fax.viewed');

    const first = await events({ action: 'fax.viewed' });
    const second = await events({ action: 'fax.viewed', cursor: first.nextCursor });
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(62);
    expect(second.nextCursor).toBeNull();
    expect((await events({ action: 'fax.viewed', actor: 'app' })).items).toHaveLength(2);
    expect((await events({ from: midnight })).items).toHaveLength(2);
    expect((await events({ actor: 'app', until: midnight })).items).toEqual([]);
  });

  test('exports as CSV in which nothing is a formula, and that is audited', async () => {
    await writeEvents(1, { actor: 'api', ip: '=HYPERLINK("x")' }, 'fax.viewed');
    const { csv } = await t.call(account, 'exportAuditLog', { actor: 'api' });

    const [header, row] = csv.split('\r\n');
    expect(header).toBe('\uFEFF"at","action","actor","ip","faxId","subjectId","id"');
    expect(row).toContain(`"fax.viewed","api","'=HYPERLINK(""x"")"`);
    expect((await events({ action: 'audit_log.exported' })).items).toHaveLength(1);
  });
});

describe('the BAA', () => {
  const details = {
    organization: 'Cedar Clinic',
    address: '1 Main St',
    signerName: 'A. Signer',
    signerTitle: 'Owner',
    signerEmail: 'owner@clinic.test',
  };

  test('goes from requested to signed only by the operator', async () => {
    await expect(markBaaSigned(t.ctx, systemCaller(account.uid))).rejects.toMatchObject({
      code: 'not_found',
    });
    await t.call(account, 'requestBaa', { ...details, status: 'signed' });
    expect(await listOpenBaaRequests(t.ctx)).toMatchObject([details]);
    expect((await t.read('users', account.uid)).baaSignedAt).toBeNull();

    await markBaaSigned(t.ctx, systemCaller(account.uid));

    expect((await t.read('users', account.uid)).baaSignedAt).toBeInstanceOf(Date);
    await expect(t.call(account, 'requestBaa', details)).rejects.toMatchObject({
      code: 'baa_signed',
    });
  });

  test.each(['requestBaa', 'listAuditEvents', 'exportAuditLog'])(
    '%s is for the HIPAA tier',
    async (name) => {
      await expect(t.call(await t.account({ plan: 'paid' }), name, details)).rejects.toMatchObject({
        code: 'plan_required',
      });
    },
  );
});

test('an export has every fax once, in parts, each with its index', async () => {
  const draft = await prepareDraft(t, account);
  const sentId = await draft.send({
    coverSheet: { toName: '=1+1', fromName: '', subject: '', message: '' },
  });
  await t.advance(10);
  await receiveFax();
  await receiveFax(Buffer.from('line noise'));
  await t.ctx.db
    .collection('dataKeys')
    .doc(sentId)
    .update({ byteCount: 20 * 1024 * 1024 });

  const { parts } = await t.call(account, 'planFaxExport');
  expect(parts.map((part) => part.faxCount)).toEqual([2, 1]);
  const [received, sent] = await Promise.all(
    parts.map(async (part) => unzipSync((await t.file(account, 'GET /exports/faxes', part)).file)),
  );

  expect(Object.keys(received)).toEqual([
    'index.csv',
    expect.stringMatching(/^received\/.*\.pdf$/),
  ]);
  expect(strFromU8(received['index.csv'])).toContain('no readable pages');
  const [, name] = Object.keys(sent);
  expect(strFromU8(sent[name].subarray(0, 5))).toBe('%PDF-');
  expect(strFromU8(sent['index.csv'])).toContain(
    `"${name}","out","delivered","(202) 555-0143","'=1+1"`,
  );
  expect(await t.list('auditEvents', { action: 'fax.exported' })).toHaveLength(2);
});

describe('deleting an account', () => {
  const leave = async (proof) =>
    t.call(account, 'deleteAccount', { proof: proof ?? (await signInProof(t, account)) });

  test('needs a fresh sign-in, and no fax in flight', async () => {
    const old = await signInProof(t, account);
    await t.advance(HOUR);
    await expect(leave(old)).rejects.toMatchObject({ code: 'sign_in_again' });
    await t.send(account);
    await expect(leave()).rejects.toMatchObject({ code: 'in_flight' });
  });

  test('shuts every way in at once, then leaves only the records that are kept', async () => {
    const neighbour = await t.account({ creditsCents: 25 });
    const neighboursFax = await t.send(neighbour, { to: '+12025550144' });
    await (await prepareDraft(t, account)).send();
    await (await prepareDraft(t, account)).write();
    await t.call(account, 'saveWebhook', { url: 'http://127.0.0.1:9/' });
    await t.call(account, 'setWebhookActive', { active: false });
    await t.call(account, 'getEmailToFax');
    await receiveFax();
    t.standIns.mediaStore.setReachable(false);

    await leave();

    await expect(t.call(account, 'listApiKeys')).rejects.toMatchObject({ status: 401 });
    await expect(authenticateApiKey(t.ctx, account.apiKey, '')).rejects.toMatchObject({
      status: 401,
    });
    await expect(t.ctx.auth.getUser(account.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
    for (let day = 0; day < 10; day++) await t.advance(DAY);
    expect(await t.list('recipients', { userId: account.uid })).toEqual([]);
    t.standIns.mediaStore.setReachable(true);
    await t.advance(2 * HOUR);

    const dump = await t.dump();
    const mentioning = Object.keys(dump).filter((name) =>
      JSON.stringify(dump[name]).includes(account.uid),
    );
    expect(mentioning.sort()).toEqual(['auditEvents', 'faxNumbers', 'ledger', 'storeGrants']);
    expect(JSON.stringify(dump)).not.toContain(account.email);
    expect(dump.faxNumbers).toMatchObject([{ status: 'released' }]);
    expect([...t.standIns.mediaStore.files.keys()]).toEqual([neighboursFax]);
  });
});
