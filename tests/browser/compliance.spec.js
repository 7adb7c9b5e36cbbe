import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { ageFax } from './support/firestore.js';
import { queueFax, unusedNumber } from './support/outbox.js';
import { expect, expectAccessible, test } from './support/test.js';

const press = (page, name) => page.getByRole('button', { name }).click();

async function download(page, buttonName) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, buttonName)]);
  return readFile(await file.path());
}

test('a clinic shortens retention, asks for a BAA, and finds both in its audit log', async ({
  page,
  signIn,
  stack,
}) => {
  const account = await signIn({ plan: 'hipaa' });
  await ageFax(stack, await queueFax(stack, account, { to: unusedNumber(), pages: 1 }), 100);
  await page.getByRole('link', { name: 'Account' }).click();

  await press(page, 'Retention');
  await page.getByRole('radio', { name: '90 days' }).click();
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('1 fax will be deleted for good on');
  await expectAccessible(page);
  await press(page, 'Shorten');
  await expect(page.getByRole('radio', { name: '90 days' })).toContainText('Current');
  await press(page, 'Back');

  await press(page, /BAA|Business associate/i);
  await press(page, 'Request a BAA');
  await expect(page.getByText("Enter the organization's legal name.")).toBeVisible();
  await expectAccessible(page);
  const details = {
    Organization: 'Cedar Clinic',
    Address: '14 Alder Rd, Salem OR',
    "Signer's name": 'Dana Reyes',
    "Signer's title": 'Practice manager',
    "Signer's email": account.email,
  };
  for (const [label, value] of Object.entries(details))
    await page.getByLabel(label, { exact: true }).fill(value);
  await press(page, 'Request a BAA');
  await expect(page.getByRole('heading', { name: 'Requested' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');

  await press(page, 'Audit log');
  await expect(page.getByText('A BAA was requested')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Filter');
  await page.getByLabel('First day').fill('13/45/2020');
  await press(page, 'Apply');
  await expect(page.getByText('Enter a date as MM/DD/YYYY.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('First day').fill('1/2/20');
  await page.getByLabel('Action').click();
  await page.getByRole('dialog').getByText('Retention was shortened').click();
  await press(page, 'Apply');
  await expect(page.getByText('A BAA was requested')).toBeHidden();
  await expect(page.getByText('Retention was shortened')).toBeVisible();

  const rows = (await download(page, 'Export CSV')).toString().trim().split('\r\n');
  expect(rows).toEqual([
    expect.stringContaining('"action"'),
    expect.stringContaining('"retention.shortened","app"'),
  ]);
});

test('someone exports their faxes and deletes their account', async ({ page, signIn, stack }) => {
  const account = await signIn({ plan: 'paid', withNumber: true, creditsCents: 500 });
  const fax = await queueFax(stack, account, { to: unusedNumber(), pages: 2 });
  await page.getByRole('link', { name: 'Outbox' }).click();
  await expect(page.getByRole('button', { name: '2 pages' })).toContainText('Delivered');
  await page.getByRole('link', { name: 'Account' }).click();
  await press(page, /Delete (my )?account/);
  await expect(page.getByText('$5.00 in credits')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Export first');
  const files = unzipSync(await download(page, 'Download All faxes'));
  expect(Object.keys(files)).toEqual(['index.csv', expect.stringContaining(fax.id)]);
  await expectAccessible(page);
  await press(page, 'Back');

  await press(page, 'Delete my account');
  await page.getByLabel('Account password', { exact: true }).fill(account.password);
  await press(page, 'Delete for good');
  await expect(page.getByText('That account has been deleted.')).toBeVisible();
  await expect.poll(() => stack.storedFiles()).not.toContain(fax.id);
});
