import PQueue from 'p-queue';
import { list } from '../core/db.js';
import { HOUR, MINUTE } from '../core/time.js';
import { claimJob, LeaseLost } from './lease.js';

const DEFAULT_RETRY_AFTER = [5, 30, 2 * MINUTE, 10 * MINUTE, HOUR, 3 * HOUR, 8 * HOUR, 12 * HOUR];
const LANE_CONCURRENCY = 4;
const JOBS_PER_SWEEP = 5000;
// The scheduler starts no sweep while another runs, so each stops taking work in time.
const SWEEP_MILLISECONDS = 35_000;

const definitionOf = (ctx, type) => ctx.areas.find((area) => area.jobs?.[type])?.jobs[type];

async function tryOnce(ctx, job, work) {
  try {
    await work(ctx, job);
    if (!job.isReleased()) await job.finish();
  } catch (error) {
    if (error instanceof LeaseLost) throw error;
    ctx.log.warn('job.failed', { jobId: job.id, jobType: job.type, tries: job.tries, error });
  }
}

async function perform(ctx, job) {
  const { run, giveUp, retryAfter = DEFAULT_RETRY_AFTER } = definitionOf(ctx, job.type);
  // A job that kills its worker never reaches the code below, so its tries are checked first.
  if (job.tries <= retryAfter.length + 1) await tryOnce(ctx, job, run);
  if (job.isReleased()) return;
  if (job.tries <= retryAfter.length) return job.retry(retryAfter[job.tries - 1]);

  if (giveUp) await tryOnce(ctx, job, giveUp);
  if (job.isReleased()) return;
  ctx.log.error('job.dead', { jobId: job.id, jobType: job.type });
  await job.bury();
}

/** Runs a job if it is due. It never throws: whatever goes wrong, the job comes due again. */
export async function runJob(ctx, id, options) {
  try {
    const job = await claimJob(ctx, id, options);
    if (job) await perform(ctx, job);
  } catch (error) {
    if (!(error instanceof LeaseLost)) ctx.log.error('job.interrupted', { jobId: id, error });
  }
}

/** Runs a waiting job now, ahead of its time. */
export const wakeJob = (ctx, id) => runJob(ctx, id, { early: true });

/** Runs what is due, each lane beside the others. Gives the number of jobs found. */
export async function runDueJobs(ctx) {
  const due = await list(
    ctx.db
      .collection('jobs')
      .where('runAt', '<=', ctx.clock.now())
      .orderBy('runAt')
      .limit(JOBS_PER_SWEEP),
  );
  const deadline = AbortSignal.timeout(SWEEP_MILLISECONDS);
  const lanes = new Map();
  await Promise.all(
    due.map(({ id, lane }) => {
      if (!lanes.has(lane)) lanes.set(lane, new PQueue({ concurrency: LANE_CONCURRENCY }));
      return lanes.get(lane).add(() => deadline.aborted || runJob(ctx, id));
    }),
  );
  return due.length;
}
