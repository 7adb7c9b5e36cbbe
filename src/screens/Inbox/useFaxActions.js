import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { toast, useConfirm } from '../../components';
import { selectHasDraft, startDraftFrom } from '../../features/Draft';
import { useDeleteFaxMutation } from '../../services/Faxes/faxApi';
import {
  useForwardFaxMutation,
  useMarkUnreadMutation,
  useShareFaxMutation,
} from '../../services/Inbox/inboxApi';
import { succeeds } from '../../utils/succeeds';

/** Gives `startFax(prepare)`, which asks before it replaces a draft, and then opens Send. */
function useStartFax() {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const hasDraft = useSelector(selectHasDraft);

  return async (prepare) => {
    const question = {
      title: t('replaceDraft.title'),
      message: t('replaceDraft.message'),
      confirmLabel: t('replaceDraft.confirm'),
      cancelLabel: t('replaceDraft.cancel'),
      destructive: true,
    };
    if (hasDraft && !(await confirm(question))) return;
    if (await succeeds(prepare())) navigation.navigate('SendSources');
  };
}

/** What can be done with a received fax, as Button props. One that doesn't apply is falsy. */
export function useFaxActions(fax, onClose) {
  const { t } = useTranslation('inbox');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const startFax = useStartFax();
  const [forwardFax, forwarding] = useForwardFaxMutation();
  const [shareFax, sharing] = useShareFaxMutation();
  const [markUnread] = useMarkUnreadMutation();
  const [deleteFax] = useDeleteFaxMutation();
  const hasPages = fax.pageCount > 0;

  async function remove() {
    const question = {
      icon: 'trash-outline',
      title: t('remove.title'),
      message: t('remove.message'),
      confirmLabel: t('delete'),
      destructive: true,
    };
    if ((await confirm(question)) && (await succeeds(deleteFax({ faxId: fax.id })))) {
      toast.success(t('remove.done'));
      onClose();
    }
  }

  return {
    forward: hasPages && {
      label: t('actions.forward'),
      icon: 'arrow-redo-outline',
      busy: forwarding.isLoading,
      onPress: () => startFax(() => forwardFax(fax)),
    },
    share: hasPages && {
      label: t('actions.share'),
      icon: 'share-outline',
      busy: sharing.isLoading,
      onPress: () => succeeds(shareFax(fax)),
    },
    reply: fax.remoteNumber && {
      label: t('actions.reply'),
      icon: 'arrow-undo-outline',
      onPress: () => startFax(() => dispatch(startDraftFrom({ to: fax.remoteNumber }))),
    },
    markUnread: {
      label: t('actions.markUnread'),
      icon: 'mail-unread-outline',
      onPress: async () => (await succeeds(markUnread({ faxId: fax.id }))) && onClose(),
    },
    remove: { label: t('actions.remove'), icon: 'trash-outline', tone: 'danger', onPress: remove },
  };
}
