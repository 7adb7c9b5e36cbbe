import { useTranslation } from 'react-i18next';
import { usePushesQuery } from '../../../services/Integrations/pushesApi';
import { formatWhen } from '../../../utils/format';

const COUNTED = 100;

/** Gives a function that says in one line how a connection is doing. */
export function useActivity() {
  const { t } = useTranslation('integrations');
  const { data: held = [] } = usePushesQuery({ status: 'held', limit: COUNTED });

  return ({ id, status, lastPushAt }) => {
    const count = new Set(held.filter((push) => push.connectionId === id).map((push) => push.faxId))
      .size;
    if (count > 0)
      return held.length < COUNTED
        ? t('connection.waiting', { count })
        : t('connection.manyWaiting');
    if (status !== 'connected') return t('connection.onHold');
    return lastPushAt
      ? t('connection.lastPush', { when: formatWhen(lastPushAt) })
      : t('connection.noPushes');
  };
}
