import { once } from 'node:events';
import { createServer } from 'node:http';
import { textPdf } from '../support/documents.js';
import { MAIL_SHAPES } from '../support/mailShapes.js';
import { queueFax, unusedNumber } from './support/outbox.js';
import { DESKTOP, expect, expectAccessible, test } from './support/test.js';

test('a webhook is added, tested, replayed and given a new secret', async ({
  page,
  signIn,
  stack,
}) => {
  let status = 500;
  const receiver = createServer((_request, response) => response.writeHead(status).end());
  await once(receiver.listen(0, '127.0.0.1').unref(), 'listening');
  await page.setViewportSize(DESKTOP);
  const account = await signIn({ plan: 'paid' });
  const press = (name) => page.getByRole('button', { name, exact: true }).last().click();

  await page.getByRole('link', { name: 'Developer' }).click();
  await press('Add a webhook');
  await page.getByLabel('Webhook URL').fill('our server');
  await press('Save');
  await expect(page.getByText('Enter a full address')).toBeVisible();
  await page.getByLabel('Webhook URL').fill(`http://127.0.0.1:${receiver.address().port}/faxwren`);
  await press('Save');
  const secret = await page.getByTestId('webhook-secret').innerText();
  await expectAccessible(page);
  await press('Done');

  await press('Send a test event');
  await expect(page.getByText('answered 500')).toBeVisible();
  status = 204;
  await press('Replay webhook.test');
  await expect(page.getByText('answered 204 · 2 tries')).toBeVisible();
  await queueFax(stack, account, { to: unusedNumber(), pages: 1 });
  await expect(page.getByText('fax.delivered', { exact: true })).toBeVisible();

  await press('Rotate');
  await page.getByRole('dialog').getByRole('button', { name: 'Rotate' }).click();
  await expect(page.getByTestId('webhook-secret')).toHaveText(/^whsec_/);
  await expect(page.getByText(secret)).toBeHidden();
  await press('Done');
  await expect(page.getByText('The old one also signs until')).toBeVisible();
  await expectAccessible(page);
});

test('an address is registered with its code, and its email is faxed', async ({
  page,
  signIn,
  stack,
}) => {
  const account = await signIn({ creditsCents: 500 });
  const from = `desk-${account.email}`;
  const lastMail = async () => (await stack.sentMail()).findLast(({ to }) => to === from);
  await page.getByRole('link', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Email to fax' }).click();
  await expect(page.getByRole('button', { name: `Remove ${account.email}` })).toBeVisible();

  await page.getByRole('button', { name: 'Add address' }).click();
  await page.getByLabel('Email address').fill(from);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill((await lastMail()).text.match(/\d{6}/)[0]);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Register' }).click();
  await expect(page.getByRole('button', { name: `Remove ${from}` })).toBeVisible();
  await expectAccessible(page);

  const to = await page
    .getByRole('main')
    .getByText(/^send@/)
    .innerText();
  await stack.receiveMail(
    MAIL_SHAPES.Gmail({ from, to, subject: unusedNumber(), pdf: await textPdf() }),
  );
  await expect.poll(lastMail).toMatchObject({ subject: 'Your fax was delivered' });
});
