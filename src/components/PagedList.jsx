import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { TextButton } from './Button';
import { useColumn } from './frames/FrameBody';
import { Divider } from './Rules';
import { ErrorState, SkeletonList } from './States';

function ListEnd({ list }) {
  const { t } = useTranslation();
  if (list.error) return <ErrorState error={list.error} onRetry={list.refetch} />;
  if (!list.items) return <SkeletonList />;
  if (!list.hasMore && !list.isLoadingMore) return null;
  return (
    <TextButton
      label={t('showMore')}
      busy={list.isLoadingMore}
      onPress={list.loadMore}
      className="mt-2"
    />
  );
}

/**
 * The rows of `usePagedList` as one card, with pull to refresh and the loading, empty and error
 * states. It does its own scrolling, so its frame takes `scroll={false}`.
 */
export function PagedList({ list, renderRow, header, empty, gutters = true }) {
  const { colors } = useTheme();
  const column = useColumn();
  const [isRefreshing, setRefreshing] = useState(false);
  const items = list.items ?? [];

  const refresh = async () => {
    setRefreshing(true);
    await list.refetch();
    setRefreshing(false);
  };

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View
          className={`bg-surface px-4 ${index === 0 ? 'rounded-t-2xl' : ''} ${index === items.length - 1 ? 'rounded-b-2xl' : ''}`}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      contentContainerClassName={`py-4 ${gutters ? column : ''}`}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header ? <View className="gap-2 pb-2">{header}</View> : null}
      ListEmptyComponent={list.items && !list.error ? empty : null}
      ListFooterComponent={<ListEnd list={list} />}
      onEndReached={list.loadMore}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.link} />
      }
    />
  );
}
