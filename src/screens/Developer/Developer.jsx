import { useTranslation } from 'react-i18next';
import { InnerFrame } from '../../components';
import { ApiKeysSection } from './ApiKeysSection';

export function Developer() {
  const { t } = useTranslation('security');
  return (
    <InnerFrame inSidebar title={t('sections.Developer')} subtitle={t('keys.subtitle')}>
      <ApiKeysSection />
    </InnerFrame>
  );
}
