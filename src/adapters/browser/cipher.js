import { fromByteArray, toByteArray } from 'base64-js';
import { createStore, del, get, update } from 'idb-keyval';

const KEY_NAME = 'privateStorage';
const NONCE_BYTES = 12;

const keys = createStore('faxwren-keys', 'keys');
const utf8 = (text) => new TextEncoder().encode(text);
const gcm = (iv, binding) => ({ name: 'AES-GCM', iv, additionalData: utf8(binding) });

/** Read afresh each time, because another tab may make or destroy the key. */
async function loadKey() {
  const fresh = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  await update(KEY_NAME, (saved) => saved ?? fresh, keys);
  return get(KEY_NAME, keys);
}

/** AES-256-GCM under a key that the browser keeps and no script can export. */
export const cipher = {
  async seal(text, binding) {
    const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const sealed = await crypto.subtle.encrypt(gcm(nonce, binding), await loadKey(), utf8(text));
    return `${fromByteArray(nonce)}.${fromByteArray(new Uint8Array(sealed))}`;
  },
  async open(sealed, binding) {
    const key = await loadKey();
    try {
      const [nonce, body] = sealed.split('.').map((part) => toByteArray(part));
      return new TextDecoder().decode(await crypto.subtle.decrypt(gcm(nonce, binding), key, body));
    } catch {
      return null;
    }
  },
  destroyKey: () => del(KEY_NAME, keys),
};
