import { limitProblem } from '@faxwren/domain/limits.js';
import { Refusal, refusal } from '@faxwren/domain/refusal.js';
import { submitRequestSchema } from '@faxwren/domain/sendingSchemas.js';
import { deleteAll, list, read } from '../core/db.js';
import { derivedId, newId } from '../core/ids.js';
import { parseInput } from '../core/input.js';
import { after, DAY } from '../core/time.js';
import { enqueue } from '../jobs/queue.js';
import { newRendering, renderingRef } from './renderings.js';
import { discard, discardAll, isFresh } from './staging.js';
import { alreadySent, findSubmission, submissionIdOf } from './submissions.js';
import { submitFax } from './submit.js';
import { findUpload, uploadsOf } from './uploads.js';

const requestRef = (ctx, id) => ctx.db.collection('submitRequests').doc(id);

const renderingsOf = (ctx, submissionId) =>
  ctx.db.collection('renderings').where('submissionId', '==', submissionId);

function checkPlan(pages, uploads) {
  const uploadOf = (page) => uploads.find((upload) => upload.sourceId === page.sourceId);
  if (pages.some((page) => page.pageIndex >= uploadOf(page).pageCount)) {
    throw new Refusal('no_such_page', 'A page is missing from its file. Add that file again.');
  }
  const byteCount = uploads.reduce((sum, upload) => sum + upload.byteCount, 0);
  const problem = limitProblem({ pageCount: pages.length, byteCount });
  if (problem) throw refusal(problem);
}

/** Starts rendering a draft's pages, or rejoins the rendering that has the same pages. */
export async function startRendering(ctx, caller, { draftId, pages }) {
  const { uid } = caller;
  const submissionId = submissionIdOf(caller, `${uid}_${draftId}`);
  const sourceIds = [...new Set(pages.map((page) => page.sourceId))];
  const [submission, ...uploads] = await Promise.all([
    findSubmission(ctx, submissionId),
    ...sourceIds.map((sourceId) => findUpload(ctx, uid, sourceId)),
  ]);
  if (submission) throw alreadySent(submission);
  const missingSourceIds = sourceIds.filter((_, index) => !uploads[index]);
  if (missingSourceIds.length > 0) return { missingSourceIds };
  checkPlan(pages, uploads);

  const planId = derivedId(pages);
  const canRejoin = (rendering) =>
    rendering.planId === planId && rendering.status !== 'failed' && isFresh(ctx, rendering);

  return ctx.db.transaction(
    async (tx) => {
      const existing = (await list(renderingsOf(ctx, submissionId), tx)).find(canRejoin);
      if (existing) return { renderingId: existing.id };

      const renderingId = newId();
      const fields = { userId: uid, submissionId, planId, sourceIds, pageCount: pages.length };
      tx.create(renderingRef(ctx, renderingId), newRendering(ctx, fields));
      const data = {
        renderingId,
        uploadIds: uploads.map((upload) => upload.id),
        pages: pages.map(({ sourceId, ...page }) => ({
          ...page,
          source: sourceIds.indexOf(sourceId),
        })),
      };
      enqueue(ctx, tx, { type: 'renderDraft', userId: uid, data });
      return { renderingId };
    },
    { lock: uid },
  );
}

/** Sends the draft that the app has described in its submit request. */
export async function submitDraft(ctx, caller, { requestId }) {
  const submissionId = submissionIdOf(caller, requestId);
  const stored = await read(requestRef(ctx, requestId));
  if (stored?.userId !== caller.uid) {
    const submission = await findSubmission(ctx, submissionId);
    if (submission) return { faxId: submission.faxId };
    throw new Refusal('not_found', 'This draft was not received. Send it again.', { status: 404 });
  }

  const request = parseInput(submitRequestSchema, stored);
  const faxId = await submitFax(ctx, caller, {
    ...request,
    submissionId,
    contentId: request.renderingId,
    onQueued(tx, { sourceIds }) {
      const data = { submissionId, requestId, sourceIds };
      enqueue(ctx, tx, { type: 'clearDraft', userId: caller.uid, data });
    },
  });
  await requestRef(ctx, requestId).delete();
  return { faxId };
}

/** Once a draft is sent, its sources and its earlier previews have no reason to stay. */
export async function clearDraft(ctx, { userId, data }) {
  const earlier = await list(renderingsOf(ctx, data.submissionId));
  const sourceIds = new Set([data, ...earlier].flatMap((rendering) => rendering.sourceIds));
  await requestRef(ctx, data.requestId).delete();
  await Promise.all([...sourceIds].map((id) => discardAll(ctx, uploadsOf(ctx, userId, id))));
  await Promise.all(earlier.map(({ id }) => discard(ctx, renderingRef(ctx, id))));
}

/** A refused request stays behind, with its cover sheet's text. */
export function deleteOldRequests(ctx) {
  const dayAgo = after(ctx.clock.now(), -DAY);
  return deleteAll(ctx.db.collection('submitRequests').where('createdAt', '<=', dayAgo));
}
