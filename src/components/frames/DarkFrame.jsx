import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page } from './FrameBody';
import { BackButton, ScreenStatusBar, TitleBar } from './Headers';

/** A bare charcoal page, for the camera and for looking at pages. Its controls take "onChrome". */
export function DarkFrame({ title, left = <BackButton tone="onChrome" />, right, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Page ground="bg-chrome">
      <ScreenStatusBar style="light" />
      <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <TitleBar title={title} tone="onChrome" left={left} right={right} />
        {children}
      </View>
    </Page>
  );
}
