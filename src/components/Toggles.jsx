import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function ToggleRow({
  role,
  label,
  hint,
  value,
  onChange,
  disabled,
  before,
  after,
  className = '',
}) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={Boolean(value)}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-11 flex-row items-center gap-3 ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {before}
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {after}
    </Touchable>
  );
}

/** The whole row is the control, so its label is part of the target. */
export function Switch(props) {
  const track = props.value ? 'items-end bg-link' : 'items-start bg-outline';
  return (
    <ToggleRow
      role="switch"
      after={
        <View className={`w-[50px] rounded-full p-[3px] ${track}`}>
          <View className="h-6 w-6 rounded-full bg-surface" />
        </View>
      }
      {...props}
    />
  );
}

export function Checkbox(props) {
  const box = props.value
    ? { name: 'checkbox', tone: 'link' }
    : { name: 'square-outline', tone: 'outline' };
  return <ToggleRow role="checkbox" before={<Icon size={26} {...box} />} {...props} />;
}
