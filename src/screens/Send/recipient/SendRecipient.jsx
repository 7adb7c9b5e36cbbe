import { parseFaxNumber } from '@faxwren/domain/faxNumber.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectDraft, selectNeedsAttention } from '../../../features/Draft';
import { CostSummary } from '../CostSummary';
import { CoverFailure } from '../DraftProblems';
import { StepFrame } from '../StepFrame';
import { useFaxPages } from '../useFaxPages';
import { AlreadySent } from './AlreadySent';
import { NumberField } from './NumberField';
import { Preview } from './Preview';
import { RecentRecipients } from './RecentRecipients';
import { SendFooter } from './SendFooter';
import { useRendering } from './useRendering';
import { useSend } from './useSend';

function RecipientStep({ navigation }) {
  const { t } = useTranslation('send');
  const isFocused = useIsFocused();
  const { to } = useSelector(selectDraft);
  const needsAttention = useSelector(selectNeedsAttention);
  const { pages, retryCover } = useFaxPages();
  const { send, isSending, problem } = useSend();
  const preparation = useRendering(pages, { isPaused: isSending });
  const numberField = useRef(null);
  const [hasTried, setTried] = useState(false);

  // The first step says what is wrong, such as a file that the server has just refused.
  const mustGoBack = needsAttention && isFocused && !isSending;
  useEffect(() => {
    if (mustGoBack) navigation.popTo('SendSources');
  }, [mustGoBack, navigation]);

  const submit = (price) => {
    const { e164 } = parseFaxNumber(to);
    setTried(true);
    if (e164) send({ renderingId: preparation.rendering.id, to: e164, price });
    else numberField.current.focus();
  };

  const frame = { step: 3, title: t('recipient.title') };
  const earlier = [problem, preparation.problem].find((found) => found?.code === 'already_sent');
  if (earlier) {
    return (
      <StepFrame {...frame}>
        <AlreadySent faxId={earlier.details.faxId} />
      </StepFrame>
    );
  }

  const footer = (
    <SendFooter
      pageCount={pages.length}
      isReady={preparation.rendering?.status === 'ready'}
      isSending={isSending}
      problem={problem}
      onSend={submit}
    />
  );
  return (
    <StepFrame {...frame} footer={footer}>
      <NumberField ref={numberField} isRequired={hasTried} editable={!isSending} />
      <RecentRecipients />
      {retryCover ? <CoverFailure onRetry={retryCover} /> : <Preview {...preparation} />}
      <CostSummary pageCount={pages.length} />
    </StepFrame>
  );
}

/** A draft that is issued anew starts the step afresh. */
export function SendRecipient({ navigation }) {
  const sendId = useSelector((state) => selectDraft(state).sendId);
  return <RecipientStep key={sendId} navigation={navigation} />;
}
