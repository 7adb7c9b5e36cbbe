import { REPLAYABLE_STATUSES } from '@faxwren/domain/integrations/rules.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components';
import { usePorts } from '../../../context/PortsContext';
import { useToastedMutation } from '../../../hooks/useToastedMutation';
import { useReplayPushMutation } from '../../../services/Integrations/pushesApi';
import { aboutTool } from '../wording';

/** The one thing most worth doing about a push: a button's props with a `short` label, or null. */
export function useNextStep(push) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { links } = usePorts();
  const [replayPush, { isLoading }] = useToastedMutation(useReplayPushMutation());
  const { id: pushId, status, reason, recordUrl, connectionId, ruleId } = push;
  const words = aboutTool(push);

  async function replay() {
    const question = {
      icon: 'copy-outline',
      tone: 'warning',
      title: t('pushes.againTitle'),
      message: t('pushes.againMessage', words),
      confirmLabel: t('pushes.again'),
    };
    if (status !== 'unsure' || (await confirm(question))) await replayPush({ pushId });
  }

  if (status === 'held' && reason === 'signed_out') {
    return {
      short: t('fix'),
      label: t('reconnect'),
      onPress: () => navigation.navigate('ToolConnection', { connectionId }),
    };
  }
  if (status === 'held' && reason !== 'paused') {
    return {
      short: t('fix'),
      label: t('rules.editTitle'),
      onPress: () => navigation.navigate('EditPushRule', { ruleId }),
    };
  }
  if (recordUrl) {
    return {
      short: t('pushes.open'),
      label: t('pushes.openIn', words),
      onPress: () => links.open(recordUrl),
    };
  }
  if (REPLAYABLE_STATUSES.includes(status) && reason !== 'rule_deleted') {
    return {
      short: t('pushes.replay'),
      label: t('pushes.replay'),
      busy: isLoading,
      onPress: replay,
    };
  }
  return null;
}
