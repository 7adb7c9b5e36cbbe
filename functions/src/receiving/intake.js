import { purgeDate } from '@faxwren/domain/retention.js';
import { audit, systemCaller } from '../audit/record.js';
import { read } from '../core/db.js';
import { derivedId } from '../core/ids.js';
import { faxRef, userRef } from '../core/refs.js';
import { eraseFile, storeFile } from '../encryption/files.js';
import { planNotices } from '../jobs/notices.js';
import { holderAt } from '../numbers/holders.js';
import { normalizeInbound } from '../rendering/index.js';
import { failTriage, startTriage } from '../triage/results.js';
import { receivedFaxId } from './receivedFax.js';

const STORE_RETRY_SECONDS = 30;

/** Says only that an arrival was dealt with. It outlives the fax, so a deleted one stays deleted. */
const handledRef = (ctx, arrival) =>
  ctx.db.collection('handledArrivals').doc(derivedId('arrival', arrival.ref));

/** Puts a stored fax in its owner's Inbox. Gives false if the account has gone meanwhile. */
async function fileFax(ctx, tx, { faxId, userId, arrival, pageCount, damaged }) {
  const user = await read(userRef(ctx, userId), tx);
  if (!user) return false;

  const fields = {
    userId,
    direction: 'in',
    status: 'received',
    remoteNumber: arrival.from,
    localNumber: arrival.to,
    pageCount,
    partial: arrival.partial,
    damaged,
    storageKey: faxId,
    coverSheet: null,
    source: null,
    createdAt: arrival.receivedAt,
    completedAt: arrival.receivedAt,
    purgeAt: purgeDate(arrival.receivedAt, user.retentionDays),
    readAt: null,
  };
  const fax = { ...fields, id: faxId };
  const at = ctx.clock.now();
  const event = { id: derivedId('fax.received', faxId), type: 'fax.received', fax, at };
  const queueNotices = await planNotices(ctx, tx, event);

  tx.create(faxRef(ctx, faxId), fields);
  tx.create(handledRef(ctx, arrival), { at });
  if (pageCount > 0) startTriage(ctx, tx, fax);
  else failTriage(ctx, tx, fax);
  audit(ctx, systemCaller(userId), 'fax.received', { faxId }, tx);
  queueNotices();
  return true;
}

/** Stores and files a fax for whoever held its number. Gives false if there is no such account. */
async function keep(ctx, job, faxId) {
  const arrival = job.data;
  const userId = await holderAt(ctx, arrival.to, arrival.receivedAt);
  if (!userId) return false;

  const received = await ctx.carrier.fetchInbound({ ref: arrival.ref });
  const { document, pageCount, damaged } = await normalizeInbound(received);
  // What we can't read is kept as it came, since the carrier's copy is about to go.
  await storeFile(ctx, { id: faxId, userId, bytes: document ?? received });

  const stored = { faxId, userId, arrival, pageCount, damaged };
  const isFiled = await job.step((tx) => fileFax(ctx, tx, stored));
  if (isFiled) ctx.log.info('receiving.stored', { faxId, pages: pageCount });
  return isFiled;
}

async function keepOrDiscard(ctx, job) {
  const faxId = receivedFaxId(job.data);
  if (await keep(ctx, job, faxId)) return;
  // This try or an earlier one may have stored it for an account that has since gone.
  await eraseFile(ctx, faxId);
  ctx.log.warn('receiving.no_owner', { jobId: job.id });
}

/** The carrier is told to erase its copy last, so a failure at any step loses nothing. */
export async function receiveFax(ctx, job) {
  const arrival = job.data;
  try {
    if (!(await read(handledRef(ctx, arrival)))) await keepOrDiscard(ctx, job);
  } catch (error) {
    if (error.code !== 'store_unavailable') throw error;
    ctx.log.warn('receiving.store_unavailable', { jobId: job.id });
    return job.postpone(STORE_RETRY_SECONDS);
  }
  await ctx.carrier.ackInbound({ ref: arrival.ref });
}
