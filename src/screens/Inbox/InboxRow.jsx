import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, IconBadge, Text, Touchable } from '../../components';
import { formatWhen, joinDetails } from '../../utils/format';
import { lookOf, senderOf } from './faxLooks';

export const InboxRow = memo(function InboxRow({ fax, isOpen, onOpen }) {
  const { t } = useTranslation('inbox');
  const { tone, icon } = lookOf(fax);
  const sender = senderOf(fax);
  const isUnread = !fax.readAt;
  return (
    <Touchable
      aria-current={isOpen || undefined}
      onPress={() => onOpen(fax.id)}
      className={`-mx-2.5 my-1.5 flex-row gap-3 rounded-xl border px-2 py-2 ${isOpen ? 'border-link bg-canvas' : 'border-surface hover:bg-canvas'}`}
    >
      <IconBadge icon={icon} tone={tone} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text
            variant="strong"
            weight={isUnread ? 'bold' : 'medium'}
            numberOfLines={1}
            className="flex-1"
          >
            {sender.name}
          </Text>
          <Text variant="caption" tone="muted">
            {formatWhen(fax.createdAt)}
          </Text>
          {isUnread && (
            <View
              role="img"
              aria-label={t('unreadMark')}
              className="h-2.5 w-2.5 rounded-full bg-link"
            />
          )}
        </View>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {fax.summary ?? t(`triage.${fax.triageStatus}`)}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {fax.category && <Chip label={t(`categories.${fax.category}`)} tone={tone} />}
          {(fax.partial || fax.damaged) && (
            <Chip label={t('incomplete')} tone="warning" icon="alert-circle" />
          )}
          <Text variant="caption" tone="muted">
            {joinDetails(sender.number, t('pages', { count: fax.pageCount }))}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});
