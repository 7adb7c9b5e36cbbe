import { View } from 'react-native';
import { Text, TextButton } from '../../components';

/** The line below an AuthFrame's card: a few words, and the way out that they lead to. */
export function FooterLink({ text, label, onPress }) {
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
      <Text variant="small" tone="onChrome" className="max-w-full text-center">
        {text}
      </Text>
      <TextButton label={label} tone="brand" onPress={onPress} />
    </View>
  );
}
