import { Mutex } from 'async-mutex';

const PREFIX = 'private:';

/**
 * AsyncStorage's interface over ciphertext. Each value is bound to its key, and one that no
 * longer opens reads as missing.
 */
export function createPrivateStorage(storage, cipher) {
  // Encrypting takes time, so without a queue an older write could land after a newer one.
  const mutex = new Mutex();
  const inTurn = (task) => mutex.runExclusive(task);

  async function removeAllBut(isKept) {
    const keys = await storage.getAllKeys();
    const going = keys.filter((key) => key.startsWith(PREFIX) && !isKept(key.slice(PREFIX.length)));
    await Promise.all(going.map((key) => storage.removeItem(key)));
  }

  return {
    getItem: (key) =>
      inTurn(async () => {
        const sealed = await storage.getItem(PREFIX + key);
        return sealed && cipher.open(sealed, key);
      }),
    setItem: (key, text) =>
      inTurn(async () => storage.setItem(PREFIX + key, await cipher.seal(text, key))),
    removeItem: (key) => inTurn(() => storage.removeItem(PREFIX + key)),
    keepOnly: (isKept) => inTurn(() => removeAllBut(isKept)),
    clear: () =>
      inTurn(async () => {
        await removeAllBut(() => false);
        await cipher.destroyKey();
      }),
  };
}
