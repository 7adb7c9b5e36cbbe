import {
  addCover,
  addFiles,
  button,
  dragPage,
  expectGrid,
  goToOrder,
  gridPages,
  openSend,
  shown,
} from '../browser/support/send.js';
import { expect, expectAccessible, test } from '../browser/support/test.js';
import { textPdf } from '../support/documents.js';

const inOrder = (...numbers) => ['Cover sheet', ...numbers.map((n) => `Referral.pdf, page ${n}`)];

test('Cover sheet is page 1 and the cost is shown', async ({ page, signIn }) => {
  await signIn({ plan: 'free', creditsCents: 500 });
  await openSend(page);
  await addFiles(page, { 'Referral.pdf': await textPdf({ pages: 3 }) });
  await addCover(page, { To: 'Intake desk' });
  await goToOrder(page);

  await expectGrid(page, inOrder(1, 2, 3));
  await expect(gridPages(page).locator('img')).toHaveCount(4);
  await expect(shown(page, '4 pages × $0.25')).toBeVisible();
  await expect(shown(page, '$1.00')).toBeVisible();
  await expect(shown(page, '$4.00')).toBeVisible();
  await expectAccessible(page);

  await test.step('the cover stays put while other pages move', async () => {
    await expect(button(page, 'Delete page 1')).toHaveCount(0);
    await dragPage(page, 3, 1);
    await expectGrid(page, inOrder(2, 1, 3));

    await gridPages(page).nth(3).click();
    await button(page, 'Move earlier').click();
    await button(page, 'Move earlier').click();
    await expect(button(page, 'Move earlier')).toBeDisabled();
    await page.keyboard.press('Escape');
    await expectGrid(page, inOrder(3, 2, 1));
  });

  await test.step('editing the cover from the grid draws it again', async () => {
    const picture = () => gridPages(page).first().locator('img').getAttribute('src');
    const before = await picture();
    await gridPages(page).first().click();
    await button(page, 'Edit cover sheet').click();
    await page.getByRole('textbox', { name: 'Subject' }).fill('New patient');
    await button(page, 'Done').click();
    await expect(page.getByRole('textbox')).toHaveCount(0);
    await button(page.getByRole('dialog'), 'Close').click();
    expect(await picture()).not.toBe(before);
  });

  await test.step('the cost follows a deleted page and its return', async () => {
    await button(page, 'Delete page 3').click();
    await expectGrid(page, inOrder(3, 1));
    await expect(shown(page, '$0.75')).toBeVisible();

    await button(page, 'Undo').click();
    await expectGrid(page, inOrder(3, 2, 1));
    await expect(shown(page, '$1.00')).toBeVisible();
  });
});
