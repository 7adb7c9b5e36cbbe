import { moveCorner } from '@faxwren/domain/scan/corners.js';
import { WHOLE_PHOTO, clamp } from '@faxwren/domain/scan/geometry.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { fittingFrame, pathRound, pointIn } from '../framing';
import { CornerHandle } from './CornerHandle';
import { Magnifier } from './Magnifier';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];
// Keeps a handle on the photo's border whole, and clear of the system's back swipe.
const MARGIN = 24;

/** The photo, fitted to `view`, with a handle on each corner. Corners stay within `reach`. */
export function CornerStage({ photo, view, reach, corners, onChange }) {
  const { t } = useTranslation('scanner');
  const { colors } = useTheme();
  const [held, setHeld] = useState(null);
  const frame = fittingFrame(photo, view, reach, MARGIN);
  const pathOf = (quad) => pathRound(quad.map((corner) => pointIn(frame, corner)));

  function move(index, { x, y }) {
    const target = {
      x: clamp((x - frame.left) / frame.width, reach.min.x, reach.max.x),
      y: clamp((y - frame.top) / frame.height, reach.min.y, reach.max.y),
    };
    onChange(moveCorner(corners, index, target));
  }

  return (
    <>
      <Image
        source={{ uri: photo.uri }}
        aria-label={t('corners.photo')}
        fadeDuration={0}
        style={{ position: 'absolute', ...frame }}
      />
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Path
            d={pathOf(WHOLE_PHOTO) + pathOf(corners)}
            fill={colors.chrome}
            fillOpacity={0.55}
            fillRule="evenodd"
          />
          <Path d={pathOf(corners)} fill="none" stroke={colors.brand} strokeWidth={2.5} />
        </Svg>
      </View>
      {CORNER_NAMES.map((name, index) => (
        <CornerHandle
          key={name}
          name={name}
          point={pointIn(frame, corners[index])}
          isHeld={held === index}
          onHold={(isHeld) => setHeld(isHeld ? index : null)}
          onMove={(point) => move(index, point)}
        />
      ))}
      {held !== null && (
        <Magnifier
          uri={photo.uri}
          frame={frame}
          view={view}
          corners={corners}
          corner={corners[held]}
        />
      )}
    </>
  );
}
