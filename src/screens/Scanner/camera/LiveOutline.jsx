import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { pathRound } from '../framing';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const GLIDE_MS = 200;
const DOT = 8;

function toPoints(numbers) {
  'worklet';
  return [0, 2, 4, 6].map((at) => ({ x: numbers[at], y: numbers[at + 1] }));
}

function dotAt({ x, y }) {
  'worklet';
  const half = `a${DOT} ${DOT} 0 1 0`;
  return `M${x - DOT} ${y}${half} ${2 * DOT} 0${half} ${-2 * DOT} 0Z`;
}

/** The page's outline over the preview, gliding from one frame's corners to the next. */
export function LiveOutline({ points }) {
  const { t } = useTranslation('scanner');
  const { colors } = useTheme();
  const target = points.flatMap(({ x, y }) => [x, y]);
  const shown = useDerivedValue(() => withTiming(target, { duration: GLIDE_MS }));
  const sides = useAnimatedProps(() => ({ d: pathRound(toPoints(shown.value)) }));
  const dots = useAnimatedProps(() => ({ d: toPoints(shown.value).map(dotAt).join('') }));

  return (
    <View role="img" aria-label={t('outline')} className="absolute inset-0">
      <Svg width="100%" height="100%">
        <AnimatedPath
          animatedProps={sides}
          fill={colors.brand}
          fillOpacity={0.14}
          stroke={colors.brand}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <AnimatedPath
          animatedProps={dots}
          fill={colors.brand}
          stroke={colors.onBrand}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
