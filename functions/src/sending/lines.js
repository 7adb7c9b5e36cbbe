import { list, read } from '../core/db.js';
import { derivedId } from '../core/ids.js';
import { after, DAY } from '../core/time.js';
import { wakeJob } from '../jobs/runner.js';
import { dialJobId } from './transmissions.js';

// Longer than any call is waited for, so it matters only if a dial job has died.
const HELD_AT_MOST = 2 * DAY;

/** One call at a time to each destination: our own faxes never find each other busy. */
const lineRef = (ctx, fax) => ctx.db.collection('lines').doc(derivedId(fax.remoteNumber));

export async function isLineTaken(ctx, fax, tx) {
  const line = await read(lineRef(ctx, fax), tx);
  return line?.expiresAt > ctx.clock.now();
}

export function takeLine(ctx, tx, fax) {
  tx.set(lineRef(ctx, fax), { faxId: fax.id, expiresAt: after(ctx.clock.now(), HELD_AT_MOST) });
}

export const freeLine = (ctx, tx, fax) => tx.delete(lineRef(ctx, fax));

/** Spares the fax that has waited longest for this line the wait for its own next look. */
export async function wakeNextInLine(ctx, fax) {
  const [next] = await list(
    ctx.db
      .collection('faxes')
      .where('remoteNumber', '==', fax.remoteNumber)
      .where('status', '==', 'queued')
      .orderBy('createdAt')
      .limit(1),
  );
  if (next) await wakeJob(ctx, dialJobId(next.id));
}
