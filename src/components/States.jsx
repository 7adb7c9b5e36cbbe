import { Skeleton } from 'moti/skeleton';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Button, TextButton } from './Button';
import { Card } from './Card';
import { IconBadge } from './Icon';
import { Text } from './Text';

export function SkeletonList({ rows = 4 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shimmer = {
    colors: [colors.sunken, colors.canvas, colors.sunken],
    backgroundColor: colors.sunken,
  };
  return (
    <Card divided accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="flex-row items-center gap-3 py-4">
          <Skeleton {...shimmer} radius="round" width={40} height={40} />
          <View className="flex-1 gap-2">
            <Skeleton {...shimmer} width="55%" height={14} />
            <Skeleton {...shimmer} width="85%" height={12} />
          </View>
        </View>
      ))}
    </Card>
  );
}

/** `action` is a Button's props, and says what to do next. `otherAction` is a TextButton's. */
export function EmptyState({ icon, tone = 'success', title, message, action, otherAction }) {
  return (
    <View className="w-full max-w-[400px] items-center gap-2 self-center px-4 py-10">
      <IconBadge icon={icon} tone={tone} size={72} />
      <Text variant="heading" level={2} className="mt-2 text-center web:text-balance">
        {title}
      </Text>
      {message ? (
        <Text variant="small" tone="muted" className="text-center web:text-balance">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-3 min-w-44 max-w-full" {...action} />}
      {otherAction && <TextButton {...otherAction} />}
    </View>
  );
}

export function ErrorState({ error, title, onRetry }) {
  const { t } = useTranslation();
  return (
    <View role="alert">
      <EmptyState
        icon={
          ['network', 'timeout'].includes(error?.code) ? 'cloud-offline-outline' : 'alert-outline'
        }
        tone="danger"
        title={title ?? t('loadFailed')}
        message={error?.message}
        action={onRetry && { label: t('tryAgain'), variant: 'secondary', onPress: () => onRetry() }}
      />
    </View>
  );
}

/** Shows a query's skeleton or error until it has data, and then `children(data)`. */
export function QueryState({ query, rows, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <SkeletonList rows={rows} />;
}
