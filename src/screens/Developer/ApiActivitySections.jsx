import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Chip, QueryState, SecretBox, Section, SettingRow, Text } from '../../components';
import { useApiActivityQuery, useApiUsageQuery } from '../../services/Developer/activityApi';
import { useApiKeysQuery } from '../../services/Developer/apiKeysApi';
import { formatWhen, joinDetails } from '../../utils/format';
import { RecentRows } from './RecentRows';

const QUIET_MS = 1000;

/** Counts again once new calls have paused. */
function useApiUsage() {
  const query = useApiUsageQuery();
  const { refetch } = query;
  const newestCallId = useApiActivityQuery({ limit: 1 }).data?.[0]?.id;
  useEffect(() => {
    const timer = newestCallId && setTimeout(refetch, QUIET_MS);
    return () => clearTimeout(timer);
  }, [newestCallId, refetch]);
  return query;
}

export function ApiUsageSection() {
  const { t } = useTranslation('developer');
  const query = useApiUsage();
  return (
    <Section title={t('usage.title')}>
      <QueryState query={query} rows={1}>
        {({ apiUrl, keys }) => (
          <Card divided>
            <View className="py-4">
              <SecretBox label={t('usage.address')} value={apiUrl} hint={t('usage.addressHint')} />
            </View>
            {keys.map(({ keyId, label, isRevoked, calls, refused }) => (
              <SettingRow
                key={keyId}
                title={label}
                subtitle={joinDetails(
                  t('usage.period'),
                  refused > 0 && t('usage.refused', { count: refused }),
                  isRevoked && t('usage.revoked'),
                )}
                trailing={<Text variant="label">{t('usage.calls', { count: calls })}</Text>}
              />
            ))}
          </Card>
        )}
      </QueryState>
    </Section>
  );
}

export function ApiActivitySection() {
  const { t } = useTranslation('developer');
  const keys = useApiKeysQuery().data?.keys ?? [];
  const labelOf = (keyId) => keys.find((key) => key.id === keyId)?.label;
  return (
    <Section title={t('activity.title')}>
      <RecentRows
        useListQuery={useApiActivityQuery}
        emptyMessage={t('activity.empty')}
        renderRow={({ id, route, keyId, at, code, status, isRefused }) => (
          <SettingRow
            key={id}
            title={route}
            subtitle={joinDetails(labelOf(keyId), formatWhen(at), code)}
            trailing={<Chip label={String(status)} tone={isRefused ? 'danger' : 'success'} />}
          />
        )}
      />
    </Section>
  );
}
