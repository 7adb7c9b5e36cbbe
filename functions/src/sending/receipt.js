import { isInFlight } from '@faxwren/domain/faxState.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit } from '../audit/record.js';
import { read } from '../core/db.js';
import { userRef } from '../core/refs.js';
import { readFile } from '../encryption/files.js';
import { asPdfFile, ownFax } from '../faxes/access.js';
import { receiptPdf } from '../rendering/index.js';
import { attemptsOf } from './attempts.js';

export async function faxReceipt(ctx, caller, { faxId }) {
  const fax = await ownFax(ctx, caller, faxId);
  if (fax.direction !== 'out' || isInFlight(fax)) {
    throw new Refusal('no_receipt', 'Only a delivered or failed fax has a receipt.', {
      status: 409,
    });
  }
  const [attempts, document, user] = await Promise.all([
    attemptsOf(ctx, faxId),
    readFile(ctx, fax.storageKey),
    read(userRef(ctx, caller.uid)),
  ]);
  const pdf = await receiptPdf({ fax, attempts, document, timeZone: user.timeZone ?? 'UTC' });
  await audit(ctx, caller, 'fax.receipt_downloaded', { faxId });
  return asPdfFile(pdf);
}
