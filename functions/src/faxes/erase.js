import { isInFlight } from '@faxwren/domain/faxState.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { deleteAll } from '../core/db.js';
import { faxRef } from '../core/refs.js';
import { HOUR } from '../core/time.js';
import { eraseFile } from '../encryption/files.js';
import { enqueue } from '../jobs/queue.js';
import { ownFax } from './access.js';

/** Removes the row at once. The job that it queues removes the rest, however long that takes. */
export function removeFax(ctx, tx, caller, fax, action) {
  tx.delete(faxRef(ctx, fax.id));
  audit(ctx, caller, action, { faxId: fax.id }, tx);
  enqueue(ctx, tx, { type: 'eraseFax', data: { faxId: fax.id } });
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
      removeFax(ctx, tx, caller, fax, 'fax.deleted');
    },
    { lock: caller.uid },
  );
}

export async function eraseFax(ctx, job) {
  const { faxId } = job.data;
  const eraseFrom = (name) => deleteAll(ctx.db.collection(name).where('faxId', '==', faxId));
  // Jobs go first, so that none is left to write something new about this fax.
  await eraseFrom('jobs');
  await Promise.all(ctx.areas.flatMap((area) => area.faxData ?? []).map(eraseFrom));
  try {
    await eraseFile(ctx, faxId);
  } catch (error) {
    if (error.code !== 'store_unavailable') throw error;
    await job.postpone(HOUR);
  }
}
