import { list, read } from '../core/db.js';
import { ownedBy, userRef } from '../core/refs.js';
import { MINUTE } from '../core/time.js';

const MAX_DEVICES = 20;

const pages = (count) => `${count} ${count === 1 ? 'page' : 'pages'}`;

// A lock screen shows these to anyone, so they name no person and no number.
const BODIES = {
  received: (fax) => `New fax, ${pages(fax.pageCount)}`,
  delivered: (fax) => `Fax delivered, ${pages(fax.pageCount)}`,
  failed: () => "A fax wasn't delivered. You weren't charged.",
};

// Read outside the transaction: a device or a setting changing meanwhile is no conflict.
async function notices(ctx, _tx, { fax }) {
  if (fax.resultCode === 'canceled') return [];
  const [user, devices] = await Promise.all([
    read(userRef(ctx, fax.userId)),
    list(ownedBy(ctx, 'pushTokens', fax.userId).orderBy('updatedAt', 'desc').limit(MAX_DEVICES)),
  ]);
  if (user?.notifications?.[fax.status] === false) return [];
  const body = BODIES[fax.status](fax);
  return devices.map(({ id }) => ({
    type: 'notifyDevice',
    data: { deviceId: id, body, direction: fax.direction },
  }));
}

async function notifyDevice(ctx, { faxId, data: { deviceId, body, direction } }) {
  const ref = ctx.db.collection('pushTokens').doc(deviceId);
  const device = await read(ref);
  if (!device) return;
  const { token, platform } = device;
  const { dead } = await ctx.push.send({ token, platform, body, data: { faxId, direction } });
  if (dead) await ref.delete();
}

export default {
  notices,
  jobs: {
    notifyDevice: {
      run: notifyDevice,
      retryAfter: [10, MINUTE, 5 * MINUTE, 30 * MINUTE],
      giveUp: (ctx, { faxId }) => ctx.log.warn('notifications.dropped', { faxId }),
    },
  },
  accountData: ['pushTokens'],
};
