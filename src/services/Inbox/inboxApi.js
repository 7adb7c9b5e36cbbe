import { api } from '../api';
import { callable, liveDoc, liveList, portCall } from '../endpoints';

/** The one query behind the list, its filters and its search. */
const inboxQuery = ({ category, isUnread, terms = [], limit }, uid) => ({
  collection: 'faxes',
  where: [
    ['userId', '==', uid],
    ['direction', '==', 'in'],
    ...(category ? [['category', '==', category]] : []),
    ...(isUnread ? [['readAt', '==', null]] : []),
    ...terms.map((term) => [`searchTerms.${term}`, '==', true]),
  ],
  // Ordering a search would need an index for each word. Received faxes' ids run newest first.
  orderBy: terms.length > 0 ? [] : [['createdAt', 'desc']],
  limit,
});

const savedListKey = (uid) => `inbox:${uid}`;

export const {
  useInboxQuery,
  useTriageQuery,
  useSavedInboxQuery,
  useSaveInboxMutation,
  useMarkUnreadMutation,
  useSummarizeAgainMutation,
  useCorrectCategoryMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    inbox: build.query(liveList(inboxQuery)),
    triage: build.query(liveDoc(({ faxId }) => `aiResults/${faxId}`)),
    savedInbox: build.query({
      ...portCall(async ({ privateStorage }, _, { uid }) =>
        JSON.parse((await privateStorage.getItem(savedListKey(uid))) ?? '[]'),
      ),
      keepUnusedDataFor: 0,
    }),
    saveInbox: build.mutation(
      portCall(({ privateStorage }, faxes, { uid }) => {
        const rows = faxes.map(({ searchTerms, ...row }) => row);
        return privateStorage.setItem(savedListKey(uid), JSON.stringify(rows));
      }),
    ),
    markUnread: build.mutation(callable('markUnread')),
    summarizeAgain: build.mutation(callable('summarizeAgain')),
    correctCategory: build.mutation(callable('correctCategory')),
  }),
});
