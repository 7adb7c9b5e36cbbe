import { Refusal } from '@faxwren/domain/refusal.js';
import { read } from '../core/db.js';
import { storeFile } from '../encryption/files.js';
import { renderFax } from '../rendering/index.js';
import { discardTime, isFresh } from './staging.js';

/** A rendering's id becomes its fax's id, so the previewed file is the one that is dialled. */
export const renderingRef = (ctx, id) => ctx.db.collection('renderings').doc(id);

export const newRendering = (ctx, fields) => ({
  status: 'rendering',
  pagesDone: 0,
  pageCount: 0,
  pages: [],
  problem: null,
  sourceIds: [],
  discardAt: discardTime(ctx),
  ...fields,
});

/** Renders and stores the pages. Gives the fields that mark the rendering ready. */
export async function renderAndStore(ctx, { id, userId }, request) {
  const { document, pages } = await renderFax(request);
  await storeFile(ctx, { id, userId, bytes: document });
  return { status: 'ready', pages, pageCount: pages.length, pagesDone: pages.length };
}

export async function readyRendering(ctx, caller, id, tx) {
  const rendering = await read(renderingRef(ctx, id), tx);
  if (rendering?.userId === caller.uid && rendering.status === 'ready' && isFresh(ctx, rendering)) {
    return rendering;
  }
  throw new Refusal('rendering_expired', 'The preview has expired. Check the pages again.', {
    status: 404,
  });
}
