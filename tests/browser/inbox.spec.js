import { readFile } from 'node:fs/promises';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { faxTiff } from '../support/documents.js';
import { auditTrail } from './support/firestore.js';
import {
  drawnPage,
  faxCard,
  fillInbox,
  inboxRows,
  SUBSCRIBER,
  SUMMARY_WAIT,
} from './support/inbox.js';
import { button } from './support/send.js';
import { DESKTOP, expect, expectAccessible, PHONE, test } from './support/test.js';

const pill = (page, name) => page.getByRole('checkbox', { name });

async function fromMenu(page, name) {
  await button(page, 'More').click();
  await button(page, name).click();
}

test('the Inbox pages, filters and searches the whole archive, and is there offline', async ({
  page,
  stack,
  signIn,
  allowConsoleError,
}) => {
  const account = await signIn(SUBSCRIBER);
  const read = { readAt: new Date() };
  const referral = {
    category: 'referral',
    senderName: 'Lakeside Clinic',
    remoteNumber: '+13125550188',
  };
  await fillInbox(stack, account, [
    { ...referral, ...read, summary: 'Referral of Ann Lee.' },
    {},
    ...Array(37).fill(read),
    { ...referral, summary: 'Referral of Zoë Nguyễn.' },
  ]);
  const rows = inboxRows(page);
  const oldest = rows.filter({ hasText: 'Zoë' });

  await test.step('paging', async () => {
    await expect(page.getByRole('img', { name: '2 unread' })).toBeVisible();
    await expect(oldest).toBeHidden();
    await expect(async () => {
      await rows.last().scrollIntoViewIfNeeded();
      await expect(oldest).toBeVisible({ timeout: 500 });
    }).toPass();
  });

  await test.step('filters', async () => {
    await pill(page, 'Referral').click();
    await expect(rows).toHaveText([/Ann Lee/, /Zoë/]);
    await pill(page, 'Unread 2').click();
    await expect(rows).toHaveText([/Zoë/]);
    await pill(page, 'Legal').click();
    await button(page, 'Show all faxes').click();
  });

  await test.step('search', async () => {
    await button(page, 'Search').click();
    const search = page.getByLabel('Search faxes');
    await search.fill('nguyen lake');
    await expect(rows).toHaveText([/Zoë/]);
    await search.fill('555-0188');
    await expect(rows).toHaveText([/Ann Lee/, /Zoë/]);
    await search.fill('lakeside invoice');
    await expect(page.getByText('No faxes match')).toBeVisible();
  });

  await test.step('starting with no connection', async () => {
    allowConsoleError(/ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore/);
    // The web build still has to load, as a phone's installed app would.
    await page.route(
      ({ origin }) => origin !== stack.webUrl,
      (route) => route.abort('internetdisconnected'),
    );
    await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
    await page.reload();

    await expect(page.getByText('Offline', { exact: true })).toBeVisible();
    await expect(rows.first()).toContainText('Referral of Ann Lee.');
    const stored = await page.evaluate(() => JSON.stringify(localStorage));
    expect(stored).toContain(`inbox:${account.uid}`);
    expect(stored).not.toMatch(/Lakeside|Ann Lee|3125550188/);

    await pill(page, 'Referral').click();
    await rows.click();
    await expect(page.getByText('Opening a fax needs a connection')).toBeVisible();
  });
});

test('a fax shows once its view is audited, and can be corrected, shared, forwarded and deleted', async ({
  page,
  context,
  stack,
  signIn,
  allowConsoleError,
}) => {
  test.slow();
  const account = await signIn(SUBSCRIBER);
  const document = await faxTiff({
    lines: ['INVOICE', 'Invoice number: 20418', 'Amount due: $84.50'],
  });
  await stack.receiveFax({ to: account.number, from: '+14155550126', document });
  const row = inboxRows(page);
  await expect(row).toContainText('Invoice 20418', SUMMARY_WAIT);

  await test.step('with the audit call, and then the store, out of reach', async () => {
    allowConsoleError(/ERR_FAILED|status of 503/);
    const error = { code: 'store_unavailable', message: "Fax storage can't be reached right now." };
    const headers = { 'access-control-allow-origin': '*' };
    await page.route('**/call', (route) =>
      route.request().postData()?.includes('viewFax') ? route.abort() : route.fallback(),
    );
    await page.route(
      '**/file?purpose=view',
      (route) => route.fulfill({ status: 503, headers, json: { error } }),
      { times: 1 },
    );
    await row.click();
    await expect(button(page, 'Try again')).toBeVisible();
    await expect(faxCard(page)).toBeHidden();

    await page.unroute('**/call');
    await button(page, 'Try again').click();
    await expect(page.getByText(error.message)).toBeVisible();
    await button(page, 'Try again').click();
    await expect(drawnPage(page, 1)).toBeVisible();
  });

  await test.step('copy, correct, rotate and share', async () => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await button(page, 'Copy Invoice number: 20418').click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('20418');

    await button(page, 'Category: Invoice. Change').click();
    await page.getByRole('radio', { name: 'Legal' }).click();
    await expect(button(page, 'Category: Legal. Change')).toBeVisible();

    await button(page, 'Rotate pages').click();
    await expect
      .poll(() => drawnPage(page, 1).evaluate(({ width, height }) => width > height))
      .toBe(true);

    const download = page.waitForEvent('download');
    await button(page, 'Share PDF').click();
    const pdf = await PDFDocument.load(await readFile(await (await download).path()));
    expect(pdf.getPageCount()).toBe(1);
  });

  await test.step('mark unread, and open again', async () => {
    await fromMenu(page, 'Mark as unread');
    await row.getByRole('img', { name: 'Unread' }).click();
    await expect(faxCard(page)).toBeVisible();
    const trail = await auditTrail(stack, account);
    expect(trail.filter((event) => event === 'app fax.viewed')).toHaveLength(2);
    expect(trail).toContain('app fax.downloaded');
  });

  await test.step('forward, then reply over that draft', async () => {
    await button(page, 'Forward').click();
    await expect(page.getByText(/^fax-[\d-]+\.pdf$/)).toBeVisible();
    await button(page, 'Back').click();
    await fromMenu(page, 'Reply');
    await button(page, 'Replace').click();
    await expect(button(page, 'Files')).toBeVisible();
    await expect(page.getByText(/^fax-[\d-]+\.pdf$/)).toBeHidden();
  });

  await test.step('delete', async () => {
    await button(page, 'Back').click();
    await fromMenu(page, 'Delete fax');
    await button(page, 'Delete').click();
    await expect(page.getByText('No faxes yet')).toBeVisible();
  });
});

test('beside the list, standard and superfine pages show in true proportions', async ({
  page,
  stack,
  signIn,
}) => {
  await page.setViewportSize(DESKTOP);
  const account = await signIn(SUBSCRIBER);
  const resolutions = [
    { from: '+13125550198', height: 1078, dpi: { x: 204, y: 98 } },
    { from: '+13125550191', height: 4301, dpi: { x: 204, y: 391 } },
  ];

  for (const { from, ...resolution } of resolutions) {
    const document = await faxTiff({ ...resolution, lines: [], squareInches: 2 });
    await stack.receiveFax({ to: account.number, from, document });
    const row = inboxRows(page).filter({ hasText: from.slice(-4) });
    await row.click();
    await expect(faxCard(page)).toContainText(from.slice(-4));
    await expect(row).toHaveAttribute('aria-current', 'true');

    const dataUrl = await drawnPage(page, 1).evaluate((canvas) => canvas.toDataURL());
    const drawn = sharp(Buffer.from(dataUrl.split(',')[1], 'base64'));
    const sheet = await drawn.metadata();
    const { info: square } = await drawn.trim().toBuffer({ resolveWithObject: true });
    expect(sheet.width / sheet.height).toBeCloseTo(8.5 / 11, 2);
    expect(Math.abs(square.width / square.height - 1)).toBeLessThan(0.02);
  }
  await expectAccessible(page);

  await page.setViewportSize(PHONE);
  await expect(page).toHaveURL(/\/inbox\/\w+$/);
  await expect(faxCard(page)).toContainText('555-0191');

  await page.setViewportSize(DESKTOP);
  await expect(page).toHaveURL(/\/inbox\?faxId=\w+$/);
  await expect(faxCard(page)).toContainText('555-0191');
  await expect(inboxRows(page)).toHaveCount(2);
});
