import { forgetDevice } from '../Notifications/pushRegistration';
import { endingExpected, selectEnding, selectUid, signedIn, signedOut } from './sessionSlice';

export const watchSession =
  () =>
  (dispatch, getState, { auth }) =>
    auth.watch((user) => {
      const uid = selectUid(getState());
      // Another tab can swap one user for the next with no sign-out in between.
      if (!user || (uid && uid !== user.uid)) {
        dispatch(signedOut({ uid, chosen: selectEnding(getState())?.chosen ?? false }));
      }
      if (user) dispatch(signedIn(user));
    });

/** `chosen` clears the device; otherwise the draft stays for its owner. `reason` is shown at sign-in. */
export const endSession =
  ({ chosen = false, reason = null } = {}) =>
  (dispatch, getState, { auth }) => {
    if (!selectEnding(getState())) dispatch(endingExpected({ chosen, reason }));
    return auth.signOut();
  };

/** The user's own choice, which clears the device. */
export const signOut = () => async (dispatch) => {
  dispatch(endingExpected({ chosen: true, reason: null }));
  await dispatch(forgetDevice());
  await dispatch(endSession());
};

/** For a request that ends this sign-in on the server, which the gate may report before it answers. */
export const endSessionBy = (request, ending) => async (dispatch, getState) => {
  dispatch(endingExpected(ending));
  try {
    await request();
  } catch (error) {
    dispatch(endingExpected(null));
    throw error;
  }
  if (selectEnding(getState())) await dispatch(endSession());
};
