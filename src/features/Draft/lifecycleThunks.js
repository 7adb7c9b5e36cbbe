import { formatAsTyped } from '@faxwren/domain/faxNumber.js';
import { t } from 'i18next';
import { draftOpened, emptyDraft, recipientTyped } from './draftSlice';
import { draftThunk } from './draftThunk';
import { takePdf } from './intake';
import { selectDraft } from './selectors';
import { addSource } from './sourceThunks';

export const discardDraft = draftThunk('discard', async (_, { dispatch, getState, extra }) => {
  const { id } = selectDraft(getState());
  dispatch(draftOpened(emptyDraft(extra.newId())));
  await extra.files.keepOnly(id, []);
});

/** Replaces the draft with a PDF to forward, a number to reply to, or both. */
export const startDraftFrom = draftThunk(
  'startFrom',
  async ({ bytes, name = t('send:sources.faxName'), to }, { dispatch, getState }) => {
    await dispatch(discardDraft());
    if (to) dispatch(recipientTyped(formatAsTyped(to)));
    if (!bytes) return;
    const take = (ports, place) => takePdf(ports, place, bytes);
    await dispatch(addSource(take, { draftId: selectDraft(getState()).id, name }));
  },
);
