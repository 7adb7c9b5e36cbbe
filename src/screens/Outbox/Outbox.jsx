import { OUTBOUND_STATUSES } from '@faxwren/domain/faxState.js';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FilterPills, OfflineBanner, PagedList, TabFrame } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePagedList } from '../../hooks/usePagedList';
import { useSentFaxesQuery } from '../../services/Outbox/outboxApi';
import { SentFaxRow } from './SentFaxRow';

/** A filter lapses when it would hide a fax just sent from another screen, or no fax is left. */
function useStatusFilter() {
  const isFocused = useIsFocused();
  const newestId = useSentFaxesQuery({ limit: 1 }).data?.[0]?.id;
  const [filter, setFilter] = useState({ status: null, newestId });
  if (filter.newestId !== newestId)
    setFilter({ status: isFocused && newestId ? filter.status : null, newestId });
  return [filter.status, (status) => setFilter({ status, newestId })];
}

export function Outbox({ navigation }) {
  const { t } = useTranslation('outbox');
  const isOnline = useIsOnline();
  const [status, setStatus] = useStatusFilter();
  const list = usePagedList(useSentFaxesQuery, { status });
  const hasFaxes = status !== null || list.items?.length !== 0;

  const filters = [
    { value: null, label: t('all') },
    ...OUTBOUND_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
  ];
  const empty = status
    ? {
        icon: 'funnel-outline',
        tone: 'neutral',
        title: t(`noneWith.${status}`),
        action: { label: t('showAll'), variant: 'secondary', onPress: () => setStatus(null) },
      }
    : {
        icon: 'paper-plane-outline',
        title: t('empty.title'),
        message: t('empty.message'),
        action: { label: t('sendFax'), onPress: () => navigation.navigate('SendSources') },
      };

  return (
    <TabFrame title={t('title')} subtitle={t('subtitle')} scroll={false}>
      <PagedList
        list={list}
        header={
          <>
            {!isOnline && <OfflineBanner message={t('offlineMessage')} />}
            {hasFaxes && (
              <FilterPills
                label={t('filter')}
                options={filters}
                value={status}
                onChange={setStatus}
              />
            )}
          </>
        }
        empty={<EmptyState {...empty} />}
        renderRow={(fax) => (
          <SentFaxRow
            fax={fax}
            onPress={() => navigation.navigate('Transmission', { faxId: fax.id })}
          />
        )}
      />
    </TabFrame>
  );
}
