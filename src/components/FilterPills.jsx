import { ScrollView, View } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Give it role "checkbox" when it switches on and off by itself. */
export function Pill({ label, selected, role = 'radio', ...props }) {
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      className="min-h-11 justify-center rounded-full"
      {...props}
    >
      <View
        className={`min-w-11 items-center rounded-full px-3.5 py-2 ${selected ? 'bg-text' : 'bg-surface'}`}
      >
        <Text variant="small" weight="medium" tone={selected ? 'surface' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Pills scroll out to a phone's edges. A mouse can't swipe, so on wide windows they wrap. */
export function PillRow({ label, role = 'group', children }) {
  const isWide = useIsWide();
  const row = (
    <View
      role={role}
      aria-label={label}
      className={`flex-row gap-x-2 ${isWide ? 'flex-wrap' : 'px-4'}`}
    >
      {children}
    </View>
  );
  if (isWide) return row;
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {row}
      </ScrollView>
    </View>
  );
}

/** One choice among `options`, each `{ value, label }`. */
export function FilterPills({ label, options, value, onChange }) {
  return (
    <PillRow role="radiogroup" label={label}>
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PillRow>
  );
}
