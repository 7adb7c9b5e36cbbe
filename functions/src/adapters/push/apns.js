import { importPKCS8, SignJWT } from 'jose';
import { MINUTE, secondsBetween } from '../../core/time.js';
import { createHttpsService, isSuccess, unexpectedReply } from '../httpsService.js';

// APNs refuses a token older than an hour, and a new one more often than every 20 minutes.
const TOKEN_SECONDS = 40 * MINUTE;

/** iOS pushes, by APNs over HTTP/2. `topic` is the app's bundle identifier. */
export function createApns({ url, teamId, keyId, privateKey, topic, clock, ca }) {
  const request = createHttpsService({ url, ca, allowH2: true });
  let current;

  const signToken = async (issuedAt) =>
    new SignJWT({})
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setIssuedAt(issuedAt)
      .sign(await importPKCS8(privateKey, 'ES256'));

  function providerToken() {
    const now = clock.now();
    if (!current || secondsBetween(current.issuedAt, now) > TOKEN_SECONDS) {
      current = { issuedAt: now, token: signToken(now) };
    }
    return current.token;
  }

  const post = async (deviceToken, json) =>
    request('POST', `3/device/${encodeURIComponent(deviceToken)}`, {
      headers: {
        authorization: `bearer ${await providerToken()}`,
        'apns-topic': topic,
        'apns-push-type': 'alert',
      },
      json,
    });

  return {
    async send({ token, body, data }) {
      const reply = await post(token, { ...data, aps: { alert: { body }, sound: 'default' } });
      if (isSuccess(reply)) return { dead: false };
      // Not BadDeviceToken: every token gets that when the address is the sandbox's by mistake.
      if (reply.status === 410) return { dead: true };
      throw unexpectedReply(reply);
    },

    /** APNs has no dry run, so this pushes to a device that can't exist. */
    async check() {
      const reply = await post('0'.repeat(64), { aps: {} });
      if (!reply.body.includes('"BadDeviceToken"')) throw unexpectedReply(reply);
    },
  };
}
