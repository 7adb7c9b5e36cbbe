import { BROWSER_IDLE_MINUTES } from '@faxwren/domain/appLock.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Dialog } from '../../components';
import { usePorts } from '../../context/PortsContext';
import { endSession } from '../../features/Session/sessionThunks';

const LIMIT_MS = BROWSER_IDLE_MINUTES * 60_000;
const WARNING_MS = 60_000;

/** Signs an idle browser out after a minute's warning, keeping the draft. */
export function IdleSignOut() {
  const { t } = useTranslation('security');
  const dispatch = useDispatch();
  const { presence } = usePorts();
  const [isWarned, setWarned] = useState(false);

  useEffect(
    () =>
      presence.watch((idleMs) => {
        if (idleMs >= LIMIT_MS) dispatch(endSession({ reason: 'idle' }));
        else setWarned(idleMs >= LIMIT_MS - WARNING_MS);
      }),
    [dispatch, presence],
  );

  if (!isWarned) return null;
  const stay = () => setWarned(false);
  return (
    <Dialog
      icon="time-outline"
      tone="warning"
      title={t('idle.title')}
      message={t('idle.message')}
      actions={[{ label: t('idle.stay'), onPress: stay }]}
      onClose={stay}
    />
  );
}
