import { isInFlight } from '@faxwren/domain/faxState.js';
import { isDueForPurge } from '@faxwren/domain/retention.js';
import { batchesOf } from '../core/db.js';
import { userRef } from '../core/refs.js';
import { removeFaxes } from '../faxes/erase.js';

const BATCH_SIZE = 100;

/** Reads the faxes again in the transaction: one may have been retried or redated since. */
async function purgeBatch(ctx, tx, refs) {
  const faxes = (await tx.getAll(...refs)).filter((doc) => doc.exists).map((doc) => doc.data());
  if (faxes.length === 0) return 0;
  const owners = [...new Set(faxes.map((fax) => fax.userId))];
  const users = await tx.getAll(...owners.map((uid) => userRef(ctx, uid)));
  const retentionOf = new Map(users.map((user) => [user.id, user.get('retentionDays') ?? 0]));

  const now = ctx.clock.now();
  const due = faxes.filter(
    (fax) => !isInFlight(fax) && isDueForPurge(fax, retentionOf.get(fax.userId), now),
  );
  removeFaxes(ctx, tx, due, 'fax.purged');
  return due.length;
}

export async function purgeExpiredFaxes(ctx) {
  const expired = ctx.db.collection('faxes').where('purgeAt', '<=', ctx.clock.now());
  let count = 0;
  for await (const docs of batchesOf(expired, BATCH_SIZE)) {
    const refs = docs.map((doc) => doc.ref);
    count += await ctx.db.transaction((tx) => purgeBatch(ctx, tx, refs));
  }
  ctx.log.info('retention.purged', { count });
}
