import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { mayHaveArrived } from '@faxwren/domain/faxState.js';

const letter = (subject, paragraphs, kind = 'auto-generated') => ({
  subject,
  text: `${paragraphs.join('\n\n')}\n`,
  // Keeps out-of-office replies from coming back (RFC 3834, and Exchange's own header).
  headers: { 'Auto-Submitted': kind, 'X-Auto-Response-Suppress': 'All' },
});

export const codeLetter = (code, minutes) =>
  letter('Your Faxwren code', [
    `Enter ${code} in Faxwren to send faxes from this address. It works for ${minutes} minutes.`,
    "If you didn't ask for it, ignore this email and share the code with nobody.",
  ]);

export const rejectionLetter = (reason, { appUrl }) =>
  letter(
    'Your fax was not sent',
    [
      'Faxwren could not fax your email. You were not charged.',
      reason,
      'To send a fax, write from a registered address, make the fax number the subject, such as (202) 555-0143, and attach your PDFs.',
      `Your email-to-fax settings: ${appUrl}/account/email`,
    ],
    'auto-replied',
  );

const FAILURES = {
  busy: 'The line was busy on every try.',
  no_answer: 'Nobody answered.',
  not_fax: 'A person or a recording answered, not a fax machine. Check the number.',
  invalid_number: 'The number is not in service.',
  interrupted: 'The call ended before every page had gone through.',
  canceled: 'It was canceled.',
};

export function confirmationLetter(fax, { appUrl }) {
  const what = `Your ${fax.pageCount}-page fax to ${formatFaxNumber(fax.remoteNumber)}`;
  const link = `${appUrl}/outbox/${fax.id}`;
  if (fax.status === 'delivered') {
    return letter('Your fax was delivered', [`${what} was delivered.`, `Its receipt: ${link}`]);
  }
  const outcome = mayHaveArrived(fax)
    ? `${what} was never confirmed. It may have arrived, so ask before sending it again.`
    : `${what} was not delivered. ${FAILURES[fax.resultCode] ?? 'The call could not be completed.'}`;
  return letter('Your fax failed', [
    outcome,
    `You were not charged. See the attempts or retry: ${link}`,
  ]);
}
