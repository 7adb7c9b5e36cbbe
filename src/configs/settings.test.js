import { readSettings } from './settings';

const NAMES = [
  'FIREBASE_API_KEY',
  'FIREBASE_APP_ID',
  'FIREBASE_AUTH_DOMAIN',
  'FIREBASE_PROJECT_ID',
  'DASHBOARD_URL',
  'SUPPORT_URL',
  'TERMS_URL',
  'PRIVACY_URL',
].map((name) => `EXPO_PUBLIC_${name}`);

beforeEach(() => NAMES.forEach((name) => (process.env[name] = 'acme')));
afterAll(() => NAMES.forEach((name) => delete process.env[name]));

test("the functions are reached over TLS in the operator's project", () => {
  expect(readSettings().functionsUrl).toBe('https://us-central1-acme.cloudfunctions.net');
});

test('each missing setting is named', () => {
  Object.assign(process.env, { EXPO_PUBLIC_FIREBASE_APP_ID: '', EXPO_PUBLIC_TERMS_URL: '' });
  expect(readSettings).toThrow(
    'Missing settings: EXPO_PUBLIC_FIREBASE_APP_ID, EXPO_PUBLIC_TERMS_URL',
  );
});
