import { systemCaller } from '../audit/record.js';
import { read } from '../core/db.js';
import { userRef } from '../core/refs.js';
import { endPlan } from './plans.js';
import { applyTransaction, ownerOf, storeTransactionSchema } from './purchases.js';

/** Applies what happened at the store while no app was open: renewals and refunds. */
export async function followStore(ctx) {
  if (!ctx.billing) return;
  const bookmark = ctx.db.collection('bookmarks').doc('store');
  const changes = await ctx.billing.changesSince((await read(bookmark))?.cursor ?? null);
  for (const change of changes.transactions) {
    const { data: transaction, error } = storeTransactionSchema.safeParse(change);
    if (error) ctx.log.error('billing.unreadable_transaction', { error });
    const owner = transaction && (await ownerOf(ctx, transaction));
    if (owner) await applyTransaction(ctx, systemCaller(owner), transaction);
  }
  if (changes.transactions.length > 0) await bookmark.set({ cursor: changes.cursor });
}

/** Due when a paid period ends. The store is asked first, so a renewal is never missed. */
export async function lapsePlan(ctx, job) {
  await followStore(ctx);
  await job.finish(async (tx) => {
    const user = await read(userRef(ctx, job.userId), tx);
    if (user?.subscription) endPlan(ctx, tx, systemCaller(user.id), user);
  });
}
