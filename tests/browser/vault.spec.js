import { dumpDevice, dumpFirestore, dumpLogs, handsOn } from './support/security.js';
import { blockHotReload, DESKTOP, expect, expectAccessible, test } from './support/test.js';

const PASSWORD = 'amber walrus compass';
const NEW_PASSWORD = 'velvet otter almanac';
const MINUTE_MS = 60_000;

const twice = (password) => ({ 'New vault password': password, 'Type it again': password });
const statusOf = async (url, token) =>
  (await fetch(url, { headers: { authorization: `Bearer ${token}` } })).status;

test('the vault guards each device and each new key, and no secret is left in clear', async ({
  browser,
  page,
  signIn,
  stack,
}) => {
  const account = await signIn({ plan: 'hipaa' });
  const phone = handsOn(page);
  const deskPage = await browser.newPage({ viewport: DESKTOP });
  await blockHotReload(deskPage.context());
  const desk = handsOn(deskPage);
  const readAccount = (token) => statusOf(`${stack.firestoreUrl}/users/${account.uid}`, token);

  const codes = await test.step('set the vault password', async () => {
    await page.goto('/account/security');
    await phone.press('Set a vault password');
    await phone.submit(twice(PASSWORD), 'Turn on vault password');
    await page.getByRole('checkbox', { name: "I've saved these codes" }).click();
    await expectAccessible(page);
    const shown = await page.getByRole('dialog').getByRole('listitem').allTextContents();
    expect(shown).toHaveLength(8);
    await phone.press('Done');
    return shown;
  });

  const deskToken = await test.step('a new sign-in reads nothing', async () => {
    await deskPage.goto('/developer');
    const signedIn = deskPage.waitForResponse(/signInWithPassword/);
    await desk.signIn(account);
    const { idToken } = await (await signedIn).json();
    await desk.submit({ 'Vault password': account.password }, 'Unlock');
    await expect(desk.text("That isn't your vault password.")).toBeVisible();
    expect(await readAccount(idToken)).toBe(403);
    return idToken;
  });

  await test.step('a recovery code opens it, and locks the other device', async () => {
    await desk.press('Use a recovery code');
    await desk.submit(
      { 'Recovery code': codes[0], ...twice(NEW_PASSWORD) },
      'Reset vault password',
    );
    await expect(desk.heading('API keys')).toBeVisible();
    expect(await readAccount(deskToken)).toBe(200);

    await expect(phone.heading('Unlock your vault')).toBeVisible();
    await phone.submit({ 'Vault password': NEW_PASSWORD }, 'Unlock');
    await expect(phone.text('7 left')).toBeVisible();
  });

  const key =
    await test.step('a key wants the password again, and works until revoked', async () => {
      await desk.press('New key');
      await desk.submit({ Label: 'Billing system' }, 'Create key');
      await desk.submit({ 'Vault password': NEW_PASSWORD }, 'Confirm');
      const secret = await deskPage.getByTestId('api-key-secret').textContent();
      await desk.press('Done');
      expect(await statusOf(`${stack.apiUrl}/account`, secret)).toBe(200);

      await desk.press('Revoke Billing system');
      await desk.press('Revoke');
      await expect(deskPage.getByRole('group', { name: 'Billing system' })).toContainText(
        'Revoked',
      );
      expect(await statusOf(`${stack.apiUrl}/account`, secret)).toBe(401);
      return secret;
    });

  await test.step('Firestore, the logs and the devices hold no secret', async () => {
    const bareCodes = codes.map((code) => code.replaceAll('-', ''));
    const secrets = [
      account.password,
      PASSWORD,
      NEW_PASSWORD,
      key.slice(-32),
      ...codes,
      ...bareCodes,
    ];
    const dumps = await Promise.all([
      dumpFirestore(stack),
      dumpLogs(stack),
      dumpDevice(page),
      dumpDevice(deskPage),
    ]);
    const landmarks = ['$argon2id$', 'beforeSignIn', account.email, account.email];
    expect(dumps.map((dump, at) => dump.includes(landmarks[at]))).not.toContain(false);
    expect(secrets.filter((secret) => dumps.some((dump) => dump.includes(secret)))).toEqual([]);
  });

  await test.step('signing out everywhere holds at once', async () => {
    await phone.press(/^Sign out everywhere/);
    await phone.press('Sign out');
    await expect(phone.text("You're signed out on every device.")).toBeVisible();
    await expect(desk.text('You were signed out from another device')).toBeVisible();
    expect(await page.getByRole('alert').allTextContents()).toEqual([]);
    expect(await readAccount(deskToken)).toBe(403);
  });
  await deskPage.close();
});

test('an idle HIPAA browser is warned, then signed out, also while it was closed', async ({
  page,
  signIn,
}) => {
  const account = await signIn({ plan: 'hipaa' });
  const user = handsOn(page);
  const start = Date.now();
  const setMinute = (minute) => page.clock.setFixedTime(start + minute * MINUTE_MS);
  const isTimed = () =>
    expect.poll(() => page.evaluate(() => localStorage.lastActiveAt)).toBeTruthy();

  await isTimed();
  await setMinute(14.5);
  await user.press('Stay signed in');
  await setMinute(29);
  await expect(user.heading('Still there?')).toBeVisible();
  await setMinute(30);
  await expect(user.text('signed out after 15 minutes without activity')).toBeVisible();

  await user.signIn(account);
  await isTimed();
  await page.goto('about:blank');
  await setMinute(46);
  await page.goto('/');
  await expect(user.text('signed out after 15 minutes without activity')).toBeVisible();
});
