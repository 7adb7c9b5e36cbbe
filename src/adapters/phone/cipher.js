import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

const KEY_NAME = 'privateStorageKey';

const utf8 = (text) => new TextEncoder().encode(text);

async function loadKey() {
  const saved = await SecureStore.getItemAsync(KEY_NAME);
  if (saved) return AESEncryptionKey.import(saved, 'hex');
  const key = await AESEncryptionKey.generate();
  await SecureStore.setItemAsync(KEY_NAME, await key.encoded('hex'), {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  return key;
}

/** AES-256-GCM under a key in the Keychain or the Android Keystore. */
export function createCipher() {
  let key;
  return {
    async seal(text, binding) {
      key ??= await loadKey();
      const sealed = await aesEncryptAsync(utf8(text), key, { additionalData: utf8(binding) });
      return sealed.combined('base64');
    },
    async open(sealed, binding) {
      key ??= await loadKey();
      try {
        // Android's `fromCombined` takes only bytes.
        const parts = AESSealedData.fromCombined(toByteArray(sealed));
        const bytes = await aesDecryptAsync(parts, key, {
          additionalData: utf8(binding),
        });
        return new TextDecoder().decode(bytes);
      } catch {
        return null;
      }
    },
    async destroyKey() {
      key = undefined;
      await SecureStore.deleteItemAsync(KEY_NAME);
    },
  };
}
