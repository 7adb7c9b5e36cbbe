// Copied into the staged folder and run there, where only that folder's packages can be found.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';

const entry = await import('./index.js');
assert.deepEqual(Object.keys(entry), [
  'api',
  'beforeCreate',
  'beforeSignIn',
  'call',
  'daily',
  'files',
  'hooks',
  'runJob',
  'sweep',
]);
await assert.rejects(async () => entry.sweep.run({}), /HYLAFAX_URL is missing/);

// Packages that load on first use would otherwise go missing only in production.
for (const file of await readdir('src', { recursive: true })) {
  if (!file.endsWith('.js')) continue;
  const source = await readFile(`src/${file}`, 'utf8');
  for (const [, name] of source.matchAll(/(?:^(?:import .*|\}) from |\bimport\()'([^.'][^']*)'/gm))
    await import(name);
}

// PDFium, the fonts and the OCR data are files inside packages, found only when they are used.
const { renderFax, stampHeader, toPdf } = await import('./src/rendering/index.js');
const { createBuiltInSummarizer } = await import('./src/adapters/summarizer/builtIn.js');
const paper = { width: 850, height: 1100, channels: 3, background: 'white' };
const blank = await renderFax({ sources: [await sharp({ create: paper }).png().toBuffer()] });
const header = {
  sender: 'Alder Street Clinic',
  senderNumber: '+12025550100',
  at: new Date(),
  timeZone: 'UTC',
};
const { document, pages } = await renderFax({
  sources: [await toPdf(await stampHeader(blank.document, header))],
});
assert.equal(pages.length, 1);

const summarizer = createBuiltInSummarizer();
assert.equal(typeof (await summarizer.summarize({ document })).summary, 'string');
await summarizer.close();
