import { useTranslation } from 'react-i18next';
import { InnerFrame } from '../../components';
import { IdleSection } from './IdleSection';
import { SignInSection } from './SignInSection';
import { VaultSection } from './VaultSection';

export function Security() {
  const { t } = useTranslation('security');
  return (
    <InnerFrame title={t('title')} subtitle={t('subtitle')}>
      <VaultSection />
      <IdleSection />
      <SignInSection />
    </InnerFrame>
  );
}
