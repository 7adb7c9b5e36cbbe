import { z } from 'zod';
import { Refusal } from '@faxwren/domain/refusal.js';
import { idSchema } from '@faxwren/domain/sendingSchemas.js';
import { parseInput } from '../core/input.js';
import { isFreshlySigned } from '../core/signature.js';
import { createHttpApp } from './http.js';
import { runInEveryArea } from './schedules.js';

const noticeSchema = z.object({ attemptId: idSchema.optional() });

/** A carrier's notice is only a hint to ask the carrier now, so it carries no result. */
export function createHooksApp(ctx) {
  return createHttpApp(ctx, (app) => {
    app.post('/carrier', async (request, response) => {
      const signed = {
        timestamp: request.get('Faxwren-Timestamp'),
        signature: request.get('Faxwren-Signature'),
        body: request.rawBody ?? '',
      };
      if (!isFreshlySigned(ctx.settings.carrierNoticeSecret, signed, ctx.clock.now())) {
        throw new Refusal('bad_signature', 'The signature is wrong or too old.', { status: 401 });
      }
      await runInEveryArea(ctx, 'onCarrierNotice', parseInput(noticeSchema, request.body));
      response.status(204).end();
    });
  });
}
