import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { faxTiff } from '../../support/documents.js';

const FROM = '+14155550120';
export const OUR_NUMBER = '+16175550130';

export const pixelsOf = (tiff) => sharp(tiff, { pages: -1 }).extractChannel(0).raw().toBuffer();

/** A call to OUR_NUMBER must come back in. `lineIsFree()` waits until the next call can start. */
export function carrierContract({ port: carrier, busyNumber, lineIsFree = () => {} }) {
  const eventually = (find) => vi.waitUntil(find, { timeout: 80_000, interval: 250 });
  const page = () => faxTiff({ lines: ['Please confirm receipt.'] });

  async function dial(to, document) {
    const attempt = { attemptId: randomUUID() };
    await lineIsFree();
    await carrier.submit({ ...attempt, from: FROM, to, document });
    return attempt;
  }

  async function resultOf(attempt) {
    await eventually(async () => (await carrier.status(attempt)).state === 'done');
    return carrier.status(attempt);
  }

  test('an attempt that it never saw is absent, and can be cancelled and forgotten', async () => {
    const attempt = { attemptId: randomUUID() };
    await carrier.cancel(attempt);
    await carrier.forget(attempt);
    expect(await carrier.status(attempt)).toEqual({ state: 'absent' });
  });

  test('a fax arrives pixel for pixel, and each end is kept until it is erased', async () => {
    const document = await page();
    const attempt = await dial(OUR_NUMBER, document);
    expect((await carrier.status(attempt)).state).toMatch(/^(queued|sending)$/);
    const result = await resultOf(attempt);
    expect(result).toMatchObject({ code: 'delivered', pagesSent: 1 });

    await carrier.cancel(attempt);
    expect(await carrier.status(attempt)).toEqual(result);
    await carrier.forget(attempt);
    expect(await carrier.status(attempt)).toEqual({ state: 'absent' });

    const arrival = await eventually(async () => (await carrier.listInbound())[0]);
    expect(arrival).toEqual({
      ref: expect.any(String),
      from: FROM,
      to: OUR_NUMBER,
      receivedAt: expect.any(Date),
      partial: false,
    });
    const received = await pixelsOf(await carrier.fetchInbound(arrival));
    expect(received.equals(await pixelsOf(document))).toBe(true);
    expect(await carrier.listInbound()).toEqual([arrival]);

    await carrier.ackInbound(arrival);
    await carrier.ackInbound(arrival);
    expect(await carrier.listInbound()).toEqual([]);
    await expect(carrier.fetchInbound(arrival)).rejects.toThrow('no such fax');
  });

  test('a busy line is busy', async () => {
    const attempt = await dial(busyNumber, await page());
    expect(await resultOf(attempt)).toMatchObject({ code: 'busy', pagesSent: 0 });
    await carrier.forget(attempt);
  });

  test('a broken file is a bad document', async () => {
    const attempt = await dial(OUR_NUMBER, Buffer.from('II*\0 and then no fax at all'));
    expect(await resultOf(attempt)).toMatchObject({ code: 'bad_document', pagesSent: 0 });
    await carrier.forget(attempt);
  });

  test('a cancelled call ends as cancelled', async () => {
    const attempt = await dial(OUR_NUMBER, await page());
    await carrier.cancel(attempt);
    expect(await resultOf(attempt)).toMatchObject({ code: 'canceled', pagesSent: 0 });
    await carrier.forget(attempt);
  });
}
