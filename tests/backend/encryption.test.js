import { beforeEach, expect, test } from 'vitest';
import { readFile } from '../../functions/src/encryption/files.js';
import { rewrapKeys } from '../../functions/src/encryption/rotate.js';
import { openSecret, sealSecret } from '../../functions/src/encryption/secrets.js';
import { signingSecrets } from '../../functions/src/webhooks/endpoint.js';
import { createTestBackend } from './harness.js';

let t;
let account;
let files;
let first;
let second;

beforeEach(async () => {
  t = await createTestBackend();
  account = await t.account({ creditsCents: 100 });
  ({ files } = t.standIns.mediaStore);
  first = await t.send(account);
  second = await t.send(account);
});

const open = (faxId) => t.file(account, 'GET /faxes/:faxId/file', { faxId });

test('the store holds only ciphertext, each file under its own key', async () => {
  const plain = await readFile(t.ctx, first);
  for (let at = 0; at + 16 <= plain.length; at += 16) {
    expect(files.get(first).includes(plain.subarray(at, at + 16))).toBe(false);
  }
  const keys = await Promise.all(
    (await t.list('dataKeys')).map(({ id, encryptedDataKey }) =>
      t.ctx.keyService.unwrap(encryptedDataKey, `file:${id}`),
    ),
  );
  expect(keys.map((key) => key.length)).toEqual([32, 32]);
  expect(keys[0].equals(keys[1])).toBe(false);
  expect((await open(first)).file.toString('latin1', 0, 5)).toBe('%PDF-');
});

test('a changed byte is an error on opening, and is never dialled', async () => {
  files.get(first)[40] ^= 1;

  await expect(open(first)).rejects.toMatchObject({ code: 'file_damaged' });
  await t.advance(60);
  expect(await t.read('faxes', first)).toMatchObject({
    status: 'failed',
    resultCode: 'bad_document',
  });
  expect(await t.list('attempts', { faxId: first })).toEqual([]);
});

test('a swapped file is an error on opening, also with its key swapped too', async () => {
  files.set(first, files.get(second));
  await expect(open(first)).rejects.toMatchObject({ code: 'file_damaged' });

  await t.ctx.db
    .collection('dataKeys')
    .doc(first)
    .set(await t.read('dataKeys', second));
  await expect(open(first)).rejects.toMatchObject({ name: 'Refusal' });
});

test('a sealed secret opens only where it belongs', async () => {
  const sealed = await sealSecret(t.ctx, 'here', 'a token');

  expect(await openSecret(t.ctx, 'here', sealed)).toBe('a token');
  await expect(openSecret(t.ctx, 'there', sealed)).rejects.toThrow();
});

test('rotation moves every key to the new master key, and all still opens', async () => {
  const { secret } = await t.call(account, 'saveWebhook', { url: 'http://127.0.0.1:9/' });
  await t.ctx.keyService.rotate();

  expect(await rewrapKeys(t.ctx)).toEqual({ files: 2, secrets: 1 });

  expect((await t.read('dataKeys', first)).encryptedDataKey).toMatch(/^2:/);
  await expect(open(first)).resolves.toMatchObject({ contentType: 'application/pdf' });
  expect(await signingSecrets(t.ctx, await t.read('webhooks', account.uid))).toEqual([secret]);
});
