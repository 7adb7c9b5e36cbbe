import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

const ROOT = fileURLToPath(new URL('..', import.meta.url));

const isShipped = (path) => !/\.test\.js$|node_modules$/.test(path);

/**
 * Builds the folder that a deploy uploads. Firebase sends only that folder, so it gets its own copy
 * of domain/, and a lockfile cut from the root's so that it installs the versions that were tested.
 */
export async function stageFunctions(folder = join(ROOT, 'dist', 'functions')) {
  const copy = (from, to) =>
    cp(join(ROOT, from), join(folder, to), { recursive: true, filter: isShipped });
  await rm(folder, { recursive: true, force: true });
  await copy('functions/index.js', 'index.js');
  await copy('functions/src', 'src');
  await copy('domain', 'domain');
  await copy('package-lock.json', 'package-lock.json');

  const manifest = JSON.parse(await readFile(join(ROOT, 'functions/package.json')));
  manifest.dependencies['@faxwren/domain'] = 'file:domain';
  await writeFile(join(folder, 'package.json'), JSON.stringify(manifest, null, 2));
  await execa({ cwd: folder })`npm install --package-lock-only --no-audit --no-fund`;
  // The Firebase CLI loads the functions from this folder to list them.
  await execa({ cwd: folder })`npm ci --omit=dev --no-audit --no-fund --prefer-offline`;
  return folder;
}
