import assert from 'node:assert/strict';
import { applyLedgerRow } from '@faxwren/domain/ledger.js';

export async function balanceOf(t, { uid }) {
  const { creditsCents, includedPagesLeft } = await t.read('users', uid);
  return { creditsCents, includedPagesLeft };
}

/** The ledger adds up to the balance, and each hold has ended exactly once. */
export async function assertSettledBooks(t, account) {
  const rows = await t.list('ledger', { userId: account.uid });
  const total = rows.reduce(applyLedgerRow, { creditsCents: 0, includedPagesLeft: 0 });
  assert.deepEqual(total, await balanceOf(t, account));

  const amounts = (...types) =>
    rows
      .filter((row) => types.includes(row.type))
      .map((row) => `${row.faxId} ${row.amountCents} ${row.pages}`)
      .sort();
  assert.deepEqual(amounts('page_charge', 'refund'), amounts('hold'));
}
