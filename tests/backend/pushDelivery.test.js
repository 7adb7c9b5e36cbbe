import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { TOOLS } from '@faxwren/domain/integrations/tools.js';
import { DAY, HOUR, MINUTE, secondsBetween } from '../../functions/src/core/time.js';
import { runJob } from '../../functions/src/jobs/runner.js';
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

const onlyPush = async () => (await office.pushes())[0];
const mail = () => t.standIns.mailer.sent.filter(({ to }) => to === office.account.email);

/** The next request to `path` arrives, but its caller hears nothing until `release`. */
function stall(path) {
  const { request } = t.ctx.http;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const spy = vi.spyOn(t.ctx.http, 'request').mockImplementation(async (options) => {
    const reply = await request(options);
    if (!options.url.endsWith(path)) return reply;
    spy.mockRestore();
    return released.then(() => reply);
  });
  return release;
}

test('backs off for 24 hours, then fails and can be replayed', async () => {
  await office.setUp('teams');
  t.tools.teams.fail({ fault: 'unavailable', times: 100 });
  await office.receive();
  let push = await onlyPush();
  while (push.status === 'retrying') {
    await t.wait(secondsBetween(t.ctx.clock.now(), push.nextTryAt) + 1);
    push = await onlyPush();
  }
  expect(push).toMatchObject({ status: 'failed', reason: 'unavailable' });
  expect(secondsBetween(push.tries[0].at, push.tries.at(-1).at) / HOUR).toBeCloseTo(24, 1);
  expect(push.tries.length).toBeLessThan(25);

  t.tools.teams.mend();
  await office.call('replayFailedPushes');
  await t.runJobs();
  expect(t.tools.teams.records).toHaveLength(1);
});

test('a tool that hangs delays neither the fax nor another tool', async () => {
  await office.setUp('asana');
  await office.setUp('slack', { include: ['summary'] });
  const release = stall('/tasks');
  const receiving = office.receive();
  await vi.waitFor(() => expect(t.tools.slack.records).toHaveLength(1), 20_000);
  expect(await office.mine('aiResults')).toMatchObject([{ status: 'done' }]);
  release();
  await receiving;
});

test.each([
  ['asana', '/tasks', 'done'],
  ['slack', '/chat.postMessage', 'unsure'],
])('a worker that dies while writing to %s causes no second record', async (tool, path, status) => {
  await office.receive();
  const [{ id: faxId }] = await office.mine('faxes');
  await office.call('pushFax', { ...(await office.setUp(tool)), faxId, requestId: 'r1' });
  const release = stall(path);
  const dying = runJob(t.ctx, (await office.mine('jobs', { type: 'deliverPush' }))[0].id);
  await vi.waitFor(() => expect(t.tools[tool].records).toHaveLength(1), 20_000);

  await t.wait(10 * MINUTE);
  release();
  await dying;
  expect(await onlyPush()).toMatchObject({ status });
  expect(t.tools[tool].records).toHaveLength(1);
});

test('a lagging search is given time before it is believed', async () => {
  await office.setUp('hubspot');
  t.tools.hubspot.fail({ fault: 'lostReply' });
  await office.receive();
  for (let minute = 0; minute < 6; minute += 1) await t.wait(MINUTE);
  expect(await onlyPush()).toMatchObject({ status: 'done' });
  expect(t.tools.hubspot.records).toHaveLength(1);
});

test('a push that may have been posted is repeated only when asked for by itself', async () => {
  await office.setUp('slack');
  t.tools.slack.fail({ fault: 'lostRequest' });
  await office.receive();
  expect(await office.call('replayFailedPushes')).toEqual({ count: 0 });

  await office.call('replayPush', { pushId: (await onlyPush()).id });
  await t.runJobs();
  expect(t.tools.slack.records).toHaveLength(1);
});

test('a deleted column is named, mailed about once, and the pushes follow a new mapping', async () => {
  const { rule, ruleId } = await office.setUp('sheets');
  t.tools.sheets.remove({ name: 'Pages' });
  await office.receive();
  t.requests.length = 0;
  await office.receive({ count: 2 });
  expect(t.requests).toEqual([]);
  expect(await office.pushes()).toMatchObject(
    Array(3).fill({ status: 'held', reason: 'column_gone', column: 'Pages' }),
  );
  await t.wait(3 * DAY);
  expect(mail()).toMatchObject([{ subject: 'Your pushes to Google Sheets are on hold' }]);

  await expect(office.saveRule(rule, ruleId)).rejects.toMatchObject({ code: 'column_gone' });
  await office.saveRule(await office.draftRule(rule), ruleId);
  await t.runJobs();
  // The later columns have moved left.
  const row = {
    Link: expect.stringContaining('/inbox/'),
    'Faxwren ID': expect.stringMatching(/^fw/),
  };
  expect(t.tools.sheets.records.map(({ shown }) => shown)).toMatchObject([row, row, row]);
});

test('a push is held for 30 days, and then fails', async () => {
  await office.setUp('asana');
  t.tools.asana.revokeGrants();
  await office.receive();
  await t.wait(29 * DAY);
  expect(await onlyPush()).toMatchObject({ status: 'held' });
  await t.wait(2 * DAY);
  expect(await onlyPush()).toMatchObject({ status: 'failed', reason: 'signed_out' });
  expect(mail().filter(({ subject }) => subject.includes('Asana'))).toHaveLength(1);
});

test('deleting a rule ends its waiting pushes', async () => {
  const { ruleId } = await office.setUp('slack');
  t.tools.slack.fail({ fault: 'unavailable' });
  await office.receive();
  await office.call('deletePushRule', { ruleId });
  await t.wait(MINUTE);
  expect(await onlyPush()).toMatchObject({ status: 'skipped', reason: 'rule_deleted' });
  expect(t.tools.slack.records).toEqual([]);
});

test('a 503 that follows an upload causes no second file', async () => {
  await office.setUp('asana', { include: ['pdf'] });
  t.tools.asana.fail({ step: 'attach', fault: 'unavailable', late: true });
  await office.receive();
  await t.wait(2 * MINUTE);
  expect(await onlyPush()).toMatchObject({ status: 'done' });
  expect(t.tools.asana.records[0].files).toHaveLength(1);
});

test("a PDF over the tool's limit stays a link", async () => {
  const limit = vi.spyOn(TOOLS.airtable, 'maxPdfBytes', 'get').mockReturnValue(100);
  onTestFinished(() => limit.mockRestore());
  await office.setUp('airtable', { include: ['pdf'] });
  await office.receive();
  expect(await onlyPush()).toMatchObject({ status: 'done', notes: ['pdf_too_large'] });
  expect(t.tools.airtable.records).toMatchObject([
    { files: [], shown: { Link: expect.stringContaining('/inbox/') } },
  ]);
});

test('a test is tried once, and says why it failed', async () => {
  const { ruleId } = await office.setUp('slack');
  t.tools.slack.fail({ fault: 'throttled' });
  await office.call('sendTestPush', { ruleId, requestId: 'r1' });
  await t.runJobs();
  await t.wait(HOUR);
  expect(await onlyPush()).toMatchObject({ status: 'failed', reason: 'throttled', faxId: null });
});
