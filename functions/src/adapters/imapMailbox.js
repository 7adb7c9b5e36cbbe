import { secureUrl, tlsOptions } from './tls.js';

const DEFAULT_PORT = 993;
const TIMEOUT_MS = 30_000;

// A UID names the same message only while the mailbox keeps its UIDVALIDITY.
const refOf = ({ mailbox }, uid) => `${mailbox.uidValidity}-${uid}`;

function uidOf(client, ref) {
  const uid = /-(\d+)$/.exec(ref)?.[1];
  return ref === refOf(client, uid) ? uid : null;
}

/** The mailbox port on an IMAP inbox. Acknowledging a message erases it. */
export function createImapMailbox({ url, user, password, ca }) {
  const { hostname, port } = secureUrl(url, 'imaps:');

  async function inInbox(work) {
    const { ImapFlow } = await import('imapflow');
    const client = new ImapFlow({
      host: hostname,
      port: Number(port || DEFAULT_PORT),
      secure: true,
      auth: { user, pass: password },
      tls: tlsOptions({ ca }),
      connectionTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
      disableAutoIdle: true,
      logger: false,
    });
    // The command in progress rejects too; an unheard event would end the process.
    client.on('error', () => {});
    try {
      await client.connect();
      await client.mailboxOpen('INBOX');
      return await work(client);
    } finally {
      client.close();
    }
  }

  return {
    list: () =>
      inInbox(async (client) => {
        const messages = client.mailbox.exists ? await client.fetchAll('1:*', { size: true }) : [];
        return messages.map(({ uid, size }) => ({ ref: refOf(client, uid), size }));
      }),

    fetch: ({ ref }) =>
      inInbox(async (client) => {
        const uid = uidOf(client, ref);
        const message = uid && (await client.fetchOne(uid, { source: true }, { uid: true }));
        if (!message) throw new Error('The mailbox holds no such message.');
        return message.source;
      }),

    ack: ({ ref }) =>
      inInbox(async (client) => {
        const uid = uidOf(client, ref);
        if (uid && !(await client.messageDelete(uid, { uid: true }))) {
          throw new Error('The mailbox did not erase the message.');
        }
      }),
  };
}
