import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPrivateStorage } from '../privateStorage';
import { createCipher } from './cipher';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (name) => keychain.get(name) ?? null,
    setItemAsync: async (name, value) => keychain.set(name, value),
    deleteItemAsync: async (name) => keychain.delete(name),
  };
});

// The native module on Node's AES-GCM, as strict about its input as Android's is.
jest.mock('expo-crypto', () => {
  const { createCipheriv, createDecipheriv, randomBytes } = require('node:crypto');
  const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
  return {
    AESEncryptionKey: {
      generate: async () => keyOf(randomBytes(32)),
      import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
    },
    AESSealedData: { fromCombined: (bytes) => Buffer.from(bytes.buffer) },
    async aesEncryptAsync(plain, key, { additionalData }) {
      const nonce = randomBytes(12);
      const gcm = createCipheriv('aes-256-gcm', key.bytes, nonce).setAAD(additionalData);
      const sealed = Buffer.concat([nonce, gcm.update(plain), gcm.final(), gcm.getAuthTag()]);
      return { combined: async (encoding) => sealed.toString(encoding) };
    },
    async aesDecryptAsync(sealed, key, { additionalData }) {
      const gcm = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(0, 12));
      gcm.setAAD(additionalData).setAuthTag(sealed.subarray(-16));
      return Buffer.concat([gcm.update(sealed.subarray(12, -16)), gcm.final()]);
    },
  };
});

const TEXT = 'Referral for Nguyễn Văn An';
const launch = () => createPrivateStorage(AsyncStorage, createCipher());

beforeEach(() => launch().setItem('draft:dana', TEXT));

test('text is stored as ciphertext, and opens after a restart', async () => {
  const stored = await AsyncStorage.getItem('private:draft:dana');
  expect(Buffer.from(stored, 'base64').toString()).not.toContain('Referral');
  expect(await launch().getItem('draft:dana')).toBe(TEXT);
});

test("a value moved under another user's key doesn't open", async () => {
  await AsyncStorage.setItem('private:draft:eve', await AsyncStorage.getItem('private:draft:dana'));
  expect(await launch().getItem('draft:eve')).toBeNull();
});

test('clearing takes a write still under way, and the key, with it', async () => {
  const copy = await AsyncStorage.getItem('private:draft:dana');
  const storage = launch();
  await Promise.all([storage.setItem('inbox:dana', TEXT), storage.clear()]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);

  await AsyncStorage.setItem('private:draft:dana', copy);
  expect(await storage.getItem('draft:dana')).toBeNull();
});
