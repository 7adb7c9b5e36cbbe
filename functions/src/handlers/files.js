import { routesOf, runRoute } from './call.js';
import { addRoute, bearerToken, clientIp, createHttpApp, sendResult } from './http.js';

/** The app's routes that move raw bytes, which a callable would have to carry as base64. */
export function createFilesApp(ctx) {
  return createHttpApp(ctx, (app) => {
    for (const [name, route] of routesOf(ctx, 'files')) {
      addRoute(app, name, async (request, response) => {
        const result = await runRoute(ctx, route, {
          token: await ctx.auth.verifyIdToken(bearerToken(request)).catch(() => undefined),
          ip: clientIp(request),
          input: { ...request.query, ...request.params },
          bytes: request.rawBody ?? Buffer.alloc(0),
        });
        sendResult(response, result);
      });
    }
  });
}
