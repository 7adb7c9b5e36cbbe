import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, test } from '../browser/support/test.js';

test('Free user signs up and buys credits', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@example.test`);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill('violet harbor kettle');
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByText('Get a fax number to receive faxes')).toBeVisible();

  await page.getByRole('link', { name: 'Account' }).click();
  await expect(page.getByRole('group', { name: 'Credits $0.00' })).toBeVisible();
  await page.getByRole('button', { name: 'Buy credits' }).click();
  await page.getByRole('radio', { name: '$5 of credits' }).click();
  await page.getByRole('button', { name: 'Buy for $5.00' }).click();

  await expect(page.getByRole('group', { name: 'Credits $5.00' })).toBeVisible();
  await expectAccessible(page);
});
