import { useTranslation } from 'react-i18next';
import { Card, ErrorState, SkeletonList, Text, TextButton } from '../../components';
import { usePagedList } from '../../hooks/usePagedList';

const PAGE_SIZE = 8;

/** The newest rows of a live list, for a screen that does its own scrolling. */
export function RecentRows({ useListQuery, renderRow, emptyMessage }) {
  const { t } = useTranslation();
  const list = usePagedList(useListQuery, {}, PAGE_SIZE);
  if (list.error) return <ErrorState error={list.error} onRetry={list.refetch} />;
  if (!list.items) return <SkeletonList rows={2} />;
  return (
    <Card divided>
      {list.items.length === 0 && (
        <Text variant="small" tone="muted" className="py-6 text-center">
          {emptyMessage}
        </Text>
      )}
      {list.items.map(renderRow)}
      {(list.hasMore || list.isLoadingMore) && (
        <TextButton label={t('showMore')} busy={list.isLoadingMore} onPress={list.loadMore} />
      )}
    </Card>
  );
}
