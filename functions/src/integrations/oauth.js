import { createHash } from 'node:crypto';
import { z } from 'zod';
import { CONNECTORS } from './connectors/index.js';
import { ToolError } from './toolError.js';
import { encodeParams, toolRequest } from './toolRequest.js';

const tokenReply = z.looseObject({
  access_token: z.string(),
  refresh_token: z.string().nullish(),
  expires_in: z.number().nullish(),
});

const redirectUri = (ctx) => `${ctx.settings.appUrl}/integrations/callback`;

export const hasClient = (ctx, tool) => Boolean(ctx.settings.tools[tool]?.clientId);

/** The vendor's OAuth facts together with the operator's client. */
export function oauthClient(ctx, { tool, region }) {
  if (!hasClient(ctx, tool)) throw new ToolError('not_set_up');
  const client = { ...CONNECTORS[tool].oauth(region), ...ctx.settings.tools[tool] };
  const credentials = Buffer.from(`${client.clientId}:${client.clientSecret}`);
  return { ...client, tool, basicAuthHeader: `Basic ${credentials.toString('base64')}` };
}

export function consentUrl(ctx, client, { state, verifier }) {
  const query = encodeParams({
    ...client.consentParams,
    client_id: client.clientId,
    redirect_uri: redirectUri(ctx),
    response_type: 'code',
    scope: client.scope,
    state,
    ...(client.pkce && {
      code_challenge: createHash('sha256').update(verifier).digest('base64url'),
      code_challenge_method: 'S256',
    }),
  });
  return `${client.consentUrl}?${query}`;
}

/** Only a refused grant means "signed out". A wrong client secret is the operator's to mend. */
function tokenProblem(tool, reply) {
  const { status, body } = reply;
  if (body?.error === 'invalid_grant') return 'signed_out';
  if (body?.error === 'invalid_client') return 'not_set_up';
  if (CONNECTORS[tool].problemIn?.(reply) === 'signed_out') return 'signed_out';
  if (status === 429) return 'throttled';
  return body?.access_token ? null : 'unavailable';
}

function requestTokens(ctx, client, grant) {
  const { tool, tokenUrl, tokenBody = 'form', basicAuth, clientId, clientSecret } = client;
  return toolRequest(ctx, {
    url: tokenUrl,
    headers: {
      ...CONNECTORS[tool].headers,
      ...(basicAuth && { authorization: client.basicAuthHeader }),
    },
    [tokenBody]: {
      ...grant,
      ...(!basicAuth && { client_id: clientId, client_secret: clientSecret }),
    },
    problemIn: (reply) => tokenProblem(tool, reply),
    expect: tokenReply,
  });
}

export const exchangeCode = (ctx, client, { code, verifier }) =>
  requestTokens(ctx, client, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: redirectUri(ctx),
    ...(client.pkce && { code_verifier: verifier }),
  });

export const refreshTokens = (ctx, client, refreshToken) =>
  requestTokens(ctx, client, { grant_type: 'refresh_token', refresh_token: refreshToken });
