import { format } from 'date-fns/format';
import { api } from '../api';
import { callable, liveList, portCall } from '../endpoints';

const today = () => format(Date.now(), 'yyyy-MM-dd');

async function exportAuditLog({ backend, sharing }, filters) {
  let csv = '';
  let cursor = null;
  do {
    const part = await backend.call('exportAuditLog', { ...filters, cursor });
    csv += part.csv;
    cursor = part.nextCursor;
  } while (cursor);
  const bytes = new TextEncoder().encode(csv);
  await sharing.share({ bytes, name: `faxwren-audit-log-${today()}.csv`, mimeType: 'text/csv' });
}

async function exportFaxes({ backend, sharing }, { first, last, number }) {
  const bytes = await backend.getBytes(`/exports/faxes?first=${first}&last=${last}`);
  const name = `faxwren-faxes-${today()}-part-${number}.zip`;
  await sharing.share({ bytes, name, mimeType: 'application/zip' });
}

export const {
  usePreviewRetentionMutation,
  useExtendRetentionMutation,
  useShortenRetentionMutation,
  useAuditEventsInfiniteQuery,
  useExportAuditLogMutation,
  useBaaRequestsQuery,
  useRequestBaaMutation,
  useFaxExportPlanQuery,
  useExportFaxesMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    previewRetention: build.mutation(callable('previewRetention')),
    extendRetention: build.mutation(callable('extendRetention')),
    shortenRetention: build.mutation(callable('shortenRetention')),
    auditEvents: build.infiniteQuery({
      ...portCall(({ backend }, { queryArg, pageParam }) =>
        backend.call('listAuditEvents', { ...queryArg, cursor: pageParam }),
      ),
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      keepUnusedDataFor: 0,
    }),
    exportAuditLog: build.mutation(portCall(exportAuditLog)),
    baaRequests: build.query(
      liveList((_, uid) => ({ collection: 'baaRequests', where: [['userId', '==', uid]] })),
    ),
    requestBaa: build.mutation(callable('requestBaa')),
    faxExportPlan: build.query({ ...callable('planFaxExport'), keepUnusedDataFor: 0 }),
    exportFaxes: build.mutation(portCall(exportFaxes)),
  }),
});
