export const systemCaller = (uid) => ({ uid, actor: 'system', ip: null });

/** Writes an audit event, in `tx` when one is given. Events hold ids, never content. */
export function audit(ctx, caller, action, { faxId = null, subjectId = null } = {}, tx) {
  const ref = ctx.db.collection('auditEvents').doc();
  const event = {
    userId: caller.uid,
    action,
    faxId,
    subjectId: subjectId ?? caller.keyId ?? null,
    actor: caller.actor,
    ip: caller.ip ?? null,
    at: ctx.clock.now(),
  };
  return tx ? tx.create(ref, event) : ref.create(event);
}
