import { MAX_ACTIVE_KEYS } from '@faxwren/domain/apiKeys.js';
import argon2 from 'argon2';
import { beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { authenticateApiKey } from '../../functions/src/accounts/apiKeys.js';
import { createTestBackend, TEST_IP } from './harness.js';
import { auditedActions, outcome } from './signInHooks.js';

let t;
let account;
let key;
beforeAll(async () => {
  t = await createTestBackend();
});
beforeEach(async () => {
  account = await t.account();
  key = await t.call(account, 'createApiKey', { label: ' Billing system ' });
});

const use = (secret, ctx = t.ctx) => authenticateApiKey(ctx, secret, TEST_IP);
const wrongKey = (number) => key.secret.slice(0, -32) + String(number).padStart(32, '0');

test('a key stands for its owner, and is listed without its secret or hash', async () => {
  expect(await use(key.secret)).toEqual({
    uid: account.uid,
    actor: 'api',
    ip: TEST_IP,
    keyId: key.id,
  });
  expect((await t.call(account, 'listApiKeys')).keys).toEqual([
    {
      id: key.id,
      label: 'Billing system',
      prefix: key.secret.slice(0, 8),
      createdAt: key.createdAt,
      lastUsedAt: expect.any(Date),
      revokedAt: null,
    },
  ]);
  expect((await t.read('apiKeys', key.id)).hash).toMatch(/^\$argon2id\$/);
});

test('a burst of calls costs one hash, and after it a wrong key costs none', async () => {
  const verify = vi.spyOn(argon2, 'verify');
  onTestFinished(() => verify.mockRestore());
  await Promise.all(Array.from({ length: 20 }, () => use(key.secret)));
  await use(key.secret);
  for (const secret of [wrongKey(1), '', 'fxw_a/b', `fxw_${'a'.repeat(12)}_${'b'.repeat(32)}`]) {
    await expect(use(secret)).rejects.toMatchObject({ code: 'invalid_key', status: 401 });
  }
  expect(verify).toHaveBeenCalledTimes(1);
});

test('revoking holds at once, though the key was cached, and only its owner can do it', async () => {
  await use(key.secret);
  expect(await outcome(t.call(await t.account(), 'revokeApiKey', { keyId: key.id }))).toBe(
    'not_found',
  );
  await t.call(account, 'revokeApiKey', { keyId: key.id });
  await t.call(account, 'revokeApiKey', { keyId: key.id });

  await expect(use(key.secret)).rejects.toMatchObject({ status: 401, caller: { keyId: key.id } });
  await expect(use(wrongKey(1))).rejects.not.toHaveProperty('caller');
  expect((await auditedActions(t, account)).sort()).toEqual(['api_key.created', 'api_key.revoked']);
});

test('a cached key whose document is given to another account stops working', async () => {
  await use(key.secret);
  await t.ctx.db.collection('apiKeys').doc(key.id).update({ userId: 'someone-else' });
  expect(await outcome(use(key.secret))).toBe('invalid_key');
});

test('a key moves to a new pepper on its next use', async () => {
  const second = { 2: Buffer.alloc(32, 2).toString('base64') };
  const under = (keys) => ({ ...t.ctx, settings: { peppers: { current: '2', keys } } });
  await use(key.secret);
  await use(key.secret, under({ ...t.ctx.settings.peppers.keys, ...second }));
  expect(await outcome(use(key.secret, under(second)))).toBe('ok');
});

test('an account has room for a stated number of keys, and revoking makes more', async () => {
  const batch = t.ctx.db.batch();
  for (let made = 1; made < MAX_ACTIVE_KEYS; made += 1) {
    batch.create(t.ctx.db.collection('apiKeys').doc(), { userId: account.uid, revokedAt: null });
  }
  await batch.commit();
  const create = () => outcome(t.call(account, 'createApiKey', { label: 'One more' }));

  expect(await create()).toBe('too_many_keys');
  await t.call(account, 'revokeApiKey', { keyId: key.id });
  expect(await create()).toBe('ok');
});
