import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Spinner, Text } from '../../../components';
import { useFinishConnectionQuery } from '../../../services/Integrations/connectionsApi';
import { SubFrame } from '../SubFrame';
import { useConnected } from './useConnected';

/** Where a vendor's consent page sends the browser back to. */
export function ConnectCallback({ route, navigation }) {
  const { t } = useTranslation('integrations');
  const { code, state } = route.params ?? {};
  const { data, error } = useFinishConnectionQuery({ code, state });
  const onConnected = useConnected();

  useEffect(() => {
    if (data) onConnected(data);
  }, [data, onConnected]);

  return (
    <SubFrame title={t('connectTool')}>
      {error ? (
        <EmptyState
          icon="unlink-outline"
          tone="warning"
          title={t('callback.failed')}
          message={error.message}
          action={{
            label: t('callback.startAgain'),
            onPress: () => navigation.replace('ConnectTool'),
          }}
        />
      ) : (
        <View role="status" className="items-center gap-3 py-16">
          <Spinner aria-hidden />
          <Text tone="muted">{t('callback.working')}</Text>
        </View>
      )}
    </SubFrame>
  );
}
