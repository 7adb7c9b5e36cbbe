import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, QueryState, Sheet, Text, useConfirm } from '../../components';
import { usePorts } from '../../context/PortsContext';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import { useToolConnectionsQuery } from '../../services/Integrations/connectionsApi';
import {
  usePushesOfFaxQuery,
  usePushFaxMutation,
  usePushRulesQuery,
} from '../../services/Integrations/pushesApi';
import { ResultChip } from './pushes/PushRow';
import { useShared } from './rules/useShared';
import { withConnections } from './rules/withConnections';
import { ToolBadge } from './ToolBadge';
import { aboutTool, named, reasonOf, sharingOf, titleOf } from './wording';

const UNDER_WAY = ['queued', 'retrying', 'held'];
const MAY_BE_THERE = ['done', 'unsure'];

function Destination({ faxId, rule, connection, latest }) {
  const { t } = useTranslation('integrations');
  const { newId } = usePorts();
  const confirm = useConfirm();
  const [pushFax, { isLoading }] = useToastedMutation(usePushFaxMutation());
  // Kept until the server has answered, so that pressing again after a timeout pushes once.
  const [requestId, setRequestId] = useState(newId);
  const shared = useShared(rule.include, connection);
  const title = titleOf(rule, connection);
  const label = t(latest ? 'sheet.again' : 'sheet.push');

  async function push() {
    const question = {
      icon: 'copy-outline',
      tone: 'warning',
      title: t('sheet.againTitle'),
      message: t('sheet.againMessage', aboutTool(rule)),
      confirmLabel: label,
    };
    if (MAY_BE_THERE.includes(latest?.status) && !(await confirm(question))) return;
    const { error } = await pushFax({ faxId, ruleId: rule.id, requestId });
    if (!error) setRequestId(newId());
  }

  return (
    <View className="flex-row items-center gap-3 border-t border-sunken pt-4">
      <ToolBadge tool={rule.tool} />
      <View aria-live="polite" className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {latest?.reason ? reasonOf(latest.reason, latest) : sharingOf(shared)}
        </Text>
        {latest && <ResultChip push={latest} />}
      </View>
      {!UNDER_WAY.includes(latest?.status) && (
        <Button
          size="small"
          variant={latest ? 'secondary' : 'primary'}
          label={label}
          aria-label={named(label, title)}
          busy={isLoading}
          onPress={push}
        />
      )}
    </View>
  );
}

function Destinations({ faxId, onClose }) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const query = usePushRulesQuery();
  const { data: connections = [] } = useToolConnectionsQuery();
  const { data: pushes = [] } = usePushesOfFaxQuery(faxId);
  const newestFirst = [...pushes].sort((a, b) => b.createdAt - a.createdAt);

  function setUp() {
    onClose();
    navigation.navigate('Integrations');
  }

  if (query.data?.length === 0) {
    return (
      <EmptyState
        icon="git-network-outline"
        title={t('sheet.emptyTitle')}
        message={t('sheet.emptyMessage')}
        action={{ label: t('sheet.setUp'), onPress: setUp }}
      />
    );
  }
  return (
    <QueryState query={query} rows={2}>
      {(rules) =>
        withConnections(rules, connections).map(({ rule, connection }) => (
          <Destination
            key={rule.id}
            faxId={faxId}
            rule={rule}
            connection={connection}
            latest={newestFirst.find(({ ruleId }) => ruleId === rule.id)}
          />
        ))
      }
    </QueryState>
  );
}

/** Pushes one received, delivered or failed fax to the destination of any rule. */
export function PushSheet({ faxId, visible, onClose }) {
  const { t } = useTranslation('integrations');
  return (
    <Sheet visible={visible} title={t('sheet.title')} onClose={onClose}>
      <Destinations faxId={faxId} onClose={onClose} />
    </Sheet>
  );
}
