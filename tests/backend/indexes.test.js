import { expect, test } from 'vitest';
import { missing } from './checkIndexes.js';
import { createTestBackend } from './harness.js';

test('any backend test fails when one of its queries has no index', async () => {
  const { db } = (await createTestBackend()).ctx;
  const faxes = db.collection('faxes').where('userId', '==', 'a');

  await faxes.orderBy('createdAt', 'desc').get();
  await faxes.where('pageCount', '==', 1).get();
  await faxes.orderBy('createdAt').get();
  await db.transaction((tx) => tx.get(faxes.where('pageCount', '>', 1).count()));
  await db.collection('lines').orderBy('expiresAt').get();

  expect([...missing]).toEqual([
    'faxes(userId, createdAt ASCENDING)',
    'faxes(userId, pageCount ASCENDING)',
    'lines(expiresAt ASCENDING)',
  ]);
  missing.clear();
});
