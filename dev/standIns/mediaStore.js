import { withOutage } from './outage.js';

export function createMediaStoreStandIn() {
  const files = new Map();

  return {
    ...withOutage('media store', {
      put(id, bytes) {
        files.set(id, Buffer.from(bytes));
      },
      get: (id) => (files.has(id) ? Buffer.from(files.get(id)) : null),
      delete(id) {
        files.delete(id);
      },
    }),
    files,
  };
}
