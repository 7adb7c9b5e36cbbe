import { createHash } from 'node:crypto';
import { signInAsync } from 'expo-apple-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { reauthenticateWithCredential, signInWithCredential } from 'firebase/auth';
import { Platform } from 'react-native';
import { isOnExcursion } from '../excursions';
import { createSecurityPorts } from './security';
import { createApple } from './securityApple';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: require('../../../app.config') }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});
jest.mock('firebase/auth', () => ({
  OAuthProvider: jest.requireActual('firebase/auth').OAuthProvider,
  signInWithCredential: jest.fn(async () => {}),
  reauthenticateWithCredential: jest.fn(async () => {}),
  updateCurrentUser: async (auth, user) => (auth.currentUser = { ...user }),
  signOut: async (auth) => (auth.currentUser = null),
}));

const firebase = {
  app: { options: { apiKey: 'demo-key' } },
  auth: { currentUser: { getIdToken: async () => 'id-token' } },
  secondAuth: {},
};
const GRANT = { identityToken: 'from-apple', authorizationCode: 'one-time-code' };
const isIos = Platform.OS === 'ios';

beforeEach(() => {
  jest.clearAllMocks();
  signInAsync.mockResolvedValue(GRANT);
});

describe('Sign in with Apple', () => {
  const apple = createApple(firebase);

  test('is offered only where the system has it', () => {
    expect(Boolean(createSecurityPorts({ firebase }).apple)).toBe(isIos);
  });

  test('gives Apple the hash of a new nonce, and Firebase the nonce', async () => {
    await apple.signIn();
    await apple.signIn();
    const [first, second] = signInWithCredential.mock.calls.map(([, credential]) =>
      credential.toJSON(),
    );

    expect(first).toMatchObject({ providerId: 'apple.com', idToken: 'from-apple' });
    expect(signInAsync.mock.calls[0][0].nonce).toBe(
      createHash('sha256').update(first.nonce).digest('hex'),
    );
    expect(second.nonce).not.toBe(first.nonce);
  });

  test('is an excursion, and closing its sheet is no failure', async () => {
    let wasExcursion;
    signInAsync.mockImplementation(async () => {
      wasExcursion = isOnExcursion();
      throw Object.assign(new Error('canceled'), { code: 'ERR_REQUEST_CANCELED' });
    });
    await expect(apple.signIn()).rejects.toMatchObject({ code: 'canceled' });
    expect(wasExcursion).toBe(true);
  });

  test("signs in again beside the app's own sign-in, and can then revoke the code", async () => {
    const { proof, revokeApple } = await apple.signInAgain();
    expect(reauthenticateWithCredential.mock.calls[0][0]).not.toBe(firebase.auth.currentUser);
    expect(firebase.secondAuth.currentUser).toBeNull();

    global.fetch = jest
      .fn()
      .mockResolvedValueOnce({ ok: true })
      .mockResolvedValueOnce({ ok: false });
    await revokeApple();
    expect(JSON.parse(fetch.mock.calls[0][1].body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'one-time-code',
      idToken: proof,
    });
    await expect(revokeApple()).rejects.toMatchObject({ code: 'apple_failed' });
  });
});

test("the app-switcher picture is covered in the platform's own way", () => {
  const called = () =>
    Object.keys(ScreenCapture).filter((name) => ScreenCapture[name].mock?.calls.length);
  const release = createSecurityPorts({ firebase }).screenCover.hold();
  expect(called()).toEqual([
    isIos ? 'enableAppSwitcherProtectionAsync' : 'preventScreenCaptureAsync',
  ]);
  release();
  expect(called()).toContain(
    isIos ? 'disableAppSwitcherProtectionAsync' : 'allowScreenCaptureAsync',
  );
});
