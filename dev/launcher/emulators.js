import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { LOOPBACK, PROJECT_ID, ROOT } from './addresses.js';
import { startProgram } from './program.js';

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // The emulator otherwise starts a process for every concurrent request.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
};

/** The CLI takes ports only from its config, so each stack gets a copy with its own. */
async function configFor({ ports }, { host, withFunctions }) {
  const { emulators, ...project } = JSON.parse(await readFile(join(ROOT, 'firebase.dev.json')));
  const internal = ['hub', 'logging', 'eventarc', 'tasks'];
  return {
    ...(withFunctions && project),
    emulators: {
      ...emulators,
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host, port: ports.functions },
      ...Object.fromEntries(internal.map((name) => [name, { host: LOOPBACK, port: ports[name] }])),
    },
  };
}

/** Starts Auth and Firestore, and with `withFunctions` the rules and the dev functions too. */
export async function startEmulators(addresses, options = {}) {
  const { host = LOOPBACK, withFunctions = false, signal } = options;
  const configFile = join(ROOT, `firebase.dev.${addresses.basePort}.json`);
  const tempFolder = await mkdtemp(join(tmpdir(), 'faxwren-'));
  await mkdir(addresses.folder, { recursive: true });
  await writeFile(configFile, JSON.stringify(await configFor(addresses, { host, withFunctions })));

  const only = withFunctions ? 'auth,firestore,functions' : 'auth,firestore';
  const program = startProgram({
    name: 'The Firebase emulators',
    command: 'firebase',
    args: ['emulators:start', '--only', only, '--project', PROJECT_ID, '--config', configFile],
    cwd: addresses.folder,
    // The CLI finds "its" emulators by a file in the temp folder; stacks must not share one.
    env: { ...CLI_ENVIRONMENT, TMPDIR: tempFolder, FAXWREN_PORT: String(addresses.basePort) },
    logFile: join(addresses.folder, 'emulators.log'),
  });
  async function stop() {
    await program.stop();
    await rm(configFile, { force: true });
    await rm(tempFolder, { force: true, recursive: true });
  }

  let isReady = false;
  const lines = createInterface({ input: program.output });
  lines.on('line', (line) => {
    isReady ||= line.includes('All emulators ready');
  });
  try {
    await program.waitUntil(() => isReady, { signal });
  } catch (error) {
    await stop();
    throw error;
  }
  return { ...program, lines, stop };
}
