import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { parseFaxNumber } from '@faxwren/domain/faxNumber.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@faxwren/domain/passwords.js';
import { Refusal, refusal } from '@faxwren/domain/refusal.js';
import { listOpenBaaRequests, markBaaSigned } from '../src/baa/requests.js';
import { grantCredits, grantPlan } from '../src/billing/grants.js';
import { rewrapKeys } from '../src/encryption/rotate.js';
import { listDeadJobs, rerunDeadJob } from '../src/jobs/dead.js';
import { checkOutsideSystems } from './checks.js';

const email = z.email();
const count = z.coerce.number().int().positive();

const asLines = (rows, whenEmpty) => rows.map((row) => JSON.stringify(row)).join('\n') || whenEmpty;

/** All or nothing, so that a file with a bad line can be corrected and loaded again. */
function parseNumberList(text) {
  const entries = text
    .split('\n')
    .map((line, index) => ({ line: index + 1, ...parseFaxNumber(line) }))
    .filter(({ problem }) => problem !== 'number_missing');
  const problems = entries
    .filter(({ problem }) => problem)
    .map(({ line, problem }) => `Line ${line}: ${refusal(problem).message}`);
  if (problems.length > 0) throw new Refusal('bad_numbers', problems.join('\n'));
  return entries.map(({ e164 }) => e164);
}

/**
 * `args` are the positional arguments, in order. With an `email` among them, `run` also gets that
 * account as its caller. `run` gives the text to print.
 */
export const COMMANDS = {
  check: {
    about: 'Check the settings, and that each outside system answers',
    needsSettings: true,
    async run(ctx) {
      const results = await checkOutsideSystems(ctx);
      const report = results
        .map(
          ({ system, problem }) => `${system.padEnd(26)}${problem ? `FAILED: ${problem}` : 'ok'}`,
        )
        .join('\n');
      if (results.some(({ problem }) => problem)) throw new Refusal('check_failed', report);
      return report;
    },
  },

  'secure-auth': {
    about: "Set Firebase's password policy and email privacy",
    async run(ctx) {
      await ctx.auth.projectConfigManager().updateProjectConfig({
        emailPrivacyConfig: { enableImprovedEmailPrivacy: true },
        passwordPolicyConfig: {
          enforcementState: 'ENFORCE',
          constraints: { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH },
        },
      });
      return `Passwords need ${MIN_PASSWORD_LENGTH} characters, and email privacy is on.`;
    },
  },

  'load-numbers': {
    about: 'Add the numbers in a file, one a line, to the pool',
    args: { file: z.string() },
    async run(ctx, { file }) {
      const numbers = parseNumberList(await readFile(file, 'utf8'));
      let added = 0;
      for (const e164 of numbers) if (await ctx.numbers.add({ e164 })) added += 1;
      return `Added: ${added}. Already in the pool: ${numbers.length - added}.`;
    },
  },

  'grant-plan': {
    about: 'Give an account one period of the paid or hipaa plan',
    args: { email, plan: z.enum(['paid', 'hipaa']), days: count },
    async run(ctx, { plan, days }, caller) {
      await grantPlan(ctx, caller, { plan, days });
      return `Granted the ${plan} plan for ${days} days.`;
    },
  },

  'grant-credits': {
    about: 'Give an account credits',
    args: { email, cents: count },
    async run(ctx, { cents }, caller) {
      await grantCredits(ctx, caller, { cents });
      return `Granted $${(cents / 100).toFixed(2)}.`;
    },
  },

  'baa-requests': {
    about: 'List the BAA requests that wait for a signature',
    run: async (ctx) => asLines(await listOpenBaaRequests(ctx), 'No request is waiting.'),
  },

  'baa-signed': {
    about: "Mark an account's BAA as signed",
    args: { email },
    async run(ctx, _args, caller) {
      await markBaaSigned(ctx, caller);
      return 'The BAA is marked as signed.';
    },
  },

  'rotate-keys': {
    about: 'Make a new master key, and wrap every data key under it',
    needsSettings: true,
    async run(ctx) {
      await ctx.keyService.rotate();
      const { files, secrets } = await rewrapKeys(ctx);
      return `Wrapped under the new master key: ${files} file keys, ${secrets} secrets.`;
    },
  },

  'dead-jobs': {
    about: 'List the jobs that ran out of tries',
    run: async (ctx) => asLines(await listDeadJobs(ctx), 'No job is dead.'),
  },

  'rerun-job': {
    about: 'Run a dead job again at the next sweep',
    args: { id: z.string() },
    async run(ctx, { id }) {
      await rerunDeadJob(ctx, id);
      return 'The job will run within a minute.';
    },
  },
};
