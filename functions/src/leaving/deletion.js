import { isInFlight } from '@faxwren/domain/faxState.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { requireFreshSignIn } from '../accounts/authorize.js';
import { audit } from '../audit/record.js';
import { batchesOf, deleteAll, list } from '../core/db.js';
import { ownedBy, userRef } from '../core/refs.js';
import { HOUR, MINUTE } from '../core/time.js';
import { eraseFilesOf } from '../encryption/files.js';
import { removeFaxes } from '../faxes/erase.js';
import { enqueue } from '../jobs/queue.js';

// Without these, no sign-in, key or email can act for the account while the rest is erased.
const WAYS_IN = ['sessionGates', 'apiKeys', 'emailAddresses'];

export async function deleteAccount(ctx, caller, { proof }) {
  await requireFreshSignIn(ctx, caller, proof);
  const { uid } = caller;
  await ctx.db.transaction(
    async (tx) => {
      const inFlight = ownedBy(ctx, 'faxes', uid).where('status', 'in', ['queued', 'sending']);
      if ((await list(inFlight.limit(1), tx)).length > 0) {
        throw new Refusal(
          'in_flight',
          'A fax is still being sent. Wait for it, or cancel it first.',
          { status: 409 },
        );
      }
      const waysIn = await Promise.all(WAYS_IN.map((name) => tx.get(ownedBy(ctx, name, uid))));
      waysIn.forEach((found) => found.forEach((doc) => tx.delete(doc.ref)));
      audit(ctx, caller, 'account.deleted', {}, tx);
      // Not the user's own job, because it deletes those.
      enqueue(ctx, tx, { type: 'eraseAccount', id: `erase-account-${uid}`, data: { uid } });
    },
    { lock: uid },
  );
  await deleteSignIn(ctx, uid);
}

const deleteSignIn = (ctx, uid) =>
  ctx.auth.deleteUser(uid).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });

/** False if a fax got in at the last moment and must end first, so that its hold does too. */
async function removeEveryFax(ctx, uid) {
  let removedAll = true;
  for await (const docs of batchesOf(ownedBy(ctx, 'faxes', uid), 100)) {
    const finished = docs.map((doc) => doc.data()).filter((fax) => !isInFlight(fax));
    removedAll &&= finished.length === docs.length;
    const batch = ctx.db.batch();
    removeFaxes(ctx, batch, finished, 'fax.deleted');
    await batch.commit();
  }
  return removedAll;
}

/** False if a fax that had already arrived was filed meanwhile. Without a profile, none can be. */
async function removeProfile(ctx, tx, uid) {
  if ((await list(ownedBy(ctx, 'faxes', uid).limit(1), tx)).length > 0) return false;
  tx.delete(userRef(ctx, uid));
  return true;
}

/** Every step can be repeated, so a crash or an outage only delays the end. */
export async function eraseAccount(ctx, job) {
  const { uid } = job.data;
  await deleteSignIn(ctx, uid);
  for (const area of ctx.areas) await area.eraseAccount?.(ctx, uid);
  if (!(await removeEveryFax(ctx, uid))) return job.postpone(MINUTE);

  await deleteAll(ownedBy(ctx, 'jobs', uid));
  const collections = ctx.areas.flatMap((area) => area.accountData ?? []);
  await Promise.all(collections.map((name) => deleteAll(ownedBy(ctx, name, uid))));
  try {
    await eraseFilesOf(ctx, uid);
  } catch (error) {
    if (error.code !== 'store_unavailable') throw error;
    return job.postpone(HOUR);
  }
  if (!(await job.step((tx) => removeProfile(ctx, tx, uid)))) await job.postpone(MINUTE);
}
