import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';

/** For an address whose connection, rule or push has been deleted. */
export function Gone({ title }) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="git-network-outline"
      tone="neutral"
      title={title}
      action={{
        label: t('backToAll'),
        variant: 'secondary',
        onPress: () => navigation.popTo('Integrations'),
      }}
    />
  );
}
