import { createHmac } from 'node:crypto';
import { normalizePassword } from '@faxwren/domain/passwords.js';
import { argon2id, COSTS, needsRehash, verify } from './argon2id.js';
import { createGuard } from './guard.js';

// Two of libuv's four threads: at most 128 MiB, with threads left for files and DNS.
const guarded = createGuard({ concurrency: 2, maxPerLane: 8, maxInAll: 64 });

const laneOf = ({ purpose, owner }) => `${purpose}:${owner}`;

/**
 * What Argon2id is given in place of the secret. The binding can't ride in Argon2's associated
 * data: that is written into the PHC string, and so would travel with a copied hash.
 */
export function pepperedInput(ctx, pepperVersion, binding, secret) {
  const pepper = ctx.settings.peppers.keys[pepperVersion];
  if (!pepper) throw new Error(`Pepper version ${pepperVersion} is not configured.`);

  const { kind, purpose, owner, subject = null } = binding;
  const text = kind === 'password' ? normalizePassword(secret) : secret;
  return createHmac('sha256', Buffer.from(pepper, 'base64'))
    .update(JSON.stringify([purpose, owner, subject, text]))
    .digest();
}

/**
 * Gives the `{ hash, pepperVersion }` to store. The binding is `{ kind, purpose, owner, subject? }`,
 * where `kind` is 'password' for what a person chose and 'random' for what we generated.
 */
export async function hashSecret(ctx, binding, secret) {
  const pepperVersion = ctx.settings.peppers.current;
  const input = pepperedInput(ctx, pepperVersion, binding, secret);
  const hash = await guarded(laneOf(binding), () => argon2id(input, COSTS[binding.kind]));
  return { hash, pepperVersion };
}

/** Gives `{ matches, replacement }`. Store a replacement: the old hash's cost or pepper is out of date. */
export async function checkSecret(ctx, binding, secret, stored) {
  const { current } = ctx.settings.peppers;
  const cost = COSTS[binding.kind];
  const inputUnder = (version) => pepperedInput(ctx, version, binding, secret);

  // One turn covers both hashes, so a right secret is never refused halfway as "busy".
  return guarded(laneOf(binding), async () => {
    const matches = await verify(stored.hash, inputUnder(stored.pepperVersion));
    const isCurrent = stored.pepperVersion === current && !needsRehash(stored.hash, cost);
    if (!matches || isCurrent) return { matches, replacement: null };

    const hash = await argon2id(inputUnder(current), cost);
    return { matches, replacement: { hash, pepperVersion: current } };
  });
}
