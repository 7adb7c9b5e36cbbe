import { TOOLS } from '@faxwren/domain/integrations/tools.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { CONNECTORS } from './connectors/index.js';
import { freshGrant, renewGrant } from './grants.js';
import { markSignedOut } from './signedOut.js';
import { asToolError } from './toolError.js';
import { toolRequest } from './toolRequest.js';

/**
 * What a connector is handed. `request` carries the user's token, and `send` carries none,
 * for upload addresses and revocation.
 */
export function apiWith(ctx, { tool, region, accountId }, secrets) {
  const { headers, problemIn } = CONNECTORS[tool];
  const bearer = secrets.accessToken && { authorization: `Bearer ${secrets.accessToken}` };
  return {
    region,
    accountId,
    headers,
    webhookUrl: secrets.url,
    send: (request) => toolRequest(ctx, request),
    request: (request) =>
      toolRequest(ctx, { problemIn, ...request, headers: { ...headers, ...bearer } }),
  };
}

/** The api of a saved connection. A refused token is renewed once, and the request repeated. */
export async function openApi(ctx, connection) {
  let grant = await freshGrant(ctx, connection);
  const current = () => apiWith(ctx, connection, grant.secrets);

  async function request(options, { isRenewed = false } = {}) {
    try {
      return await current().request(options);
    } catch (error) {
      if (error.code !== 'signed_out') throw error;
      if (isRenewed) {
        await markSignedOut(ctx, grant);
        throw error;
      }
      grant = await renewGrant(ctx, connection, grant);
      return request(options, { isRenewed: true });
    }
  }

  return { ...current(), request };
}

const MESSAGES = {
  signed_out: (name) => `${name} didn't accept Faxwren's sign-in. Connect it again.`,
  not_set_up: (name) =>
    `${name} isn't set up on this server. Ask whoever runs it to check its client ID and secret.`,
  throttled: (name) => `${name} is asking us to slow down. Try again in a minute.`,
  forbidden: (name) =>
    `${name} didn't allow this. Connect it again, with all the access that it asks for.`,
  destination_gone: (name) => `That no longer exists in ${name}. Choose another.`,
  too_large: (name) => `That list in ${name} is too long to load.`,
  rejected: (name) => `${name} turned this request down.`,
};
const unanswered = (name) => `${name} isn't answering. Try again in a moment.`;

/** For work that a person waits on: turns a tool's trouble into words. */
export async function inWords(tool, work) {
  try {
    return await work();
  } catch (error) {
    const { code } = asToolError(error);
    throw new Refusal(`tool_${code}`, (MESSAGES[code] ?? unanswered)(TOOLS[tool].name), {
      status: 409,
    });
  }
}

/** Asks a connected tool something while a person waits. */
export const askTool = (ctx, connection, ask) =>
  inWords(connection.tool, async () =>
    ask(CONNECTORS[connection.tool], await openApi(ctx, connection)),
  );
