import { REDIAL_SECONDS } from '@faxwren/domain/faxState.js';
import { queueFax, timelineSteps, unusedNumber } from '../browser/support/outbox.js';
import { expect, expectAccessible, test } from '../browser/support/test.js';

test('Failed fax is refunded', async ({ page, signIn, stack }) => {
  const account = await signIn({ plan: 'free', creditsCents: 500 });
  const to = unusedNumber();
  await stack.scriptCarrier(to, Array(4).fill({ code: 'busy' }));
  await queueFax(stack, account, { to, pages: 3 });

  await page.getByRole('link', { name: 'Account' }).click();
  await expect(page.getByRole('group', { name: 'Credits $4.25' })).toBeVisible();
  await page.getByRole('link', { name: 'Outbox' }).click();
  await page.getByRole('button', { name: '3 pages' }).click();

  const busyAttempts = timelineSteps(page).filter({ hasText: /Attempt \d · Line busy/ });
  for (const attempts of [1, 2, 3]) {
    await expect(busyAttempts).toHaveCount(attempts);
    await stack.advance(REDIAL_SECONDS);
  }

  await expect(page.getByRole('heading', { name: 'Failed' })).toBeVisible();
  await expect(busyAttempts).toHaveCount(4);
  await expect(busyAttempts.last()).toContainText('busy · 0 of 3 pages');
  await expect(timelineSteps(page).last()).toContainText('$0.75 back in your balance');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: '3 pages' })).toContainText('Failed');
  await page.getByRole('link', { name: 'Account' }).click();
  await expect(page.getByRole('group', { name: 'Credits $5.00' })).toBeVisible();
});
