import { audit } from '../audit/record.js';
import { read } from '../core/db.js';
import { newId } from '../core/ids.js';
import { ownedBy, userRef } from '../core/refs.js';
import { credentialsOf } from './credentials.js';
import { planReclaim } from './reclaim.js';
import { gateRef } from './refs.js';

/**
 * Brings the gate up to date with Firebase Auth, audits what changed there, and gives the epoch.
 * A revoked sign-in's ID token is good for another hour; moving the epoch ends it now.
 */
export async function syncCredentials(ctx, caller, { endedBy } = {}) {
  const ref = gateRef(ctx, caller.uid);
  return ctx.db.transaction(
    async (tx) => {
      const { epoch, credentials: known } = await read(ref, tx);
      // Null during a sign-up, whose hooks run before Firebase saves the user.
      const credentials = await credentialsOf(ctx, { uid: caller.uid });
      const changed = (field) => known && credentials && known[field] !== credentials[field];
      const ending = endedBy ?? (changed('stamp') && 'password.changed');
      const isNewlyVerified = changed('emailVerified') && credentials.emailVerified;
      // A reset by email changes the password and verifies the address in one step.
      const reclaim = changed('stamp') && isNewlyVerified && (await planReclaim(ctx, tx, caller));

      if (ending) {
        const devices = await tx.get(ownedBy(ctx, 'pushTokens', caller.uid));
        devices.forEach((device) => tx.delete(device.ref));
        tx.update(ref, { epoch: epoch + 1, unlockedSessions: [], confirmation: null });
        audit(ctx, caller, ending, {}, tx);
      }
      if (isNewlyVerified) audit(ctx, caller, 'account.email_verified', {}, tx);
      if (reclaim) reclaim();
      tx.update(ref, { credentials });
      return ending ? epoch + 1 : epoch;
    },
    { lock: caller.uid },
  );
}

/** Gives the claims that set one sign-in apart. Firebase keeps them in its tokens until it ends. */
export async function openSession(ctx, caller, provider) {
  const sessionEpoch = await syncCredentials(ctx, caller);
  await audit(ctx, caller, 'sign_in.succeeded', { subjectId: provider });
  return { sessionId: newId(), sessionEpoch, signedInAt: ctx.clock.now().getTime() };
}

export async function signOutEverywhere(ctx, caller) {
  await ctx.auth.revokeRefreshTokens(caller.uid);
  await syncCredentials(ctx, caller, { endedBy: 'sessions.ended' });
}

export async function setAppLock(ctx, caller, appLock) {
  const batch = ctx.db.batch().update(userRef(ctx, caller.uid), { appLock });
  const action = appLock.enabled ? 'app_lock.set' : 'app_lock.removed';
  audit(ctx, caller, action, {}, batch);
  await batch.commit();
}
