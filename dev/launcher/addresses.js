import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_ID = 'demo-faxwren';
const REGION = 'us-central1';
export const LOOPBACK = '127.0.0.1';
export const DEFAULT_BASE_PORT = 8100;

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const RUN_FOLDER = join(ROOT, 'dev', '.run');

const PORT_ORDER = [
  'web',
  'console',
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'firestoreSocket',
  'eventarc',
  'tasks',
];

export const basePortSetting = () => Number(process.env.FAXWREN_PORT || DEFAULT_BASE_PORT);

/** Where each part of a stack listens and keeps its files, all from one port number. */
export function stackAddresses(basePort) {
  const ports = Object.fromEntries(PORT_ORDER.map((name, offset) => [name, basePort + offset]));
  const origin = (name) => `http://${LOOPBACK}:${ports[name]}`;
  const functionsUrl = `${origin('functions')}/${PROJECT_ID}/${REGION}`;
  const folder = join(RUN_FOLDER, String(basePort));

  return {
    basePort,
    ports,
    folder,
    clockFile: join(folder, 'clock'),
    webUrl: origin('web'),
    consoleUrl: origin('console'),
    toolsUrl: `${origin('console')}/tools`,
    authUrl: origin('auth'),
    firestoreUrl: `${origin('firestore')}/v1/projects/${PROJECT_ID}/databases/(default)/documents`,
    functionsUrl,
    apiUrl: `${functionsUrl}/api/v1`,
  };
}

/** What points the Admin SDK at the emulators, and keeps it from looking for Google's hosts. */
export const emulatorEnvironment = ({ ports }) => ({
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});
