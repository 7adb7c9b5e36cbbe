import { Router } from 'express';
import nodemailer from 'nodemailer';
import { z } from 'zod';
import { PROJECT_ID } from '../../launcher/addresses.js';
import { flag, jsonBody, rawBody } from './input.js';

const composer = nodemailer.createTransport({ streamTransport: true, buffer: true });
const letter = z.object({ from: z.email(), subject: z.string(), filename: z.string() });

export function messageRoutes({ addresses, ctx, standIns, scheduler }) {
  const { mailbox, mailer, dns, push } = standIns;
  const router = Router();

  async function receive(raw, query) {
    const ref = await mailbox.deliver(raw, { signed: flag.parse(query.signed) });
    const arrivedAt = ctx.clock.now();
    await scheduler.runDueJobs();
    return { ref, arrivedAt };
  }

  router.post('/mail/inbound', rawBody, async ({ query, body }, response) => {
    response.json(await receive(body ?? '', query));
  });

  router.post('/mail/compose', rawBody, async ({ query, body }, response) => {
    const { filename, ...headers } = letter.parse(query);
    const { message } = await composer.sendMail({
      ...headers,
      to: ctx.settings.emailToFaxAddress,
      text: 'Please fax the attachment.',
      attachments: [{ filename, content: body }],
    });
    response.json(await receive(message, query));
  });

  const record = jsonBody({ name: z.string(), txt: z.string() });
  router.post('/dns/publish', record, ({ body }, response) => {
    dns.publish(body.name, body.txt);
    response.json(body);
  });

  router.get('/mail/auth', async (_request, response) => {
    const answer = await fetch(`${addresses.authUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
    response.json((await answer.json()).oobCodes);
  });
  router.get('/mail/sent', (_request, response) => response.json(mailer.sent));
  router.get('/push/sent', (_request, response) => response.json(push.sent));

  return router;
}
