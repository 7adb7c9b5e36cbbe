import { createApns } from './apns.js';
import { createFcm } from './fcm.js';

/** The push port. The app registers each platform's own token, so each goes to its own service. */
export function createPush({ apns, fcm }) {
  const services = { ios: createApns(apns), android: createFcm(fcm) };
  return {
    send: async ({ platform, ...message }) => services[platform].send(message),
    /** Fails unless the service accepts our credentials. No phone hears of it. */
    check: async ({ platform }) => services[platform].check(),
  };
}
