import { withOutage } from './outage.js';

/** Keeps what would have reached a phone. A token in `deadTokens` acts as an uninstalled app's. */
export function createPushStandIn({ clock }) {
  const sent = [];
  const deadTokens = new Set();

  return {
    ...withOutage('push', {
      check() {},
      send(message) {
        const dead = deadTokens.has(message.token);
        if (!dead) sent.push({ ...message, at: clock.now() });
        return { dead };
      },
    }),
    sent,
    deadTokens,
  };
}
