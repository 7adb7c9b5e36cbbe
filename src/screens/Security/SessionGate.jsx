import { Fragment, useEffect } from 'react';
import { useSelector } from 'react-redux';
import { usePorts } from '../../context/PortsContext';
import { selectIdlePolicy, selectStanding } from '../../features/Session/sessionSlice';
import { AccountWatcher } from './AccountWatcher';
import { AppLock } from './AppLock';
import { IdleSignOut } from './IdleSignOut';
import { Opening } from './Opening';
import { useVaultConfirmation } from './useVaultConfirmation';
import { VaultGate } from './VaultGate';

/** Everything between a sign-in and the app: the vault, the phone's lock, the browser's idle limit. */
export function SessionGate({ children }) {
  const { deviceLock, screenCover } = usePorts();
  const standing = useSelector(selectStanding);
  const idlePolicy = useSelector(selectIdlePolicy);
  const Lock = deviceLock ? AppLock : Fragment;

  useVaultConfirmation();
  useEffect(() => screenCover.hold(), [screenCover]);

  return (
    <>
      {standing === null && <Opening />}
      {standing === 'locked' && <VaultGate />}
      {standing === 'open' && (
        <Lock>
          <AccountWatcher />
          {children}
        </Lock>
      )}
      {!deviceLock && idlePolicy?.signsOutWhenIdle && <IdleSignOut />}
    </>
  );
}
