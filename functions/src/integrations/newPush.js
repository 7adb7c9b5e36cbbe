import { placeOf } from '@faxwren/domain/integrations/rules.js';

export const jobIdOf = (push) => `push-${push.id}`;

/** Written into the record, so that we can tell later whether a write arrived. */
export const markerOf = (push) => `fw${push.id.slice(0, 20)}`;

/**
 * A row of the log, which is also the delivery's saved progress. It holds no text from the fax.
 * `trigger` is `rule`, `manual` or `test`. `underHipaa` is as it was when the push was queued.
 */
export const newPush = ({
  id,
  trigger,
  rule,
  connection,
  fax,
  event,
  eventAt,
  createdAt,
  underHipaa = false,
}) => ({
  id,
  userId: rule.userId,
  faxId: fax.id,
  ruleId: rule.id,
  connectionId: rule.connectionId,
  tool: rule.tool,
  record: rule.record,
  place: placeOf(rule, connection),
  trigger,
  event,
  eventAt,
  underHipaa,
  pageCount: fax.pageCount,
  createdAt,
  status: 'queued',
  statusSince: createdAt,
  reason: null,
  column: null,
  notes: [],
  tries: [],
  nextTryAt: null,
  recordUrl: null,
  // `writing` and `attaching` mean "may have happened": they are saved before the request.
  stage: 'new',
  stageAt: null,
  target: null,
});

/** Each connection has its own lane, so one tool's trouble holds up no other. */
export const deliveryJob = (push, data) => ({
  type: 'deliverPush',
  id: jobIdOf(push),
  userId: push.userId,
  faxId: push.faxId,
  lane: `push:${push.connectionId}`,
  data: { pushId: push.id, ruleId: push.ruleId, connectionId: push.connectionId, ...data },
});
