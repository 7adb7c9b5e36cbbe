import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/ConfirmContext';

/** Wraps `close` so that it first asks about any unsaved typing. */
export function useGuardedClose(isDirty, close) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async (...args) => {
    const question = {
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    };
    if (!isDirty || (await confirm(question))) close(...args);
  };
}

/** Asks before the screen is left with unsaved typing. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const leave = useGuardedClose(isDirty, ({ data }) => navigation.dispatch(data.action));
  usePreventRemove(isDirty, leave);
}
