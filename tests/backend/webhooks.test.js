import { beforeEach, expect, test } from 'vitest';
import { sign, unixSeconds } from '../../functions/src/core/signature.js';
import { DAY, HOUR } from '../../functions/src/core/time.js';
import { createHooksApp } from '../../functions/src/handlers/hooks.js';
import { faxTiff } from '../support/documents.js';
import { examplesIn, expectToFit, openapi } from './apiDocs.js';
import { createTestBackend, TEST_RECIPIENT } from './harness.js';
import { serve } from './servers.js';

const [verifier] = examplesIn('js');
const { isFromFaxwren } = await import(`data:text/javascript,${encodeURIComponent(verifier)}`);

let t;
let account;
let secret;
let received;
let answer;

beforeEach(async () => {
  t = await createTestBackend();
  account = await t.account({ plan: 'paid', withNumber: true });
  received = [];
  answer = 200;
  const url = await serve(({ headers, rawBody, body }, response) => {
    received.push({ headers, rawBody, event: body, at: t.ctx.clock.now() });
    response.status(answer).location('/elsewhere').end();
  });
  ({ secret } = await t.call(account, 'saveWebhook', { url }));
});

const verifies = (key, { headers, rawBody } = received.at(-1)) =>
  isFromFaxwren(key, headers, rawBody);

async function sendTest() {
  await t.call(account, 'sendTestWebhook');
  await t.runJobs();
}

test("each event arrives without content, and passes the docs' own check", async () => {
  t.standIns.carrier.script(TEST_RECIPIENT, [{ code: 'delivered' }, { code: 'not_fax' }]);
  for (const pages of [1, 2]) {
    await t.send(account, { pages });
    await t.advance(10);
  }
  t.standIns.carrier.receive({
    to: account.number,
    from: TEST_RECIPIENT,
    document: await faxTiff(),
  });
  await t.advance(1);

  expect(received.map(({ event }) => event.type)).toEqual([
    'fax.delivered',
    'fax.failed',
    'fax.received',
  ]);
  for (const request of received) {
    expectToFit(openapi.components.schemas.Event, request.event);
    expect(Object.keys(request.event.data)).toEqual([
      'faxId',
      'direction',
      'status',
      'pageCount',
      'resultCode',
    ]);
    expect(verifies(secret, request)).toBe(true);
    expect(verifies(secret, { ...request, rawBody: `${request.rawBody} ` })).toBe(false);
  }
  expect(JSON.stringify(await t.dump())).not.toContain(secret);
});

test('a receiver that is down for 23 hours gets the event, freshly signed', async () => {
  answer = 503;
  await t.send(account);
  await t.advance(10);
  for (let hour = 0; hour < 23; hour++) await t.advance(HOUR);
  answer = 204;
  await t.advance(HOUR / 2 + 1);

  const { headers, rawBody, at } = received.at(-1);
  expect(unixSeconds(at) - headers['faxwren-timestamp']).toBeLessThan(300);
  expect(headers['faxwren-signature']).toBe(sign(secret, headers['faxwren-timestamp'], rawBody));
  expect(new Set(received.map(({ event }) => event.id)).size).toBe(1);
  expect(await t.list('webhookDeliveries')).toMatchObject([
    { status: 'delivered', tries: received.length },
  ]);
});

test('a redirect is a failure, retries stop after a day, and a replay sends the same event', async () => {
  answer = 307;
  await t.send(account);
  await t.advance(10);
  await t.advance(DAY);
  await t.advance(DAY);
  const [delivery] = await t.list('webhookDeliveries');
  expect(delivery).toMatchObject({ status: 'failed', httpStatus: 307 });
  expect(received).toHaveLength(2);

  answer = 200;
  await t.call(account, 'replayWebhook', { deliveryId: delivery.id });
  await t.runJobs();

  expect(received[2].event).toEqual(received[0].event);
  expect(await t.list('webhookDeliveries')).toMatchObject([{ status: 'delivered', tries: 3 }]);
});

test('a replay of an event that waits for its retry goes at once', async () => {
  answer = 500;
  await t.send(account);
  await t.advance(10);
  const [delivery] = await t.list('webhookDeliveries');

  answer = 200;
  await t.call(account, 'replayWebhook', { deliveryId: delivery.id });

  expect(await t.list('webhookDeliveries')).toMatchObject([{ status: 'delivered' }]);
});

test('after a rotation both secrets sign for a day', async () => {
  const { secret: fresh } = await t.call(account, 'rotateWebhookSecret');
  await sendTest();
  expect([verifies(fresh), verifies(secret), verifies('other')]).toEqual([true, true, false]);

  await t.advance(DAY + 1);
  await sendTest();
  const { headers, rawBody } = received.at(-1);
  expect(headers['faxwren-signature']).toBe(sign(fresh, headers['faxwren-timestamp'], rawBody));
});

test('the secret is given once, a bad URL is refused, and a paused webhook gets nothing', async () => {
  const { webhook } = await t.call(account, 'getWebhook');
  expect(Object.keys(webhook)).toEqual(['url', 'active', 'previousSecretUntil']);
  expect(await t.call(account, 'saveWebhook', { url: webhook.url })).toEqual({ secret: null });
  await expect(
    t.call(account, 'saveWebhook', { url: 'https://a:b@localhost/' }),
  ).rejects.toMatchObject({ code: 'bad_webhook_url' });

  await t.call(account, 'setWebhookActive', { active: false });
  await t.send(account);
  await t.advance(10);
  expect(received).toEqual([]);
});

test("the carrier's notice is heard only with a fresh signature", async () => {
  const url = `${await serve(createHooksApp(t.ctx))}/carrier`;
  async function notify(key, age) {
    const timestamp = unixSeconds(t.ctx.clock.now()) - age;
    const headers = {
      'Content-Type': 'application/json',
      'Faxwren-Timestamp': timestamp,
      'Faxwren-Signature': sign(key, timestamp, '{}'),
    };
    return (await fetch(url, { method: 'POST', headers, body: '{}' })).status;
  }
  const { carrierNoticeSecret } = t.ctx.settings;

  expect(await notify(carrierNoticeSecret, 0)).toBe(204);
  expect(await notify(carrierNoticeSecret, 400)).toBe(401);
  expect(await notify('a guess', 0)).toBe(401);
});
