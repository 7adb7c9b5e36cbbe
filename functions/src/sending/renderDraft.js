import { Refusal } from '@faxwren/domain/refusal.js';
import { read } from '../core/db.js';
import { readFile } from '../encryption/files.js';
import { queueErasure } from '../faxes/erase.js';
import { renderAndStore, renderingRef } from './renderings.js';

const PROGRESS_INTERVAL_MS = 500;

const COULD_NOT_RENDER = {
  code: 'rendering_failed',
  message: "The pages couldn't be prepared. Your draft is kept; try again.",
};

/** Progress is a courtesy: it is written in order, not too often, and may fail. */
function progressWriter(ref) {
  let writing = Promise.resolve();
  let writtenAt = performance.now();
  return {
    report(pagesDone) {
      if (performance.now() - writtenAt < PROGRESS_INTERVAL_MS) return;
      writtenAt = performance.now();
      writing = writing.then(() => ref.update({ pagesDone })).catch(() => {});
    },
    done: () => writing,
  };
}

/**
 * Records the outcome, unless the draft was sent meanwhile and this rendering discarded. The job
 * ends with it: a ready rendering may become a fax, whose file a later run would take for litter.
 */
function conclude(ctx, job, fields) {
  const ref = renderingRef(ctx, job.data.renderingId);
  return job.finish(async (tx) => {
    if (await read(ref, tx)) tx.update(ref, fields);
    else queueErasure(ctx, tx, [ref.id]);
  });
}

const fail = (ctx, job, { code, message }) =>
  conclude(ctx, job, { status: 'failed', problem: { code, message } });

export const renderDraft = {
  // Someone is waiting, and can start it again, so a failure is shown instead of retried.
  retryAfter: [],
  giveUp: (ctx, job) => fail(ctx, job, COULD_NOT_RENDER),
  async run(ctx, job) {
    const { renderingId, uploadIds, pages } = job.data;
    const progress = progressWriter(renderingRef(ctx, renderingId));
    try {
      const sources = await Promise.all(uploadIds.map((id) => readFile(ctx, id)));
      const ready = await renderAndStore(
        ctx,
        { id: renderingId, userId: job.userId },
        { sources, pages, onProgress: progress.report },
      );
      await progress.done();
      await conclude(ctx, job, ready);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await fail(ctx, job, error);
    }
  },
};
