import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

export function Divider({ className = '' }) {
  return <View className={`h-px bg-sunken ${className}`} />;
}

/** The tear-off line under a header. It is SVG because iOS can't dash one side of a border. */
export function DashedRule({ className = '' }) {
  const { colors } = useTheme();
  return (
    <View className={className} aria-hidden>
      <Svg width="100%" height={1}>
        <Line x1={0} x2="100%" y1={0.5} y2={0.5} stroke={colors.outline} strokeDasharray="3 3" />
      </Svg>
    </View>
  );
}
