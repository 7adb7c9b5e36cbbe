import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { optInsOf } from '@faxwren/domain/integrations/rules.js';
import { TOOL_IDS, TOOLS } from '@faxwren/domain/integrations/tools.js';
import { derivedId, newId } from '../../../functions/src/core/ids.js';
import { HOUR, MINUTE } from '../../../functions/src/core/time.js';
import { deliveryJob, jobIdOf } from '../../../functions/src/integrations/newPush.js';
import { enqueue } from '../../../functions/src/jobs/queue.js';
import { runJob } from '../../../functions/src/jobs/runner.js';
import { createPushBackend } from '../../backend/pushHarness.js';
import { HOSTILE, REFERRAL } from '../../support/toolRig.js';

/** `longList` has three entries over two pages, and `removable` are things that the rule needs. */
const CASES = {
  hubspot: { longList: 'assignee' },
  clio: { longList: 'assignee', retryAfter: true },
  asana: { longList: 'project', retryAfter: true, removable: ['Accounts payable'] },
  notion: { longList: 'database', retryAfter: true, removable: ['Pages', 'Fax log'] },
  airtable: { longList: 'base', listed: 2, removable: ['Pages'], keepsGrant: true },
  sheets: { longList: 'spreadsheet', removable: ['Pages'] },
  slack: { longList: 'channel', retryAfter: true, removable: ['billing'] },
  teams: { retryAfter: true },
  googleChat: {},
};

let t, office, fax;
/** By tool: its two rules, and its records of the two faxes that the office received. */
const setUps = {};

async function receiveAs(name, summary) {
  t.clearTools();
  await office.receive({ summary });
  for (const id of TOOL_IDS) setUps[id][name] = [...t.tools[id].records];
}

beforeAll(async () => {
  t = await createPushBackend();
  office = await t.office();
  for (const id of TOOL_IDS) {
    setUps[id] = { full: await office.setUp(id, { include: optInsOf(id) }) };
  }
  await receiveAs('referral', REFERRAL);
  [fax] = await office.mine('faxes');
  await receiveAs('hostile', HOSTILE);
  for (const id of TOOL_IDS) {
    const { connectionId, tool, destination } = setUps[id].full.rule;
    const record = TOOLS[id].records.at(-1);
    const rule = await office.draftRule({ connectionId, tool }, { destination, record });
    setUps[id].linkOnly = await office.saveRule(rule);
  }
});
beforeEach(() => t.clearTools());
afterAll(() => t.close());

describe.each(TOOL_IDS)('%s', (id) => {
  const { kind, byUrl, maxPdfBytes } = TOOLS[id];
  const { longList, listed = 3, retryAfter, removable = [], keepsGrant } = CASES[id];
  let tool, full, linkOnly, referral, hostile;

  const readPush = (asked) => t.read('pushes', asked.id);
  const run = (asked) => runJob(t.ctx, jobIdOf(asked));

  /** Queues the fax's event again, for this one rule. */
  async function ask({ ruleId } = linkOnly) {
    const { connectionId } = full;
    const asked = {
      id: derivedId(newId()),
      userId: fax.userId,
      faxId: fax.id,
      ruleId,
      connectionId,
    };
    const batch = t.ctx.db.batch();
    enqueue(t.ctx, batch, deliveryJob(asked, { event: 'received', eventAt: fax.createdAt }));
    await batch.commit();
    return asked;
  }
  async function push(rule) {
    const asked = await ask(rule);
    await run(asked);
    return asked;
  }
  async function expectWrittenOnce(asked) {
    const logged = await readPush(asked);
    expect(logged).toMatchObject({ status: 'done' });
    expect(tool.records).toHaveLength(1);
    return logged;
  }

  beforeAll(() => {
    tool = t.tools[id];
    ({ full, linkOnly, referral, hostile } = setUps[id]);
  });

  test('writes a received fax once, with all that the rule shares', async () => {
    const [logged] = await office.mine('pushes', { faxId: fax.id, tool: id });
    expect(logged).toMatchObject({ status: 'done', tries: [{ code: 'done' }] });
    expect(Boolean(logged.recordUrl)).toBe(!byUrl);

    expect(referral).toHaveLength(1);
    const [{ body, files }] = referral;
    for (const text of [`/inbox/${fax.id}`, 'Lakeside Cardiology', 'echocardiogram', 'Patient']) {
      expect(JSON.stringify(body)).toContain(text);
    }
    expect(files.map(({ size }) => size > 500)).toEqual(maxPdfBytes ? [true] : []);
  });

  test('writes nothing from the fax by default', async () => {
    await expectWrittenOnce(await push());
    const sent = JSON.stringify(tool.records[0].body);
    expect(sent).toContain(`/inbox/${fax.id}`);
    expect(sent).not.toMatch(/Lakeside|Okafor|referral|555.?0188/i);
    expect(tool.records[0].files).toEqual([]);
  });

  test('hostile text becomes no mention, link, markup or formula', () => {
    expect(hostile).toHaveLength(1);
    const [{ body, shown }] = hostile;
    const sent = JSON.stringify(body);
    expect(sent).toContain('evil[.]example');
    expect(sent).not.toMatch(
      /evil\.example|<!channel|<users|<img|<b>|\u202e|\\nOpen in Faxwren: x/,
    );
    // JSON escapes a surrogate only when it has lost its other half.
    expect(sent).not.toMatch(/\\ud[89a-f]|\u200d…/);
    expect(Object.values(shown).filter((value) => /^[=+\-@]/.test(value))).toEqual([]);
  });

  test('waits when throttled', async () => {
    tool.fail({ fault: 'throttled' });
    const asked = await push();
    await t.wait(retryAfter ? 35 : 20);
    expect(await readPush(asked)).toMatchObject({ status: 'retrying', reason: 'throttled' });
    await t.wait(15);
    await expectWrittenOnce(asked);
  });

  test('retries while the tool is down', async () => {
    tool.fail({ fault: 'unavailable' });
    // Where we can look, even a 503 that follows the write must cause no second record.
    tool.fail({ fault: 'unavailable', late: kind !== 'chat' });
    const asked = await push();
    await t.wait(10 * MINUTE);
    await t.wait(20 * MINUTE);
    const { tries } = await expectWrittenOnce(asked);
    expect(tries.map(({ code }) => code)).toEqual(['unavailable', 'unavailable', 'done']);
  });

  test.each(['lostReply', 'crashed', 'lostRequest'])(
    '%s loses nothing and writes nothing twice',
    async (fault) => {
      tool.fail({ fault });
      const asked = await push(fault === 'crashed' ? full : linkOnly);
      await t.wait(HOUR);
      if (kind !== 'chat') return expectWrittenOnce(asked);

      expect(await readPush(asked)).toMatchObject({ status: 'unsure' });
      expect(tool.records).toHaveLength(fault === 'lostRequest' ? 0 : 1);
    },
  );

  test('a rejected push fails, and goes through when replayed', async () => {
    tool.fail({ fault: 'rejected' });
    const asked = await push();
    expect(await readPush(asked)).toMatchObject({ status: 'failed', reason: 'rejected' });
    expect(await office.call('replayFailedPushes')).toEqual({ count: 1 });
    await t.runJobs();
    await expectWrittenOnce(asked);
  });

  test('a revoked grant holds pushes until the tool is reconnected', async () => {
    if (byUrl) tool.remove({ name: 'webhook' });
    else tool.revokeGrants();
    const asked = await push();
    expect(await readPush(asked)).toMatchObject({ status: 'held', reason: 'signed_out' });
    expect(await t.read('connections', full.connectionId)).toMatchObject({ status: 'signed_out' });

    tool.mend();
    await office.connect(id, full.connectionId);
    await t.runJobs();
    await expectWrittenOnce(asked);
  });

  for (const name of removable) {
    test(`holds pushes while "${name}" is deleted`, async () => {
      tool.remove({ name });
      const asked = await push();
      expect(await readPush(asked)).toMatchObject({
        status: 'held',
        reason: expect.stringMatching(/_gone$/),
      });
      expect((await t.read('pushRules', linkOnly.ruleId)).problem).not.toBeNull();

      tool.mend();
      await t.wait(HOUR);
      await expectWrittenOnce(asked);
      expect((await t.read('pushRules', linkOnly.ruleId)).problem).toBeNull();
    });
  }

  if (maxPdfBytes) {
    test.each([
      ['unavailable', 1],
      ['lostReply', 1],
      ['rejected', 0],
    ])('an attachment that meets %s repeats neither record nor file', async (fault, files) => {
      tool.fail({ step: 'attach', fault });
      const asked = await push(full);
      await t.wait(HOUR);
      const { notes } = await expectWrittenOnce(asked);
      expect(tool.records[0].files).toHaveLength(files);
      expect(notes.includes('pdf_refused')).toBe(files === 0);
    });
  }

  if (!byUrl) {
    test('lists every page of choices', async () => {
      const { choices } = await office.call('listToolChoices', { ...full.rule, picker: longList });
      expect(choices).toHaveLength(listed);
    });

    test('a renewal that fails in passing keeps the grant', async () => {
      tool.expireTokens();
      tool.fail({ step: 'token', fault: 'unavailable' });
      const asked = await push();
      expect(await readPush(asked)).toMatchObject({ status: 'retrying' });
      await t.wait(2 * MINUTE);
      await expectWrittenOnce(asked);
    });

    test('ten pushes racing on one expired token renew it once', async () => {
      const asked = await Promise.all(Array.from({ length: 10 }, () => ask()));
      tool.expireTokens();
      const renewalsBefore = tool.countRenewals();
      await Promise.all(asked.map(run));

      expect(tool.countRenewals() - renewalsBefore).toBe(1);
      expect((await Promise.all(asked.map(readPush))).map(({ status }) => status)).toEqual(
        Array(10).fill('done'),
      );
      expect(tool.records).toHaveLength(10);
    });
  }

  test('disconnecting revokes what can be revoked, and keeps no secret', async () => {
    const revoked = !byUrl && !keepsGrant;
    const grantsBefore = tool.countGrants?.();
    expect(await office.call('disconnectTool', full)).toEqual({ revoked });
    if (revoked) expect(tool.countGrants()).toBe(grantsBefore - 1);
    expect(await t.read('connections', full.connectionId)).toBeNull();
    expect(await t.read('toolGrants', full.connectionId)).toBeNull();
    expect(await office.mine('pushRules', { tool: id })).toEqual([]);
  });
});
