import { WHOLE_PHOTO, isConvex, overlap } from '@faxwren/domain/scan/geometry.js';
import sharp from 'sharp';
import {
  handle,
  handlePlaces,
  letterOnDesk,
  pullHandle,
  takePhoto,
  test,
} from './support/camera.js';
import {
  addFiles,
  button,
  expectGrid,
  goToOrder,
  goToRecipient,
  gridPages,
  openSend,
} from './support/send.js';
import { expect } from './support/test.js';

const expectHandlesAt = (page, corners) =>
  expect.poll(async () => overlap(await handlePlaces(page), corners)).toBeGreaterThan(0.98);

test('doubtful shots are flagged, and nothing is cropped unasked', async ({
  page,
  signIn,
  aimCamera,
}) => {
  await signIn({ plan: 'free' });
  await openSend(page);

  await test.step('a blurred shot can be retaken', async () => {
    await aimCamera(await letterOnDesk({ blur: 4 }));
    await button(page, 'Scan').click();
    await takePhoto(page);
    await expect(page.getByText('This photo is blurred.')).toBeVisible();
    await button(page, 'Retake').click();
    await expect(button(page, 'Take photo')).toBeEnabled();
    await expect(button(page, 'Done')).toHaveCount(0);
    await button(page, 'Close').click();
  });

  await test.step('with no page in view, the whole photo is offered', async () => {
    await aimCamera(await letterOnDesk({ setting: null, surface: 'tiles' }));
    await button(page, 'Scan').click();
    await expect(page.getByText('Point the camera at a page.')).toBeVisible();
    await takePhoto(page);
    await expect(page.getByText("The page's edges aren't clear.")).toBeVisible();
    await expectHandlesAt(page, WHOLE_PHOTO);
  });

  await test.step("corners can't be dragged across each other", async () => {
    await pullHandle(page, 'Top left', { x: 0.95, y: 0.95 });
    await page.mouse.up();
    const places = await handlePlaces(page);
    expect(places[0].x).toBeGreaterThan(0.3);
    expect(isConvex(places)).toBe(true);
    await button(page, 'Whole photo').click();
    await expectHandlesAt(page, WHOLE_PHOTO);
  });

  await test.step('page after page is counted', async () => {
    await button(page, 'Add page').click();
    await takePhoto(page);
    await button(page, 'Add page').click();
    await expect(page.getByRole('button', { name: '2 pages scanned' })).toBeVisible();
    await button(page, 'Done').click();
    await goToOrder(page);
    await expectGrid(page, ['Scan 1', 'Scan 2']);
  });
});

test('with no camera, a library photo is added and cropped from the grid', async ({
  page,
  signIn,
}) => {
  await page.addInitScript(() => (navigator.mediaDevices.enumerateDevices = async () => []));
  const scene = await letterOnDesk();
  await signIn({ plan: 'free' });
  await openSend(page);
  await button(page, 'Scan').click();
  await expect(page.getByRole('heading', { name: 'No camera found' })).toBeVisible();
  await addFiles(
    page,
    { 'Desk.jpg': scene.jpeg, 'Desk.png': await sharp(scene.jpeg).png().toBuffer() },
    { from: 'Choose from Photos', mimeType: 'image/jpeg' },
  );

  await button(page, 'Order 2 pages').click();
  await gridPages(page).first().click();
  await button(page, 'Crop to page').click();
  await expectHandlesAt(page, scene.corners);
  for (let press = 0; press < 8; press++) await handle(page, 'Top left').press('ArrowRight');
  const adjusted = await handlePlaces(page);
  expect(adjusted[0].x - scene.corners[0].x).toBeGreaterThan(0.07);
  await button(page, 'Save').click();

  await gridPages(page).first().click();
  await button(page, 'Adjust corners').click();
  await expectHandlesAt(page, adjusted);
  await button(page, 'Fit to page').click();
  await expectHandlesAt(page, scene.corners);
  await button(page, 'Save').click();

  await test.step('a PNG, which goes up untouched, can be cropped too, also after a restart', async () => {
    await page.reload();
    await gridPages(page).last().click();
    await button(page, 'Crop to page').click();
    await expectHandlesAt(page, scene.corners);
    await button(page, 'Save').click();
    await goToRecipient(page);
    const preview = await button(page, 'Enlarge page 2').locator('img').getAttribute('src');
    const { channels } = await sharp(Buffer.from(preview.split(',')[1], 'base64')).stats();
    expect(channels[0].mean, 'paper with no desk around it').toBeGreaterThan(235);
  });
});
