import { judgeCall, REDIAL_SECONDS } from '@faxwren/domain/faxState.js';
import { faxRef } from '../core/refs.js';
import { after, DAY } from '../core/time.js';
import { enqueue } from '../jobs/queue.js';
import { attemptRef } from './attempts.js';
import { freeLine, wakeNextInLine } from './lines.js';
import { endTransmission } from './transmissions.js';
import { backoffOf, secondsQueued } from './waiting.js';

const OUTAGE_PATIENCE = DAY;

export const endFax = (ctx, job, fax, resultCode, alsoWrite) =>
  job.finish(async (tx) => {
    await endTransmission(ctx, tx, fax, resultCode);
    alsoWrite?.(tx);
  });

const dialAgainIn = (ctx, job, fax, seconds, alsoWrite) =>
  job.postpone(seconds, (tx) => {
    tx.update(faxRef(ctx, fax.id), {
      status: fax.dials > 0 ? 'sending' : 'queued',
      dials: fax.dials,
      attemptId: null,
      nextDialAt: after(ctx.clock.now(), seconds),
    });
    alsoWrite?.(tx);
  });

/** While the carrier or the store is down, a fax waits longer each time, and fails after a day. */
export function waitOutOutage(ctx, job, fax, resultCode, alsoWrite) {
  ctx.log.warn('sending.outage', { faxId: fax.id, code: resultCode });
  return secondsQueued(ctx, fax) >= OUTAGE_PATIENCE
    ? endFax(ctx, job, fax, resultCode, alsoWrite)
    : dialAgainIn(ctx, job, fax, backoffOf(ctx, fax), alsoWrite);
}

/** Applies the result of the fax's call in one transaction, and frees its line. */
export async function applyCallResult(ctx, job, fax, result) {
  const { attemptId, pageCount } = fax;
  const dialled = { ...fax, dials: fax.dials + 1 };
  const pagesSent = Math.min(result.pagesSent ?? 0, pageCount);
  const { resultCode, step } = judgeCall({ code: result.code, pagesSent }, dialled);

  function closeCall(tx) {
    const endedAt = result.endedAt ?? ctx.clock.now();
    if (step === 'wait') tx.delete(attemptRef(ctx, attemptId));
    else tx.update(attemptRef(ctx, attemptId), { resultCode, pagesSent, endedAt });
    freeLine(ctx, tx, fax);
    // Not tied to the fax, so that deleting the fax can't leave the carrier's copy behind.
    const data = { attemptId, hangUp: resultCode === 'unknown' };
    enqueue(ctx, tx, { type: 'forgetCall', data });
  }

  if (step === 'wait') return waitOutOutage(ctx, job, fax, resultCode, closeCall);
  if (step === 'redial') await dialAgainIn(ctx, job, dialled, REDIAL_SECONDS, closeCall);
  else await endFax(ctx, job, dialled, resultCode, closeCall);
  await wakeNextInLine(ctx, fax);
}

export async function forgetCall(ctx, { data: { attemptId, hangUp } }) {
  if (hangUp) await ctx.carrier.cancel({ attemptId });
  await ctx.carrier.forget({ attemptId });
}
