import { brokenColumn } from '@faxwren/domain/integrations/columns.js';
import { maySeeDetails } from '@faxwren/domain/integrations/rules.js';
import { MAX_RULES, TOOLS, writesRows } from '@faxwren/domain/integrations/tools.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { list, read } from '../core/db.js';
import { derivedId, newId } from '../core/ids.js';
import { ownedBy, userRef } from '../core/refs.js';
import { listColumns } from './destinations.js';
import { ownConnection, ownRule, ruleRef } from './refs.js';
import { queueResume } from './resuming.js';

async function checkRule(ctx, caller, rule) {
  const connection = await ownConnection(ctx, caller, rule.connectionId);
  const { name } = TOOLS[connection.tool];
  if (connection.tool !== rule.tool)
    throw new Refusal('invalid_request', 'That connection is to another tool.');
  if (rule.include.length > 0 && !maySeeDetails(await read(userRef(ctx, caller.uid)), connection)) {
    throw new Refusal(
      'baa_needed',
      `To share more than a link, first state that you hold a BAA with ${name}.`,
      { status: 403 },
    );
  }
  if (!writesRows(rule.tool)) return;
  const broken = brokenColumn(rule.columns, (await listColumns(ctx, caller, rule)).columns);
  if (broken)
    throw new Refusal(
      'column_gone',
      `The column "${broken.label}" is gone or has changed in ${name}.`,
    );
}

/** Changes `ruleId`, or makes a rule. A repeat of `requestId` makes no second one. */
export async function saveRule(ctx, caller, { ruleId, requestId, rule }) {
  await checkRule(ctx, caller, rule);
  const id = ruleId ?? derivedId(caller.uid, requestId);
  await ctx.db.transaction(
    async (tx) => {
      await ownConnection(ctx, caller, rule.connectionId, tx);
      const rules = await list(ownedBy(ctx, 'pushRules', caller.uid), tx);
      const earlier = ruleId
        ? await ownRule(ctx, caller, ruleId, tx)
        : rules.find((each) => each.id === id);
      if (earlier && earlier.connectionId !== rule.connectionId) {
        throw new Refusal('invalid_request', 'A rule stays with its tool. Make a new one instead.');
      }
      if (!earlier && rules.length >= MAX_RULES) {
        throw new Refusal('too_many_rules', `You can have ${MAX_RULES} rules. Delete one first.`);
      }
      tx.set(ruleRef(ctx, id), {
        ...rule,
        userId: caller.uid,
        paused: earlier?.paused ?? false,
        problem: null,
        version: newId(),
        createdAt: earlier?.createdAt ?? ctx.clock.now(),
      });
      audit(
        ctx,
        caller,
        earlier ? 'push_rule.changed' : 'push_rule.created',
        { subjectId: id },
        tx,
      );
      if (earlier)
        queueResume(ctx, tx, caller.uid, { connectionId: rule.connectionId, ruleId: id });
    },
    { lock: caller.uid },
  );
  return { ruleId: id };
}

function changeRule(ctx, caller, ruleId, action, change) {
  return ctx.db.transaction(
    async (tx) => {
      const { connectionId } = await ownRule(ctx, caller, ruleId, tx);
      change(tx, ruleRef(ctx, ruleId));
      audit(ctx, caller, action, { subjectId: ruleId }, tx);
      queueResume(ctx, tx, caller.uid, { connectionId, ruleId });
    },
    { lock: caller.uid },
  );
}

export const pauseRule = (ctx, caller, { ruleId, paused }) =>
  changeRule(ctx, caller, ruleId, paused ? 'push_rule.paused' : 'push_rule.resumed', (tx, ref) =>
    tx.update(ref, { paused }),
  );

export const deleteRule = (ctx, caller, { ruleId }) =>
  changeRule(ctx, caller, ruleId, 'push_rule.deleted', (tx, ref) => tx.delete(ref));
