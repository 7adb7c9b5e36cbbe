import { Refusal } from '@faxwren/domain/refusal.js';
import { derivedId } from '../core/ids.js';
import { faxRef } from '../core/refs.js';
import { ownFax } from '../faxes/access.js';

const LAST_MILLISECOND = 2 ** 48 - 1;

/** Later faxes get lower ids. A search can't order by date, so it relies on Firestore's id order. */
export const receivedFaxId = ({ ref, receivedAt }) =>
  (LAST_MILLISECOND - receivedAt.getTime()).toString(16) + derivedId('received', ref).slice(0, 20);

/** Runs `change(tx, fax)` on one of the caller's received faxes. */
export async function changeReceivedFax(ctx, caller, faxId, change) {
  await ctx.db.transaction(
    async (tx) => {
      const fax = await ownFax(ctx, caller, faxId, tx);
      if (fax.direction !== 'in') {
        throw new Refusal('not_received', 'This works only on a received fax.', { status: 409 });
      }
      change(tx, fax);
    },
    { lock: caller.uid },
  );
}

export const markUnread = (ctx, caller, { faxId }) =>
  changeReceivedFax(ctx, caller, faxId, (tx) => tx.update(faxRef(ctx, faxId), { readAt: null }));
