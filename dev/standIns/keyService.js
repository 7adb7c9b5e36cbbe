import { randomBytes, subtle } from 'node:crypto';
import { withOutage } from './outage.js';

const newMasterKey = () =>
  subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
const cipher = (iv, binding) => ({ name: 'AES-GCM', iv, additionalData: Buffer.from(binding) });

/** Wraps with AES-256-GCM under master keys that live only in this process. */
export function createKeyServiceStandIn() {
  const masterKeys = [newMasterKey()];

  return withOutage('key service', {
    async wrap(bytes, binding) {
      const version = masterKeys.length;
      const iv = randomBytes(12);
      const sealed = await subtle.encrypt(cipher(iv, binding), await masterKeys.at(-1), bytes);
      return [version, iv.toString('base64'), Buffer.from(sealed).toString('base64')].join(':');
    },
    async unwrap(wrapped, binding) {
      const [version, ...parts] = wrapped.split(':');
      const [iv, sealed] = parts.map((part) => Buffer.from(part, 'base64'));
      const masterKey = await masterKeys[version - 1];
      return Buffer.from(await subtle.decrypt(cipher(iv, binding), masterKey, sealed));
    },
    rotate() {
      masterKeys.push(newMasterKey());
    },
  });
}
