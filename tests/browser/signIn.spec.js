import { randomUUID } from 'node:crypto';
import { callAuth, emailedCode, handsOn } from './support/security.js';
import { expect, expectAccessible, test } from './support/test.js';

test('five wrong passwords lock sign-in, a lost connection is not one, and a reset ends the lock', async ({
  page,
  stack,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_FAILED/);
  const { email, password } = await stack.createAccount();
  const user = handsOn(page);
  async function guess() {
    const counted = page.waitForResponse((response) =>
      response.request().postData()?.includes('failSignIn'),
    );
    await user.signIn({ email, password: 'not my password' });
    await counted;
  }

  await page.goto('/');
  for (let failures = 0; failures < 4; failures += 1) await guess();
  await expect(user.text('Email or password is incorrect.')).toBeVisible();

  await page.route(/signInWithPassword/, (route) => route.abort(), { times: 1 });
  await user.press('Sign in');
  await expect(user.text('Check your connection and try again.')).toBeVisible();
  await guess();
  await expect(user.text('Try again in 15 minutes.')).toBeVisible();
  await expectAccessible(page);

  const direct = await callAuth(stack, 'signInWithPassword', { email, password });
  expect(direct.error.message).toContain('ticket_required');

  await user.press('Reset your password to get in now');
  await user.press('Send reset link');
  await expect(user.heading('Check your email')).toBeVisible();
  const newPassword = 'quiet harbor violin';
  await callAuth(stack, 'resetPassword', { oobCode: await emailedCode(stack, email), newPassword });
  await user.press('Back to sign in');
  await user.signIn({ email, password: newPassword });
  await expect(user.heading('Inbox')).toBeVisible();
});

test('a new user meets the checklist, verifies their email and changes their password', async ({
  page,
  stack,
}) => {
  const email = `new-${randomUUID().slice(0, 8)}@clinic.test`;
  const [password, newPassword] = ['plum tiger lantern', 'quiet harbor violin'];
  const user = handsOn(page);

  await page.goto('/account/security');
  await user.press('Create an account');
  await user.submit({ Email: email, Password: 'plum tiger' }, 'Create account');
  await expect(user.text('Use at least 12 characters.')).toBeVisible();
  await expect(user.field('12 to 128 characters: not yet')).toBeVisible();
  await expectAccessible(page);
  await user.field('Password').fill(password);
  await expect(user.field('12 to 128 characters: done')).toBeVisible();
  await user.press('Create account');

  await user.press("I've opened it");
  await expect(user.text("It isn't verified yet.")).toBeVisible();
  await callAuth(stack, 'update', { oobCode: await emailedCode(stack, email) });
  await user.press("I've opened it");
  await expect(user.text(/^Verified$/)).toBeVisible();

  await user.press(/^Change password/);
  const change = { 'New password': newPassword, 'Type it again': newPassword };
  await user.submit({ 'Current password': 'not my password', ...change }, 'Save new password');
  await expect(user.text("That isn't your account password.")).toBeVisible();
  await user.submit({ 'Current password': password }, 'Save new password');
  await expect(user.text('Password changed. Sign in with the new one.')).toBeVisible();
  await user.submit({ Password: newPassword }, 'Sign in');
  await expect(user.heading('Inbox')).toBeVisible();
});

test('an Apple identity token signs in to a new account that has no password', async ({ page }) => {
  const user = handsOn(page);
  await page.goto('/account/security');
  await user.press('Sign in with Apple');
  await expect(user.text('Managed in your Apple Account')).toBeVisible();
  await expect(user.text('Change password')).toHaveCount(0);

  const appLock = page.getByRole('switch', { name: 'App lock' });
  await expect(appLock).not.toBeChecked();
  await appLock.click();
  await expect(page.getByRole('button', { name: 'Lock after: 5 minutes' })).toBeVisible();
  await expectAccessible(page);
});
