import { Router } from 'express';
import { authenticateApiKey } from '../accounts/apiKeys.js';
import { recordCall } from '../api/activity.js';
import { restRoutes } from '../api/routes.js';
import { parseInput } from '../core/input.js';
import { requireUse } from '../core/rateLimit.js';
import { MINUTE } from '../core/time.js';
import {
  addRoute,
  asRefusal,
  bearerToken,
  clientIp,
  createHttpApp,
  sendRefusal,
  sendResult,
} from './http.js';

export const API_LIMIT = {
  name: 'api',
  uses: 600,
  seconds: MINUTE,
  message: 'An account can make 600 calls a minute. Wait for as long as Retry-After says.',
};

async function answer(ctx, route, request) {
  let caller;
  try {
    caller = await authenticateApiKey(ctx, bearerToken(request), clientIp(request));
    await requireUse(ctx, API_LIMIT, caller.uid);
    const input = route.input && parseInput(route.input, { ...request.query, ...request.params });
    const raw = { headers: request.headers, body: request.rawBody ?? Buffer.alloc(0) };
    return { caller, result: await route.run(ctx, caller, input, raw) };
  } catch (error) {
    // A revoked key still says whose it was.
    return { caller: caller ?? error.caller, refused: asRefusal(ctx, error, request.route.path) };
  }
}

export function createApiApp(ctx) {
  const v1 = Router();
  for (const [name, route] of Object.entries(restRoutes)) {
    addRoute(v1, name, async (request, response) => {
      const { caller, result, refused } = await answer(ctx, route, request);
      const status = refused?.status ?? route.status ?? 200;
      if (caller) {
        // A fax that was queued must get its 202 even if this note can't be written.
        await recordCall(ctx, caller, { route: name, status, code: refused?.code }).catch((error) =>
          ctx.log.warn('api.activity_lost', { route: name, error }),
        );
      }
      if (status === 401) response.set('WWW-Authenticate', 'Bearer');
      if (refused) sendRefusal(response, refused);
      else sendResult(response.status(status), result);
    });
  }
  return createHttpApp(ctx, (app) => app.use('/v1', v1));
}
