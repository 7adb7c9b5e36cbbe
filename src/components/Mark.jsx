import { View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';
import mark from '../constants/mark.json';
import { useTheme } from '../context/ThemeContext';

/** The folded-paper wren. With a `tone` it is a silhouette in that colour token. */
export function Mark({ size = 32, onChrome = false, tone }) {
  const { scheme, colors } = useTheme();
  const shades = onChrome || scheme === 'dark' ? mark.shades.onDark : mark.shades.onLight;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`}>
        {mark.facets.map(({ points, shade }) => {
          const color = tone ? colors[tone] : shades[shade];
          return (
            <Polygon
              key={points}
              points={points}
              fill={color}
              stroke={color}
              strokeWidth={0.4}
              strokeLinejoin="round"
            />
          );
        })}
        {!tone && <Circle {...mark.eye} fill={shades.eye} />}
      </Svg>
    </View>
  );
}
