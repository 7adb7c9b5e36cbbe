import { beforeAll, describe, expect, test } from 'vitest';
import { routesOf } from '../../functions/src/handlers/call.js';
import { createTestBackend } from './harness.js';
import { auditedActions, newSignIn, outcome } from './signInHooks.js';

const PASSWORD = 'plum tiger lantern';
const NEW_PASSWORD = 'quiet harbor violin';

let t;
beforeAll(async () => {
  t = await createTestBackend();
});

/** An account whose `desk` set the vault password, and whose `phone` has yet to give it. */
async function withVault(backend = t) {
  const account = await backend.account();
  const [desk, phone] = [await newSignIn(backend, account), await newSignIn(backend, account)];
  const { recoveryCodes } = await backend.call(desk, 'setVaultPassword', { newPassword: PASSWORD });
  return { desk, phone, recoveryCodes };
}

const attempt = (session, name, input) => outcome(t.call(session, name, input));
const unlock = (session, password = PASSWORD) => attempt(session, 'unlockVault', { password });
const useAccount = (session) => attempt(session, 'listApiKeys');
const recover = (session, code) =>
  attempt(session, 'recoverVault', { code, newPassword: NEW_PASSWORD });

test('a locked sign-in is refused every call and file route but those that unlock it', async () => {
  const { phone } = await withVault();
  const reached = [];
  for (const [kind, run] of Object.entries({ calls: t.call, files: t.file })) {
    for (const [name] of routesOf(t.ctx, kind)) {
      if ((await outcome(run(phone, name))) !== 'vault_locked') reached.push(name);
    }
  }
  expect(reached.sort()).toEqual(['beginSignIn', 'failSignIn', 'recoverVault', 'unlockVault']);
});

test('each sign-in unlocks for itself alone', async () => {
  const { desk, phone } = await withVault();
  expect(await useAccount(desk)).toBe('ok');
  expect(await unlock(phone, 'not the password')).toBe('wrong_secret');
  expect(await unlock(phone)).toBe('ok');
  expect(await useAccount(phone)).toBe('ok');

  expect(await useAccount(await newSignIn(t, phone))).toBe('vault_locked');
  expect(await unlock({ ...phone, token: {} })).toBe('signed_out');
});

test('a weak, endless or second vault password is refused', async () => {
  const { desk } = await withVault();
  const set = (newPassword) => attempt(desk, 'setVaultPassword', { newPassword });
  expect(await set('too short')).toBe('weak_password');
  expect(await set('long '.repeat(10_000))).toBe('invalid_request');
  expect(await set(NEW_PASSWORD)).toBe('vault_exists');
});

describe('the lockout', () => {
  test('checks five of twenty guesses that come at once, then holds for 15 minutes', async () => {
    const { phone, recoveryCodes } = await withVault();
    await Promise.all(Array.from({ length: 20 }, (_, guess) => unlock(phone, `guess ${guess}`)));
    const checked = (await auditedActions(t, phone)).filter((action) =>
      /guess_failed|locked_out/.test(action),
    );
    expect(checked).toHaveLength(5);

    t.standIns.clock.advance(14 * 60);
    expect(await unlock(phone)).toBe('locked_out');
    expect(await recover(phone, recoveryCodes[0])).toBe('locked_out');
    t.standIns.clock.advance(2 * 60);
    expect(await unlock(phone)).toBe('ok');
  });

  test('is one count for every way of guessing', async () => {
    const { desk } = await withVault();
    const guess = { password: 'wrong', newPassword: NEW_PASSWORD };
    for (const name of [
      'confirmVault',
      'changeVaultPassword',
      'removeVaultPassword',
      'renewRecoveryCodes',
    ]) {
      expect(await attempt(desk, name, guess)).toBe('wrong_secret');
    }
    expect(await recover(desk, 'AAAA-AAAA-AAAA')).toBe('locked_out');
  });
});

test('a sensitive call wants the password again, from that sign-in, within a minute', async () => {
  const { desk, phone } = await withVault();
  const createKey = (session) => attempt(session, 'createApiKey', { label: 'Billing' });
  await unlock(phone);
  expect(await createKey(phone)).toBe('confirmation_needed');

  await t.call(phone, 'confirmVault', { password: PASSWORD });
  expect(await createKey(desk)).toBe('confirmation_needed');
  expect(await createKey(phone)).toBe('ok');
  t.standIns.clock.advance(60);
  expect(await createKey(phone)).toBe('confirmation_needed');
});

test('changing the password locks the other sign-ins, and removing it opens them', async () => {
  const { desk, phone } = await withVault();
  await unlock(phone);
  await t.call(desk, 'changeVaultPassword', { password: PASSWORD, newPassword: NEW_PASSWORD });
  expect([await useAccount(desk), await useAccount(phone)]).toEqual(['ok', 'vault_locked']);
  expect(await unlock(phone)).toBe('wrong_secret');

  await t.call(desk, 'removeVaultPassword', { password: NEW_PASSWORD });
  expect(await useAccount(phone)).toBe('ok');
  expect(await t.read('vaults', desk.uid)).toBeNull();
  expect(await auditedActions(t, desk)).toEqual(
    expect.arrayContaining(['vault.set', 'vault.unlocked', 'vault.changed', 'vault.removed']),
  );
});

describe('a recovery code', () => {
  test('sets a new password, however it is typed, and works once even when sent twice at once', async () => {
    const { desk, phone, recoveryCodes } = await withVault();
    const typed = ` ${recoveryCodes[1].toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o')}\n`;
    const results = await Promise.all([recover(phone, typed), recover(phone, typed)]);
    expect(results.filter((code) => code === 'ok')).toHaveLength(1);
    expect(await recover(phone, typed)).toBe('wrong_secret');

    expect(await t.call(phone, 'describeVault')).toEqual({ recoveryCodesLeft: 7 });
    expect(await useAccount(desk)).toBe('vault_locked');
    expect(await unlock(desk, NEW_PASSWORD)).toBe('ok');
  });

  test('stops working when the codes are renewed', async () => {
    const { desk, phone, recoveryCodes: old } = await withVault();
    const { recoveryCodes } = await t.call(desk, 'renewRecoveryCodes', { password: PASSWORD });
    expect(await recover(phone, old[0])).toBe('wrong_secret');
    expect(await recover(phone, recoveryCodes[0])).toBe('ok');
  });
});

test("hashes copied into another account's vault open nothing", async () => {
  const [thief, victim] = [await withVault(), await withVault()];
  const { password, recoveryCodes } = await t.read('vaults', thief.desk.uid);
  await t.ctx.db.collection('vaults').doc(victim.desk.uid).update({ password, recoveryCodes });
  expect(await unlock(victim.phone)).toBe('wrong_secret');
  expect(await recover(victim.phone, thief.recoveryCodes[0])).toBe('wrong_secret');
});

test('a guess that could not be checked costs no try, and a good one moves to the new pepper', async () => {
  const rotating = await createTestBackend();
  const { phone } = await withVault(rotating);
  const { settings } = rotating.ctx;
  const { keys } = settings.peppers;
  const second = { 2: Buffer.alloc(32, 2).toString('base64') };
  const tryPassword = () => rotating.call(phone, 'unlockVault', { password: PASSWORD });

  settings.peppers = { current: '2', keys: second };
  await expect(tryPassword()).rejects.toThrow('Pepper version 1');
  expect((await rotating.read('vaults', phone.uid)).tally.failures).toEqual([]);

  settings.peppers = { current: '2', keys: { ...keys, ...second } };
  await tryPassword();
  expect((await rotating.read('vaults', phone.uid)).password.pepperVersion).toBe('2');
});
