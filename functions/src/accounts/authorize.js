import { Refusal } from '@faxwren/domain/refusal.js';
import { sessionStanding, SIGN_IN_PROVIDERS } from '@faxwren/domain/session.js';
import { read } from '../core/db.js';
import { MINUTE, secondsBetween } from '../core/time.js';
import { gateRef } from './refs.js';

const FRESH_SECONDS = 5 * MINUTE;

export const signedOut = () => new Refusal('signed_out', 'Sign in to continue.', { status: 401 });

const forbidden = (code, message) => new Refusal(code, message, { status: 403 });

const isConfirmed = ({ confirmation }, { sessionId }, now) =>
  confirmation?.sessionId === sessionId && confirmation.until > now;

/** Gives the caller for a decoded ID token, if that sign-in has the `access` a route asks for. */
export async function authorize(ctx, { token, ip }, access) {
  if (access === 'public') return { uid: null, actor: 'app', ip };
  if (!SIGN_IN_PROVIDERS.includes(token?.firebase?.sign_in_provider)) throw signedOut();

  const gate = await read(gateRef(ctx, token.uid));
  const standing = sessionStanding(gate, token);
  if (standing === 'ended') throw signedOut();
  if (standing === 'locked' && access !== 'session') {
    throw forbidden('vault_locked', 'Enter your vault password to continue.');
  }
  if (access === 'confirmed' && gate.vaultOn && !isConfirmed(gate, token, ctx.clock.now())) {
    throw forbidden('confirmation_needed', 'Confirm with your vault password to do this.');
  }
  return { uid: token.uid, actor: 'app', ip, sessionId: token.sessionId ?? null };
}

/** `proof` is the ID token of a second sign-in to the caller's account, made moments ago. */
export async function requireFreshSignIn(ctx, caller, proof) {
  const token = await ctx.auth.verifyIdToken(proof).catch(() => null);
  const isFresh =
    token?.uid === caller.uid &&
    secondsBetween(new Date(token.signedInAt), ctx.clock.now()) < FRESH_SECONDS;
  if (!isFresh) throw forbidden('sign_in_again', 'Sign in again to do this.');
}
