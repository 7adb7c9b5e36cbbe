import { createPageReader } from './pageReader.js';

/** The summarizer that needs no outside service: OCR, then rules about how papers are laid out. */
export function createBuiltInSummarizer({ pageReader = createPageReader() } = {}) {
  return {
    async summarize({ document }) {
      const { describeFax, saysEnough } = await import('./rules/describeFax.js');
      return describeFax(await pageReader.read(document, { until: saysEnough }));
    },
    close: () => pageReader.close(),
  };
}
