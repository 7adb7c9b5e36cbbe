import { useState } from 'react';

const PAGE_SIZE = 25;

/**
 * Pages a `liveList` query by raising its `limit`, so that every row on screen stays live.
 * The result fits the `list` prop of PagedList.
 */
export function usePagedList(useListQuery, filters = {}, pageSize = PAGE_SIZE) {
  const filterKey = JSON.stringify(filters);
  const [paging, setPaging] = useState({ filterKey, limit: pageSize });
  if (paging.filterKey !== filterKey) setPaging({ filterKey, limit: pageSize });

  const { limit } = paging;
  const { data, currentData, error, isFetching, refetch } = useListQuery({ ...filters, limit });
  const items = limit > pageSize ? data : currentData;
  const hasMore = items?.length >= limit;

  return {
    items,
    error,
    refetch,
    hasMore,
    isLoadingMore: isFetching && limit > pageSize,
    loadMore: () => hasMore && setPaging({ filterKey, limit: limit + pageSize }),
  };
}
