import { createContext, useContext } from 'react';

export const PortsContext = createContext(null);

/** The outside world, as the entry handed it to App. */
export const usePorts = () => useContext(PortsContext);
