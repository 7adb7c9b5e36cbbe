import { checkSecret, hashSecret } from '../secrets/hashing.js';
import { randomText } from '../secrets/randomText.js';

// Crockford's base 32, which leaves out the letters that are misread on paper.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_COUNT = 8;

const binding = (owner) => ({ kind: 'random', purpose: 'recovery_code', owner });

const newCode = () => Array.from({ length: 3 }, () => randomText(ALPHABET, 4)).join('-');

const canonical = (typed) =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** Gives the `codes` to show once, and the `hashes` to keep. */
export async function mintRecoveryCodes(ctx, uid) {
  const codes = Array.from({ length: CODE_COUNT }, newCode);
  const hashes = [];
  for (const code of codes) hashes.push(await hashSecret(ctx, binding(uid), canonical(code)));
  return { codes, hashes };
}

/** Gives the one of `hashes` that a typed code matches, or null. */
export async function findRecoveryCode(ctx, uid, typed, hashes) {
  for (const stored of hashes) {
    const { matches } = await checkSecret(ctx, binding(uid), canonical(typed), stored);
    if (matches) return stored;
  }
  return null;
}
