import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../components';
import { SectionLink, UnreadBadge } from './SectionLink';
import { SECTIONS } from './sections';

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  return (
    <View role="navigation" className="flex-row bg-chrome" style={{ paddingBottom: insets.bottom }}>
      {SECTIONS.filter(({ inTabBar }) => inTabBar).map((section) => {
        const isCurrent = state.routes[state.index].name === section.screen;
        const tone = isCurrent ? 'brand' : 'onChrome';
        return (
          <SectionLink
            key={section.name}
            section={section}
            isCurrent={isCurrent}
            onOpen={navigation.navigate}
            className="flex-1 items-center gap-1 py-3"
          >
            <Icon
              name={isCurrent ? section.icon : `${section.icon}-outline`}
              size={24}
              tone={tone}
            />
            <Text
              variant="caption"
              weight={isCurrent ? 'bold' : 'medium'}
              tone={tone}
              maxFontSizeMultiplier={1.3}
            >
              {t(`sections.${section.name}`)}
            </Text>
            {section.name === 'Inbox' && (
              <UnreadBadge className="absolute left-1/2 top-1 ml-1 min-w-[22px] border-2 border-chrome" />
            )}
          </SectionLink>
        );
      })}
    </View>
  );
}
