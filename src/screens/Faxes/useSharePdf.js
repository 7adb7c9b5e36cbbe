import { useTranslation } from 'react-i18next';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import { useShareFaxMutation } from '../../services/Faxes/faxApi';

/** Button props that share a sent or received fax's pages. */
export function useSharePdf(fax) {
  const { t } = useTranslation();
  const [share, { isLoading }] = useToastedMutation(useShareFaxMutation());
  return {
    label: t('sharePdf'),
    icon: 'share-outline',
    busy: isLoading,
    onPress: () => share(fax),
  };
}
