import { enqueue } from './queue.js';

/**
 * Asks every area which jobs a fax event needs. A transaction must read before it writes, so this
 * reads now and gives back the function that writes.
 */
export async function planNotices(ctx, tx, event) {
  const jobs = await Promise.all(ctx.areas.map((area) => area.notices?.(ctx, tx, event) ?? []));
  const about = { userId: event.fax.userId, faxId: event.fax.id };
  return () => jobs.flat().forEach((job) => enqueue(ctx, tx, { ...about, ...job }));
}
