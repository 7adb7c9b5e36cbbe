import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';

export function keyServiceContract({ port: keys }) {
  const key = randomBytes(32);
  const versionOf = (wrapped) => wrapped.match(/\d+/)[0];

  test('unwraps what it wrapped, and never wraps alike twice', async () => {
    const wrapped = await keys.wrap(key, 'file:1');
    expect(wrapped).not.toContain(key.toString('base64'));
    expect(await keys.wrap(key, 'file:1')).not.toBe(wrapped);
    expect(await keys.unwrap(wrapped, 'file:1')).toEqual(key);
  });

  test('a key opens only under its own binding', async () => {
    await expect(keys.unwrap(await keys.wrap(key, 'file:1'), 'file:2')).rejects.toThrow();
  });

  test('a changed character is an error', async () => {
    const characters = [...(await keys.wrap(key, 'file:1'))];
    const changed = characters.with(-10, characters.at(-10) === 'A' ? 'B' : 'A').join('');
    await expect(keys.unwrap(changed, 'file:1')).rejects.toThrow();
  });

  test('after a rotation it wraps under a new master key, and old keys still open', async () => {
    const before = await keys.wrap(key, 'file:1');
    await keys.rotate();
    const after = await keys.wrap(key, 'file:1');
    expect(versionOf(after)).not.toBe(versionOf(before));
    expect(await keys.unwrap(before, 'file:1')).toEqual(key);
    expect(await keys.unwrap(after, 'file:1')).toEqual(key);
  });
}
