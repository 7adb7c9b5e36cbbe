import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useConfirm } from '../../context/ConfirmContext';
import { selectHasDraft } from '../Draft';
import { signOut } from './sessionThunks';

/** Gives a function that signs out, after a warning if that would erase a draft. */
export function useSignOut() {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const hasDraft = useSelector(selectHasDraft);

  const acceptsLoss = () =>
    confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
      destructive: true,
    });

  return async () => {
    if (!hasDraft || (await acceptsLoss())) await dispatch(signOut());
  };
}
