import { Router } from 'express';
import { z } from 'zod';
import { createDevAccount } from '../../accounts.js';
import { jsonBody } from './input.js';

const accountOptions = jsonBody({
  plan: z.enum(['free', 'paid', 'hipaa']).optional(),
  creditsCents: z.int().min(0).optional(),
  includedPagesLeft: z.int().min(0).optional(),
  withNumber: z.boolean().optional(),
});

export function accountRoutes({ ctx, standIns, demoAccounts }) {
  const router = Router();

  router.post('/accounts', accountOptions, async ({ body }, response) => {
    response.json(await createDevAccount(ctx, standIns, body));
  });

  router.get('/accounts/demo', (_request, response) => response.json(demoAccounts));

  return router;
}
