import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, useConfirm } from '../../components';
import { usePorts } from '../../context/PortsContext';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import { useDeleteFaxMutation } from '../../services/Faxes/faxApi';
import { PushSheet } from '../Integrations/PushSheet';

const asRow = ({ label, icon, tone, onPress }) => ({ title: label, icon, tone, onPress });

function useDelete(fax, onDeleted) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [deleteFax] = useToastedMutation(useDeleteFaxMutation(), t('deleteFax.done'));

  async function onPress() {
    const question = {
      icon: 'trash-outline',
      title: t('deleteFax.title'),
      message: t(`deleteFax.messages.${fax.direction}`),
      confirmLabel: t('delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    const { error } = await deleteFax({ faxId: fax.id });
    if (!error) onDeleted();
  }
  return { label: t('deleteFax.action'), icon: 'trash-outline', tone: 'danger', onPress };
}

/** A finished fax's menu: the given `actions`, as Button props, then Push and Delete. */
export function FaxMenu({ fax, actions, visible, onClose, onDeleted }) {
  const { t } = useTranslation();
  const { config } = usePorts();
  const [isPushing, setPushing] = useState(false);
  const remove = useDelete(fax, onDeleted);
  const push = config.isDashboard && {
    label: t('integrations:sheet.title'),
    icon: 'git-network-outline',
    onPress: () => setPushing(true),
  };
  return (
    <>
      <ActionSheet
        visible={visible}
        title={t('more')}
        onClose={onClose}
        actions={[...actions, push, remove].filter(Boolean).map(asRow)}
      />
      <PushSheet faxId={fax.id} visible={isPushing} onClose={() => setPushing(false)} />
    </>
  );
}
