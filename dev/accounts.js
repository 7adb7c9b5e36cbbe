import { randomInt, randomUUID } from 'node:crypto';
import { createApiKey } from '../functions/src/accounts/apiKeys.js';
import { createAccount } from '../functions/src/accounts/create.js';
import { systemCaller } from '../functions/src/audit/record.js';
import { grantCredits } from '../functions/src/billing/grants.js';
import { recordInLedger } from '../functions/src/billing/ledger.js';
import { verifyPurchase } from '../functions/src/billing/purchases.js';
import { read } from '../functions/src/core/db.js';
import { userRef } from '../functions/src/core/refs.js';
import { orderNumber, searchNumbers } from '../functions/src/numbers/ordering.js';

// Not 202, whose numbers the docs and tests send to.
const AREA_CODES = ['206', '303', '305', '404', '512', '602', '615', '702', '801', '919'];

async function anyFreeNumber(ctx, caller) {
  const areaCode = AREA_CODES[randomInt(AREA_CODES.length)];
  const { numbers } = await searchNumbers(ctx, caller, { areaCode });
  return numbers[randomInt(numbers.length)];
}

async function orderAnyNumber(ctx, caller, wanted) {
  const e164 = wanted ?? (await anyFreeNumber(ctx, caller));
  try {
    await orderNumber(ctx, caller, { e164 });
    return e164;
  } catch (error) {
    if (wanted || error.code !== 'number_taken') throw error;
    return orderAnyNumber(ctx, caller);
  }
}

function setPagesLeft(ctx, uid, pagesLeft) {
  return ctx.db.transaction(async (tx) => {
    const user = await read(userRef(ctx, uid), tx);
    const pages = pagesLeft - user.includedPagesLeft;
    if (pages !== 0) recordInLedger(ctx, tx, { userId: uid, type: 'plan_grant', pages });
  });
}

/** A verified account, brought to the wanted state through the real billing and number code. */
export async function createDevAccount(ctx, standIns, options = {}) {
  const {
    email = `user-${randomUUID().slice(0, 13)}@clinic.test`,
    password = `pass-${randomUUID()}`,
    plan = 'free',
    creditsCents = 0,
    includedPagesLeft,
    withNumber = Boolean(options.number),
    withApiKey = true,
  } = options;
  const { uid } = await ctx.auth.createUser({ email, password, emailVerified: true });
  const caller = systemCaller(uid);
  await createAccount(ctx, { uid, email });

  if (plan !== 'free') {
    const productId = `plan_${plan}`;
    await verifyPurchase(ctx, caller, standIns.billing.purchase({ buyer: uid, productId }));
  }
  if (creditsCents > 0) await grantCredits(ctx, caller, { cents: creditsCents });
  if (includedPagesLeft != null) await setPagesLeft(ctx, uid, includedPagesLeft);
  const number = withNumber ? await orderAnyNumber(ctx, caller, options.number) : null;
  const key = withApiKey ? await createApiKey(ctx, caller, { label: 'Development' }) : null;
  return { uid, email, password, apiKey: key?.secret ?? null, number };
}
