import { execFileSync } from 'node:child_process';
import { describe, expect, test } from 'vitest';
import { devSettings } from '../../dev/standIns/settings.js';
import { argon2id, COSTS } from '../../functions/src/secrets/argon2id.js';
import { checkSecret, pepperedInput } from '../../functions/src/secrets/hashing.js';

const ctx = { settings: devSettings() };
const pepperVersion = ctx.settings.peppers.current;
// The reference program takes its salt as an argument, so it has to be text.
const SALT = 'sixteen letters!';

function referenceHash(input, costFlags) {
  return execFileSync('argon2', [SALT, '-id', '-e', ...costFlags.split(' ')], { input })
    .toString()
    .trim();
}

describe.each([
  ['password', '-k 65536 -t 3 -p 4', 'Zoë keeps the referrals 🗝'],
  ['random', '-k 19456 -t 2 -p 1', 'fxw_k3Jq9ZpA_0aB1cD2eF3gH4iJ5kL6mN7oP8qR9sT0u'],
])('the reference argon2 program, at our %s cost', (kind, costFlags, secret) => {
  const binding = { kind, purpose: 'comparison', owner: 'ada' };
  const input = pepperedInput(ctx, pepperVersion, binding, secret);

  test('writes the PHC string that we write', async () => {
    const ours = await argon2id(input, { ...COSTS[kind], salt: Buffer.from(SALT) });
    expect(ours).toBe(referenceHash(input, costFlags));
  });

  test('makes a hash that we accept as current, for that secret alone', async () => {
    const stored = { hash: referenceHash(input, costFlags), pepperVersion };
    expect(await checkSecret(ctx, binding, secret, stored)).toEqual({
      matches: true,
      replacement: null,
    });
    expect((await checkSecret(ctx, binding, `${secret}x`, stored)).matches).toBe(false);
  });
});
