import { cp, mkdir, readdir, readFile } from 'node:fs/promises';
import { createServer as createHttpsServer } from 'node:https';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { LOOPBACK, ROOT } from '../../../dev/launcher/addresses.js';
import { HYLAFAX, NGINX_STREAM_MODULE } from './programs.js';
import { LOGIN } from './workspace.js';

export const BUSY_NUMBER = '+12025550191';
const NOTICE_SECRET = 'a notice secret for the peer tests only';

const EXAMPLE = join(ROOT, 'deploy/fax-host');
const LINE_SCRIPT = fileURLToPath(new URL('fax-line.sh', import.meta.url));
const MODEMS = {
  ttyOUT: { port: 4570, farPort: 4571, config: 'RingsBeforeAnswer: 0' },
  ttyIN: { port: 4571, farPort: 4570, config: 'DynamicConfig: bin/busy-number' },
};
// iaxmodem answers "busy" for five seconds after each reset.
const MODEM_RESET_MS = 5500;

const lines = (...each) => `${each.join('\n')}\n`;
const SCRIPT = { mode: 0o755 };

/** HylaFAX's own spool, with the example configuration of deploy/fax-host laid over it. */
async function layOutSpool({ path, write, caFile }) {
  await cp(join(HYLAFAX, 'var/spool/hylafax'), path('spool'), { recursive: true });
  await cp(join(HYLAFAX, 'etc/hylafax/dialrules'), path('spool/etc/dialrules'));
  await cp(EXAMPLE, path('spool'), { recursive: true });
  await mkdir(path('locks'));

  const tools = join(HYLAFAX, 'usr/lib/hylafax/bin');
  const locks = `UUCPLockDir: ${path('locks')}`;
  const { stdout: hash } = await execa`openssl passwd -6 ${LOGIN.password}`;
  await write('spool/etc/config', lines(locks, `SendFaxCmd: ${tools}/faxsend`), { flag: 'a' });
  await write(
    'spool/etc/setup.cache',
    `SBIN=${tools} TIFFBIN=/usr/bin SED=sed CP=cp GREP=grep CAT=cat`,
  );
  await write('spool/etc/hosts.hfaxd', lines(`^${LOGIN.user}@:21:${hash}:${hash}`), {
    mode: 0o600,
  });
  await write('spool/etc/faxwren.secret', NOTICE_SECRET);
  await write(
    'spool/etc/faxwren.curl',
    lines(
      'url = https://localhost/carrier',
      `unix-socket = ${path('hook.sock')}`,
      `cacert = ${caFile}`,
      'noproxy = *',
    ),
  );
  await write('spool/bin/wedged', lines('#!/bin/sh'), SCRIPT);
  await write(
    'spool/bin/busy-number',
    lines('#!/bin/sh', `if [ "+$3" = ${BUSY_NUMBER} ]; then echo 'RejectCall: true'; fi`),
    SCRIPT,
  );

  const modemConfig = await readFile(join(EXAMPLE, 'etc/config.modem'), 'utf8');
  for (const [name, { port, farPort, config }] of Object.entries(MODEMS)) {
    await write(`spool/etc/config.${name}`, lines(modemConfig, locks, config));
    await write(
      `iaxmodem/${name}`,
      lines(
        `device /dev/${name}`,
        'owner uucp:uucp',
        'mode 660',
        `port ${port}`,
        'refresh 0',
        `server ${LOOPBACK}:${farPort}`,
        'codec slinear',
      ),
    );
  }
}

/** The example's TLS proxy, listening on a socket file, which is the one way into the namespace. */
async function layOutNginx({ path, write, server, ca }) {
  await write('faxwren/server.pem', server.cert);
  await write('faxwren/server.key', server.key);
  await write('faxwren/clients-ca.pem', ca);
  const stream = await readFile(join(EXAMPLE, 'nginx-stream.conf'), 'utf8');
  await write(
    'nginx.conf',
    lines(
      `load_module ${NGINX_STREAM_MODULE};`,
      `daemon off; error_log stderr; pid ${path('nginx.pid')}; events {}`,
      stream.replace('listen 4560', `listen unix:${path('fax.sock')}`),
    ),
  );
}

/** A real HylaFAX server whose one line leads back to itself: every number rings its second modem. */
export async function startFaxHost(workspace) {
  const { path } = workspace;
  await layOutSpool(workspace);
  await layOutNginx(workspace);

  const notices = [];
  const hook = createHttpsServer(workspace.server, async (request, response) => {
    notices.push({ headers: request.headers, body: await text(request) });
    response.end();
  });
  await workspace.listen(hook, path('hook.sock'));
  const relay = createServer({ allowHalfOpen: true, noDelay: true }, (socket) => {
    pipeline(socket, connect({ path: path('fax.sock'), allowHalfOpen: true }), socket, () => {});
  });
  const port = await workspace.listen(relay);

  async function modemsAreIdle() {
    const statusOf = (name) => readFile(path('spool/status', name), 'utf8').catch(() => '');
    const statuses = await Promise.all(Object.keys(MODEMS).map(statusOf));
    return statuses.every((status) => status.includes('Running and idle'));
  }
  const namespaces = ['--net', '--mount', '--pid', '--fork', '--kill-child'];
  const line = await workspace.run('unshare', [...namespaces, 'sh', LINE_SCRIPT, HYLAFAX], {
    until: modemsAreIdle,
  });
  const client = await workspace.issue('client', 'DNS:functions.faxwren.test');

  return {
    notices,
    settings: {
      HYLAFAX_URL: `tls://${LOOPBACK}:${port}`,
      HYLAFAX_CA: workspace.ca,
      HYLAFAX_CLIENT_CERTIFICATE: client.cert,
      HYLAFAX_CLIENT_KEY: client.key,
      HYLAFAX_USER: LOGIN.user,
      HYLAFAX_PASSWORD: LOGIN.password,
      CARRIER_NOTICE_SECRET: NOTICE_SECRET,
    },
    async lineIsFree() {
      await line.waitUntil(modemsAreIdle);
      await sleep(MODEM_RESET_MS);
    },
    /** Every job and document that the host still holds. */
    async leftovers() {
      const folders = ['tmp', 'docq', 'sendq', 'doneq', 'recvq'];
      const listings = await Promise.all(folders.map((name) => readdir(path('spool', name))));
      return listings.flat().filter((name) => name !== 'seqf');
    },
  };
}
