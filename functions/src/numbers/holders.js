import { list } from '../core/db.js';
import { ownedBy } from '../core/refs.js';

/** `faxNumbers` has one document for each time that someone held a number. */
export const holdingRef = (ctx, id) => ctx.db.collection('faxNumbers').doc(id);

/** One document a number, which two people ordering it at once must both write. */
export const claimRef = (ctx, e164) => ctx.db.collection('numberClaims').doc(e164);

export const isClaimed = (claim, now) => Boolean(claim) && (!claim.freeAt || claim.freeAt > now);

export async function currentHolding(ctx, uid, tx) {
  const holdings = await list(ownedBy(ctx, 'faxNumbers', uid), tx);
  return holdings.find((holding) => holding.status !== 'released');
}

/** Who held a number at a given moment, so that a late fax never reaches a later owner. */
export async function holderAt(ctx, e164, date) {
  const holdings = await list(ctx.db.collection('faxNumbers').where('e164', '==', e164));
  const held = ({ orderedAt, releasedAt }) =>
    orderedAt <= date && (!releasedAt || date < releasedAt);
  return holdings.find(held)?.userId ?? null;
}
