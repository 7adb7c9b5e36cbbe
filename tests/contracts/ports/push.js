import { describe, expect, test } from 'vitest';

export const LIVE_TOKEN = 'a1'.repeat(32);
export const DEAD_TOKEN = 'de'.repeat(32);

/** `sent` lists what reached a phone. DEAD_TOKEN must be that of an app since uninstalled. */
export function pushContract({ port: push, sent }) {
  describe.each(['ios', 'android'])('to %s', (platform) => {
    const message = { platform, body: 'New fax, 2 pages', data: { faxId: 'f1', direction: 'in' } };

    test('delivers the body and the data', async () => {
      expect(await push.send({ ...message, token: LIVE_TOKEN })).toEqual({ dead: false });
      expect(sent.at(-1)).toMatchObject({ ...message, token: LIVE_TOKEN });
    });

    test('says when a token is dead', async () => {
      expect(await push.send({ ...message, token: DEAD_TOKEN })).toEqual({ dead: true });
    });

    test('a check reaches no phone', async () => {
      const { length } = sent;
      await push.check({ platform });
      expect(sent).toHaveLength(length);
    });
  });
}
