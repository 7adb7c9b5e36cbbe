import { Mutex } from 'async-mutex';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { withTimeout } from '../../utils/errors';
import { images } from './documents/images';

const PHOTO_QUALITY = 0.92;

const isWide = ({ width, height }) => width > height;

function createLens(view) {
  // iOS refuses a picture while another is under way, and Android may never answer for one.
  const turns = new Mutex();
  const take = (options) =>
    turns.runExclusive(() => withTimeout(view.current.takePictureAsync(options)));

  return {
    hasTorch: true,

    /** expo-camera has no frame callback, so a frame is a silent still that stays in memory. */
    async peek(maxSide) {
      const still = await take({ pictureRef: true, shutterSound: false });
      try {
        const frame = await images.pixels(still, maxSide);
        // Stills follow how the phone is held, even though the screen doesn't.
        return { frame, isTurned: isWide(frame) && !isWide(Dimensions.get('window')) };
      } finally {
        still.release();
      }
    },

    shoot: async () => (await take({ quality: PHOTO_QUALITY })).uri,
  };
}

export function ScannerPreview({ isTorchOn, onReady, onError }) {
  const view = useRef(null);
  const [lens] = useState(() => createLens(view));
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      animateShutter={false}
      enableTorch={isTorchOn}
      onCameraReady={() => onReady(lens)}
      onMountError={onError}
    />
  );
}
