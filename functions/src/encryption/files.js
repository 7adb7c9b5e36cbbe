import { GrpcStatus } from 'firebase-admin/firestore';
import { Refusal } from '@faxwren/domain/refusal.js';
import { batchesOf, read } from '../core/db.js';
import { ownedBy } from '../core/refs.js';
import { decrypt, encrypt, newDataKey } from './cipher.js';

// Apart from the fax, because the app reads faxes and no client may see a wrapped key.
const keyRef = (ctx, id) => ctx.db.collection('dataKeys').doc(id);

export const fileBinding = (id) => `file:${id}`;

const damaged = () =>
  new Refusal('file_damaged', "This file is damaged or missing, so it can't be opened.", {
    status: 500,
  });

function rethrowAsUnavailable(cause) {
  const message = "Fax storage can't be reached right now. Try again in a moment.";
  throw Object.assign(new Refusal('store_unavailable', message, { status: 503 }), { cause });
}

async function storedKey(ctx, id) {
  const stored = await read(keyRef(ctx, id));
  if (!stored) throw damaged();
  return ctx.keyService
    .unwrap(stored.encryptedDataKey, fileBinding(id))
    .catch(rethrowAsUnavailable);
}

/** Two workers storing one file must agree on its key, so the first key written stays. */
async function keyForStoring(ctx, id, about) {
  const key = newDataKey();
  const encryptedDataKey = await ctx.keyService
    .wrap(key, fileBinding(id))
    .catch(rethrowAsUnavailable);
  try {
    await keyRef(ctx, id).create({ ...about, encryptedDataKey });
    return key;
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    return storedKey(ctx, id);
  }
}

export async function storeFile(ctx, { id, userId, bytes }) {
  const key = await keyForStoring(ctx, id, { userId, byteCount: bytes.length });
  await ctx.mediaStore.put(id, encrypt(key, fileBinding(id), bytes)).catch(rethrowAsUnavailable);
}

export async function readFile(ctx, id) {
  const [key, sealed] = await Promise.all([
    storedKey(ctx, id),
    ctx.mediaStore.get(id).catch(rethrowAsUnavailable),
  ]);
  try {
    return decrypt(key, fileBinding(id), sealed);
  } catch {
    throw damaged();
  }
}

export const fileSize = async (ctx, id) => (await read(keyRef(ctx, id)))?.byteCount ?? 0;

/** The key goes first: without it the file is unreadable even while the store is down. */
export async function eraseFile(ctx, id) {
  await keyRef(ctx, id).delete();
  await ctx.mediaStore.delete(id).catch(rethrowAsUnavailable);
}

export async function eraseFilesOf(ctx, uid) {
  for await (const keys of batchesOf(ownedBy(ctx, 'dataKeys', uid), 20)) {
    // Here the key is the only record of its file, so the file goes first.
    await Promise.all(keys.map(({ id }) => ctx.mediaStore.delete(id).catch(rethrowAsUnavailable)));
    await Promise.all(keys.map(({ ref }) => ref.delete()));
  }
}
