import { canCancel, canRetry } from '@faxwren/domain/faxState.js';
import { quote } from '@faxwren/domain/pricing.js';
import { Refusal, refusal } from '@faxwren/domain/refusal.js';
import { audit, systemCaller } from '../audit/record.js';
import { recordInLedger } from '../billing/ledger.js';
import { read } from '../core/db.js';
import { faxRef, userRef } from '../core/refs.js';
import { ownFax } from '../faxes/access.js';
import { planNotices } from '../jobs/notices.js';
import { enqueue, jobRef } from '../jobs/queue.js';

/** A fax has this job for exactly as long as it is in flight. */
export const dialJobId = (faxId) => `dial-${faxId}`;

export function affordableQuote(user, pageCount, maxCents = Infinity) {
  const price = quote(user, pageCount);
  if (price.missingCents > 0) throw refusal('not_enough_credits');
  if (price.cents > maxCents) {
    throw new Refusal('price_changed', 'The price has gone up. Check it and send again.', {
      status: 409,
      cents: price.cents,
    });
  }
  return price;
}

/** Holds a fax's price and queues its dial job. Gives the fields to write on the fax. */
export function queueTransmission(ctx, tx, fax, { user, maxCents }) {
  const { planPages, cents } = affordableQuote(user, fax.pageCount, maxCents);
  const transmissions = [...fax.transmissions, { queuedAt: ctx.clock.now(), planPages, cents }];
  recordInLedger(ctx, tx, {
    id: `${fax.id}-${transmissions.length}-hold`,
    userId: user.id,
    type: 'hold',
    amountCents: cents,
    pages: planPages,
    faxId: fax.id,
  });
  enqueue(ctx, tx, { type: 'dial', id: dialJobId(fax.id), userId: user.id, faxId: fax.id });
  return {
    status: 'queued',
    localNumber: user.number ?? ctx.settings.sharedNumber,
    transmission: transmissions.length,
    transmissions,
    dials: 0,
    attemptId: null,
    nextDialAt: null,
    resultCode: null,
    completedAt: null,
  };
}

/**
 * Ends a fax's transmission: charges or refunds its hold, and queues the notices. It reads, so
 * call it before the transaction's other writes.
 */
export async function endTransmission(ctx, tx, fax, resultCode) {
  const now = ctx.clock.now();
  const status = resultCode === 'delivered' ? 'delivered' : 'failed';
  const ended = { status, resultCode, completedAt: now, attemptId: null, nextDialAt: null };
  const id = `${fax.id}-${fax.transmission}`;
  const event = { id, type: `fax.${status}`, fax: { ...fax, ...ended }, at: now };
  const queueNotices = await planNotices(ctx, tx, event);

  const { planPages, cents } = fax.transmissions.at(-1);
  // A charge and a refund would have the same id, so a hold can end only once.
  recordInLedger(ctx, tx, {
    id: `${id}-end`,
    userId: fax.userId,
    type: status === 'delivered' ? 'page_charge' : 'refund',
    amountCents: cents,
    pages: planPages,
    faxId: fax.id,
  });
  tx.update(faxRef(ctx, fax.id), { ...ended, dials: fax.dials });
  audit(ctx, systemCaller(fax.userId), event.type, { faxId: fax.id }, tx);
  queueNotices();
}

const conflict = (code, message) => new Refusal(code, message, { status: 409 });

export async function retryFax(ctx, caller, { faxId, maxCents }) {
  await ctx.db.transaction(
    async (tx) => {
      const fax = await ownFax(ctx, caller, faxId, tx);
      if (!canRetry(fax)) throw conflict('not_retryable', 'Only a failed fax can be retried.');
      const user = await read(userRef(ctx, caller.uid), tx);
      tx.update(faxRef(ctx, faxId), queueTransmission(ctx, tx, fax, { user, maxCents }));
      audit(ctx, caller, 'fax.retried', { faxId }, tx);
    },
    { lock: caller.uid },
  );
}

export async function cancelFax(ctx, caller, { faxId }) {
  await ctx.db.transaction(
    async (tx) => {
      const fax = await ownFax(ctx, caller, faxId, tx);
      if (!canCancel(fax)) {
        throw conflict('not_cancelable', 'Only a fax that is waiting to dial can be canceled.');
      }
      await endTransmission(ctx, tx, fax, 'canceled');
      // A worker that was about to dial loses its lease with the job.
      tx.delete(jobRef(ctx, dialJobId(faxId)));
      audit(ctx, caller, 'fax.canceled', { faxId }, tx);
    },
    { lock: caller.uid },
  );
}
