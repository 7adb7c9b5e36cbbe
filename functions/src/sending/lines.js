import { batchesOf, read } from '../core/db.js';
import { derivedId } from '../core/ids.js';
import { after, DAY } from '../core/time.js';
import { wakeJob } from '../jobs/runner.js';
import { dialJobId } from './transmissions.js';
import { backoffOf } from './waiting.js';

// Longer than any call is waited for, so it matters only if a dial job has died.
const HELD_AT_MOST = 2 * DAY;
const LOOK_AHEAD = 10;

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

/** Hands a free line to the oldest fax that is ready to dial, be it a first call or a redial. */
export async function wakeNextInLine(ctx, fax) {
  const inLine = ctx.db
    .collection('faxes')
    .where('remoteNumber', '==', fax.remoteNumber)
    .where('status', 'in', ['queued', 'sending'])
    .orderBy('createdAt');
  const isReady = ({ nextDialAt }) => !nextDialAt || nextDialAt <= ctx.clock.now();
  for await (const docs of batchesOf(inLine, LOOK_AHEAD)) {
    const next = docs.find((doc) => isReady(doc.data()));
    if (next) return wakeJob(ctx, dialJobId(next.id));
  }
}

/** The line is handed on, so a fax looks for itself only in case that fails, and ever less often. */
export async function waitInLine(ctx, job, fax) {
  await job.postpone(backoffOf(ctx, fax));
  // A call that ended while this job was running could not wake it.
  if (!(await isLineTaken(ctx, fax))) await wakeNextInLine(ctx, fax);
}
