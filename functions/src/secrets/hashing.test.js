import { describe, expect, test } from 'vitest';
import { argon2id } from './argon2id.js';
import { checkSecret, hashSecret, pepperedInput } from './hashing.js';

const keys = {
  1: Buffer.alloc(32, 1).toString('base64'),
  2: Buffer.alloc(32, 2).toString('base64'),
};
const withPeppers = (current, known = keys) => ({
  settings: { peppers: { current, keys: known } },
});
const ctx = withPeppers('1');

const password = { kind: 'password', purpose: 'vault', owner: 'ada' };
const apiKey = { kind: 'random', purpose: 'api_key', owner: 'ada', subject: 'key-1' };

test('gives the Argon2id tag of RFC 9106, section 5.3', async () => {
  const tag = await argon2id(Buffer.alloc(32, 1), {
    salt: Buffer.alloc(16, 2),
    secret: Buffer.alloc(8, 3),
    associatedData: Buffer.alloc(12, 4),
    memoryCost: 32,
    timeCost: 3,
    parallelism: 4,
    raw: true,
  });
  expect(tag.toString('hex')).toBe(
    '0d640df58d78766c08c037a34a8b53c9d01ef0452d75b65eb52520e96b01e659',
  );
});

describe('a stored hash', () => {
  test('is a PHC string at the cost of its kind, with a fresh salt', async () => {
    const [chosen, first, second] = await Promise.all(
      [password, apiKey, apiKey].map((binding) => hashSecret(ctx, binding, 'the same text')),
    );
    expect(chosen.hash).toMatch(/^\$argon2id\$v=19\$m=65536,t=3,p=4\$[\w+/]{22}\$[\w+/]{43}$/);
    expect(first.hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect(first.hash).not.toBe(second.hash);
  });

  test('matches its secret and no other', async () => {
    const stored = await hashSecret(ctx, apiKey, 'right');
    expect(await checkSecret(ctx, apiKey, 'right', stored)).toEqual({
      matches: true,
      replacement: null,
    });
    expect((await checkSecret(ctx, apiKey, 'Right', stored)).matches).toBe(false);
  });

  test('matches a password however its letters were composed', async () => {
    const stored = await hashSecret(ctx, password, 'Zoë Nguyễn 2040'.normalize('NFC'));
    const typed = 'Zoë Nguyễn ２０４０'.normalize('NFD');
    expect((await checkSecret(ctx, password, typed, stored)).matches).toBe(true);
  });

  test.each([{ owner: 'eve' }, { purpose: 'recovery_code' }, { subject: 'key-2' }])(
    'fails when copied to %o',
    async (elsewhere) => {
      const stored = await hashSecret(ctx, apiKey, 'right');
      const { matches } = await checkSecret(ctx, { ...apiKey, ...elsewhere }, 'right', stored);
      expect(matches).toBe(false);
    },
  );

  test('is useless without its pepper, and a missing pepper is named', async () => {
    const stored = await hashSecret(ctx, apiKey, 'right');
    const guessed = withPeppers('1', { 1: keys[2] });
    expect((await checkSecret(guessed, apiKey, 'right', stored)).matches).toBe(false);
    await expect(
      checkSecret(withPeppers('2', { 2: keys[2] }), apiKey, 'right', stored),
    ).rejects.toThrow('Pepper version 1');
  });
});

describe('an out-of-date hash', () => {
  test('moves to the current pepper on a good use, and only then', async () => {
    const stored = await hashSecret(ctx, apiKey, 'right');
    const rotated = withPeppers('2');
    expect((await checkSecret(rotated, apiKey, 'wrong', stored)).replacement).toBeNull();

    const { replacement } = await checkSecret(rotated, apiKey, 'right', stored);
    const retired = withPeppers('2', { 2: keys[2] });
    expect(await checkSecret(retired, apiKey, 'right', replacement)).toEqual({
      matches: true,
      replacement: null,
    });
  });

  test('moves to the current cost', async () => {
    const hash = await argon2id(pepperedInput(ctx, '1', apiKey, 'right'), { memoryCost: 4096 });
    const { replacement } = await checkSecret(ctx, apiKey, 'right', { hash, pepperVersion: '1' });
    expect(replacement.hash).toContain('m=19456,t=2,p=1');
  });
});

test('the event loop turns while a password is hashed', async () => {
  const order = [];
  setImmediate(() => order.push('turn'));
  await hashSecret(ctx, password, 'a long enough password');
  expect([...order, 'hashed']).toEqual(['turn', 'hashed']);
});
