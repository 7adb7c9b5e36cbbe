import { api } from '../api';
import { callable, liveList } from '../endpoints';

const change = (build, name) => build.mutation({ ...callable(name), invalidatesTags: ['Webhook'] });

export const {
  useWebhookQuery,
  useSaveWebhookMutation,
  useRotateWebhookSecretMutation,
  useSetWebhookActiveMutation,
  useRemoveWebhookMutation,
  useSendTestWebhookMutation,
  useReplayWebhookMutation,
  useWebhookDeliveriesQuery,
} = api.enhanceEndpoints({ addTagTypes: ['Webhook'] }).injectEndpoints({
  endpoints: (build) => ({
    webhook: build.query({ ...callable('getWebhook'), providesTags: ['Webhook'] }),
    saveWebhook: change(build, 'saveWebhook'),
    rotateWebhookSecret: change(build, 'rotateWebhookSecret'),
    setWebhookActive: change(build, 'setWebhookActive'),
    removeWebhook: change(build, 'removeWebhook'),
    sendTestWebhook: build.mutation(callable('sendTestWebhook')),
    replayWebhook: build.mutation(callable('replayWebhook')),
    webhookDeliveries: build.query(
      liveList(({ limit }, uid) => ({
        collection: 'webhookDeliveries',
        where: [['userId', '==', uid]],
        orderBy: [['createdAt', 'desc']],
        limit,
      })),
    ),
  }),
});
