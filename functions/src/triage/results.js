import { searchTermsOf } from '@faxwren/domain/inboxSearch.js';
import { faxRef } from '../core/refs.js';
import { enqueue } from '../jobs/queue.js';

const NO_RESULT = { category: null, summary: null, senderName: null, fields: [] };

const resultRef = (ctx, faxId) => ctx.db.collection('aiResults').doc(faxId);

/** The fax carries a copy of all but the key fields, so that the Inbox is one query. */
function record(ctx, tx, fax, status, { fields, summary, senderName, ...found }) {
  const category = fax.isCategoryCorrected ? fax.category : found.category;
  const shared = { category, summary, senderName };
  tx.set(resultRef(ctx, fax.id), { userId: fax.userId, faxId: fax.id, status, ...shared, fields });
  tx.update(faxRef(ctx, fax.id), {
    ...shared,
    triageStatus: status,
    searchTerms: searchTermsOf({ ...fax, ...shared, fields }),
  });
}

export function startTriage(ctx, tx, fax) {
  record(ctx, tx, fax, 'pending', NO_RESULT);
  enqueue(ctx, tx, { type: 'triageFax', userId: fax.userId, faxId: fax.id });
}

export const finishTriage = (ctx, tx, fax, result) => record(ctx, tx, fax, 'done', result);

export const failTriage = (ctx, tx, fax) => record(ctx, tx, fax, 'failed', NO_RESULT);

/** The user's choice also stands against a summary that ends later. */
export function correctCategory(ctx, tx, fax, category) {
  tx.update(resultRef(ctx, fax.id), { category });
  tx.update(faxRef(ctx, fax.id), { category, isCategoryCorrected: true });
}
