import { decrypt, encrypt, newDataKey } from './cipher.js';

const keyBinding = (binding) => `secret:${binding}`;

/**
 * Encrypts a secret that we must use again, under a key of its own. The binding is kept beside it
 * only for key rotation: opening trusts the caller's, so a secret copied elsewhere stays shut.
 */
export async function sealSecret(ctx, binding, text) {
  const key = newDataKey();
  return JSON.stringify({
    binding,
    key: await ctx.keyService.wrap(key, keyBinding(binding)),
    body: encrypt(key, keyBinding(binding), Buffer.from(text)).toString('base64'),
  });
}

export async function openSecret(ctx, binding, sealed) {
  const { key, body } = JSON.parse(sealed);
  const dataKey = await ctx.keyService.unwrap(key, keyBinding(binding));
  return decrypt(dataKey, keyBinding(binding), Buffer.from(body, 'base64')).toString();
}

/** Wraps a key again, under the key service's newest master key. */
export const rewrap = async (ctx, wrapped, binding) =>
  ctx.keyService.wrap(await ctx.keyService.unwrap(wrapped, binding), binding);

export async function resealSecret(ctx, sealed) {
  const parts = JSON.parse(sealed);
  return JSON.stringify({ ...parts, key: await rewrap(ctx, parts.key, keyBinding(parts.binding)) });
}
