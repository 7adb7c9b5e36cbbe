import { randomUUID } from 'node:crypto';
import { textPdf } from '../support/documents.js';
import { TEST_RECIPIENT } from './harness.js';

/** Does what the app does up to the Send button, and gives the button. */
export async function prepareDraft(
  t,
  account,
  { pages = 1, text, bytes, draftId = randomUUID() } = {},
) {
  const sourceId = randomUUID();
  const file = bytes ?? (await textPdf({ pages, text }));
  const { pageCount } = await t.file(account, 'PUT /uploads/:sourceId', { sourceId }, file);
  const plan = {
    draftId,
    pages: Array.from({ length: pageCount }, (_, pageIndex) => ({
      sourceId,
      pageIndex,
      kind: 'pdf',
      rotation: 0,
    })),
  };
  const { renderingId } = await t.call(account, 'startRendering', plan);
  await t.runJobs();

  const requestId = `${account.uid}_${draftId}`;
  const write = (fields) =>
    t.ctx.db
      .collection('submitRequests')
      .doc(requestId)
      .set({
        userId: account.uid,
        renderingId,
        to: TEST_RECIPIENT,
        coverSheet: null,
        maxCents: 10_000,
        createdAt: t.ctx.clock.now(),
        ...fields,
      });
  const submit = async () => (await t.call(account, 'submit', { requestId })).faxId;
  return {
    plan,
    renderingId,
    sourceId,
    write,
    submit,
    send: (fields) => write(fields).then(submit),
  };
}
