import { Refusal } from '@faxwren/domain/refusal.js';
import { read } from '../core/db.js';
import { derivedId } from '../core/ids.js';
import { after, DAY } from '../core/time.js';

const REMEMBERED_FOR = 90 * DAY;

/** A submission is one wish to send a fax: a draft, an API idempotency key or an email. */
export const submissionIdOf = (caller, key) => derivedId(caller.uid, caller.actor, key);

const submissionRef = (ctx, id) => ctx.db.collection('submissions').doc(id);

export const findSubmission = (ctx, id, tx) => read(submissionRef(ctx, id), tx);

/** It holds only hashes, and outlives its fax so that deleting one doesn't let a repeat through. */
export function recordSubmission(ctx, tx, id, { userId, faxId, fingerprint }) {
  const expiresAt = after(ctx.clock.now(), REMEMBERED_FOR);
  tx.create(submissionRef(ctx, id), { userId, faxId, fingerprint, expiresAt });
}

export const alreadySent = ({ faxId }) =>
  new Refusal('already_sent', 'This fax has already been sent. It is in your Outbox.', {
    status: 409,
    faxId,
  });

/** The fax that a repeat stands for. The same key with other content is refused. */
export function repeatedFaxId(submission, fingerprint) {
  if (submission.fingerprint !== fingerprint) throw alreadySent(submission);
  return submission.faxId;
}
