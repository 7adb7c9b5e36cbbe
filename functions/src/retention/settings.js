import { PLANS } from '@faxwren/domain/pricing.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { nextPurgeRun, purgeDate } from '@faxwren/domain/retention.js';
import { audit } from '../audit/record.js';
import { batchesOf, count, read } from '../core/db.js';
import { ownedBy, userRef } from '../core/refs.js';
import { enqueue } from '../jobs/queue.js';

/** Queues moving the user's faxes to `days`: only later, unless `mayShorten`. */
export function redateFaxes(ctx, tx, uid, { days, mayShorten = false }) {
  const data = { days, mayShorten };
  enqueue(ctx, tx, { type: 'redateFaxes', id: `redate-${uid}`, userId: uid, data });
}

export async function applyRetention(ctx, job) {
  const { days, mayShorten } = job.data;
  const needsMoving = ({ createdAt, purgeAt }) => {
    const change = purgeDate(createdAt, days) - purgeAt;
    return change > 0 || (mayShorten && change < 0);
  };
  for await (const docs of batchesOf(ownedBy(ctx, 'faxes', job.userId))) {
    const refs = docs.filter((doc) => needsMoving(doc.data())).map((doc) => doc.ref);
    if (refs.length === 0) continue;
    await job.step(async (tx) => {
      for (const doc of await tx.getAll(...refs)) {
        if (doc.exists) tx.update(doc.ref, { purgeAt: purgeDate(doc.data().createdAt, days) });
      }
    });
  }
}

/** What choosing `days` would do: how many faxes the next purge would take, and when it runs. */
export async function previewRetention(ctx, caller, { days }) {
  const purgeRunsAt = nextPurgeRun(ctx.clock.now());
  const faxes = ownedBy(ctx, 'faxes', caller.uid);
  const [total, going] = await Promise.all([
    count(faxes),
    count(
      faxes.where('createdAt', '<=', purgeDate(purgeRunsAt, -days)).orderBy('createdAt', 'desc'),
    ),
  ]);
  return { total, going, purgeRunsAt };
}

export async function chooseRetention(ctx, caller, { days, mayShorten }) {
  await ctx.db.transaction(
    async (tx) => {
      const user = await read(userRef(ctx, caller.uid), tx);
      const choices = PLANS[user.plan].retentionDays;
      if (choices.length === 1 || !choices.includes(days)) {
        throw new Refusal('plan_required', "Your plan doesn't offer that retention.", {
          status: 403,
        });
      }
      if (days < user.retentionDays && !mayShorten) {
        throw new Refusal('not_confirmed', 'Confirm a shorter retention first.', { status: 409 });
      }
      tx.update(userRef(ctx, user.id), { retentionDays: days, chosenRetentionDays: days });
      redateFaxes(ctx, tx, user.id, { days, mayShorten });
      const action = mayShorten ? 'retention.shortened' : 'retention.extended';
      audit(ctx, caller, action, { subjectId: String(days) }, tx);
    },
    { lock: caller.uid },
  );
}
