import { useCallback, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSelector } from 'react-redux';
import { toast } from '../../components';
import { ConfirmOutlet } from '../../context/ConfirmContext';
import { CoveredContext } from '../../context/CoveredContext';
import { usePorts } from '../../context/PortsContext';
import { selectIdlePolicy, selectIsRestored } from '../../features/Session/sessionSlice';
import { LockScreen } from './LockScreen';

function useAppLock() {
  const { presence } = usePorts();
  const { enabled, idleMinutes } = useSelector(selectIdlePolicy)?.appLock ?? {};
  const [lock, setLock] = useState(useSelector(selectIsRestored) ? { isReturn: true } : null);
  // Otherwise switching the lock on would find the launch's lock still waiting.
  if (lock && enabled === false) setLock(null);

  useEffect(() => {
    if (!enabled || lock) return undefined;
    return presence.watch((idleMs, { isReturn }) => {
      if (idleMs < idleMinutes * 60_000) return;
      Keyboard.dismiss();
      toast.hide();
      setLock({ isReturn });
    });
  }, [presence, enabled, idleMinutes, lock]);

  return { lock: enabled ? lock : null, unlock: useCallback(() => setLock(null), []) };
}

/** Covers the app instead of replacing it, so the user comes back to the same screen and typing. */
export function AppLock({ children }) {
  const { presence } = usePorts();
  const { lock, unlock } = useAppLock();
  const isLocked = Boolean(lock);
  return (
    // Touches and typing bubble up to here, from dialogs too.
    <View className="flex-1" onTouchStart={presence.touch} onChange={presence.touch}>
      <CoveredContext value={isLocked}>
        {/* Flattened while unlocked, it would detach every native screen each time it locks. */}
        <View className="flex-1" aria-hidden={isLocked} collapsable={false}>
          <ConfirmOutlet />
          {children}
        </View>
      </CoveredContext>
      {isLocked && (
        <View className="absolute inset-0">
          <LockScreen asksAtOnce={lock.isReturn} onUnlock={unlock} />
        </View>
      )}
    </View>
  );
}
