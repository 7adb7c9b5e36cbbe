import { createHash, timingSafeEqual } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { checkSecret, hashSecret } from '../secrets/hashing.js';
import { randomText } from '../secrets/randomText.js';

const BASE_62 = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const KEY_SHAPE = /^fxw_([0-9A-Za-z]{12})_[0-9A-Za-z]{32}$/;

/** For each stored hash, the digest of the secret that has already matched it. */
const proven = new LRUCache({ max: 10_000 });
/** A burst of first calls with one key shares one hash. The hashing guard bounds this map. */
const underWay = new Map();

export const keyBinding = ({ id, userId }) => ({
  kind: 'random',
  purpose: 'api_key',
  owner: userId,
  subject: id,
});

/** A key carries its document's id, so checking one costs a single hash. */
export const keyIdOf = (secret) => KEY_SHAPE.exec(secret)?.[1];

export async function mintKey(ctx, userId) {
  const id = randomText(BASE_62, 12);
  const secret = `fxw_${id}_${randomText(BASE_62, 32)}`;
  return { id, secret, stored: await hashSecret(ctx, keyBinding({ id, userId }), secret) };
}

function shared(name, start) {
  if (!underWay.has(name))
    underWay.set(
      name,
      start().finally(() => underWay.delete(name)),
    );
  return underWay.get(name);
}

/** As `checkSecret`. Once the right secret is known, neither it nor a wrong one needs hashing. */
export async function checkKeySecret(ctx, key, secret) {
  const record = [key.userId, key.id, key.hash, ctx.settings.peppers.current].join();
  const digest = createHash('sha256').update(secret).digest();
  const known = proven.get(record);
  if (known) return { matches: timingSafeEqual(known, digest), replacement: null };

  const result = await shared(`${record},${digest.toString('hex')}`, () =>
    checkSecret(ctx, keyBinding(key), secret, key),
  );
  if (result.matches && !result.replacement) proven.set(record, digest);
  return result;
}
