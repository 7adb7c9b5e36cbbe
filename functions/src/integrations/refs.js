import { Refusal } from '@faxwren/domain/refusal.js';
import { read } from '../core/db.js';

export const connectionRef = (ctx, id) => ctx.db.collection('connections').doc(id);
/** A connection's secrets, under the same id. No client can read these. */
export const grantRef = (ctx, id) => ctx.db.collection('toolGrants').doc(id);
export const ruleRef = (ctx, id) => ctx.db.collection('pushRules').doc(id);
export const pushRef = (ctx, id) => ctx.db.collection('pushes').doc(id);

const owned = (refOf, noun) => async (ctx, caller, id, tx) => {
  const found = await read(refOf(ctx, id), tx);
  if (found?.userId === caller.uid) return found;
  throw new Refusal('not_found', `This ${noun} no longer exists.`, { status: 404 });
};

export const ownConnection = owned(connectionRef, 'connection');
export const ownRule = owned(ruleRef, 'rule');
export const ownPush = owned(pushRef, 'push');
