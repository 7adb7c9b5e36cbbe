import { ToolError } from './toolError.js';

const MAX_REPLY_BYTES = 8 * 1024 * 1024;
const TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 60_000;

const PROBLEM_BY_STATUS = {
  401: 'signed_out',
  402: 'forbidden',
  403: 'forbidden',
  404: 'destination_gone',
  408: 'unavailable',
  409: 'unavailable',
  410: 'destination_gone',
  413: 'too_large',
  423: 'unavailable',
  429: 'throttled',
};

function problemByStatus(status) {
  if (status < 300) return null;
  return PROBLEM_BY_STATUS[status] ?? (status >= 500 ? 'unavailable' : 'rejected');
}

export const encodeParams = (params) =>
  new URLSearchParams(Object.entries(params).filter(([, value]) => value != null)).toString();

async function encodeBody({ json, form, multipart, bytes }) {
  if (json) return { type: 'application/json; charset=utf-8', body: JSON.stringify(json) };
  if (form) return { type: 'application/x-www-form-urlencoded', body: encodeParams(form) };
  if (!multipart) return { body: bytes };

  const parts = new FormData();
  Object.entries(multipart).forEach(([name, value]) => parts.append(name, value));
  const encoded = new Response(parts);
  return {
    type: encoded.headers.get('content-type'),
    body: Buffer.from(await encoded.arrayBuffer()),
  };
}

function parseJson(bytes) {
  try {
    return JSON.parse(bytes.toString());
  } catch {
    return null;
  }
}

/** Retry-After is a number of seconds or a date. */
function secondsToWait(header, now) {
  const seconds = /^[\d.]+$/.test(header) ? Number(header) : (Date.parse(header) - now) / 1000;
  return seconds > 0 ? Math.ceil(seconds) : 0;
}

/**
 * One request to a tool, never repeated here. The body is `json`, `form`, `multipart` or `bytes`.
 * `expect` is the reply's zod schema, and `writes` marks a request that must not act twice.
 * `problemIn({status, body})` reads a vendor's own way of saying no.
 */
export async function toolRequest(
  ctx,
  { url, query, expect, writes = false, problemIn, ...request },
) {
  const { type, body } = await encodeBody(request);
  const reply = await ctx.http
    .request({
      url: query ? `${url}?${encodeParams(query)}` : url,
      method: request.method ?? (body === undefined ? 'GET' : 'POST'),
      headers: {
        'user-agent': 'Faxwren',
        ...(type && { 'content-type': type }),
        ...request.headers,
      },
      body,
      timeoutMs: body?.length > 100_000 ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
      maxBytes: MAX_REPLY_BYTES,
    })
    .catch(({ notSent }) => {
      throw notSent ? new ToolError('unavailable') : new ToolError('no_reply', { unsure: writes });
    });

  const { status, headers } = reply;
  const answer = parseJson(reply.body);
  const problem = problemIn?.({ status, body: answer }) ?? problemByStatus(status);
  if (problem) {
    // A 503 nearly always turns a request away at the door. Other 5xx often follow the work.
    const cutShort =
      problem === 'no_reply' || (problem === 'unavailable' && status >= 500 && status !== 503);
    throw new ToolError(problem, {
      unsure: writes && cutShort,
      retryAfterSeconds: secondsToWait(headers['retry-after'], ctx.clock.now()),
    });
  }
  if (!expect) return null;

  const parsed = expect.safeParse(answer);
  if (!parsed.success) throw new ToolError('no_reply', { unsure: writes });
  return parsed.data;
}
