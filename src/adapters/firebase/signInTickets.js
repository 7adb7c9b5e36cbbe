import { lockedOut } from '@faxwren/domain/lockout.js';
import { randomUUID } from 'expo-crypto';

/** Gives `withTicket(email, tryPassword)`. The sign-in hook lets no password in without a ticket. */
export function createTicketing(backend) {
  // Kept through a network error, so that trying again isn't counted as another guess.
  let unspentId = null;

  async function attempt(email, tryPassword) {
    const ticket = { email, ticketId: (unspentId ??= randomUUID()) };
    await backend.call('beginSignIn', ticket);
    try {
      await tryPassword();
      unspentId = null;
    } catch (error) {
      if (error.code !== 'bad_credentials') throw error;
      unspentId = null;
      const lock = await backend.call('failSignIn', ticket).catch(() => null);
      throw lock?.retryAfterSeconds ? lockedOut(lock.retryAfterSeconds) : error;
    }
  }

  // A ticket can lapse on a slow connection, or be taken by a sign-in on another device.
  return (email, tryPassword) =>
    attempt(email, tryPassword).catch((error) => {
      if (error.code !== 'ticket_required') throw error;
      return attempt(email, tryPassword);
    });
}
