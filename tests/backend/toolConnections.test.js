import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { WEBHOOK_URLS } from '../../dev/tools/settings.js';
import { DAY, MINUTE } from '../../functions/src/core/time.js';
import integrations from '../../functions/src/integrations/index.js';
import { allowAt } from '../support/toolRig.js';
import { createTestBackend } from './harness.js';
import { createPushBackend } from './pushHarness.js';

let t, office, stranger;
beforeAll(async () => {
  t = await createPushBackend();
  office = await t.office();
  stranger = await t.office();
});
afterAll(() => t.close());

const refusedAs = (request, code) => expect(request).rejects.toMatchObject({ code });

async function consentTo(tool, options) {
  const { url, browserKey } = await office.call('startConnection', { tool, ...options });
  return { ...(await allowAt(url)), browserKey };
}

describe('connecting by OAuth', () => {
  test('the answer works once, for the user and the browser that asked', async () => {
    const answer = await consentTo('airtable');
    const otherBrowser = (await consentTo('airtable')).browserKey;
    await refusedAs(stranger.call('finishConnection', answer), 'consent_expired');
    await refusedAs(
      office.call('finishConnection', { ...answer, browserKey: otherBrowser }),
      'consent_expired',
    );
    expect(await office.call('finishConnection', answer)).toMatchObject({
      tool: 'airtable',
      isNew: true,
    });
    await refusedAs(office.call('finishConnection', answer), 'consent_expired');
  });

  test('the answer expires', async () => {
    const answer = await consentTo('asana');
    await t.advance(16 * MINUTE);
    await refusedAs(office.call('finishConnection', answer), 'consent_expired');
  });

  test('a code from another consent fails PKCE', async () => {
    const { code } = await consentTo('asana');
    await refusedAs(
      office.call('finishConnection', { ...(await consentTo('asana')), code }),
      'tool_signed_out',
    );
  });

  test('the same account twice is one connection', async () => {
    const first = await office.connect('notion');
    expect(await office.connect('notion')).toEqual({ ...first, isNew: false });
  });

  test('reconnecting with another account is refused', async () => {
    const connection = { userId: office.account.uid, tool: 'asana', region: null, accountId: '99' };
    await t.ctx.db.collection('connections').doc('elsewhere').set(connection);
    await refusedAs(office.connect('asana', 'elsewhere'), 'wrong_account');
  });

  test("a regional account is asked only at its region's host", async () => {
    const answer = await consentTo('clio', { region: 'ca' });
    t.requests.length = 0;
    await office.call('finishConnection', answer);
    expect(t.requests.map(({ url }) => new URL(url).host)).toEqual([
      'ca.app.clio.com',
      'ca.app.clio.com',
    ]);
  });

  test("a wrong client secret is called the operator's fault, not the tool's", async () => {
    const secret = vi.spyOn(t.ctx.settings.tools.asana, 'clientSecret', 'get');
    secret.mockReturnValue('wrong');
    onTestFinished(() => secret.mockRestore());
    await refusedAs(office.connect('asana'), 'tool_not_set_up');
  });

  test('a tool without a client id says so', async () => {
    const bare = await createTestBackend({ settings: { tools: {} } });
    const account = await bare.account();
    expect(await bare.call(account, 'listAvailableTools')).toEqual({
      tools: ['teams', 'googleChat'],
    });
    await refusedAs(bare.call(account, 'startConnection', { tool: 'slack' }), 'tool_not_set_up');
  });
});

describe('connecting by URL', () => {
  const paste = (tool, url) => office.call('connectByUrl', { tool, url, label: 'Desk' });

  test.each([
    ['teams', WEBHOOK_URLS.googleChat, /isn't a Teams/],
    ['teams', WEBHOOK_URLS.teams.replace('.com:443', '.com.example'), /isn't a Teams/],
    ['teams', WEBHOOK_URLS.teams.replace(':443', ':8443'), /whole URL/],
    ['teams', WEBHOOK_URLS.teams.replace(/&sig=.*/, ''), /no signature/],
    ['teams', 'https://cedar.webhook.office.com/webhookb2/1', /retired/],
    ['googleChat', WEBHOOK_URLS.googleChat.replace('https', 'http'), /whole URL/],
    ['googleChat', WEBHOOK_URLS.googleChat.replace('.com/', '.com@other.example/'), /whole URL/],
    ['googleChat', WEBHOOK_URLS.googleChat.replace(/&token.*/, ''), /cut short/],
  ])('%s refuses %s', async (tool, url, message) => {
    await expect(paste(tool, url)).rejects.toThrow(message);
  });

  test('a URL that a mail wrapped is the same URL', async () => {
    const { connectionId } = await paste('teams', WEBHOOK_URLS.teams);
    const wrapped = ` <${WEBHOOK_URLS.teams.replace('/direct', '\n/direct')}> `;
    expect(await paste('teams', wrapped)).toMatchObject({ connectionId, isNew: false });
  });
});

test('no token or webhook URL is stored or logged in the clear', async () => {
  await office.connect('hubspot');
  await office.connect('googleChat');
  const everything = JSON.stringify([await t.dump(), t.logs]);
  expect(everything).toContain('toolGrants');
  expect(everything).not.toMatch(/(access|refresh)-[\da-f]{8}|front-desk-(sig|token)/);
});

test("nobody can use or change another user's connection, rule or push", async () => {
  const { rule, ruleId, connectionId } = await office.setUp('asana');
  const { pushId } = await office.call('sendTestPush', { ruleId, requestId: 'r1' });
  const input = {
    rule,
    ruleId,
    connectionId,
    pushId,
    tool: 'asana',
    picker: 'workspace',
    requestId: 'r2',
    held: true,
    paused: true,
  };
  const calls = [
    ...[
      'startConnection',
      'disconnectTool',
      'stateToolBaa',
      'listToolChoices',
      'listToolColumns',
      'createToolLog',
    ],
    ...['savePushRule', 'pausePushRule', 'deletePushRule', 'sendTestPush', 'replayPush'],
  ];
  for (const name of calls) await refusedAs(stranger.call(name, input), 'not_found');
});

test('a new fax log sheet has a column for everything', async () => {
  const connection = await office.connect('sheets');
  const { destination } = await office.call('createToolLog', connection);
  const rule = await office.draftRule(connection, {
    destination,
    include: ['sender', 'summary', 'fields'],
  });
  await office.call('sendTestPush', { ...(await office.saveRule(rule)), requestId: 'r1' });
  await t.runJobs();
  const { place, shown } = t.tools.sheets.records.at(-1);
  expect(place).toBe('Faxwren fax log');
  expect(shown).toMatchObject({
    Fax: expect.stringMatching(/^Test: /),
    Pages: 3,
    Number: '(202) 555-0100',
  });
  expect(Object.values(shown).filter(Boolean)).toHaveLength(11);
});

test("a workspace's one grant is revoked only by the last user to leave it", async () => {
  const [first, second] = [await office.connect('slack'), await stranger.connect('slack')];
  expect(await office.call('disconnectTool', first)).toEqual({ revoked: false });
  expect(await stranger.call('disconnectTool', second)).toEqual({ revoked: true });
});

test('an idle grant is renewed weekly, each time with the token that the last renewal gave', async () => {
  await office.connect('airtable');
  const before = t.tools.airtable.countRenewals();
  for (const days of [8, 1, 7]) {
    await t.advance(days * DAY);
    await t.runDaily();
  }
  expect(t.tools.airtable.countRenewals() - before).toBe(2);
});

test('erasing an account revokes its grants', async () => {
  await stranger.connect('hubspot');
  const before = t.tools.hubspot.countGrants();
  await integrations.eraseAccount(t.ctx, stranger.account.uid);
  expect(t.tools.hubspot.countGrants()).toBe(before - 1);
});
