import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { withOutage } from './outage.js';

const SELECTOR = 'dev';

const newSigningKey = () =>
  generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'der' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });

/** The email-to-fax inbox. It also plays the sender's mail provider, who signs with DKIM. */
export function createMailboxStandIn({ clock, dns }) {
  const messages = new Map();
  let signingKey;

  /** Signs for the From domain, or `signingDomain`, and publishes the key. Options are mailauth's. */
  async function sign(raw, { signTime = clock.now(), ...signature } = {}) {
    // Loaded here because most runs never sign, and these two take a while to load.
    const [{ dkimSign }, { simpleParser }] = await Promise.all([
      import('mailauth'),
      import('mailparser'),
    ]);
    const { from } = await simpleParser(raw);
    const signingDomain = signature.signingDomain ?? from?.value[0]?.address?.split('@').at(-1);
    if (!signingDomain) return Buffer.from(raw);

    signingKey ??= newSigningKey();
    const { publicKey, privateKey } = signingKey;
    dns.publish(
      `${SELECTOR}._domainkey.${signingDomain}`,
      `v=DKIM1; k=rsa; p=${publicKey.toString('base64')}`,
    );
    const { signatures } = await dkimSign(raw, {
      signTime,
      signatureData: [{ selector: SELECTOR, privateKey, ...signature, signingDomain }],
    });
    return Buffer.concat([Buffer.from(signatures), Buffer.from(raw)]);
  }

  return {
    ...withOutage('mailbox', {
      list: () => [...messages].map(([ref, raw]) => ({ ref, size: raw.length })),
      fetch({ ref }) {
        if (!messages.has(ref)) throw new Error('The mailbox holds no such message.');
        return Buffer.from(messages.get(ref));
      },
      ack({ ref }) {
        messages.delete(ref);
      },
    }),
    messages,
    sign,
    async deliver(raw, { signed = false } = {}) {
      const ref = randomUUID();
      messages.set(ref, signed ? await sign(raw) : Buffer.from(raw));
      return ref;
    },
  };
}
