import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconBadge, Text } from '../../components';
import { formatDate, formatTime, joinDetails } from '../../utils/format';
import { timelineOf } from './timelineOf';

export function Timeline({ fax, attempts }) {
  const { t } = useTranslation('outbox');
  const steps = timelineOf(fax, attempts);
  const spansDays = steps.some(({ at }) => at && !isSameDay(at, steps[0].at));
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
              <View className="flex-row justify-between gap-3">
                <Text variant="strong" className="shrink">
                  {title}
                </Text>
                {at && (
                  <Text variant="caption" tone="muted" className="pt-0.5">
                    {formatTime(at)}
                  </Text>
                )}
              </View>
              <Text variant="caption" tone="muted">
                {joinDetails(detail, spansDays && at && formatDate(at))}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}
