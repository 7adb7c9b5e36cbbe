import { MAX_ACTIVE_KEYS } from '@faxwren/domain/apiKeys.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { list, read } from '../core/db.js';
import { ownedBy } from '../core/refs.js';
import { MINUTE, secondsBetween } from '../core/time.js';
import { checkKeySecret, keyIdOf, mintKey } from './keySecrets.js';

const PREFIX_LENGTH = 8;
const REVOKED_KEYS_SHOWN = 5;

const keyRef = (ctx, id) => ctx.db.collection('apiKeys').doc(id);

const activeKeys = (ctx, uid) => ownedBy(ctx, 'apiKeys', uid).where('revokedAt', '==', null);

const describeKey = ({ id, label, prefix, createdAt, lastUsedAt, revokedAt }) => ({
  id,
  label,
  prefix,
  createdAt,
  lastUsedAt,
  revokedAt,
});

/** The only time that the secret exists outside its owner's hands. */
export async function createApiKey(ctx, caller, { label }) {
  const { id, secret, stored } = await mintKey(ctx, caller.uid);
  const key = {
    userId: caller.uid,
    label,
    prefix: secret.slice(0, PREFIX_LENGTH),
    ...stored,
    createdAt: ctx.clock.now(),
    lastUsedAt: null,
    revokedAt: null,
  };
  await ctx.db.transaction(
    async (tx) => {
      if ((await list(activeKeys(ctx, caller.uid), tx)).length >= MAX_ACTIVE_KEYS) {
        const message = `You can have ${MAX_ACTIVE_KEYS} keys. Revoke one to make room.`;
        throw new Refusal('too_many_keys', message);
      }
      tx.create(keyRef(ctx, id), key);
      audit(ctx, caller, 'api_key.created', { subjectId: id }, tx);
    },
    { lock: caller.uid },
  );
  return { ...describeKey({ id, ...key }), secret };
}

export async function listApiKeys(ctx, caller) {
  const all = await list(ownedBy(ctx, 'apiKeys', caller.uid));
  const active = all.filter((key) => !key.revokedAt).sort((a, b) => b.createdAt - a.createdAt);
  const revoked = all.filter((key) => key.revokedAt).sort((a, b) => b.revokedAt - a.revokedAt);
  return { keys: [...active, ...revoked.slice(0, REVOKED_KEYS_SHOWN)].map(describeKey) };
}

export function revokeApiKey(ctx, caller, { keyId }) {
  return ctx.db.transaction(async (tx) => {
    const key = await read(keyRef(ctx, keyId), tx);
    if (key?.userId !== caller.uid) {
      throw new Refusal('not_found', 'There is no such key.', { status: 404 });
    }
    if (key.revokedAt) return;
    tx.update(keyRef(ctx, keyId), { revokedAt: ctx.clock.now() });
    audit(ctx, caller, 'api_key.revoked', { subjectId: keyId }, tx);
  });
}

// Firestore takes about one write a second on a document, so "last used" is kept to the minute.
async function recordUse(ctx, key, replacement) {
  const now = ctx.clock.now();
  const isRecent = key.lastUsedAt && secondsBetween(key.lastUsedAt, now) < MINUTE;
  if (replacement || !isRecent)
    await keyRef(ctx, key.id).update({ lastUsedAt: now, ...replacement });
}

/** The key's document is read on every call, so revoking it holds at once on every instance. */
export async function authenticateApiKey(ctx, secret, ip) {
  const id = keyIdOf(secret);
  const key = id && (await read(keyRef(ctx, id)));
  const { matches, replacement } = key ? await checkKeySecret(ctx, key, secret) : {};
  if (!matches) {
    const message = 'Send a valid API key as "Authorization: Bearer <key>".';
    throw new Refusal('invalid_key', message, { status: 401 });
  }

  const caller = { uid: key.userId, actor: 'api', ip, keyId: id };
  if (key.revokedAt) {
    const revoked = new Refusal('revoked_key', 'This API key was revoked.', { status: 401 });
    throw Object.assign(revoked, { caller });
  }
  await recordUse(ctx, key, replacement);
  return caller;
}
