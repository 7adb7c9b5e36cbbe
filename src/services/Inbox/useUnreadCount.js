import { useInboxQuery } from './inboxApi';

/** Counting stops one past this, so that a large backlog costs no more reads than a small one. */
const MOST_UNREAD_SHOWN = 25;

export function useUnreadCount() {
  const { data } = useInboxQuery({ isUnread: true, limit: MOST_UNREAD_SHOWN + 1 });
  return data?.length ?? 0;
}

export const formatUnreadCount = (count) =>
  count > MOST_UNREAD_SHOWN ? `${MOST_UNREAD_SHOWN}+` : String(count);
