import { Refusal } from '@faxwren/domain/refusal.js';
import { list, read } from '../core/db.js';
import { jobRef } from './queue.js';

/** Jobs that ran out of tries. They wait for the operator. */
export async function listDeadJobs(ctx) {
  const jobs = await list(ctx.db.collection('jobs').where('runAt', '==', null));
  return jobs.map(({ id, type, userId, faxId, deadAt }) => ({ id, type, userId, faxId, deadAt }));
}

/** Makes a dead job due again, for the next sweep. */
export function rerunDeadJob(ctx, id) {
  return ctx.db.transaction(async (tx) => {
    const job = await read(jobRef(ctx, id), tx);
    if (job?.runAt !== null)
      throw new Refusal('not_found', 'No dead job has that id.', { status: 404 });
    tx.update(jobRef(ctx, id), { runAt: ctx.clock.now(), tries: 0, deadAt: null });
  });
}
