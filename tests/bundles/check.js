// Exports the production iOS, Android and web bundles, and checks what went into them.
import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';

const UNSHIPPED_SOURCE = /^\/?(dev|tests|bench|functions)\/|^\/?(src|domain)\/.*\.test\./;
const DEV_TEXT = /demo-faxwren|faxwren\.test|\/store\/purchase/;
const HEAVY_SOURCE = /\/node_modules\/(pdfjs-dist|@sentry)\//;
const FIREBASE_APP = /\/@firebase\/app\//;
const PLATFORMS = {
  ios: { uses: 'phone', never: 'browser' },
  android: { uses: 'phone', never: 'browser' },
  web: { uses: 'browser', never: 'phone' },
};

const output = await mkdtemp(join(tmpdir(), 'faxwren-bundles-'));
const read = (path) => readFile(join(output, path), 'utf8');

async function sourcesOf(paths) {
  const maps = await Promise.all(paths.filter((path) => path.endsWith('.js.map')).map(read));
  return maps.flatMap((map) => JSON.parse(map).sources);
}

try {
  await execa(
    'expo',
    ['export', '--platform', 'all', '--no-bytecode', '--source-maps', '--output-dir', output],
    {
      preferLocal: true,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const files = await readdir(output, { recursive: true });

  assert.deepEqual(
    (await sourcesOf(files)).filter((source) => UNSHIPPED_SOURCE.test(source)),
    [],
  );
  for (const path of files.filter((file) => /\.(js|html|json)$/.test(file))) {
    assert.equal((await read(path)).match(DEV_TEXT)?.[0], undefined, `${path} has text from dev/`);
  }

  for (const [platform, { uses, never }] of Object.entries(PLATFORMS)) {
    const sources = await sourcesOf(files.filter((path) => path.includes(`/js/${platform}/`)));
    const adapters = (kind) =>
      sources.filter((source) => source.startsWith(`/src/adapters/${kind}/`));
    assert.ok(adapters(uses).length > 0, `${platform} has no ${uses} adapters`);
    assert.deepEqual(adapters(never), []);
    // With both its ES and CommonJS builds, Firebase fails at launch to find its own services.
    assert.equal(sources.filter((source) => FIREBASE_APP.test(source)).length, 1);
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }

  const page = await read('index.html');
  const firstLoaded = await sourcesOf(
    files.filter((path) => page.includes(path.replace(/\.map$/, ''))),
  );
  assert.ok(firstLoaded.includes('/App.js'), "the dashboard's first bundle was not found");
  assert.deepEqual(
    firstLoaded.filter((source) => HEAVY_SOURCE.test(source)),
    [],
  );
  assert.ok(
    files.some((path) => /^www\.bundle\/.*\.html$/.test(path)),
    "the phones' PDF web view has no page",
  );
} finally {
  await rm(output, { recursive: true });
}
