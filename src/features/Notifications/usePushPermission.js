import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { usePorts } from '../../context/PortsContext';
import { registerDevice } from './pushRegistration';

/** This device's permission, read again on a return from Settings, and a way to ask for it. */
export function usePushPermission() {
  const dispatch = useDispatch();
  const { notifications } = usePorts();
  const [permission, setPermission] = useState(null);

  const adopt = useCallback(
    (answer) => {
      setPermission(answer);
      dispatch(registerDevice({ ask: false }));
    },
    [dispatch],
  );

  useEffect(() => {
    notifications.permission().then(setPermission);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') notifications.permission().then(adopt);
    });
    return () => subscription.remove();
  }, [notifications, adopt]);

  return { permission, ask: () => notifications.requestPermission().then(adopt) };
}
