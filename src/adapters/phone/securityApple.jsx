import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as ButtonStyle,
  AppleAuthenticationButtonType as ButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { AppError, withTimeout } from '../../utils/errors';
import { duringExcursion } from '../excursions';
import { createAppleTokenSignIn } from '../firebase/appleToken';
import { authProblem } from '../firebase/authProblems';

const REVOKE_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';
const BUTTON_HEIGHT = 52;

const authorize = (nonce) =>
  duringExcursion(() =>
    signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] }),
  ).catch((error) => {
    throw authProblem(error.code === 'ERR_REQUEST_CANCELED' ? 'canceled' : 'apple_failed');
  });

// A phone gets an authorization code, and the SDK's revokeAccessToken takes only access tokens.
async function revoke({ app }, { authorizationCode, idToken }) {
  const request = fetch(`${REVOKE_URL}?key=${app.options.apiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Ios-Bundle-Identifier': Constants.expoConfig.ios.bundleIdentifier,
    },
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: authorizationCode,
      idToken,
    }),
  }).catch(() => {
    throw new AppError('network');
  });
  if (!(await withTimeout(request)).ok) throw authProblem('apple_failed');
}

function NativeButton({ isOnDark, onPress }) {
  return (
    <AppleAuthenticationButton
      buttonType={ButtonType.SIGN_IN}
      buttonStyle={isOnDark ? ButtonStyle.WHITE : ButtonStyle.BLACK}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={{ height: BUTTON_HEIGHT }}
      onPress={onPress}
    />
  );
}

export const createApple = (firebase) => ({
  ...createAppleTokenSignIn(firebase, { authorize, revoke: (grant) => revoke(firebase, grant) }),
  NativeButton,
});
