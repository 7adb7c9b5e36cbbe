import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFaxQuery, useFaxViewQuery } from '../../services/Faxes/faxApi';
import { useTriageQuery } from '../../services/Inbox/inboxApi';

/** A received fax with its key `fields`, or why it can't be shown yet. */
export function useOpenFax(faxId) {
  const isOnline = useIsOnline();
  // Nothing of the fax is read until its view is in the audit log.
  const view = useFaxViewQuery({ faxId });
  const audited = view.isSuccess ? { faxId } : skipToken;
  const stored = useFaxQuery(audited);
  const triage = useTriageQuery(audited);
  const failed = [view, stored, triage].find(({ isError }) => isError);

  const wasOnline = useRef(isOnline);
  useEffect(() => {
    if (isOnline && !wasOnline.current) failed?.refetch();
    wasOnline.current = isOnline;
  }, [isOnline, failed]);

  const isReady = stored.currentData?.direction === 'in' && triage.currentData;
  return {
    fax: isReady ? { ...stored.currentData, fields: triage.currentData.fields } : null,
    isGone:
      ['not_found', 'invalid_request'].includes(view.error?.code) ||
      stored.currentData === null ||
      stored.currentData?.direction === 'out',
    isOnline,
    failed,
  };
}
