import { WEBHOOK_URLS } from '../../dev/tools/settings.js';
import { faxTiff } from '../support/documents.js';
import { DESKTOP, expect, expectAccessible, test } from './support/test.js';

const LAKESIDE = '+13125550188';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function connect(page, tool) {
  await button(page, `Connect ${tool}`).click();
  await page.getByRole('link', { name: 'Allow' }).click();
  await page.waitForLoadState();
  await expect(heading(page, 'New rule')).toBeVisible();
}

async function choose(page, label, option) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

async function saveRule(page) {
  await button(page, 'Save rule').click();
  await expect(page).toHaveURL(/\/integrations$/);
}

const receiveFax = async (stack, { number }) =>
  stack.receiveFax({ to: number, from: LAKESIDE, document: await faxTiff({ pages: 1 }) });

/** Opens the record from the log, and gives it once its link has been seen to lead to the fax. */
async function openRecordAndReturn(page, destination) {
  const opened = page.context().waitForEvent('page', { timeout: 0 });
  await button(page, `Open: ${destination}`).first().click({ timeout: 60_000 });
  const tool = await opened;
  const record = tool.getByRole('article').first();
  const text = await record.innerText();

  await record.getByRole('link', { name: 'Open in Faxwren' }).click();
  await tool.waitForURL(/\/inbox\/\w+$/);
  await expect(button(tool, /^Forward/)).toBeVisible();
  return { text, faxPage: tool };
}

test.describe('on a wide window', () => {
  test.use({ viewport: DESKTOP });

  test('a fax becomes a note on its HubSpot contact', async ({ page, stack, signIn }) => {
    const account = await signIn({ plan: 'hipaa', withNumber: true });
    await page.getByRole('link', { name: 'Integrations' }).click();
    await connect(page, 'HubSpot');

    await button(page, 'Save rule').click();
    await expect(page.getByText('Choose one from the list.')).toBeVisible();
    await choose(page, 'Assign tasks to', 'Priya Raman');

    const pdf = page.getByRole('switch', { name: 'PDF' });
    await expect(pdf).toBeDisabled();
    await page.getByRole('checkbox', { name: 'We hold a BAA with HubSpot' }).press('Space');
    await button(page, 'Record it').press('Enter');
    await pdf.click();
    await expect(page.getByRole('region', { name: 'Preview' })).toContainText('The fax as a PDF');
    await expectAccessible(page);
    await saveRule(page);

    await receiveFax(stack, account);
    await expect(button(page, /HubSpot note Done$/)).toBeVisible({ timeout: 60_000 });
    const { text } = await openRecordAndReturn(page, 'HubSpot note');
    expect(text).toMatch(/Note on Lakeside Cardiology[^]*Fax received, 1 page[^]*\.pdf/);

    await expectAccessible(page);
    await button(page, /HubSpot note Done$/).click();
    await expect(page.getByText('HubSpot took it.')).toBeVisible();
    await page.goBack();
    await expect(heading(page, 'Rules')).toBeVisible();
  });

  test('a fax becomes an Airtable row, after a deleted column is fixed', async ({
    page,
    stack,
    signIn,
    request,
  }) => {
    const airtable = (control) => request.post(`${stack.toolsUrl}/airtable/controls/${control}`);
    await airtable('mend');
    const account = await signIn({ plan: 'paid', withNumber: true });
    await page.getByRole('link', { name: 'Integrations' }).click();
    await connect(page, 'Airtable');
    await choose(page, 'Base', 'Front office');

    await expect(button(page, 'Time: Date')).toBeVisible();
    await saveRule(page);

    await airtable('remove?name=Pages');
    await receiveFax(stack, account);
    await button(page, 'Fix: Airtable, Faxes').click({ timeout: 60_000 });
    await expect(page.getByText('“Pages” is gone or has changed. Choose another.')).toBeVisible();
    await choose(page, 'Pages', 'Leave out');
    await saveRule(page);

    const { text, faxPage } = await openRecordAndReturn(page, 'Airtable, Faxes');
    expect(text).toMatch(/Name\s+Fax received, 1 page/);

    await button(faxPage, 'More').click();
    await button(faxPage, 'Push to a tool').click();
    await button(faxPage, 'Push again: Row in Airtable, Faxes').click();
    await button(faxPage, 'Push again').click();
    await expect(button(page, 'Open: Airtable, Faxes')).toHaveCount(2);
  });
});

test('at phone width, a fax becomes a Slack message, and Teams connects by URL', async ({
  page,
  stack,
  signIn,
}) => {
  const account = await signIn({ plan: 'paid', withNumber: true });
  await page.goto('/integrations');
  await connect(page, 'Slack');
  await choose(page, 'Channel', '#front-desk');
  const numbers = page.getByLabel('Only from or to these numbers');
  await numbers.fill('312.555.0188, 555-0126');
  await button(page, 'Save rule').click();
  await expect(page.getByText(/^555-0126: Enter all 10 digits/)).toBeVisible();
  await numbers.fill('312.555.0188, +1 (415) 555-0126');
  await saveRule(page);

  await receiveFax(stack, account);
  const { text } = await openRecordAndReturn(page, 'Slack, #front-desk');
  expect(text).toMatch(/#front-desk[^]*Fax received, 1 page/);
  expect(text).not.toContain('555-0188');

  await button(page, 'Connect a tool').click();
  await button(page, 'Connect Microsoft Teams').click();
  await page.getByLabel('Name', { exact: true }).fill('Front desk');
  await page.getByLabel('Webhook URL').fill(WEBHOOK_URLS.googleChat);
  await button(page, 'Connect').click();
  await expect(page.getByText("That isn't a Teams Workflows URL.")).toBeVisible();
  await page.getByLabel('Webhook URL').fill(WEBHOOK_URLS.teams);
  await button(page, 'Connect').click();
  await saveRule(page);
  await button(page, 'Send a test: Message in Microsoft Teams, Front desk').click();
  await expect(heading(page, 'Did the test card appear?')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Manage: Slack, Cedar Clinic').click();
  await button(page, 'Disconnect').click();
  await button(page.getByRole('dialog'), 'Disconnect').click();
  await expect(page.getByText('Slack is disconnected.')).toBeVisible();
  await expect(button(page, /^Edit: /)).toHaveCount(1);
});
