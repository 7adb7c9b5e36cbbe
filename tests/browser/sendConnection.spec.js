import { faxTiff, photo, textPdf } from '../support/documents.js';
import { faxesOf } from './support/firestore.js';
import {
  addCover,
  addFiles,
  attachment,
  button,
  draftFiles,
  expectGrid,
  goToOrder,
  goToRecipient,
  gridPages,
  numberField,
  openSend,
  sendButton,
  shown,
} from './support/send.js';
import { expect, test } from './support/test.js';

test('a draft survives being offline and a restart', async ({
  page,
  context,
  signIn,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore/);
  // When its channel drops, Firestore probes the network with this image, which tests can't reach.
  allowConsoleError(/cleardot\.gif/);
  await signIn({ plan: 'free', creditsCents: 500 });
  await openSend(page);
  await addFiles(page, { 'Offer.pdf': await textPdf() });
  await expect(attachment(page, 'Offer.pdf')).toContainText('1 page');

  await context.setOffline(true);
  await addFiles(page, { 'Terms.pdf': await textPdf({ pages: 2 }), 'Signed.jpg': await photo() });
  await addCover(page, { Subject: 'Closing on Alder Road' });
  await goToOrder(page);
  await button(page, 'Delete page 3').click();
  await expect(gridPages(page).locator('img')).toHaveCount(4);
  await goToRecipient(page);
  await numberField(page).fill('3035550102');
  await expect(shown(page, 'Sending needs a connection.')).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();

  await button(page, 'Back').click();
  await button(page, 'Add pages').click();
  await expect(shown(page, 'Going to (303) 555-0102')).toBeVisible();
  await addFiles(page, { 'Survey.tif': await faxTiff() });
  await expect(attachment(page, 'Survey.tif')).toContainText("when you're back online");
  await expect(button(page, 'Order 4 pages')).toBeDisabled();
  await context.setOffline(false);
  await button(page, 'Order 5 pages').click();

  await expect(page).toHaveURL(/send\/order/);
  await page.reload();
  await expectGrid(page, [
    'Cover sheet',
    'Offer.pdf',
    'Terms.pdf, page 2',
    'Signed.jpg',
    'Survey.tif',
  ]);
  await expect(gridPages(page).locator('img')).toHaveCount(5);
  await goToRecipient(page);
  await expect(numberField(page)).toHaveValue('(303) 555-0102');
  await expect(sendButton(page)).toBeEnabled();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /Alder Road|555-0102|Offer\.pdf/,
  );

  await test.step('signing out warns, and then erases it', async () => {
    await button(page, 'Close').click();
    await button(page, 'Keep draft').click();
    await page.getByRole('link', { name: 'Account' }).click();
    await button(page, 'Sign out').click();
    expect(await draftFiles(page)).toHaveLength(5);
    await button(page.getByRole('dialog', { name: 'erase your draft' }), 'Sign out').click();

    await expect.poll(() => draftFiles(page)).toEqual([]);
    await expect
      .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
      .not.toContain('draft');
  });
});

test('a Send whose answer is lost goes out once, and its recipient is remembered', async ({
  page,
  signIn,
  stack,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_FAILED/);
  const account = await signIn({ plan: 'free', creditsCents: 500 });
  await openSend(page);
  await addFiles(page, { 'Motion.pdf': await textPdf() });
  await goToOrder(page);
  await goToRecipient(page);
  await numberField(page).fill('3035550103');

  // The first submit never arrives. The second does, but its answer never returns.
  let submits = 0;
  await page.route('**/call', async (route) => {
    if (route.request().postDataJSON()?.data.name !== 'submit') return route.continue();
    if (++submits > 1) await route.fetch();
    return route.abort();
  });
  await sendButton(page).click();
  await expect(shown(page, "We couldn't confirm that it was sent")).toBeVisible();
  await sendButton(page).click();
  await expect(shown(page, 'This fax was already sent')).toBeVisible();
  expect(await faxesOf(stack, account)).toEqual([{ to: '+13035550103', pageCount: 1 }]);
  await button(page, 'Keep as a new draft').click();
  await expect(sendButton(page)).toBeEnabled();

  await test.step('the recipient can be named, guards against a slip, and can be removed', async () => {
    await button(page, 'Name or remove (303) 555-0103').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('County clerk');
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await numberField(page).fill('3035550108');
    await expect(page.getByText('One digit away from County clerk')).toBeVisible();
    await numberField(page).fill('3035550130');
    await expect(page.getByText('Two digits are swapped compared with County clerk')).toBeVisible();
    await button(page, 'Use that number').click();
    await expect(numberField(page)).toHaveValue('(303) 555-0103');

    await button(page, 'Name or remove County clerk').click();
    await button(page, 'Remove from recent recipients').click();
    await expect(shown(page, 'Recipient removed')).toBeVisible();
    await expect(page.getByRole('group', { name: 'Recent recipients' })).toBeHidden();
  });
});
