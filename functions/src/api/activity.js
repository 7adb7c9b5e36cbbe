import { audit } from '../audit/record.js';
import { count, list } from '../core/db.js';
import { ownedBy } from '../core/refs.js';
import { after, DAY } from '../core/time.js';

const KEPT_FOR = 30 * DAY;

/** Notes one call for the Developer screen. Use of a revoked key also goes in the audit log. */
export async function recordCall(ctx, caller, { route, status, code = null }) {
  const at = ctx.clock.now();
  const batch = ctx.db.batch();
  batch.create(ctx.db.collection('apiActivity').doc(), {
    userId: caller.uid,
    keyId: caller.keyId,
    route,
    status,
    code,
    isRefused: status >= 400,
    at,
    expiresAt: after(at, KEPT_FOR),
  });
  if (status === 401) audit(ctx, caller, 'api_key.refused', {}, batch);
  await batch.commit();
}

/** Where the API is, and calls by key over the last 30 days. */
export async function apiUsage(ctx, caller) {
  const recent = ownedBy(ctx, 'apiActivity', caller.uid)
    .where('at', '>=', after(ctx.clock.now(), -KEPT_FOR))
    .orderBy('at', 'desc');

  async function usageOf({ id, label, revokedAt }) {
    const byKey = recent.where('keyId', '==', id);
    const [calls, refused] = await Promise.all([
      count(byKey),
      count(byKey.where('isRefused', '==', true)),
    ]);
    return { keyId: id, label, isRevoked: Boolean(revokedAt), calls, refused };
  }

  const keys = await list(ownedBy(ctx, 'apiKeys', caller.uid));
  const usage = await Promise.all(keys.map(usageOf));
  return {
    apiUrl: ctx.settings.apiUrl,
    keys: usage.filter(({ calls }) => calls > 0).sort((a, b) => b.calls - a.calls),
  };
}
