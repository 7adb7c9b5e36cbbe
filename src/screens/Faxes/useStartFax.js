import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useConfirm } from '../../context/ConfirmContext';
import { selectHasDraft } from '../../features/Draft';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import { useStartFaxMutation } from '../../services/Faxes/faxApi';

/**
 * Button props that open Send with the pages of `start.fax`, or addressed to `start.to`.
 * They ask before they replace a draft.
 */
export function useStartFax(start) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const hasDraft = useSelector(selectHasDraft);
  const [startFax, { isLoading }] = useToastedMutation(useStartFaxMutation());

  async function onPress() {
    const question = {
      title: t('replaceDraft.title'),
      message: t('replaceDraft.message'),
      confirmLabel: t('replaceDraft.confirm'),
      cancelLabel: t('replaceDraft.cancel'),
      destructive: true,
    };
    if (hasDraft && !(await confirm(question))) return;
    const { error } = await startFax(start);
    if (!error) navigation.navigate('SendSources');
  }
  return { busy: isLoading, onPress };
}
