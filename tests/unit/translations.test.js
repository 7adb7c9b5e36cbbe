import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import i18n from '../../i18n.js';

const SOURCE = new URL('../../src/', import.meta.url);

const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

function keysUsedIn(file) {
  const code = readFileSync(new URL(file, SOURCE), 'utf8');
  const own = matches(code, /useTranslation\('(\w+)'\)/g);
  // A file that is handed its `t` may be speaking for any area.
  const ns = own.length > 0 ? own : Object.keys(i18n.getDataByLanguage('en'));
  return matches(code, /\bt\(\s*'([\w.:]+)'/g).map((key) => ({ file, key, ns }));
}

test('every key that the app spells out has its English text', () => {
  const used = readdirSync(SOURCE, { recursive: true })
    .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
    .flatMap(keysUsedIn);

  expect(used).not.toHaveLength(0);
  expect(used.filter(({ key, ns }) => !i18n.exists(key, { ns, count: 2 }))).toEqual([]);
});
