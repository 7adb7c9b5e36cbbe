import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  coverWording,
  printCover,
  selectContentPages,
  selectDraft,
  selectTotals,
} from '../../features/Draft';
import { useAccountQuery } from '../../services/Account/accountApi';

/** The cover's file, which is printed again whenever what it says changes. */
function useCoverFile(isBeingEdited) {
  const dispatch = useDispatch();
  const { data: account } = useAccountQuery();
  const { pageCount } = useSelector(selectTotals);
  const cover = useSelector((state) => selectDraft(state).hasCover && selectDraft(state).cover);
  const printed = useSelector((state) => selectDraft(state).coverFile);
  const [failedWording, setFailedWording] = useState(null);

  const wording = cover && coverWording({ cover, pageCount, account, now: Date.now() });
  const file = printed?.wording === wording ? printed : null;
  const hasFailed = !file && failedWording === wording;
  const isDue = Boolean(cover) && !file && !hasFailed && !isBeingEdited;

  useEffect(() => {
    if (!isDue) return;
    const printing = dispatch(printCover(wording));
    printing.then(({ error, meta }) => error && !meta.aborted && setFailedWording(wording));
    return () => printing.abort();
  }, [dispatch, wording, isDue]);

  return { isOn: Boolean(cover), file, retry: hasFailed ? () => setFailedWording(null) : null };
}

/**
 * Every page of the fax in order. The cover comes first, and has no `source` until it is printed;
 * `retryCover` is there only if that failed.
 */
export function useFaxPages({ isEditingCover = false } = {}) {
  const content = useSelector(selectContentPages);
  const { isOn, file, retry } = useCoverFile(isEditingCover);
  const pages = useMemo(() => {
    const cover = {
      id: 'cover',
      isCover: true,
      source: file,
      pageIndex: 0,
      rotation: 0,
      corners: null,
    };
    return isOn ? [cover, ...content] : content;
  }, [isOn, file, content]);
  return { pages, retryCover: retry };
}
