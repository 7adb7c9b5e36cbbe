import { z } from 'zod';
import { purgeExpiredFaxes } from './purge.js';
import { applyRetention, chooseRetention, previewRetention } from './settings.js';

const input = z.object({ days: z.int().min(1).max(3660) });

const choose =
  (mayShorten) =>
  (ctx, caller, { days }) =>
    chooseRetention(ctx, caller, { days, mayShorten });

export default {
  calls: {
    previewRetention: { input, run: previewRetention },
    extendRetention: { input, run: choose(false) },
    shortenRetention: { input, access: 'confirmed', run: choose(true) },
  },
  jobs: { redateFaxes: { run: applyRetention } },
  everyDay: purgeExpiredFaxes,
};
