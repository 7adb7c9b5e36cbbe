import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { Button, IconButton } from '../Button';
import { FrameBody, Page } from './FrameBody';
import { BackButton, ScreenStatusBar, TitleBar, WideHeader } from './Headers';

function MintHeader({ title, action, onBack }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="rounded-b-3xl bg-brand" style={{ paddingTop: insets.top }}>
      <ScreenStatusBar style="dark" />
      <TitleBar
        title={title}
        tone="onBrand"
        left={<BackButton tone="onBrand" onPress={onBack} />}
        right={
          action && (
            <IconButton
              tone="onBrand"
              icon={action.icon}
              label={action.label}
              disabled={action.disabled}
              onPress={action.onPress}
            />
          )
        }
      />
    </View>
  );
}

/**
 * A pushed screen. `action` is `{ icon, label, onPress, variant }`: an icon on a phone, a button
 * on wide windows. `inSidebar` drops Back there, for a screen that the sidebar lists.
 */
export function InnerFrame({
  title,
  subtitle,
  action,
  onBack,
  inSidebar = false,
  width = inSidebar ? 'wide' : 'narrow',
  ...body
}) {
  const isWide = useIsWide();
  return (
    <Page width={width}>
      {isWide ? (
        <WideHeader
          title={title}
          subtitle={subtitle}
          back={!inSidebar && <BackButton className="-ml-3" onPress={onBack} />}
          actions={action && <Button size="small" {...action} />}
        />
      ) : (
        <MintHeader title={title} action={action} onBack={onBack} />
      )}
      <FrameBody {...body} />
    </Page>
  );
}
