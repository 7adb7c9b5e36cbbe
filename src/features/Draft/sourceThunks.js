import { limitProblem } from '@faxwren/domain/limits.js';
import { refusal } from '@faxwren/domain/refusal.js';
import { t } from 'i18next';
import { AppError, describeError } from '../../utils/errors';
import { selectIsOnline } from '../Connection/connectionSlice';
import {
  checkChanged,
  fileRefused,
  filesPicked,
  pageCropped,
  pageRemoved,
  removalUndone,
  sourceAdded,
  sourceCounted,
  sourceRemoved,
} from './draftSlice';
import { draftThunk } from './draftThunk';
import { takePicked, takeScan } from './intake';
import { selectCheck, selectDraft, selectSources, selectTotals } from './selectors';
import { isVerdictOnFile, uploadSource } from './uploads';

function requireRoom(state, added) {
  const totals = selectTotals(state);
  const problem = limitProblem({
    pageCount: totals.pageCount + (added.pageCount ?? 1),
    byteCount: totals.byteCount + added.byteCount,
  });
  if (problem) throw refusal(problem);
}

/** Adds the source that `take(ports, place)` makes, if the fax has room for it. */
export const addSource =
  (take, { draftId, id, name, corners }) =>
  async (dispatch, getState, ports) => {
    const source = { ...(await take(ports, { draftId, id: id ?? ports.newId(), name })), name };
    try {
      if (selectDraft(getState()).id !== draftId) throw new AppError('aborted');
      requireRoom(getState(), source);
    } catch (error) {
      await ports.files.remove(source.path);
      throw error;
    }
    dispatch(sourceAdded({ source, corners }));
    dispatch(checkWaitingSources());
  };

/** Adds picked files in order. One that is refused says why, and doesn't stop the others. */
export const addFiles = (picked) => async (dispatch, getState, ports) => {
  const draftId = selectDraft(getState()).id;
  const files = picked.map((file) => ({
    ...file,
    id: ports.newId(),
    name: file.name || t('send:sources.photoName'),
  }));
  dispatch(filesPicked(files.map(({ id, name }) => ({ id, name }))));

  for (const { id, name, ...file } of files) {
    try {
      const take = (_, place) => takePicked(ports, place, file);
      await dispatch(addSource(take, { draftId, id, name }));
    } catch (error) {
      if (selectDraft(getState()).id === draftId) dispatch(refuseFile({ id, name }, error));
    }
    await ports.files.removeTemporary(file.uri).catch(() => {});
  }
};

export const refuseFile =
  ({ id, name }, error) =>
  (dispatch) => {
    dispatch(sourceRemoved(id));
    dispatch(fileRefused({ id, name, message: describeError(error).message }));
  };

function nextScanName(sources) {
  for (let number = 1; ; number++) {
    const name = t('send:sources.scanName', { number });
    if (!sources.some((source) => source.name === name)) return name;
  }
}

/** Adds a camera photo as a page. The caller may delete the photo once this settles. */
export const addScan = draftThunk('addScan', ({ uri, corners }, { dispatch, getState }) => {
  const { id: draftId, sources } = selectDraft(getState());
  const take = (ports, place) => takeScan(ports, place, uri);
  return dispatch(addSource(take, { draftId, name: nextScanName(sources), corners }));
});

export const setPageCorners = draftThunk('setPageCorners', (crop, { dispatch }) => {
  dispatch(pageCropped(crop));
});

const checkSource = (source) => async (dispatch, getState, ports) => {
  const { id } = source;
  const isWanted = () => selectSources(getState()).some((other) => other.id === id);
  const onProgress = (sent, total) => dispatch(checkChanged({ id, progress: sent / total }));
  try {
    onProgress(0, 1);
    const { pageCount } = await uploadSource(ports, source, { onProgress });
    requireRoom(getState(), { pageCount, byteCount: 0 });
    dispatch(sourceCounted({ id, pageCount }));
  } catch (error) {
    if (!isWanted()) return;
    if (isVerdictOnFile(error)) dispatch(refuseFile(source, error));
    else dispatch(checkChanged({ id, problem: describeError(error) }));
  }
};

/** Asks the server for the pages of each file that the device couldn't count. */
export const checkWaitingSources = () => (dispatch, getState) => {
  const state = getState();
  if (!selectIsOnline(state)) return;
  for (const source of selectSources(state)) {
    const isUnderway = selectCheck(state, source.id)?.progress !== undefined;
    if (source.pageCount === null && !isUnderway) dispatch(checkSource(source));
  }
};

function undoOf(draft, sourceId, isRemoved) {
  const sourceAt = draft.sources.findIndex(({ id }) => id === sourceId);
  const places = draft.pages.flatMap((page, at) => (isRemoved(page) ? [{ page, at }] : []));
  return removalUndone({ draftId: draft.id, source: draft.sources[sourceAt], sourceAt, places });
}

/** Each of these gives the action that undoes it. The file stays on the device to allow that. */
export const removePage = (page) => (dispatch, getState) => {
  const undo = undoOf(selectDraft(getState()), page.sourceId, ({ id }) => id === page.id);
  dispatch(pageRemoved({ id: page.id, sourceId: page.sourceId }));
  return undo;
};

export const removeSource = (id) => (dispatch, getState) => {
  const undo = undoOf(selectDraft(getState()), id, ({ sourceId }) => sourceId === id);
  dispatch(sourceRemoved(id));
  return undo;
};
