import { expect, expectAccessible, test } from './support/test.js';

test('a failed, canceled or unconfirmed purchase costs nothing extra', async ({
  page,
  signIn,
  stack,
  allowConsoleError,
}) => {
  const { uid: buyer } = await signIn({ plan: 'free', creditsCents: 0 });
  const press = (name) => page.getByRole('button', { name }).click();
  await page.getByRole('link', { name: 'Account' }).click();
  await press('Buy credits');
  await page.getByRole('radio', { name: '$10 of credits' }).press('Space');

  await stack.scriptStore({ buyer, outcome: 'fail' });
  await press('Buy for $10.00');
  await expect(page.getByText("The store couldn't complete the purchase")).toBeVisible();
  await expectAccessible(page);

  await stack.scriptStore({ buyer, outcome: 'cancel' });
  await press('Buy for $10.00');
  await expect(page.getByText('Purchase canceled')).toBeVisible();

  allowConsoleError(/ERR_FAILED/);
  await page.route('**/call', (route) => route.abort());
  await press('Buy for $10.00');
  await expect(page.getByText("Don't buy again")).toBeVisible();
  await page.unroute('**/call');

  await press('Restore purchases');
  await expect(page.getByText('1 purchase restored')).toBeVisible();
  await press('Restore purchases');
  await expect(page.getByText('Your purchases are up to date')).toBeVisible();
  await press('Back');
  await expect(page.getByRole('group', { name: 'Credits $10.00' })).toBeVisible();
});

test('a downgrade waits for the renewal, says so on a later visit, and can be undone', async ({
  page,
  signIn,
  stack,
}) => {
  const { uid: buyer } = await signIn({ plan: 'hipaa' });
  const press = (name) => page.getByRole('button', { name }).click();
  const notice = page.getByText(/You move to the Paid plan on \w+ \d+/);
  await stack.post('/store/purchase', { buyer, productId: 'plan_hipaa' });
  await page.getByRole('link', { name: 'Account' }).click();
  await press(/^Plans$/);
  await press('Restore purchases');
  await expect(page.getByText('Paid until')).toBeVisible();

  await page.getByRole('radio', { name: 'Paid plan' }).click();
  await press('Switch · $12.99 a month');
  await expect(notice).toBeVisible();
  await page.reload();
  await expect(notice).toBeVisible();
  await press('Keep it · $29.99 a month');
  await expect(notice).toBeHidden();
});

test('a subscriber orders a number, and keeps it by subscribing again', async ({
  page,
  signIn,
  stack,
}) => {
  const { uid: buyer } = await signIn({ plan: 'free', creditsCents: 0 });
  const press = (name) => page.getByRole('button', { name }).click();
  await page.getByRole('link', { name: 'Account' }).click();
  await press('Fax number');
  await press('See plans');
  await press('Subscribe · $12.99 a month');
  await expect(page.getByText('200 pages left')).toBeVisible();
  await expect(page.getByText('+200 pages')).toBeVisible();
  await expectAccessible(page);

  await press('Choose your fax number');
  await page.getByLabel('Area code').fill('50');
  await press('Search');
  await expect(page.getByText('Enter a 3-digit area code.')).toBeVisible();
  await page.getByLabel('Area code').fill('(503)');
  await press('Search');
  const offer = page.getByRole('radio').first();
  const [number] = (await offer.innerText()).match(/\(503\) \d{3}-\d{4}/);
  await offer.click();
  await press(`Get ${number}`);
  await press('Order number');
  await expect(page.getByRole('button', { name: 'Copy number' })).toBeVisible();
  await press('Back');
  await expect(page.getByRole('button', { name: `Fax number ${number}` })).toBeVisible();

  const [{ storeTxId }] = await stack.post('/store/restore', { buyer });
  await stack.post('/store/refund', { storeTxId });
  await stack.runJobs();
  const releaseNotice = page
    .getByText(/Your number will be released on \w+ \d+/)
    .filter({ visible: true });
  await expect(releaseNotice).toBeVisible();

  await press('Keep my number');
  await press('Subscribe · $12.99 a month');
  await expect(releaseNotice).toBeHidden();
  await press('Back');
  await expect(page.getByRole('button', { name: `Fax number ${number}` })).toBeVisible();
});
