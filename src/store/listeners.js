import { createListenerMiddleware } from '@reduxjs/toolkit';

const registered = [];

/** Registers a listener, as a module loads, for each store made afterwards. `extra` is the ports. */
export const startListening = (listener) => registered.push(listener);

export function createListeners(ports) {
  const listeners = createListenerMiddleware({ extra: ports });
  registered.forEach((listener) => listeners.startListening(listener));
  return listeners;
}
