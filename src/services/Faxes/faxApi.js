import { api } from '../api';
import { callable, liveDoc, portCall } from '../endpoints';

// Each opening is audited, so none is answered from the cache.
const uncached = { keepUnusedDataFor: 0 };

/** What sent and received faxes have in common. Each takes `{ faxId }`. */
export const { useFaxQuery, useFaxViewQuery, useFaxPagesQuery, useDeleteFaxMutation } =
  api.injectEndpoints({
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
    }),
  });
