import { audit, systemCaller } from '../../audit/record.js';
import { read } from '../../core/db.js';
import { after, DAY, HOUR, MINUTE, secondsBetween } from '../../core/time.js';
import { queueAlert } from '../alerts.js';
import { connectionRef, pushRef, ruleRef } from '../refs.js';
import { queueResume } from '../resuming.js';
import { remedyFor } from '../toolError.js';
import { secondsUntilSettled } from './steps.js';

// Each wait is about as long as all the earlier ones together, within these bounds.
const RETRYING = { status: 'retrying', shortest: 30, longest: 2 * HOUR, patience: DAY };
// A fix made in Faxwren resumes a hold at once. These checks find a fix made in the tool.
const HELD = { status: 'held', shortest: 10 * MINUTE, longest: 6 * HOUR, patience: 30 * DAY };
const MAX_LOGGED_TRIES = 100;

const hasRecord = ({ stage }) => stage === 'written' || stage === 'attaching';

/** From 1 to 1.5, so that a backlog that was throttled together doesn't come back together. */
const spreadOf = ({ id }) => 1 + parseInt(id.slice(-2), 16) / 512;

function logTry(ctx, push, code) {
  push.tries = [...push.tries, { at: ctx.clock.now(), code }].slice(-MAX_LOGGED_TRIES);
}

function setStatus(ctx, push, status, fields) {
  const statusSince = push.status === status ? push.statusSince : ctx.clock.now();
  Object.assign(push, { status, statusSince, reason: null, column: null, nextTryAt: null }, fields);
}

/** Ends a push short of success. If its record exists, only the PDF is missing, and it is done. */
export function end(ctx, { job, push }, status, reason) {
  if (hasRecord(push)) setStatus(ctx, push, 'done', { notes: [...push.notes, 'pdf_refused'] });
  else setStatus(ctx, push, status, { reason, column: push.column });
  return job.finish((tx) => {
    tx.set(pushRef(ctx, push.id), push);
    if (hasRecord(push)) return;
    audit(
      ctx,
      systemCaller(push.userId),
      `push.${status}`,
      { faxId: push.faxId, subjectId: push.id },
      tx,
    );
  });
}

export function succeed(ctx, { job, push, rule, connection }) {
  const now = ctx.clock.now();
  logTry(ctx, push, 'done');
  setStatus(ctx, push, 'done');
  // Shown to the minute, so a burst of pushes needn't queue up on this one document.
  const isNews = !(connection.lastPushAt > after(now, -MINUTE));
  return job.finish(async (tx) => {
    const stillConnected = isNews && (await read(connectionRef(ctx, connection.id), tx));
    const stillTroubled = rule.problem && (await read(ruleRef(ctx, rule.id), tx))?.problem;
    tx.set(pushRef(ctx, push.id), push);
    if (stillConnected) tx.update(connectionRef(ctx, connection.id), { lastPushAt: now });
    if (stillTroubled) {
      tx.update(ruleRef(ctx, rule.id), { problem: null });
      queueResume(ctx, tx, push.userId, { connectionId: connection.id, ruleId: rule.id });
    }
  });
}

function wait(ctx, delivery, schedule, { code, column = null, retryAfterSeconds = 0 }, alsoWrite) {
  const { job, push } = delivery;
  const now = ctx.clock.now();
  setStatus(ctx, push, schedule.status, { reason: code, column });
  const waited = secondsBetween(push.statusSince, now);
  const left = schedule.patience - waited;
  if (left <= 0) return end(ctx, delivery, 'failed', code);

  const grown = Math.min(waited, schedule.longest) * spreadOf(push);
  const backoff = Math.min(Math.max(grown, schedule.shortest), left);
  const seconds = Math.max(
    backoff,
    Math.min(retryAfterSeconds, DAY),
    secondsUntilSettled(push, now),
  );
  push.nextTryAt = after(now, seconds);
  return job.postpone(seconds, async (tx) => {
    await alsoWrite?.(tx);
    tx.set(pushRef(ctx, push.id), push);
  });
}

export const hold = (ctx, delivery, problem, alsoWrite) =>
  wait(ctx, delivery, HELD, problem, alsoWrite);

/** Marks the rule, so that its other pushes wait too without asking the tool. */
async function flagRule(ctx, tx, { rule, connection }, { code, column }) {
  const current = await read(ruleRef(ctx, rule.id), tx);
  if (current?.version !== rule.version) return;
  tx.update(ruleRef(ctx, rule.id), {
    problem: { code, column, checkAgainAt: after(ctx.clock.now(), HELD.shortest) },
  });
  if (!current.problem) queueAlert(ctx, tx, connection, 'fix');
}

export function fail(ctx, delivery, error) {
  const { push } = delivery;
  const { code } = error;
  ctx.log.warn('integrations.push_failed', { faxId: push.faxId, tool: push.tool, code });
  if (push.status !== 'held' || push.reason !== code) logTry(ctx, push, code);
  push.column = error.column;

  if (code === 'unknowable') return end(ctx, delivery, 'unsure', code);
  // Whoever sends a test is waiting for the verdict.
  const remedy = push.trigger === 'test' ? null : remedyFor(error);
  if (remedy === 'retry') return wait(ctx, delivery, RETRYING, error);
  if (remedy === 'reconnect') return hold(ctx, delivery, error);
  if (remedy === 'fix')
    return hold(ctx, delivery, error, (tx) => flagRule(ctx, tx, delivery, error));
  return end(ctx, delivery, 'failed', code);
}
