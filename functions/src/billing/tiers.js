import { Refusal } from '@faxwren/domain/refusal.js';
import { read } from '../core/db.js';
import { userRef } from '../core/refs.js';

export async function requireHipaaTier(ctx, caller, tx) {
  const user = await read(userRef(ctx, caller.uid), tx);
  if (user.plan !== 'hipaa') {
    throw new Refusal('plan_required', 'This is part of the HIPAA plan.', { status: 403 });
  }
  return user;
}
