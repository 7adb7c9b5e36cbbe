import { PLANS } from '@faxwren/domain/pricing.js';
import { read } from '../core/db.js';
import { userRef } from '../core/refs.js';
import { gateRef } from './refs.js';

export function createAccount(ctx, { uid, email, appleSub = null }) {
  return ctx.db.transaction(async (tx) => {
    const existing = await read(userRef(ctx, uid), tx);
    if (existing) {
      // Firebase joins an Apple sign-in to the account that has the same email.
      if (appleSub && !existing.appleSub) tx.update(userRef(ctx, uid), { appleSub });
      return;
    }
    tx.create(userRef(ctx, uid), {
      email,
      passwordHash: null,
      appleSub,
      registeredEmails: [],
      plan: 'free',
      creditsCents: 0,
      includedPagesLeft: 0,
      retentionDays: PLANS.free.retentionDays[0],
      baaSignedAt: null,
      createdAt: ctx.clock.now(),
      senderName: null,
      callbackNumber: null,
      timeZone: null,
      notifications: { received: true, delivered: true, failed: true },
      number: null,
      numberReleaseAt: null,
      subscription: null,
      appLock: null,
    });
    tx.create(gateRef(ctx, uid), {
      userId: uid,
      epoch: 0,
      vaultOn: false,
      unlockedSessions: [],
      confirmation: null,
      credentials: null,
    });
  });
}
