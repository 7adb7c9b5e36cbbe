import { textPdf } from '../support/documents.js';
import { unusedNumber } from './support/outbox.js';
import { button, numberField, sendButton } from './support/send.js';
import { DESKTOP, expect, test } from './support/test.js';

const MOST_TABS = 40;

test.use({ viewport: DESKTOP });

async function tabTo(control) {
  await expect(control).toBeEnabled();
  const element = await control.elementHandle();
  const hasFocus = () => element.evaluate((node) => node === document.activeElement);
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus()); tabs += 1) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function activate(control, key = 'Enter') {
  await tabTo(control);
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await control.page().keyboard.press(key);
}

test('by keyboard alone, a misdialled fax is sent to the right number, with proof', async ({
  page,
  signIn,
  stack,
}) => {
  const [wrong, right] = [unusedNumber(), unusedNumber()];
  await stack.scriptCarrier(wrong, [{ code: 'not_fax' }]);
  await signIn({ plan: 'paid' });

  async function sendTo(number) {
    await activate(button(page, 'Choose recipient'));
    await tabTo(numberField(page));
    await page.keyboard.type(number.slice(2));
    await activate(sendButton(page));
  }

  await activate(page.getByRole('link', { name: 'Send' }));
  const chooser = page.waitForEvent('filechooser');
  await activate(button(page, 'Files'));
  const buffer = await textPdf({ pages: 2 });
  await (await chooser).setFiles({ name: 'Motion.pdf', mimeType: 'application/pdf', buffer });
  await activate(button(page, 'Order 2 pages'));
  await sendTo(wrong);

  await activate(page.getByRole('button', { name: 'Not a fax machine' }));
  await activate(button(page, 'Send to another number'));
  await activate(button(page, 'Order 2 pages'));
  await sendTo(right);

  await activate(page.getByRole('radio', { name: 'Delivered' }), 'Space');
  await activate(page.getByRole('button', { name: 'Delivered' }));
  expect(await stack.calls(right)).toMatchObject([{ code: 'delivered', pagesSent: 2 }]);

  await test.step('a menu closes on Escape, and gives the focus back', async () => {
    await activate(button(page, 'More'));
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(button(page, 'More')).toBeFocused();
  });

  await page.keyboard.press('Enter');
  const download = page.waitForEvent('download');
  await activate(button(page, 'Share PDF'));
  expect((await download).suggestedFilename()).toMatch(/^fax-[\d-]+\.pdf$/);
});
