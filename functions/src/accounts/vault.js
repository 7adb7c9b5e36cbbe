import { CLEAN_TALLY } from '@faxwren/domain/lockout.js';
import { passwordProblem } from '@faxwren/domain/passwords.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { read } from '../core/db.js';
import { newId } from '../core/ids.js';
import { userRef } from '../core/refs.js';
import { after, MINUTE } from '../core/time.js';
import { checkSecret, hashSecret } from '../secrets/hashing.js';
import { signedOut } from './authorize.js';
import { findRecoveryCode, mintRecoveryCodes } from './recoveryCodes.js';
import { gateRef, vaultRef } from './refs.js';
import { guessVault } from './vaultGuesses.js';

const MAX_UNLOCKED_SESSIONS = 100;
const CONFIRMATION_SECONDS = MINUTE;

const binding = (owner) => ({ kind: 'password', purpose: 'vault', owner });

// Firebase also issues tokens outside a sign-in. They have no id, and must never be unlocked.
function sessionOf({ sessionId }) {
  if (!sessionId) throw signedOut();
  return sessionId;
}

async function requireGoodPassword(ctx, { uid }, password) {
  const problem = passwordProblem(password, (await read(userRef(ctx, uid))).email);
  if (problem) throw new Refusal('weak_password', problem);
}

const hashPassword = (ctx, { uid }, password) => hashSecret(ctx, binding(uid), password);

function lockOtherSessions(ctx, tx, caller) {
  const gate = { vaultOn: true, unlockedSessions: [sessionOf(caller)], confirmation: null };
  tx.update(gateRef(ctx, caller.uid), gate);
}

/** A new version voids guesses that are still being checked against the old secrets. */
const replaceSecrets = (ctx, tx, { uid }, secrets) =>
  tx.update(vaultRef(ctx, uid), { ...secrets, version: newId() });

/** Runs `commit(tx)` if the password is right, and brings its hash up to date. */
const withPassword = (ctx, caller, password, commit) =>
  guessVault(ctx, caller, {
    wrongMessage: "That isn't your vault password.",
    async check(vault) {
      const result = await checkSecret(ctx, binding(caller.uid), password, vault.password);
      return result.matches && { password: result.replacement ?? vault.password };
    },
    commit,
  });

export async function describeVault(ctx, { uid }) {
  const vault = await read(vaultRef(ctx, uid));
  return { recoveryCodesLeft: vault?.recoveryCodes.length ?? 0 };
}

export async function setVaultPassword(ctx, caller, { newPassword }) {
  await requireGoodPassword(ctx, caller, newPassword);
  const password = await hashPassword(ctx, caller, newPassword);
  const { codes, hashes } = await mintRecoveryCodes(ctx, caller.uid);
  const ref = vaultRef(ctx, caller.uid);

  await ctx.db.transaction(async (tx) => {
    if (await read(ref, tx)) {
      throw new Refusal('vault_exists', 'You already have a vault password.', { status: 409 });
    }
    const secrets = { password, recoveryCodes: hashes, version: newId() };
    tx.create(ref, { userId: caller.uid, ...secrets, tally: CLEAN_TALLY });
    lockOtherSessions(ctx, tx, caller);
    audit(ctx, caller, 'vault.set', {}, tx);
  });
  return { recoveryCodes: codes };
}

export const unlockVault = (ctx, caller, { password }) =>
  withPassword(ctx, caller, password, (tx, gate) => {
    const unlocked = new Set(gate.unlockedSessions).add(sessionOf(caller));
    const unlockedSessions = [...unlocked].slice(-MAX_UNLOCKED_SESSIONS);
    tx.update(gateRef(ctx, caller.uid), { unlockedSessions });
    audit(ctx, caller, 'vault.unlocked', {}, tx);
  });

export const confirmVault = (ctx, caller, { password }) =>
  withPassword(ctx, caller, password, (tx) => {
    const until = after(ctx.clock.now(), CONFIRMATION_SECONDS);
    tx.update(gateRef(ctx, caller.uid), { confirmation: { sessionId: sessionOf(caller), until } });
    audit(ctx, caller, 'vault.confirmed', {}, tx);
  });

export async function changeVaultPassword(ctx, caller, { password, newPassword }) {
  await requireGoodPassword(ctx, caller, newPassword);
  const replacement = await hashPassword(ctx, caller, newPassword);
  await withPassword(ctx, caller, password, (tx) => {
    replaceSecrets(ctx, tx, caller, { password: replacement });
    lockOtherSessions(ctx, tx, caller);
    audit(ctx, caller, 'vault.changed', {}, tx);
  });
}

export const removeVaultPassword = (ctx, caller, { password }) =>
  withPassword(ctx, caller, password, (tx) => {
    tx.delete(vaultRef(ctx, caller.uid));
    tx.update(gateRef(ctx, caller.uid), {
      vaultOn: false,
      unlockedSessions: [],
      confirmation: null,
    });
    audit(ctx, caller, 'vault.removed', {}, tx);
  });

export async function renewRecoveryCodes(ctx, caller, { password }) {
  const { codes, hashes } = await mintRecoveryCodes(ctx, caller.uid);
  await withPassword(ctx, caller, password, (tx) => {
    replaceSecrets(ctx, tx, caller, { recoveryCodes: hashes });
    audit(ctx, caller, 'vault.codes_renewed', {}, tx);
  });
  return { recoveryCodes: codes };
}

/** Spends a recovery code on a new vault password. */
export async function recoverVault(ctx, caller, { code, newPassword }) {
  await requireGoodPassword(ctx, caller, newPassword);
  await guessVault(ctx, caller, {
    wrongMessage: 'That recovery code is wrong or already used.',
    async check({ recoveryCodes }) {
      const spent = await findRecoveryCode(ctx, caller.uid, code, recoveryCodes);
      if (!spent) return null;
      return {
        password: await hashPassword(ctx, caller, newPassword),
        recoveryCodes: recoveryCodes.filter((other) => other !== spent),
        version: newId(),
      };
    },
    commit(tx) {
      lockOtherSessions(ctx, tx, caller);
      audit(ctx, caller, 'vault.recovered', {}, tx);
    },
  });
  return describeVault(ctx, caller);
}
