import { expect, test } from '../browser/support/test.js';
import { textPdf } from '../support/documents.js';
import { MAIL_SHAPES } from '../support/mailShapes.js';
import { unusedNumber } from '../browser/support/outbox.js';

test('Email-to-fax from an unregistered address', async ({ page, signIn, stack }) => {
  const account = await signIn({ creditsCents: 500 });
  await page.getByRole('link', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Email to fax' }).click();
  const to = await page
    .getByRole('main')
    .getByText(/^send@/)
    .innerText();
  const from = `not-${account.email}`;
  const subject = unusedNumber();

  await stack.receiveMail(MAIL_SHAPES.Gmail({ from, to, subject, pdf: await textPdf() }));

  await expect
    .poll(async () => (await stack.sentMail()).filter((mail) => mail.to === from))
    .toMatchObject([
      { subject: 'Your fax was not sent', text: expect.stringContaining('not registered') },
    ]);
  expect(await stack.calls(subject)).toEqual([]);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('link', { name: 'Outbox' }).click();
  await expect(page.getByRole('button', { name: 'Send a fax' })).toBeVisible();
});
