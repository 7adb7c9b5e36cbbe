import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { OAuthProvider, reauthenticateWithCredential, signInWithCredential } from 'firebase/auth';
import { authRequest, rewordBadCredentials } from './authProblems';
import { withSecondSignIn } from './secondSignIn';

const appleRequest = (request) => authRequest(request).catch(rewordBadCredentials('apple_failed'));

/**
 * Sign in with Apple from an identity token. `authorize(nonce)` asks Apple for
 * `{ identityToken, authorizationCode }`, and `revoke` gives the authorization back.
 */
export function createAppleTokenSignIn(firebase, { authorize, revoke }) {
  // Apple signs the nonce's hash and Firebase wants the nonce, so a stolen token can't be replayed.
  async function askApple() {
    const rawNonce = randomUUID();
    const { identityToken, authorizationCode } = await authorize(
      await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    );
    const credential = new OAuthProvider('apple.com').credential({
      idToken: identityToken,
      rawNonce,
    });
    return { credential, authorizationCode };
  }

  return {
    async signIn() {
      const { credential } = await askApple();
      await appleRequest(signInWithCredential(firebase.auth, credential));
    },
    async signInAgain() {
      const { credential, authorizationCode } = await askApple();
      return withSecondSignIn(firebase, async (user) => {
        await appleRequest(reauthenticateWithCredential(user, credential));
        const proof = await user.getIdToken();
        return { proof, revokeApple: () => revoke({ authorizationCode, idToken: proof }) };
      });
    },
  };
}
