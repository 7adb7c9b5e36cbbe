import { format } from 'date-fns/format';
import { api } from '../api';
import { callable, liveList, portCall } from '../endpoints';

export const {
  useSentFaxesQuery,
  useAttemptsQuery,
  useRetryFaxMutation,
  useCancelFaxMutation,
  useShareReceiptMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    sentFaxes: build.query(
      liveList(({ status, limit }, uid) => ({
        collection: 'faxes',
        where: [
          ['userId', '==', uid],
          ['direction', '==', 'out'],
          ...(status ? [['status', '==', status]] : []),
        ],
        orderBy: [['createdAt', 'desc']],
        limit,
      })),
    ),
    attempts: build.query(
      liveList(({ faxId }, uid) => ({
        collection: 'attempts',
        where: [
          ['userId', '==', uid],
          ['faxId', '==', faxId],
        ],
      })),
    ),
    retryFax: build.mutation(callable('retryFax')),
    cancelFax: build.mutation(callable('cancelFax')),
    shareReceipt: build.mutation(
      portCall(async ({ backend, sharing }, { faxId, completedAt }) =>
        sharing.share({
          bytes: await backend.getBytes(`/faxes/${faxId}/receipt`),
          name: `fax-receipt-${format(completedAt, 'yyyy-MM-dd-HHmm')}.pdf`,
          mimeType: 'application/pdf',
        }),
      ),
    ),
  }),
});
