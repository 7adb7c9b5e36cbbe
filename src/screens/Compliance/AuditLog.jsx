import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, InnerFrame, PagedList, SettingRow } from '../../components';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import {
  useAuditEventsInfiniteQuery,
  useExportAuditLogMutation,
} from '../../services/Compliance/complianceApi';
import { formatDateTime, formatShortId, joinDetails } from '../../utils/format';
import { AuditFilters } from './AuditFilters';
import { HipaaOnly } from './HipaaOnly';

const ACTOR_ICONS = {
  app: 'phone-portrait-outline',
  api: 'code-slash-outline',
  email: 'mail-outline',
  system: 'cog-outline',
};
const WORTH_A_LOOK = /failed|refused|\.locked/;

function EventRow({ action, actor, at, ip, faxId }) {
  const { t } = useTranslation('compliance');
  const fax = faxId && t('audit.fax', { id: formatShortId(faxId) });
  return (
    <SettingRow
      icon={ACTOR_ICONS[actor]}
      tone={WORTH_A_LOOK.test(action) ? 'warning' : 'neutral'}
      title={t(`actions.${action}`, { defaultValue: action })}
      subtitle={`${formatDateTime(at)}\n${joinDetails(t(`actors.${actor}`), ip, fax)}`}
    />
  );
}

function useEventList(filters) {
  const query = useAuditEventsInfiniteQuery(filters);
  return {
    items: query.currentData?.pages.flatMap((page) => page.items),
    error: query.error,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => query.hasNextPage && !query.isFetching && query.fetchNextPage(),
  };
}

function Events() {
  const { t } = useTranslation('compliance');
  const [filters, setFilters] = useState({});
  const [isFiltering, setFiltering] = useState(false);
  const [exportLog, exporting] = useToastedMutation(useExportAuditLogMutation());
  const list = useEventList(filters);
  const count = Object.values(filters).filter(Boolean).length;

  function apply(chosen) {
    setFilters(chosen);
    setFiltering(false);
  }

  const header = (
    <View className="gap-3 pb-1">
      <View className="flex-row justify-between gap-3">
        <Button
          label={count > 0 ? t('audit.filtered', { count }) : t('audit.filter')}
          icon="options-outline"
          variant="secondary"
          size="small"
          aria-expanded={isFiltering}
          onPress={() => setFiltering(!isFiltering)}
        />
        <Button
          label={t('audit.export')}
          icon="download-outline"
          size="small"
          busy={exporting.isLoading}
          onPress={() => exportLog(filters)}
        />
      </View>
      <AuditFilters isOpen={isFiltering} onApply={apply} />
    </View>
  );

  return (
    <InnerFrame title={t('audit.title')} subtitle={t('audit.subtitle')} scroll={false}>
      <PagedList
        list={list}
        header={header}
        renderRow={(event) => <EventRow {...event} />}
        empty={
          <EmptyState
            icon="list-outline"
            title={t('audit.emptyTitle')}
            message={t('audit.emptyMessage')}
          />
        }
      />
    </InnerFrame>
  );
}

export function AuditLog() {
  const { t } = useTranslation('compliance');
  return (
    <HipaaOnly title={t('audit.title')}>
      <Events />
    </HipaaOnly>
  );
}
