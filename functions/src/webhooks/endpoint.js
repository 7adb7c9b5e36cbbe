import { randomBytes } from 'node:crypto';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { read } from '../core/db.js';
import { after, DAY } from '../core/time.js';
import { openSecret, sealSecret } from '../encryption/secrets.js';

const SECRET_OVERLAP = DAY;

const URL_PROBLEMS = {
  bad_url: 'Enter a full https:// address, with no user name or password in it.',
  unresolved: "That host name can't be found. Check its spelling.",
  blocked_address: 'That address is not on the public internet.',
};

export const webhookRef = (ctx, uid) => ctx.db.collection('webhooks').doc(uid);

const binding = (uid) => `webhook:${uid}`;

async function newSecret(ctx, uid) {
  const secret = `whsec_${randomBytes(24).toString('hex')}`;
  return { secret, sealed: await sealSecret(ctx, binding(uid), secret) };
}

const isOverlapping = (ctx, webhook) => webhook.previousSecretUntil > ctx.clock.now();

/** The newest secret first; after a rotation the old one signs too, for a day. */
export function signingSecrets(ctx, webhook) {
  const sealed = [webhook.secret, ...(isOverlapping(ctx, webhook) ? [webhook.previousSecret] : [])];
  return Promise.all(sealed.map((secret) => openSecret(ctx, binding(webhook.userId), secret)));
}

export async function ownWebhook(ctx, caller, tx) {
  const webhook = await read(webhookRef(ctx, caller.uid), tx);
  if (!webhook) throw new Refusal('not_found', 'Add a webhook URL first.', { status: 404 });
  return webhook;
}

export async function getWebhook(ctx, caller) {
  const webhook = await read(webhookRef(ctx, caller.uid));
  if (!webhook) return { webhook: null };
  const previousSecretUntil = isOverlapping(ctx, webhook) ? webhook.previousSecretUntil : null;
  return { webhook: { url: webhook.url, active: webhook.active, previousSecretUntil } };
}

/** Sets the URL. A first one gets its secret, which is given out this once. */
export async function saveWebhook(ctx, caller, { url }) {
  await ctx.http.check({ url }).catch((error) => {
    throw new Refusal('bad_webhook_url', URL_PROBLEMS[error.code]);
  });
  const ref = webhookRef(ctx, caller.uid);
  const { secret, sealed } = await newSecret(ctx, caller.uid);
  return ctx.db.transaction(async (tx) => {
    const exists = Boolean(await read(ref, tx));
    if (exists) tx.update(ref, { url });
    else tx.create(ref, { userId: caller.uid, url, secret: sealed, active: true });
    audit(ctx, caller, 'webhook.saved', {}, tx);
    return { secret: exists ? null : secret };
  });
}

const changeWebhook = (ctx, caller, action, write) =>
  ctx.db.transaction(async (tx) => {
    write(tx, webhookRef(ctx, caller.uid), await ownWebhook(ctx, caller, tx));
    audit(ctx, caller, action, {}, tx);
  });

export async function rotateWebhookSecret(ctx, caller) {
  const { secret, sealed } = await newSecret(ctx, caller.uid);
  const previousSecretUntil = after(ctx.clock.now(), SECRET_OVERLAP);
  await changeWebhook(ctx, caller, 'webhook.secret_rotated', (tx, ref, webhook) =>
    tx.update(ref, { secret: sealed, previousSecret: webhook.secret, previousSecretUntil }),
  );
  return { secret };
}

export const setWebhookActive = (ctx, caller, { active }) =>
  changeWebhook(ctx, caller, active ? 'webhook.resumed' : 'webhook.paused', (tx, ref) =>
    tx.update(ref, { active }),
  );

export const removeWebhook = (ctx, caller) =>
  changeWebhook(ctx, caller, 'webhook.removed', (tx, ref) => tx.delete(ref));
