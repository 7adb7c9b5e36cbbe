import { list } from '../core/db.js';

export const attemptRef = (ctx, id) => ctx.db.collection('attempts').doc(id);

/** Every call made for a fax, oldest first. */
export async function attemptsOf(ctx, faxId) {
  const attempts = await list(ctx.db.collection('attempts').where('faxId', '==', faxId));
  return attempts.sort((a, b) => a.transmission - b.transmission || a.number - b.number);
}
