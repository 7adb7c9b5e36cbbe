import { describe } from 'vitest';
import { TROUBLED_NUMBERS } from '../../../dev/standIns/carrier.js';
import { createStandIns } from '../../../dev/standIns/index.js';
import { carrierContract, OUR_NUMBER } from './carrier.js';
import { keyServiceContract } from './keyService.js';
import { DKIM_RECORD, dnsContract, mailboxContract, mailerContract } from './mail.js';
import { mediaStoreContract } from './mediaStore.js';
import { numbersContract } from './numbers.js';
import { DEAD_TOKEN, pushContract } from './push.js';

// The real adapters run these same suites in tests/peers.
const { carrier, dns, keyService, mailbox, mailer, mediaStore, numbers, push } = createStandIns({
  callSeconds: 0.2,
});
const busyNumber = Object.keys(TROUBLED_NUMBERS).find(
  (number) => TROUBLED_NUMBERS[number] === 'busy',
);

numbers.ordered.add(OUR_NUMBER);
dns.publish(DKIM_RECORD.name, DKIM_RECORD.txt);
push.deadTokens.add(DEAD_TOKEN);

describe('the carrier stand-in', () => carrierContract({ ...carrier, busyNumber }));
describe('the numbers stand-in', () => numbersContract(numbers));
describe('the key service stand-in', () => keyServiceContract(keyService));
describe('the media store stand-in', () => mediaStoreContract(mediaStore));
describe('the mailer stand-in', () =>
  mailerContract({ ...mailer, lastSent: () => mailer.sent.at(-1) }));
describe('the mailbox stand-in', () => mailboxContract(mailbox));
describe('the DNS stand-in', () => dnsContract(dns));
describe('the push stand-in', () => pushContract(push));
