import { PLANS, productById } from '@faxwren/domain/pricing.js';
import { retentionOnPlan } from '@faxwren/domain/retention.js';
import { audit } from '../audit/record.js';
import { userRef } from '../core/refs.js';
import { secondsBetween } from '../core/time.js';
import { enqueue } from '../jobs/queue.js';
import { keepNumber, scheduleRelease } from '../numbers/release.js';
import { redateFaxes } from '../retention/settings.js';
import { recordInLedger } from './ledger.js';

/** A change of plan only ever makes existing faxes stay longer. */
function switchPlan(ctx, tx, user, plan, subscription) {
  if (user.includedPagesLeft > 0) {
    // Dated just ahead of the grant that may follow, so that the history reads in order.
    const at = new Date(ctx.clock.now() - 1);
    recordInLedger(ctx, tx, {
      userId: user.id,
      type: 'plan_grant',
      pages: -user.includedPagesLeft,
      at,
    });
  }
  const retentionDays = retentionOnPlan(plan, user.chosenRetentionDays);
  tx.update(userRef(ctx, user.id), { plan, subscription, retentionDays });
  if (retentionDays > user.retentionDays) redateFaxes(ctx, tx, user.id, { days: retentionDays });
}

/** Starts a paid period: a new plan or a renewal. Pages left from the last one expire. */
export function startPlan(
  ctx,
  tx,
  caller,
  user,
  { productId, purchasedAt, expiresAt, storeTxId = null },
) {
  const { plan } = productById(productId);
  switchPlan(ctx, tx, user, plan, { productId, purchasedAt, expiresAt, storeTxId });
  const pages = PLANS[plan].includedPages;
  recordInLedger(ctx, tx, { userId: user.id, type: 'plan_grant', pages, productId, storeTxId });
  keepNumber(ctx, tx, user);
  const delaySeconds = secondsBetween(ctx.clock.now(), expiresAt);
  enqueue(ctx, tx, { type: 'lapsePlan', id: `lapse-${user.id}`, userId: user.id, delaySeconds });
  audit(ctx, caller, plan === user.plan ? 'plan.renewed' : 'plan.started', { subjectId: plan }, tx);
}

export function endPlan(ctx, tx, caller, user) {
  switchPlan(ctx, tx, user, 'free', null);
  if (user.number) scheduleRelease(ctx, tx, user.id);
  audit(ctx, caller, 'plan.ended', { subjectId: user.plan }, tx);
}
