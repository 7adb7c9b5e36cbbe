import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const { actions } = JSON.parse(readFileSync('src/local/en/compliance.json'));

test('every action that the functions audit has its sentence', () => {
  const source = readdirSync('functions/src', { recursive: true })
    .filter((path) => /(?<!\.test)\.js$/.test(path))
    .map((path) => readFileSync(`functions/src/${path}`, 'utf8'))
    .join('\n');
  const audited = [...source.matchAll(/\baudit\([^;]*;/g)].flatMap(([call]) => [
    ...call.matchAll(/'([a-z_]+)\.([a-z_]+)'/g),
  ]);

  expect(audited.length).toBeGreaterThan(30);
  expect(
    audited.filter(([, topic, verb]) => !actions[topic]?.[verb]).map(([action]) => action),
  ).toEqual([]);
});
