import { View } from 'react-native';
import { Icon, IconBadge } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ChoiceGroup({ label, children }) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-3">
      {children}
    </View>
  );
}

/** One of a ChoiceGroup. Mint alone is too faint on the canvas, so the choice has a tick too. */
export function ChoiceCard({
  title,
  subtitle,
  icon,
  trailing,
  selected,
  disabled,
  children,
  ...props
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      className={`gap-3 rounded-2xl border-2 p-3.5 ${selected ? 'border-link bg-successBg' : 'border-sunken bg-surface'} ${disabled ? 'opacity-50' : ''}`}
      {...props}
    >
      <View className="flex-row items-center gap-3">
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone={selected ? 'link' : 'outline'}
        />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          {subtitle ? (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
        {icon && <IconBadge icon={icon} tone={selected ? 'brand' : 'neutral'} square />}
      </View>
      {children}
    </Touchable>
  );
}
