import { forgetDevice } from '../Notifications/pushRegistration';
import { selectIsLeaving, selectUid, signedIn, signedOut, signOutChosen } from './sessionSlice';

export const watchSession =
  () =>
  (dispatch, getState, { auth }) =>
    auth.watch((user) => {
      const uid = selectUid(getState());
      // Another tab can swap one user for the next with no sign-out in between.
      if (!user || (uid && uid !== user.uid))
        dispatch(signedOut({ uid, chosen: selectIsLeaving(getState()) }));
      if (user) dispatch(signedIn(user));
    });

/** The user's own choice, which clears the device. A bare `auth.signOut()` keeps their draft. */
export const signOut =
  () =>
  async (dispatch, _, { auth }) => {
    dispatch(signOutChosen());
    await dispatch(forgetDevice());
    await auth.signOut();
  };
