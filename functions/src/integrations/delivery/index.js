import { pushContent, sampleContent } from '@faxwren/domain/integrations/content.js';
import { maySeeDetails, placeOf, ruleTakes } from '@faxwren/domain/integrations/rules.js';
import { read } from '../../core/db.js';
import { faxRef, userRef } from '../../core/refs.js';
import { MINUTE, secondsBetween } from '../../core/time.js';
import { wakeJob } from '../../jobs/runner.js';
import { markerOf, newPush } from '../newPush.js';
import { connectionRef, pushRef, ruleRef } from '../refs.js';
import { asToolError } from '../toolError.js';
import { end, fail, hold, succeed } from './outcomes.js';
import { secondsUntilSettled, writeToTool } from './steps.js';

const SUMMARY_PATIENCE = 15 * MINUTE;

const triageRef = (ctx, faxId) => ctx.db.collection('aiResults').doc(faxId);

/** Everything about one delivery, as it stands now. An event's push enters the log when it's saved. */
async function loadDelivery(ctx, job) {
  const { pushId, ruleId, connectionId, event, eventAt, underHipaa } = job.data;
  const [saved, rule, connection, user, fax, triage] = await Promise.all([
    read(pushRef(ctx, pushId)),
    read(ruleRef(ctx, ruleId)),
    read(connectionRef(ctx, connectionId)),
    read(userRef(ctx, job.userId)),
    job.faxId && read(faxRef(ctx, job.faxId)),
    job.faxId && read(triageRef(ctx, job.faxId)),
  ]);
  const hasRule = Boolean(rule && connection);
  if (!user || (job.faxId && !fax) || !(saved || (hasRule && event))) return null;
  const push =
    saved ??
    newPush({
      id: pushId,
      trigger: 'rule',
      rule,
      connection,
      fax,
      event,
      eventAt,
      underHipaa,
      createdAt: job.createdAt,
    });
  return { job, push, isLogged: Boolean(saved), hasRule, rule, connection, user, fax, triage };
}

const filtersByCategory = ({ push, rule }) =>
  push.trigger === 'rule' && push.event === 'received' && rule.categories.length > 0;

function awaitsSummary(ctx, delivery) {
  const { push, rule, triage } = delivery;
  const usesSummary = filtersByCategory(delivery) || rule.include.some((each) => each !== 'pdf');
  const waited = secondsBetween(push.createdAt, ctx.clock.now());
  return usesSummary && triage?.status === 'pending' && waited < SUMMARY_PATIENCE;
}

async function waitForSummary(ctx, { job }) {
  const triage = await job.postpone(MINUTE, (tx) => read(triageRef(ctx, job.faxId), tx));
  // A summary that ended while we held the job couldn't wake it.
  if (triage?.status !== 'pending') await wakeJob(ctx, job.id);
}

/** Why this push must carry only a link, although its rule asks for more. */
function reasonToWithhold(delivery, summary) {
  const { push, user, connection } = delivery;
  if (push.underHipaa ? !connection.baaStatedAt : !maySeeDetails(user, connection)) return 'no_baa';
  // The fax may not be of the rule's kind. A bare link neither loses it nor shows it to the wrong people.
  return filtersByCategory(delivery) && !summary ? 'no_category' : null;
}

function plan(ctx, delivery) {
  const { push, rule, user, fax, triage } = delivery;
  const summary = triage?.status === 'done' ? triage : null;
  const withheld = reasonToWithhold(delivery, summary);
  const include = withheld ? [] : rule.include;
  const lacksSummary = triage && !summary && include.some((each) => each !== 'pdf');
  const about = {
    event: push.event,
    include,
    at: push.eventAt,
    timeZone: user.timeZone,
    appUrl: ctx.settings.appUrl,
    marker: markerOf(push),
  };
  const isWorthSaying = withheld === 'no_category' || rule.include.length > 0;
  return {
    content: fax ? pushContent({ ...about, fax, triage: summary }) : sampleContent(about),
    withPdf: include.includes('pdf') && fax?.pageCount > 0,
    mayLookUp: withheld !== 'no_baa',
    notes: [isWorthSaying && withheld, lacksSummary && 'no_summary'].filter(Boolean),
  };
}

/** A rule's destination and opt-ins are meant only for the faxes that it takes now. */
function reasonNotTaken(delivery) {
  const { push, rule, fax, triage } = delivery;
  if (push.trigger !== 'rule') return null;
  if (!ruleTakes(rule, { ...fax, status: push.event })) return 'rule_changed';
  const isOtherCategory =
    filtersByCategory(delivery) &&
    triage?.status === 'done' &&
    !rule.categories.includes(triage.category);
  return isOtherCategory ? 'other_category' : null;
}

export async function deliverPush(ctx, job) {
  const delivery = await loadDelivery(ctx, job);
  if (!delivery) return;
  const { push, rule, connection } = delivery;
  if (!delivery.hasRule) return end(ctx, delivery, 'skipped', 'rule_deleted');
  if (awaitsSummary(ctx, delivery)) return waitForSummary(ctx, delivery);
  const notTaken = reasonNotTaken(delivery);
  if (notTaken && push.stage === 'new')
    return delivery.isLogged && end(ctx, delivery, 'skipped', notTaken);

  if (push.trigger === 'rule') {
    if (rule.paused) return hold(ctx, delivery, { code: 'paused' });
    if (rule.problem?.checkAgainAt > ctx.clock.now()) return hold(ctx, delivery, rule.problem);
  }
  const unsettled = secondsUntilSettled(push, ctx.clock.now());
  if (unsettled > 0) return job.postpone(unsettled);

  if (push.stage === 'new') push.place = placeOf(rule, connection);
  try {
    const skipped = await writeToTool(ctx, { ...delivery, ...plan(ctx, delivery), notTaken });
    await (skipped ? end(ctx, delivery, 'skipped', skipped) : succeed(ctx, delivery));
  } catch (error) {
    await fail(ctx, delivery, asToolError(error));
  }
}

/** Our own fault kept recurring. The push shows as failed, so that it can be replayed. */
export async function abandonPush(ctx, job) {
  const delivery = await loadDelivery(ctx, job);
  if (delivery) await end(ctx, delivery, 'failed', 'our_fault');
}
