import { expect, onTestFinished, test, vi } from 'vitest';
import { createPushBackend } from './pushHarness.js';
import { serve } from './servers.js';

test('no webhook secret, tool token or emailed code is stored or logged in clear', async () => {
  const t = await createPushBackend();
  onTestFinished(t.close);
  const office = await t.office();
  const sendMail = vi.spyOn(t.ctx.mailer, 'send');
  const url = await serve((_request, response) => response.status(503).end());

  const first = await office.call('saveWebhook', { url });
  const rotated = await office.call('rotateWebhookSecret');
  await office.setUp('hubspot');
  await office.call('sendEmailCode', { address: 'intake@clinic.test' });
  // The secrets are used too, by a push that works and a webhook that fails and waits to retry.
  await office.receive();

  const tokens = JSON.stringify(t.requests).match(/(access|refresh)-[\da-f]{8}/g);
  const [code] = sendMail.mock.calls[0][0].text.match(/\d{6}/);
  const dump = await t.dump();
  const everything = JSON.stringify([dump, t.logs]);

  expect(Object.keys(dump)).toEqual(
    expect.arrayContaining(['emailCodes', 'pushes', 'toolGrants', 'webhookDeliveries']),
  );
  for (const secret of [first.secret, rotated.secret, ...tokens]) {
    expect(everything).not.toContain(secret);
  }
  expect(everything).not.toMatch(new RegExp(`\\b${code}\\b`));
});
