import { useTranslation } from 'react-i18next';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import { useMarkUnreadMutation } from '../../services/Inbox/inboxApi';
import { useSharePdf } from '../Faxes/useSharePdf';
import { useStartFax } from '../Faxes/useStartFax';

/** What can be done with a received fax, as Button props. One that doesn't apply is falsy. */
export function useFaxActions(fax, onClose) {
  const { t } = useTranslation('inbox');
  const forward = useStartFax({ fax });
  const reply = useStartFax({ to: fax.remoteNumber });
  const share = useSharePdf(fax);
  const [markUnread] = useToastedMutation(useMarkUnreadMutation());
  const hasPages = fax.pageCount > 0;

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
  };
}
