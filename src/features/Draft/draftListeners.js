import { isAnyOf } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { toast } from '../../components/Toaster';
import { connectionChanged } from '../Connection/connectionSlice';
import { selectUid } from '../Session/sessionSlice';
import { draftOpened, emptyDraft, removalUndone } from './draftSlice';
import { loadDraft, saveDraft } from './draftStorage';
import { selectDraft, selectIsDraftLoaded } from './selectors';
import { checkWaitingSources } from './sourceThunks';

export function addDraftListeners(startListening) {
  startListening({
    predicate: (_, state, before) => selectUid(state) && selectUid(state) !== selectUid(before),
    async effect(_, { dispatch, getState, extra: ports }) {
      const uid = selectUid(getState());
      const saved = await loadDraft(ports, uid).catch(() => null);
      if (selectUid(getState()) === uid) dispatch(draftOpened(saved ?? emptyDraft(ports.newId())));
    },
  });

  startListening({
    predicate: (_, state, before) =>
      [state, before].every(selectIsDraftLoaded) && selectDraft(state) !== selectDraft(before),
    effect: (_, { getState, extra: ports }) =>
      saveDraft(ports, selectUid(getState()), selectDraft(getState())).catch(() =>
        toast.error(t('send:draft.notSaved')),
      ),
  });

  startListening({
    matcher: isAnyOf(draftOpened, connectionChanged, removalUndone),
    effect: (_, { dispatch }) => dispatch(checkWaitingSources()),
  });
}
