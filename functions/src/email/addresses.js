import { FieldValue } from 'firebase-admin/firestore';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit, systemCaller } from '../audit/record.js';
import { read } from '../core/db.js';
import { derivedId } from '../core/ids.js';
import { userRef } from '../core/refs.js';

const MAX_ADDRESSES = 10;

/** One document an address, so that an address belongs to one account. */
const claimRef = (ctx, address) => ctx.db.collection('emailAddresses').doc(derivedId(address));

function claim(ctx, tx, caller, address) {
  tx.set(claimRef(ctx, address), { userId: caller.uid });
  tx.update(userRef(ctx, caller.uid), { registeredEmails: FieldValue.arrayUnion(address) });
  audit(ctx, caller, 'email_address.added', {}, tx);
}

export function requireRoomForAddress(user) {
  if (user.registeredEmails.length >= MAX_ADDRESSES) {
    throw new Refusal(
      'too_many_addresses',
      `You can register ${MAX_ADDRESSES} addresses. Remove one first.`,
    );
  }
}

/** Call this only once the caller has shown that they read the address's mail. */
export async function registerAddress(ctx, tx, caller, address) {
  const owner = (await read(claimRef(ctx, address), tx))?.userId;
  if (owner && owner !== caller.uid) {
    throw new Refusal(
      'address_taken',
      'Another account sends from this address. Remove it there first.',
      { status: 409 },
    );
  }
  claim(ctx, tx, caller, address);
}

export async function removeEmailAddress(ctx, caller, { address }) {
  await ctx.db.transaction(async (tx) => {
    if ((await read(claimRef(ctx, address), tx))?.userId !== caller.uid) return;
    tx.delete(claimRef(ctx, address));
    tx.update(userRef(ctx, caller.uid), { registeredEmails: FieldValue.arrayRemove(address) });
    audit(ctx, caller, 'email_address.removed', {}, tx);
  });
}

/**
 * Firebase tells no function when an address is verified, so this runs when it first matters.
 * It runs once, so that removing the address lasts.
 */
export async function adoptSignUpAddress(ctx, { uid, email, emailVerified }) {
  if (!emailVerified) return;
  await ctx.db.transaction(
    async (tx) => {
      const user = await read(userRef(ctx, uid), tx);
      if (!user || user.isSignUpAddressAdopted) return;
      if (!(await read(claimRef(ctx, email), tx))) claim(ctx, tx, systemCaller(uid), email);
      tx.update(userRef(ctx, uid), { isSignUpAddressAdopted: true });
    },
    { lock: uid },
  );
}

const NO_SUCH_USER = ['auth/user-not-found', 'auth/invalid-email'];

export async function ownerOfAddress(ctx, address) {
  const owner = async () => (await read(claimRef(ctx, address)))?.userId ?? null;
  const registered = await owner();
  if (registered) return registered;
  try {
    await adoptSignUpAddress(ctx, await ctx.auth.getUserByEmail(address));
  } catch (error) {
    if (!NO_SUCH_USER.includes(error.code)) throw error;
  }
  return owner();
}
