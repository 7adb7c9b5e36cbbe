import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { planOf, requestRendering, selectDraft } from '../../../features/Draft';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRenderingQuery } from '../../../services/Send/renderingsApi';

/**
 * Has the server render these pages, and follows it: `uploaded` runs from 0 to 1, and then comes
 * the live `rendering`, or a `problem`. What it gives is never about an earlier set of pages.
 */
export function useRendering(pages, { isPaused }) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const draftId = useSelector((state) => selectDraft(state).sendId);
  const [round, setRound] = useState(0);
  const [latest, setLatest] = useState({});
  const restart = useCallback(() => setRound((count) => count + 1), []);

  const attempt = useMemo(() => {
    const isComplete = pages.length > 0 && pages.every(({ source }) => source);
    return isComplete ? { round, request: { draftId, pages: planOf(pages) } } : null;
  }, [draftId, pages, round]);

  useEffect(() => {
    if (!attempt || !isOnline) return;
    let isCurrent = true;
    const report = (news) => isCurrent && setLatest({ attempt, ...news });
    const onProgress = (uploaded) => report({ uploaded });
    const work = dispatch(requestRendering({ request: attempt.request, onProgress }));
    work.unwrap().then(
      (renderingId) => report({ renderingId }),
      (problem) => report({ problem }),
    );
    return () => {
      isCurrent = false;
      work.abort();
    };
  }, [dispatch, attempt, isOnline]);

  const { uploaded, renderingId, problem } = latest.attempt === attempt ? latest : {};
  const { currentData: rendering, error } = useRenderingQuery(renderingId ?? skipToken);

  // A rendering disappears when it expires or is sent. Asking again tells which.
  const isGone = rendering === null && !isPaused;
  useEffect(() => {
    if (isGone) restart();
  }, [isGone, restart]);

  return {
    uploaded,
    rendering,
    problem: problem ?? (rendering ? rendering.problem : error),
    restart,
  };
}
