import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

export function mediaStoreContract({ port: store }) {
  test('gives back the bytes of a 20 MB file', async () => {
    const [id, bytes] = [randomUUID(), randomBytes(20 * 1024 * 1024)];
    await store.put(id, bytes);
    expect(bytes.equals(await store.get(id))).toBe(true);
  });

  test('a second put replaces the first', async () => {
    const id = randomUUID();
    await store.put(id, Buffer.from('a longer first version'));
    await store.put(id, Buffer.from('second'));
    expect(await store.get(id)).toEqual(Buffer.from('second'));
  });

  test('a deleted file is null, and can be deleted again', async () => {
    const id = randomUUID();
    await store.put(id, Buffer.from('bytes'));
    await store.delete(id);
    await store.delete(id);
    expect(await store.get(id)).toBeNull();
  });

  test('an id is a name, never a path or a query', async () => {
    const ids = ['..', 'a', 'a?b', 'a#b', 'a b', 'a%20b'];
    for (const id of ids) await store.put(id, Buffer.from(id));
    await store.delete('.');
    expect((await Promise.all(ids.map((id) => store.get(id)))).map(String)).toEqual(ids);
  });
}
