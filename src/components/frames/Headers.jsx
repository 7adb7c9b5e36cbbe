import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { useColumn } from './FrameBody';

/** Covered screens stay mounted, so only the one in front may colour the status bar. */
export function ScreenStatusBar({ style }) {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}

export function BackButton({ onPress, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('back')}
      onPress={onPress ?? (() => navigation.goBack())}
      {...props}
    />
  );
}

/** A centred title between two controls. */
export function TitleBar({ title, tone, left, right }) {
  return (
    <View className="min-h-16 flex-row items-center gap-1 px-2">
      <View className="min-w-11 grow basis-0 flex-row">{left}</View>
      <Text variant="heading" level={1} tone={tone} numberOfLines={1} className="shrink">
        {title}
      </Text>
      <View className="min-w-11 grow basis-0 flex-row justify-end">{right}</View>
    </View>
  );
}

/** The header of every screen beside the sidebar. */
export function WideHeader({ title, subtitle, back, actions }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`z-10 -mb-3 flex-row items-center gap-2 bg-canvas pb-3 ${useColumn()}`}
      style={{ paddingTop: insets.top + 28 }}
    >
      {back}
      <View className="min-h-11 flex-1 justify-center">
        <Text variant="display" level={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
