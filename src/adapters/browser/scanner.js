import { Camera, CameraView } from 'expo-camera';
import { duringExcursion } from '../excursions';
import { ScannerPreview } from './scannerPreview';

// expo-camera reports a missing camera as a refusal, so that is looked for first.
async function accessBy(getPermission) {
  if (!(await CameraView.isAvailableAsync())) return 'missing';
  return (await getPermission()).status;
}

const camera = {
  Preview: ScannerPreview,

  checkAccess: () => accessBy(Camera.getCameraPermissionsAsync),

  requestAccess: () => accessBy(() => duringExcursion(Camera.requestCameraPermissionsAsync)),

  watchAccess(onChange) {
    const watching = new AbortController();
    const options = { signal: watching.signal };
    navigator.mediaDevices?.addEventListener('devicechange', onChange, options);
    navigator.permissions.query({ name: 'camera' }).then(
      (permission) => permission.addEventListener('change', onChange, options),
      () => window.addEventListener('focus', onChange, options),
    );
    return () => watching.abort();
  },
};

export const createScannerPorts = () => ({ camera });
