import { Camera } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { duringExcursion } from '../excursions';
import { removeIfPresent } from './documents/files';
import { ScannerPreview } from './scannerPreview';

const camera = {
  Preview: ScannerPreview,

  checkAccess: async () => (await Camera.getCameraPermissionsAsync()).status,

  requestAccess: async () => (await duringExcursion(Camera.requestCameraPermissionsAsync)).status,

  /** Access is changed in Settings, so it may differ whenever the app comes back. */
  watchAccess(onChange) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onChange();
    });
    return () => subscription.remove();
  },
};

export function createScannerPorts() {
  // A photo that was under review when the app was killed is still where expo-camera put it.
  removeIfPresent(new Directory(Paths.cache, 'Camera'));
  return { camera };
}
