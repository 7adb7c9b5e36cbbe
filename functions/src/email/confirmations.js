import { read } from '../core/db.js';
import { confirmationLetter } from './letters.js';

/** Where the confirmation of an emailed fax goes. */
export const confirmationRef = (ctx, faxId) => ctx.db.collection('emailConfirmations').doc(faxId);

export async function confirmationNotices(ctx, tx, { fax }) {
  const confirmation = fax.source === 'email' && (await read(confirmationRef(ctx, fax.id), tx));
  if (!confirmation) return [];
  const data = { to: confirmation.address, ...confirmationLetter(fax, ctx.settings) };
  return [{ type: 'sendMail', data }];
}
