import { audit } from '../audit/record.js';
import { readFile } from '../encryption/files.js';
import { asPdfFile } from '../faxes/access.js';
import { pagePictures, toPdf } from '../rendering/index.js';
import { readyRendering } from './renderings.js';
import { ownUpload } from './uploads.js';

async function openStaged(ctx, caller, { id }) {
  const [bytes] = await Promise.all([readFile(ctx, id), audit(ctx, caller, 'draft.previewed')]);
  return bytes;
}

async function picturesOf(bytes, options) {
  const pictures = await pagePictures(bytes, options);
  return { pictures: pictures.map((png) => `data:image/png;base64,${png.toString('base64')}`) };
}

export async function uploadPictures(ctx, caller, { sourceId, ...options }) {
  const upload = await ownUpload(ctx, caller, sourceId);
  return picturesOf(await openStaged(ctx, caller, upload), options);
}

export async function renderingPictures(ctx, caller, { renderingId, ...options }) {
  const rendering = await readyRendering(ctx, caller, renderingId);
  return picturesOf(await openStaged(ctx, caller, rendering), options);
}

export async function renderingFile(ctx, caller, { renderingId }) {
  const rendering = await readyRendering(ctx, caller, renderingId);
  return asPdfFile(await toPdf(await openStaged(ctx, caller, rendering)));
}
