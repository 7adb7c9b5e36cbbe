import { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { images } from './documents/images';

const PHOTO_QUALITY = 0.92;
const SHARPEST = { width: { ideal: 4096 }, height: { ideal: 4096 }, resizeMode: 'none' };

function createLens(view, video, track) {
  const take = async (options) =>
    (await view.current.takePictureAsync({ imageType: 'jpg', quality: PHOTO_QUALITY, ...options }))
      .uri;

  return {
    hasTorch: Boolean(track.getCapabilities?.().torch),

    async peek(maxSide) {
      // expo-camera scales without smoothing, so the last steps down are left to `pixels`.
      const scale = Math.min(1, (3 * maxSide) / Math.max(video.videoWidth, video.videoHeight));
      return { frame: await images.pixels(await take({ scale }), maxSide), isTurned: false };
    },

    shoot: () => take(),
  };
}

export function ScannerPreview({ isTorchOn, onReady, onError }) {
  const view = useRef(null);

  async function start({ target: video }) {
    const [track] = video.srcObject.getVideoTracks();
    // expo-camera takes the browser's default of 640 by 480, too coarse to read a page by.
    await track.applyConstraints(SHARPEST).catch(() => {});
    onReady(createLens(view, video, track));
  }

  // expo-camera mirrors a laptop's camera, which would show the page's text backwards.
  return (
    <div
      className="absolute inset-0 [&_video]:!transform-none"
      onPlayingCapture={start}
      aria-hidden
    >
      <CameraView
        ref={view}
        style={StyleSheet.absoluteFill}
        enableTorch={isTorchOn}
        onMountError={onError}
      />
    </div>
  );
}
