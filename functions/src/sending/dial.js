import { read } from '../core/db.js';
import { faxRef } from '../core/refs.js';
import { wakeJob } from '../jobs/runner.js';
import { attemptRef } from './attempts.js';
import { applyCallResult, endFax } from './callResults.js';
import { followCall } from './followCall.js';
import { placeCall } from './placeCall.js';
import { dialJobId } from './transmissions.js';

/** Carries one transmission from queued to its end. Each run takes the step that is due. */
export const dial = {
  async run(ctx, job) {
    const fax = await read(faxRef(ctx, job.faxId));
    await (fax.attemptId ? followCall : placeCall)(ctx, job, fax);
  },
  async giveUp(ctx, job) {
    const fax = await read(faxRef(ctx, job.faxId));
    if (fax.attemptId) await applyCallResult(ctx, job, fax, { code: 'unknown' });
    else await endFax(ctx, job, fax, 'bad_document');
  },
};

export async function pollNoticedCall(ctx, { attemptId }) {
  const attempt = attemptId && (await read(attemptRef(ctx, attemptId)));
  if (attempt && !attempt.endedAt) await wakeJob(ctx, dialJobId(attempt.faxId));
}
