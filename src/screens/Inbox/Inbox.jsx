import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  IconButton,
  OfflineBanner,
  PagedList,
  TabFrame,
  useColumn,
} from '../../components';
import { useAccountQuery } from '../../services/Account/accountApi';
import { useInboxList } from '../../services/Inbox/useInboxList';
import { NumberReleaseNotice } from '../Billing/NumberReleaseNotice';
import { EmptyInbox } from './EmptyInbox';
import { FaxPane } from './FaxPane';
import { InboxFilterPills, NumberHero, SearchField } from './InboxHeader';
import { InboxRow } from './InboxRow';
import { useInboxFilters } from './useInboxFilters';
import { useIsSplit } from './useIsSplit';

/** Stays in view above the list as that scrolls. */
function Pinned({ children }) {
  return <View className={`pt-3 ${useColumn()}`}>{children}</View>;
}

function SideBySide({ faxId, onClose, children }) {
  const { t } = useTranslation('inbox');
  return (
    <View className={`flex-1 flex-row gap-5 ${useColumn()}`}>
      <View className="w-[38%] max-w-[460px]">{children}</View>
      <View className="flex-1 pt-4">
        {faxId ? (
          <FaxPane key={faxId} faxId={faxId} onClose={onClose} />
        ) : (
          <View className="mb-4 flex-1 justify-center rounded-2xl border border-dashed border-outline">
            <EmptyState
              icon="reader-outline"
              title={t('empty.noneOpen.title')}
              message={t('empty.noneOpen.message')}
            />
          </View>
        )}
      </View>
    </View>
  );
}

/** The fax that is open beside the list. Without room for that, it moves to a screen of its own. */
function useOpenFaxId(navigation, route) {
  const faxId = route.params?.faxId;
  const hasRoom = useIsSplit();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!faxId || hasRoom || !isFocused) return;
    navigation.setParams({ faxId: undefined });
    navigation.navigate('InboundFax', { faxId });
  }, [navigation, faxId, hasRoom, isFocused]);
  return faxId;
}

export function Inbox({ navigation, route }) {
  const { t } = useTranslation('inbox');
  const { data: account } = useAccountQuery();
  const filters = useInboxFilters();
  const list = useInboxList(filters.applied);
  const isSearching = filters.search !== null;
  const hasFaxes = filters.isNarrowed || list.items?.length !== 0;
  const openId = useOpenFaxId(navigation, route);
  const isSplit = useIsSplit() && (hasFaxes || Boolean(openId));

  const open = useCallback(
    (faxId) =>
      isSplit ? navigation.setParams({ faxId }) : navigation.navigate('InboundFax', { faxId }),
    [navigation, isSplit],
  );

  const header = [
    list.isOffline && <OfflineBanner key="offline" message={t('offlineMessage')} />,
    account?.number && !isSearching && <NumberHero key="number" number={account.number} />,
    account?.numberReleaseAt && (
      <NumberReleaseNotice
        key="release"
        account={account}
        onKeep={() => navigation.navigate('Plans')}
      />
    ),
    hasFaxes && !isSplit && <InboxFilterPills key="filters" filters={filters} />,
  ].filter(Boolean);

  const rows = (
    <PagedList
      list={list}
      gutters={!isSplit}
      header={header.length > 0 && header}
      empty={<EmptyInbox account={account} filters={filters} isOffline={list.isOffline} />}
      renderRow={(fax) => <InboxRow fax={fax} isOpen={fax.id === openId} onOpen={open} />}
    />
  );

  const searchToggle = (
    <IconButton
      icon={isSearching ? 'close' : 'search-outline'}
      label={isSearching ? t('finder.close') : t('search')}
      onPress={() => filters.setSearch(isSearching ? null : '')}
    />
  );

  return (
    <TabFrame
      title={t('title')}
      subtitle={t('subtitle')}
      actions={(hasFaxes || isSearching) && searchToggle}
      width={isSplit ? 'full' : 'wide'}
      scroll={false}
    >
      {isSearching && (
        <Pinned>
          <SearchField filters={filters} />
        </Pinned>
      )}
      {isSplit && (
        <Pinned>
          <InboxFilterPills filters={filters} />
        </Pinned>
      )}
      {isSplit ? (
        <SideBySide faxId={openId} onClose={() => open(undefined)}>
          {rows}
        </SideBySide>
      ) : (
        rows
      )}
    </TabFrame>
  );
}
