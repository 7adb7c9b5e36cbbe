import { read } from '../core/db.js';
import { newId } from '../core/ids.js';
import { after, MINUTE } from '../core/time.js';
import { jobRef } from './queue.js';

// Longer than a worker may run, so a lease ends only after its worker has.
export const LEASE_SECONDS = 6 * MINUTE;

export class LeaseLost extends Error {
  name = 'LeaseLost';
}

/** A claimed job. Each method is a transaction that commits only while the lease is held. */
function leasedJob(ctx, stored) {
  const ref = jobRef(ctx, stored.id);
  const fromNow = (seconds) => after(ctx.clock.now(), seconds);
  let isReleased = false;

  const commit = (work, writeJob) =>
    ctx.db.transaction(
      async (tx) => {
        if ((await read(ref, tx))?.leaseId !== stored.leaseId) throw new LeaseLost();
        const result = await work?.(tx);
        writeJob(tx);
        return result;
      },
      { lock: work && stored.userId },
    );

  async function release(work, writeJob) {
    const result = await commit(work, writeJob);
    isReleased = true;
    return result;
  }

  const update = (fields) => (tx) => tx.update(ref, fields);

  return {
    ...stored,
    isReleased: () => isReleased,
    step: (work) => commit(work, update({ runAt: fromNow(LEASE_SECONDS) })),
    finish: (work) => release(work, (tx) => tx.delete(ref)),
    /** Waiting on purpose is no failure, so the count of tries starts again. */
    postpone: (seconds, work) =>
      release(work, update({ leaseId: null, runAt: fromNow(seconds), tries: 0 })),
    retry: (seconds) => release(null, update({ leaseId: null, runAt: fromNow(seconds) })),
    bury: () => release(null, update({ leaseId: null, runAt: null, deadAt: ctx.clock.now() })),
  };
}

/**
 * Claims a job that is due, or with `early` any that nobody holds. The lease is kept in `runAt`,
 * so a job whose worker died simply comes due again.
 */
export async function claimJob(ctx, id, { early = false } = {}) {
  const ref = jobRef(ctx, id);
  const claimed = await ctx.db.transaction(
    async (tx) => {
      const stored = await read(ref, tx);
      const now = ctx.clock.now();
      const isFree = stored?.runAt && (stored.runAt <= now || (early && !stored.leaseId));
      if (!isFree) return null;
      const lease = { leaseId: newId(), runAt: after(now, LEASE_SECONDS), tries: stored.tries + 1 };
      tx.update(ref, lease);
      return { ...stored, ...lease };
    },
    { lock: id },
  );
  return claimed && leasedJob(ctx, claimed);
}
