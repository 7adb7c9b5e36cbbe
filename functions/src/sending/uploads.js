import { MAX_FAX_BYTES } from '@faxwren/domain/limits.js';
import { Refusal, refusal } from '@faxwren/domain/refusal.js';
import { list } from '../core/db.js';
import { newId } from '../core/ids.js';
import { requireUse } from '../core/rateLimit.js';
import { ownedBy } from '../core/refs.js';
import { HOUR } from '../core/time.js';
import { storeFile } from '../encryption/files.js';
import { inspectSource } from '../rendering/index.js';
import { discardTime, isFresh } from './staging.js';

const UPLOAD_LIMIT = {
  name: 'uploads',
  uses: 600,
  seconds: HOUR,
  message: 'You can add 600 files an hour. Your draft is kept; try again later.',
};

export const uploadsOf = (ctx, uid, sourceId) =>
  ownedBy(ctx, 'uploads', uid).where('sourceId', '==', sourceId);

export async function findUpload(ctx, uid, sourceId) {
  const uploads = await list(uploadsOf(ctx, uid, sourceId));
  return uploads.find((upload) => upload.isStored && isFresh(ctx, upload));
}

export async function ownUpload(ctx, caller, sourceId) {
  const upload = await findUpload(ctx, caller.uid, sourceId);
  if (!upload) throw new Refusal('not_found', 'Add this file again.', { status: 404 });
  return upload;
}

export async function saveUpload(ctx, caller, { sourceId }, bytes) {
  if (bytes.length > MAX_FAX_BYTES) throw refusal('too_large');
  await requireUse(ctx, UPLOAD_LIMIT, caller.uid);
  const { kind, pageCount } = await inspectSource(bytes);

  // The document comes first, so that a crash can't leave a file that nothing points to.
  const ref = ctx.db.collection('uploads').doc(newId());
  await ref.create({
    userId: caller.uid,
    sourceId,
    pageCount,
    byteCount: bytes.length,
    isStored: false,
    discardAt: discardTime(ctx),
  });
  await storeFile(ctx, { id: ref.id, userId: caller.uid, bytes });
  await ref.update({ isStored: true });
  return { kind, pageCount };
}
