import { quote } from '@faxwren/domain/pricing.js';
import { useTranslation } from 'react-i18next';
import { Card, ValueRow } from '../../components';
import { useAccountQuery } from '../../services/Account/accountApi';
import { formatMoney } from '../../utils/format';

function costRows(t, account, pageCount) {
  if (!account) return [{ label: t('cost.unknown'), value: t('pages', { count: pageCount }) }];

  const { planPages, creditPages, pageCents, cents, missingCents } = quote(account, pageCount);
  const fromPlan = { label: t('cost.planPages', { count: planPages }), value: t('cost.included') };
  if (creditPages === 0) {
    return [fromPlan, { label: t('cost.planLeft'), value: account.includedPagesLeft - planPages }];
  }

  const fromCredits = {
    label: t('cost.creditPages', { count: creditPages, rate: formatMoney(pageCents) }),
    value: formatMoney(cents),
  };
  const outcome =
    missingCents > 0
      ? { label: t('cost.missing'), value: formatMoney(missingCents), tone: 'danger' }
      : { label: t('cost.balanceLeft'), value: formatMoney(account.creditsCents - cents) };
  return planPages > 0 ? [fromPlan, fromCredits, outcome] : [fromCredits, outcome];
}

export function CostSummary({ pageCount }) {
  const { t } = useTranslation('send');
  const { data: account } = useAccountQuery();
  return (
    <Card inset className="py-2.5" aria-live="polite">
      {costRows(t, account, pageCount).map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
    </Card>
  );
}
