import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, SkeletonList } from '../../components';

/** What stands in for a fax that `useOpenFax` can't give. */
export function FaxNotOpen({ isGone, isOnline, failed, onClose }) {
  const { t } = useTranslation('inbox');
  if (isGone) {
    return (
      <EmptyState
        icon="document-outline"
        tone="neutral"
        title={t('fax.gone.title')}
        message={t('fax.gone.message')}
        action={{ label: t('fax.gone.action'), onPress: onClose }}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('fax.offline.title')}
        message={t('fax.offline.message')}
      />
    );
  }
  return failed ? (
    <ErrorState error={failed.error} onRetry={failed.refetch} />
  ) : (
    <SkeletonList rows={3} />
  );
}
