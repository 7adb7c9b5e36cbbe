import { isPaidPlan } from '@faxwren/domain/pricing.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { read } from '../core/db.js';
import { newId } from '../core/ids.js';
import { userRef } from '../core/refs.js';
import { enqueue } from '../jobs/queue.js';
import { wakeJob } from '../jobs/runner.js';
import { claimRef, currentHolding, holdingRef, isClaimed } from './holders.js';
import { releaseHolding, scheduleRelease } from './release.js';

const NUMBERS_SHOWN = 12;
// More than are shown, because some are resting after a release.
const NUMBERS_ASKED_FOR = 100;

const taken = () =>
  new Refusal('number_taken', 'That number is no longer available. Pick another.', { status: 409 });

function requirePaidPlan(user) {
  if (!isPaidPlan(user.plan)) {
    throw new Refusal('plan_required', 'A fax number needs a paid plan.', { status: 403 });
  }
}

async function offeredNumbers(ctx, areaCode) {
  const offered = await ctx.numbers.search({ areaCode, limit: NUMBERS_ASKED_FOR });
  return offered.filter((e164) => e164 !== ctx.settings.sharedNumber);
}

export async function searchNumbers(ctx, caller, { areaCode }) {
  requirePaidPlan(await read(userRef(ctx, caller.uid)));
  const offered = await offeredNumbers(ctx, areaCode);
  const numbers = [];
  while (offered.length > 0 && numbers.length < NUMBERS_SHOWN) {
    const next = offered.splice(0, NUMBERS_SHOWN - numbers.length);
    const claims = await Promise.all(next.map((e164) => read(claimRef(ctx, e164))));
    numbers.push(...next.filter((_, index) => !isClaimed(claims[index], ctx.clock.now())));
  }
  return { numbers };
}

export async function orderNumber(ctx, caller, { e164 }) {
  const { uid } = caller;
  const isOffered = (await offeredNumbers(ctx, e164.slice(2, 5))).includes(e164);
  const jobId = await ctx.db.transaction(
    async (tx) => {
      requirePaidPlan(await read(userRef(ctx, uid), tx));
      const holding = await currentHolding(ctx, uid, tx);
      if (holding?.e164 === e164) return null;
      if (holding)
        throw new Refusal('one_number', 'Your plan already has its number.', { status: 409 });
      const now = ctx.clock.now();
      if (!isOffered || isClaimed(await read(claimRef(ctx, e164), tx), now)) throw taken();

      const holdingId = newId();
      tx.set(claimRef(ctx, e164), { freeAt: null });
      tx.create(holdingRef(ctx, holdingId), {
        userId: uid,
        e164,
        status: 'ordering',
        orderedAt: now,
        releasedAt: null,
      });
      audit(ctx, caller, 'number.ordered', { subjectId: holdingId }, tx);
      // This call runs the job itself; the delay keeps the trigger from racing it.
      return enqueue(ctx, tx, {
        type: 'activateNumber',
        userId: uid,
        data: { holdingId },
        delaySeconds: 30,
      });
    },
    { lock: e164 },
  );
  if (jobId) await wakeJob(ctx, jobId);
}

export const activateNumber = {
  async run(ctx, job) {
    const ref = holdingRef(ctx, job.data.holdingId);
    const { e164 } = await read(ref);
    await ctx.numbers.order({ e164 });
    await job.finish(async (tx) => {
      const user = await read(userRef(ctx, job.userId), tx);
      tx.update(ref, { status: 'active' });
      tx.update(userRef(ctx, user.id), { number: e164 });
      if (!isPaidPlan(user.plan)) scheduleRelease(ctx, tx, user.id);
    });
  },
  giveUp: (ctx, job) => job.finish((tx) => releaseHolding(ctx, tx, job.userId)),
};
