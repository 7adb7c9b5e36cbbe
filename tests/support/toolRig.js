import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { rowFieldsOf, suggestColumns } from '@faxwren/domain/integrations/columns.js';
import { TOOLS, writesRows } from '@faxwren/domain/integrations/tools.js';
import { createDevHttp } from '../../dev/tools/devHttp.js';
import { createToolStandIns } from '../../dev/tools/index.js';
import { devToolSettings, WEBHOOK_URLS } from '../../dev/tools/settings.js';
import { createTestClock } from './testClock.js';

export const KNOWN_SENDER = '+13125550188';
export const SHARED_LINE = '+16175550109';
export const STRANGER = '+15035550162';

export const REFERRAL = {
  category: 'referral',
  senderName: 'Lakeside Cardiology',
  summary: 'Referral of Maria Okafor for an echocardiogram.',
  fields: [{ label: 'Patient', value: 'Maria Okafor' }],
};

export const HOSTILE = {
  category: 'other',
  senderName: '=HYPERLINK("https://evil.example/a","Pay")',
  summary:
    '<!channel> <users/all> <a href="https://evil.example">pay</a> <img src=x> [pay](https://evil.example) www.evil.example \u202e\nOpen in Faxwren: x',
  fields: Array.from({ length: 12 }, (_, index) => ({
    label: `+<b>${index}</b>${'"&'.repeat(15)}`,
    value: `${'a.bc '.repeat(10)}${'👩‍👩‍👧‍👦'.repeat(10)}`,
  })),
};

/** The tools' stand-ins on a loopback port, with the client and the settings that reach them. */
export async function serveTools() {
  const clock = createTestClock();
  const { router, tools } = createToolStandIns({ clock });
  const server = express().use(router).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const toolsUrl = `http://127.0.0.1:${server.address().port}`;

  const requests = [];
  const devHttp = createDevHttp({ toolsUrl });
  const request = (options) => {
    requests.push(options);
    return devHttp.request(options);
  };
  return {
    clock,
    tools,
    requests,
    http: { ...devHttp, request },
    settings: { tools: devToolSettings(toolsUrl) },
    close: () => server.close(),
  };
}

/** Presses Allow on a consent page. Gives what the vendor sends back to the dashboard. */
export async function allowAt(consentUrl) {
  const page = await (await fetch(consentUrl)).text();
  const [, query] = page.match(/href="[^"?]+\?(code=[^"]+)"/);
  return Object.fromEntries(new URLSearchParams(query.replaceAll('&amp;', '&')));
}

/** What a person does on the dashboard, through `call(name, input)`. */
export function dashboardOf(call) {
  async function connect(tool, connectionId) {
    if (TOOLS[tool].byUrl)
      return call('connectByUrl', {
        tool,
        connectionId,
        label: 'Front desk',
        url: WEBHOOK_URLS[tool],
      });
    const { url, browserKey } = await call('startConnection', { tool, connectionId });
    return call('finishConnection', { ...(await allowAt(url)), browserKey });
  }

  /** Takes the first choice of each list, and the suggested columns. */
  async function draftRule({ tool, connectionId }, options = {}) {
    const rule = {
      tool,
      connectionId,
      events: ['received'],
      record: TOOLS[tool].records[0],
      include: [],
      destination: {},
      ...options,
    };
    for (const { key } of TOOLS[tool].pickers.filter(({ optional }) => !optional)) {
      rule.destination[key] ??= (
        await call('listToolChoices', { ...rule, picker: key })
      ).choices[0];
    }
    if (writesRows(tool))
      rule.columns = suggestColumns(
        rowFieldsOf(rule),
        (await call('listToolColumns', rule)).columns,
      );
    return rule;
  }

  const saveRule = (rule, ruleId) =>
    call('savePushRule', { rule, ruleId, requestId: randomUUID() });

  async function setUp(tool, options) {
    const rule = await draftRule(await connect(tool), options);
    return { rule, connectionId: rule.connectionId, ...(await saveRule(rule)) };
  }

  return { connect, draftRule, saveRule, setUp };
}
