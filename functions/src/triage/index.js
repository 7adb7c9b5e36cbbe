import { faxIdInput } from '@faxwren/domain/sendingSchemas.js';
import { canSummarizeAgain, categorySchema } from '@faxwren/domain/triage.js';
import { requireUse } from '../core/rateLimit.js';
import { HOUR } from '../core/time.js';
import { changeReceivedFax } from '../receiving/receivedFax.js';
import { correctCategory, startTriage } from './results.js';
import { triageFax } from './triageFax.js';

const RETRY_LIMIT = {
  name: 'summarizeAgain',
  uses: 60,
  seconds: HOUR,
  message: 'You have asked for many summaries. Try again in an hour.',
};

async function summarizeAgain(ctx, caller, { faxId }) {
  await requireUse(ctx, RETRY_LIMIT, caller.uid);
  await changeReceivedFax(ctx, caller, faxId, (tx, fax) => {
    if (canSummarizeAgain(fax)) startTriage(ctx, tx, fax);
  });
}

export default {
  calls: {
    summarizeAgain: { input: faxIdInput, run: summarizeAgain },
    correctCategory: {
      input: faxIdInput.extend({ category: categorySchema }),
      run: (ctx, caller, { faxId, category }) =>
        changeReceivedFax(ctx, caller, faxId, (tx, fax) => correctCategory(ctx, tx, fax, category)),
    },
  },
  jobs: { triageFax },
  faxData: ['aiResults'],
};
