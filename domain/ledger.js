/** A hold has already taken the money, so the charge that ends it moves nothing. */
const DIRECTION = { purchase: 1, plan_grant: 1, hold: -1, refund: 1, page_charge: 0 };

/** The balance after a ledger row. A row's `pages` are plan pages. */
export function applyLedgerRow(balance, { type, amountCents, pages }) {
  return {
    creditsCents: balance.creditsCents + DIRECTION[type] * amountCents,
    includedPagesLeft: balance.includedPagesLeft + DIRECTION[type] * pages,
  };
}
