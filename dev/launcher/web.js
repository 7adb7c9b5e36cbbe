import { join } from 'node:path';
import { ROOT } from './addresses.js';
import { startProgram } from './program.js';

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NODE_ENV: 'development',
};

const readPage = (url) =>
  fetch(url, { headers: { accept: 'text/html' } }).then(
    (response) => response.ok && response.text(),
    () => false,
  );

/** Builds the bundle now, so the first visit doesn't wait. One that fails shows in the browser. */
async function buildBundle(webUrl, signal) {
  const [, path] = /<script src="([^"]+)"/.exec(await readPage(webUrl));
  const bundle = await fetch(new URL(path, webUrl), {
    // Metro then reports its progress, which keeps a long first build from timing out.
    headers: { accept: 'multipart/mixed' },
    signal,
  });
  await bundle.arrayBuffer();
}

/** Starts Expo's dev server on the dev app. It serves the browser and a phone alike. */
export async function startWeb({ ports, folder, webUrl }, { lanHost, signal }) {
  const program = startProgram({
    name: 'The web build',
    command: 'expo',
    args: ['start', '--port', String(ports.web), lanHost ? '--lan' : '--localhost'],
    cwd: join(ROOT, 'dev', 'app'),
    preferLocal: true,
    env: { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
    logFile: join(folder, 'web.log'),
  });
  try {
    await program.waitUntil(() => readPage(webUrl), { signal });
    await buildBundle(webUrl, signal);
  } catch (error) {
    await program.stop();
    throw error;
  }
  return program;
}
