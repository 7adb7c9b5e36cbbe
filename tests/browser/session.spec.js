import { DESKTOP, expect, expectAccessible, test } from './support/test.js';

test.use({ viewport: DESKTOP, timezoneId: 'America/Chicago' });

test('a link outlasts sign-in, settings outlast a restart, and sign-out clears the device', async ({
  page,
  stack,
}) => {
  const { email, password } = await stack.createAccount({ plan: 'free' });
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  const heading = (name) => page.getByRole('heading', { name, exact: true });
  const section = (name) => page.getByRole('navigation').getByRole('link', { name });
  async function submitSignIn() {
    await page.getByLabel('Email', { exact: true }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await press('Sign in');
  }

  await page.goto('/account/sender');
  await submitSignIn();
  await expect(page).toHaveTitle('Sender details · Faxwren');
  await expect(section('Account')).toHaveAttribute('aria-current', 'page');
  await expect(page.getByRole('button', { name: 'Time zone: Central' })).toBeVisible();

  await page.getByLabel('Sender name').fill('Cedar Clinic');
  await page.getByLabel('Callback number').fill('202555');
  await press('Save');
  await expect(page.getByText('Enter all 10 digits')).toBeVisible();
  await expectAccessible(page);
  await section('Outbox').click();
  await press('Keep editing');
  await page.getByLabel('Callback number').fill('2025550143');
  await press('Save');
  await expect(page.getByText('Sender details saved')).toBeVisible();

  await press('Back');
  await expect(page.getByRole('button', { name: 'Sender details Cedar Clinic' })).toBeVisible();
  await section('Outbox').press('Enter');
  await expect(heading('Outbox')).toBeVisible();
  await page.goBack();
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await press('Back');
  await expect(page.getByRole('button', { name: 'Buy credits' })).toBeVisible();
  await expectAccessible(page);

  await press('Sign out');
  await expect(heading('Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await submitSignIn();
  await expect(heading('Inbox')).toBeVisible();
});
