import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { formatDate } from '../../utils/format';

export function NumberReleaseNotice({ account, onKeep }) {
  const { t } = useTranslation('billing');
  if (!account.numberReleaseAt) return null;
  return (
    <Notice
      tone="warning"
      title={t('release.title', { date: formatDate(account.numberReleaseAt) })}
      message={t('release.message')}
      action={onKeep && { label: t('release.keep'), onPress: onKeep }}
    />
  );
}
