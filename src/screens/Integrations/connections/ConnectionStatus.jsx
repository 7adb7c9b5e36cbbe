import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, InnerFrame, QueryState, Text } from '../../../components';
import { usePorts } from '../../../context/PortsContext';
import { useToolConnectionsQuery } from '../../../services/Integrations/connectionsApi';
import { ConnectionHeading } from './ConnectionHeading';
import { useActivity } from './useActivity';

/** All that the phone app shows of integrations. */
export function ConnectionStatus() {
  const { t } = useTranslation('integrations');
  const { config, links } = usePorts();
  const query = useToolConnectionsQuery();
  const activityOf = useActivity();
  const openDashboard = () => links.open(`${config.dashboardUrl}/integrations`);

  return (
    <InnerFrame
      inSidebar
      title={t('title')}
      footer={<Button label={t('phone.open')} iconAfter="open-outline" onPress={openDashboard} />}
    >
      <QueryState query={query} rows={2}>
        {(connections) =>
          connections.length === 0 ? (
            <EmptyState
              icon="git-network-outline"
              title={t('phone.emptyTitle')}
              message={t('phone.message')}
            />
          ) : (
            <>
              {connections.map((connection) => (
                <Card key={connection.id} className="gap-2">
                  <ConnectionHeading connection={connection} />
                  <Text variant="small" tone="muted">
                    {activityOf(connection)}
                  </Text>
                </Card>
              ))}
              <Text variant="small" tone="muted" className="px-4 text-center">
                {t('phone.message')}
              </Text>
            </>
          )
        }
      </QueryState>
    </InnerFrame>
  );
}
