import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { duringExcursion } from './excursions';

/** Each picker gives temporary copies as `{uri, name, size}`, and none when it is dismissed. */
export const pickers = {
  async documents() {
    const { assets } = await duringExcursion(() =>
      getDocumentAsync({ type: ['application/pdf', 'image/*'], multiple: true }),
    );
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size }));
  },

  async photos() {
    const { assets } = await duringExcursion(() =>
      launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        // Originals, since the draft decides which photos are safe to re-encode.
        quality: 1,
        preferredAssetRepresentationMode: Representation.Current,
      }),
    );
    return (assets ?? []).map(({ uri, fileName, fileSize }) => ({
      uri,
      name: fileName,
      size: fileSize,
    }));
  },
};
