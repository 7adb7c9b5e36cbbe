import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { duringExcursion } from '../excursions';

// Android answers when its chooser closes, which can be before the chosen app has read the file.
const ANDROID_READING_MS = 60_000;

const remove = (folder) => folder.exists && folder.delete();

export function createSharing() {
  const copies = new Directory(Paths.cache, 'shared');
  // A copy is left behind only if the app was closed while sharing.
  remove(copies);

  return {
    async share({ bytes, name, mimeType }) {
      const folder = new Directory(copies, randomUUID());
      folder.create({ intermediates: true });
      try {
        const copy = new File(folder, name.replace(/[^\w.-]+/g, '-'));
        copy.create();
        copy.write(bytes);
        await duringExcursion(() => shareAsync(copy.uri, { mimeType }));
      } finally {
        if (Platform.OS === 'android') setTimeout(() => remove(folder), ANDROID_READING_MS);
        else remove(folder);
      }
    },
  };
}
