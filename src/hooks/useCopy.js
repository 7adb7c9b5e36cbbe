import { useTranslation } from 'react-i18next';
import { toast } from '../components/Toaster';
import { usePorts } from '../context/PortsContext';

/** Gives `copy(text)`, which tells the user how it went and resolves to true once copied. */
export function useCopy() {
  const { t } = useTranslation();
  const { clipboard } = usePorts();
  return async (text) => {
    const copied = await clipboard.copy(text).catch(() => false);
    if (copied) toast.success(t('copied'));
    else toast.error(t('copyFailed'));
    return copied;
  };
}
