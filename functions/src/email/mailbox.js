import { read } from '../core/db.js';
import { derivedId } from '../core/ids.js';
import { countUse } from '../core/rateLimit.js';
import { HOUR } from '../core/time.js';
import { enqueue, jobRef } from '../jobs/queue.js';
import { rejectionLetter } from './letters.js';

// Anyone can forge a From address, so a stranger's rejections could be aimed at a third party.
const TO_ONE_STRANGER = { name: 'rejections-to-stranger', uses: 5, seconds: HOUR };
const TO_ALL_STRANGERS = { name: 'rejections-to-strangers', uses: 500, seconds: HOUR };
const TO_ONE_OWNER = { name: 'rejections-to-owner', uses: 60, seconds: HOUR };

/** Gives each waiting message its own job, so that a bad one holds up no other. */
export async function pollMailbox(ctx) {
  for (const { ref } of await ctx.mailbox.list()) {
    const id = `mail-${derivedId(ref)}`;
    await ctx.db.transaction(
      async (tx) => {
        if (!(await read(jobRef(ctx, id), tx)))
          enqueue(ctx, tx, { type: 'takeMail', id, data: { ref } });
      },
      { lock: id },
    );
  }
}

async function mayReject(ctx, { to, isOwner }) {
  if (isOwner) return (await countUse(ctx, TO_ONE_OWNER, to)) === 0;
  if ((await countUse(ctx, TO_ONE_STRANGER, to)) > 0) return false;
  return (await countUse(ctx, TO_ALL_STRANGERS, 'all')) === 0;
}

async function fetchIfStillThere(ctx, ref) {
  try {
    return await ctx.mailbox.fetch({ ref });
  } catch (error) {
    // A poll can list a message just before another worker acknowledges it.
    if ((await ctx.mailbox.list()).some((message) => message.ref === ref)) throw error;
    return null;
  }
}

async function answerMail(ctx, job, raw) {
  const { faxFromMail } = await import('./faxFromMail.js');
  const rejection = await faxFromMail(ctx, raw, job.createdAt);
  const isAnswered = rejection && (await mayReject(ctx, rejection));
  await job.step((tx) => {
    tx.update(jobRef(ctx, job.id), { 'data.isHandled': true });
    if (!isAnswered) return;
    const data = { to: rejection.to, ...rejectionLetter(rejection.reason, ctx.settings) };
    enqueue(ctx, tx, { type: 'sendMail', data });
  });
}

/** A message leaves the mailbox only once its fax or its rejection is queued. */
export async function takeMail(ctx, job) {
  const { ref, isHandled } = job.data;
  const raw = !isHandled && (await fetchIfStillThere(ctx, ref));
  if (raw) await answerMail(ctx, job, raw);
  await ctx.mailbox.ack({ ref });
}
