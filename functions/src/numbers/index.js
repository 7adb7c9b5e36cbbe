import { z } from 'zod';
import { numberSearchSchema } from '@faxwren/domain/numberSearch.js';
import { activateNumber, orderNumber, searchNumbers } from './ordering.js';
import { releaseHolding } from './release.js';

export default {
  calls: {
    searchNumbers: { input: numberSearchSchema, run: searchNumbers },
    orderNumber: { input: z.object({ e164: z.string().regex(/^\+1\d{10}$/) }), run: orderNumber },
  },
  jobs: {
    activateNumber,
    endNumberGrace: { run: (ctx, job) => job.finish((tx) => releaseHolding(ctx, tx, job.userId)) },
    returnNumber: { run: (ctx, job) => ctx.numbers.release(job.data) },
  },
  eraseAccount: (ctx, uid) => ctx.db.transaction((tx) => releaseHolding(ctx, tx, uid)),
};
