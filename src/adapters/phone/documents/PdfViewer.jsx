import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import { MAX_ZOOM, ViewerControls, ViewerFailure } from '../../../components/ViewerControls';
import { writeViewedFile } from './viewedFiles';

const FIT_WIDTH = 0;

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

  const isSideways = rotation % 180 !== 0;
  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      {uri && area && (
        // Pdf gives its style to two nested views, so a turn of its own would count twice.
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
            onScaleChanged={(shown) => setZoom(({ asked }) => ({ asked, shown }))}
            onError={onFailure}
            style={{ flex: 1, backgroundColor: 'transparent' }}
          />
        </View>
      )}
      {position && (
        <ViewerControls
          {...position}
          zoom={zoom.shown}
          onZoom={(next) => setZoom({ asked: next, shown: next })}
        />
      )}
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
