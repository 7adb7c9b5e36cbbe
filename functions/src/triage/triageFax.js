import { triageResultSchema } from '@faxwren/domain/triage.js';
import { read } from '../core/db.js';
import { faxRef } from '../core/refs.js';
import { MINUTE } from '../core/time.js';
import { readFile } from '../encryption/files.js';
import { failTriage, finishTriage } from './results.js';

/** Writes the outcome unless the fax was deleted meanwhile, then tells the areas that wait on it. */
async function settle(ctx, job, write) {
  const { faxId, userId } = job;
  await job.finish(async (tx) => {
    const fax = await read(faxRef(ctx, faxId), tx);
    if (fax) write(tx, fax);
  });
  await Promise.all(ctx.areas.map((area) => area.onTriaged?.(ctx, { faxId, userId })));
}

async function run(ctx, job) {
  const { faxId, userId } = job;
  const fax = await read(faxRef(ctx, faxId));
  if (!fax) return;
  const document = await readFile(ctx, fax.storageKey);
  const answer = await ctx.summarizer.summarize({ document, faxId, userId });
  const result = triageResultSchema.parse(answer);
  await settle(ctx, job, (tx, current) => finishTriage(ctx, tx, current, result));
}

/** A job that died here would leave "Summarizing…" for good, so a failed write starts it over. */
async function giveUp(ctx, job) {
  try {
    await settle(ctx, job, (tx, fax) => failTriage(ctx, tx, fax));
  } finally {
    if (!job.isReleased()) await job.postpone(MINUTE);
  }
}

// Someone is watching "Summarizing…", so it gives up soon and leaves Try again to them.
export const triageFax = { run, retryAfter: [2], giveUp };
