import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Mark } from '../Mark';
import { Text } from '../Text';
import { Page } from './FrameBody';

const SHORT_WINDOW = 720;

function Wordmark({ isCompact }) {
  const { t } = useTranslation();
  return (
    <View
      className={`items-center justify-center pb-1 ${isCompact ? 'flex-row gap-2.5' : 'gap-1.5'}`}
    >
      <Mark size={isCompact ? 36 : 80} onChrome />
      <Text variant={isCompact ? 'title' : 'display'} tone="onChrome">
        {t('appName')}
      </Text>
      {!isCompact && (
        <Text variant="small" tone="onChromeMuted" className="text-center">
          {t('tagline')}
        </Text>
      )}
    </View>
  );
}

/** The mark above a card, for signing in and unlocking. `footer` sits below it, on chrome. */
export function AuthFrame({ title, message, footer, children }) {
  const insets = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < SHORT_WINDOW;
  return (
    <Page ground="bg-chrome">
      <StatusBar style="light" />
      <ScrollView
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        contentContainerClassName={`w-full max-w-[440px] grow justify-center self-center ${isShort ? 'gap-2 px-4 py-2' : 'gap-4 px-6 py-8'}`}
        keyboardShouldPersistTaps="handled"
      >
        <Wordmark isCompact={isShort} />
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
