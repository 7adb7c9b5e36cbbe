import { FieldValue } from 'firebase-admin/firestore';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { read } from '../core/db.js';
import { derivedId, newId } from '../core/ids.js';
import { requireUse } from '../core/rateLimit.js';
import { sign, unixSeconds } from '../core/signature.js';
import { after, DAY, HOUR, MINUTE, secondsBetween } from '../core/time.js';
import { enqueue } from '../jobs/queue.js';
import { runJob } from '../jobs/runner.js';
import { ownWebhook, signingSecrets, webhookRef } from './endpoint.js';

const RETRIED_FOR = DAY;
const LOG_KEPT_FOR = 30 * DAY;
const REQUEST_LIMITS = { timeoutMs: 10_000, maxBytes: 256 * 1024 };
const BY_HAND_LIMIT = {
  name: 'webhook-by-hand',
  uses: 60,
  seconds: 10 * MINUTE,
  message: 'That is a lot of tests and replays. Wait a few minutes.',
};

const deliveryRef = (ctx, id) => ctx.db.collection('webhookDeliveries').doc(id);

/** One job and one log row for each event, so a replay takes the place of a waiting retry. */
const deliveryJob = (userId, event) => ({
  type: 'deliverWebhook',
  id: `webhook-${event.id}`,
  lane: `webhook-${userId}`,
  userId,
  faxId: event.data.faxId ?? null,
  data: { body: JSON.stringify(event) },
});

export async function webhookNotices(ctx, tx, { id, type, fax, at }) {
  if (!(await read(webhookRef(ctx, fax.userId), tx))?.active) return [];
  const { direction, status, pageCount, resultCode = null } = fax;
  const data = { faxId: fax.id, direction, status, pageCount, resultCode };
  return [deliveryJob(fax.userId, { id: `evt_${derivedId(id)}`, type, createdAt: at, data })];
}

async function post(ctx, webhook, body) {
  const secrets = await signingSecrets(ctx, webhook);
  const timestamp = unixSeconds(ctx.clock.now());
  const headers = {
    'Content-Type': 'application/json',
    'Faxwren-Timestamp': String(timestamp),
    'Faxwren-Signature': secrets.map((secret) => sign(secret, timestamp, body)).join(','),
  };
  try {
    const { status } = await ctx.http.request({
      url: webhook.url,
      method: 'POST',
      headers,
      body,
      ...REQUEST_LIMITS,
    });
    return { httpStatus: status, problem: status >= 200 && status < 300 ? null : 'refused' };
  } catch (error) {
    return { httpStatus: null, problem: error.code };
  }
}

/** Each wait is as long as all the earlier ones together, up to half an hour. */
const backoffAfter = (elapsed) => Math.min(Math.max(elapsed, 5), HOUR / 2);

export async function deliverWebhook(ctx, job) {
  const { body } = job.data;
  const event = JSON.parse(body);
  const webhook = await read(webhookRef(ctx, job.userId));
  const outcome = webhook?.active
    ? await post(ctx, webhook, body)
    : { httpStatus: null, problem: 'switched_off' };

  const now = ctx.clock.now();
  const elapsed = secondsBetween(job.createdAt, now);
  const record =
    (status, nextTryAt = null) =>
    (tx) =>
      tx.set(
        deliveryRef(ctx, event.id),
        {
          ...outcome,
          userId: job.userId,
          faxId: job.faxId,
          type: event.type,
          body,
          status,
          nextTryAt,
          tries: FieldValue.increment(1),
          createdAt: new Date(event.createdAt),
          expiresAt: after(now, LOG_KEPT_FOR),
        },
        { merge: true },
      );

  if (!outcome.problem) return job.finish(record('delivered'));
  const isWorthRetrying = webhook?.active && job.faxId && elapsed < RETRIED_FOR;
  if (!isWorthRetrying) return job.finish(record('failed'));
  return job.postpone(backoffAfter(elapsed), record('retrying', after(now, backoffAfter(elapsed))));
}

async function queueByHand(ctx, caller, action, event) {
  await requireUse(ctx, BY_HAND_LIMIT, caller.uid);
  return ctx.db.transaction(async (tx) => {
    if (!(await ownWebhook(ctx, caller, tx)).active) {
      throw new Refusal('webhook_paused', 'Turn the webhook on first.', { status: 409 });
    }
    audit(ctx, caller, action, { faxId: event.data.faxId }, tx);
    return enqueue(ctx, tx, deliveryJob(caller.uid, event));
  });
}

export async function sendTestWebhook(ctx, caller) {
  const event = {
    id: `evt_${newId()}`,
    type: 'webhook.test',
    createdAt: ctx.clock.now(),
    data: {},
  };
  await queueByHand(ctx, caller, 'webhook.tested', event);
}

export async function replayWebhook(ctx, caller, { deliveryId }) {
  const delivery = await read(deliveryRef(ctx, deliveryId));
  if (delivery?.userId !== caller.uid) {
    throw new Refusal('not_found', 'That event is no longer in the log.', { status: 404 });
  }
  const jobId = await queueByHand(ctx, caller, 'webhook.replayed', JSON.parse(delivery.body));
  // A job that replaces a waiting one is no new document, so no trigger starts it.
  if (delivery.status === 'retrying') await runJob(ctx, jobId);
}
