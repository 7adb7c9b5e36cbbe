import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { TONES } from './tones';

/** An Ionicons glyph in a colour token. It is decoration: the control around it has the label. */
export function Icon({ name, size = 22, tone = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}

/** An icon on a tinted disc, or a rounded square. */
export function IconBadge({ icon, tone = 'neutral', size = 40, square = false }) {
  const { ground, ink } = TONES[tone];
  return (
    <View
      className={`items-center justify-center ${ground} ${square ? 'rounded-xl' : 'rounded-full'}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} tone={ink} />
    </View>
  );
}
