import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { duringExcursion } from '../excursions';

export function createSharing() {
  const folder = new Directory(Paths.cache, 'shared');
  const removeCopies = () => folder.exists && folder.delete();

  // A copy outlives its share sheet only if the app was closed meanwhile.
  removeCopies();

  return {
    async share({ bytes, name, mimeType }) {
      folder.create({ idempotent: true });
      try {
        const copy = new File(folder, name.replace(/[^\w.()-]+/g, '-'));
        copy.create({ overwrite: true });
        copy.write(bytes);
        await duringExcursion(() => shareAsync(copy.uri, { mimeType }));
      } finally {
        removeCopies();
      }
    },
  };
}
