import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { read } from '../core/db.js';
import { faxRef } from '../core/refs.js';
import { readFile } from '../encryption/files.js';
import { toPdf } from '../rendering/index.js';

/** Someone else's fax looks exactly like one that doesn't exist. */
export async function ownFax(ctx, caller, faxId, tx) {
  const fax = await read(faxRef(ctx, faxId), tx);
  if (fax?.userId !== caller.uid) {
    throw new Refusal('not_found', "This fax doesn't exist, or was deleted.", { status: 404 });
  }
  return fax;
}

/** Records that a fax's details are being shown. Only a person opening it marks it read. */
export function viewFax(ctx, caller, faxId) {
  return ctx.db.transaction(
    async (tx) => {
      const fax = await ownFax(ctx, caller, faxId, tx);
      if (caller.actor === 'app' && fax.direction === 'in' && !fax.readAt) {
        tx.update(faxRef(ctx, faxId), { readAt: ctx.clock.now() });
      }
      audit(ctx, caller, 'fax.viewed', { faxId }, tx);
      return fax;
    },
    { lock: caller.uid },
  );
}

export async function faxPdf(ctx, caller, faxId, action = 'fax.downloaded') {
  const fax = await ownFax(ctx, caller, faxId);
  if (fax.pageCount === 0) {
    throw new Refusal('no_readable_pages', 'No page of this fax arrived.', { status: 409 });
  }
  const pdf = await toPdf(await readFile(ctx, fax.storageKey));
  await audit(ctx, caller, action, { faxId });
  return pdf;
}

export const asPdfFile = (file) => ({ file, contentType: 'application/pdf' });
