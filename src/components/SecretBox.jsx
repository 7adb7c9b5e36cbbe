import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCopy } from '../hooks/useCopy';
import { IconButton } from './Button';
import { Labelled } from './Field';
import { Text } from './Text';

/** A key, code or address in fixed-width type, with a button that copies it. */
export function SecretBox({ label, value, hint, testID }) {
  const { t } = useTranslation();
  const copy = useCopy();
  const [copiedValue, setCopiedValue] = useState(null);
  return (
    <Labelled label={label} hint={hint}>
      <View className="flex-row items-center gap-1 rounded-2xl bg-sunken py-1 pl-4 pr-1">
        <Text variant="code" selectable testID={testID} className="min-w-0 flex-1 py-2">
          {value}
        </Text>
        <IconButton
          icon={copiedValue === value ? 'checkmark' : 'copy-outline'}
          label={t('copyNamed', { name: label })}
          tone="link"
          size={20}
          onPress={async () => setCopiedValue((await copy(value)) ? value : null)}
        />
      </View>
    </Labelled>
  );
}
