import { isAnyOf } from '@reduxjs/toolkit';
import { api } from '../../services/api';
import { isDraftKey } from '../Draft';
import { restoreSession, SAVED_SESSION_KEY, saveSession } from './savedSession';
import { gateRead, idlePolicyRead, selectStanding, signedIn, signedOut } from './sessionSlice';
import { watchGate } from './watchGate';

export function addSessionListeners(startListening) {
  startListening({
    actionCreator: signedIn,
    async effect({ payload: { uid } }, { condition, dispatch }) {
      const signOut = condition(signedOut.match);
      // A copy that can't be read only means waiting for the server.
      await Promise.allSettled([dispatch(restoreSession())]);
      const stopWatching = dispatch(watchGate(uid));
      await signOut;
      stopWatching();
    },
  });

  startListening({
    matcher: isAnyOf(gateRead, idlePolicyRead),
    effect: (_, { dispatch }) => dispatch(saveSession()),
  });

  startListening({
    predicate: (_, now, before) =>
      selectStanding(now) === 'locked' && selectStanding(before) === 'open',
    effect: (_, { dispatch }) => dispatch(api.util.resetApiState()),
  });

  startListening({
    actionCreator: signedOut,
    async effect({ payload }, { dispatch, extra }) {
      const { files, links, presence, privateStorage, storage } = extra;
      dispatch(api.util.resetApiState());
      presence.reset();
      if (payload.chosen) {
        links.clearAddress();
        await Promise.all([privateStorage.clear(), storage.clear(), files.clear()]);
      } else {
        await Promise.all([
          privateStorage.keepOnly(isDraftKey),
          storage.removeItem(SAVED_SESSION_KEY),
        ]);
      }
    },
  });
}
