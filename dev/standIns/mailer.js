import { withOutage } from './outage.js';

export function createMailerStandIn({ clock }) {
  const sent = [];

  return {
    ...withOutage('mailer', {
      check() {},
      send(message) {
        sent.push({ ...message, at: clock.now() });
      },
    }),
    sent,
  };
}
