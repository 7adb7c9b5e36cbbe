import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, InnerFrame, QueryState } from '../../components';
import { useAccountQuery } from '../../services/Account/accountApi';

/** Shows its screen on the HIPAA tier, and the way there to anyone else who has the link. */
export function HipaaOnly({ title, children }) {
  const { t } = useTranslation('compliance');
  const navigation = useNavigation();
  const query = useAccountQuery();
  if (query.data?.plan === 'hipaa') return children;
  return (
    <InnerFrame title={title}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('hipaaOnly.title')}
            message={t('hipaaOnly.message')}
            action={{
              label: t('seePlans'),
              onPress: () => navigation.navigate('Plans', { plan: 'hipaa' }),
            }}
          />
        )}
      </QueryState>
    </InnerFrame>
  );
}
