import { setTimeout as sleep } from 'node:timers/promises';
import { PURGE_HOUR_UTC } from '@faxwren/domain/retention.js';
import { DAY, HOUR } from '../../functions/src/core/time.js';

const TICK_MS = 1000;
const SWEEP_EVERY_MS = 60_000;
// The emulator runs four requests at once and one trigger at a time, so this leaves users a turn.
const MAX_SWEEPS_AT_ONCE = 2;
// A new job is left to its create trigger for this long.
const TRIGGER_GRACE_MS = 500;
const DRAIN_LIMIT_MS = 10_000;
const DRAIN_POLL_MS = 100;

const purgeDayOf = (date) => Math.floor((date / 1000 - PURGE_HOUR_UTC * HOUR) / DAY);

/**
 * Plays Cloud Scheduler by the dev clock, and carries the carrier's notices. It sweeps once a
 * minute, and sooner when a job is due, which costs one small query a second.
 */
export function createScheduler({ ctx, carrier, functions, report }) {
  const jobs = ctx.db.collection('jobs');
  const notices = new Set();
  let sweepsRunning = 0;
  let lastSweepAt = 0;
  let lastPurgeDay = purgeDayOf(ctx.clock.now());

  const reportFailure = (error) => report(`The scheduler: ${error.message}`);
  const hasAny = async (query) => !(await query.limit(1).get()).empty;
  const hasDueJob = (forMs = 0) =>
    hasAny(jobs.where('runAt', '<=', new Date(ctx.clock.now() - forMs)));
  const hasRunningJob = () => hasAny(jobs.where('leaseId', '!=', null));
  const noticesDelivered = () => Promise.all(notices);

  carrier.onNotice((notice) => {
    const delivery = functions
      .carrierNotice(notice)
      .catch(reportFailure)
      .finally(() => notices.delete(delivery));
    notices.add(delivery);
  });

  async function sweep() {
    const today = purgeDayOf(ctx.clock.now());
    const isNewDay = today > lastPurgeDay;
    [lastSweepAt, lastPurgeDay] = [Date.now(), today];
    sweepsRunning += 1;
    try {
      await functions.sweep();
      if (isNewDay) await functions.daily();
    } finally {
      sweepsRunning -= 1;
    }
  }

  /** Waits, for a limited time, until no job is due or running. */
  async function drain() {
    const deadline = Date.now() + DRAIN_LIMIT_MS;
    while (Date.now() < deadline) {
      await noticesDelivered();
      const isRunning = await hasRunningJob();
      if (await hasDueJob()) await sweep();
      else if (isRunning || (await hasRunningJob())) await sleep(DRAIN_POLL_MS);
      else return;
    }
  }

  async function tick() {
    const isWanted =
      Date.now() - lastSweepAt >= SWEEP_EVERY_MS || (await hasDueJob(TRIGGER_GRACE_MS));
    if (isWanted && sweepsRunning < MAX_SWEEPS_AT_ONCE) await sweep();
  }

  return {
    drain,
    noticesDelivered,
    runDaily: functions.daily,

    /** Sweeps now, and sees through the jobs that follow from it. */
    async runDueJobs() {
      carrier.settle();
      await noticesDelivered();
      await sweep();
      await drain();
    },

    start() {
      const timer = setInterval(() => tick().catch(reportFailure), TICK_MS);
      return { stop: () => clearInterval(timer) };
    },
  };
}
