import { once } from 'node:events';
import { checkServerIdentity, connect } from 'node:tls';
import { Client } from 'basic-ftp';
import { secureUrl, tlsOptions } from '../tls.js';

const TIMEOUT_MS = 20_000;
const DEFAULT_PORT = 4560;

/**
 * Gives `inSession(work)`, which runs `work` with a client that is signed in to hfaxd.
 *
 * hfaxd speaks a dialect of FTP with no TLS and a random data port. A TLS proxy on the fax host
 * carries both connections on one port and tells them apart by their server name.
 */
export function hfaxdSessions({ url, user, password, clientCertificate, clientKey, ca }) {
  const address = secureUrl(url, 'tls:');
  const host = address.hostname;
  const port = Number(address.port || DEFAULT_PORT);
  const tlsTo = (servername) => ({
    ...tlsOptions({ ca }),
    cert: clientCertificate,
    key: clientKey,
    servername,
    checkServerIdentity: (_route, certificate) => checkServerIdentity(host, certificate),
  });

  async function openDataConnection(ftp) {
    const reply = await ftp.request('EPSV');
    const [, dataPort] = /\|\|\|(\d+)\|/.exec(reply.message);
    ftp.dataSocket = connect(port, host, tlsTo(`p${dataPort}.fax`));
    await once(ftp.dataSocket, 'secureConnect', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return reply;
  }

  return async function inSession(work) {
    const client = new Client(TIMEOUT_MS);
    client.prepareTransfer = openDataConnection;
    client.availableListCommands = ['LIST'];
    client.parseList = (listing) => listing.split('\r\n').filter(Boolean);
    try {
      await client.connectImplicitTLS(host, port, tlsTo('ctl.fax'));
      await client.login(user, password);
      // Only an administrator may read and erase what the modems received.
      await client.send(`ADMIN ${password}`);
      await client.send('TYPE I');
      return await work(client);
    } finally {
      client.close();
    }
  };
}

/** Erases a file of the spool. One that is already gone is no error. */
export async function erase(client, path) {
  try {
    await client.remove(path);
  } catch (error) {
    if (!/^550 .*No such file/i.test(error.message)) throw error;
  }
}
