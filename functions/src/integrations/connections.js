import { audit } from '../audit/record.js';
import { batchesOf, list, read } from '../core/db.js';
import { ownedBy } from '../core/refs.js';
import { enqueue } from '../jobs/queue.js';
import { CONNECTORS } from './connectors/index.js';
import { freshGrant } from './grants.js';
import { oauthClient } from './oauth.js';
import { connectionRef, grantRef, ownConnection, ruleRef } from './refs.js';
import { queueResume } from './resuming.js';
import { apiWith } from './toolApi.js';
import { asToolError } from './toolError.js';

/** Some vendors keep one grant for an account, however many of our users connect it. */
async function isGrantShared(ctx, { tool, accountId }) {
  if (!CONNECTORS[tool].sharesGrant) return false;
  const connections = ctx.db.collection('connections');
  const sharing = await list(
    connections.where('tool', '==', tool).where('accountId', '==', accountId).limit(2),
  );
  return sharing.length > 1;
}

/** True once the vendor no longer honours the grant. */
async function revoke(ctx, connection) {
  const connector = CONNECTORS[connection.tool];
  if (!connector.revoke || (await isGrantShared(ctx, connection))) return false;
  try {
    const { secrets } = await freshGrant(ctx, connection);
    await connector.revoke(
      apiWith(ctx, connection, secrets),
      secrets,
      oauthClient(ctx, connection),
    );
    return true;
  } catch (error) {
    const { code } = asToolError(error);
    if (code !== 'signed_out')
      ctx.log.warn('integrations.not_revoked', { tool: connection.tool, code });
    return code === 'signed_out';
  }
}

/** Our copy of the grant goes either way. `revoked: false` asks the user to remove the vendor's. */
export async function disconnect(ctx, caller, { connectionId }) {
  const revoked = await revoke(ctx, await ownConnection(ctx, caller, connectionId));
  await ctx.db.transaction(
    async (tx) => {
      const rules = await list(
        ownedBy(ctx, 'pushRules', caller.uid).where('connectionId', '==', connectionId),
        tx,
      );
      for (const { id } of rules) {
        tx.delete(ruleRef(ctx, id));
        audit(ctx, caller, 'push_rule.deleted', { subjectId: id }, tx);
      }
      tx.delete(connectionRef(ctx, connectionId));
      tx.delete(grantRef(ctx, connectionId));
      audit(ctx, caller, 'connection.removed', { subjectId: connectionId }, tx);
      queueResume(ctx, tx, caller.uid, { connectionId });
    },
    { lock: caller.uid },
  );
  return { revoked };
}

export async function revokeAll(ctx, uid) {
  const connections = await list(ownedBy(ctx, 'connections', uid));
  await Promise.all(connections.map((connection) => revoke(ctx, connection)));
}

/** Records, or withdraws, the user's statement that they hold a BAA with this vendor. */
export function stateBaa(ctx, caller, { connectionId, held }) {
  return ctx.db.transaction(
    async (tx) => {
      await ownConnection(ctx, caller, connectionId, tx);
      tx.update(connectionRef(ctx, connectionId), { baaStatedAt: held ? ctx.clock.now() : null });
      audit(
        ctx,
        caller,
        held ? 'connection.baa_stated' : 'connection.baa_withdrawn',
        { subjectId: connectionId },
        tx,
      );
    },
    { lock: caller.uid },
  );
}

export async function queueIdleRenewals(ctx) {
  const idle = ctx.db.collection('toolGrants').where('renewIdleAt', '<=', ctx.clock.now());
  for await (const grants of batchesOf(idle.orderBy('renewIdleAt'))) {
    const batch = ctx.db.batch();
    for (const grant of grants) {
      enqueue(ctx, batch, {
        type: 'renewIdleGrant',
        userId: grant.get('userId'),
        data: { connectionId: grant.id },
      });
    }
    await batch.commit();
  }
}

/** A failure needs no retry here: the grant is still due tomorrow. */
export async function renewIdleGrant(ctx, job) {
  const connection = await read(connectionRef(ctx, job.data.connectionId));
  if (connection) await freshGrant(ctx, connection).catch(asToolError);
}
