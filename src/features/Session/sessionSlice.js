import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  isKnown: false,
  user: null,
  /** The sign-in was found on the device at launch, so nobody has yet shown that it is theirs. */
  isRestored: false,
  /** 'open', or 'locked' while it needs the vault password. Null until that is known. */
  standing: null,
  isVaultOn: false,
  /** `{ appLock, signsOutWhenIdle }`, once the account or the device's copy has been read. */
  idlePolicy: null,
  /** `{ chosen, reason }` for a sign-out that is about to happen. */
  ending: null,
  /** `{ reason, email }` of the last sign-out, for the sign-in screen to explain. */
  lastEnding: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: ({ isKnown }, { payload: user }) => ({
      ...initialState,
      isKnown: true,
      user,
      isRestored: !isKnown,
    }),
    /** Its payload is `{ uid, chosen }`. `uid` is null when the app starts with nobody signed in. */
    signedOut: ({ ending, user }) => ({
      ...initialState,
      isKnown: true,
      lastEnding: ending?.reason ? { reason: ending.reason, email: user?.email } : null,
    }),
    endingExpected: (session, { payload: ending }) => ({ ...session, ending }),
    userReloaded(session, { payload: user }) {
      if (session.user?.uid === user.uid) session.user = user;
    },
    gateRead: (session, { payload: { standing, isVaultOn } }) => ({
      ...session,
      standing,
      isVaultOn,
    }),
    idlePolicyRead: (session, { payload: idlePolicy }) => ({ ...session, idlePolicy }),
  },
  selectors: {
    selectEnding: (session) => session.ending,
    selectIdlePolicy: (session) => session.idlePolicy,
    selectIsRestored: (session) => session.isRestored,
    selectIsSessionKnown: (session) => session.isKnown,
    selectIsVaultOn: (session) => session.isVaultOn,
    selectLastEnding: (session) => session.lastEnding,
    selectStanding: (session) => session.standing,
    selectUid: (session) => session.user?.uid ?? null,
    selectUser: (session) => session.user,
  },
});

export const { endingExpected, gateRead, idlePolicyRead, signedIn, signedOut, userReloaded } =
  sessionSlice.actions;

export const {
  selectEnding,
  selectIdlePolicy,
  selectIsRestored,
  selectIsSessionKnown,
  selectIsVaultOn,
  selectLastEnding,
  selectStanding,
  selectUid,
  selectUser,
} = sessionSlice.selectors;
