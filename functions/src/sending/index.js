import { z } from 'zod';
import { faxIdInput, idSchema, renderingRequestSchema } from '@faxwren/domain/sendingSchemas.js';
import { forgetCall } from './callResults.js';
import { dial, pollNoticedCall } from './dial.js';
import { clearDraft, deleteOldRequests, startRendering, submitDraft } from './drafts.js';
import { renderingFile, renderingPictures, uploadPictures } from './previews.js';
import { faxReceipt } from './receipt.js';
import { renderDraft } from './renderDraft.js';
import { discardExpired, STAGING_COLLECTIONS } from './staging.js';
import { cancelFax, retryFax } from './transmissions.js';
import { saveUpload } from './uploads.js';

const source = z.object({ sourceId: idSchema });
const rendering = z.object({ renderingId: idSchema });
const pictureOptions = {
  width: z.coerce.number().int().min(16).max(1728).default(240),
  pageIndex: z.coerce.number().int().min(0).optional(),
};

export default {
  calls: {
    startRendering: { input: renderingRequestSchema, run: startRendering },
    submit: { input: z.object({ requestId: idSchema }), run: submitDraft },
    retryFax: { input: faxIdInput.extend({ maxCents: z.int().min(0) }), run: retryFax },
    cancelFax: { input: faxIdInput, run: cancelFax },
  },
  files: {
    'PUT /uploads/:sourceId': { input: source, run: saveUpload },
    'GET /uploads/:sourceId/pictures': {
      input: source.extend(pictureOptions),
      run: uploadPictures,
    },
    'GET /renderings/:renderingId/pictures': {
      input: rendering.extend(pictureOptions),
      run: renderingPictures,
    },
    'GET /renderings/:renderingId/file': { input: rendering, run: renderingFile },
    'GET /faxes/:faxId/receipt': { input: faxIdInput, run: faxReceipt },
  },
  jobs: { renderDraft, dial, forgetCall: { run: forgetCall }, clearDraft: { run: clearDraft } },
  onCarrierNotice: pollNoticedCall,
  everyMinute: discardExpired,
  everyDay: deleteOldRequests,
  faxData: ['attempts'],
  accountData: [...STAGING_COLLECTIONS, 'recipients', 'submissions', 'submitRequests'],
};
