const { version } = require('./package.json');
const { light } = require('./src/constants/palettes.json');

const APP_ID = 'com.faxwren.app';
const CAMERA_REASON = 'Faxwren uses the camera to scan the pages that you fax.';

module.exports = {
  name: 'Faxwren',
  slug: 'faxwren',
  scheme: 'faxwren',
  description: 'Send and receive faxes from your phone.',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, usesAppleSignIn: true },
  android: {
    package: APP_ID,
    // A backup would carry draft pages off the device.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: light.chrome },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Libraries and Expo's template ask for these. The system's pickers need no permission.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: light.chrome },
  plugins: [
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    'expo-apple-authentication',
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    'expo-font',
    [
      'expo-image-picker',
      {
        photosPermission: 'Faxwren opens your photos so that you can pick the ones to fax.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Faxwren uses Face ID to unlock your faxes.' },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: light.link, defaultChannel: 'faxes' },
    ],
    'expo-secure-store',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: light.chrome },
    ],
  ],
};
