import { z } from 'zod';
import { read } from '../core/db.js';
import { derivedId } from '../core/ids.js';
import { enqueue, jobRef } from '../jobs/queue.js';

/** Caller ID is whatever the far end says: ten digits, a number abroad, "Anonymous" or zeros. */
function callerNumber(callerId) {
  const digits = callerId?.replace(/[\s().-]/g, '') ?? '';
  if (/^\+[2-9]\d{6,14}$/.test(digits)) return digits;
  const national = digits.match(/^(?:\+?1)?([2-9]\d{9})$/)?.[1];
  return national ? `+1${national}` : null;
}

const arrivalSchema = z.object({
  ref: z.string().min(1),
  from: z.string().nullish().transform(callerNumber),
  to: z.string().nullable(),
  receivedAt: z.date(),
  partial: z.boolean().default(false),
});

async function queueIntake(ctx, listed) {
  const arrival = arrivalSchema.parse(listed);
  const id = derivedId('receiveFax', arrival.ref);
  await ctx.db.transaction(
    async (tx) => {
      const queued = await read(jobRef(ctx, id), tx);
      // A job that ran out of tries starts again for as long as the carrier holds its fax.
      if (queued && !queued.deadAt) return;
      enqueue(ctx, tx, { type: 'receiveFax', id, data: arrival });
    },
    { lock: id },
  );
}

/** Gives each fax that waits at the carrier a job of its own, so a bad one holds up no other. */
export async function collectArrivals(ctx) {
  const waiting = await ctx.carrier.listInbound();
  await Promise.all(
    waiting.map((listed) =>
      queueIntake(ctx, listed).catch((error) => ctx.log.error('receiving.not_queued', { error })),
    ),
  );
}
