import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import { authRequest, rewordBadCredentials } from './authProblems';
import { withSecondSignIn } from './secondSignIn';
import { createTicketing } from './signInTickets';

const describeUser = ({ uid, email, emailVerified, providerData }) => ({
  uid,
  email,
  emailVerified,
  providers: providerData.map(({ providerId }) => providerId),
});

export function createAuthPort({ backend, ...firebase }) {
  const { auth } = firebase;
  const withTicket = createTicketing(backend);
  const sendVerification = () => authRequest(sendEmailVerification(auth.currentUser));

  const afterPassword = (password, work) =>
    withSecondSignIn(firebase, async (user) => {
      const credential = EmailAuthProvider.credential(user.email, password);
      const tryPassword = () => authRequest(reauthenticateWithCredential(user, credential));
      await withTicket(user.email, tryPassword).catch(rewordBadCredentials('wrong_password'));
      return authRequest(work(user));
    });

  return {
    watch: (onChange) => onAuthStateChanged(auth, (user) => onChange(user && describeUser(user))),

    claims: async () => (await auth.currentUser.getIdTokenResult()).claims,

    signIn: ({ email, password }) =>
      withTicket(email, () => authRequest(signInWithEmailAndPassword(auth, email, password))),

    async signUp({ email, newPassword }) {
      await authRequest(createUserWithEmailAndPassword(auth, email, newPassword));
      // The account stands without these: Security sends the email again, and any sign-in syncs.
      await Promise.allSettled([sendVerification(), backend.call('syncCredentials')]);
    },

    signInAgain: async ({ password }) => ({
      proof: await afterPassword(password, (user) => user.getIdToken()),
    }),

    changePassword: ({ password, newPassword }) =>
      afterPassword(password, (user) => updatePassword(user, newPassword)),

    /** An unknown email gets the same answer, whether or not the project hides it. */
    sendPasswordReset: ({ email }) =>
      authRequest(sendPasswordResetEmail(auth, email)).catch((error) => {
        if (error.code !== 'bad_credentials') throw error;
      }),

    sendVerification,

    async reloadUser() {
      await authRequest(auth.currentUser.reload());
      return describeUser(auth.currentUser);
    },

    signOut: () => signOut(auth),
  };
}
