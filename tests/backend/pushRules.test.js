import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { userRef } from '../../functions/src/core/refs.js';
import { MINUTE } from '../../functions/src/core/time.js';
import { KNOWN_SENDER, REFERRAL, SHARED_LINE, STRANGER } from '../support/toolRig.js';
import { createPushBackend } from './pushHarness.js';

let t, office;
beforeAll(async () => {
  t = await createPushBackend();
});
beforeEach(async () => {
  office = await t.office();
  t.clearTools();
});
afterAll(() => t.close());

const sentTo = (tool) => JSON.stringify(t.tools[tool].records);
const changeUser = (fields) => userRef(t.ctx, office.account.uid).update(fields);

test('a rule takes only its events, categories and numbers', async () => {
  await office.setUp('slack', { categories: ['referral'], numbers: [KNOWN_SENDER] });
  await office.receive({ from: STRANGER });
  await office.receive({ summary: { ...REFERRAL, category: 'invoice' } });
  await t.send(office.account, { to: KNOWN_SENDER });
  await t.advance(2 * MINUTE);
  expect(await office.pushes()).toEqual([]);

  await office.receive();
  expect(t.tools.slack.records).toHaveLength(1);
});

test('delivered and failed faxes are pushed with a link to the Outbox', async () => {
  await office.setUp('slack', { events: ['delivered', 'failed'], include: ['sender'] });
  t.standIns.carrier.script(STRANGER, [{ code: 'not_fax' }]);
  const faxIds = [await t.send(office.account), await t.send(office.account, { to: STRANGER })];
  await t.advance(2 * MINUTE);

  const headlines = t.tools.slack.records.map(({ shown }) => shown.Message);
  expect(headlines.sort()).toEqual(['Fax delivered, 1 page', 'Fax not delivered, 1 page']);
  faxIds.forEach((faxId) => expect(sentTo('slack')).toContain(`/outbox/${faxId}`));
  expect(sentTo('slack')).toContain('To: (503) 555-0162');
});

describe('the summary', () => {
  test('is waited for only by a rule that needs it', async () => {
    await office.setUp('slack');
    await office.setUp('asana', { include: ['summary'] });
    let finish;
    const receiving = office.receive({ summary: new Promise((resolve) => (finish = resolve)) });
    await vi.waitFor(() => expect(t.tools.slack.records).toHaveLength(1), 20_000);
    expect(t.tools.asana.records).toEqual([]);

    finish(REFERRAL);
    await receiving;
    expect(sentTo('asana')).toContain(REFERRAL.summary);
  });

  test('is gone without when it fails, and a rule for one category then sends only a link', async () => {
    await office.setUp('slack', { include: ['sender', 'summary'] });
    await office.setUp('asana', { categories: ['invoice'], include: ['sender', 'pdf'] });
    await office.receive({ summary: new Error('unreadable') });
    await t.advance(10);

    expect(sentTo('slack')).toContain('(312) 555-0188');
    expect(await office.mine('pushes', { tool: 'slack' })).toMatchObject([
      { status: 'done', notes: ['no_summary'] },
    ]);
    expect(t.tools.asana.records).toMatchObject([{ files: [] }]);
    expect(sentTo('asana')).not.toContain('555-0188');
  });
});

describe.each(['hubspot', 'clio'])('%s contacts', (tool) => {
  test('only a single match is linked', async () => {
    await office.setUp(tool);
    for (const from of [KNOWN_SENDER, SHARED_LINE, STRANGER, null]) await office.receive({ from });
    expect(t.tools[tool].records.map(({ place }) => place)).toEqual([
      'Note on Lakeside Cardiology',
      ...Array(3).fill('Task on no contact'),
    ]);
    expect((await office.pushes()).map(({ notes }) => notes)).toEqual([
      [],
      ['several_contacts'],
      ['no_contact'],
      ['no_contact'],
    ]);
  });

  test('a rule can skip the rest', async () => {
    await office.setUp(tool, { record: 'task', unmatched: 'skip' });
    for (const from of [SHARED_LINE, KNOWN_SENDER]) await office.receive({ from });
    expect(t.tools[tool].records).toMatchObject([
      { place: expect.stringMatching(/^Task on .*Lakeside/) },
    ]);
    expect(await office.pushes()).toMatchObject([
      { status: 'skipped', reason: 'several_contacts' },
      { status: 'done' },
    ]);
  });
});

test('on the HIPAA plan, details and lookups need a stated BAA', async () => {
  await changeUser({ plan: 'hipaa' });
  const connection = await office.connect('hubspot');
  const rule = await office.draftRule(connection, { include: ['summary', 'pdf'] });
  await expect(office.saveRule(rule)).rejects.toMatchObject({ code: 'baa_needed' });

  await office.call('stateToolBaa', { ...connection, held: true });
  await office.saveRule(rule);
  await office.receive();
  expect(sentTo('hubspot')).toContain('Okafor');

  await office.call('stateToolBaa', { ...connection, held: false });
  t.clearTools();
  await office.receive();
  expect(t.tools.hubspot.records).toMatchObject([{ files: [] }]);
  expect(JSON.stringify(t.requests)).not.toMatch(/Okafor|555.?0188/);
  expect((await office.pushes()).at(-1).notes).toEqual(['no_baa', 'no_lookup']);
});

test('neither joining nor leaving the HIPAA plan lets details out without the statement', async () => {
  await office.setUp('slack', { include: ['summary'] });
  for (const plan of ['hipaa', 'free']) {
    t.tools.slack.fail({ fault: 'unavailable' });
    await office.receive();
    await changeUser({ plan });
    await t.wait(MINUTE);
  }
  await changeUser({ baaSignedAt: t.ctx.clock.now() });
  await office.receive();

  expect(await office.pushes()).toMatchObject(Array(3).fill({ status: 'done', notes: ['no_baa'] }));
  expect(sentTo('slack')).not.toContain('Okafor');
});

test('a rule that is narrowed and shares more gives nothing of the faxes that it took before', async () => {
  const { rule, ruleId } = await office.setUp('asana');
  for (const fault of ['throttled', 'lostRequest', 'lostReply']) t.tools.asana.fail({ fault });
  await office.receive({ count: 3 });
  await office.saveRule({ ...rule, numbers: [STRANGER], include: ['summary', 'pdf'] }, ruleId);
  await t.wait(2 * MINUTE);

  const results = (await office.pushes()).map(({ status, reason }) => reason ?? status);
  expect(results.sort()).toEqual(['done', 'rule_changed', 'rule_changed']);
  expect(t.tools.asana.records).toMatchObject([{ files: [] }]);
  expect(sentTo('asana')).not.toContain('Okafor');
});

test("a PDF meant for a rule's new project is not added to a task in its old one", async () => {
  const { rule, ruleId } = await office.setUp('asana');
  t.tools.asana.fail({ fault: 'lostReply' });
  await office.receive();
  const destination = { ...rule.destination, project: { id: '41', label: 'Referrals' } };
  await office.saveRule({ ...rule, destination, include: ['pdf'] }, ruleId);
  await t.wait(2 * MINUTE);
  expect(await office.pushes()).toMatchObject([{ status: 'done' }]);
  expect(t.tools.asana.records).toMatchObject([{ place: 'Accounts payable', files: [] }]);
});

test('a paused rule takes no new fax, and holds the pushes that it had', async () => {
  const { ruleId } = await office.setUp('slack');
  t.tools.slack.fail({ fault: 'unavailable' });
  await office.receive();
  await office.call('pausePushRule', { ruleId, paused: true });
  await office.receive();
  await t.advance(MINUTE);
  expect(await office.pushes()).toMatchObject([{ status: 'held', reason: 'paused' }]);

  await office.call('pausePushRule', { ruleId, paused: false });
  await t.runJobs();
  expect(await office.pushes()).toMatchObject([{ status: 'done' }]);
});

test('a repeated request makes one rule, and one push by hand', async () => {
  await office.receive();
  const [{ id: faxId }] = await office.mine('faxes');
  const rule = await office.draftRule(await office.connect('slack'), { categories: ['invoice'] });
  const twice = (name, input) =>
    Promise.all([1, 2].map(() => office.call(name, { ...input, requestId: 'once' })));
  const [{ ruleId }] = await twice('savePushRule', { rule });
  await twice('pushFax', { ruleId, faxId });
  await t.runJobs();
  expect(await office.mine('pushRules')).toHaveLength(1);
  expect(t.tools.slack.records).toHaveLength(1);

  const other = await t.office();
  const borrowed = { ...(await other.setUp('teams')), faxId, requestId: 'r1' };
  await expect(other.call('pushFax', borrowed)).rejects.toMatchObject({ code: 'not_found' });
});

test('a time zone that the server does not know costs no push', async () => {
  await changeUser({ timeZone: 'Mars/Olympus' });
  await office.setUp('slack');
  await office.receive();
  expect(sentTo('slack')).toContain('UTC');
});

test('every change and push is audited, and the log holds no fax text and goes with its fax', async () => {
  const { rule, ruleId, connectionId } = await office.setUp('asana', {
    include: ['sender', 'summary', 'fields', 'pdf'],
  });
  t.tools.asana.fail({ fault: 'rejected' });
  await office.receive();
  const [{ id: pushId, faxId }] = await office.pushes();
  await office.call('replayPush', { pushId });
  await t.runJobs();
  await office.saveRule(rule, ruleId);
  await office.call('disconnectTool', { connectionId });

  const events = await office.mine('auditEvents');
  expect(events.map(({ action }) => action)).toEqual(
    expect.arrayContaining([
      ...[
        'connection.created',
        'push_rule.created',
        'push.failed',
        'push.replayed',
        'push.written',
      ],
      ...['fax.downloaded', 'push_rule.changed', 'push_rule.deleted', 'connection.removed'],
    ]),
  );
  expect(JSON.stringify([await office.pushes(), events, t.logs])).not.toMatch(
    /Okafor|Lakeside|555.?0188/,
  );

  await office.call('deleteFax', { faxId });
  await t.runJobs();
  expect(await office.pushes()).toEqual([]);
});
