import { Router } from 'express';
import { z } from 'zod';
import { publishClock } from '../../standIns/remote.js';
import { jsonBody } from './input.js';

export function timeRoutes({ addresses, standIns: { clock }, scheduler }) {
  const router = Router();
  const reading = () => ({ now: clock.now(), offsetSeconds: clock.offsetMs() / 1000 });

  router.get('/clock', (_request, response) => response.json(reading()));

  const jump = jsonBody({ seconds: z.number().min(0) });
  router.post('/clock/advance', jump, async ({ body }, response) => {
    // A job that is running when the clock jumps would lose its lease.
    await scheduler.drain();
    clock.advance(body.seconds);
    publishClock(clock, addresses.clockFile);
    await scheduler.runDueJobs();
    response.json(reading());
  });

  router.post('/jobs/sweep', async (_request, response) => {
    await scheduler.runDueJobs();
    response.json(reading());
  });

  router.post('/jobs/daily', async (_request, response) => {
    await scheduler.runDaily();
    await scheduler.runDueJobs();
    response.json(reading());
  });

  return router;
}
