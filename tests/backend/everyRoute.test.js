import { afterAll, beforeAll, expect, test } from 'vitest';
import { restRoutes } from '../../functions/src/api/routes.js';
import { areas } from '../../functions/src/areas.js';
import { createApiApp } from '../../functions/src/handlers/api.js';
import { routesOf } from '../../functions/src/handlers/call.js';
import { prepareDraft } from './drafts.js';
import { createPushBackend } from './pushHarness.js';
import { serve } from './servers.js';

// This walks the routes that exist, so a new one is checked without anyone remembering to.

const OPEN_TO_ANYONE = ['beginSignIn', 'failSignIn'];
const FAX_CONTENT = /okafor|lakeside|data:image|%PDF/i;
const DESTRUCTIVE = /^(delete|remove|revoke|disconnect|submit)/i;

const appRoutes = [
  ...routesOf({ areas }, 'files').map(([name, route]) => ({ via: 'file', name, route })),
  ...routesOf({ areas }, 'calls').map(([name, route]) => ({ via: 'call', name, route })),
];
const allRoutes = [...Object.keys(restRoutes).map((name) => ({ via: 'rest', name })), ...appRoutes];
const lateness = ({ name }) => (name === 'signOutEverywhere' ? 2 : Number(DESTRUCTIVE.test(name)));
allRoutes.sort((a, b) => lateness(a) - lateness(b));

let t;
let owner;
let faxIds;
let input;

async function withKey(account) {
  const { id, secret } = await t.call(account, 'createApiKey', { label: 'Walk' });
  return { ...account, keyId: id, apiKey: secret, token: { sessionId: 'walk' } };
}

beforeAll(async () => {
  t = await createPushBackend();
  const office = await t.office({ plan: 'hipaa' });
  owner = await withKey(office.account);
  const { rule, ruleId, connectionId } = await office.setUp('slack');
  await office.call('saveWebhook', { url: 'http://127.0.0.1:9/' });
  await office.receive();
  await t.send(owner);
  await t.advance(10);
  const draft = await prepareDraft(t, owner);
  await draft.write();
  faxIds = (await office.mine('faxes')).map((fax) => fax.id);

  // One input for every route, in which each id names something of the owner's.
  input = {
    ...draft.plan,
    ...(await office.call('planFaxExport')).parts[0],
    ...t.standIns.billing.restore({ buyer: owner.uid })[0],
    ...{ rule, ruleId, connectionId, keyId: owner.keyId, faxId: faxIds[0] },
    ...{ sourceId: draft.sourceId, renderingId: draft.renderingId },
    requestId: `${owner.uid}_${draft.plan.draftId}`,
    pushId: (await office.pushes())[0].id,
    deliveryId: (await office.mine('webhookDeliveries'))[0].id,
    ...{ address: owner.email, email: 'nobody@clinic.test', ticketId: 'ticket', proof: 'none' },
    ...{ password: 'a long vault phrase', newPassword: 'a long vault phrase', code: '123456' },
    ...{ label: 'Walk', url: 'http://127.0.0.1:9/', state: 'state', browserKey: 'key' },
    ...{ organization: 'Cedar', signerName: 'A', signerTitle: 'B', signerEmail: 'a@clinic.test' },
    ...{ enabled: true, active: true, paused: false, held: true, idleMinutes: 5, days: 2557 },
    ...{
      maxCents: 100,
      areaCode: '312',
      e164: '+13125550101',
      category: 'legal',
      picker: 'channel',
    },
  };
});

afterAll(() => t.close());

const inputFor = (name, faxId) => ({
  ...input,
  faxId,
  tool: name === 'connectByUrl' ? 'teams' : 'slack',
});

/** Calls every route, once for each fax if it takes one, and yields what came back. */
async function* walk(account) {
  const apiUrl = `${await serve(createApiApp(t.ctx))}/v1`;
  async function ask({ via, name }, faxId) {
    if (via !== 'rest') {
      return t[via](account, name, inputFor(name, faxId), Buffer.alloc(0)).then(
        (result) => ({
          status: 200,
          text: result?.file?.toString() ?? JSON.stringify(result ?? {}),
        }),
        (error) => ({ status: error.status ?? 500, text: error.message }),
      );
    }
    const [method, path] = name.replace(':faxId', faxId).split(' ');
    const response = await fetch(apiUrl + path, {
      method,
      headers: account ? { Authorization: `Bearer ${account.apiKey}` } : {},
    });
    return { status: response.status, text: await response.text() };
  }
  for (const route of allRoutes) {
    const takesFax = route.name.includes(':faxId') || route.route?.input?.shape?.faxId;
    for (const faxId of takesFax ? faxIds : faxIds.slice(0, 1))
      yield { name: route.name, ...(await ask(route, faxId)) };
  }
}

test('the walk has a valid input for every route', () => {
  const unfit = appRoutes.filter(
    ({ name, route }) => route.input?.safeParse(inputFor(name, faxIds[0])).error,
  );
  expect(unfit.map(({ name }) => name)).toEqual([]);
});

test('every route but the start of a sign-in refuses someone who is signed out', async () => {
  const open = [];
  for await (const { name, status } of walk(null)) if (status !== 401) open.push(name);
  expect(open).toEqual(OPEN_TO_ANYONE);
});

test("no route shows or changes another account's things", async () => {
  const ownersDocuments = async () =>
    Object.values(await t.dump())
      .flat()
      .filter(({ id, userId }) => [id, userId].includes(owner.uid));
  const stranger = await withKey(await t.account({ plan: 'hipaa' }));
  const before = await ownersDocuments();

  for await (const { name, status, text } of walk(stranger)) {
    expect(text, name).not.toMatch(FAX_CONTENT);
    expect(status, `${name}: ${text}`).toBeLessThan(500);
    if (name.includes(':faxId')) expect(status, name).toBe(404);
  }

  expect(await ownersDocuments()).toEqual(before);
});

test('no route serves content without an audit event', async () => {
  const eventCount = async () => (await t.list('auditEvents', { userId: owner.uid })).length;
  const served = new Set();
  let before = await eventCount();

  for await (const { name, text } of walk(owner)) {
    const after = await eventCount();
    if (FAX_CONTENT.test(text)) {
      served.add(name);
      expect(after, name).toBeGreaterThan(before);
    }
    before = after;
  }

  expect([...served]).toEqual(
    expect.arrayContaining([
      'GET /faxes/:faxId',
      'GET /faxes/:faxId/file',
      'GET /exports/faxes',
      'GET /renderings/:renderingId/pictures',
    ]),
  );
});
