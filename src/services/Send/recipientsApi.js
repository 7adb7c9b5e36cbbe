import { api } from '../api';
import { liveList, portCall } from '../endpoints';

const MOST_RECIPIENTS = 100;

const recipientsApi = api.injectEndpoints({
  endpoints: (build) => ({
    recipients: build.query(
      liveList((_, uid) => ({
        collection: 'recipients',
        where: [['userId', '==', uid]],
        orderBy: [['lastUsedAt', 'desc']],
        limit: MOST_RECIPIENTS,
      })),
    ),
    nameRecipient: build.mutation(
      portCall(({ database }, { id, name }) => database.update(`recipients/${id}`, { name })),
    ),
    removeRecipient: build.mutation(
      portCall(({ database }, id) => database.remove(`recipients/${id}`)),
    ),
  }),
});

export const { useNameRecipientMutation, useRecipientsQuery, useRemoveRecipientMutation } =
  recipientsApi;
