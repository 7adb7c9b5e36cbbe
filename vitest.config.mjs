import { defineConfig } from 'vitest/config';

const project = (name, include, options) => ({
  test: { name, include, testTimeout: 90_000, hookTimeout: 120_000, ...options },
});
const onEmulators = {
  globalSetup: 'tests/support/emulators.js',
  setupFiles: 'tests/backend/checkIndexes.js',
};
// Files in one worker share their imports and one render pool, so `vi.mock` has no effect.
const sharedModules = { isolate: false };

export default defineConfig({
  test: {
    projects: [
      project(
        'unit',
        ['{domain,functions,dev,bench}/**/*.test.js', 'tests/unit/**/*.test.js'],
        sharedModules,
      ),
      project('backend', ['tests/{backend,rules,contracts}/**/*.test.js'], {
        ...onEmulators,
        ...sharedModules,
      }),
      project('peers', ['tests/peers/**/*.test.js'], { ...onEmulators, fileParallelism: false }),
      project('outside', ['tests/outside/**/*.test.js']),
    ],
  },
});
