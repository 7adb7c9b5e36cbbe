import { z } from 'zod';
import { createHttpsService, isSuccess, unexpectedReply } from './httpsService.js';

const base64 = (value) => Buffer.from(value).toString('base64');

/** The key service port on the transit API of OpenBao or Vault. `url` is the engine's mount. */
export function createTransitKeys({ url, key, token, ca }) {
  const send = createHttpsService({ url, ca, headers: { 'x-vault-token': token } });
  const name = encodeURIComponent(key);

  async function post(path, json) {
    const reply = await send('POST', path, { json });
    if (!isSuccess(reply)) throw unexpectedReply(reply);
    return reply.body;
  }

  async function transform(operation, fields, binding, resultField) {
    const body = await post(`${operation}/${name}`, {
      ...fields,
      associated_data: base64(binding),
    });
    return z.string().parse(JSON.parse(body).data?.[resultField]);
  }

  return {
    wrap: (bytes, binding) =>
      transform('encrypt', { plaintext: base64(bytes) }, binding, 'ciphertext'),
    unwrap: async (ciphertext, binding) =>
      Buffer.from(await transform('decrypt', { ciphertext }, binding, 'plaintext'), 'base64'),
    async rotate() {
      await post(`keys/${name}/rotate`, {});
    },
  };
}
