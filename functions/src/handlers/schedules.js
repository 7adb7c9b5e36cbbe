import { runDueJobs, runJob } from '../jobs/runner.js';

/** Runs one hook of every area that has it. A failure in one is logged and stops no other. */
export async function runInEveryArea(ctx, hook, ...args) {
  await Promise.all(
    ctx.areas.map(async (area) => {
      try {
        await area[hook]?.(ctx, ...args);
      } catch (error) {
        ctx.log.error('schedule.failed', { route: hook, error });
      }
    }),
  );
}

export async function runNewJob(ctx, { data, params }) {
  if (data.get('runAt').toDate() <= ctx.clock.now()) await runJob(ctx, params.jobId);
}

export async function sweep(ctx) {
  await Promise.all([runDueJobs(ctx), runInEveryArea(ctx, 'everyMinute')]);
}

export const daily = (ctx) => runInEveryArea(ctx, 'everyDay');
