import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, IconBadge, Text, Touchable } from '../../components';
import { formatTime, formatWhen, joinDetails } from '../../utils/format';
import { STATUS_LOOKS } from './statusLooks';

function noteOn(fax, t) {
  if (fax.status === 'failed') return t(`results.${fax.resultCode}.title`);
  if (fax.nextDialAt) return t('nextAttemptAt', { time: formatTime(fax.nextDialAt) });
  return fax.coverSheet?.subject;
}

export function SentFaxRow({ fax, onPress }) {
  const { t } = useTranslation('outbox');
  const { tone, icon } = STATUS_LOOKS[fax.status];
  const number = formatFaxNumber(fax.remoteNumber);
  const note = noteOn(fax, t);
  return (
    <Touchable onPress={onPress} className="flex-row gap-3 py-3.5">
      <IconBadge icon={icon} tone={tone} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {fax.remoteName ?? number}
          </Text>
          <Text variant="caption" tone="muted">
            {formatWhen(fax.createdAt)}
          </Text>
        </View>
        {note ? (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {note}
          </Text>
        ) : null}
        <View className="mt-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Chip label={t(`status.${fax.status}`)} tone={tone} />
          <Text variant="caption" tone="muted">
            {joinDetails(fax.remoteName && number, t('pages', { count: fax.pageCount }))}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
