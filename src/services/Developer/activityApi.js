import { api } from '../api';
import { callable, liveList } from '../endpoints';

export const { useApiUsageQuery, useApiActivityQuery } = api
  .enhanceEndpoints({ addTagTypes: ['ApiKeys'] })
  .injectEndpoints({
    endpoints: (build) => ({
      apiUsage: build.query({
        ...callable('apiUsage'),
        providesTags: ['ApiKeys'],
        keepUnusedDataFor: 0,
      }),
      apiActivity: build.query(
        liveList(({ limit }, uid) => ({
          collection: 'apiActivity',
          where: [['userId', '==', uid]],
          orderBy: [['at', 'desc']],
          limit,
        })),
      ),
    }),
  });
