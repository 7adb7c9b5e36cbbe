import { parseSearch } from '@faxwren/domain/inboxSearch.js';
import { useEffect, useState } from 'react';
import { NO_FILTERS } from '../../services/Inbox/useInboxList';

const TYPING_PAUSE_MS = 250;

/** The filters in force, and the search box's text, which is null while the box is closed. */
export function useInboxFilters() {
  const [applied, setApplied] = useState(NO_FILTERS);
  const [search, setSearch] = useState(null);

  useEffect(() => {
    const apply = () => setApplied((others) => ({ ...others, terms: parseSearch(search ?? '') }));
    const timer = setTimeout(apply, search ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [search]);

  return {
    applied,
    isNarrowed: Boolean(applied.category || applied.isUnread || applied.terms.length),
    search,
    setSearch,
    change: (changes) => setApplied({ ...applied, ...changes }),
    clear() {
      setApplied(NO_FILTERS);
      setSearch(null);
    },
  };
}
