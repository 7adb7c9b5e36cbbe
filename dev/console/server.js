import { once } from 'node:events';
import express from 'express';
import { z } from 'zod';
import { pageRoutes } from './pageRoutes.js';
import { accountRoutes } from './routes/accounts.js';
import { carrierRoutes } from './routes/carrier.js';
import { messageRoutes } from './routes/messages.js';
import { portRoutes } from './routes/ports.js';
import { storeRoutes } from './routes/store.js';
import { timeRoutes } from './routes/time.js';

const ROUTES = [
  portRoutes,
  accountRoutes,
  carrierRoutes,
  messageRoutes,
  storeRoutes,
  timeRoutes,
  pageRoutes,
];

function answerError(error, _request, response, _next) {
  if (error instanceof z.ZodError) response.status(400).json({ message: z.prettifyError(error) });
  else response.status(error.status ?? 500).json({ message: error.message });
}

/** Serves the stand-ins to the functions, the test handles to tests, and a page to people. */
export async function startConsole(world, { host }) {
  const app = express();
  app.use('/tools', world.tools);
  for (const routes of ROUTES) app.use(routes(world));
  app.use(answerError);

  const server = app.listen(world.addresses.ports.console, host);
  // A busy function may reuse a connection just as an idle one would be closed.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');

  return {
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
