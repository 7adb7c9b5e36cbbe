import { randomBytes } from 'node:crypto';
import { cutText } from '@faxwren/domain/integrations/inertText.js';
import { MAX_CONNECTIONS, TOOL_IDS, TOOLS } from '@faxwren/domain/integrations/tools.js';
import { MAX_NAME_LENGTH } from '@faxwren/domain/limits.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { list, read } from '../core/db.js';
import { derivedId } from '../core/ids.js';
import { ownedBy } from '../core/refs.js';
import { after, MINUTE } from '../core/time.js';
import { CONNECTORS } from './connectors/index.js';
import { sealGrant, secretsIn } from './grants.js';
import { consentUrl, exchangeCode, hasClient, oauthClient } from './oauth.js';
import { connectionRef, grantRef, ownConnection } from './refs.js';
import { queueResume } from './resuming.js';
import { apiWith, inWords } from './toolApi.js';
import { ToolError } from './toolError.js';

const CONSENT_SECONDS = 15 * MINUTE;

const randomToken = () => randomBytes(32).toString('base64url');

/** Found only by the same user, with both the vendor's `state` and the key that the browser kept. */
const consentRef = (ctx, uid, { state, browserKey }) =>
  ctx.db.collection('oauthStates').doc(derivedId(uid, state, browserKey));

export const availableTools = (ctx) => ({
  tools: TOOL_IDS.filter((tool) => TOOLS[tool].byUrl || hasClient(ctx, tool)),
});

async function saveConnection(ctx, caller, { id, ...fields }, secrets, lifetimeSeconds) {
  const grant = await sealGrant(ctx, { id, userId: caller.uid }, secrets, lifetimeSeconds);
  return ctx.db.transaction(
    async (tx) => {
      const connections = await list(ownedBy(ctx, 'connections', caller.uid), tx);
      const isNew = !connections.some((each) => each.id === id);
      if (isNew && connections.length >= MAX_CONNECTIONS) {
        throw new Refusal(
          'too_many_connections',
          `You can have ${MAX_CONNECTIONS} connections. Disconnect one first.`,
        );
      }
      const initial = {
        userId: caller.uid,
        createdAt: ctx.clock.now(),
        baaStatedAt: null,
        lastPushAt: null,
      };
      tx.set(
        connectionRef(ctx, id),
        { ...(isNew && initial), ...fields, status: 'connected' },
        { merge: true },
      );
      tx.set(grantRef(ctx, id), grant);
      audit(
        ctx,
        caller,
        isNew ? 'connection.created' : 'connection.reconnected',
        { subjectId: id },
        tx,
      );
      if (!isNew) queueResume(ctx, tx, caller.uid, { connectionId: id });
      return { connectionId: id, tool: fields.tool, isNew };
    },
    { lock: caller.uid },
  );
}

export async function startConnection(ctx, caller, { tool, region, connectionId }) {
  const earlier = connectionId ? await ownConnection(ctx, caller, connectionId) : null;
  const place = earlier ?? {
    tool,
    region: TOOLS[tool].regions ? (region ?? TOOLS[tool].regions[0]) : null,
  };
  const client = await inWords(place.tool, () => oauthClient(ctx, place));

  // The browser's key doubles as the PKCE verifier, so no secret of the flow is stored.
  const keys = { state: randomToken(), browserKey: randomToken() };
  await consentRef(ctx, caller.uid, keys).set({
    userId: caller.uid,
    tool: place.tool,
    region: place.region,
    connectionId: earlier?.id ?? null,
    expiresAt: after(ctx.clock.now(), CONSENT_SECONDS),
  });
  return {
    ...keys,
    url: consentUrl(ctx, client, { state: keys.state, verifier: keys.browserKey }),
  };
}

function spendConsent(ctx, caller, keys) {
  const ref = consentRef(ctx, caller.uid, keys);
  return ctx.db.transaction(
    async (tx) => {
      const consent = await read(ref, tx);
      if (!(consent?.expiresAt > ctx.clock.now())) {
        throw new Refusal(
          'consent_expired',
          'This link has expired, was used already, or belongs to another browser. Start again.',
        );
      }
      tx.delete(ref);
      return consent;
    },
    { lock: caller.uid },
  );
}

export async function finishConnection(ctx, caller, { code, ...keys }) {
  const { tool, region, connectionId } = await spendConsent(ctx, caller, keys);
  const { reply, account } = await inWords(tool, async () => {
    const client = oauthClient(ctx, { tool, region });
    const reply = await exchangeCode(ctx, client, { code, verifier: keys.browserKey });
    const api = apiWith(ctx, { tool, region }, secretsIn(reply));
    const account = await CONNECTORS[tool].identify(api, reply);
    if (!account.id) throw new ToolError('no_reply');
    return { reply, account };
  });

  const accountId = String(account.id);
  const id = derivedId(caller.uid, tool, accountId);
  const { name } = TOOLS[tool];
  if (connectionId && connectionId !== id) {
    throw new Refusal(
      'wrong_account',
      `That is a different ${name} account. Reconnect with the one that your rules write to.`,
    );
  }
  const label = cutText(account.label || name, MAX_NAME_LENGTH);
  return saveConnection(
    ctx,
    caller,
    { id, tool, region, accountId, label },
    secretsIn(reply),
    reply.expires_in,
  );
}

function checkedUrl(tool, pasted) {
  const text = pasted.replace(/[\s\p{Cf}<>"]/gu, '');
  const url = URL.canParse(text) ? new URL(text) : null;
  const isPlain = url?.protocol === 'https:' && !url.username && !url.password && !url.port;
  const problem = isPlain
    ? CONNECTORS[tool].problemWithUrl(url)
    : 'Paste the whole URL, starting with https://.';
  if (problem) throw new Refusal('bad_webhook_url', problem);
  return url.origin + url.pathname + url.search;
}

export async function connectByUrl(ctx, caller, { connectionId, label, ...input }) {
  const { tool } = connectionId ? await ownConnection(ctx, caller, connectionId) : input;
  if (tool !== input.tool)
    throw new Refusal('invalid_request', 'That connection is to another tool.');
  const url = checkedUrl(tool, input.url);
  const id = connectionId ?? derivedId(caller.uid, tool, url);
  return saveConnection(ctx, caller, { id, tool, region: null, accountId: null, label }, { url });
}
