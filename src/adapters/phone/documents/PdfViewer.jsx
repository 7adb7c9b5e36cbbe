import { useCallback, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Pdf from 'react-native-pdf';
import { MAX_ZOOM, ViewerControls, ViewerFailure } from '../../../components/ViewerControls';
import { writeViewedFile } from './viewedFiles';

const FIT_WIDTH = 0;
// After a pinch, a button can ask for the zoom that it last did, which the view would never hear.
const ZOOM_NUDGE = 0.001;

/** On Android, a screen that scrolls would take each vertical drag from the pages. */
const keepTouches = () =>
  Gesture.Native()
    .enabled(Platform.OS === 'android')
    .shouldActivateOnStart(true)
    .disallowInterruption(true)
    .shouldCancelWhenOutside(false);

function Pages({ bytes, rotation, initialPage, onFailure }) {
  const [uri, setUri] = useState(null);
  const [area, setArea] = useState(null);
  const [position, setPosition] = useState(null);
  // The view is told only of the buttons' zoom: echoing a pinch back to it would fight the fingers.
  const [zoom, setZoom] = useState({ asked: 1, shown: 1 });

  useEffect(() => {
    try {
      const file = writeViewedFile(bytes);
      setUri(file.uri);
      return file.remove;
    } catch {
      onFailure();
    }
  }, [bytes, onFailure]);

  const askForZoom = (next) =>
    setZoom(({ asked }) => ({ asked: next === asked ? next + ZOOM_NUDGE : next, shown: next }));
  const noteZoom = (scale) => setZoom(({ asked }) => ({ asked, shown: Number(scale.toFixed(2)) }));

  const isSideways = rotation % 180 !== 0;
  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      {uri && area && (
        <GestureDetector gesture={keepTouches()}>
          {/* Pdf gives its style to two nested views, so a turn of its own would count twice. */}
          <View
            style={{
              width: isSideways ? area.height : area.width,
              height: isSideways ? area.width : area.height,
              transform: [{ rotate: `${rotation}deg` }],
            }}
          >
            <Pdf
              source={{ uri }}
              page={initialPage}
              fitPolicy={FIT_WIDTH}
              scale={zoom.asked}
              maxScale={MAX_ZOOM}
              trustAllCerts={false}
              onLoadComplete={(pageCount) => setPosition({ page: initialPage, pageCount })}
              onPageChanged={(page, pageCount) => setPosition({ page, pageCount })}
              onScaleChanged={noteZoom}
              onError={onFailure}
              style={{ flex: 1, backgroundColor: 'transparent' }}
            />
          </View>
        </GestureDetector>
      )}
      {position && <ViewerControls {...position} zoom={zoom.shown} onZoom={askForZoom} />}
    </View>
  );
}

/** Fills its parent with the pages of a PDF. */
export function PdfViewer({ bytes, rotation = 0, initialPage = 1 }) {
  const [hasFailed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);
  if (hasFailed) return <ViewerFailure onRetry={() => setFailed(false)} />;
  return <Pages bytes={bytes} rotation={rotation} initialPage={initialPage} onFailure={fail} />;
}
