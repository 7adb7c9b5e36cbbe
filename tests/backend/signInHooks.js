import { randomUUID } from 'node:crypto';
import { beforeSignIn } from '../../functions/src/handlers/signIn.js';
import { TEST_IP } from './harness.js';

export const hookEvent = ({ uid, email }, method = 'password', providerData = []) => ({
  eventType: `providers/cloud.auth/eventTypes/user.beforeSignIn:${method}`,
  ipAddress: TEST_IP,
  data: { uid, email, providerData },
});

/** Takes a ticket and passes the hook, as a right password does. Gives the account as that sign-in. */
export async function newSignIn(t, account) {
  await t.call(null, 'beginSignIn', { email: account.email, ticketId: randomUUID() });
  const { sessionClaims } = await beforeSignIn(t.ctx, hookEvent(account));
  return { ...account, token: sessionClaims };
}

export const auditedActions = async (t, { uid }) =>
  (await t.list('auditEvents', { userId: uid })).map(({ action }) => action);

/** The code that a call was refused with, or 'ok'. */
export const outcome = (call) =>
  call.then(
    () => 'ok',
    (error) => error.code,
  );
