import { z } from 'zod';
import { cursorSchema } from '../core/paging.js';
import { deleteAccount, eraseAccount } from './deletion.js';
import { exportPart, planFaxExport } from './faxExport.js';

export default {
  calls: {
    planFaxExport: { run: planFaxExport },
    deleteAccount: {
      input: z.object({ proof: z.string().max(8192) }),
      access: 'confirmed',
      run: deleteAccount,
    },
  },
  files: {
    'GET /exports/faxes': {
      input: z.object({ first: cursorSchema, last: cursorSchema }),
      access: 'confirmed',
      run: exportPart,
    },
  },
  jobs: { eraseAccount: { run: eraseAccount } },
};
