import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { createDevAccount } from '../../dev/accounts.js';
import { createStandIns, portsOf } from '../../dev/standIns/index.js';
import { devSettings } from '../../dev/standIns/settings.js';
import { createDevHttp } from '../../dev/tools/devHttp.js';
import { createContext } from '../../functions/src/context.js';
import { list, read } from '../../functions/src/core/db.js';
import { routesOf, runRoute } from '../../functions/src/handlers/call.js';
import { daily, runInEveryArea } from '../../functions/src/handlers/schedules.js';
import { runDueJobs } from '../../functions/src/jobs/runner.js';
import { sendFiles } from '../../functions/src/sending/submit.js';
import { textPdf } from '../support/documents.js';
import { createTestClock } from '../support/testClock.js';

export const TEST_IP = '203.0.113.7';
export const TEST_RECIPIENT = '+12025550143';

const plainSummarizer = {
  summarize: async () => ({ category: 'other', summary: 'A fax.', senderName: null, fields: [] }),
};

/** An account's decoded ID token. Give an account `token` claims to stand for another session. */
const tokenOf = (account) =>
  account && {
    uid: account.uid,
    email: account.email,
    email_verified: true,
    auth_time: account.authTime,
    firebase: { sign_in_provider: 'password' },
    ...account.token,
  };

/**
 * The real backend in this process, on stand-ins and a project of its own in the emulators. No
 * trigger fires here: jobs run when a test calls `runJobs` or `advance`.
 */
export async function createTestBackend({ ports, settings, ...standInOptions } = {}) {
  const standIns = createStandIns({ clock: createTestClock(), ...standInOptions });
  const logs = [];
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const ctx = createContext(
    {
      ...portsOf(standIns),
      http: createDevHttp({}),
      summarizer: plainSummarizer,
      logSink: { write: (entry) => logs.push(entry) },
      settings: { ...devSettings(), ...settings },
      ...ports,
    },
    initializeApp({ projectId }, projectId),
  );

  const run = (kind) => (account, name, input, bytes) =>
    runRoute(ctx, new Map(routesOf(ctx, kind)).get(name), {
      token: tokenOf(account) ?? undefined,
      ip: TEST_IP,
      input,
      bytes,
    });

  async function runJobs() {
    while ((await runDueJobs(ctx)) > 0);
  }

  return {
    ctx,
    standIns,
    logs,
    runJobs,
    call: run('calls'),
    /** `file(account, 'GET /faxes/:faxId/file', { faxId })` */
    file: run('files'),

    async account(options) {
      const account = await createDevAccount(ctx, standIns, { withApiKey: false, ...options });
      return { ...account, authTime: Math.floor(ctx.clock.now() / 1000) };
    },

    /** Queues a fax of generated text pages, and gives its id. */
    async send(account, { to = TEST_RECIPIENT, pages = 1, text, key, actor = 'app' } = {}) {
      const sources = [await textPdf({ pages, text })];
      return sendFiles(ctx, { uid: account.uid, actor, ip: TEST_IP }, { to, sources, key });
    },

    /** Runs what is due, moves the clock, and does what the sweep would do then. */
    async advance(seconds) {
      await runJobs();
      standIns.clock.advance(seconds);
      await runInEveryArea(ctx, 'everyMinute');
      await runJobs();
    },

    async runDaily() {
      await daily(ctx);
      await runJobs();
    },

    read: (collection, id) => read(ctx.db.collection(collection).doc(id)),

    list: (collection, fields = {}) =>
      list(
        Object.entries(fields).reduce(
          (query, [field, value]) => query.where(field, '==', value),
          ctx.db.collection(collection),
        ),
      ),

    /** Every document in Firestore, by collection. */
    async dump() {
      const collections = await ctx.db.collection('users').firestore.listCollections();
      const entries = collections.map(async ({ id }) => [id, await list(ctx.db.collection(id))]);
      return Object.fromEntries(await Promise.all(entries));
    },
  };
}
