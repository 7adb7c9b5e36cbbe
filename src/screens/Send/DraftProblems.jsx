import { SHARED_REFUSALS } from '@faxwren/domain/refusal.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../components';
import { selectTotals } from '../../features/Draft';

/** Says which limit the draft is over, as a cover or an undo can take it there. */
export function OverLimit() {
  const { problem } = useSelector(selectTotals);
  if (!problem || problem === 'no_pages') return null;
  return <Notice tone="danger" message={SHARED_REFUSALS[problem].message} />;
}

export function CoverFailure({ onRetry }) {
  const { t } = useTranslation('send');
  return (
    <Notice
      tone="danger"
      message={t('cover.failed')}
      action={{ label: t('tryAgain'), onPress: onRetry }}
    />
  );
}
