import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../hooks/useIsWide';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { SettingRow } from './Rows';
import { Text } from './Text';

/** A bottom sheet, centred on wide windows. `header` and `footer` stay put while it scrolls. */
export function Sheet({ visible = true, title, header, footer, onClose, onDismiss, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      onDismiss={onDismiss}
      className={`items-center ${isWide ? 'justify-center pb-8' : 'justify-end'}`}
      style={{ paddingTop: insets.top + 32 }}
    >
      <View
        className={`w-full max-w-[560px] shrink bg-surface ${isWide ? 'rounded-3xl' : 'rounded-t-3xl'}`}
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2.5 pt-3">
          <Text variant="heading" level={2} className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </View>
        {header && <View className="px-5 pb-2">{header}</View>}
        <ScrollView
          contentContainerClassName="gap-4 px-5 pb-5 pt-1"
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          {children}
        </ScrollView>
        {footer && <View className="gap-3 px-5 pb-5 pt-2">{footer}</View>}
      </View>
    </Overlay>
  );
}

/** A menu. `actions` are SettingRow props; falsy entries are left out. */
export function ActionSheet({ actions, onClose, ...sheet }) {
  const pending = useRef(null);

  const runPending = () => {
    pending.current?.();
    pending.current = null;
  };
  const choose = (action) => {
    pending.current = action;
    onClose();
    // iOS can't open a dialog, picker or share sheet until this one has gone.
    if (Platform.OS !== 'ios') runPending();
  };

  return (
    <Sheet onClose={onClose} onDismiss={runPending} {...sheet}>
      <View>
        {actions.filter(Boolean).map(({ onPress, ...row }) => (
          <SettingRow key={row.title} trailing={false} onPress={() => choose(onPress)} {...row} />
        ))}
      </View>
    </Sheet>
  );
}
