import { generateKeyPairSync } from 'node:crypto';
import { createSecureServer } from 'node:http2';
import { createServer } from 'node:https';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import { LOOPBACK } from '../../../dev/launcher/addresses.js';
import { DEAD_TOKEN, LIVE_TOKEN } from '../../contracts/ports/push.js';

// Neither service has an emulator. These two servers follow their documented requests and errors.

const APPLE = {
  APNS_TEAM_ID: 'TEAM123456',
  APNS_KEY_ID: 'KEY1234567',
  APNS_TOPIC: 'test.faxwren.app',
};
const ACCESS_TOKEN = 'peer-access-token';

export const firebaseCredential = {
  getAccessToken: async () => ({ access_token: ACCESS_TOKEN, expires_in: 3600 }),
};

const fcmRequest = z.strictObject({
  validate_only: z.boolean().optional(),
  message: z
    .strictObject({
      token: z.string(),
      topic: z.string(),
      data: z.record(z.string(), z.string()),
      notification: z.strictObject({ title: z.string(), body: z.string() }).partial(),
      android: z.strictObject({
        priority: z.enum(['NORMAL', 'HIGH']),
        notification: z.strictObject({ channel_id: z.string() }),
      }),
    })
    .partial()
    .refine(({ token, topic }) => Boolean(token) !== Boolean(topic)),
});

const fcmError = (code, status, details = []) => [code, { error: { code, status, details } }];

async function answerAsFcm(request, sent) {
  const { data: body } = fcmRequest.safeParse(await json(request));
  if (request.url !== '/v1/projects/demo-peers/messages:send') return fcmError(404, 'NOT_FOUND');
  if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`)
    return fcmError(401, 'UNAUTHENTICATED');
  if (!body) return fcmError(400, 'INVALID_ARGUMENT');

  const { token, notification, data } = body.message;
  if (token === DEAD_TOKEN) {
    const type = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
    return fcmError(404, 'NOT_FOUND', [{ '@type': type, errorCode: 'UNREGISTERED' }]);
  }
  if (!body.validate_only) sent.push({ platform: 'android', token, body: notification.body, data });
  return [200, { name: 'projects/demo-peers/messages/1' }];
}

async function answerAsApns(request, sent, publicKey) {
  const { headers } = request;
  const { aps, ...data } = await json(request);
  const rules = { algorithms: ['ES256'], issuer: APPLE.APNS_TEAM_ID, maxTokenAge: '1h' };
  const provider = await jwtVerify(
    headers.authorization.replace(/^bearer /, ''),
    publicKey,
    rules,
  ).catch(() => null);
  if (provider?.protectedHeader.kid !== APPLE.APNS_KEY_ID)
    return [403, { reason: 'InvalidProviderToken' }];
  if (headers['apns-topic'] !== APPLE.APNS_TOPIC) return [400, { reason: 'BadTopic' }];
  if (headers['apns-push-type'] !== 'alert') return [400, { reason: 'InvalidPushType' }];

  const token = request.url.replace('/3/device/', '');
  if (token === DEAD_TOKEN) return [410, { reason: 'Unregistered', timestamp: Date.now() }];
  if (token !== LIVE_TOKEN) return [400, { reason: 'BadDeviceToken' }];
  sent.push({
    platform: 'ios',
    token,
    body: aps.alert.body,
    data,
    authorization: headers.authorization,
  });
  return [200];
}

const serving = (answer) => async (request, response) => {
  const [status, body] = await answer(request);
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
};

export async function startPushServices({ listen, server }) {
  const sent = [];
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const fcmPort = await listen(
    createServer(
      server,
      serving((request) => answerAsFcm(request, sent)),
    ),
  );
  // Like APNs, this one speaks HTTP/2 only.
  const apnsPort = await listen(
    createSecureServer(
      server,
      serving((request) => answerAsApns(request, sent, publicKey)),
    ),
  );

  return {
    sent,
    settings: {
      ...APPLE,
      APNS_URL: `https://${LOOPBACK}:${apnsPort}`,
      APNS_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      FCM_URL: `https://${LOOPBACK}:${fcmPort}/v1/projects/demo-peers`,
    },
  };
}
