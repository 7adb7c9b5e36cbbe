import { setTimeout as sleep } from 'node:timers/promises';

/** Decides which faxes get a slow or a failed summary. The summarizing itself is the real one. */
export function createSummarizerScript() {
  const byUser = new Map();
  const byFax = new Map();
  let forNextFax = null;

  return {
    port: {
      behaviourFor({ userId, faxId }) {
        if (byUser.has(userId)) return byUser.get(userId);
        // Remembered by fax, so that its retries end the same way.
        if (!byFax.has(faxId)) {
          byFax.set(faxId, forNextFax ?? { mode: 'ok' });
          forNextFax = null;
        }
        return byFax.get(faxId);
      },
    },
    /** For each of a user's faxes from now on or, without `userId`, for the next fax. */
    script({ userId, ...behaviour }) {
      if (userId) byUser.set(userId, behaviour);
      else forNextFax = behaviour;
    },
  };
}

export const scriptedSummarizer = (summarizer, script) => ({
  async summarize({ document, ...fax }) {
    const { mode, seconds } = await script.behaviourFor(fax);
    if (mode === 'fail') throw new Error('The summarizer was told to fail.');
    if (mode === 'slow') await sleep(seconds * 1000);
    return summarizer.summarize({ document, ...fax });
  },
});
