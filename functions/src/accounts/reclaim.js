import { audit } from '../audit/record.js';
import { ownedBy, userRef } from '../core/refs.js';

/**
 * Anyone can sign up with an email that isn't theirs. When its real owner takes the account over,
 * nothing that was set up before may keep reading or spending. This reads now, and gives back the
 * function that writes.
 */
export async function planReclaim(ctx, tx, caller) {
  const [keys, rules, webhooks, addresses] = await Promise.all(
    ['apiKeys', 'pushRules', 'webhooks', 'emailAddresses'].map((name) =>
      tx.get(ownedBy(ctx, name, caller.uid)),
    ),
  );
  return () => {
    keys.forEach((key) =>
      tx.update(key.ref, { revokedAt: key.get('revokedAt') ?? ctx.clock.now() }),
    );
    [...rules.docs, ...webhooks.docs, ...addresses.docs].forEach(({ ref }) => tx.delete(ref));
    tx.update(userRef(ctx, caller.uid), { registeredEmails: [], isSignUpAddressAdopted: false });
    audit(ctx, caller, 'account.reclaimed', {}, tx);
  };
}
