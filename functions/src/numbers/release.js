import { audit, systemCaller } from '../audit/record.js';
import { userRef } from '../core/refs.js';
import { after, DAY } from '../core/time.js';
import { enqueue, jobRef } from '../jobs/queue.js';
import { claimRef, currentHolding, holdingRef } from './holders.js';

const GRACE = 30 * DAY;
// Faxes meant for the last owner keep coming for a while, so a released number rests.
const REST = 90 * DAY;

const graceJobId = (uid) => `number-grace-${uid}`;

export function scheduleRelease(ctx, tx, uid) {
  tx.update(userRef(ctx, uid), { numberReleaseAt: after(ctx.clock.now(), GRACE) });
  enqueue(ctx, tx, {
    type: 'endNumberGrace',
    id: graceJobId(uid),
    userId: uid,
    delaySeconds: GRACE,
  });
}

export function keepNumber(ctx, tx, user) {
  if (!user.numberReleaseAt) return;
  tx.update(userRef(ctx, user.id), { numberReleaseAt: null });
  tx.delete(jobRef(ctx, graceJobId(user.id)));
}

/** Takes away the user's number, if they have one. It reads before it writes. */
export async function releaseHolding(ctx, tx, uid) {
  const holding = await currentHolding(ctx, uid, tx);
  if (!holding) return;
  const now = ctx.clock.now();
  tx.update(holdingRef(ctx, holding.id), { status: 'released', releasedAt: now });
  tx.set(claimRef(ctx, holding.e164), { freeAt: after(now, REST) });
  tx.update(userRef(ctx, uid), { number: null, numberReleaseAt: null });
  enqueue(ctx, tx, { type: 'returnNumber', data: { e164: holding.e164 } });
  audit(ctx, systemCaller(uid), 'number.released', { subjectId: holding.id }, tx);
}
