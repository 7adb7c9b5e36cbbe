import { randomUUID } from 'node:crypto';
import { collectArrivals } from '../../functions/src/receiving/collect.js';
import { faxTiff } from '../support/documents.js';
import { dashboardOf, KNOWN_SENDER, REFERRAL, serveTools } from '../support/toolRig.js';
import { createTestBackend } from './harness.js';

/** The test backend joined to the tools' stand-ins, with a summarizer that a test can script. */
export async function createPushBackend() {
  const rig = await serveTools();
  let nextSummary = REFERRAL;
  const summarize = async () => {
    const summary = await nextSummary;
    if (summary instanceof Error) throw summary;
    return summary;
  };
  const t = await createTestBackend({
    clock: rig.clock,
    settings: rig.settings,
    ports: { http: rig.http, summarizer: { summarize } },
  });
  const document = await faxTiff({ pages: 2 });

  /** A new account with a number. */
  async function office({ plan = 'paid' } = {}) {
    const account = await t.account({ plan, withNumber: true });
    const call = (name, input) => t.call(account, name, input);
    const mine = (collection, fields) => t.list(collection, { userId: account.uid, ...fields });
    return {
      ...dashboardOf(call),
      account,
      call,
      mine,
      pushes: async () => (await mine('pushes')).sort((a, b) => a.createdAt - b.createdAt),
      async receive({ from = KNOWN_SENDER, summary = REFERRAL, count = 1 } = {}) {
        nextSummary = summary;
        for (let made = 0; made < count; made += 1) {
          t.standIns.carrier.receive({ to: account.number, from, document, ref: randomUUID() });
        }
        await collectArrivals(t.ctx);
        await t.runJobs();
      },
    };
  }

  function clearTools() {
    rig.requests.length = 0;
    for (const tool of Object.values(rig.tools)) {
      tool.mend();
      tool.records.length = 0;
    }
  }

  /** `advance` without the other areas' upkeep. */
  function wait(seconds) {
    t.standIns.clock.advance(seconds);
    return t.runJobs();
  }

  return {
    ...t,
    wait,
    clearTools,
    tools: rig.tools,
    requests: rig.requests,
    close: rig.close,
    office,
  };
}
