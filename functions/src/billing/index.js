import { z } from 'zod';
import { verifyPurchase } from './purchases.js';
import { followStore, lapsePlan } from './renewals.js';

const purchaseSchema = z.object({
  productId: z.string().max(100),
  storeTxId: z.string().min(1).max(4096),
});

export default {
  calls: { verifyPurchase: { input: purchaseSchema, run: verifyPurchase } },
  jobs: { lapsePlan: { run: lapsePlan } },
  everyMinute: followStore,
};
