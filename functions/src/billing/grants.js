import { z } from 'zod';
import { PRODUCTS } from '@faxwren/domain/pricing.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { read } from '../core/db.js';
import { parseInput } from '../core/input.js';
import { userRef } from '../core/refs.js';
import { after, DAY } from '../core/time.js';
import { recordInLedger } from './ledger.js';
import { startPlan } from './plans.js';

const creditsSchema = z.object({ cents: z.int().positive() });
const planSchema = z.object({
  plan: z.enum(['paid', 'hipaa']),
  days: z.int().positive().default(30),
});

function withUser(ctx, caller, work) {
  return ctx.db.transaction(async (tx) => {
    const user = await read(userRef(ctx, caller.uid), tx);
    if (!user) throw new Refusal('not_found', 'There is no such account.', { status: 404 });
    work(tx, user);
  });
}

/** The operator's gift of credits, with no store behind it. */
export async function grantCredits(ctx, caller, input) {
  const { cents } = parseInput(creditsSchema, input);
  await withUser(ctx, caller, (tx, user) => {
    recordInLedger(ctx, tx, { userId: user.id, type: 'purchase', amountCents: cents });
    audit(ctx, caller, 'credits.granted', {}, tx);
  });
}

/** The operator's gift of one period of a plan, with one month's pages. It doesn't renew. */
export async function grantPlan(ctx, caller, input) {
  const { plan, days } = parseInput(planSchema, input);
  const productId = PRODUCTS.find((product) => product.plan === plan).id;
  const purchasedAt = ctx.clock.now();
  const period = { productId, purchasedAt, expiresAt: after(purchasedAt, days * DAY) };
  await withUser(ctx, caller, (tx, user) => startPlan(ctx, tx, caller, user, period));
}
