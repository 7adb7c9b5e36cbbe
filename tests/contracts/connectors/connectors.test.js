import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { optInsOf } from '@faxwren/domain/integrations/rules.js';
import { TOOL_IDS, TOOLS } from '@faxwren/domain/integrations/tools.js';
import { HOUR, MINUTE } from '../../../functions/src/core/time.js';
import { runJob } from '../../../functions/src/jobs/runner.js';
import { createPushBackend } from '../../backend/pushHarness.js';
import { HOSTILE } from '../../support/toolRig.js';

/** `longList` has three entries over two pages, and `removable` is something that the rule needs. */
const CASES = {
  hubspot: { longList: 'assignee' },
  clio: { longList: 'assignee', retryAfter: true },
  asana: { longList: 'project', retryAfter: true, removable: 'Accounts payable' },
  notion: { longList: 'database', retryAfter: true, removable: 'Pages' },
  airtable: { longList: 'base', listed: 2, removable: 'Pages', keepsGrant: true },
  sheets: { longList: 'spreadsheet', removable: 'Pages' },
  slack: { longList: 'channel', retryAfter: true, removable: 'billing' },
  teams: { retryAfter: true },
  googleChat: {},
};

let t;
beforeAll(async () => {
  t = await createPushBackend();
});
afterAll(() => t.close());

describe.each(TOOL_IDS)('%s', (id) => {
  const { kind, byUrl, maxPdfBytes } = TOOLS[id];
  const { longList, listed = 3, retryAfter, removable, keepsGrant } = CASES[id];
  let office, tool, full, linkOnly, faxId;

  const readPush = ({ pushId }) => t.read('pushes', pushId);
  const ask = ({ ruleId } = linkOnly) =>
    office.call('pushFax', { ruleId, faxId, requestId: randomUUID() });
  async function push(rule) {
    const asked = await ask(rule);
    await t.runJobs();
    return asked;
  }
  async function expectWrittenOnce(asked) {
    expect(await readPush(asked)).toMatchObject({ status: 'done' });
    expect(tool.records).toHaveLength(1);
  }

  beforeAll(async () => {
    tool = t.tools[id];
    office = await t.office();
    await office.receive();
    [{ id: faxId }] = await office.mine('faxes');
    full = await office.setUp(id, { include: optInsOf(id) });
    linkOnly = await office.saveRule(
      await office.draftRule(full.rule, { events: ['failed'], record: TOOLS[id].records.at(-1) }),
    );
  });
  beforeEach(() => t.clearTools());

  test('writes a received fax once, with all that the rule shares', async () => {
    await office.receive();
    const [logged] = await office.pushes();
    expect(logged).toMatchObject({ status: 'done', tries: [{ code: 'done' }] });
    expect(Boolean(logged.recordUrl)).toBe(!byUrl);

    expect(tool.records).toHaveLength(1);
    const [{ body, files }] = tool.records;
    for (const text of [
      `/inbox/${logged.faxId}`,
      'Lakeside Cardiology',
      'echocardiogram',
      'Patient',
    ]) {
      expect(JSON.stringify(body)).toContain(text);
    }
    expect(files.map(({ size }) => size > 500)).toEqual(maxPdfBytes ? [true] : []);
  });

  test('writes nothing from the fax by default', async () => {
    await expectWrittenOnce(await push());
    const sent = JSON.stringify(tool.records[0].body);
    expect(sent).toContain(`/inbox/${faxId}`);
    expect(sent).not.toMatch(/Lakeside|Okafor|referral|555.?0188/i);
    expect(tool.records[0].files).toEqual([]);
  });

  test('hostile text becomes no mention, link, markup or formula', async () => {
    await office.receive({ summary: HOSTILE });
    expect(tool.records).toHaveLength(1);
    const [{ body, shown }] = tool.records;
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
    await t.advance(retryAfter ? 35 : 20);
    expect(await readPush(asked)).toMatchObject({ status: 'retrying', reason: 'throttled' });
    await t.advance(15);
    await expectWrittenOnce(asked);
  });

  test('retries while the tool is down', async () => {
    tool.fail({ fault: 'unavailable', times: 2 });
    const asked = await push();
    await t.advance(10 * MINUTE);
    await t.advance(20 * MINUTE);
    await expectWrittenOnce(asked);
    expect((await readPush(asked)).tries.map(({ code }) => code)).toEqual([
      'unavailable',
      'unavailable',
      'done',
    ]);
  });

  test.each(['lostReply', 'crashed', 'lostRequest'])(
    '%s loses nothing and writes nothing twice',
    async (fault) => {
      tool.fail({ fault });
      const asked = await push(fault === 'crashed' ? full : linkOnly);
      await t.advance(HOUR);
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
    expect(await office.mine('connections')).toMatchObject([{ status: 'signed_out' }]);

    tool.mend();
    await office.connect(id, full.connectionId);
    await t.runJobs();
    await expectWrittenOnce(asked);
  });

  if (removable) {
    test(`holds pushes while "${removable}" is deleted`, async () => {
      tool.remove({ name: removable });
      const asked = await push();
      expect(await readPush(asked)).toMatchObject({
        status: 'held',
        reason: expect.stringMatching(/_gone$/),
      });
      expect((await t.read('pushRules', linkOnly.ruleId)).problem).not.toBeNull();

      tool.mend();
      await t.advance(HOUR);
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
      await t.advance(HOUR);
      await expectWrittenOnce(asked);
      expect(tool.records[0].files).toHaveLength(files);
      expect((await readPush(asked)).notes.includes('pdf_refused')).toBe(files === 0);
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
      await t.advance(MINUTE);
      await expectWrittenOnce(asked);
    });

    test('ten pushes racing on one expired token renew it once', async () => {
      const asked = await Promise.all(Array.from({ length: 10 }, () => ask()));
      tool.expireTokens();
      const renewalsBefore = tool.countRenewals();
      await Promise.all((await office.mine('jobs')).map((job) => runJob(t.ctx, job.id)));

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
    for (const collection of ['connections', 'toolGrants', 'pushRules']) {
      expect(await office.mine(collection)).toEqual([]);
    }
  });
});
