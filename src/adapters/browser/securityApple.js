import {
  browserPopupRedirectResolver,
  OAuthProvider,
  reauthenticateWithPopup,
  revokeAccessToken,
  signInWithPopup,
} from 'firebase/auth';
import { authRequest, rethrowInOurWords } from '../firebase/authProblems';
import { withSecondSignIn } from '../firebase/secondSignIn';

// Firebase makes and checks the nonce. A pop-up waits on a person, so it has no time limit.
function inPopup(open, target) {
  const provider = new OAuthProvider('apple.com').addScope('email');
  return open(target, provider, browserPopupRedirectResolver).catch(rethrowInOurWords);
}

export const createApple = (firebase) => ({
  async signIn() {
    await inPopup(signInWithPopup, firebase.auth);
  },
  signInAgain: () =>
    withSecondSignIn(firebase, async (user) => {
      const result = await inPopup(reauthenticateWithPopup, user);
      const { accessToken } = OAuthProvider.credentialFromResult(result);
      return {
        proof: await user.getIdToken(),
        revokeApple: () => authRequest(revokeAccessToken(firebase.auth, accessToken)),
      };
    }),
});
