import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, QueryState, Section, SettingRow, TextButton } from '../../../components';
import { usePushRulesQuery } from '../../../services/Integrations/pushesApi';
import { useIsRoomy } from '../useIsRoomy';
import { RuleRow } from './RuleRow';
import { withConnections } from './withConnections';

/** The rules of these connections. `stacked` is for a narrow column in a wide window. */
export function RuleList({ connections, stacked = false }) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const isRoomy = useIsRoomy();
  const query = usePushRulesQuery();
  const rows = withConnections(query.data ?? [], connections);
  const addRule = () => navigation.navigate('NewPushRule', { connectionId: connections.at(-1).id });

  return (
    <Section
      title={t('rules.title')}
      action={<TextButton label={t('rules.new')} onPress={addRule} />}
    >
      <QueryState query={query} rows={2}>
        {() => (
          <Card divided>
            {rows.length === 0 && (
              <SettingRow
                icon="add"
                title={t('rules.make')}
                subtitle={t('rules.emptyMessage')}
                onPress={addRule}
              />
            )}
            {rows.map((row) => (
              <RuleRow key={row.rule.id} stacked={stacked || !isRoomy} {...row} />
            ))}
          </Card>
        )}
      </QueryState>
    </Section>
  );
}
