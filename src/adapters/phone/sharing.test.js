import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { isOnExcursion, LONGEST_EXCURSION_MS } from '../excursions';
import { createSharing } from './sharing';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const receipt = {
  bytes: Uint8Array.of(1, 2, 3),
  name: '../Dr. Lee/receipt.pdf',
  mimeType: 'application/pdf',
};
const sharedCopy = () => new File(shareAsync.mock.lastCall[0]);

test('the share sheet gets a copy under a safe name, which is then removed', async () => {
  let seen;
  shareAsync.mockImplementation(async (uri) => (seen = await new File(uri).bytes()));
  await createSharing().share(receipt);

  expect([...seen]).toEqual([1, 2, 3]);
  expect(sharedCopy().uri).toMatch(/\/shared\/[\w-]+\/\.\.-Dr\.-Lee-receipt\.pdf$/);
  expect(sharedCopy().exists).toBe(Platform.OS === 'android');
  jest.runAllTimers();
  expect(sharedCopy().exists).toBe(false);
});

test('a share that fails leaves no copy', async () => {
  shareAsync.mockRejectedValue(new Error('No app can open this'));
  await expect(createSharing().share(receipt)).rejects.toThrow('No app');
  jest.runAllTimers();
  expect(sharedCopy().exists).toBe(false);
});

test('a sheet left open excuses the lock only for a while, and the next launch removes its copy', () => {
  shareAsync.mockReturnValue(new Promise(() => {}));
  createSharing().share(receipt);
  expect(isOnExcursion()).toBe(true);
  jest.advanceTimersByTime(LONGEST_EXCURSION_MS);
  expect(isOnExcursion()).toBe(false);

  expect(sharedCopy().exists).toBe(true);
  createSharing();
  expect(sharedCopy().exists).toBe(false);
});
