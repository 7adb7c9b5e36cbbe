import { isInFlight } from '@faxwren/domain/faxState.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit, systemCaller } from '../audit/record.js';
import { deleteAll } from '../core/db.js';
import { faxRef } from '../core/refs.js';
import { HOUR } from '../core/time.js';
import { eraseFile } from '../encryption/files.js';
import { enqueue } from '../jobs/queue.js';
import { ownFax } from './access.js';

// The most values that one Firestore `in` filter takes.
const FAXES_PER_JOB = 30;

export const queueErasure = (ctx, tx, faxIds) =>
  enqueue(ctx, tx, { type: 'eraseFaxes', data: { faxIds } });

/** Removes the rows at once. The jobs that it queues remove the rest, however long that takes. */
export function removeFaxes(ctx, tx, faxes, action, caller) {
  for (const fax of faxes) {
    tx.delete(faxRef(ctx, fax.id));
    audit(ctx, caller ?? systemCaller(fax.userId), action, { faxId: fax.id }, tx);
  }
  for (let start = 0; start < faxes.length; start += FAXES_PER_JOB) {
    const faxIds = faxes.slice(start, start + FAXES_PER_JOB).map((fax) => fax.id);
    queueErasure(ctx, tx, faxIds);
  }
}

export async function deleteFax(ctx, caller, faxId) {
  await ctx.db.transaction(
    async (tx) => {
      const fax = await ownFax(ctx, caller, faxId, tx);
      if (isInFlight(fax)) {
        throw new Refusal('in_flight', 'This fax is still being sent. Delete it when it ends.', {
          status: 409,
        });
      }
      removeFaxes(ctx, tx, [fax], 'fax.deleted', caller);
    },
    { lock: caller.uid },
  );
}

export async function eraseFaxes(ctx, job) {
  const { faxIds } = job.data;
  const eraseFrom = (name) => deleteAll(ctx.db.collection(name).where('faxId', 'in', faxIds));
  // Jobs go first, so that none is left to write something new about these faxes.
  await eraseFrom('jobs');
  await Promise.all(ctx.areas.flatMap((area) => area.faxData ?? []).map(eraseFrom));
  try {
    await Promise.all(faxIds.map((id) => eraseFile(ctx, id)));
  } catch (error) {
    if (error.code !== 'store_unavailable') throw error;
    await job.postpone(HOUR);
  }
}
