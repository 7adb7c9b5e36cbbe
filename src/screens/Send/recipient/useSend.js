import { SHARED_REFUSALS } from '@faxwren/domain/refusal.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { toast } from '../../../components';
import { discardDraft, sendDraft } from '../../../features/Draft';

/** Sends the draft at the `price` that was shown, and leads on to the Outbox or to Buy credits. */
export function useSend() {
  const { t } = useTranslation('send');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [state, setState] = useState({ isSending: false });

  function askForCredits(missingCents) {
    setState({ isSending: false });
    toast.error(SHARED_REFUSALS.not_enough_credits.message);
    navigation.navigate('BuyCredits', { missingCents });
  }

  async function send({ renderingId, to, price }) {
    if (price.missingCents > 0) return askForCredits(price.missingCents);

    setState({ isSending: true });
    const { error } = await dispatch(sendDraft({ renderingId, to, maxCents: price.cents }));
    if (error?.code === 'not_enough_credits') return askForCredits();
    if (error) return setState({ isSending: false, problem: error });

    toast.success(t('submit.queued'));
    navigation.navigate('Outbox');
    dispatch(discardDraft());
  }

  return { ...state, send };
}
