import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execaNode } from 'execa';
import { afterAll, expect, test, vi } from 'vitest';
import { readFile } from '../../functions/src/encryption/files.js';
import { jobRef } from '../../functions/src/jobs/queue.js';
import { operate } from '../../functions/operator/operate.js';
import { createBasicPorts, firebaseParts } from '../../functions/src/ports.js';
import { createTestBackend } from './harness.js';

const t = await createTestBackend();
const { numbers } = createBasicPorts(firebaseParts(t.ctx.auth.app));
const run = (...words) => operate(words, () => ({ ...t.ctx, numbers }));
const audited = (action) => t.list('auditEvents', { action: `operator.${action}` });

const folder = await mkdtemp(join(tmpdir(), 'faxwren-test-'));
afterAll(() => rm(folder, { recursive: true }));

async function fileOf(text) {
  await writeFile(join(folder, 'file'), text);
  return join(folder, 'file');
}

test('grants a plan and credits, and marks the BAA signed, each audited', async () => {
  const { uid, email } = await t.account();
  await run('grant-plan', email.toUpperCase(), 'hipaa', '30');
  expect(await run('grant-credits', email, '750')).toBe('Granted $7.50.');

  await expect(run('baa-signed', email)).rejects.toThrow('no open BAA request');
  await t.ctx.db.collection('baaRequests').doc(uid).set({ userId: uid, status: 'requested' });
  expect(await run('baa-requests')).toContain(uid);
  await run('baa-signed', email);

  expect(await t.read('users', uid)).toMatchObject({
    plan: 'hipaa',
    creditsCents: 750,
    baaSignedAt: expect.any(Date),
  });
  for (const action of ['grant_plan', 'grant_credits', 'baa_signed_failed', 'baa_signed']) {
    expect(await audited(action), action).toMatchObject([{ subjectId: uid }]);
  }
});

test('a mistyped command changes nothing', async () => {
  const { uid, email } = await t.account();
  for (const amount of [[], ['-5'], ['7.50'], ['$5'], ['5', '00']]) {
    await expect(run('grant-credits', email, ...amount)).rejects.toThrow(
      'grant-credits EMAIL CENTS',
    );
  }
  await expect(run('grant-credits', 'nobody@clinic.test', '5')).rejects.toThrow('No account has');
  await expect(run('toString')).rejects.toThrow('Usage: npm run operator');
  expect(await t.list('ledger', { userId: uid })).toEqual([]);
});

test('loads a list of numbers as a spreadsheet saves it, all or nothing', async () => {
  const inPool = () => numbers.search({ areaCode: '415', limit: 10 });
  await expect(run('load-numbers', await fileOf('4155550101\n555-0102\n'))).rejects.toThrow(
    'Line 2: Enter all 10 digits',
  );
  expect(await inPool()).toEqual([]);

  const list = await fileOf('\ufeff(415) 555-0101\r\n\r\n+1 415 555 0102\r\n4155550101\r\n');
  expect(await run('load-numbers', list)).toBe('Added: 2. Already in the pool: 1.');
  expect(await inPool()).toEqual(['+14155550101', '+14155550102']);
});

test('after a rotation, a fax opens under the new master key', async () => {
  const faxId = await t.send(await t.account({ creditsCents: 100 }));
  const [document, before] = [await readFile(t.ctx, faxId), await t.read('dataKeys', faxId)];

  await run('rotate-keys');

  expect(before.encryptedDataKey).toMatch(/^1:/);
  expect((await t.read('dataKeys', faxId)).encryptedDataKey).toMatch(/^2:/);
  expect(await readFile(t.ctx, faxId)).toEqual(document);
  expect(await audited('rotate_keys')).toHaveLength(1);
});

test('lists a dead job and runs it again', async () => {
  const job = {
    type: 'forgetCall',
    data: { attemptId: 'a1' },
    runAt: null,
    leaseId: null,
    tries: 9,
  };
  await jobRef(t.ctx, 'stuck').set(job);
  expect(await run('dead-jobs')).toContain('"id":"stuck"');

  await run('rerun-job', 'stuck');
  await t.runJobs();
  expect(await t.read('jobs', 'stuck')).toBeNull();
  expect(await run('dead-jobs')).toBe('No job is dead.');
});

test('sets the password policy and email privacy', async () => {
  const manager = t.ctx.auth.projectConfigManager();
  const send = manager.updateProjectConfig.bind(manager);
  // The emulator applies the change, but its reply lacks the name that the SDK then looks for.
  const update = vi
    .spyOn(manager, 'updateProjectConfig')
    .mockImplementation((config) =>
      send(config).catch(({ message }) =>
        expect(message).toContain('Unable to update project config'),
      ),
    );
  await run('secure-auth');

  const { projectId } = t.ctx.auth.app.options;
  const config = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${projectId}/config`,
  );
  expect((await config.json()).emailPrivacyConfig).toEqual({ enableImprovedEmailPrivacy: true });
  // It keeps no password policy, so that half shows only in the request.
  expect(update.mock.lastCall[0].passwordPolicyConfig).toMatchObject({
    enforcementState: 'ENFORCE',
    constraints: { minLength: 12 },
  });
});

test('the command line reads settings files, and names what is still missing', async () => {
  const settings = await fileOf('APP_URL=https://app.faxwren.test\n');
  const args = ['--project', t.ctx.auth.app.options.projectId, '--settings', settings, 'check'];
  const { exitCode, stderr } = await execaNode('functions/operator/cli.js', args, {
    reject: false,
    nodeOptions: [],
  });

  expect(exitCode).toBe(1);
  expect(stderr).toContain('HYLAFAX_URL is missing');
  expect(stderr).not.toContain('APP_URL');
});
