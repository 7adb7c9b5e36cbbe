import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components';
import { aboutTool } from '../wording';

/** What follows a connection. A new one does nothing without a rule, so it leads straight to one. */
export function useConnected() {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const screen = useRoute().name;

  return useCallback(
    ({ connectionId, tool, isNew }) => {
      toast.success(t('connection.done', aboutTool({ tool })));
      if (!isNew) navigation.popTo('Integrations');
      else if (screen === 'Integrations') navigation.navigate('NewPushRule', { connectionId });
      // Replacing keeps a spent consent address out of the browser's history.
      else navigation.replace('NewPushRule', { connectionId });
    },
    [t, navigation, screen],
  );
}
