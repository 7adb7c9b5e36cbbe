import { RESULT_CODES } from '@faxwren/domain/faxState.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { Router } from 'express';
import sharp from 'sharp';
import { z } from 'zod';
import { clinicPapers } from '../../demo/clinicPapers.js';
import { faxOf } from '../../demo/index.js';
import { officePapers } from '../../demo/officePapers.js';
import { TROUBLED_NUMBERS } from '../../standIns/carrier.js';
import { faxNumber, flag, jsonBody, rawBody } from './input.js';

const SAMPLES = [...clinicPapers, ...officePapers];

const script = jsonBody({
  to: faxNumber,
  results: z.array(
    z.object({
      code: z.enum(RESULT_CODES),
      pagesSent: z.int().min(0).optional(),
      silent: z.boolean().optional(),
    }),
  ),
});

const arrival = z.object({
  to: faxNumber,
  // Caller ID can be anything, or withheld.
  from: z
    .string()
    .transform((text) => text.replace(/^ /, '+') || null)
    .optional(),
  ref: z.string().min(1).optional(),
  partial: flag,
});

const picture = z.object({
  page: z.coerce.number().int().min(0),
  width: z.coerce.number().int().min(16).max(1728).default(1728),
});

export function carrierRoutes({ standIns: { carrier, clock }, scheduler }) {
  const router = Router();
  let samplesSent = 0;

  function documentOf(id) {
    const call = carrier.calls().find((each) => each.id === id);
    if (!call) throw new Refusal('not_found', 'There is no such call.', { status: 404 });
    return call.document;
  }

  async function receive(fax) {
    const ref = carrier.receive(fax);
    await scheduler.noticesDelivered();
    return { ref };
  }

  router.post('/carrier/script', script, ({ body }, response) => {
    carrier.script(body.to, body.results);
    response.json(body);
  });

  router.get('/carrier/troubled', (_request, response) => response.json(TROUBLED_NUMBERS));

  router.get('/carrier/calls', ({ query }, response) => {
    const calls = carrier.calls(faxNumber.optional().parse(query.to || undefined));
    response.json(calls.map(({ document, ...call }) => call));
  });

  router.get('/carrier/calls/:id/document', ({ params }, response) => {
    response.type('image/tiff').send(documentOf(params.id));
  });

  router.get('/carrier/calls/:id/pages/:page', async ({ params, query }, response) => {
    const { page, width } = picture.parse({ ...query, ...params });
    const png = await sharp(documentOf(params.id), { page }).resize({ width }).png().toBuffer();
    response.type('image/png').set('cache-control', 'max-age=86400').send(png);
  });

  router.post('/carrier/inbound', rawBody, async ({ query, body }, response) => {
    response.json(await receive({ ...arrival.parse(query), document: body ?? Buffer.alloc(0) }));
  });

  router.post('/carrier/inbound/sample', async ({ query }, response) => {
    const { from, document } = await faxOf(SAMPLES[samplesSent++ % SAMPLES.length], clock.now());
    response.json(await receive({ from, ...arrival.parse(query), document }));
  });

  return router;
}
