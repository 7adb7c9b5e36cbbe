import { beforeEach, expect, test, vi } from 'vitest';
import { listDeadJobs, rerunDeadJob } from '../../functions/src/jobs/dead.js';
import { LEASE_SECONDS } from '../../functions/src/jobs/lease.js';
import { enqueue } from '../../functions/src/jobs/queue.js';
import { runDueJobs, runJob } from '../../functions/src/jobs/runner.js';
import { createTestBackend } from './harness.js';

let t;

beforeEach(async () => {
  t = await createTestBackend();
});

async function queue(type, definition) {
  t.ctx.areas = [...t.ctx.areas, { jobs: { [type]: definition } }];
  return t.ctx.db.transaction(async (tx) => enqueue(t.ctx, tx, { type }));
}

function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, opened };
}

test('of many workers only one runs a job', async () => {
  const run = vi.fn();
  const id = await queue('once', { run });

  await Promise.all(Array.from({ length: 10 }, () => runJob(t.ctx, id)));

  expect(run).toHaveBeenCalledOnce();
  expect(await t.list('jobs')).toEqual([]);
});

test('a worker that outlives its lease commits nothing', async () => {
  const stall = gate();
  const run = vi.fn(async (ctx, job) => {
    if (job.tries === 1) await stall.opened;
    await job.finish((tx) => tx.create(ctx.db.collection('results').doc(), { by: job.tries }));
  });
  const slowWorker = runJob(t.ctx, await queue('slow', { run }));
  await vi.waitFor(() => expect(run).toHaveBeenCalled(), 20_000);

  await t.advance(LEASE_SECONDS + 1);
  stall.open();
  await slowWorker;

  expect(await t.list('results')).toMatchObject([{ by: 2 }]);
});

test('a failing job backs off, dies, and can be rerun; its log quotes nothing', async () => {
  const run = vi.fn().mockRejectedValue(new Error('No chart for Maria Okafor, +12025550143'));
  const id = await queue('failing', { run, retryAfter: [600] });

  await t.advance(300);
  expect(run).toHaveBeenCalledTimes(1);
  await t.advance(301);
  await t.advance(9999);
  expect(run).toHaveBeenCalledTimes(2);
  expect(await listDeadJobs(t.ctx)).toMatchObject([{ id, type: 'failing' }]);
  expect(t.logs.map((entry) => entry.message)).toEqual(['job.failed', 'job.failed', 'job.dead']);
  expect(JSON.stringify(t.logs)).not.toMatch(/Okafor|5550143/);

  run.mockResolvedValue();
  await rerunDeadJob(t.ctx, id);
  await t.runJobs();
  expect(await t.list('jobs')).toEqual([]);
});

test('jobs that hang delay no job in another lane', async () => {
  const hang = gate();
  for (let made = 0; made < 8; made++) await queue('hanging', { run: () => hang.opened });
  await queue('quick', { run: hang.open });

  expect(await runDueJobs(t.ctx)).toBe(9);
  expect(await t.list('jobs')).toEqual([]);
});
