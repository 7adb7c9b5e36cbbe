import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { textPdf } from '../support/documents.js';
import {
  addCover,
  addFiles,
  button,
  goToOrder,
  goToRecipient,
  numberField,
  openSend,
  sendButton,
} from './support/send.js';
import { expect, expectAccessible, test } from './support/test.js';

const TO = '+13035550101';

const inkShare = (canvas) => {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return data.filter((value, at) => at % 4 === 0 && value < 128).length / (data.length / 4);
};

test('a newcomer signs up, buys credits and sends a fax with a cover sheet', async ({
  page,
  context,
  stack,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(new URL(request.url())));

  await page.goto('/');
  await button(page, 'Create an account').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@example.test`);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill('violet harbor kettle');
  await button(page, 'Create account').click();
  await page.getByRole('link', { name: 'Account' }).click();
  await button(page, 'Buy credits').click();
  await button(page, 'Buy for $5.00').click();
  await expect(page.getByRole('group', { name: 'Credits $5.00' })).toBeVisible();
  expect(requests.filter(({ pathname }) => /pdf(Engine|Worker)/.test(pathname))).toEqual([]);

  await openSend(page);
  await addFiles(page, { 'Referral.pdf': await textPdf({ pages: 2 }) });
  await addCover(page, { To: 'Zoë Nguyễn <Intake> & Co', Message: 'Line\n'.repeat(200) });
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Order 3 pages')).toBeEnabled();
  await expectAccessible(page);
  await goToOrder(page);
  await goToRecipient(page);
  await numberField(page).pressSequentially('3035550101');
  await expect(numberField(page)).toHaveValue('(303) 555-0101');

  await test.step("the server's own pages can be enlarged and zoomed", async () => {
    await button(page, 'Enlarge page 1').click();
    const cover = page.getByRole('img', { name: 'Page 1 of 3' });
    const ink = await cover.locator('canvas').evaluate(inkShare);
    expect(ink).toBeGreaterThan(0.005);
    expect(ink).toBeLessThan(0.2);

    const { width } = await cover.boundingBox();
    await button(page, 'Zoom in').click();
    expect((await cover.boundingBox()).width).toBeCloseTo(width * 1.5, -1);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await expect(cover).toBeHidden();
  });

  await expectAccessible(page);
  await expect(sendButton(page)).toHaveText(/Send 3 pages · \$0\.75/);
  await sendButton(page).click();

  const row = page.getByRole('button', { name: 'Zoë Nguyễn <Intake> & Co' });
  await expect(row).toContainText('Delivered', { timeout: 40_000 });
  const dialled = await stack.callDocument((await stack.calls(TO)).at(-1).id);
  expect(await sharp(dialled).metadata()).toMatchObject({ pages: 3, width: 1728 });
  await page.getByRole('link', { name: 'Account' }).click();
  await expect(page.getByRole('group', { name: 'Credits $4.25' })).toBeVisible();

  await openSend(page);
  await expect(button(page, 'Order pages')).toBeDisabled();
  const hosts = new Set(requests.map(({ hostname }) => hostname).filter(Boolean));
  expect([...hosts]).toEqual([new URL(stack.webUrl).hostname]);
});
