import { format } from 'date-fns/format';
import { startDraftFrom } from '../../features/Draft';
import { AppError } from '../../utils/errors';
import { api } from '../api';
import { callable, liveDoc, portCall } from '../endpoints';

// Each opening is audited, so none is answered from the cache.
const uncached = { keepUnusedDataFor: 0 };

async function downloadPdf(backend, fax) {
  return {
    bytes: await backend.getBytes(`/faxes/${fax.id}/file?purpose=download`),
    name: `fax-${format(fax.createdAt, 'yyyy-MM-dd-HHmm')}.pdf`,
  };
}

/** What sent and received faxes have in common. */
export const {
  useFaxQuery,
  useFaxViewQuery,
  useFaxPagesQuery,
  useDeleteFaxMutation,
  useShareFaxMutation,
  useStartFaxMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    fax: build.query(liveDoc(({ faxId }) => `faxes/${faxId}`)),
    faxView: build.query({ ...callable('viewFax'), ...uncached }),
    faxPages: build.query({
      ...portCall(({ backend }, { faxId }) =>
        backend.getBytes(`/faxes/${encodeURIComponent(faxId)}/file?purpose=view`),
      ),
      ...uncached,
    }),
    deleteFax: build.mutation(callable('deleteFax')),
    shareFax: build.mutation(
      portCall(async ({ backend, sharing }, fax) =>
        sharing.share({ ...(await downloadPdf(backend, fax)), mimeType: 'application/pdf' }),
      ),
    ),
    startFax: build.mutation(
      portCall(async ({ backend }, { fax, to }, { dispatch }) =>
        dispatch(startDraftFrom({ to, ...(fax && (await downloadPdf(backend, fax))) }))
          .unwrap()
          .catch(({ code, message }) => Promise.reject(new AppError(code, message))),
      ),
    ),
  }),
});
