import { Agent, request } from 'undici';
import { secureUrl, tlsOptions } from './tls.js';

const TIMEOUT_MS = 30_000;

/** For a reply that an adapter didn't expect. Its body is left out, since it may quote a request. */
export const unexpectedReply = ({ status }) =>
  Object.assign(new Error(`The server answered ${status}.`), { code: status });

export const isSuccess = ({ status }) => status >= 200 && status < 300;

/**
 * A client for an address that the operator chose. Unlike the one for users' addresses, it may
 * reach a private network and keeps its connections open. It follows no redirect.
 */
export function createHttpsService({
  url,
  ca,
  headers: always,
  allowH2 = false,
  timeoutMs = TIMEOUT_MS,
}) {
  const base = secureUrl(url, 'https:').href.replace(/\/$/, '');
  const dispatcher = new Agent({ allowH2, connect: tlsOptions({ ca }) });

  return async function send(method, path, { headers, json, body = JSON.stringify(json) } = {}) {
    const reply = await request(`${base}/${path}`, {
      method,
      body,
      dispatcher,
      headers: { ...always, ...(json && { 'content-type': 'application/json' }), ...headers },
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status: reply.statusCode, body: Buffer.from(await reply.body.arrayBuffer()) };
  };
}
