import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// The stored form is: version, nonce, ciphertext, tag.
const VERSION = 1;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const OPTIONS = { authTagLength: TAG_BYTES };

export const newDataKey = () => randomBytes(32);

/** AES-256-GCM. The result opens only with the same `binding`, so it can't pass for another. */
export function encrypt(key, binding, plain) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key, nonce, OPTIONS).setAAD(Buffer.from(binding));
  const body = [cipher.update(plain), cipher.final()];
  return Buffer.concat([Buffer.of(VERSION), nonce, ...body, cipher.getAuthTag()]);
}

export function decrypt(key, binding, sealed) {
  if (sealed[0] !== VERSION) throw new Error('Unknown ciphertext version');
  const nonce = sealed.subarray(1, 1 + NONCE_BYTES);
  const decipher = createDecipheriv('aes-256-gcm', key, nonce, OPTIONS)
    .setAAD(Buffer.from(binding))
    .setAuthTag(sealed.subarray(-TAG_BYTES));
  const plain = decipher.update(sealed.subarray(1 + NONCE_BYTES, -TAG_BYTES));
  decipher.final();
  return plain;
}
