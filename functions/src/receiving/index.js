import { faxIdInput } from '@faxwren/domain/sendingSchemas.js';
import { MINUTE } from '../core/time.js';
import { collectArrivals } from './collect.js';
import { receiveFax } from './intake.js';
import { markUnread } from './receivedFax.js';

export default {
  calls: { markUnread: { input: faxIdInput, run: markUnread } },
  jobs: { receiveFax: { run: receiveFax, retryAfter: [5, 30, 2 * MINUTE, 10 * MINUTE] } },
  everyMinute: collectArrivals,
  async onCarrierNotice(ctx, { attemptId }) {
    if (!attemptId) await collectArrivals(ctx);
  },
};
