import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState, toast } from '../../../components';
import { removePage, selectTotals } from '../../../features/Draft';
import { CostSummary } from '../CostSummary';
import { CoverForm } from '../CoverForm';
import { CoverFailure, OverLimit } from '../DraftProblems';
import { StepFrame } from '../StepFrame';
import { useFaxPages } from '../useFaxPages';
import { PageCloseUp } from './PageCloseUp';
import { PageGrid } from './PageGrid';

export function SendOrder({ navigation }) {
  const { t } = useTranslation('send');
  const dispatch = useDispatch();
  const [isEditingCover, setEditingCover] = useState(false);
  const { pages, retryCover } = useFaxPages({ isEditingCover });
  const { pageCount, problem } = useSelector(selectTotals);
  const [enlargedId, setEnlargedId] = useState(null);
  const enlarged = pages.find(({ id }) => id === enlargedId);

  const addPages = useCallback(() => navigation.popTo('SendSources'), [navigation]);
  const deletePage = useCallback(
    (page, number) => {
      setEnlargedId(null);
      const undo = dispatch(removePage(page));
      const action = { label: t('draft.undo'), onPress: () => dispatch(undo) };
      toast.info(t('order.deleted', { number }), { action });
    },
    [dispatch, t],
  );
  const cropPage = (page) => {
    setEnlargedId(null);
    navigation.navigate('ScanCorners', { pageId: page.id });
  };

  const footer = (
    <>
      {retryCover && <CoverFailure onRetry={retryCover} />}
      {problem ? <OverLimit /> : <CostSummary pageCount={pageCount} />}
      <Button
        label={t('order.next')}
        iconAfter="arrow-forward"
        disabled={Boolean(problem)}
        onPress={() => navigation.navigate('SendRecipient')}
      />
    </>
  );

  return (
    <StepFrame step={2} title={t('order.title')} scroll={false} footer={pageCount > 0 && footer}>
      {pageCount > 0 ? (
        <PageGrid pages={pages} onEnlarge={setEnlargedId} onDelete={deletePage} onAdd={addPages} />
      ) : (
        <EmptyState
          icon="documents-outline"
          title={t('order.emptyTitle')}
          message={t('order.emptyMessage')}
          action={{ label: t('order.addLabel'), onPress: addPages }}
        />
      )}
      {enlarged && (
        <PageCloseUp
          pages={pages}
          page={enlarged}
          onShow={setEnlargedId}
          onCrop={cropPage}
          onDelete={deletePage}
          onEditCover={() => setEditingCover(true)}
        >
          {enlarged.isCover && (
            <CoverForm visible={isEditingCover} onClose={() => setEditingCover(false)} />
          )}
        </PageCloseUp>
      )}
    </StepFrame>
  );
}
