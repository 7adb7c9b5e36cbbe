import { Image, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { pathRound, pointIn } from '../framing';

const SIZE = 120;
const MIDDLE = SIZE / 2;
const ZOOM = 3;
const CLEAR_OF_FINGER = 104;

/** Above the finger, or beside it where there is no room above. */
function placeBy(point, view) {
  const isRoomAbove = point.y > CLEAR_OF_FINGER + MIDDLE;
  const inward = point.x < view.width / 2 ? CLEAR_OF_FINGER : -CLEAR_OF_FINGER;
  const x = isRoomAbove ? point.x : point.x + inward;
  return {
    left: Math.min(Math.max(x - MIDDLE, 8), view.width - SIZE - 8),
    top: Math.max(point.y - CLEAR_OF_FINGER - MIDDLE, 0),
  };
}

/** A close look at the corner that a finger is covering. */
export function Magnifier({ uri, frame, view, corners, corner }) {
  const { colors } = useTheme();
  const [width, height] = [frame.width * ZOOM, frame.height * ZOOM];
  const zoomed = {
    left: MIDDLE - corner.x * width,
    top: MIDDLE - corner.y * height,
    width,
    height,
  };

  return (
    <View
      aria-hidden
      testID="magnifier"
      className="pointer-events-none absolute overflow-hidden rounded-full bg-chrome"
      style={{ ...placeBy(pointIn(frame, corner), view), width: SIZE, height: SIZE }}
    >
      <Image source={{ uri }} fadeDuration={0} style={{ position: 'absolute', ...zoomed }} />
      <View className="absolute inset-0">
        <Svg width={SIZE} height={SIZE} fill="none">
          <Path
            d={pathRound(corners.map((each) => pointIn(zoomed, each)))}
            stroke={colors.brand}
            strokeWidth={2}
          />
          <Circle cx={MIDDLE} cy={MIDDLE} r={4} stroke={colors.onBrand} strokeWidth={1.5} />
          <Circle cx={MIDDLE} cy={MIDDLE} r={MIDDLE - 3} stroke={colors.onChrome} strokeWidth={4} />
          <Circle cx={MIDDLE} cy={MIDDLE} r={MIDDLE} stroke={colors.onBrand} strokeWidth={4} />
        </Svg>
      </View>
    </View>
  );
}
