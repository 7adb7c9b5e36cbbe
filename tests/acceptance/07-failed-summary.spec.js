import {
  drawnPage,
  faxCard,
  inboxRows,
  SUBSCRIBER,
  SUMMARY_WAIT,
} from '../browser/support/inbox.js';
import { expect, test } from '../browser/support/test.js';
import { faxTiff } from '../support/documents.js';

test('Failed summary still shows the fax', async ({ page, stack, signIn }) => {
  test.slow();
  const account = await signIn(SUBSCRIBER);
  await stack.scriptSummarizer({ userId: account.uid, mode: 'fail' });

  const document = await faxTiff({ lines: ['The keys are ready for you at the front desk.'] });
  await stack.receiveFax({ to: account.number, document, partial: true });
  await inboxRows(page).filter({ hasText: 'Unknown sender' }).click();

  await expect(faxCard(page)).toContainText('Summary unavailable', SUMMARY_WAIT);
  await expect(drawnPage(page, 1)).toBeVisible();
  await expect(page.getByText('This fax was cut off')).toBeVisible();

  await stack.scriptSummarizer({ userId: account.uid, mode: 'slow', seconds: 2 });
  await faxCard(page).getByRole('button', { name: 'Try again' }).click();
  await expect(faxCard(page)).toContainText('Summarizing…');
  await expect(faxCard(page)).toContainText('The keys are ready for you', SUMMARY_WAIT);
});
