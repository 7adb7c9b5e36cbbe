import { read } from '../core/db.js';
import { newId } from '../core/ids.js';
import { faxRef, userRef } from '../core/refs.js';
import { MINUTE, secondsBetween } from '../core/time.js';
import { readFile } from '../encryption/files.js';
import { stampHeader } from '../rendering/index.js';
import { attemptRef } from './attempts.js';
import { applyCallResult, endFax, waitOutOutage } from './callResults.js';
import { markAccepted, POLL_SECONDS } from './followCall.js';
import { isLineTaken, takeLine, waitInLine } from './lines.js';

const LATEST_START = 2 * MINUTE;

/** The stored pages under this moment's header line, which 47 CFR 68.318(d) asks for. */
async function stampedDocument(ctx, fax) {
  const [document, user] = await Promise.all([
    readFile(ctx, fax.storageKey),
    read(userRef(ctx, fax.userId)),
  ]);
  return stampHeader(document, {
    sender: user.senderName?.trim() || fax.coverSheet?.fromName.trim() || user.email,
    senderNumber: user.callbackNumber ?? fax.localNumber,
    at: ctx.clock.now(),
    timeZone: user.timeZone ?? 'UTC',
  });
}

/** Written before the call, so that after a crash the call is looked up instead of repeated. */
async function recordAttempt(ctx, tx, fax) {
  if (await isLineTaken(ctx, fax, tx)) return null;
  const attemptId = newId();
  takeLine(ctx, tx, fax);
  tx.create(attemptRef(ctx, attemptId), {
    userId: fax.userId,
    faxId: fax.id,
    transmission: fax.transmission,
    number: fax.dials + 1,
    startedAt: ctx.clock.now(),
    acceptedAt: null,
    endedAt: null,
    resultCode: null,
    pagesSent: 0,
  });
  tx.update(faxRef(ctx, fax.id), { attemptId, nextDialAt: null });
  return attemptId;
}

/** Dials once, if it is time and the line is free. */
export async function placeCall(ctx, job, fax) {
  const now = ctx.clock.now();
  if (fax.nextDialAt > now) return job.postpone(secondsBetween(now, fax.nextDialAt));
  if (await isLineTaken(ctx, fax)) return waitInLine(ctx, job, fax);

  let document;
  try {
    document = await stampedDocument(ctx, fax);
  } catch (error) {
    if (error.code === 'store_unavailable') return waitOutOutage(ctx, job, fax, error.code);
    if (error.code === 'file_damaged') return endFax(ctx, job, fax, 'bad_document');
    throw error;
  }

  const attemptId = await job.step((tx) => recordAttempt(ctx, tx, fax));
  if (!attemptId) return waitInLine(ctx, job, fax);
  // A worker that stalled this long may have been given up for dead, and its attempt with it.
  if (secondsBetween(now, ctx.clock.now()) > LATEST_START) return job.postpone(POLL_SECONDS);
  const calling = { ...fax, attemptId };

  try {
    await ctx.carrier.submit({ attemptId, from: fax.localNumber, to: fax.remoteNumber, document });
  } catch (error) {
    ctx.log.warn('sending.submit_failed', { faxId: fax.id, attemptId, error });
    if (error.notSent) return applyCallResult(ctx, job, calling, { code: 'carrier_unavailable' });
    return job.postpone(POLL_SECONDS);
  }
  return job.postpone(POLL_SECONDS, (tx) => markAccepted(ctx, tx, calling));
}
