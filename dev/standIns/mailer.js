import { withOutage } from './outage.js';

export function createMailerStandIn({ clock }) {
  const sent = [];

  return {
    ...withOutage('mailer', {
      send(message) {
        sent.push({ ...message, at: clock.now() });
      },
    }),
    sent,
  };
}
