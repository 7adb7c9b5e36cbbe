import { FieldValue } from 'firebase-admin/firestore';
import { Refusal } from '@faxwren/domain/refusal.js';
import { read } from './db.js';
import { derivedId } from './ids.js';
import { secondsBetween } from './time.js';

/**
 * Counts one use against `{ name, uses, seconds }`. Gives the seconds to wait, or 0 if allowed.
 * Adding before reading lets no use too many through, with no transaction to contend for.
 */
export async function countUse(ctx, limit, subject) {
  const now = ctx.clock.now();
  const window = Math.floor(now / 1000 / limit.seconds);
  const expiresAt = new Date((window + 1) * limit.seconds * 1000);
  const ref = ctx.db.collection('rateLimits').doc(derivedId(limit.name, subject, window));
  await ref.set({ uses: FieldValue.increment(1), expiresAt }, { merge: true });
  const { uses } = await read(ref);
  return uses > limit.uses ? Math.ceil(secondsBetween(now, expiresAt)) : 0;
}

/** As `countUse`, refusing with the limit's `message`. */
export async function requireUse(ctx, limit, subject) {
  const retryAfterSeconds = await countUse(ctx, limit, subject);
  if (retryAfterSeconds > 0) {
    throw new Refusal('rate_limited', limit.message, { status: 429, retryAfterSeconds });
  }
}
