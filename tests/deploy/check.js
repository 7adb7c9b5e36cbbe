import assert from 'node:assert/strict';
import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execaNode } from 'execa';
import { stageFunctions } from '../../deploy/stageFunctions.js';

const DEV_TRACES = /\.\.\/(dev|tests|bench)\/|standIns|demo-faxwren|faxwren\.test|EMULATOR/;

async function lockedPackages(lockfile) {
  const { packages } = JSON.parse(await readFile(lockfile));
  return Object.entries(packages)
    .filter(([path, { link }]) => path.includes('node_modules/') && !link)
    .map(([path, { version }]) => `${path.split('node_modules/').at(-1)}@${version}`);
}

async function checkContents(folder) {
  assert.deepEqual((await readdir(folder)).sort(), [
    'domain',
    'index.js',
    'node_modules',
    'package-lock.json',
    'package.json',
    'src',
  ]);
  const under = async (name) =>
    (await readdir(join(folder, name), { recursive: true })).map((file) => join(name, file));
  for (const file of ['index.js', ...(await under('src')), ...(await under('domain'))]) {
    assert.doesNotMatch(file, /\.test\.js$/);
    if (file.endsWith('.js')) {
      assert(
        !DEV_TRACES.test(await readFile(join(folder, file), 'utf8')),
        `${file} names dev tooling.`,
      );
    }
  }
}

async function checkVersions(folder) {
  const tested = await lockedPackages(new URL('../../package-lock.json', import.meta.url));
  const staged = await lockedPackages(join(folder, 'package-lock.json'));
  assert.deepEqual(
    staged.filter((version) => !tested.includes(version)),
    [],
  );
}

const folder = await mkdtemp(join(tmpdir(), 'faxwren-deploy-'));
try {
  await stageFunctions(folder);
  await checkContents(folder);
  await checkVersions(folder);
  await cp(new URL('probe.js', import.meta.url), join(folder, 'probe.js'));
  await execaNode('probe.js', {
    cwd: folder,
    env: { GCLOUD_PROJECT: 'demo-deploy-check', METADATA_SERVER_DETECTION: 'none' },
    extendEnv: false,
    stdio: 'inherit',
  });
  console.log('The staged functions install and load by themselves, with nothing from dev/.');
} finally {
  await rm(folder, { recursive: true, force: true });
}
