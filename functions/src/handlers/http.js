import express from 'express';
import { Refusal } from '@faxwren/domain/refusal.js';

/** Google's front end appends the real client; earlier entries are whatever the client wrote. */
export const clientIp = (request) =>
  request.headers['x-forwarded-for']?.split(',').at(-1).trim() ??
  request.socket.remoteAddress ??
  // Only a Unix socket has no address, and its other end is on this host.
  '127.0.0.1';

export const bearerToken = (request) =>
  request.get('Authorization')?.match(/^Bearer +(\S+) *$/i)?.[1] ?? '';

/** What the caller may be told of an error. One that we didn't mean is logged, never quoted. */
export function asRefusal(ctx, error, route) {
  const isOurs = error instanceof Refusal;
  if (!isOurs || error.status >= 500) ctx.log.error('request.failed', { route, error });
  return isOurs
    ? error
    : new Refusal('internal', 'Something went wrong on our side. Try again.', { status: 500 });
}

/** Sends JSON, or a `{ file, contentType }`. */
export function sendResult(response, result) {
  if (result?.file) response.type(result.contentType).send(result.file);
  else response.json(result ?? {});
}

export function sendRefusal(response, { status, code, message, details }) {
  if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
  response.status(status).json({ error: { code, message, details } });
}

const noSuchRoute = () => new Refusal('not_found', 'There is no such route.', { status: 404 });

/** An Express app whose answers are never cached and whose errors all have one shape. */
export function createHttpApp(ctx, addRoutes) {
  const app = express().disable('x-powered-by').disable('etag');
  app.use((_request, response, next) => {
    response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    next();
  });
  addRoutes(app);
  app.use((_request, response) => sendRefusal(response, noSuchRoute()));
  app.use((error, request, response, _next) => {
    const isBadPath = error instanceof URIError;
    sendRefusal(response, isBadPath ? noSuchRoute() : asRefusal(ctx, error, request.route?.path));
  });
  return app;
}

/** Adds a route named like "GET /faxes/:faxId". */
export function addRoute(app, name, handler) {
  const [method, path] = name.split(' ');
  app[method.toLowerCase()](path, handler);
}
