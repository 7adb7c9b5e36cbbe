import { createAppleTokenSignIn } from '../../src/adapters/firebase/appleToken';

const APPLE_ID_KEY = 'fakeAppleId';

/** Apple, for the dev web build: each tab has an Apple ID, whose unsigned token the emulator takes. */
export function createFakeApple(firebase) {
  async function authorize(nonce) {
    const { sessionStorage } = globalThis;
    const sub = sessionStorage.getItem(APPLE_ID_KEY) ?? nonce.slice(0, 10);
    sessionStorage.setItem(APPLE_ID_KEY, sub);
    const claims = { sub, nonce, email: `${sub}@privaterelay.test`, email_verified: true };
    return { identityToken: JSON.stringify(claims), authorizationCode: nonce };
  }

  return createAppleTokenSignIn(firebase, { authorize, revoke: async () => {} });
}
