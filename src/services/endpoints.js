import { selectIsOnline } from '../features/Connection/connectionSlice';
import { selectUid } from '../features/Session/sessionSlice';
import { AppError, describeError, withTimeout } from '../utils/errors';
import { api } from './api';

const RELISTEN_MS = 5000;
const LINGER_SECONDS = 5;

/** An endpoint that runs `run(ports, arg, { uid, dispatch, getState, signal })`. */
export const portCall = (run) => ({
  async queryFn(arg, { extra: ports, dispatch, getState, signal }) {
    try {
      const uid = selectUid(getState());
      return { data: (await run(ports, arg, { uid, dispatch, getState, signal })) ?? null };
    } catch (error) {
      return { error: describeError(error) };
    }
  },
});

/** An endpoint for one of the functions' calls. Its argument is the call's input. */
export const callable = (name) => portCall(({ backend }, input) => backend.call(name, input));

function firstValue(listen) {
  let stop;
  const value = new Promise((resolve, reject) => {
    stop = listen(resolve, reject);
  });
  return withTimeout(value).finally(() => stop?.());
}

/** Firestore ends a listener at its first error, so a new one takes its place. */
function keepListening(listen, onValue) {
  let stop;
  let timer;
  const start = () => {
    stop = listen(onValue, () => {
      timer = setTimeout(start, RELISTEN_MS);
    });
  };
  start();
  return () => {
    clearTimeout(timer);
    stop();
  };
}

/**
 * The query settles on the first value, which gives it its loading and error states, and a second
 * listener keeps it fresh. Firestore serves both from one read.
 */
function live(method, targetOf) {
  const listener = (ports, arg, uid) => (onValue, onError) =>
    ports.database[method](targetOf(arg, uid), onValue, onError);

  return {
    ...portCall((ports, arg, { uid, getState }) => {
      // Offline, Firestore would keep a skeleton up until the timeout.
      if (!selectIsOnline(getState())) throw new AppError('network');
      return firstValue(listener(ports, arg, uid));
    }),
    keepUnusedDataFor: LINGER_SECONDS,
    async onCacheEntryAdded(arg, { extra, dispatch, getState, getCacheEntry, cacheEntryRemoved }) {
      const uid = selectUid(getState());
      if (!uid) return;
      const { endpointName } = getCacheEntry();
      const stop = keepListening(listener(extra, arg, uid), (value) =>
        dispatch(api.util.upsertQueryEntries([{ endpointName, arg, value }])),
      );
      await cacheEntryRemoved;
      stop();
    },
  };
}

/** A live document, or null while there is none. `pathOf(arg, uid)` names it. */
export const liveDoc = (pathOf) => live('watchDoc', pathOf);

/** A live array. `listOf(arg, uid)` gives `{ collection, where, orderBy, limit }`. */
export const liveList = (listOf) => live('watchList', listOf);
