import { Refusal } from '@faxwren/domain/refusal.js';
import { read } from './db.js';
import { derivedId } from './ids.js';
import { after, secondsBetween } from './time.js';

/** Counts one use against `{ name, uses, seconds }`. Gives the seconds to wait, or 0 if allowed. */
export function countUse(ctx, limit, subject) {
  const ref = ctx.db.collection('rateLimits').doc(derivedId(limit.name, subject));
  return ctx.db.transaction(
    async (tx) => {
      const now = ctx.clock.now();
      const stored = await read(ref, tx);
      const { uses, expiresAt } =
        stored?.expiresAt > now ? stored : { uses: 0, expiresAt: after(now, limit.seconds) };
      if (uses >= limit.uses) return Math.ceil(secondsBetween(now, expiresAt));
      tx.set(ref, { uses: uses + 1, expiresAt });
      return 0;
    },
    { lock: ref.id },
  );
}

/** As `countUse`, refusing with the limit's `message`. */
export async function requireUse(ctx, limit, subject) {
  const retryAfterSeconds = await countUse(ctx, limit, subject);
  if (retryAfterSeconds > 0) {
    throw new Refusal('rate_limited', limit.message, { status: 429, retryAfterSeconds });
  }
}
