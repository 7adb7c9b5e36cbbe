import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, describe, expect, test } from 'vitest';
import { requireFreshSignIn } from '../../functions/src/accounts/authorize.js';
import { beforeCreate, beforeSignIn } from '../../functions/src/handlers/signIn.js';
import { createTestBackend } from './harness.js';
import { auditedActions, hookEvent, newSignIn, outcome } from './signInHooks.js';
import { signInProof } from './signInProof.js';

let t;
beforeAll(async () => {
  t = await createTestBackend();
});

const begin = (email, ticketId = randomUUID()) => t.call(null, 'beginSignIn', { email, ticketId });
const signInDirectly = (account, ...how) => beforeSignIn(t.ctx, hookEvent(account, ...how));
const useAccount = (session) => outcome(t.call(session, 'listApiKeys'));
const pass = (minutes) => t.standIns.clock.advance(minutes * 60);

/** Gives, for each wrong password, the minutes of lock that the app is told of. */
async function guessWrong(email, times) {
  const minutes = [];
  while (minutes.length < times) {
    const ticketId = randomUUID();
    await begin(email, ticketId);
    const { retryAfterSeconds } = await t.call(null, 'failSignIn', { email, ticketId });
    minutes.push(Math.ceil(retryAfterSeconds / 60));
  }
  return minutes;
}

async function resetPassword({ uid }) {
  // Firebase stamps a change in whole seconds.
  await sleep(1000 - (Date.now() % 1000));
  await t.ctx.auth.updateUser(uid, { password: 'a brand new password', emailVerified: true });
}

describe('the lockout', () => {
  test('starts at the fifth failure, holds at 14 minutes and is over at 16', async () => {
    const account = await t.account();
    expect(await guessWrong(account.email, 5)).toEqual([0, 0, 0, 0, 15]);
    await expect(signInDirectly(account)).rejects.toThrow('ticket_required');

    pass(14);
    await expect(begin(` ${account.email.toUpperCase()}`)).rejects.toThrow(
      'Try again in 1 minute.',
    );
    await expect(signInDirectly(account)).rejects.toThrow('ticket_required');

    pass(2);
    expect(await useAccount(await newSignIn(t, account))).toBe('ok');
    expect(await auditedActions(t, account)).toEqual(
      expect.arrayContaining(['sign_in.failed', 'sign_in.locked', 'sign_in.succeeded']),
    );
  });

  test('answers an unknown email in the same way, and does not store it', async () => {
    expect(await guessWrong('nobody@clinic.test', 5)).toEqual([0, 0, 0, 0, 15]);
    await expect(begin('nobody@clinic.test')).rejects.toThrow('Try again in 15 minutes.');
    expect(JSON.stringify(await t.dump())).not.toContain('nobody@');
  });

  test('counts tries that come at once, from a client that reports none', async () => {
    const tries = Array.from({ length: 12 }, () => outcome(begin('rush@clinic.test')));
    expect((await Promise.all(tries)).filter((code) => code === 'ok')).toHaveLength(5);
  });

  test('starts afresh after a right password', async () => {
    const account = await t.account();
    await guessWrong(account.email, 4);
    await newSignIn(t, account);
    expect(await guessWrong(account.email, 4)).toEqual([0, 0, 0, 0]);
  });

  test('is ended by a password reset', async () => {
    const account = await t.account();
    await guessWrong(account.email, 5);
    await resetPassword(account);
    expect(await useAccount(await newSignIn(t, account))).toBe('ok');
  });
});

describe('a ticket', () => {
  test('admits once, and only within a minute', async () => {
    const account = await t.account();
    await newSignIn(t, account);
    await expect(signInDirectly(account)).rejects.toThrow('ticket_required');

    await begin(account.email);
    pass(1);
    await expect(signInDirectly(account)).rejects.toThrow('ticket_required');
  });

  test('is reused while unspent, even as the fifth try', async () => {
    const account = await t.account();
    await guessWrong(account.email, 4);
    for (let retry = 0; retry < 3; retry += 1) await begin(account.email, 'same-ticket');
    expect((await signInDirectly(account)).sessionClaims.sessionEpoch).toBe(0);
  });
});

describe('a first sign-in', () => {
  test('by signing up needs no ticket of its own, and makes a free account', async () => {
    const account = { uid: 'newcomer', email: 'newcomer@clinic.test' };
    await beforeCreate(t.ctx, hookEvent(account));
    await signInDirectly(account);
    expect(await t.read('users', 'newcomer')).toMatchObject({ plan: 'free', passwordHash: null });
  });

  test('with Apple records who Apple says it is, on a new account or an old one', async () => {
    for (const account of [
      { uid: 'appleUser', email: 'relay@privaterelay.test' },
      await t.account(),
    ]) {
      await signInDirectly(account, 'apple.com', [{ providerId: 'apple.com', uid: '0012.abc' }]);
      expect((await t.read('users', account.uid)).appleSub).toBe('0012.abc');
    }
  });

  test('by any other method is refused, by the hook and by the functions', async () => {
    const account = await t.account();
    await expect(signInDirectly(account, 'emailLink')).rejects.toThrow('unsupported_sign_in');
    const token = { firebase: { sign_in_provider: 'anonymous' } };
    expect(await useAccount({ ...account, token })).toBe('signed_out');
  });
});

describe('every sign-in ends at once', () => {
  test('on signing out everywhere, which also stops pushes', async () => {
    const account = await t.account();
    const [phone, desk] = [await newSignIn(t, account), await newSignIn(t, account)];
    await t.ctx.db.collection('pushTokens').add({ userId: account.uid, token: 'lost-phone' });

    await t.call(desk, 'signOutEverywhere');
    expect([await useAccount(phone), await useAccount(desk)]).toEqual(['signed_out', 'signed_out']);
    expect(await t.list('pushTokens', { userId: account.uid })).toEqual([]);

    expect(await useAccount(await newSignIn(t, account))).toBe('ok');
    expect(await auditedActions(t, account)).toContain('sessions.ended');
    expect(await auditedActions(t, account)).not.toContain('password.changed');
  });

  test('when a changed password is first used', async () => {
    const account = await t.account();
    const thief = await newSignIn(t, account);
    await resetPassword(account);

    expect(await useAccount(await newSignIn(t, account))).toBe('ok');
    expect(await useAccount(thief)).toBe('signed_out');
    expect(await auditedActions(t, account)).toContain('password.changed');
  });
});

test.each([
  ['an unverified account loses', false, 0],
  ['a verified account keeps', true, 1],
])('after a reset by email, %s its keys and webhook', async (_what, emailVerified, left) => {
  const account = await t.account({ withApiKey: true });
  const userId = account.uid;
  await t.ctx.auth.updateUser(userId, { emailVerified });
  await t.call(await newSignIn(t, account), 'saveWebhook', { url: 'http://127.0.0.1:9/' });

  await resetPassword(account);
  await newSignIn(t, account);

  expect(await t.list('apiKeys', { userId, revokedAt: null })).toHaveLength(left);
  expect(await t.list('webhooks', { userId })).toHaveLength(left);
});

test("a proof of signing in again must be the caller's own, and recent", async () => {
  const [account, other] = [await t.account(), await t.account()];
  const prove = (proof) => outcome(requireFreshSignIn(t.ctx, account, proof));
  const proof = signInProof(t, account);

  expect(await prove(proof)).toBe('ok');
  expect(await prove(signInProof(t, other))).toBe('sign_in_again');
  expect(await prove('not a token')).toBe('sign_in_again');
  pass(5);
  expect(await prove(proof)).toBe('sign_in_again');
});
