import { userReloaded } from '../../features/Session/sessionSlice';
import { endSessionBy } from '../../features/Session/sessionThunks';
import { api } from '../api';
import { portCall } from '../endpoints';

async function checkVerification({ auth, backend }, _, { dispatch }) {
  const user = await auth.reloadUser();
  if (user.emailVerified) await backend.call('syncCredentials');
  dispatch(userReloaded(user));
  return user.emailVerified;
}

async function changePassword({ auth, backend, links }, passwords, { dispatch }) {
  const change = async () => {
    await auth.changePassword(passwords);
    // Ends the other sign-ins now. If it fails, signing in with the new password does the same.
    await Promise.allSettled([backend.call('syncCredentials')]);
  };
  await dispatch(endSessionBy(change, { chosen: false, reason: 'passwordChanged' }));
  links.clearAddress();
}

const signOutEverywhere = ({ backend }, _, { dispatch }) =>
  dispatch(
    endSessionBy(() => backend.call('signOutEverywhere'), { chosen: true, reason: 'everywhere' }),
  );

export const {
  useChangePasswordMutation,
  useCheckVerificationMutation,
  useSendPasswordResetMutation,
  useSendVerificationMutation,
  useSignInMutation,
  useSignInWithAppleMutation,
  useSignOutEverywhereMutation,
  useSignUpMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    signIn: build.mutation(portCall(({ auth }, credentials) => auth.signIn(credentials))),
    signInWithApple: build.mutation(portCall(({ apple }) => apple.signIn())),
    signUp: build.mutation(portCall(({ auth }, credentials) => auth.signUp(credentials))),
    sendPasswordReset: build.mutation(portCall(({ auth }, form) => auth.sendPasswordReset(form))),
    sendVerification: build.mutation(portCall(({ auth }) => auth.sendVerification())),
    checkVerification: build.mutation(portCall(checkVerification)),
    changePassword: build.mutation(portCall(changePassword)),
    signOutEverywhere: build.mutation(portCall(signOutEverywhere)),
  }),
});
