import { batchesOf } from '../core/db.js';
import { after, DAY, MINUTE } from '../core/time.js';
import { eraseFile } from '../encryption/files.js';

/** Uploads and renderings wait here, encrypted, each in a file that has its document's id. */
export const STAGING_COLLECTIONS = ['uploads', 'renderings'];

// Nothing is put to use this close to its discard time, so using and discarding can't race.
const SAFETY_MARGIN = 10 * MINUTE;

export const discardTime = (ctx) => after(ctx.clock.now(), DAY);

export const isFresh = (ctx, staged) => staged.discardAt > after(ctx.clock.now(), SAFETY_MARGIN);

export async function discard(ctx, ref) {
  await eraseFile(ctx, ref.id);
  await ref.delete();
}

export async function discardAll(ctx, query) {
  for await (const docs of batchesOf(query, 20)) {
    await Promise.all(docs.map((doc) => discard(ctx, doc.ref)));
  }
}

export async function discardExpired(ctx) {
  for (const name of STAGING_COLLECTIONS) {
    await discardAll(ctx, ctx.db.collection(name).where('discardAt', '<=', ctx.clock.now()));
  }
}
