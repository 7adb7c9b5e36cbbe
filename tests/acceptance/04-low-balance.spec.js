import { faxesOf } from '../browser/support/firestore.js';
import {
  addFiles,
  button,
  goToOrder,
  goToRecipient,
  numberField,
  openSend,
  sendButton,
  shown,
} from '../browser/support/send.js';
import { expect, test } from '../browser/support/test.js';
import { textPdf } from '../support/documents.js';

test('Send is blocked on low balance', async ({ page, signIn, stack }) => {
  const account = await signIn({ plan: 'free', creditsCents: 50 });
  await openSend(page);
  await addFiles(page, { 'Lease.pdf': await textPdf({ pages: 3 }) });
  await goToOrder(page);
  await goToRecipient(page);
  await numberField(page).fill('3035550104');
  await sendButton(page).click();

  await expect(shown(page, 'Not enough credits')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Buy credits' })).toBeVisible();
  expect(await faxesOf(stack, account)).toEqual([]);

  await test.step('after a purchase the same draft goes out', async () => {
    await button(page, 'Buy for $5.00').click();
    await expect(numberField(page)).toHaveValue('(303) 555-0104');
    await expect(shown(page, '$4.75')).toBeVisible();
    await sendButton(page).click();

    await expect(page.getByRole('heading', { name: 'Outbox' })).toBeVisible();
    expect(await faxesOf(stack, account)).toEqual([{ to: '+13035550104', pageCount: 3 }]);
  });
});
