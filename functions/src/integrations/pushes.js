import { SAMPLE_PAGE_COUNT } from '@faxwren/domain/integrations/content.js';
import {
  isReplayedWithAll,
  isUnderHipaa,
  PUSH_EVENTS,
  REPLAYABLE_STATUSES,
  ruleTakes,
} from '@faxwren/domain/integrations/rules.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { batchesOf, list, read } from '../core/db.js';
import { derivedId } from '../core/ids.js';
import { requireUse } from '../core/rateLimit.js';
import { ownedBy, userRef } from '../core/refs.js';
import { after, DAY, MINUTE } from '../core/time.js';
import { ownFax } from '../faxes/access.js';
import { enqueue } from '../jobs/queue.js';
import { deliveryJob, newPush } from './newPush.js';
import { ownConnection, ownPush, ownRule, pushRef } from './refs.js';
import { queueResume } from './resuming.js';

const TEST_KEPT_SECONDS = 30 * DAY;
const REPLAY_BATCH = 100;
const BY_HAND = {
  name: 'pushByHand',
  uses: 30,
  seconds: MINUTE,
  message: 'That is more than 30 pushes in a minute. Wait a moment.',
};

/** One job for each rule that takes the event. A rule changing meanwhile is no conflict. */
export async function notices(ctx, _tx, { id: eventId, fax, at }) {
  if (fax.resultCode === 'canceled') return [];
  const rules = await list(ownedBy(ctx, 'pushRules', fax.userId));
  const takers = rules.filter((rule) => !rule.paused && ruleTakes(rule, fax));
  const user = takers.length > 0 && (await read(userRef(ctx, fax.userId)));
  if (!user) return [];
  return takers.map(({ id: ruleId, userId, connectionId }) =>
    deliveryJob(
      { id: derivedId(eventId, ruleId), userId, faxId: fax.id, ruleId, connectionId },
      { event: fax.status, eventAt: at, underHipaa: isUnderHipaa(user) },
    ),
  );
}

/** A repeat of `requestId`, after a timeout say, gives the same push. */
async function pushByHand(ctx, caller, { ruleId, requestId }, action, describe) {
  await requireUse(ctx, BY_HAND, caller.uid);
  const id = derivedId(caller.uid, ruleId, requestId);
  await ctx.db.transaction(
    async (tx) => {
      const rule = await ownRule(ctx, caller, ruleId, tx);
      const connection = await ownConnection(ctx, caller, rule.connectionId, tx);
      if (await read(pushRef(ctx, id), tx)) return;
      const push = await describe({ id, rule, connection, createdAt: ctx.clock.now() }, tx);
      tx.set(pushRef(ctx, id), push);
      enqueue(ctx, tx, deliveryJob(push));
      audit(ctx, caller, action, { faxId: push.faxId, subjectId: id }, tx);
    },
    { lock: caller.uid },
  );
  return { pushId: id };
}

export const sendTest = (ctx, caller, input) =>
  pushByHand(ctx, caller, input, 'push.tested', (base) => ({
    ...newPush({
      ...base,
      trigger: 'test',
      fax: { id: null, pageCount: SAMPLE_PAGE_COUNT },
      event: PUSH_EVENTS.find((event) => base.rule.events.includes(event)),
      eventAt: base.createdAt,
    }),
    expiresAt: after(base.createdAt, TEST_KEPT_SECONDS),
  }));

/** Sends one fax to a rule's destination, whatever the rule's filters say. */
export const pushFax = (ctx, caller, { faxId, ...input }) =>
  pushByHand(ctx, caller, input, 'push.requested', async (base, tx) => {
    const fax = await ownFax(ctx, caller, faxId, tx);
    if (!PUSH_EVENTS.includes(fax.status)) {
      throw new Refusal('in_flight', 'This fax is still being sent. Push it when it ends.', {
        status: 409,
      });
    }
    return newPush({
      ...base,
      trigger: 'manual',
      fax,
      event: fax.status,
      eventAt: fax.completedAt ?? fax.createdAt,
      underHipaa: isUnderHipaa(await read(userRef(ctx, caller.uid), tx)),
    });
  });

function requeue(ctx, tx, caller, push) {
  tx.update(pushRef(ctx, push.id), {
    status: 'queued',
    statusSince: ctx.clock.now(),
    reason: null,
    // Replaying an unsure push is the user's word that it never arrived.
    stage: push.status === 'unsure' ? 'new' : push.stage,
  });
  enqueue(ctx, tx, deliveryJob(push));
  audit(ctx, caller, 'push.replayed', { faxId: push.faxId, subjectId: push.id }, tx);
}

export function replayPush(ctx, caller, { pushId }) {
  return ctx.db.transaction(
    async (tx) => {
      const push = await ownPush(ctx, caller, pushId, tx);
      const { id: ruleId, connectionId } = await ownRule(ctx, caller, push.ruleId, tx);
      if (REPLAYABLE_STATUSES.includes(push.status)) requeue(ctx, tx, caller, push);
      if (push.status === 'held') queueResume(ctx, tx, caller.uid, { connectionId, ruleId });
    },
    { lock: caller.uid },
  );
}

export async function replayFailed(ctx, caller) {
  const rules = await list(ownedBy(ctx, 'pushRules', caller.uid));
  const isReplayable = (push) => push && isReplayedWithAll(push, rules);
  const failed = ownedBy(ctx, 'pushes', caller.uid).where('status', '==', 'failed');

  let count = 0;
  for await (const found of batchesOf(failed, REPLAY_BATCH)) {
    count += await ctx.db.transaction(
      async (tx) => {
        const current = await tx.getAll(...found.map(({ ref }) => ref));
        const pushes = current.map((snapshot) => snapshot.data()).filter(isReplayable);
        pushes.forEach((push) => requeue(ctx, tx, caller, push));
        return pushes.length;
      },
      { lock: caller.uid },
    );
  }
  return { count };
}
