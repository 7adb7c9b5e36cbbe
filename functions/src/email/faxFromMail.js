import { emailSchema } from '@faxwren/domain/passwords.js';
import { Refusal, refusal } from '@faxwren/domain/refusal.js';
import { faxNumberInSubject } from '@faxwren/domain/subjectLine.js';
import { derivedId } from '../core/ids.js';
import { contentIdOf, sendFiles } from '../sending/submit.js';
import { ownerOfAddress } from './addresses.js';
import { confirmationRef } from './confirmations.js';
import { readMessage } from './message.js';
import { proveSender } from './proof.js';

const MAX_FILE_NAME_SHOWN = 80;

const REASONS = {
  unregistered:
    'This address is not registered with a Faxwren account. Add it in Faxwren under Account, Email to fax.',
  unproven: [
    "We couldn't confirm that it came from you: it has no valid DKIM signature from your domain that covers the sender, the recipient, the subject and the attachments.",
    'Ask whoever runs your email to turn DKIM on. In Google Workspace that is Admin console, Apps, Gmail, Authenticate email. In Microsoft 365 it is Defender, Email authentication settings, DKIM.',
  ].join('\n\n'),
  stale: "It is dated more than two days from now. Check your device's clock and send it again.",
  redirected:
    'Our address must be in the To line, not in Cc or Bcc, and not reached by a redirect.',
};

function explain(error, pdfs) {
  const { source } = error.details;
  if (error.code === 'not_enough_credits')
    return 'Not enough credits. Buy credits in Faxwren, then send it again.';
  if (source === undefined) return error.message;
  const name = pdfs[source].name
    ?.replace(/\p{C}/gu, ' ')
    .slice(0, MAX_FILE_NAME_SHOWN)
    .toWellFormed();
  return `${name ?? `Attachment ${source + 1}`}: ${error.message}`;
}

async function queueFax(ctx, uid, mail, proof) {
  if (mail.isOversized) throw refusal('too_large');
  const to = faxNumberInSubject(mail.subject);
  if (mail.pdfs.length === 0) throw new Refusal('no_pdf', 'It has no PDF attached.');
  const unreadable = mail.pdfs.findIndex((pdf) => !pdf.isPdf);
  if (unreadable >= 0) throw refusal('unreadable_pdf', { source: unreadable });

  const sources = mail.pdfs.map((pdf) => pdf.bytes);
  // Only signed facts go in the key, so a copy with other headers or fewer signatures is a repeat.
  const key = derivedId(mail.from, proof.writtenAt, proof.messageId, to, contentIdOf(sources));
  const onQueued = (tx, { id }) =>
    tx.create(confirmationRef(ctx, id), { userId: uid, faxId: id, address: mail.from });
  await sendFiles(ctx, { uid, actor: 'email', ip: proof.ip }, { key, to, sources, onQueued });
}

/** Faxes one mail. Gives `{ to, reason, isOwner }` when it deserves a rejection instead. */
export async function faxFromMail(ctx, raw, receivedAt) {
  const mail = await readMessage(raw);
  if (!mail || mail.isReplyFromMachine || !emailSchema.safeParse(mail.from).success) return null;
  const proof = await proveSender(ctx, raw, mail, receivedAt);
  if (proof.verdict === 'forged') return null;

  const turnAway = (reason) =>
    mail.isGenerated ? null : { to: mail.from, reason: REASONS[reason], isOwner: false };
  const uid = await ownerOfAddress(ctx, mail.from);
  if (!uid) return turnAway('unregistered');
  if (proof.verdict !== 'proven') return turnAway(proof.verdict);
  if (!mail.to.includes(ctx.settings.emailToFaxAddress.toLowerCase()))
    return turnAway('redirected');

  try {
    await queueFax(ctx, uid, mail, proof);
    return null;
  } catch (error) {
    if (!(error instanceof Refusal) || error.status >= 500) throw error;
    return { to: mail.from, reason: explain(error, mail.pdfs), isOwner: true };
  }
}
