import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { Mark } from '../Mark';
import { DashedRule } from '../Rules';
import { Text } from '../Text';
import { FrameBody, Page, useColumn } from './FrameBody';
import { WideHeader } from './Headers';

function TabHeader({ title, actions }) {
  const insets = useSafeAreaInsets();
  return (
    <View className={useColumn()} style={{ paddingTop: insets.top }}>
      <View className="min-h-[68px] flex-row items-center gap-2.5">
        <Mark />
        <Text variant="title" level={1} className="flex-1">
          {title}
        </Text>
        <View className="-mr-2 flex-row items-center">{actions}</View>
      </View>
      <DashedRule />
    </View>
  );
}

/** The root screen of a tab. `subtitle` shows only on wide windows. */
export function TabFrame({ title, subtitle, actions, width = 'wide', ...body }) {
  const isWide = useIsWide();
  const Header = isWide ? WideHeader : TabHeader;
  return (
    <Page width={width}>
      <Header title={title} subtitle={subtitle} actions={actions} />
      <FrameBody aboveTabBar={!isWide} {...body} />
    </Page>
  );
}
