import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, SkeletonList } from '../../components';

const LOOKS = {
  allRead: { icon: 'checkmark-done-outline' },
  noMatch: { icon: 'search-outline', tone: 'neutral' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  noFaxes: { icon: 'file-tray-outline' },
  noNumber: { icon: 'call-outline', leadsTo: 'Plans' },
  numberToOrder: { icon: 'call-outline', leadsTo: 'NumberOrder' },
};

function reasonOf({ account, filters, isOffline }) {
  const { category, terms } = filters.applied;
  if (filters.isNarrowed) return category || terms.length > 0 ? 'noMatch' : 'allRead';
  if (isOffline) return 'offline';
  if (!account) return null;
  if (account.number) return 'noFaxes';
  return account.plan === 'free' ? 'noNumber' : 'numberToOrder';
}

export function EmptyInbox({ account, filters, isOffline }) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const reason = reasonOf({ account, filters, isOffline });
  if (!reason) return <SkeletonList />;

  const { leadsTo, ...look } = LOOKS[reason];
  const action = filters.isNarrowed
    ? { variant: 'secondary', onPress: filters.clear }
    : leadsTo && { onPress: () => navigation.navigate(leadsTo) };
  const send = { label: t('sendFax'), onPress: () => navigation.navigate('SendSources') };
  return (
    <EmptyState
      {...look}
      title={t(`empty.${reason}.title`)}
      message={t(`empty.${reason}.message`)}
      action={action && { ...action, label: t(`empty.${reason}.action`) }}
      otherAction={!filters.isNarrowed && send}
    />
  );
}
