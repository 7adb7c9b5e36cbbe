import { View } from 'react-native';
import { Icon, IconBadge } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a divided Card. With `onPress` it ends in a chevron, unless it has a `trailing`. */
export function SettingRow({
  icon,
  tone = 'success',
  title,
  subtitle,
  trailing,
  onPress,
  ...props
}) {
  const Row = onPress ? Touchable : View;
  return (
    <Row
      className="min-h-16 flex-row items-center gap-3 py-3"
      {...(onPress && { onPress })}
      {...props}
    >
      {icon && <IconBadge icon={icon} tone={tone} square />}
      <View className="flex-1">
        <Text variant="strong" tone={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} tone="muted" />)}
    </Row>
  );
}

/** A label at the left and its value at the right. */
export function ValueRow({ label, value, tone = 'text', trailing }) {
  return (
    <View className="flex-row items-center gap-3 py-1">
      <Text variant="small" tone="muted" className="max-w-[60%]">
        {label}
      </Text>
      <Text variant="label" tone={tone} className="min-w-0 flex-1 text-right">
        {value}
      </Text>
      {trailing}
    </View>
  );
}
