import { useTranslation } from 'react-i18next';
import { SubFrame } from '../SubFrame';
import { ToolCatalog } from './ToolCatalog';

export function ConnectTool() {
  const { t } = useTranslation('integrations');
  return (
    <SubFrame width="wide" title={t('connectTool')} subtitle={t('catalog.subtitle')}>
      <ToolCatalog />
    </SubFrame>
  );
}
