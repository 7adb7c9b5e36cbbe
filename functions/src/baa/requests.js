import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { requireHipaaTier } from '../billing/tiers.js';
import { list, read } from '../core/db.js';
import { userRef } from '../core/refs.js';

const requestRef = (ctx, uid) => ctx.db.collection('baaRequests').doc(uid);

/** Asks for a business associate agreement, or corrects the details of one not yet signed. */
export async function requestBaa(ctx, caller, details) {
  await ctx.db.transaction(async (tx) => {
    const user = await requireHipaaTier(ctx, caller, tx);
    if (user.baaSignedAt)
      throw new Refusal('baa_signed', 'Your BAA is already signed.', { status: 409 });
    tx.set(requestRef(ctx, user.id), {
      ...details,
      userId: user.id,
      status: 'requested',
      requestedAt: ctx.clock.now(),
    });
    audit(ctx, caller, 'baa.requested', {}, tx);
  });
}

export const listOpenBaaRequests = (ctx) =>
  list(ctx.db.collection('baaRequests').where('status', '==', 'requested'));

/** For the operator's command alone: no call or route reaches it. */
export async function markBaaSigned(ctx, caller) {
  await ctx.db.transaction(async (tx) => {
    if ((await read(requestRef(ctx, caller.uid), tx))?.status !== 'requested') {
      throw new Refusal('not_found', 'This account has no open BAA request.', { status: 404 });
    }
    tx.update(requestRef(ctx, caller.uid), { status: 'signed' });
    tx.update(userRef(ctx, caller.uid), { baaSignedAt: ctx.clock.now() });
    audit(ctx, caller, 'baa.signed', {}, tx);
  });
}

/** The record of a signed agreement outlives the account. */
export async function eraseUnsignedRequest(ctx, uid) {
  if ((await read(requestRef(ctx, uid)))?.status === 'requested')
    await requestRef(ctx, uid).delete();
}
