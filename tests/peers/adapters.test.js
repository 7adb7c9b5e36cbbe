import { createServer } from 'node:tls';
import { afterAll, describe, expect, test } from 'vitest';
import { createDnsResolver } from '../../functions/src/adapters/dnsResolver.js';
import { carrierContract, OUR_NUMBER } from '../contracts/ports/carrier.js';
import { keyServiceContract } from '../contracts/ports/keyService.js';
import { dnsContract, mailboxContract, mailerContract } from '../contracts/ports/mail.js';
import { mediaStoreContract } from '../contracts/ports/mediaStore.js';
import { LIVE_TOKEN, pushContract } from '../contracts/ports/push.js';
import { BUSY_NUMBER } from './support/faxHost.js';
import { startDnsmasq } from './support/mail.js';
import { startPeers } from './support/peers.js';

const { portsWith, workspace, faxHost, smtp, dovecot, pushServices, stop } = await startPeers();
afterAll(stop);
const ports = portsWith({});
const dns = createDnsResolver({ servers: [await startDnsmasq(workspace)] });

describe('the transit adapter on Vault', () => keyServiceContract({ port: ports.keyService }));
describe('the IMAP adapter on Dovecot', () => mailboxContract({ ...dovecot, port: ports.mailbox }));
describe('the DNS adapter on dnsmasq', () => dnsContract({ port: dns }));

describe('the WebDAV adapter on rclone', () => {
  mediaStoreContract({ port: ports.mediaStore });

  test('a wrong password is an error, not a missing file', async () => {
    const { mediaStore } = portsWith({ WEBDAV_PASSWORD: 'wrong' });
    await expect(mediaStore.get('any')).rejects.toMatchObject({ code: 401 });
  });
});

describe('the SMTP adapter', () => {
  mailerContract({ port: ports.mailer, lastSent: () => smtp.received.at(-1) });

  test('a line break in the subject adds no header and no recipient', async () => {
    await ports.mailer.send({
      to: 'dana@clinic.test',
      subject: 'Hi\r\nBcc: eve@else.test',
      text: 'Hi',
    });
    expect(smtp.received.at(-1)).toMatchObject({
      to: 'dana@clinic.test',
      subject: 'Hi Bcc: eve@else.test',
    });
  });
});

describe('the push adapter', () => {
  pushContract({ ...pushServices, port: ports.push });
  const message = { token: LIVE_TOKEN, body: 'New fax, 1 page', data: {} };

  test('APNs gets the same provider token again', async () => {
    await Promise.all([1, 2].map(() => ports.push.send({ ...message, platform: 'ios' })));
    const [first, second] = pushServices.sent.slice(-2);
    expect(second.authorization).toBe(first.authorization);
  });

  test('our own wrong settings are errors, not dead tokens', async () => {
    const { push } = portsWith({
      APNS_KEY_ID: 'WRONG',
      FCM_URL: `${pushServices.settings.FCM_URL}x`,
    });
    await expect(push.send({ ...message, platform: 'ios' })).rejects.toMatchObject({ code: 403 });
    await expect(push.send({ ...message, platform: 'android' })).rejects.toMatchObject({
      code: 404,
    });
  });
});

describe('the HylaFAX adapter', () => {
  carrierContract({ ...faxHost, port: ports.carrier, busyNumber: BUSY_NUMBER });

  test.for([
    ['password', { HYLAFAX_PASSWORD: 'wrong' }],
    [
      'client certificate',
      {
        HYLAFAX_CLIENT_CERTIFICATE: workspace.stranger.cert,
        HYLAFAX_CLIENT_KEY: workspace.stranger.key,
      },
    ],
  ])('with the wrong %s, a fax is known not to be sent', async ([, changes]) => {
    const call = {
      attemptId: 'refused',
      from: OUR_NUMBER,
      to: OUR_NUMBER,
      document: Buffer.from('x'),
    };
    await expect(portsWith(changes).carrier.submit(call)).rejects.toMatchObject({ notSent: true });
  });

  test('once they are forgotten, no call has left a copy on the host', async () => {
    expect(await faxHost.leftovers()).toEqual([]);
  });
});

describe.for([
  ['an untrusted certificate', workspace.stranger, /self.signed/],
  ["another host's certificate", await workspace.issue('other', 'DNS:other.test'), /altnames/],
  [
    'TLS 1.1',
    { ...workspace.server, minVersion: 'TLSv1', maxVersion: 'TLSv1.1' },
    /protocol version/,
  ],
])('a server with %s', async ([, options, reason]) => {
  const port = await workspace.listen(createServer(options));

  test.for([
    ['HYLAFAX_URL', 'tls', ({ carrier }) => carrier.listInbound()],
    ['TRANSIT_URL', 'https', ({ keyService }) => keyService.wrap(Buffer.alloc(32), 'check')],
    ['WEBDAV_URL', 'https', ({ mediaStore }) => mediaStore.get('any')],
    ['SMTP_URL', 'smtps', ({ mailer }) => mailer.check()],
    ['IMAP_URL', 'imaps', ({ mailbox }) => mailbox.list()],
    ['FCM_URL', 'https', ({ push }) => push.check({ platform: 'android' })],
    ['APNS_URL', 'https', ({ push }) => push.check({ platform: 'ios' })],
  ])('is refused at %s', async ([setting, scheme, use]) => {
    await expect(use(portsWith({ [setting]: `${scheme}://127.0.0.1:${port}` }))).rejects.toThrow(
      reason,
    );
  });
});
