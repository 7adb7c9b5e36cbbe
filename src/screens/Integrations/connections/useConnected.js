import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components';
import { aboutTool } from '../wording';

/** What follows a connection. A new one does nothing without a rule, so it leads straight to one. */
export function useConnected() {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();

  return useCallback(
    ({ connectionId, tool, isNew }) => {
      toast.success(t('connection.done', aboutTool({ tool })));
      navigation.popTo('Integrations');
      if (isNew) navigation.navigate('NewPushRule', { connectionId });
    },
    [t, navigation],
  );
}
