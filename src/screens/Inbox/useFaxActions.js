import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components';
import { useSharePdf } from '../../hooks/useSharePdf';
import { useStartFax } from '../../hooks/useStartFax';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import { useDeleteFaxMutation } from '../../services/Faxes/faxApi';
import { useMarkUnreadMutation } from '../../services/Inbox/inboxApi';

/** What can be done with a received fax, as Button props. One that doesn't apply is falsy. */
export function useFaxActions(fax, onClose) {
  const { t } = useTranslation('inbox');
  const confirm = useConfirm();
  const forward = useStartFax({ fax });
  const reply = useStartFax({ to: fax.remoteNumber });
  const share = useSharePdf(fax);
  const [markUnread] = useToastedMutation(useMarkUnreadMutation());
  const [deleteFax] = useToastedMutation(useDeleteFaxMutation(), t('remove.done'));
  const hasPages = fax.pageCount > 0;

  async function remove() {
    const question = {
      icon: 'trash-outline',
      title: t('remove.title'),
      message: t('remove.message'),
      confirmLabel: t('delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    const { error } = await deleteFax({ faxId: fax.id });
    if (!error) onClose();
  }

  async function keepUnread() {
    const { error } = await markUnread({ faxId: fax.id });
    if (!error) onClose();
  }

  return {
    forward: hasPages && { label: t('actions.forward'), icon: 'arrow-redo-outline', ...forward },
    share: hasPages && share,
    reply: fax.remoteNumber && { label: t('actions.reply'), icon: 'arrow-undo-outline', ...reply },
    markUnread: {
      label: t('actions.markUnread'),
      icon: 'mail-unread-outline',
      onPress: keepUnread,
    },
    remove: { label: t('actions.remove'), icon: 'trash-outline', tone: 'danger', onPress: remove },
  };
}
