import {
  CLEAN_TALLY,
  lockedOut,
  secondsLocked,
  triesLeft,
  withFailure,
  withoutFailure,
} from '@faxwren/domain/lockout.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { read } from '../core/db.js';
import { gateRef, vaultRef } from './refs.js';

const vaultChanged = () =>
  new Refusal('vault_changed', 'The vault password was just changed or removed. Try again.', {
    status: 409,
  });

function inVault(ctx, { uid }, work) {
  const ref = vaultRef(ctx, uid);
  return ctx.db.transaction(
    async (tx) => {
      const vault = await read(ref, tx);
      if (!vault) throw vaultChanged();
      return work(vault, (fields) => void tx.update(ref, fields), tx);
    },
    { lock: uid },
  );
}

/** Counted as wrong before it is checked, so guesses that come at once can't outrun the tally. */
const countGuess = (ctx, caller, at) =>
  inVault(ctx, caller, (vault, save) => {
    const seconds = secondsLocked(vault.tally, at);
    if (seconds > 0) throw lockedOut(seconds);
    const tally = withFailure(vault.tally, at);
    save({ tally });
    return { ...vault, tally };
  });

const uncountGuess = (ctx, caller, at) =>
  inVault(ctx, caller, ({ tally }, save) => save({ tally: withoutFailure(tally, at) }));

async function refuseGuess(ctx, caller, { tally }, message) {
  const seconds = secondsLocked(tally, ctx.clock.now());
  await audit(ctx, caller, seconds > 0 ? 'vault.locked_out' : 'vault.guess_failed');
  if (seconds > 0) throw lockedOut(seconds);
  throw new Refusal('wrong_secret', message, { status: 403, triesLeft: triesLeft(tally) });
}

/**
 * One guess at the vault, under its lockout. For a right guess `check(vault)` gives the fields to
 * save, and `commit(tx, gate)` runs in the transaction that saves them.
 */
export async function guessVault(ctx, caller, { check, commit, wrongMessage }) {
  const at = ctx.clock.now();
  const guessed = await countGuess(ctx, caller, at);
  const fields = await check(guessed).catch(async (error) => {
    await uncountGuess(ctx, caller, at);
    throw error;
  });
  if (!fields) await refuseGuess(ctx, caller, guessed, wrongMessage);

  await inVault(ctx, caller, async (vault, save, tx) => {
    if (vault.version !== guessed.version) throw vaultChanged();
    const gate = await read(gateRef(ctx, caller.uid), tx);
    save({ ...fields, tally: CLEAN_TALLY });
    commit(tx, gate);
  });
}
