import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InnerFrame } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { ApiActivitySection, ApiUsageSection } from './ApiActivitySections';
import { ApiKeysSection } from './ApiKeysSection';
import { WebhookSection } from './WebhookSection';

export function Developer() {
  const { t } = useTranslation('security');
  const isWide = useIsWide();
  const column = `gap-3 ${isWide ? 'flex-1' : ''}`;
  return (
    <InnerFrame inSidebar title={t('sections.Developer')} subtitle={t('keys.subtitle')}>
      <ApiKeysSection />
      <View className={isWide ? 'flex-row gap-6' : 'gap-3'}>
        <View className={column}>
          <WebhookSection />
        </View>
        <View className={column}>
          <ApiUsageSection />
          <ApiActivitySection />
        </View>
      </View>
    </InnerFrame>
  );
}
