import { after, DAY, HOUR, MINUTE } from '../../functions/src/core/time.js';
import { currentHolding, holdingRef } from '../../functions/src/numbers/holders.js';
import { clinicPapers } from './clinicPapers.js';
import { officePapers } from './officePapers.js';
import { typeset } from './typeset.js';

const PAPERS_BY_PLAN = { paid: officePapers, hipaa: clinicPapers };
const AGES = [12 * MINUTE, 2 * HOUR, 23 * HOUR, 3 * DAY, 4 * DAY, 6 * DAY];

/** A paper as it would be faxed at `receivedAt`: `{ from, document, expected }`. */
export async function faxOf(paper, receivedAt) {
  const day = (days) =>
    after(receivedAt, days * DAY).toLocaleDateString('en-US', { dateStyle: 'long' });
  const { from, expected, ...layout } = paper(day);
  return { from, expected, document: await typeset(layout) };
}

/** Hands the carrier a week of faxes for a demo account. The backend takes it from there. */
export async function deliverDemoFaxes({ ctx, standIns, scheduler }, { uid, number, plan }) {
  if (!number) return;
  const now = ctx.clock.now();
  // A fax belongs to whoever held the number when it arrived.
  const holding = await currentHolding(ctx, uid);
  await holdingRef(ctx, holding.id).update({ orderedAt: after(now, -7 * DAY) });

  for (const [index, paper] of PAPERS_BY_PLAN[plan].entries()) {
    const receivedAt = after(now, -AGES[index]);
    const { from, document } = await faxOf(paper, receivedAt);
    standIns.carrier.receive({ to: number, from, document, receivedAt });
    // One at a time, so that reading them never fills the emulator's few workers.
    await scheduler.drain();
  }
}
