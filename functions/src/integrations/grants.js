import { setTimeout as sleep } from 'node:timers/promises';
import { read } from '../core/db.js';
import { newId } from '../core/ids.js';
import { after, DAY, MINUTE } from '../core/time.js';
import { openSecret, sealSecret } from '../encryption/secrets.js';
import { oauthClient, refreshTokens } from './oauth.js';
import { grantRef } from './refs.js';
import { markSignedOut } from './signedOut.js';
import { ToolError } from './toolError.js';

const RENEW_EARLY = 5 * MINUTE;
// Some vendors end a grant that goes unused for a month or two.
const RENEW_IDLE_AFTER = 7 * DAY;
const LEASE_SECONDS = MINUTE;
const POLL_MS = 200;
const MAX_POLLS = 50;
const SAVE_AGAIN_AFTER_MS = [200, 1000, 5000];

const bindingOf = (connectionId) => `toolGrant:${connectionId}`;

/** A grant document for these secrets. `version` changes whenever they do. */
export async function sealGrant(ctx, connection, secrets, lifetimeSeconds) {
  const now = ctx.clock.now();
  return {
    userId: connection.userId,
    version: newId(),
    sealed: await sealSecret(ctx, bindingOf(connection.id), JSON.stringify(secrets)),
    staleAt: lifetimeSeconds ? after(now, lifetimeSeconds - RENEW_EARLY) : null,
    renewIdleAt: secrets.refreshToken ? after(now, RENEW_IDLE_AFTER) : null,
    leasedUntil: null,
    refused: false,
  };
}

export const secretsIn = (reply, earlier = {}) => ({
  accessToken: reply.access_token,
  refreshToken: reply.refresh_token ?? earlier.refreshToken,
});

async function openGrant(ctx, stored) {
  const secrets = JSON.parse(await openSecret(ctx, bindingOf(stored.id), stored.sealed));
  return { ...stored, secrets };
}

async function readLive(ctx, connection, tx) {
  const stored = await read(grantRef(ctx, connection.id), tx);
  if (!stored || stored.refused) throw new ToolError('signed_out');
  return stored;
}

/** Changes the grant unless a reconnect or a disconnect has replaced it meanwhile. */
const updateGrant = (ctx, { id, version }, fields) =>
  ctx.db.transaction(
    async (tx) => {
      const ref = grantRef(ctx, id);
      if ((await read(ref, tx))?.version === version) tx.update(ref, fields);
    },
    { lock: id },
  );

const takeLease = (ctx, connection, stale) =>
  ctx.db.transaction(
    async (tx) => {
      const stored = await readLive(ctx, connection, tx);
      const now = ctx.clock.now();
      if (stored.version !== stale.version || stored.leasedUntil > now) return false;
      tx.update(grantRef(ctx, stored.id), { leasedUntil: after(now, LEASE_SECONDS) });
      return true;
    },
    { lock: connection.id },
  );

/** A rotated token exists nowhere else, so a passing fault must not drop it. */
async function saveRenewal(ctx, connection, stale, reply, waits = SAVE_AGAIN_AFTER_MS) {
  try {
    const secrets = secretsIn(reply, stale.secrets);
    await updateGrant(ctx, stale, await sealGrant(ctx, connection, secrets, reply.expires_in));
  } catch (error) {
    if (waits.length === 0) throw error;
    await sleep(waits[0]);
    await saveRenewal(ctx, connection, stale, reply, waits.slice(1));
  }
}

async function renewUnderLease(ctx, connection, stale) {
  try {
    const { refreshToken } = stale.secrets;
    if (!refreshToken) throw new ToolError('signed_out');
    const reply = await refreshTokens(ctx, oauthClient(ctx, connection), refreshToken);
    await saveRenewal(ctx, connection, stale, reply);
  } catch (error) {
    if (error.code === 'signed_out') await markSignedOut(ctx, stale);
    await updateGrant(ctx, stale, { leasedUntil: null });
    throw error;
  }
}

/** Gives the grant that follows `stale`. One caller renews it, and the others wait for that one. */
export async function renewGrant(ctx, connection, stale) {
  for (let poll = 0; poll < MAX_POLLS; poll += 1) {
    const stored = await readLive(ctx, connection);
    if (stored.version !== stale.version) return openGrant(ctx, stored);
    if (stored.leasedUntil > ctx.clock.now()) await sleep(POLL_MS);
    else if (await takeLease(ctx, connection, stale)) await renewUnderLease(ctx, connection, stale);
  }
  throw new ToolError('unavailable');
}

export async function freshGrant(ctx, connection) {
  const grant = await openGrant(ctx, await readLive(ctx, connection));
  const isDue = (date) => date !== null && date <= ctx.clock.now();
  return isDue(grant.staleAt) || isDue(grant.renewIdleAt)
    ? renewGrant(ctx, connection, grant)
    : grant;
}
