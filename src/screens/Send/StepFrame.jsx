import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Dialog, SendFrame, SkeletonList } from '../../components';
import {
  discardDraft,
  selectDraft,
  selectHasDraft,
  selectIsDraftLoaded,
} from '../../features/Draft';

const STEP_SCREENS = ['SendSources', 'SendOrder', 'SendRecipient'];

/** What the three steps share: waiting for the saved draft, Back, and leaving the flow. */
export function StepFrame({ step, title, ...body }) {
  const { t } = useTranslation('send');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isLoaded = useSelector(selectIsDraftLoaded);
  const hasDraft = useSelector(selectHasDraft);
  const isUnconfirmed = useSelector((state) => selectDraft(state).isUnconfirmed);
  const [isClosing, setClosing] = useState(false);

  // By name, since a reloaded page has no earlier step beneath it.
  const goBack = () => (step > 1 ? navigation.popTo(STEP_SCREENS[step - 2]) : navigation.goBack());
  const keep = () => {
    setClosing(false);
    navigation.popToTop();
  };
  const discard = () => {
    keep();
    dispatch(discardDraft());
  };

  if (!isLoaded) {
    return (
      <SendFrame title={title} step={step} onBack={goBack}>
        <SkeletonList rows={3} />
      </SendFrame>
    );
  }
  return (
    <>
      <SendFrame
        title={title}
        step={step}
        onBack={goBack}
        onClose={hasDraft ? () => setClosing(true) : discard}
        {...body}
      />
      {isClosing && (
        <Dialog
          icon="document-text-outline"
          title={t('draft.closeTitle')}
          message={t(isUnconfirmed ? 'draft.closeUnconfirmed' : 'draft.closeMessage')}
          onClose={() => setClosing(false)}
          actions={[
            { label: t('draft.discard'), variant: 'secondary', onPress: discard },
            { label: t('draft.keep'), onPress: keep },
          ]}
        />
      )}
    </>
  );
}
