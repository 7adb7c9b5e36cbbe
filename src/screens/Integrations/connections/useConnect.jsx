import { TOOLS } from '@faxwren/domain/integrations/tools.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components';
import { useToastedMutation } from '../../../hooks/useToastedMutation';
import { useStartConnectionMutation } from '../../../services/Integrations/connectionsApi';
import { aboutTool } from '../wording';
import { WebhookSheet } from './WebhookSheet';

/** `connect(tool)`, or `connect(tool, connection)` to reconnect. Render `sheets` beside it. */
export function useConnect() {
  const { t } = useTranslation('integrations');
  const [start, { isLoading, originalArgs }] = useToastedMutation(useStartConnectionMutation());
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);

  function connect(tool, connection) {
    const { byUrl, regions } = TOOLS[tool];
    if (byUrl || (regions && !connection)) setAsking({ tool, connection });
    else start({ tool, connectionId: connection?.id });
  }

  function sheetFor({ tool, connection }) {
    if (TOOLS[tool].byUrl)
      return <WebhookSheet tool={tool} connection={connection} onClose={close} />;
    const actions = TOOLS[tool].regions.map((region) => ({
      icon: 'globe-outline',
      title: t(`catalog.regions.${region}`),
      onPress: () => start({ tool, region }),
    }));
    return (
      <ActionSheet
        title={t('catalog.region', aboutTool({ tool }))}
        actions={actions}
        onClose={close}
      />
    );
  }

  return {
    connect,
    busyTool: isLoading ? originalArgs.tool : null,
    sheets: asking && sheetFor(asking),
  };
}
