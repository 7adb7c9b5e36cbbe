import { describeLedgerRow } from './describeLedgerRow';

test.each([
  [{ type: 'purchase', amountCents: 500, productId: 'credits_5' }, 'Credits bought', ['+$5.00']],
  [
    { type: 'purchase', amountCents: -500, productId: 'credits_5' },
    'Purchase refunded',
    ['−$5.00'],
  ],
  [{ type: 'plan_grant', pages: 500, productId: 'plan_hipaa' }, 'HIPAA plan', ['+500 pages']],
  [{ type: 'plan_grant', pages: 4 }, 'Plan pages added', ['+4 pages']],
  [{ type: 'plan_grant', pages: -1 }, 'Unused pages expired', ['−1 page']],
  [{ type: 'hold', pages: 2, amountCents: 10 }, 'Held for a fax', ['−2 pages', '−$0.10']],
  [{ type: 'refund', pages: 2, amountCents: 10 }, 'Fax refunded', ['+2 pages', '+$0.10']],
  [{ type: 'page_charge', pages: 2, amountCents: 10 }, 'Fax delivered', []],
])('%j reads as "%s"', (row, title, changes) => {
  expect(describeLedgerRow({ amountCents: 0, pages: 0, productId: null, ...row })).toMatchObject({
    title,
    changes,
  });
});
