/**
 * The operator's settings. Expo writes each `process.env.EXPO_PUBLIC_…` into the bundle, and only
 * where it is spelled out in full.
 */
export function readSettings() {
  const required = {
    FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    DASHBOARD_URL: process.env.EXPO_PUBLIC_DASHBOARD_URL,
    SUPPORT_URL: process.env.EXPO_PUBLIC_SUPPORT_URL,
    TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
  };
  const missing = Object.keys(required).filter((name) => !required[name]);
  if (missing.length > 0) {
    throw new Error(`Missing settings: ${missing.map((name) => `EXPO_PUBLIC_${name}`).join(', ')}`);
  }

  return {
    firebase: {
      apiKey: required.FIREBASE_API_KEY,
      appId: required.FIREBASE_APP_ID,
      authDomain: required.FIREBASE_AUTH_DOMAIN,
      projectId: required.FIREBASE_PROJECT_ID,
    },
    functionsUrl: `https://us-central1-${required.FIREBASE_PROJECT_ID}.cloudfunctions.net`,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    operator: {
      dashboardUrl: required.DASHBOARD_URL,
      supportUrl: required.SUPPORT_URL,
      termsUrl: required.TERMS_URL,
      privacyUrl: required.PRIVACY_URL,
    },
  };
}
