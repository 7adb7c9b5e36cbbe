import { utimesSync, watch } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './addresses.js';

const ENTRY = join(ROOT, 'dev', 'functions', 'index.js');

/** The emulator watches only the dev entry's folder, so other changes are passed on by touching it. */
export function reloadFunctionsOnChange() {
  const watchers = ['functions', 'domain'].map((folder) =>
    watch(join(ROOT, folder), { recursive: true }, (_event, file) => {
      if (!file?.endsWith('.test.js')) utimesSync(ENTRY, new Date(), new Date());
    }),
  );
  return { stop: () => watchers.forEach((watcher) => watcher.close()) };
}
