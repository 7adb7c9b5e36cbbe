import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createApple } from './securityApple';
import { createPresence } from './securityPresence';

const FULL_BLUR = 1;
const COVER_KEY = 'app-switcher';

const deviceLock = {
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  /** Face ID or a fingerprint, falling back to the device's code. */
  unlock: async ({ promptMessage, cancelLabel }) =>
    (await authenticateAsync({ promptMessage, cancelLabel })).success,
};

const screenCover = {
  /** Covers the app-switcher picture until the result is called. */
  hold() {
    if (Platform.OS === 'ios') {
      enableAppSwitcherProtectionAsync(FULL_BLUR);
      return () => void disableAppSwitcherProtectionAsync();
    }
    // Android's one way to blank that picture stops screenshots too.
    preventScreenCaptureAsync(COVER_KEY);
    return () => void allowScreenCaptureAsync(COVER_KEY);
  },
};

export const createSecurityPorts = ({ firebase }) => ({
  apple: Platform.OS === 'ios' ? createApple(firebase) : null,
  deviceLock,
  presence: createPresence(),
  screenCover,
});
