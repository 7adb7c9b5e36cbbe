import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DashedRule, Icon, Mark, Text } from '../components';
import { SectionLink, UnreadBadge } from './SectionLink';
import { SECTIONS } from './sections';

export function Sidebar({ currentSection, onOpen }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" className="w-60 bg-chrome" style={{ paddingTop: insets.top }}>
      <ScrollView contentContainerClassName="gap-1 p-4">
        <View className="flex-row items-center gap-2.5 p-2">
          <Mark onChrome />
          <Text variant="title" tone="onChrome">
            {t('appName')}
          </Text>
        </View>
        <DashedRule className="mb-3 mt-2" />
        {SECTIONS.map((section) => {
          const isCurrent = section.name === currentSection;
          const tone = isCurrent ? 'onBrand' : 'onChrome';
          return (
            <SectionLink
              key={section.name}
              section={section}
              isCurrent={isCurrent}
              onOpen={onOpen}
              className={`min-h-11 flex-row items-center gap-2.5 rounded-full px-3.5 ${isCurrent ? 'bg-brand hover:bg-brand' : 'hover:bg-chromeRaised'}`}
            >
              <Icon name={`${section.icon}-outline`} size={20} tone={tone} />
              <Text
                variant="strong"
                weight={isCurrent ? 'bold' : 'normal'}
                tone={tone}
                className="flex-1"
              >
                {t(`sections.${section.name}`)}
              </Text>
              {section.name === 'Inbox' && <UnreadBadge onBrand={isCurrent} />}
            </SectionLink>
          );
        })}
      </ScrollView>
    </View>
  );
}
