import { clinicPapers } from '../../dev/demo/clinicPapers.js';
import { faxOf } from '../../dev/demo/index.js';
import {
  addPhone,
  drawnPage,
  faxCard,
  inboxRows,
  SUBSCRIBER,
  SUMMARY_WAIT,
} from '../browser/support/inbox.js';
import { expect, expectAccessible, test } from '../browser/support/test.js';

test('Paid user receives a fax', async ({ page, stack, signIn }) => {
  test.slow();
  const account = await signIn(SUBSCRIBER);
  const token = await addPhone(stack, account);
  await expect(page.getByText('No faxes yet')).toBeVisible();

  const { from, document } = await faxOf(clinicPapers[0], new Date());
  await stack.receiveFax({ to: account.number, from, document });

  const pushes = async () => (await stack.sentPushes()).filter((push) => push.token === token);
  await expect.poll(pushes).toEqual([
    {
      token,
      platform: 'ios',
      body: 'New fax, 2 pages',
      data: { faxId: expect.any(String), direction: 'in' },
      at: expect.any(String),
    },
  ]);

  const row = inboxRows(page);
  await expect(row).toContainText('Urgent referral of Marisol Vega', SUMMARY_WAIT);
  await expect(row).toContainText('Lakeside Family Medicine');
  await expect(row).toContainText('(312) 555-0188 · 2 pages');
  await expect(row.getByText('Referral', { exact: true })).toBeVisible();
  await expect(row.getByRole('img', { name: 'Unread' })).toBeVisible();
  await expectAccessible(page);

  await row.click();
  await expect(faxCard(page).getByRole('heading')).toHaveText('Lakeside Family Medicine');
  await expect(faxCard(page)).toContainText('2 pages');
  await expect(faxCard(page)).toContainText('04/17/1961');
  await expect(drawnPage(page, 1)).toBeVisible();
  await expectAccessible(page);
});
