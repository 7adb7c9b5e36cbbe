import { FieldValue } from 'firebase-admin/firestore';
import { applyLedgerRow } from '@faxwren/domain/ledger.js';
import { newId } from '../core/ids.js';
import { userRef } from '../core/refs.js';

const BLANK_ROW = { amountCents: 0, pages: 0, faxId: null, storeTxId: null, productId: null };

/** The only way a balance changes: together with the row that explains it. */
export function recordInLedger(ctx, tx, { id = newId(), ...fields }) {
  const row = { ...BLANK_ROW, at: ctx.clock.now(), ...fields };
  const change = applyLedgerRow({ creditsCents: 0, includedPagesLeft: 0 }, row);
  tx.create(ctx.db.collection('ledger').doc(id), row);
  if (change.creditsCents === 0 && change.includedPagesLeft === 0) return;
  tx.update(userRef(ctx, row.userId), {
    creditsCents: FieldValue.increment(change.creditsCents),
    includedPagesLeft: FieldValue.increment(change.includedPagesLeft),
  });
}
