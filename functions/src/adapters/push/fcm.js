import { createHttpsService, isSuccess, unexpectedReply } from '../httpsService.js';

/** Android pushes, by FCM's HTTP v1 API. `credential` is the Firebase app's. */
export function createFcm({ url, credential, ca }) {
  const request = createHttpsService({ url, ca });

  async function post(json) {
    const authorization = `Bearer ${(await credential.getAccessToken()).access_token}`;
    return request('POST', 'messages:send', { headers: { authorization }, json });
  }

  return {
    async send({ token, body, data }) {
      const android = { priority: 'HIGH', notification: { channel_id: 'faxes' } };
      const reply = await post({ message: { token, data, notification: { body }, android } });
      if (isSuccess(reply)) return { dead: false };
      // A wrong address is a 404 too, and must not cost everyone their token.
      if (reply.status === 404 && reply.body.includes('"UNREGISTERED"')) return { dead: true };
      throw unexpectedReply(reply);
    },

    async check() {
      const reply = await post({ validate_only: true, message: { topic: 'check' } });
      if (!isSuccess(reply)) throw unexpectedReply(reply);
    },
  };
}
