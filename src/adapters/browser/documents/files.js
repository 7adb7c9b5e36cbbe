import { createStore, delMany, get, keys, set } from 'idb-keyval';

/** The draft's own copies of its files, in IndexedDB. A path is `folder/name`. */
export function createFiles() {
  const store = createStore('faxwren-drafts', 'files');
  const addresses = new Map();

  async function read(path) {
    const bytes = await get(path, store);
    if (!bytes) throw new Error('The draft file is gone.');
    return bytes;
  }

  async function removeWhere(isUnwanted) {
    const paths = (await keys(store)).filter(isUnwanted);
    for (const path of paths) {
      URL.revokeObjectURL(addresses.get(path));
      addresses.delete(path);
    }
    await delMany(paths, store);
  }

  return {
    read,
    write: (path, bytes) => set(path, bytes, store),

    async uriOf(path) {
      if (!addresses.has(path)) {
        addresses.set(path, URL.createObjectURL(new Blob([await read(path)])));
      }
      return addresses.get(path);
    },

    remove: (removed) => removeWhere((path) => path === removed),
    keepOnly: (folder, keptPaths) =>
      removeWhere((path) => path.startsWith(`${folder}/`) && !keptPaths.includes(path)),
    clear: () => removeWhere(() => true),

    readTemporary: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    removeTemporary: async (uri) => URL.revokeObjectURL(uri),
  };
}
