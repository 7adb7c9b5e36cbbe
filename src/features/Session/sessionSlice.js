import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isKnown: false, user: null, isLeaving: false },
  reducers: {
    signedIn: (_, { payload: user }) => ({ isKnown: true, user, isLeaving: false }),
    signOutChosen(session) {
      session.isLeaving = true;
    },
    /** Its payload is `{ uid, chosen }`. `uid` is null when the app starts with nobody signed in. */
    signedOut: () => ({ isKnown: true, user: null, isLeaving: false }),
  },
  selectors: {
    selectIsLeaving: (session) => session.isLeaving,
    selectIsSessionKnown: (session) => session.isKnown,
    selectUid: (session) => session.user?.uid ?? null,
    selectUser: (session) => session.user,
  },
});

export const { signedIn, signedOut, signOutChosen } = sessionSlice.actions;
export const { selectIsLeaving, selectIsSessionKnown, selectUid, selectUser } =
  sessionSlice.selectors;
