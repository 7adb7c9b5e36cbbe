import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { canCancel, canRetry, isInFlight, mayHaveArrived } from '@faxwren/domain/faxState.js';
import { quote } from '@faxwren/domain/pricing.js';
import { SHARED_REFUSALS } from '@faxwren/domain/refusal.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast, useConfirm } from '../../components';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import { useAccountQuery } from '../../services/Account/accountApi';
import {
  useCancelFaxMutation,
  useRetryFaxMutation,
  useShareReceiptMutation,
} from '../../services/Outbox/outboxApi';
import { formatCost } from '../../utils/format';
import { useSharePdf } from '../Faxes/useSharePdf';
import { useStartFax } from '../Faxes/useStartFax';

const WRONG_NUMBER = ['not_fax', 'invalid_number'];

function useRetry(fax) {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { data: account } = useAccountQuery();
  const [retryFax, { isLoading }] = useToastedMutation(useRetryFaxMutation());
  if (!account) return null;

  const price = quote(account, fax.pageCount);
  const words = { cost: formatCost(price), number: formatFaxNumber(fax.remoteNumber) };
  const question = mayHaveArrived(fax)
    ? {
        icon: 'copy-outline',
        tone: 'warning',
        title: t('retry.duplicateTitle'),
        message: t('retry.duplicateMessage', words),
        confirmLabel: t('retry.anyway'),
      }
    : {
        icon: 'refresh',
        title: t('retry.title'),
        message: t('retry.message', words),
        confirmLabel: t('retry.confirm'),
      };

  async function onPress() {
    if (price.missingCents > 0) {
      toast.error(SHARED_REFUSALS.not_enough_credits.message);
      navigation.navigate('BuyCredits', { missingCents: price.missingCents });
    } else if (await confirm(question)) {
      await retryFax({ faxId: fax.id, maxCents: price.cents });
    }
  }
  return { label: t('retry.action', words), icon: 'refresh', busy: isLoading, onPress };
}

function useCancel(fax) {
  const { t } = useTranslation('outbox');
  const confirm = useConfirm();
  const [cancelFax, { isLoading }] = useToastedMutation(useCancelFaxMutation());

  async function onPress() {
    const question = {
      title: t('stop.title'),
      message: t('stop.message'),
      confirmLabel: t('stop.action'),
      cancelLabel: t('stop.keep'),
      destructive: true,
    };
    if (await confirm(question)) await cancelFax({ faxId: fax.id });
  }
  return { label: t('stop.action'), icon: 'close-circle-outline', busy: isLoading, onPress };
}

function useReceipt(fax) {
  const { t } = useTranslation('outbox');
  const [shareReceipt, { isLoading }] = useToastedMutation(useShareReceiptMutation());
  const onPress = () => shareReceipt({ faxId: fax.id, completedAt: fax.completedAt });
  return { label: t('shareReceipt'), icon: 'share-outline', busy: isLoading, onPress };
}

/** What can be done with a sent fax as it stands, the likeliest first. */
export function useTransmissionActions(fax) {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();
  const viewPages = {
    label: t('viewPages'),
    icon: 'document-text-outline',
    onPress: () => navigation.navigate('SentPages', { faxId: fax.id }),
  };
  const sendElsewhere = {
    label: t('sendElsewhere'),
    icon: 'arrow-redo-outline',
    ...useStartFax({ fax }),
  };
  const retry = useRetry(fax);
  const receipt = useReceipt(fax);
  const sharePdf = useSharePdf(fax);
  const cancel = useCancel(fax);

  if (isInFlight(fax)) return canCancel(fax) ? [viewPages, cancel] : [viewPages];
  if (!canRetry(fax)) return [receipt, viewPages, sharePdf, sendElsewhere];
  const remedies = WRONG_NUMBER.includes(fax.resultCode)
    ? [sendElsewhere, retry]
    : [retry, sendElsewhere];
  return [...remedies, receipt, viewPages, sharePdf].filter(Boolean);
}
