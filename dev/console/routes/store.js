import { Router } from 'express';
import { z } from 'zod';
import { jsonBody } from './input.js';

const buyer = z.string();

/** The app's fake Billing calls these from its own origin. */
function allowTheApp(request, response, next) {
  response.set({ 'access-control-allow-origin': '*', 'access-control-allow-headers': '*' });
  if (request.method === 'OPTIONS') response.sendStatus(204);
  else next();
}

export function storeRoutes({ standIns: { billing: store }, scheduler }) {
  const router = Router();
  router.use('/store', allowTheApp);

  router.post(
    '/store/purchase',
    jsonBody({ buyer, productId: z.string() }),
    ({ body }, response) => {
      const result = store.purchase(body);
      response.status(result.outcome ? 409 : 200).json(result);
    },
  );

  router.post('/store/restore', jsonBody({ buyer }), ({ body }, response) => {
    response.json(store.restore(body));
  });

  router.post('/store/renewal', jsonBody({ buyer }), ({ body }, response) => {
    response.json(store.renewal(body));
  });

  const script = jsonBody({
    buyer: buyer.optional(),
    outcome: z.enum(['succeed', 'fail', 'cancel']),
  });
  router.post('/store/script', script, ({ body }, response) => {
    store.script(body);
    response.json(body);
  });

  router.post('/store/cancel', jsonBody({ buyer }), ({ body }, response) => {
    store.cancel(body);
    response.json(body);
  });

  router.post('/store/refund', jsonBody({ storeTxId: z.string() }), async ({ body }, response) => {
    store.refund(body);
    await scheduler.runDueJobs();
    response.json(body);
  });

  return router;
}
