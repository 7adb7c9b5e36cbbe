import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconBadge, Text } from '../../components';
import { formatDate, formatTime } from '../../utils/format';
import { timelineOf } from './timelineOf';

export function Timeline({ fax, attempts }) {
  const { t } = useTranslation('outbox');
  const steps = timelineOf(fax, attempts);
  const spansDays = !isSameDay(steps[0].at, steps.at(-1).at);
  return (
    <Card role="list" aria-label={t('timeline.title')}>
      {steps.map(({ tone, icon, at, title, detail }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={index} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <IconBadge icon={icon} tone={tone} size={32} />
              {!isLast && <View className="w-0.5 flex-1 bg-sunken" />}
            </View>
            <View className={`flex-1 ${isLast ? '' : 'pb-3.5'}`}>
              <Text variant="strong">{title}</Text>
              <Text variant="caption" tone="muted">
                {detail}
              </Text>
            </View>
            {at && (
              <View className="items-end pt-0.5">
                <Text variant="caption" tone="muted">
                  {formatTime(at)}
                </Text>
                {spansDays && (
                  <Text variant="caption" tone="muted">
                    {formatDate(at)}
                  </Text>
                )}
              </View>
            )}
          </View>
        );
      })}
    </Card>
  );
}
