import { newId } from '../core/ids.js';
import { after } from '../core/time.js';

export const jobRef = (ctx, id) => ctx.db.collection('jobs').doc(id);

/**
 * Queues a job in the transaction or batch that needs it. Using an id again replaces that job,
 * and whoever is running the old one loses their lease.
 */
export function enqueue(ctx, tx, job) {
  const { type, id = newId(), userId = null, faxId = null, data = {}, delaySeconds = 0 } = job;
  const now = ctx.clock.now();
  tx.set(jobRef(ctx, id), {
    type,
    lane: job.lane ?? type,
    userId,
    faxId,
    data,
    runAt: after(now, delaySeconds),
    leaseId: null,
    tries: 0,
    createdAt: now,
  });
  return id;
}
