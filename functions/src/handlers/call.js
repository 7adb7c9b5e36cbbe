import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { Refusal } from '@faxwren/domain/refusal.js';
import { authorize } from '../accounts/authorize.js';
import { parseInput } from '../core/input.js';
import { asRefusal, clientIp } from './http.js';

const envelopeSchema = z.object({ name: z.string(), input: z.unknown().optional() });
const noInput = z.object({});

const CALLABLE_CODES = {
  401: 'unauthenticated',
  403: 'permission-denied',
  404: 'not-found',
  429: 'resource-exhausted',
  500: 'internal',
  503: 'unavailable',
};

/** The areas' `calls` or `files`, as `[name, definition]` pairs. */
export const routesOf = (ctx, kind) =>
  ctx.areas.flatMap((area) => Object.entries(area[kind] ?? {}));

/** The one way into an area from the app: authenticate, parse, delegate. */
export async function runRoute(ctx, route, { token, ip, input, bytes }) {
  const caller = await authorize(ctx, { token, ip }, route.access ?? 'user');
  return route.run(ctx, caller, parseInput(route.input ?? noInput, input ?? {}), bytes);
}

function withMilliseconds(result) {
  const json = JSON.stringify(result ?? {}, function replace(key, value) {
    return this[key] instanceof Date ? this[key].getTime() : value;
  });
  return JSON.parse(json);
}

export async function handleCall(ctx, { data, auth, rawRequest }) {
  let routeName;
  try {
    const { name, input } = parseInput(envelopeSchema, data);
    const route = new Map(routesOf(ctx, 'calls')).get(name);
    if (!route) throw new Refusal('not_found', 'Update the app to do this.', { status: 404 });
    routeName = name;
    const ip = clientIp(rawRequest);
    return withMilliseconds(await runRoute(ctx, route, { token: auth?.token, ip, input }));
  } catch (error) {
    const { status, code, message, details } = asRefusal(ctx, error, routeName);
    const callableCode = CALLABLE_CODES[status] ?? 'failed-precondition';
    throw new HttpsError(callableCode, message, withMilliseconds({ code, message, details }));
  }
}
