import { rootCertificates } from 'node:tls';
import { getFirestore } from 'firebase-admin/firestore';
import { write } from 'firebase-functions/logger';
import { createDnsResolver } from './adapters/dnsResolver.js';
import { createHylafaxCarrier } from './adapters/hylafax/index.js';
import { createImapMailbox } from './adapters/imapMailbox.js';
import { createNumberPool } from './adapters/numberPool.js';
import { createOutboundHttp } from './adapters/outboundHttp.js';
import { createPush } from './adapters/push/index.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { createBuiltInSummarizer } from './adapters/summarizer/builtIn.js';
import { createModelServerSummarizer } from './adapters/summarizer/modelServer.js';
import { systemClock } from './adapters/systemClock.js';
import { createTransitKeys } from './adapters/transitKeys.js';
import { createWebdavStore } from './adapters/webdavStore.js';

export const firebaseParts = (app) => ({
  firestore: getFirestore(app),
  credential: app.options.credential,
});

/** The real ports that need nothing but Firebase. */
export const createBasicPorts = ({ firestore }) => ({
  clock: systemClock,
  logSink: { write },
  numbers: createNumberPool({ firestore }),
});

/** Every real port, from the values of `readSettings`. None connects until it is used. */
export function createPorts(given, firebase) {
  const ca = given.PRIVATE_CA && [...rootCertificates, given.PRIVATE_CA];
  const server = (prefix) => ({
    url: given[`${prefix}_URL`],
    user: given[`${prefix}_USER`],
    password: given[`${prefix}_PASSWORD`],
    ca,
  });

  return {
    ...createBasicPorts(firebase),
    // No store is plugged in, so no purchase is ever verified.
    billing: null,
    carrier: createHylafaxCarrier({
      ...server('HYLAFAX'),
      ca: given.HYLAFAX_CA,
      clientCertificate: given.HYLAFAX_CLIENT_CERTIFICATE,
      clientKey: given.HYLAFAX_CLIENT_KEY,
    }),
    dns: createDnsResolver(),
    http: createOutboundHttp(),
    keyService: createTransitKeys({
      url: given.TRANSIT_URL,
      key: given.TRANSIT_KEY,
      token: given.TRANSIT_TOKEN,
      ca,
    }),
    mailbox: createImapMailbox(server('IMAP')),
    mailer: createSmtpMailer({ ...server('SMTP'), from: given.MAIL_FROM }),
    mediaStore: createWebdavStore(server('WEBDAV')),
    push: createPush({
      apns: {
        url: given.APNS_URL,
        teamId: given.APNS_TEAM_ID,
        keyId: given.APNS_KEY_ID,
        topic: given.APNS_TOPIC,
        privateKey: given.APNS_PRIVATE_KEY,
        clock: systemClock,
        ca,
      },
      fcm: { url: given.FCM_URL, credential: firebase.credential, ca },
    }),
    summarizer: given.MODEL_SERVER.url
      ? createModelServerSummarizer({ ...given.MODEL_SERVER, ca })
      : createBuiltInSummarizer(),
    settings: {
      apiUrl: given.API_URL,
      appUrl: given.APP_URL,
      carrierNoticeSecret: given.CARRIER_NOTICE_SECRET,
      emailToFaxAddress: given.EMAIL_TO_FAX_ADDRESS,
      peppers: given.PEPPERS,
      sharedNumber: given.SHARED_NUMBER,
      tools: given.TOOL_CLIENTS,
    },
  };
}
