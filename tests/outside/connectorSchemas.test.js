import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { OpenAPIBackend } from 'openapi-backend';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { TOOL_IDS } from '@faxwren/domain/integrations/tools.js';
import { serveTools } from '../support/toolRig.js';
import { exerciseConnector } from './exerciseConnector.js';

const SPECS = {
  hubspot: ['hubspot.derived'],
  clio: ['clio'],
  asana: ['asana'],
  notion: ['notion.derived'],
  airtable: ['airtable.derived'],
  sheets: ['google-sheets', 'google-drive'],
  slack: ['slack.derived'],
  googleChat: ['google-chat'],
};

/** The requests that no schema describes. Any other that matches none fails the test. */
const UNDESCRIBED = {
  hubspot: ['notes', 'tasks'].flatMap((type) =>
    ['GET', 'PATCH'].map((method) => `${method} /crm/objects/2026-09/${type}/:id`),
  ),
  clio: ['POST /oauth/token', 'POST /oauth/deauthorize', 'PUT /uploads/:id'],
  asana: ['POST /-/oauth_token', 'POST /-/oauth_revoke'],
  notion: ['GET /v1/blocks/:id/children', 'PATCH /v1/blocks/:id/children'],
  airtable: ['POST /oauth2/v1/token'],
  sheets: ['POST /token', 'POST /revoke'],
  slack: ['POST /upload/v1/:id'],
  googleChat: [],
};

const readSpec = async (name) =>
  JSON.parse(await readFile(join(process.env.FAXWREN_OUTSIDE_DIR, 'connectors/specs', name)));

async function bodyOf({ headers, body }) {
  const type = headers['content-type'];
  if (type?.includes('json')) return JSON.parse(body);
  if (!type?.includes('form')) return undefined;
  const form = await new Response(body, { headers: { 'content-type': type } }).formData();
  return Object.fromEntries([...form].map(([name, value]) => [name, value.name ?? value]));
}

/** Gives `problemsWith(request)`, which is null for a request that the spec doesn't describe. */
async function loadChecker(name) {
  const definition = await readSpec(`${name}.openapi.json`);
  const servers = [
    definition,
    ...Object.values(definition.paths).flatMap((path) => [path, ...Object.values(path)]),
  ].flatMap((part) => part.servers ?? []);
  const api = new OpenAPIBackend({
    definition,
    quick: true,
    coerceTypes: true,
    ajvOpts: { strict: false },
    customizeAjv: (ajv) => addFormats(ajv),
  });
  await api.init();
  const forms = addFormats(new Ajv({ strict: false, coerceTypes: true }));

  return async (sent) => {
    const server = servers.find(({ url }) => sent.url.startsWith(`${url}/`));
    if (!server) return null;
    const request = {
      method: sent.method,
      path: sent.url.slice(server.url.length),
      headers: sent.headers,
      body: await bodyOf(sent),
    };
    const operation = api.matchOperation(request);
    if (!operation) return null;

    const type = sent.headers['content-type']?.split(';')[0];
    const content = operation.requestBody?.content[type];
    if (type && !content) return [`${type} is not accepted`];
    // A form carries only strings. This check also turns them into the types that the schema names.
    if (type?.includes('form') && !forms.validate(content.schema, request.body))
      return forms.errors;
    return api.validateRequest(request, operation).errors ?? [];
  };
}

let rig;
const sentBy = {};
beforeAll(async () => {
  rig = await serveTools();
  for (const tool of TOOL_IDS) {
    await exerciseConnector(rig, tool);
    sentBy[tool] = rig.requests.splice(0);
  }
});
afterAll(() => rig.close());

describe.each(Object.entries(SPECS))('%s', (tool, names) => {
  let problemsWith;
  beforeAll(async () => {
    const checkers = await Promise.all(names.map(loadChecker));
    problemsWith = async (sent) =>
      (await Promise.all(checkers.map((check) => check(sent)))).find(Boolean);
  });

  test('every request fits the schema that describes it', async () => {
    const undescribed = new Set();
    for (const sent of sentBy[tool]) {
      const problems = await problemsWith(sent);
      if (problems) expect.soft(problems, `${sent.method} ${sent.url}`).toEqual([]);
      else
        undescribed.add(
          `${sent.method} ${new URL(sent.url).pathname.replace(/\/\d+(?=\/|$)/, '/:id')}`,
        );
    }
    expect(undescribed).toEqual(new Set(UNDESCRIBED[tool]));
  });

  test('the check refuses a wrong body', async () => {
    const write = sentBy[tool].find(({ body }) => String(body).includes('/inbox/'));
    expect((await problemsWith({ ...write, body: '{"wrong":1}' })).length).toBeGreaterThan(0);
  });
});

test('every Teams card is a version 1.4 Adaptive Card', async () => {
  const ajv = addFormats(new Ajv({ strict: false }));
  ajv.addMetaSchema(createRequire(import.meta.url)('ajv/dist/refs/json-schema-draft-06.json'));
  const isCard = ajv.compile(await readSpec('adaptive-card-1.4.schema.json'));
  const cards = sentBy.teams.map(({ body }) => JSON.parse(body).attachments[0].content);

  expect(cards.map((card) => isCard(card))).toEqual([true, true]);
  expect(isCard({ ...cards[0], body: [{ type: 'Wrong' }] })).toBe(false);
});
