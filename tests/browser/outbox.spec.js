import { readFile } from 'node:fs/promises';
import { queueFax, timelineSteps, unusedNumber } from './support/outbox.js';
import { expect, expectAccessible, test } from './support/test.js';

test('a cut-off fax is retried, canceled, delivered and then deleted', async ({
  page,
  signIn,
  stack,
}) => {
  const press = (name) => page.getByRole('button', { name }).click();
  const confirm = (name) =>
    page.getByRole('dialog', { name: /\?$/ }).getByRole('button', { name }).click();
  const account = await signIn({ plan: 'paid', creditsCents: 100, includedPagesLeft: 2 });
  const to = unusedNumber();
  await stack.scriptCarrier(to, [{ code: 'interrupted', pagesSent: 2 }, { code: 'busy' }]);
  await page.getByRole('link', { name: 'Outbox' }).click();
  await expect(page.getByText('Nothing sent yet')).toBeVisible();

  const fax = await queueFax(stack, account, { to, pages: 3 });
  await expect(page.getByRole('button', { name: 'Call cut off' })).toContainText('Failed');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Delivered' }).click();
  await expect(page.getByText('No delivered faxes')).toBeVisible();
  await page.getByRole('radio', { name: 'Failed' }).click();
  await press('Call cut off');
  await expect(page).toHaveURL(`/outbox/${fax.id}`);
  await expect(timelineSteps(page).nth(1)).toContainText('interrupted · 2 of 3 pages');

  await press('Retry · 2 plan pages + $0.10');
  await confirm('Send again');
  await expect(timelineSteps(page).last()).toContainText('Dialing again');
  await press('Cancel fax');
  await confirm('Cancel fax');
  await expect(page.getByText('This fax was canceled')).toBeVisible();

  await press('Retry');
  await confirm('Send again');
  await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  expect(await stack.calls(to)).toHaveLength(3);

  const [receipt] = await Promise.all([page.waitForEvent('download'), press('Share receipt')]);
  expect(await readFile(await receipt.path(), 'latin1')).toMatch(/^%PDF-/);

  await press('View pages');
  await expect(page.getByRole('img', { name: /page 1/i })).toBeVisible();
  await press('Back');

  await press('More');
  await press('Delete fax');
  await confirm('Delete');
  await expect(page.getByText('Nothing sent yet')).toBeVisible();
});
