import { View } from 'react-native';
import { useCopy } from '../hooks/useCopy';
import { IconButton } from './Button';
import { Mark } from './Mark';
import { Text } from './Text';

/** The mint card at the top of a screen. Text inside takes the tone "onBrand". */
export function Hero({ className = '', children }) {
  return (
    <View className={`overflow-hidden rounded-2xl bg-brand p-4 ${className}`}>
      <View className="absolute right-0 top-0 opacity-10">
        <Mark size={128} tone="onBrand" />
      </View>
      {children}
    </View>
  );
}

const LONG_FIGURE = 16;

/** A Hero with one figure. `copyLabel` adds a button that copies it. */
export function FigureHero({ label, figure, note, copyLabel }) {
  const copy = useCopy();
  return (
    <Hero>
      <Text variant="caption" weight="medium" tone="onBrand">
        {label}
      </Text>
      <View className="flex-row items-center">
        <Text
          variant={figure.length > LONG_FIGURE ? 'heading' : 'title'}
          tone="onBrand"
          className="min-w-0 shrink"
          selectable
        >
          {figure}
        </Text>
        {copyLabel && (
          <IconButton
            icon="copy-outline"
            size={20}
            tone="onBrand"
            className="-my-1.5"
            label={copyLabel}
            onPress={() => copy(figure)}
          />
        )}
      </View>
      {note ? (
        <Text variant="small" tone="onBrand">
          {note}
        </Text>
      ) : null}
    </Hero>
  );
}
