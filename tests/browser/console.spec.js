import { textPdf } from '../support/documents.js';
import { DESKTOP, expect, expectAccessible, test } from './support/test.js';

test.use({ viewport: DESKTOP });

test('the console emails a fax in, and shows the pages that were dialled', async ({
  page,
  stack,
}) => {
  const sender = await stack.createAccount({ creditsCents: 500 });
  const receiver = await stack.createAccount({ plan: 'paid', withNumber: true });
  await page.goto(stack.consoleUrl);

  await page.getByLabel('From', { exact: true }).fill(sender.email);
  await page.getByLabel('Subject').fill(receiver.number);
  const buffer = await textPdf({ pages: 2 });
  await page
    .getByLabel('Attachment')
    .setInputFiles({ name: 'letter.pdf', mimeType: 'application/pdf', buffer });
  await page.getByRole('button', { name: 'Send the email' }).click();

  const call = page.locator('#calls li', { hasText: receiver.number });
  await expect(call).toContainText('Delivered');
  await expect(call.getByRole('img')).toHaveCount(2);
  await call.scrollIntoViewIfNeeded();
  await expect(call.getByAltText('Page 1')).toHaveJSProperty('naturalWidth', 300);
  await expect(page.locator('#mail')).toContainText(sender.email);

  await page.getByLabel('Number dialled').fill('555-0143');
  await page.getByRole('button', { name: 'Set the result' }).click();
  await expect(page.getByRole('status')).toHaveText(/Enter all 10 digits/);
  await expectAccessible(page);
});
