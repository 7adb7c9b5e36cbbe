import { HttpsError } from 'firebase-functions/identity';
import { Refusal } from '@faxwren/domain/refusal.js';
import { SIGN_IN_PROVIDERS } from '@faxwren/domain/session.js';
import { createAccount } from '../accounts/create.js';
import { openSession } from '../accounts/sessions.js';
import { grantSignUpTicket, spendTicket } from '../accounts/signInTickets.js';
import { asRefusal } from './http.js';

/** The event's type ends in the sign-in method: "…/user.beforeSignIn:password". */
function providerOf({ eventType }) {
  const provider = eventType.split(':').at(-1);
  if (SIGN_IN_PROVIDERS.includes(provider)) return provider;
  throw new Refusal('unsupported_sign_in', 'Sign in with a password or Apple.', { status: 403 });
}

// Firebase passes on only a hook's message, so that is where the app finds the code.
const hook = (route, run) => async (ctx, event) => {
  try {
    return await run(ctx, event, providerOf(event));
  } catch (error) {
    throw new HttpsError('permission-denied', asRefusal(ctx, error, route).code);
  }
};

export const beforeCreate = hook('beforeCreate', async (ctx, { data: user }, provider) => {
  if (provider === 'password') await grantSignUpTicket(ctx, user.email);
});

export const beforeSignIn = hook('beforeSignIn', async (ctx, event, provider) => {
  const { uid, email = null, providerData } = event.data;
  if (provider === 'password') await spendTicket(ctx, email);

  const appleSub = providerData.find(({ providerId }) => providerId === 'apple.com')?.uid;
  await createAccount(ctx, { uid, email, appleSub });
  const caller = { uid, actor: 'app', ip: event.ipAddress };
  return { sessionClaims: await openSession(ctx, caller, provider) };
});
