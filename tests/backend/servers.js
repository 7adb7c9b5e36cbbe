import { once } from 'node:events';
import express from 'express';
import { onTestFinished } from 'vitest';

/** Serves a handler on loopback until the test ends, reading bodies as Cloud Functions does. */
export async function serve(handler) {
  const options = {
    limit: '32mb',
    verify: (request, _response, bytes) => (request.rawBody = bytes),
  };
  const server = express()
    .use(express.json(options), express.raw({ ...options, type: () => true }), handler)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return `http://127.0.0.1:${server.address().port}`;
}
