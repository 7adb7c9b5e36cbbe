import { z } from 'zod';
import { activateNumber, orderNumber, searchNumbers } from './ordering.js';
import { releaseHolding } from './release.js';

const areaCode = z.string().regex(/^[2-9]\d\d$/, 'Enter a 3-digit area code.');

export default {
  calls: {
    searchNumbers: { input: z.object({ areaCode }), run: searchNumbers },
    orderNumber: { input: z.object({ e164: z.string().regex(/^\+1\d{10}$/) }), run: orderNumber },
  },
  jobs: {
    activateNumber,
    endNumberGrace: { run: (ctx, job) => job.finish((tx) => releaseHolding(ctx, tx, job.userId)) },
    returnNumber: { run: (ctx, job) => ctx.numbers.release(job.data) },
  },
  eraseAccount: (ctx, uid) => ctx.db.transaction((tx) => releaseHolding(ctx, tx, uid)),
};
