import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { appearanceSlice, restoreAppearance } from '../features/Appearance/appearanceSlice';
import { connectionSlice, watchConnection } from '../features/Connection/connectionSlice';
import { addDraftListeners, draftReducer } from '../features/Draft';
import { linkSlice, watchLinks, watchPushTaps } from '../features/Links/linkSlice';
import { addPushListeners } from '../features/Notifications/pushListeners';
import { addSessionListeners } from '../features/Session/sessionListeners';
import { sessionSlice } from '../features/Session/sessionSlice';
import { watchSession } from '../features/Session/sessionThunks';
import { api } from '../services/api';

const reducer = combineSlices(api, appearanceSlice, connectionSlice, linkSlice, sessionSlice, {
  draft: draftReducer,
});

export function createStore(ports) {
  const listeners = createListenerMiddleware({ extra: ports });
  [addSessionListeners, addPushListeners, addDraftListeners].forEach((add) =>
    add(listeners.startListening),
  );

  return configureStore({
    reducer,
    // The state holds fax content, which no browser extension should be offered.
    devTools: false,
    middleware: (defaults) =>
      // An open fax's bytes pass through the query cache, where these checks would walk each one.
      defaults({ thunk: { extraArgument: ports }, serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}

/** Feeds the store from the outside world. Gives a function that stops it. */
export function startStore({ dispatch }) {
  dispatch(restoreAppearance());
  const stops = [watchSession, watchConnection, watchLinks, watchPushTaps].map((watch) =>
    dispatch(watch()),
  );
  return () => stops.forEach((stop) => stop());
}
