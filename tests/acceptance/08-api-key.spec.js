import { auditTrail } from '../browser/support/firestore.js';
import { unusedNumber } from '../browser/support/outbox.js';
import { expect, expectAccessible, test } from '../browser/support/test.js';
import { textPdf } from '../support/documents.js';

test('API key create and revoke', async ({ page, request, signIn, stack }) => {
  const account = await signIn({ plan: 'paid' });
  await page.getByRole('link', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'API keys' }).click();
  await page.getByRole('button', { name: 'New key' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Billing system');
  await page.keyboard.press('Enter');
  const secret = await page.getByTestId('api-key-secret').innerText();
  await page.getByRole('button', { name: 'Done' }).click();

  const file = { name: 'letter.pdf', mimeType: 'application/pdf', buffer: await textPdf() };
  const send = () =>
    request.post(`${stack.apiUrl}/faxes`, {
      headers: { Authorization: `Bearer ${secret}` },
      multipart: { to: unusedNumber(), file },
    });
  expect((await send()).status()).toBe(202);

  await page.getByRole('button', { name: 'Revoke Billing system' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await expect(page.getByRole('group', { name: 'Billing system' })).toContainText('Revoked');
  expect((await send()).status()).toBe(401);

  await expect(page.getByText('202', { exact: true })).toBeVisible();
  await expect(page.getByText('401', { exact: true })).toBeVisible();
  await expectAccessible(page);
  expect(await auditTrail(stack, account)).toEqual(
    expect.arrayContaining(['api fax.sent', 'app api_key.revoked', 'api api_key.refused']),
  );
});
