import { createHttpsService, isSuccess, unexpectedReply } from './httpsService.js';

// The suffix keeps an id such as ".." from naming a folder.
const fileName = (id) => `${encodeURIComponent(id)}.bin`;

/** The media store port on one WebDAV collection. It only ever sees ciphertext. */
export function createWebdavStore({ url, user, password, ca }) {
  const authorization = `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`;
  const send = createHttpsService({ url, ca, headers: { authorization } });

  async function unlessMissing(method, id) {
    const reply = await send(method, fileName(id));
    if (reply.status === 404) return null;
    if (!isSuccess(reply)) throw unexpectedReply(reply);
    return reply.body;
  }

  return {
    async put(id, bytes) {
      const reply = await send('PUT', fileName(id), { body: bytes });
      if (!isSuccess(reply)) throw unexpectedReply(reply);
    },
    get: (id) => unlessMissing('GET', id),
    async delete(id) {
      await unlessMissing('DELETE', id);
    },
  };
}
