import { degrees, PDFDocument } from 'pdf-lib';
import { afterAll, expect, test } from 'vitest';
import { clinicPapers } from '../../../../dev/demo/clinicPapers.js';
import { faxOf } from '../../../../dev/demo/index.js';
import { faxTiff } from '../../../../tests/support/documents.js';
import { normalizeInbound } from '../../rendering/index.js';
import { createBuiltInSummarizer } from './builtIn.js';
import { NOTHING_READ } from './nothingRead.js';

const summarizer = createBuiltInSummarizer();
const summarize = async (bytes) => summarizer.summarize(await normalizeInbound(bytes));

afterAll(() => summarizer.close());

test('reads an upside-down referral behind its cover sheet', async () => {
  const { document, expected } = await faxOf(clinicPapers[0], new Date('2027-01-07T12:00:00Z'));
  const pdf = await PDFDocument.load(document);
  pdf.getPage(1).setRotation(degrees(180));

  const { fields, ...result } = await summarize(Buffer.from(await pdf.save()));

  expect(result).toMatchObject({ category: 'referral', senderName: expected.senderName });
  expect(result.summary).toMatch(/^Urgent referral of Marisol Vega\. Echocardiogram/);
  expected.values.forEach((value) => expect(JSON.stringify(fields)).toContain(value));
});

test('says so when a page is blank, also after a document that it could not open', async () => {
  await expect(summarizer.summarize({ document: Buffer.from('noise') })).rejects.toThrow();
  expect(await summarize(await faxTiff({ lines: [] }))).toEqual(NOTHING_READ);
});
