import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

export function Chip({ label, tone = 'neutral', icon, className = '' }) {
  const { ground, ink } = TONES[tone];
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-0.5 ${ground} ${className}`}
    >
      {icon && <Icon name={icon} size={13} tone={ink} />}
      <Text variant="caption" weight="semibold" tone={ink} className="shrink">
        {label}
      </Text>
    </View>
  );
}
