import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  addFiles,
  attachment,
  button,
  goToOrder,
  goToRecipient,
  gridPages,
  openSend,
  sendButton,
} from '../browser/support/send.js';
import { expect, test } from '../browser/support/test.js';

const FOLDER = join(process.env.FAXWREN_OUTSIDE_DIR, 'corpus', 'documents');
const read = (name) => readFileSync(join(FOLDER, name));

function reasonFor(name, kind) {
  if (kind === 'xfa-dynamic') return 'Print it to PDF';
  return name.endsWith('.pdf') ? "This PDF can't be read." : "This image can't be read.";
}

async function expectRefused(page, name, { kind }) {
  await expect(page.getByRole('alert').filter({ hasText: name })).toContainText(
    reasonFor(name, kind),
  );
  await expect(button(page, 'Order pages')).toBeDisabled();
}

async function expectReadyToSend(page, name, { pages }) {
  await expect(attachment(page, name).getByText(new RegExp(`^${pages} pages? ·`))).toBeVisible();
  await goToOrder(page);
  await expect(gridPages(page).locator('img')).toHaveCount(pages, { timeout: 60_000 });
  await goToRecipient(page);
  await expect(sendButton(page)).toBeEnabled({ timeout: 60_000 });
  await expect(page.getByRole('button', { name: /^Enlarge page/ }).locator('img')).toHaveCount(
    pages,
  );
  await expect(page.getByText(/^Pages? 1\b.* blank/)).toHaveCount(0);

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await openSend(page);
}

test('every corpus document gives its expected result when added through the app', async ({
  page,
  signIn,
}) => {
  test.setTimeout(15 * 60_000);
  await signIn({ plan: 'paid' });
  await openSend(page);

  for (const [name, expected] of Object.entries(JSON.parse(read('expected.json')))) {
    await test.step(name, async () => {
      await addFiles(page, { [name]: read(name) });
      await (expected.outcome === 'accept' ? expectReadyToSend : expectRefused)(
        page,
        name,
        expected,
      );
    });
  }
});
