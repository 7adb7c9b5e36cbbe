import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Notice, OfflineBanner } from '../../../components';
import {
  refusalsSeen,
  selectIsIncomplete,
  selectRefused,
  selectTotals,
} from '../../../features/Draft';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { OverLimit } from '../DraftProblems';
import { StepFrame } from '../StepFrame';
import { Addressee } from './Addressee';
import { AttachedList } from './AttachedList';
import { CoverCard } from './CoverCard';
import { SourceTiles } from './SourceTiles';

export function SendSources({ navigation }) {
  const { t } = useTranslation('send');
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const { pageCount } = useSelector(selectTotals);
  const refused = useSelector(selectRefused);
  const isIncomplete = useSelector(selectIsIncomplete);

  const goOn = () => {
    dispatch(refusalsSeen());
    navigation.navigate('SendOrder');
  };

  return (
    <StepFrame
      step={1}
      title={t('sources.title')}
      footer={
        <>
          <OverLimit />
          <Button
            label={t('sources.next', { count: pageCount })}
            iconAfter="arrow-forward"
            disabled={pageCount === 0 || isIncomplete}
            onPress={goOn}
          />
        </>
      }
    >
      <Addressee />
      <SourceTiles />
      {!isOnline && <OfflineBanner message={t('sources.offline')} />}
      {refused.map(({ id, name, message }) => (
        <Notice key={id} tone="danger" title={name} message={message} />
      ))}
      <AttachedList />
      <CoverCard />
    </StepFrame>
  );
}
