import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyLedgerRow } from './ledger.js';
import { PLANS, quote } from './pricing.js';

test.each([
  [
    { plan: 'free', includedPagesLeft: 0, creditsCents: 75 },
    { planPages: 0, cents: 100, missingCents: 25 },
  ],
  [
    { plan: 'paid', includedPagesLeft: 1, creditsCents: 30 },
    { planPages: 1, cents: 30, missingCents: 0 },
  ],
  [
    { plan: 'hipaa', includedPagesLeft: 9, creditsCents: -50 },
    { planPages: 4, cents: 0, missingCents: 0 },
  ],
])('four pages on %j', (account, expected) => {
  expect(quote(account, 4)).toMatchObject(expected);
});

test('an affordable hold never overdraws, and its refund restores the balance', () => {
  const balances = fc.record({ includedPagesLeft: fc.nat(60), creditsCents: fc.nat(1500) });
  const pageCounts = fc.integer({ min: 1, max: 50 });
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(PLANS)),
      balances,
      pageCounts,
      (plan, balance, pageCount) => {
        const { planPages, creditPages, cents, missingCents } = quote(
          { plan, ...balance },
          pageCount,
        );
        const amounts = { amountCents: cents, pages: planPages };
        const held = applyLedgerRow(balance, { type: 'hold', ...amounts });

        expect(planPages + creditPages).toBe(pageCount);
        expect(held.includedPagesLeft).toBeGreaterThanOrEqual(0);
        expect(held.creditsCents >= 0).toBe(missingCents === 0);
        expect(applyLedgerRow(held, { type: 'page_charge', ...amounts })).toEqual(held);
        expect(applyLedgerRow(held, { type: 'refund', ...amounts })).toEqual({ ...balance });
      },
    ),
    { seed: 3 },
  );
});
