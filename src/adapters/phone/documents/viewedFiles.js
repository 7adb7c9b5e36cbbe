import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { removeIfPresent, writeFile } from './files';

const folder = () => new Directory(Paths.cache, 'viewing');

/** react-native-pdf reads only from disk, and would leave its own copy of a data URI there. */
export function writeViewedFile(bytes) {
  const file = new File(folder(), `${randomUUID()}.pdf`);
  writeFile(file, bytes);
  return { uri: file.uri, remove: () => removeIfPresent(file) };
}

/** Removes what an app that was closed in the middle of viewing left behind. */
export const clearViewedFiles = () => removeIfPresent(folder());
