import { View } from 'react-native';
import { Text } from '../../components';

export function StepNumber({ number }) {
  return (
    <View aria-hidden className="min-h-7 min-w-7 items-center justify-center rounded-full bg-brand">
      <Text variant="label" tone="onBrand">
        {number}
      </Text>
    </View>
  );
}
