import { createCarrierStandIn } from './carrier.js';
import { createClockStandIn } from './clock.js';
import { createDnsStandIn } from './dns.js';
import { createKeyServiceStandIn } from './keyService.js';
import { createMailboxStandIn } from './mailbox.js';
import { createMailerStandIn } from './mailer.js';
import { createMediaStoreStandIn } from './mediaStore.js';
import { createNumbersStandIn } from './numbers.js';
import { createPushStandIn } from './push.js';
import { createStoreStandIn } from './store.js';

/** Every stand-in by the name of its port. Each is `{port, ...controls}`. */
export function createStandIns({ clock = createClockStandIn(), callSeconds } = {}) {
  const numbers = createNumbersStandIn();
  const dns = createDnsStandIn();
  const isOurNumber = (e164) => numbers.ordered.has(e164);

  return {
    clock,
    numbers,
    dns,
    carrier: createCarrierStandIn({ clock, isOurNumber, callSeconds }),
    mediaStore: createMediaStoreStandIn(),
    keyService: createKeyServiceStandIn(),
    billing: createStoreStandIn({ clock }),
    push: createPushStandIn({ clock }),
    mailer: createMailerStandIn({ clock }),
    mailbox: createMailboxStandIn({ clock, dns }),
  };
}

/** The ports alone, ready to hand to the backend. */
export const portsOf = (standIns) =>
  Object.fromEntries(Object.entries(standIns).map(([name, { port }]) => [name, port]));
