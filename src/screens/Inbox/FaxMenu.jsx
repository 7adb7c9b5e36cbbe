import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components';
import { usePorts } from '../../context/PortsContext';
import { PushSheet } from '../Integrations/PushSheet';

const asRow = ({ label, ...action }) => ({ title: label, ...action });

export function FaxMenu({ fax, reply, markUnread, remove, visible, onClose }) {
  const { t } = useTranslation('inbox');
  const { config } = usePorts();
  const [isPushing, setPushing] = useState(false);
  const push = config.isDashboard && {
    label: t('integrations:sheet.title'),
    icon: 'git-network-outline',
    onPress: () => setPushing(true),
  };
  return (
    <>
      <ActionSheet
        visible={visible}
        title={t('actions.more')}
        onClose={onClose}
        actions={[reply, push, markUnread, remove].filter(Boolean).map(asRow)}
      />
      <PushSheet faxId={fax.id} visible={isPushing} onClose={() => setPushing(false)} />
    </>
  );
}
