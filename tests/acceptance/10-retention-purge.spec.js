import { ageFax, auditTrail } from '../browser/support/firestore.js';
import { queueFax, unusedNumber } from '../browser/support/outbox.js';
import { expect, test } from '../browser/support/test.js';

test('Retention purge', async ({ page, signIn, stack }) => {
  const account = await signIn({ plan: 'free', creditsCents: 500 });
  const old = await queueFax(stack, account, { to: unusedNumber(), pages: 2 });
  const younger = await queueFax(stack, account, { to: unusedNumber(), pages: 3 });
  await page.getByRole('link', { name: 'Outbox' }).click();
  await expect(page.getByRole('button', { name: '2 pages' })).toContainText('Delivered');
  await ageFax(stack, old, 31);
  await ageFax(stack, younger, 29);

  await stack.runDaily();

  await expect(page.getByRole('button', { name: '2 pages' })).toBeHidden();
  await expect(page.getByRole('button', { name: '3 pages' })).toBeVisible();
  await expect.poll(() => stack.storedFiles()).not.toContain(old.id);
  expect(await stack.storedFiles()).toContain(younger.id);
  expect(await auditTrail(stack, account)).toContain('system fax.purged');
});
