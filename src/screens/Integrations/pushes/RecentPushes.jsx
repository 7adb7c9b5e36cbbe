import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, QueryState, Section, SettingRow, TextButton } from '../../../components';
import { usePushesQuery } from '../../../services/Integrations/pushesApi';
import { useIsRoomy } from '../useIsRoomy';
import { PushHeadings, PushRow } from './PushRow';

const SHOWN = 6;

export function RecentPushes() {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const isRoomy = useIsRoomy();
  const query = usePushesQuery({ limit: SHOWN });
  const viewAll = (
    <TextButton label={t('pushes.all')} onPress={() => navigation.navigate('PushLog')} />
  );

  return (
    <Section title={t('pushes.recent')} action={query.data?.length > 0 && viewAll}>
      <QueryState query={query} rows={2}>
        {(pushes) => (
          <Card divided>
            {pushes.length === 0 && (
              <SettingRow
                icon="time-outline"
                tone="neutral"
                title={t('pushes.emptyTitle')}
                subtitle={t('pushes.emptyMessage')}
              />
            )}
            {pushes.length > 0 && isRoomy && <PushHeadings />}
            {pushes.map((push) => (
              <PushRow key={push.id} push={push} />
            ))}
          </Card>
        )}
      </QueryState>
    </Section>
  );
}
