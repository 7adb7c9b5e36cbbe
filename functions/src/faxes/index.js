import { z } from 'zod';
import { faxIdInput } from '@faxwren/domain/sendingSchemas.js';
import { asPdfFile, faxPdf, viewFax } from './access.js';
import { deleteFax, eraseFaxes } from './erase.js';

const ACTION_BY_PURPOSE = { view: 'fax.pages_viewed', download: 'fax.downloaded' };

export default {
  calls: {
    viewFax: {
      input: faxIdInput,
      async run(ctx, caller, { faxId }) {
        await viewFax(ctx, caller, faxId);
      },
    },
    deleteFax: {
      input: faxIdInput,
      run: (ctx, caller, { faxId }) => deleteFax(ctx, caller, faxId),
    },
  },
  files: {
    'GET /faxes/:faxId/file': {
      input: faxIdInput.extend({ purpose: z.enum(['view', 'download']).default('download') }),
      run: async (ctx, caller, { faxId, purpose }) =>
        asPdfFile(await faxPdf(ctx, caller, faxId, ACTION_BY_PURPOSE[purpose])),
    },
  },
  jobs: { eraseFaxes: { run: eraseFaxes } },
};
