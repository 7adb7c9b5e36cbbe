import { z } from 'zod';
import { idSchema } from '@faxwren/domain/sendingSchemas.js';
import { webhookSchema } from '@faxwren/domain/webhook.js';
import { deliverWebhook, replayWebhook, sendTestWebhook, webhookNotices } from './delivery.js';
import {
  getWebhook,
  removeWebhook,
  rotateWebhookSecret,
  saveWebhook,
  setWebhookActive,
} from './endpoint.js';

export default {
  calls: {
    getWebhook: { run: getWebhook },
    saveWebhook: { input: webhookSchema, access: 'confirmed', run: saveWebhook },
    rotateWebhookSecret: { access: 'confirmed', run: rotateWebhookSecret },
    setWebhookActive: { input: z.object({ active: z.boolean() }), run: setWebhookActive },
    removeWebhook: { run: removeWebhook },
    sendTestWebhook: { run: sendTestWebhook },
    replayWebhook: { input: z.object({ deliveryId: idSchema }), run: replayWebhook },
  },
  jobs: { deliverWebhook: { run: deliverWebhook } },
  notices: webhookNotices,
  sealedFields: ['secret', 'previousSecret'].map((field) => ({ collection: 'webhooks', field })),
  faxData: ['webhookDeliveries'],
  accountData: ['webhooks', 'webhookDeliveries'],
};
