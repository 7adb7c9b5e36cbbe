import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { expect } from 'vitest';
import { parse } from 'yaml';

const doc = (name) => readFileSync(new URL(`../../docs/${name}`, import.meta.url), 'utf8');

export const openapi = parse(doc('openapi.yaml'));

export const examplesIn = (language) =>
  [...doc('api.md').matchAll(/```(\w+)\n(.*?)```/gs)]
    .filter((block) => block[1] === language)
    .map((block) => block[2]);

const ajv = addFormats(new Ajv({ strict: false }));
const validators = new Map();

/** Stricter than the published schema: a field that it doesn't describe fails too. */
export function expectToFit(schema, value) {
  if (!validators.has(schema)) {
    validators.set(
      schema,
      ajv.compile({ ...schema, unevaluatedProperties: false, components: openapi.components }),
    );
  }
  const validate = validators.get(schema);
  expect(validate(value) ? [] : validate.errors).toEqual([]);
}

export function expectDocumented(method, url, { status, type, body }) {
  const path = url.split('?')[0].replace(/^\/faxes\/[^/]+/, '/faxes/{faxId}');
  const { responses } = openapi.paths[path][method.toLowerCase()];
  const listed = responses[status < 400 ? status : 'default'];
  const { content } = listed.$ref
    ? openapi.components.responses[listed.$ref.split('/').at(-1)]
    : listed;
  expect(type ? [type] : []).toEqual(Object.keys(content ?? {}));
  if (content?.[type].schema) expectToFit(content[type].schema, body);
}
