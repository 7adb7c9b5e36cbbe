import { createHash } from 'node:crypto';
import { requireFaxNumber } from '@faxwren/domain/faxNumber.js';
import { MAX_FAX_BYTES } from '@faxwren/domain/limits.js';
import { Refusal, refusal } from '@faxwren/domain/refusal.js';
import { purgeDate } from '@faxwren/domain/retention.js';
import { audit } from '../audit/record.js';
import { read } from '../core/db.js';
import { derivedId, newId } from '../core/ids.js';
import { faxRef, userRef } from '../core/refs.js';
import { newRendering, readyRendering, renderAndStore, renderingRef } from './renderings.js';
import { discard } from './staging.js';
import { findSubmission, recordSubmission, repeatedFaxId, submissionIdOf } from './submissions.js';
import { affordableQuote, queueTransmission } from './transmissions.js';

const recipientRef = (ctx, uid, e164) =>
  ctx.db.collection('recipients').doc(`${uid}_${e164.slice(-10)}`);

/**
 * The one way a fax is queued, for the app, the API and email. One transaction turns a ready
 * rendering into a fax and holds its price. A repeated submission gives the first fax's id.
 */
export function submitFax(ctx, caller, order) {
  const { submissionId, renderingId, maxCents, coverSheet = null, onQueued } = order;
  const { uid } = caller;
  const e164 = requireFaxNumber(order.to);
  const fingerprint = derivedId(order.contentId, e164);

  return ctx.db.transaction(
    async (tx) => {
      const submission = await findSubmission(ctx, submissionId, tx);
      if (submission) return repeatedFaxId(submission, fingerprint);
      const [rendering, user, recipient] = await Promise.all([
        readyRendering(ctx, caller, renderingId, tx),
        read(userRef(ctx, uid), tx),
        read(recipientRef(ctx, uid, e164), tx),
      ]);
      if (rendering.submissionId !== submissionId) {
        throw new Refusal('invalid_request', 'These pages belong to another draft.');
      }

      const now = ctx.clock.now();
      const faxId = rendering.id;
      const name = recipient?.name ?? null;
      const fax = {
        userId: uid,
        direction: 'out',
        remoteNumber: e164,
        remoteName: name ?? (coverSheet?.toName.trim() || null),
        pageCount: rendering.pageCount,
        storageKey: faxId,
        coverSheet,
        source: caller.actor,
        createdAt: now,
        purgeAt: purgeDate(now, user.retentionDays),
        readAt: null,
        transmissions: [],
      };
      const queued = queueTransmission(ctx, tx, { ...fax, id: faxId }, { user, maxCents });
      tx.create(faxRef(ctx, faxId), { ...fax, ...queued });
      tx.delete(renderingRef(ctx, faxId));
      if (caller.actor === 'app') {
        tx.set(recipientRef(ctx, uid, e164), { userId: uid, e164, name, lastUsedAt: now });
      }
      recordSubmission(ctx, tx, submissionId, { userId: uid, faxId, fingerprint });
      audit(ctx, caller, 'fax.sent', { faxId }, tx);
      onQueued?.(tx, rendering);
      return faxId;
    },
    { lock: uid },
  );
}

export const contentIdOf = (sources) =>
  derivedId(sources.map((bytes) => createHash('sha256').update(bytes).digest('hex')));

/** Renders whole files and queues them as one fax. Whatever can be refused cheaply is, first. */
export async function sendFiles(ctx, caller, { key = newId(), to, sources, onQueued }) {
  const e164 = requireFaxNumber(to);
  if (sources.reduce((sum, bytes) => sum + bytes.length, 0) > MAX_FAX_BYTES) {
    throw refusal('too_large');
  }
  const submissionId = submissionIdOf(caller, key);
  const contentId = contentIdOf(sources);
  // The balance is read first: a twin request that spends it has also recorded its submission.
  const user = await read(userRef(ctx, caller.uid));
  const submission = await findSubmission(ctx, submissionId);
  if (submission) return repeatedFaxId(submission, derivedId(contentId, e164));
  affordableQuote(user, 1);

  const ref = renderingRef(ctx, newId());
  await ref.create(newRendering(ctx, { userId: caller.uid, submissionId }));
  // What can't be discarded now goes when it expires.
  const discardUnused = () => discard(ctx, ref).catch(() => {});
  try {
    await ref.update(await renderAndStore(ctx, { id: ref.id, userId: caller.uid }, { sources }));
    const order = { submissionId, renderingId: ref.id, contentId, to, onQueued };
    const faxId = await submitFax(ctx, caller, order);
    if (faxId !== ref.id) await discardUnused();
    return faxId;
  } catch (error) {
    // After any other error the fax may exist, and the file would be its own.
    if (error instanceof Refusal) await discardUnused();
    throw error;
  }
}
