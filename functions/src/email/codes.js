import { EMAIL_CODE_LENGTH } from '@faxwren/domain/emailToFax.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { read } from '../core/db.js';
import { requireUse } from '../core/rateLimit.js';
import { userRef } from '../core/refs.js';
import { after, DAY, HOUR, MINUTE } from '../core/time.js';
import { checkSecret, hashSecret } from '../secrets/hashing.js';
import { randomText } from '../secrets/randomText.js';
import { registerAddress, requireRoomForAddress } from './addresses.js';
import { codeLetter } from './letters.js';

const VALID_MINUTES = 15;
const TRIES = 5;
const message = 'Too many codes have been asked for. Try again later.';
const PER_ACCOUNT = { name: 'email-codes-by-account', uses: 15, seconds: HOUR, message };
const PER_ADDRESS = { name: 'email-codes-by-address', uses: 6, seconds: DAY, message };

const codeRef = (ctx, uid) => ctx.db.collection('emailCodes').doc(uid);

const bindingOf = (uid, address) => ({
  kind: 'random',
  purpose: 'email_code',
  owner: uid,
  subject: address,
});

export async function sendEmailCode(ctx, { uid }, { address }) {
  requireRoomForAddress(await read(userRef(ctx, uid)));
  await requireUse(ctx, PER_ACCOUNT, uid);
  await requireUse(ctx, PER_ADDRESS, address);

  const code = randomText('0123456789', EMAIL_CODE_LENGTH);
  await codeRef(ctx, uid).set({
    userId: uid,
    ...(await hashSecret(ctx, bindingOf(uid, address), code)),
    triesLeft: TRIES,
    expiresAt: after(ctx.clock.now(), VALID_MINUTES * MINUTE),
  });
  // Sent here and not by a job, whose document would hold the code in clear.
  await ctx.mailer.send({ to: address, ...codeLetter(code, VALID_MINUTES) }).catch((cause) => {
    const failed = new Refusal(
      'mail_unavailable',
      "The code couldn't be emailed. Check the address and try again.",
      { status: 503 },
    );
    throw Object.assign(failed, { cause });
  });
}

/** A try is spent before the code is checked, so that guesses sent at once get no extra ones. */
function spendTry(ctx, uid) {
  return ctx.db.transaction(
    async (tx) => {
      const stored = await read(codeRef(ctx, uid), tx);
      if (!(stored?.triesLeft > 0 && stored.expiresAt > ctx.clock.now())) {
        throw new Refusal('code_expired', 'This code no longer works. Ask for a new one.');
      }
      tx.update(codeRef(ctx, uid), { triesLeft: stored.triesLeft - 1 });
      return stored;
    },
    { lock: uid },
  );
}

export async function confirmEmailCode(ctx, caller, { address, code }) {
  const stored = await spendTry(ctx, caller.uid);
  const { matches } = await checkSecret(ctx, bindingOf(caller.uid, address), code, stored);
  if (!matches) throw new Refusal('code_wrong', "That code isn't right. Check the newest email.");
  await ctx.db.transaction(async (tx) => {
    await registerAddress(ctx, tx, caller, address);
    tx.delete(codeRef(ctx, caller.uid));
  });
}
