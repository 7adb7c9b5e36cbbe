import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

// The system may empty the cache folder at any time, which would lose a draft.
const drafts = () => new Directory(Paths.document, 'drafts');
const fileAt = (path) => new File(drafts(), path);

export function removeIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export function writeFile(file, bytes) {
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
}

/** Reads a temporary file that a device module made for us, and removes it. */
export async function takeFile(uri) {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    removeIfPresent(file);
  }
}

/**
 * The draft's own copies of its files. A path is `folder/name`, and never a full address, since
 * iOS moves the app's folder at each update.
 */
export const files = {
  read: async (path) => fileAt(path).bytes(),
  uriOf: async (path) => fileAt(path).uri,
  remove: async (path) => removeIfPresent(fileAt(path)),

  async write(path, bytes) {
    writeFile(fileAt(path), bytes);
    // iCloud would carry the pages off the device. Android's backups are off for the whole app.
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(drafts().uri.replace('file://', ''));
    }
  },

  async keepOnly(folder, keptPaths) {
    const directory = new Directory(drafts(), folder);
    if (!directory.exists) return;
    if (keptPaths.length === 0) return directory.delete();
    for (const entry of directory.list()) {
      if (!keptPaths.includes(`${folder}/${entry.name}`)) entry.delete();
    }
  },

  clear: async () => removeIfPresent(drafts()),
  readTemporary: async (uri) => new File(uri).bytes(),
  removeTemporary: async (uri) => removeIfPresent(new File(uri)),
};

export const readBase64 = async (path) => fileAt(path).base64();
