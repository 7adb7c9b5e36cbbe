import { deepStrictEqual } from 'node:assert';
import { randomBytes, randomUUID } from 'node:crypto';

/** Each uses its system as the functions do, and leaves nothing behind. */
const CHECKS = {
  Firestore: (ctx) => ctx.db.collection('jobs').limit(1).get(),
  'Firebase Authentication': (ctx) => ctx.auth.listUsers(1),
  'Fax host': (ctx) => ctx.carrier.listInbound(),
  async 'Key service'({ keyService }) {
    const key = randomBytes(32);
    deepStrictEqual(
      await keyService.unwrap(await keyService.wrap(key, 'check'), 'check'),
      key,
      'It gave back another key.',
    );
  },
  async 'Media store'({ mediaStore }) {
    const [id, bytes] = [`check-${randomUUID()}`, randomBytes(32)];
    await mediaStore.put(id, bytes);
    const stored = await mediaStore.get(id);
    await mediaStore.delete(id);
    deepStrictEqual(stored, bytes, 'It gave back other bytes.');
  },
  'Mail out': (ctx) => ctx.mailer.check(),
  'Mail in': (ctx) => ctx.mailbox.list(),
  APNs: (ctx) => ctx.push.check({ platform: 'ios' }),
  FCM: (ctx) => ctx.push.check({ platform: 'android' }),
};

/** Gives `[{ system, problem }]`, where `problem` is null for a system that answers. */
export function checkOutsideSystems(ctx) {
  return Promise.all(
    Object.entries(CHECKS).map(async ([system, check]) => {
      try {
        await check(ctx);
        return { system, problem: null };
      } catch (error) {
        return { system, problem: error.message || String(error.code) };
      }
    }),
  );
}
