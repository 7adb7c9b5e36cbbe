import { t } from 'i18next';
import { selectUid } from '../Session/sessionSlice';
import { coverPrinted, fileRefused, sendRefused, sendStarted, sourceCounted } from './draftSlice';
import { draftThunk } from './draftThunk';
import { filesOf, selectDraft } from './selectors';
import { refuseFile } from './sourceThunks';
import { isVerdictOnFile, uploadSource } from './uploads';

/** What the server is asked to render for these pages, the cover among them. */
export const planOf = (pages) =>
  pages.map(({ source, pageIndex, rotation, corners }) => ({
    sourceId: source.id,
    // A photo that was cropped to its page is paper, and is cleaned up like a scan.
    kind: corners ? 'scan' : source.kind,
    pageIndex,
    rotation,
    corners,
  }));

const uploadForRendering = (source, options) => async (dispatch, _, ports) => {
  try {
    const { pageCount } = await uploadSource(ports, source, options);
    if (source.kind === 'cover' || pageCount === source.pageCount) return;
    // A recount brings back pages that were deleted, so the user has to look again.
    const { id, name } = source;
    dispatch(sourceCounted({ id, pageCount }));
    dispatch(fileRefused({ id, name, message: t('send:sources.recounted') }));
  } catch (error) {
    if (source.kind !== 'cover' && isVerdictOnFile(error)) dispatch(refuseFile(source, error));
    if (source.kind === 'cover' && error.code === 'file_missing') dispatch(coverPrinted(null));
    throw error;
  }
};

/** Uploads what the server lacks, then starts or rejoins the rendering. Gives its id. */
export const requestRendering = draftThunk(
  'requestRendering',
  async ({ request, onProgress }, { dispatch, getState, extra: { backend }, signal }) => {
    const { renderingId, missingSourceIds } = await backend.call('startRendering', request);
    if (renderingId) return renderingId;

    const files = filesOf(selectDraft(getState()));
    const missing = files.filter(({ id }) => missingSourceIds.includes(id));
    const totalBytes = missing.reduce((sum, source) => sum + source.byteCount, 0);
    let doneBytes = 0;
    for (const source of missing) {
      if (signal.aborted) return null;
      const report = (sentBytes) => onProgress((doneBytes + sentBytes) / totalBytes);
      await dispatch(uploadForRendering(source, { signal, onProgress: report }));
      doneBytes += source.byteCount;
    }

    const started = await backend.call('startRendering', request);
    if (!started.renderingId) throw new Error('The server still lacks a source.');
    return started.renderingId;
  },
);

// After one of these the fax may have been queued all the same.
const NO_ANSWER = ['network', 'timeout', 'unexpected'];

/** Queues the rendered draft and gives its fax's id. However often it runs, there is one fax. */
export const sendDraft = draftThunk(
  'send',
  async ({ renderingId, to, maxCents }, { dispatch, getState, extra: { backend, database } }) => {
    const userId = selectUid(getState());
    const { sendId, hasCover, cover } = selectDraft(getState());
    const requestId = `${userId}_${sendId}`;
    await database.set(`submitRequests/${requestId}`, {
      userId,
      renderingId,
      to,
      coverSheet: hasCover ? cover : null,
      maxCents,
      createdAt: database.serverTime(),
    });

    dispatch(sendStarted());
    try {
      return (await backend.call('submit', { requestId })).faxId;
    } catch (error) {
      if (!NO_ANSWER.includes(error.code)) dispatch(sendRefused());
      throw error;
    }
  },
);
