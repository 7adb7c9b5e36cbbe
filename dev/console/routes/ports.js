import { Router } from 'express';
import { z } from 'zod';
import { answerRemoteCall } from '../../standIns/remote.js';
import { jsonBody, rawBody } from './input.js';

export function portRoutes({ standIns, summarizerScript }) {
  const router = Router();
  const served = { ...standIns, summarizerScript };
  const switchable = Object.keys(standIns).filter((name) => standIns[name].setReachable);
  const unreachable = new Set();

  router.post('/ports/:name/:method', rawBody, async ({ params, body }, response) => {
    response.end(await answerRemoteCall(served[params.name].port, params.method, body));
  });

  router.get('/media/files', (_request, response) => {
    response.json([...standIns.mediaStore.files.keys()]);
  });

  router.get('/reachable', (_request, response) => {
    response.json(switchable.map((port) => ({ port, reachable: !unreachable.has(port) })));
  });

  const outage = jsonBody({ port: z.enum(switchable), reachable: z.boolean() });
  router.post('/reachable', outage, ({ body }, response) => {
    standIns[body.port].setReachable(body.reachable);
    if (body.reachable) unreachable.delete(body.port);
    else unreachable.add(body.port);
    response.json(body);
  });

  const summary = jsonBody({
    userId: z.string().optional(),
    mode: z.enum(['ok', 'slow', 'fail']),
    seconds: z.number().min(0).max(300).default(10),
  });
  router.post('/summarizer/script', summary, ({ body }, response) => {
    summarizerScript.script(body);
    response.json(body);
  });

  return router;
}
