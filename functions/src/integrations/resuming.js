import PQueue from 'p-queue';
import { list } from '../core/db.js';
import { ownedBy } from '../core/refs.js';
import { enqueue } from '../jobs/queue.js';
import { wakeJob } from '../jobs/runner.js';
import { jobIdOf } from './newPush.js';
import { ruleRef } from './refs.js';

const AT_ONCE = 2;

/** Gives the held pushes of one `connectionId`, or of one `ruleId` too, another go at once. */
export const queueResume = (ctx, tx, userId, scope) =>
  enqueue(ctx, tx, {
    type: 'resumePushes',
    userId,
    lane: `push:${scope.connectionId}`,
    data: scope,
  });

export async function resumePushes(ctx, job) {
  const { connectionId, ruleId } = job.data;
  const ofConnection = (name) =>
    ownedBy(ctx, name, job.userId).where('connectionId', '==', connectionId);
  const isInScope = (id) => !ruleId || id === ruleId;

  await job.step(async (tx) => {
    const rules = await list(ofConnection('pushRules'), tx);
    for (const { id, problem } of rules) {
      if (problem && isInScope(id))
        tx.update(ruleRef(ctx, id), { 'problem.checkAgainAt': ctx.clock.now() });
    }
  });

  const held = await list(ofConnection('pushes').where('status', '==', 'held'));
  await new PQueue({ concurrency: AT_ONCE }).addAll(
    held
      .filter((push) => isInScope(push.ruleId))
      .sort((a, b) => a.createdAt - b.createdAt)
      .map((push) => () => wakeJob(ctx, jobIdOf(push))),
  );
}

/** Wakes the pushes that waited for this fax's summary. Those backing off are left to it. */
export async function onTriaged(ctx, { faxId }) {
  const ofFax = (name) => ctx.db.collection(name).where('faxId', '==', faxId);
  const jobs = await list(ofFax('jobs').where('type', '==', 'deliverPush'));
  if (jobs.length === 0) return;
  const tried = (await list(ofFax('pushes')))
    .filter(({ status }) => status !== 'queued')
    .map(jobIdOf);
  await Promise.all(jobs.filter(({ id }) => !tried.includes(id)).map(({ id }) => wakeJob(ctx, id)));
}
