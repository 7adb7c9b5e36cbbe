import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { beforeAll, expect, test } from 'vitest';
import { createNumberPool } from '../../../functions/src/adapters/numberPool.js';
import { numbersContract } from './numbers.js';

const app = initializeApp({ projectId: `demo-${randomUUID().slice(0, 13)}` });
const pool = createNumberPool({ firestore: getFirestore(app) });

beforeAll(async () => {
  for (const e164 of ['+14155550101', '+14155550102', '+14155550103', '+16175550101'])
    await pool.add({ e164 });
});

numbersContract({ port: pool });

test('loading a number again does not put an ordered one back on sale', async () => {
  await pool.order({ e164: '+16175550101' });
  expect(await pool.add({ e164: '+16175550101' })).toBe(false);
  expect(await pool.search({ areaCode: '617', limit: 5 })).toEqual([]);
});

test('a number that was never loaded can not be ordered, nor come in by a release', async () => {
  await expect(pool.order({ e164: '+13125550101' })).rejects.toThrow();
  await pool.release({ e164: '+13125550101' });
  expect(await pool.search({ areaCode: '312', limit: 5 })).toEqual([]);
});
