import { z } from 'zod';
import { RESULT_CODES } from '@faxwren/domain/faxState.js';
import { read } from '../core/db.js';
import { faxRef } from '../core/refs.js';
import { DAY, MINUTE, secondsBetween } from '../core/time.js';
import { LEASE_SECONDS } from '../jobs/lease.js';
import { attemptRef } from './attempts.js';
import { applyCallResult } from './callResults.js';

export const POLL_SECONDS = 5;

// A dense page on a poor line takes minutes, where a page of text takes half of one.
const longestCall = (pageCount) => (15 + 3 * pageCount) * MINUTE;

const statusSchema = z.discriminatedUnion('state', [
  z.object({ state: z.enum(['absent', 'queued', 'sending']) }),
  z.object({
    state: z.literal('done'),
    code: z.enum(RESULT_CODES).catch('unknown'),
    pagesSent: z.int().min(0),
    endedAt: z.date().nullish(),
  }),
]);

async function carrierStatus(ctx, attemptId) {
  try {
    return statusSchema.parse(await ctx.carrier.status({ attemptId }));
  } catch (error) {
    ctx.log.warn('sending.status_failed', { attemptId, error });
    return { state: 'unreachable' };
  }
}

/** The carrier has the call. Its time limit runs from here. */
export function markAccepted(ctx, tx, fax) {
  tx.update(attemptRef(ctx, fax.attemptId), { acceptedAt: ctx.clock.now() });
  tx.update(faxRef(ctx, fax.id), { status: 'sending' });
}

/** Asks the carrier how the fax's call is going, and ends the call when there is a verdict. */
export async function followCall(ctx, job, fax) {
  const [attempt, status] = await Promise.all([
    read(attemptRef(ctx, fax.attemptId)),
    carrierStatus(ctx, fax.attemptId),
  ]);
  const { state } = status;
  const since = (date) => secondsBetween(date, ctx.clock.now());
  const conclude = (result) => applyCallResult(ctx, job, fax, result);
  if (state === 'done') return conclude(status);

  // Once a lease has passed, no request of ours can still be on its way to the carrier.
  if (state === 'absent' && !attempt.acceptedAt && since(attempt.startedAt) >= LEASE_SECONDS) {
    return conclude({ code: 'carrier_unavailable' });
  }
  const isWaitingForModem = state === 'queued' && since(attempt.startedAt) < DAY;
  if (isWaitingForModem || (state === 'sending' && !attempt.acceptedAt)) {
    return job.postpone(POLL_SECONDS, (tx) => markAccepted(ctx, tx, fax));
  }
  if (since(attempt.acceptedAt ?? attempt.startedAt) >= longestCall(fax.pageCount)) {
    return conclude({ code: 'unknown' });
  }
  return job.postpone(POLL_SECONDS);
}
