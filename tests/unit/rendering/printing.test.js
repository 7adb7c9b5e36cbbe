import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { receiptPdf, stampHeader, toPdf } from '../../../functions/src/rendering/index.js';
import { HEADER_ROWS } from '../../../functions/src/rendering/layout.js';
import { textPdf } from '../../support/documents.js';
import { dotsOf, inkIn, startReader } from '../../support/faxPixels.js';
import { rendered } from './helpers.js';

const at = new Date('2031-03-05T04:50:00Z');
const timeZone = 'America/New_York';

let document;
beforeAll(async () => {
  document = await rendered(await textPdf({ pages: 2 }));
});

describe('the header', () => {
  const line = { sender: 'Ashby Clinic', senderNumber: '+12025550143', at, timeZone };
  const stamp = (changes) => stampHeader(document, { ...line, ...changes });
  const bandOf = async (changes) => ({
    ...(await dotsOf(await stamp(changes))),
    height: HEADER_ROWS,
  });
  const NAME = { right: 0.5 };
  const REST = { left: 0.53 };

  test('gives the sender, the number, the local time and the page', async () => {
    const reader = await startReader();
    onTestFinished(reader.stop);
    expect(await reader.read(await stamp(), 1)).toMatch(
      /Ashby Clinic.*\(202\) 555-0143.*Mar 4, 2031, 11:50 PM EST.*Page 2 of 2/,
    );
  });

  test('changes nothing below its band', async () => {
    const stamped = await stamp();
    for (const page of [0, 1]) {
      const [before, after] = [await dotsOf(document, page), await dotsOf(stamped, page)];
      const band = HEADER_ROWS * before.width;
      expect(after.data.subarray(band).equals(before.data.subarray(band))).toBe(true);
    }
  });

  // A missing font would draw both names of a pair as the same row of boxes.
  test.each([
    ['Nguyễn', 'Nguyện'],
    ['山田', '张伟'],
    ['김민', '이서'],
    ['محمد', 'سعيد'],
    ['שרה', 'דוד'],
    ['कमल', 'नयन'],
    ['สมชาย', 'นงพงา'],
    ['ሰላም', 'አበበ'],
  ])('tells %s from %s', async (first, second) => {
    const [one, other] = [await bandOf({ sender: first }), await bandOf({ sender: second })];
    expect(inkIn(one, NAME).count).toBeGreaterThan(100);
    expect(inkIn(one, NAME)).not.toEqual(inkIn(other, NAME));
  });

  test('keeps the number and the time clear, whatever the name', async () => {
    const clear = inkIn(await bandOf(), REST);
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }),
        async (sender) => {
          expect(inkIn(await bandOf({ sender }), REST)).toEqual(clear);
        },
      ),
      { seed: 68318, numRuns: 12, examples: [['W'.repeat(254)], ['\u202eAsh\nby\0\ud800'], ['']] },
    );
  });

  test('uses UTC for a time zone that it does not know', async () => {
    expect(await stamp({ timeZone: 'Etc/Unknown' })).toEqual(await stamp({ timeZone: 'UTC' }));
  });
});

describe('the receipt', () => {
  const fax = {
    id: 'fax-1',
    status: 'delivered',
    remoteNumber: '+12025550143',
    remoteName: 'Zoë Nguyễn <Intake> & Co 山田',
    localNumber: '+13125550100',
    pageCount: 2,
    createdAt: at,
    completedAt: at,
  };
  const call = (resultCode, pagesSent = 0) => ({
    startedAt: at,
    endedAt: at,
    resultCode,
    pagesSent,
  });

  async function textOf(record) {
    const data = new Uint8Array(await receiptPdf({ fax, document, timeZone, ...record }));
    const pdf = await getDocument({ data, verbosity: 0 }).promise;
    const words = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const { items } = await (await pdf.getPage(number)).getTextContent();
      words.push(...items.map(({ str }) => str));
    }
    return words.join(' ').replace(/\s+/g, ' ');
  }

  test('proves who, when and what', async () => {
    const text = await textOf({ attempts: [call('busy'), call('delivered', 2)] });
    for (const fact of [
      'confirmed all 2 pages',
      '(202) 555-0143',
      '(312) 555-0100',
      fax.remoteName,
      'Mar 4, 2031, 11:50:00 PM EST',
      '2031-03-05 04:50:00 UTC',
      'The line was busy busy 0 of 2',
      'Delivered delivered 2 of 2',
      createHash('sha256')
        .update(await toPdf(document))
        .digest('hex'),
    ]) {
      expect(text).toContain(fact);
    }
  });

  test('lists every call of a failed fax, and claims no delivery', async () => {
    const failed = { ...fax, status: 'failed', resultCode: 'no_answer' };
    const text = await textOf({ fax: failed, attempts: Array(28).fill(call('no_answer')) });
    expect(text.match(/no_answer/g)).toHaveLength(28);
    expect(text).toContain('Not delivered');
    expect(text).not.toMatch(/confirmed|DELIVERED/);
  });
});
