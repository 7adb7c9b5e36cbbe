import { secureUrl, tlsOptions } from './tls.js';

const DEFAULT_PORT = 465;
const TIMEOUT_MS = 30_000;

/** The mailer port on SMTP with implicit TLS. */
export function createSmtpMailer({ url, user, password, from, ca }) {
  const { hostname, port } = secureUrl(url, 'smtps:');
  const server = {
    host: hostname,
    port: Number(port || DEFAULT_PORT),
    secure: true,
    auth: { user, pass: password },
    tls: tlsOptions({ ca }),
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };

  const connect = async () => (await import('nodemailer')).createTransport(server);

  return {
    /** Signs in, and sends nothing. */
    async check() {
      await (await connect()).verify();
    },

    async send({ to, subject, text, headers }) {
      const transport = await connect();
      await transport.sendMail({
        from: { name: 'Faxwren', address: from },
        // As an object it is one mailbox; as text it could be read as a list.
        to: { name: '', address: to },
        subject,
        text,
        headers,
      });
    },
  };
}
