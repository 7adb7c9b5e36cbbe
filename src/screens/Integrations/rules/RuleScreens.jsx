import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components';
import { useToolConnectionsQuery } from '../../../services/Integrations/connectionsApi';
import { usePushRulesQuery } from '../../../services/Integrations/pushesApi';
import { Gone } from '../Gone';
import { SubFrame } from '../SubFrame';
import { RuleEditor } from './RuleEditor';

export function NewPushRule({ route }) {
  const { t } = useTranslation('integrations');
  const query = useToolConnectionsQuery();
  const wanted = route.params?.connectionId;
  const connection = query.data?.find(({ id }) => !wanted || id === wanted);

  if (connection) return <RuleEditor firstConnection={connection} connections={query.data} />;
  return (
    <SubFrame width="wide" title={t('rules.new')}>
      <QueryState query={query}>{() => <Gone title={t('editor.noTools')} />}</QueryState>
    </SubFrame>
  );
}

export function EditPushRule({ route }) {
  const { t } = useTranslation('integrations');
  const rules = usePushRulesQuery();
  const connections = useToolConnectionsQuery();
  const rule = rules.data?.find(({ id }) => id === route.params.ruleId);
  const connection = connections.data?.find(({ id }) => id === rule?.connectionId);

  if (connection)
    return (
      <RuleEditor
        key={rule.id}
        rule={rule}
        firstConnection={connection}
        connections={[connection]}
      />
    );
  return (
    <SubFrame width="wide" title={t('rules.editTitle')}>
      <QueryState query={rules.data ? connections : rules}>
        {() => <Gone title={t('rules.gone')} />}
      </QueryState>
    </SubFrame>
  );
}
