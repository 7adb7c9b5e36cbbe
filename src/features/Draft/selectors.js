import { limitProblem } from '@faxwren/domain/limits.js';
import { createSelector } from '@reduxjs/toolkit';

export const selectDraft = (state) => state.draft.current;
export const selectIsDraftLoaded = (state) => state.draft.isLoaded;
export const selectArriving = (state) => state.draft.arriving;
export const selectRefused = (state) => state.draft.refused;
export const selectCheck = (state, sourceId) => state.draft.checks[sourceId];
export const selectSources = (state) => selectDraft(state).sources;

const selectPages = (state) => selectDraft(state).pages;
const selectHasCover = (state) => selectDraft(state).hasCover;
const selectCoverBytes = (state) => selectDraft(state).coverFile?.byteCount ?? 0;

export const filesOf = ({ coverFile, sources }) => (coverFile ? [coverFile, ...sources] : sources);

export function selectHasDraft(state) {
  const { sources, hasCover, cover } = selectDraft(state);
  return sources.length > 0 || hasCover || Boolean(cover?.message);
}

/** The pages after the cover, in order, each with its `source`. */
export const selectContentPages = createSelector([selectPages, selectSources], (pages, sources) =>
  pages.map((page) => ({ ...page, source: sources.find(({ id }) => id === page.sourceId) })),
);

/** The draft's size, and the refusal code of the limit that it breaks, if any. */
export const selectTotals = createSelector(
  [selectPages, selectSources, selectHasCover, selectCoverBytes],
  (pages, sources, hasCover, coverBytes) => {
    const totals = {
      pageCount: pages.length + (hasCover ? 1 : 0),
      byteCount: sources.reduce((sum, source) => sum + source.byteCount, hasCover ? coverBytes : 0),
    };
    return { ...totals, problem: limitProblem(totals) };
  },
);

/** True while a file's pages are not known yet, so that the fax would leave without them. */
export const selectIsIncomplete = (state) =>
  selectArriving(state).length > 0 ||
  selectSources(state).some(({ pageCount }) => pageCount === null);

/** The upright photo behind a page, for the corner editor, or null if the page has none. */
export const selectPagePhoto = createSelector(
  [selectContentPages, (_state, pageId) => pageId],
  (pages, pageId) => {
    const page = pages.find(({ id }) => id === pageId);
    if (!page?.source.size) return null;
    return { uri: page.source.uri, ...page.source.size, corners: page.corners };
  },
);

/** True when the draft can't be sent as it is, or has lost a file that the user must hear of. */
export const selectNeedsAttention = (state) =>
  selectIsDraftLoaded(state) &&
  (Boolean(selectTotals(state).problem) ||
    selectIsIncomplete(state) ||
    selectRefused(state).length > 0);
