import { isUnderHipaa } from '@faxwren/domain/integrations/rules.js';
import { TOOLS } from '@faxwren/domain/integrations/tools.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DashedRule,
  Notice,
  QueryState,
  SettingRow,
  Spinner,
  toast,
  useConfirm,
  ValueRow,
} from '../../../components';
import { useToastedMutation } from '../../../hooks/useToastedMutation';
import { useAccountQuery } from '../../../services/Account/accountApi';
import {
  useDisconnectToolMutation,
  useToolConnectionsQuery,
} from '../../../services/Integrations/connectionsApi';
import { formatDate, formatDateTime } from '../../../utils/format';
import { Gone } from '../Gone';
import { RuleList } from '../rules/RuleList';
import { SubFrame } from '../SubFrame';
import { aboutTool } from '../wording';
import { BaaStatement } from './BaaStatement';
import { ConnectionHeading } from './ConnectionHeading';
import { useConnect } from './useConnect';

function DisconnectRow({ connection }) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [disconnect, { isLoading }] = useToastedMutation(useDisconnectToolMutation());
  const words = aboutTool(connection);

  async function onPress() {
    const isSure = await confirm({
      icon: 'unlink-outline',
      title: t('connection.disconnectTitle', words),
      message: t('connection.disconnectMessage', words),
      confirmLabel: t('connection.disconnect'),
      destructive: true,
    });
    if (!isSure) return;
    const { data, error } = await disconnect({ connectionId: connection.id });
    if (error) return;
    if (data.revoked) toast.success(t('connection.disconnected', words));
    else
      toast.info(t('connection.removeThere', words), {
        action: { label: t('done'), onPress: toast.hide },
      });
    navigation.popTo('Integrations');
  }

  return (
    <SettingRow
      icon="unlink-outline"
      tone="danger"
      title={t('connection.disconnect')}
      trailing={isLoading && <Spinner />}
      disabled={isLoading}
      onPress={onPress}
    />
  );
}

function Details({ connection }) {
  const { t } = useTranslation('integrations');
  const { data: account } = useAccountQuery();
  const { connect, busyTool, sheets } = useConnect();
  const { tool, status, createdAt, lastPushAt } = connection;
  const reconnect = () => connect(tool, connection);

  return (
    <>
      {status !== 'connected' && (
        <Notice
          tone="danger"
          message={t('connection.signedOut', aboutTool(connection))}
          action={{ label: t('reconnect'), onPress: reconnect }}
        />
      )}
      <Card>
        <ConnectionHeading connection={connection} />
        <DashedRule className="my-3" />
        <ValueRow label={t('connection.since')} value={formatDate(createdAt)} />
        <ValueRow
          label={t('connection.latest')}
          value={lastPushAt ? formatDateTime(lastPushAt) : t('connection.noPushes')}
        />
      </Card>
      {account && isUnderHipaa(account) && (
        <Card>
          <BaaStatement connection={connection} />
        </Card>
      )}
      <RuleList connections={[connection]} stacked />
      <Card divided className="mt-3">
        <SettingRow
          icon="refresh-outline"
          title={t('reconnect')}
          trailing={busyTool && <Spinner />}
          onPress={reconnect}
        />
        <DisconnectRow connection={connection} />
      </Card>
      {sheets}
    </>
  );
}

export function ToolConnection({ route }) {
  const { t } = useTranslation('integrations');
  const query = useToolConnectionsQuery();
  const connection = query.data?.find(({ id }) => id === route.params.connectionId);
  return (
    <SubFrame title={connection ? TOOLS[connection.tool].name : t('connection.title')}>
      <QueryState query={query} rows={2}>
        {() =>
          connection ? <Details connection={connection} /> : <Gone title={t('connection.gone')} />
        }
      </QueryState>
    </SubFrame>
  );
}
