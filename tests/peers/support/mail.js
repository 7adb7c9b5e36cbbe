import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { execa } from 'execa';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../../../dev/launcher/addresses.js';
import { DKIM_RECORD } from '../../contracts/ports/mail.js';
import { freePort, isListening, LOGIN } from './workspace.js';

export async function startSmtp({ listen, server: { cert, key } }) {
  const received = [];
  const smtp = new SMTPServer({
    secure: true,
    cert,
    key,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, done) {
      if (username === LOGIN.user && password === LOGIN.password) done(null, { user: username });
      else done(new Error('Wrong user or password'));
    },
    async onData(stream, { envelope }, done) {
      const { subject, text, headerLines } = await simpleParser(stream);
      const headers = Object.fromEntries(headerLines.map(({ line }) => line.split(/: (.*)/s)));
      received.push({
        to: envelope.rcptTo.map(({ address }) => address).join(),
        subject,
        text,
        headers,
      });
      done();
    },
  });
  const port = await listen(smtp);
  return {
    received,
    settings: {
      SMTP_URL: `smtps://${LOOPBACK}:${port}`,
      SMTP_USER: LOGIN.user,
      SMTP_PASSWORD: LOGIN.password,
    },
  };
}

const dovecotConfig = ({ path, server }, port) => `
base_dir = ${path('dovecot')}
state_dir = ${path('dovecot')}
log_path = ${path('imap.log')}
protocols = imap
listen = ${LOOPBACK}
ssl = required
ssl_cert = <${server.certFile}
ssl_key = <${server.keyFile}
mail_location = maildir:${path('maildir')}
passdb {
  driver = static
  args = password=${LOGIN.password}
}
userdb {
  driver = static
  args = uid=nobody gid=nogroup
}
service imap-login {
  inet_listener imap {
    port = 0
  }
  inet_listener imaps {
    port = ${port}
  }
}
`;

export async function startDovecot(workspace) {
  const { run, write, path } = workspace;
  const port = await freePort();
  for (const name of ['new', 'cur', 'tmp']) await mkdir(path('maildir', name), { recursive: true });
  await execa`chown -R nobody:nogroup ${path('maildir')}`;
  const config = await write('dovecot.conf', dovecotConfig(workspace, port));
  await run('dovecot', ['-F', '-c', config], { until: () => isListening(port) });
  return {
    deliver: (raw) => write(`maildir/new/${randomUUID()}`, raw),
    settings: {
      IMAP_URL: `imaps://${LOOPBACK}:${port}`,
      IMAP_USER: LOGIN.user,
      IMAP_PASSWORD: LOGIN.password,
    },
  };
}

/** A name server that knows one record, and asks no other server. Gives its address. */
export async function startDnsmasq({ run }) {
  const port = await freePort();
  await run(
    'dnsmasq',
    [
      ...['--no-daemon', '--conf-file=/dev/null', '--no-resolv', '--no-hosts', '--local=/test/'],
      ...['--bind-interfaces', `--listen-address=${LOOPBACK}`, `--port=${port}`],
      `--txt-record=${DKIM_RECORD.name},${DKIM_RECORD.txt}`,
    ],
    { until: () => isListening(port) },
  );
  return `${LOOPBACK}:${port}`;
}
