import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Mark } from '../Mark';
import { Text } from '../Text';
import { Page } from './FrameBody';

/** The mark above a card, for signing in and unlocking. `footer` sits below it, on chrome. */
export function AuthFrame({ title, message, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Page ground="bg-chrome">
      <StatusBar style="light" />
      <ScrollView
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        contentContainerClassName="w-full max-w-[440px] grow justify-center gap-4 self-center px-6 py-8"
        keyboardShouldPersistTaps="handled"
      >
        <View className="items-center gap-1.5 pb-1">
          <Mark size={80} onChrome />
          <Text variant="display" tone="onChrome">
            {t('appName')}
          </Text>
          <Text variant="small" tone="onChromeMuted" className="text-center">
            {t('tagline')}
          </Text>
        </View>
        <View className="gap-3 rounded-3xl bg-canvas p-5">
          <Text variant="heading" level={1}>
            {title}
          </Text>
          {message ? (
            <Text variant="small" tone="muted">
              {message}
            </Text>
          ) : null}
          {children}
        </View>
        {footer}
      </ScrollView>
    </Page>
  );
}
