import { applyLedgerRow } from '@faxwren/domain/ledger.js';
import { productById } from '@faxwren/domain/pricing.js';
import { t } from 'i18next';
import { formatCost, formatMoney } from '../../utils/format';

const sign = (amount) => (amount < 0 ? '−' : '+');

function kindOf({ type, amountCents, pages, productId }) {
  switch (type) {
    case 'purchase':
      if (amountCents < 0)
        return { icon: 'card-outline', tone: 'neutral', title: t('billing:ledger.storeRefund') };
      return {
        icon: 'card-outline',
        tone: 'success',
        title: productId ? t('billing:ledger.purchase') : t('billing:ledger.gift'),
      };
    case 'plan_grant':
      if (pages < 0)
        return { icon: 'hourglass-outline', tone: 'neutral', title: t('billing:ledger.expired') };
      return {
        icon: 'ribbon-outline',
        tone: 'success',
        title: t(
          `billing:planNames.${productById(productId)?.plan}`,
          t('billing:ledger.pagesAdded'),
        ),
      };
    case 'hold':
      return { icon: 'paper-plane-outline', tone: 'neutral', title: t('billing:ledger.hold') };
    case 'refund':
      return { icon: 'arrow-undo-outline', tone: 'success', title: t('billing:ledger.refund') };
    default:
      return { icon: 'checkmark', tone: 'neutral', title: t('billing:ledger.charge') };
  }
}

/** A ledger row in plain words. `changes` are what it did to the balance, so they add up to it. */
export function describeLedgerRow(row) {
  const { creditsCents, includedPagesLeft: pages } = applyLedgerRow(
    { creditsCents: 0, includedPagesLeft: 0 },
    row,
  );
  const changes = [
    pages !== 0 && sign(pages) + t('pages', { count: Math.abs(pages) }),
    creditsCents !== 0 && sign(creditsCents) + formatMoney(Math.abs(creditsCents)),
  ].filter(Boolean);
  const note =
    row.type === 'page_charge'
      ? t('billing:ledger.paid', {
          cost: formatCost({ planPages: row.pages, cents: row.amountCents }),
        })
      : null;
  return { ...kindOf(row), changes, note };
}
