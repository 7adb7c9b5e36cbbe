import { between, overlap } from '@faxwren/domain/scan/geometry.js';
import sharp from 'sharp';
import {
  handlePlaces,
  letterOnDesk,
  pullHandle,
  takePhoto,
  test,
} from '../browser/support/camera.js';
import {
  addFiles,
  button,
  dragPage,
  expectGrid,
  goToOrder,
  goToRecipient,
  gridPages,
  numberField,
  openSend,
  sendButton,
} from '../browser/support/send.js';
import { expect, expectAccessible } from '../browser/support/test.js';
import { textPdf } from '../support/documents.js';

const TO = '+12025550133';

/** The share of a picture's rows that have no ink. Slanted text or a strip of desk leaves few. */
async function blankRows(picture) {
  const { data, info } = await sharp(picture)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const isBlank = (_, y) =>
    data.subarray(y * info.width, (y + 1) * info.width).filter((tone) => tone < 128).length <
    0.01 * info.width;
  return Array.from({ length: info.height }).filter(isBlank).length / info.height;
}

test('Scanned page can be reordered', async ({ page, signIn, aimCamera, stack }) => {
  const scene = await letterOnDesk();
  await aimCamera(scene);
  await signIn({ plan: 'free', creditsCents: 500 });
  await openSend(page);
  await addFiles(page, { 'Lease.pdf': await textPdf({ pages: 2 }) });

  await test.step('the page is outlined, and found again in the photo', async () => {
    await button(page, 'Scan').click();
    await expect(page.getByText('Page found. Hold still.')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Outline of the page' })).toBeVisible();
    await expectAccessible(page);
    await takePhoto(page);
    expect(overlap(await handlePlaces(page), scene.corners)).toBeGreaterThan(0.98);
  });

  await test.step('a corner is adjusted under the magnifier', async () => {
    const target = between(scene.corners[2], scene.corners[0], 0.02);
    await pullHandle(page, 'Bottom right', target);
    await expect(page.getByTestId('magnifier')).toBeVisible();
    await page.mouse.up();
    const { x, y } = target;
    await expect
      .poll(async () => (await handlePlaces(page))[2])
      .toEqual({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });
    await expectAccessible(page);
    await button(page, 'Add page').click();
    await button(page, 'Done').click();
  });

  await test.step('the straightened page is in the grid, and can be dragged', async () => {
    await goToOrder(page);
    await expectGrid(page, ['Lease.pdf, page 1', 'Lease.pdf, page 2', 'Scan 1']);
    const thumbnail = gridPages(page).last().locator('img');
    await expect
      .poll(() => thumbnail.evaluate((image) => image.naturalWidth / image.naturalHeight))
      .toBeCloseTo(8.5 / 11, 1.5);
    await dragPage(page, 3, 1);
    await expectGrid(page, ['Scan 1', 'Lease.pdf, page 1', 'Lease.pdf, page 2']);
  });

  await test.step('it is dialled first, without the desk', async () => {
    const callsBefore = (await stack.calls(TO)).length;
    await goToRecipient(page);
    await numberField(page).fill(TO);
    await sendButton(page).click();
    await expect.poll(() => stack.calls(TO)).toHaveLength(callsBefore + 1);
    const blank = await blankRows(await stack.callDocument((await stack.calls(TO)).at(-1).id));
    expect(blank).toBeGreaterThan(0.6);
    expect(blank).toBeLessThan(0.9);
  });
});
