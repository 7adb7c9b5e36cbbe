import { useEffect } from 'react';
import { usePorts } from '../context/PortsContext';

/** Holds off the app lock while the user is busy without touching. A new `progress` renews that. */
export function useLockExcused(progress) {
  const { presence } = usePorts();
  useEffect(() => presence.excuse(), [presence, progress]);
}
