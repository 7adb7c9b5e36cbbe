import { sessionStanding } from '@faxwren/domain/session.js';
import { gateRead, selectUid } from './sessionSlice';
import { endSession } from './sessionThunks';

const RETRY_MS = 3000;

/** Follows the account's session gate: locks with the vault, and signs out when the sign-in ends. */
export const watchGate =
  (uid) =>
  (dispatch, getState, { auth, database }) => {
    let stopListening;
    let retryTimer;
    const isCurrent = () => selectUid(getState()) === uid;

    async function follow(gate) {
      const standing = sessionStanding(gate, await auth.claims());
      if (!isCurrent()) return;
      if (standing !== 'ended') dispatch(gateRead({ standing, isVaultOn: gate.vaultOn }));
      // A deleted account has no owner left to keep a draft for.
      else
        await dispatch(
          endSession(gate ? { reason: 'elsewhere' } : { reason: 'deleted', chosen: true }),
        );
    }

    function stop() {
      clearTimeout(retryTimer);
      stopListening();
    }

    function retry() {
      stop();
      if (isCurrent()) retryTimer = setTimeout(listen, RETRY_MS);
    }

    function listen() {
      stopListening = database.watchDoc(
        `sessionGates/${uid}`,
        (gate) => follow(gate).catch(retry),
        retry,
      );
    }

    listen();
    return stop;
  };
