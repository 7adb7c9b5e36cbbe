import {
  gateRead,
  idlePolicyRead,
  selectIdlePolicy,
  selectIsVaultOn,
  selectStanding,
  selectUid,
} from './sessionSlice';

// The last word from the server, so that the app opens, or locks, at once and without a network.
export const SAVED_SESSION_KEY = 'session';

export const saveSession =
  () =>
  async (_, getState, { storage }) => {
    const state = getState();
    const saved = {
      uid: selectUid(state),
      standing: selectStanding(state),
      isVaultOn: selectIsVaultOn(state),
      idlePolicy: selectIdlePolicy(state),
    };
    if (saved.uid) await storage.setItem(SAVED_SESSION_KEY, JSON.stringify(saved));
  };

export const restoreSession =
  () =>
  async (dispatch, getState, { storage }) => {
    const saved = JSON.parse(await storage.getItem(SAVED_SESSION_KEY));
    if (saved?.uid !== selectUid(getState())) return;
    dispatch(idlePolicyRead(saved.idlePolicy));
    dispatch(gateRead(saved));
  };
