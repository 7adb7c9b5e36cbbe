import { z } from 'zod';
import { productById, PRODUCTS } from '@faxwren/domain/pricing.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { list, read } from '../core/db.js';
import { derivedId } from '../core/ids.js';
import { userRef } from '../core/refs.js';
import { recordInLedger } from './ledger.js';
import { endPlan, startPlan } from './plans.js';

/** What the store says of one payment. A subscription's renewals share its `subscriptionId`. */
export const storeTransactionSchema = z.object({
  storeTxId: z.string().min(1),
  productId: z.enum(PRODUCTS.map((product) => product.id)),
  subscriptionId: z.string().nullable(),
  purchasedAt: z.date(),
  expiresAt: z.date().nullable(),
  refundedAt: z.date().nullable(),
});

// These outlive their account, so that no payment can ever be granted twice.
const grantRef = (ctx, { storeTxId }) => ctx.db.collection('storeGrants').doc(derivedId(storeTxId));

/** The account that was granted this transaction or an earlier one of its subscription. */
export async function ownerOf(ctx, transaction, tx) {
  const grant = await read(grantRef(ctx, transaction), tx);
  if (grant || !transaction.subscriptionId) return grant?.userId;
  const subscribers = ctx.db
    .collection('users')
    .where('subscriptionId', '==', transaction.subscriptionId);
  return (await list(subscribers.limit(1), tx))[0]?.id;
}

function moveCredits(ctx, tx, user, { productId, storeTxId }, direction) {
  const amountCents = direction * productById(productId).creditsCents;
  recordInLedger(ctx, tx, { userId: user.id, type: 'purchase', amountCents, productId, storeTxId });
}

const isCreditPack = ({ productId }) => productById(productId).kind === 'credits';

function grant(ctx, tx, caller, user, transaction) {
  if (isCreditPack(transaction)) {
    moveCredits(ctx, tx, user, transaction, 1);
    audit(ctx, caller, 'credits.bought', { subjectId: transaction.productId }, tx);
  } else {
    const isOver = transaction.expiresAt <= ctx.clock.now();
    if (isOver || transaction.purchasedAt < user.subscription?.purchasedAt) return false;
    startPlan(ctx, tx, caller, user, transaction);
    tx.update(userRef(ctx, user.id), { subscriptionId: transaction.subscriptionId });
  }
  tx.create(grantRef(ctx, transaction), { userId: user.id, isRefunded: false });
  return true;
}

function takeBack(ctx, tx, caller, user, transaction) {
  tx.update(grantRef(ctx, transaction), { isRefunded: true });
  audit(ctx, caller, 'purchase.refunded', { subjectId: transaction.productId }, tx);
  if (isCreditPack(transaction)) moveCredits(ctx, tx, user, transaction, -1);
  else if (user.subscription?.storeTxId === transaction.storeTxId) endPlan(ctx, tx, caller, user);
}

/** Brings the caller's account in line with one store transaction. True if it granted anything. */
export function applyTransaction(ctx, caller, transaction) {
  return ctx.db.transaction(
    async (tx) => {
      const owner = await ownerOf(ctx, transaction, tx);
      if (owner && owner !== caller.uid) {
        throw new Refusal('purchase_taken', 'This purchase belongs to another account.', {
          status: 409,
        });
      }
      const earlier = await read(grantRef(ctx, transaction), tx);
      const user = await read(userRef(ctx, caller.uid), tx);
      if (!user) return false;
      if (!transaction.refundedAt) return !earlier && grant(ctx, tx, caller, user, transaction);
      if (earlier && !earlier.isRefunded) takeBack(ctx, tx, caller, user, transaction);
      return false;
    },
    { lock: caller.uid },
  );
}

export async function verifyPurchase(ctx, caller, { productId, storeTxId }) {
  if (!ctx.billing) {
    throw new Refusal('purchases_unavailable', "Purchases aren't available yet.", { status: 409 });
  }
  const found = await ctx.billing.verify({ storeTxId }).catch((cause) => {
    const message = "The store can't be reached. Your purchase is safe: restore it in a moment.";
    throw Object.assign(new Refusal('billing_unavailable', message, { status: 503 }), { cause });
  });
  if (found?.productId !== productId) {
    throw new Refusal('purchase_unknown', "The store doesn't know this purchase.");
  }
  return { granted: await applyTransaction(ctx, caller, storeTransactionSchema.parse(found)) };
}
