import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, IconButton, Section, SettingRow } from '../../components';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import {
  useReplayWebhookMutation,
  useWebhookDeliveriesQuery,
} from '../../services/Developer/webhookApi';
import { formatTime, formatWhen, joinDetails } from '../../utils/format';
import { RecentRows } from './RecentRows';

const STATUS_TONES = { delivered: 'success', retrying: 'warning', failed: 'danger' };

function DeliveryRow({ id, type, status, createdAt, tries, httpStatus, problem, nextTryAt }) {
  const { t } = useTranslation('developer');
  const [replay, { isLoading }] = useToastedMutation(useReplayWebhookMutation(), t('log.replayed'));
  const outcome = httpStatus
    ? t('log.answered', { httpStatus })
    : t([`log.problems.${problem}`, 'log.problems.unreachable']);
  return (
    <SettingRow
      title={type}
      subtitle={joinDetails(
        formatWhen(createdAt),
        outcome,
        tries > 1 && t('log.tries', { count: tries }),
        nextTryAt && t('log.nextTry', { time: formatTime(nextTryAt) }),
      )}
      trailing={
        <View className="-mr-2 flex-row items-center">
          <Chip label={t(`log.statuses.${status}`)} tone={STATUS_TONES[status]} />
          <IconButton
            icon="refresh"
            size={20}
            tone="link"
            label={t('log.replay', { type })}
            busy={isLoading}
            onPress={() => replay({ deliveryId: id })}
          />
        </View>
      }
    />
  );
}

export function WebhookLog() {
  const { t } = useTranslation('developer');
  return (
    <Section title={t('log.title')}>
      <RecentRows
        useListQuery={useWebhookDeliveriesQuery}
        emptyMessage={t('log.empty')}
        renderRow={(delivery) => <DeliveryRow key={delivery.id} {...delivery} />}
      />
    </Section>
  );
}
