import { letterOnDesk, test } from '../browser/support/camera.js';
import { button, openSend } from '../browser/support/send.js';
import { expect, expectAccessible } from '../browser/support/test.js';

test('Camera permission denied', async ({ page, signIn, aimCamera }) => {
  await signIn({ plan: 'free' });
  await openSend(page);
  await button(page, 'Scan').click();

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(page.getByText('Faxwren needs the camera to scan your pages')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Open Settings').click();
  await expect(page.getByText('set Camera to Allow')).toBeVisible();
  await page.keyboard.press('Escape');

  await test.step('the scanner starts by itself once the camera is allowed', async () => {
    await aimCamera(await letterOnDesk());
    await expect(button(page, 'Take photo')).toBeEnabled();
  });
});
