import {
  CLEAN_TALLY,
  LOCK_SECONDS,
  lockedOut,
  secondsLocked,
  withFailure,
} from '@faxwren/domain/lockout.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { read } from '../core/db.js';
import { derivedId } from '../core/ids.js';
import { after, MINUTE } from '../core/time.js';
import { credentialsOf } from './credentials.js';

// Firebase never tells a function of a wrong password. So each try is counted as a failure before
// it is made, in exchange for a ticket; the sign-in hook demands the ticket and clears the count.

const TICKET_SECONDS = MINUTE;

/** Runs `change(record, save, tx)` on an email's record, which unknown emails have too. */
function withRecord(ctx, email, change) {
  const ref = ctx.db.collection('signInTallies').doc(derivedId('signIn', email.toLowerCase()));
  return ctx.db.transaction(
    async (tx) => {
      const { tally = CLEAN_TALLY, ticket = null, stamp = null } = (await read(ref, tx)) ?? {};
      const record = { tally, ticket, stamp };
      const expiresAt = after(ctx.clock.now(), LOCK_SECONDS);
      return change(record, (fields) => tx.set(ref, { ...record, ...fields, expiresAt }), tx);
    },
    { lock: ref.id },
  );
}

const newTicket = (ctx, id) => ({ id, until: after(ctx.clock.now(), TICKET_SECONDS) });

const isLive = (ctx, ticket) => ticket?.until > ctx.clock.now();

/** Repeating a `ticketId` that is still unspent, as after a network error, costs no further try. */
export async function beginSignIn(ctx, _caller, { email, ticketId }) {
  const stamp = (await credentialsOf(ctx, { email }))?.stamp ?? null;

  await withRecord(ctx, email, (record, save) => {
    if (isLive(ctx, record.ticket) && record.ticket.id === ticketId) return;

    // A password reset moves the stamp, and guesses at the old password no longer matter.
    const tally = record.stamp === stamp ? record.tally : CLEAN_TALLY;
    const seconds = secondsLocked(tally, ctx.clock.now());
    if (seconds > 0) throw lockedOut(seconds);
    save({ tally: withFailure(tally, ctx.clock.now()), ticket: newTicket(ctx, ticketId), stamp });
  });
}

/** Voids the ticket of a wrong password, and tells how long sign-in is now locked, if it is. */
export async function failSignIn(ctx, caller, { email, ticketId }) {
  const uid = (await credentialsOf(ctx, { email }))?.uid;

  return withRecord(ctx, email, ({ tally, ticket }, save, tx) => {
    const retryAfterSeconds = secondsLocked(tally, ctx.clock.now());
    if (ticket?.id === ticketId) {
      save({ ticket: null });
      const action = retryAfterSeconds > 0 ? 'sign_in.locked' : 'sign_in.failed';
      if (uid) audit(ctx, { ...caller, uid }, action, {}, tx);
    }
    return { retryAfterSeconds };
  });
}

/** Signing up signs in too, and has no password to guess. */
export const grantSignUpTicket = (ctx, email) =>
  withRecord(ctx, email, (_record, save) => {
    save({ ticket: newTicket(ctx, null) });
  });

export const spendTicket = (ctx, email) =>
  withRecord(ctx, email, ({ ticket }, save) => {
    if (!isLive(ctx, ticket)) {
      throw new Refusal('ticket_required', 'Sign in through Faxwren.', { status: 403 });
    }
    save({ tally: CLEAN_TALLY, ticket: null });
  });
