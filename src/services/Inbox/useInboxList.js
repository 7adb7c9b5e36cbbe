import { searchTermsOf } from '@faxwren/domain/inboxSearch.js';
import { useEffect } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePagedList } from '../../hooks/usePagedList';
import { useInboxQuery, useSavedInboxQuery, useSaveInboxMutation } from './inboxApi';

const PAGE_SIZE = 25;
const UNREACHABLE = ['network', 'timeout'];

export const NO_FILTERS = { category: null, isUnread: false, terms: [] };

function matches(fax, { category, isUnread, terms }) {
  const found = searchTermsOf(fax);
  return (
    (!category || fax.category === category) &&
    (!isUnread || !fax.readAt) &&
    terms.every((term) => found[term] === true)
  );
}

/** Keeps the newest rows on the device, whichever filter is on. */
function useSavingOfNewest() {
  const { data: newest } = useInboxQuery({ ...NO_FILTERS, limit: PAGE_SIZE });
  const [save] = useSaveInboxMutation({ selectFromResult: () => ({}) });
  useEffect(() => {
    if (newest) save(newest);
  }, [newest, save]);
}

/** The live list for PagedList or, while `isOffline` leaves none, the one last saved. */
export function useInboxList(filters) {
  const live = usePagedList(useInboxQuery, filters, PAGE_SIZE);
  const isOffline = !useIsOnline() || UNREACHABLE.includes(live.error?.code);
  const { currentData: saved } = useSavedInboxQuery(undefined, { skip: !isOffline });
  useSavingOfNewest();

  if (!isOffline) return { ...live, isOffline };
  const kept = saved?.filter((fax) => fax.purgeAt > Date.now() && matches(fax, filters));
  return { items: live.items ?? kept, refetch: live.refetch, isOffline };
}
