import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { t } from 'i18next';
import { AppError, withTimeout } from '../../utils/errors';

const PROBLEMS = {
  'auth/email-already-in-use': 'email_taken',
  'auth/invalid-credential': 'bad_credentials',
  'auth/invalid-email': 'bad_credentials',
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'too_many_tries',
  'auth/user-disabled': 'bad_credentials',
  'auth/user-not-found': 'bad_credentials',
  'auth/wrong-password': 'bad_credentials',
};

async function inOurWords(request) {
  try {
    await withTimeout(request);
  } catch (error) {
    const problem = PROBLEMS[error.code];
    throw problem ? new AppError(problem, t(`auth:problems.${problem}`)) : error;
  }
}

export function createAuthPort({ auth }) {
  return {
    watch: (onChange) =>
      onAuthStateChanged(auth, (user) => onChange(user && { uid: user.uid, email: user.email })),
    signIn: ({ email, password }) => inOurWords(signInWithEmailAndPassword(auth, email, password)),
    signUp: ({ email, password }) =>
      inOurWords(createUserWithEmailAndPassword(auth, email, password)),
    signOut: () => signOut(auth),
  };
}
