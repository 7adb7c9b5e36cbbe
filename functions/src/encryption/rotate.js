import { GrpcStatus } from 'firebase-admin/firestore';
import { batchesOf } from '../core/db.js';
import { fileBinding } from './files.js';
import { resealSecret, rewrap } from './secrets.js';

const AT_ONCE = 20;

async function replaceField(snapshot, field, replace) {
  if (!snapshot.get(field)) return 0;
  try {
    const value = await replace(snapshot.get(field), snapshot.id);
    await snapshot.ref.update({ [field]: value }, { lastUpdateTime: snapshot.updateTime });
    return 1;
  } catch (error) {
    if (![GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND].includes(error.code)) throw error;
    return replaceField(await snapshot.ref.get(), field, replace);
  }
}

async function replaceEverywhere(ctx, { collection, field }, replace) {
  let total = 0;
  for await (const docs of batchesOf(ctx.db.collection(collection), AT_ONCE)) {
    const replaced = await Promise.all(docs.map((doc) => replaceField(doc, field, replace)));
    total += replaced.filter(Boolean).length;
  }
  return total;
}

/**
 * Wraps every file's key, and every field that an area lists in `sealedFields`, under the newest
 * master key. The files themselves stay as they are.
 */
export async function rewrapKeys(ctx) {
  const files = await replaceEverywhere(
    ctx,
    { collection: 'dataKeys', field: 'encryptedDataKey' },
    (wrapped, id) => rewrap(ctx, wrapped, fileBinding(id)),
  );
  let secrets = 0;
  for (const place of ctx.areas.flatMap((area) => area.sealedFields ?? [])) {
    secrets += await replaceEverywhere(ctx, place, (sealed) => resealSecret(ctx, sealed));
  }
  return { files, secrets };
}
