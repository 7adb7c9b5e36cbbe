import { useTranslation } from 'react-i18next';
import { Hero, InnerFrame, QueryState, Text } from '../../components';
import { useToolConnectionsQuery } from '../../services/Integrations/connectionsApi';
import { ConnectionCards } from './connections/ConnectionCards';
import { ToolCatalog } from './connections/ToolCatalog';
import { RecentPushes } from './pushes/RecentPushes';
import { RuleList } from './rules/RuleList';

function FirstVisit() {
  const { t } = useTranslation('integrations');
  return (
    <>
      <Hero className="gap-1 py-6">
        <Text variant="title" tone="onBrand" level={2}>
          {t('intro.title')}
        </Text>
        <Text tone="onBrand" className="max-w-[620px]">
          {t('intro.message')}
        </Text>
      </Hero>
      <ToolCatalog />
    </>
  );
}

export function Integrations({ navigation }) {
  const { t } = useTranslation('integrations');
  const query = useToolConnectionsQuery();
  const connect = {
    icon: 'add',
    label: t('connectTool'),
    onPress: () => navigation.navigate('ConnectTool'),
  };

  return (
    <InnerFrame
      inSidebar
      title={t('title')}
      subtitle={t('subtitle')}
      action={query.data?.length ? connect : null}
    >
      <QueryState query={query}>
        {(connections) =>
          connections.length === 0 ? (
            <FirstVisit />
          ) : (
            <>
              <ConnectionCards connections={connections} />
              <RuleList connections={connections} />
              <RecentPushes />
            </>
          )
        }
      </QueryState>
    </InnerFrame>
  );
}
