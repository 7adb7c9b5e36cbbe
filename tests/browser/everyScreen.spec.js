import { WEBHOOK_URLS } from '../../dev/tools/settings.js';
import { faxTiff, textPdf } from '../support/documents.js';
import { inboxRows } from './support/inbox.js';
import { queueFax, unusedNumber } from './support/outbox.js';
import { addFiles, button } from './support/send.js';
import { DESKTOP, expect, expectAccessible, SMALL_PHONE, test } from './support/test.js';

const LONG_WORD = 'Donaudampfschifffahrtsgesellschaftskapitaenswitwe';

const LOOKS = [
  { size: SMALL_PHONE, colorScheme: 'dark' },
  { size: DESKTOP, colorScheme: 'light' },
];

/** Each screen whose address has no id in it, and its title. */
const SCREENS = {
  '/inbox': 'Inbox',
  '/outbox': 'Outbox',
  '/send': 'New fax',
  '/send/order': 'Page order',
  '/send/recipient': 'Recipient',
  '/send/scan': 'Scan',
  '/developer': 'Developer',
  '/integrations': 'Integrations',
  '/integrations/connect': 'Connect a tool',
  '/integrations/rules/new': 'New rule',
  '/integrations/pushes': 'Push log',
  '/account': 'Account',
  '/account/credits': 'Buy credits',
  '/account/plans': 'Plans',
  '/account/history': 'Billing history',
  '/account/number': 'Fax number',
  '/account/email': 'Email to fax',
  '/account/retention': 'Retention',
  '/account/audit': 'Audit log',
  '/account/baa': 'BAA',
  '/account/security': 'Security',
  '/account/security/vault': 'Vault password',
  '/account/security/password': 'Change password',
  '/account/sender': 'Sender details',
  '/account/notifications': 'Notifications',
  '/account/appearance': 'Appearance',
  '/account/export': 'Export my faxes',
  '/account/leave': 'Delete my account',
};

/** Changes the address as the Back button does, which spares loading the app again. */
const visit = (page, path) =>
  page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

async function addressBehind(page, from, control) {
  await visit(page, from);
  await control.click({ timeout: 60_000 });
  await page.waitForURL(`${from}/**`);
  return new URL(page.url()).pathname;
}

/** What sticks out of the window, other than in a row that is made to scroll sideways. */
function findOverflow() {
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('main *')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) && !scrollsSideways(element),
    )
    .map((element) => element.textContent.slice(0, 80));
}

/** Gives every list a row, and returns the screens that those rows open. */
async function fillAccount(page, stack, account) {
  await visit(page, '/integrations');
  await button(page, 'Connect Microsoft Teams').click();
  await page.getByLabel('Name', { exact: true }).fill(LONG_WORD);
  await page.getByLabel('Webhook URL').fill(WEBHOOK_URLS.teams);
  await button(page, 'Connect').click();
  await button(page, 'Save rule').click();
  await page.waitForURL('/integrations');

  await stack.receiveFax({ to: account.number, document: await faxTiff({ pages: 1 }) });
  const sent = await queueFax(stack, account, { to: unusedNumber(), pages: 1 });
  await visit(page, '/send');
  await addFiles(page, { [`${LONG_WORD}.pdf`]: await textPdf({ pages: 2 }) });
  await expect(button(page, 'Order 2 pages')).toBeEnabled();

  const inIntegrations = (name) =>
    addressBehind(page, '/integrations', page.getByRole('button', { name }));
  return {
    [`/outbox/${sent.id}`]: 'Transmission',
    [`/outbox/${sent.id}/pages`]: 'Sent pages',
    [await inIntegrations(/^Manage: /)]: 'Microsoft Teams',
    [await inIntegrations(/^Edit: /)]: 'Edit rule',
    [await inIntegrations(/Received · 1 page/)]: 'Push',
    [await addressBehind(page, '/inbox', inboxRows(page))]: /Received fax|Inbox/,
  };
}

test('every screen fits a small phone and a desktop, and passes axe', async ({
  page,
  signIn,
  stack,
}) => {
  test.slow();
  const account = await signIn({ plan: 'hipaa', withNumber: true });
  const screens = { ...SCREENS, ...(await fillAccount(page, stack, account)) };

  for (const { size, colorScheme } of LOOKS) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    for (const [path, title] of Object.entries(screens)) {
      await test.step(`${path} at ${size.width}`, async () => {
        await visit(page, path);
        await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        await expect.poll(() => page.evaluate(findOverflow)).toEqual([]);
        await expectAccessible(page);
      });
    }
  }
});
