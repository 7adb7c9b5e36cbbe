// Remakes docs/images from the app that `npm run dev` is serving.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { chromiumOptions } from '../tests/browser/support/chromium.js';
import { drawnPage, inboxRows } from '../tests/browser/support/inbox.js';
import {
  addCover,
  addFiles,
  button,
  goToOrder,
  goToRecipient,
  gridPages,
  numberField,
  openSend,
  sendButton,
} from '../tests/browser/support/send.js';
import { blockHotReload, PHONE, signInAs } from '../tests/browser/support/test.js';
import { createConsoleClient } from '../tests/support/consoleClient.js';
import { clinicPapers } from './demo/clinicPapers.js';
import { faxOf } from './demo/index.js';
import { basePortSetting, ROOT, stackAddresses } from './launcher/addresses.js';

const FOLDER = join(ROOT, 'docs', 'images');
const DASHBOARD = { width: 1360, height: 760 };
const SCALE = 1.5;
const GAP = 36;
const GROUND = '#d0d7d3';
const PATIENCE_MS = 120_000;
const SETTLE_MS = 1500;

const stack = createConsoleClient(stackAddresses(basePortSetting()));
const [referral, invoice, , labReport, letter] = clinicPapers;

async function openApp(browser, viewport, account) {
  const context = await browser.newContext({
    baseURL: stack.webUrl,
    viewport,
    deviceScaleFactor: SCALE,
    locale: 'en-US',
    timezoneId: 'America/New_York',
  });
  context.setDefaultTimeout(PATIENCE_MS);
  await blockHotReload(context);
  const page = await context.newPage();
  await signInAs(page, account);
  return page;
}

/** The screen at rest, with no toast and nothing under the pointer. */
async function capture(page) {
  await page.mouse.move(0, 0);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

async function capturePhone(browser) {
  const clinic = (await stack.get('/accounts/demo')).find(({ plan }) => plan === 'hipaa');
  const page = await openApp(browser, PHONE, clinic);
  const referralRow = page.getByRole('button', { name: 'Lakeside Family Medicine' });
  await inboxRows(page)
    .nth(clinicPapers.length - 1)
    .waitFor();
  const inbox = await capture(page);

  await referralRow.click();
  await drawnPage(page, 1).waitFor();
  const fax = await capture(page);
  await button(page, 'More').click();
  await button(page, 'Mark as unread').click();

  await openSend(page);
  const papers = await Promise.all(
    [letter, labReport, referral].map((paper) => faxOf(paper, new Date())),
  );
  await addFiles(
    page,
    Object.fromEntries(papers.map(({ document }, at) => [`${at}.tif`, document])),
  );
  await addCover(page, {
    To: 'Harbor Cardiology',
    Subject: 'New patient referral',
    Message: 'The letter and lab results follow. Please call us with a date.',
  });
  await goToOrder(page);
  for (const tile of await gridPages(page).all()) await tile.locator('img').waitFor();
  const order = await capture(page);

  await goToRecipient(page);
  await numberField(page).fill('6175550143');
  await sendButton(page).click();
  await page.getByRole('button', { name: 'New patient referral' }).first().click();
  await page.getByRole('heading', { name: 'Delivered' }).waitFor();
  return [inbox, fax, order, await capture(page)];
}

async function addRule(page, { tool, picker, choice, category, shares = [] }) {
  await page.goto('/integrations/connect');
  await button(page, `Connect ${tool}`).click();
  await page.getByRole('link', { name: 'Allow' }).click();
  await page.getByRole('button', { name: `${picker}:` }).click();
  await page.getByRole('radio', { name: choice, exact: true }).click();
  if (category) await page.getByRole('checkbox', { name: category }).click();
  for (const name of shares) await page.getByRole('switch', { name }).click();
  await button(page, 'Save rule').click();
  await page.waitForURL('/integrations');
}

async function captureDashboard(browser) {
  const account = await stack.createAccount({ plan: 'paid', withNumber: true });
  const page = await openApp(browser, DASHBOARD, account);
  await addRule(page, {
    tool: 'HubSpot',
    picker: 'Assign tasks to',
    choice: 'Priya Raman',
    category: 'Referral',
    shares: ['Summary'],
  });
  await addRule(page, {
    tool: 'Asana',
    picker: 'Project',
    choice: 'Accounts payable',
    category: 'Invoice',
    shares: ['Key fields', 'PDF'],
  });
  await addRule(page, { tool: 'Slack', picker: 'Channel', choice: '#front-desk' });

  for (const paper of [invoice, referral]) {
    const { from, document } = await faxOf(paper, new Date());
    await stack.receiveFax({ to: account.number, from, document });
  }
  await page
    .getByRole('button', { name: /^Open: / })
    .nth(3)
    .waitFor();
  return [await capture(page)];
}

/** Saves screens side by side, with rounded corners. */
async function save(name, screens, radius) {
  const { width, height } = await sharp(screens[0]).metadata();
  const mask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}"/></svg>`,
  );
  const layers = await Promise.all(
    screens.map(async (screen, at) => ({
      input: await sharp(screen)
        .composite([{ input: mask, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP + at * (width + GAP),
      top: GAP,
    })),
  );
  const size = { width: GAP + screens.length * (width + GAP), height: height + 2 * GAP };
  const file = join(FOLDER, name);
  await sharp({ create: { ...size, channels: 3, background: GROUND } })
    .composite(layers)
    .png({ palette: true, dither: 0, effort: 10 })
    .toFile(file);
  console.log(`Wrote ${file}`);
}

await fetch(stack.consoleUrl).catch(() => {
  console.error('Start `npm run dev` first.');
  process.exit(1);
});
await mkdir(FOLDER, { recursive: true });
const browser = await chromium.launch(chromiumOptions(['--font-render-hinting=none']));
try {
  await save('phone.png', await capturePhone(browser), 44);
  await save('dashboard.png', await captureDashboard(browser), 20);
} finally {
  await browser.close();
}
